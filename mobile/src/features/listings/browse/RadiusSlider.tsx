import { RADIUS_STEPS_MI } from '@market/contract';
import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { useAccount } from '@/auth';
import { usePalette } from '@/theme';
import { Text, Touchable } from '@/ui';
import { radiusLabel } from './filters';

const STEPS = [...RADIUS_STEPS_MI, null];

/** The labels under the slider can be tapped too, and are what a screen reader or keyboard uses. */
export function RadiusSlider({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (miles: number | null) => void;
}) {
  const palette = usePalette();
  const { approxLat, zip } = useAccount();
  const origin = approxLat === null ? `ZIP ${zip}` : 'you';
  return (
    <View>
      <Text strong>{value ? `Within ${radiusLabel(value)} of ${origin}` : 'Anywhere in the US'}</Text>
      <View aria-hidden className="px-3">
        <Slider
          testID="radius-slider"
          style={{ height: 44 }}
          minimumValue={0}
          maximumValue={STEPS.length - 1}
          step={1}
          tapToSeek
          value={STEPS.findIndex((miles) => miles === value)}
          onValueChange={(step) => onChange(STEPS[step] ?? null)}
          minimumTrackTintColor={palette.action}
          maximumTrackTintColor={palette['line-strong']}
          thumbTintColor={palette.action}
        />
      </View>
      <View role="radiogroup" aria-label="Radius" className="-mt-2 flex-row">
        {STEPS.map((miles) => (
          <Touchable
            key={miles}
            role="radio"
            aria-label={radiusLabel(miles)}
            aria-checked={miles === value}
            onPress={() => onChange(miles)}
            className="min-h-11 flex-1 items-center justify-center"
          >
            <Text variant="label" strong={miles === value} tone={miles === value ? 'action' : 'second'}>
              {miles ?? 'US'}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
