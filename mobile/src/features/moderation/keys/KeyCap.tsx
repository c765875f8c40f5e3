import { View } from 'react-native';
import { Button, Text } from '@/ui';
import type { ComponentProps } from 'react';
import { useWide } from '../console/use-wide';
import { useKeysOn } from './keys-on';
import { HAS_KEYS } from './use-keys';

export function Cap({ name }: { name: string }) {
  return (
    <View className="min-w-6 items-center rounded-sm border border-line-strong bg-recessed px-1.5 py-0.5">
      <Text strong variant="caption" tone="second">
        {name.length === 1 ? name.toUpperCase() : name}
      </Text>
    </View>
  );
}

/** A shortcut's key, shown only where there is likely to be a keyboard. */
export function KeyCap({ name, className }: { name: string; className?: string }) {
  const wide = useWide();
  const on = useKeysOn((keys) => keys.on);
  if (!HAS_KEYS || !wide || !on) return null;
  return (
    <View aria-hidden pointerEvents="none" className={className}>
      <Cap name={name} />
    </View>
  );
}

export function KeyButton({
  shortcut,
  className = '',
  ...button
}: ComponentProps<typeof Button> & { shortcut: string }) {
  const wide = useWide();
  return (
    <View className={`justify-center ${className}`}>
      <Button
        {...button}
        {...{ 'aria-keyshortcuts': shortcut }}
        style={HAS_KEYS && wide && { paddingRight: 40 }}
      />
      <KeyCap name={shortcut} className="absolute right-2.5" />
    </View>
  );
}
