import { api, milesBetween, Zip, type Point } from '@market/contract';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { notifyProblem, useApiQuery } from '@/api';
import { CAN_SHOW_MAP } from '@/config';
import { askForLocation, locationIfAllowed } from '@/lib';
import { usePalette } from '@/theme';
import { Button, Callout, FieldNote, Text } from '@/ui';
import { boundsAround } from '../map/geometry';
import { MapCanvas } from '../map/MapCanvas';

/** A device this close to a ZIP's centroid is taken to be in it. */
const BY_THE_ZIP_MI = 10;

interface Props {
  /** As typed. */
  zip: string;
  /** Null leaves the pin at the ZIP's centroid, as an estimate. */
  value: Point | null;
  onChange: (point: Point | null) => void;
  /** False when editing a place that already has a pin. */
  startAtDevice?: boolean;
  error?: string;
}

export function PinPicker({ zip: typed, ...rest }: Props) {
  const zip = Zip.safeParse(typed).data;
  const place = useApiQuery(
    api.getZip,
    { params: { zip: zip ?? '' } },
    { enabled: Boolean(zip), staleTime: Infinity },
  );

  // A pin belongs to the ZIP that it was placed in.
  const pinnedZip = useRef(zip);
  const unpin = useEffectEvent(() => rest.onChange(null));
  useEffect(() => {
    if (!zip || zip === pinnedZip.current) return;
    pinnedZip.current = zip;
    unpin();
  }, [zip]);

  if (place.data) return <PinOnMap key={zip} center={place.data.center} area={place.data.area} {...rest} />;
  const waiting = !zip
    ? 'Enter a ZIP code to place the pin.'
    : place.isPaused
      ? 'The map needs a connection.'
      : 'Finding that ZIP code…';
  return (
    <View className="h-56 items-center justify-center rounded-lg bg-fill p-4">
      <Text variant="label" tone="second" className="text-center">
        {place.error?.message ?? waiting}
      </Text>
    </View>
  );
}

function PinOnMap({
  center,
  area,
  value,
  onChange,
  startAtDevice = true,
  error,
}: Omit<Props, 'zip'> & { center: Point; area: string }) {
  const color = usePalette().danger;
  const [focus, setFocus] = useState(value && milesBetween(value, center) < BY_THE_ZIP_MI ? value : center);
  const frame = useMemo(() => boundsAround(focus, 5), [focus]);

  function moveTo(point: Point) {
    setFocus(point);
    onChange(point);
  }

  const offer = useEffectEvent((device: Point | null) => {
    if (!value && device && milesBetween(device, center) <= BY_THE_ZIP_MI) moveTo(device);
  });
  useEffect(() => {
    let shown = true;
    if (startAtDevice) void locationIfAllowed().then((device) => shown && offer(device));
    return () => void (shown = false);
  }, [startAtDevice]);

  const pinHint = value
    ? 'Drag the pin, or tap the map, to adjust it.'
    : `Estimated at the center of this ZIP in ${area}.`;
  return (
    <View className="gap-1">
      {CAN_SHOW_MAP ? (
        <View className="h-56 overflow-hidden rounded-lg border border-line-strong bg-fill">
          <MapCanvas
            label="Map for placing the pin"
            frame={frame}
            markers={[{ id: 'pin', label: 'Your pin', icon: 'home', color, ...(value ?? center) }]}
            onPlace={onChange}
          />
        </View>
      ) : (
        <Callout
          tone="neutral"
          message="This build has no map. Use your location, or keep the ZIP's center."
        />
      )}
      <FieldNote error={error} hint={value && !CAN_SHOW_MAP ? 'Placed at your location.' : pinHint} />
      <Button
        small
        variant="tinted"
        icon="locate"
        label="Use my location"
        onPress={() => askForLocation().then(moveTo, notifyProblem)}
      />
    </View>
  );
}
