import { View } from 'react-native';
import { shadows } from '@/theme';
import { Icon, Text } from '@/ui';
import type { MapMarker } from './geometry';

/** A 36-point disc in a 44-point target. Its emblem tells types apart without their color. */
export function PinHead({ color, icon, count = 1 }: Pick<MapMarker, 'color' | 'icon' | 'count'>) {
  return (
    <View className="h-11 w-11 items-center justify-center">
      <View
        className="h-9 w-9 items-center justify-center rounded-full border-2 border-white"
        style={[shadows.dock, { backgroundColor: color }]}
      >
        {count > 1 ? (
          <Text strong variant="caption" tone="white" allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        ) : (
          <Icon name={icon} size={16} tone="white" />
        )}
      </View>
    </View>
  );
}
