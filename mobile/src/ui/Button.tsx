import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { INKS, Text, type Ink } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: ['bg-action', 'white'],
  secondary: ['border border-line-strong bg-card', 'main'],
  tinted: ['bg-action-tint', 'action'],
  plain: ['', 'action'],
  danger: ['bg-danger', 'white'],
  'plain-danger': ['', 'danger'],
} as const;

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  small,
  busy,
  disabled,
  className = '',
  ...rest
}: Props) {
  const [look, tone] = LOOKS[variant];
  const spinner = usePalette()[INKS[tone]];
  const size = small ? 'min-h-11 px-3' : 'min-h-12 px-4';
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-lg py-2 ${size} ${look} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={spinner} />
      ) : (
        icon && <Icon name={icon} size={small ? 17 : 19} tone={tone} />
      )}
      <Text strong variant={small ? 'label' : 'body'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconProps extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Ink;
  /** A count of unread things, read out after the label. */
  badge?: number;
  /** Draws a translucent disc, for use over a photo. */
  onPhoto?: boolean;
}

export function IconButton({ icon, label, tone, badge = 0, onPhoto, className = '', ...rest }: IconProps) {
  return (
    <Touchable
      aria-label={badge ? `${label}, ${badge} unread` : label}
      shrink={0.9}
      className={`h-11 w-11 items-center justify-center rounded-full ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <View className={onPhoto ? 'h-[34px] w-[34px] items-center justify-center rounded-full bg-scrim' : ''}>
        <Icon name={icon} size={onPhoto ? 19 : 23} tone={onPhoto ? 'white' : tone} />
      </View>
      <CountBadge count={badge} className="absolute right-0 top-0.5" />
    </Touchable>
  );
}

export function CountBadge({ count, className = '' }: { count: number; className?: string }) {
  if (!count) return null;
  return (
    <View
      className={`min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1 ${className}`}
    >
      <Text variant="badge" tone="white" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
