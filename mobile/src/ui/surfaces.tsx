import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { shadows } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => unknown;
  /** No padding, for content that reaches the edges. */
  flush?: boolean;
}

export function Card({ onPress, flush, className = '', ...rest }: CardProps) {
  const look = `rounded-xl bg-card ${flush ? 'overflow-hidden' : 'p-4'} ${className}`;
  return onPress ? (
    <Touchable onPress={onPress} shrink={0.985} className={look} style={shadows.card} {...rest} />
  ) : (
    <View className={look} style={shadows.card} {...rest} />
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Heading className="shrink">{title}</Heading>
        {action}
      </View>
      {children}
    </View>
  );
}

export const Divider = () => <View className="h-px bg-fill" />;

const TINTS = {
  neutral: ['bg-fill', 'second', 'information-circle'],
  action: ['bg-action-tint', 'action', 'information-circle'],
  success: ['bg-success-tint', 'success', 'checkmark-circle'],
  warning: ['bg-warning-tint', 'warning', 'warning'],
  danger: ['bg-danger-tint', 'danger', 'alert-circle'],
} as const;
export type Tint = keyof typeof TINTS;

export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tint; icon?: IconName }) {
  const [fill, ink] = TINTS[tone];
  return (
    <View className="flex-row">
      <View className={`shrink flex-row items-center gap-1 rounded-full px-2 py-1 ${fill}`}>
        {icon && <Icon name={icon} size={12} tone={ink} />}
        <Text variant="badge" tone={ink} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

interface CalloutProps {
  tone?: Tint;
  icon?: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
}

/** A tinted note that stays on the page. */
export function Callout({ tone = 'action', icon, title, message, children }: CalloutProps) {
  const [fill, ink, usualIcon] = TINTS[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} className={`flex-row gap-3 rounded-lg p-3 ${fill}`}>
      <Icon name={icon ?? usualIcon} size={20} tone={ink} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text strong variant="label" tone={ink}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" tone={ink}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** An icon and a short line, such as a place or a time. */
export function Fact({ icon, children }: { icon: IconName; children: ReactNode }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={15} tone="faint" />
      <Text variant="note" tone="second" className="shrink">
        {children}
      </Text>
    </View>
  );
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const initials = name.split(/\s+/, 2).map(([first = '']) => first.toUpperCase());
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-action-tint"
      style={{ width: size, height: size }}
    >
      <Text
        strong
        tone="action"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials.join('')}
      </Text>
    </View>
  );
}

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-fill"
    >
      <View className="h-1 bg-action" style={{ width: `${percent}%` }} />
    </View>
  );
}
