import { Text as NativeText, type TextProps } from 'react-native';
import { typefaces, typeScale, usePalette, type ColorRole } from '@/theme';

export const INKS = {
  main: 'ink',
  second: 'second',
  faint: 'faint',
  white: 'white',
  action: 'action-ink',
  danger: 'danger-ink',
  success: 'success-ink',
  warning: 'warning-ink',
} as const satisfies Record<string, ColorRole>;
export type Ink = keyof typeof INKS;

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Ink;
  strong?: boolean;
}

export function Text({ variant = 'body', tone = 'main', strong, style, ...rest }: Props) {
  const color = usePalette()[INKS[tone]];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typeScale[variant], { color }, strong && { fontFamily: typefaces.strong }, style]}
      {...rest}
    />
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="heading" {...rest} />;
}
