import { api, mentionsStreetAddress, type OwnSpot } from '@market/contract';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { setCached, useApiMutation } from '@/api';
import { useAccount } from '@/auth';
import { Button, Callout, FormProblem, Sheet, Text, TextField, useSchemaForm } from '@/ui';
import { PinPicker } from './PinPicker';

interface Props {
  open: boolean;
  onClose: () => void;
  onCreated: (spot: OwnSpot) => void;
}

export function NewSpotSheet({ open, ...rest }: Props) {
  return open ? <OpenSpotSheet {...rest} /> : null;
}

function OpenSpotSheet({ onClose, onCreated }: Omit<Props, 'open'>) {
  const { control, submit, setValue, formState } = useSchemaForm(api.createSpot.body, {
    label: 'Porch pickup',
    zip: useAccount().zip,
  });
  const [label, zip, lat, lng] = useWatch({ control, name: ['label', 'zip', 'lat', 'lng'] });
  const create = useApiMutation(api.createSpot, { invalidates: [api.listSpots] });

  const save = submit(async (body) => {
    const spot = await create.mutateAsync({ body });
    setCached(api.listSpots, {}, (spots) => ({ items: [...(spots?.items ?? []), spot], nextCursor: null }));
    onCreated(spot);
    onClose();
  });

  return (
    <Sheet
      open
      title="Add a pickup spot"
      onClose={onClose}
      dirty={Boolean(formState.dirtyFields.label)}
      footer={
        <>
          <FormProblem control={control} />
          <Button label="Save pickup spot" busy={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <Text variant="callout" tone="second">
        Neighbors see only an approximate area, never your address or this pin.
      </Text>
      <View className="flex-row gap-3">
        <TextField control={control} name="label" label="Spot name" className="flex-[2]" />
        <TextField
          control={control}
          name="zip"
          label="ZIP code"
          inputMode="numeric"
          autoComplete="postal-code"
          className="flex-1"
        />
      </View>
      {mentionsStreetAddress(label) && (
        <Callout
          tone="warning"
          message="This looks like a street address, and everyone can read a spot's name."
        />
      )}
      <PinPicker
        zip={zip}
        value={lat === undefined || lng === undefined ? null : { lat, lng }}
        onChange={(point) => {
          setValue('lat', point?.lat);
          setValue('lng', point?.lng);
        }}
      />
    </Sheet>
  );
}
