import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '@/theme';
import { INKS, type Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'main' }: { name: IconName; size?: number; tone?: Ink }) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[INKS[tone]]} />;
}
