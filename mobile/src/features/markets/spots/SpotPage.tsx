import { api, type OwnSpot } from '@market/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useApiMutation, useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import { PinPicker } from '@/features/listings';
import { goBack } from '@/lib';
import {
  askToConfirm,
  Button,
  Card,
  FormProblem,
  Screen,
  Section,
  Text,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '@/ui';
import { EditorGate } from '../components/EditorGate';
import { PublicTextWarning } from '../components/PublicTextWarning';
import { MARKET_READS } from '../reads';
import { HoursField } from './HoursField';

const SPOTS = '/my-market/spots';

function SpotForm({ spot }: { spot?: OwnSpot }) {
  const account = useAccount();
  const { label = '', zip = account.zip, hours = [], directions = '' } = spot ?? {};
  const { control, submit, setValue, formState } = useSchemaForm(api.createSpot.body, {
    label,
    zip,
    hours,
    directions,
  });
  const [typedLabel, typedZip, lat, lng] = useWatch({ control, name: ['label', 'zip', 'lat', 'lng'] });
  const hoursField = useController({ control, name: 'hours' });
  const [moving, setMoving] = useState(!spot);
  const unmoved = spot && typedZip === spot.zip ? { lat: spot.approxLat, lng: spot.approxLng } : null;
  const allowLeave = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  const leaving = (success: string) => ({
    success,
    invalidates: MARKET_READS,
    onSuccess() {
      allowLeave();
      goBack(SPOTS);
    },
  });
  const create = useApiMutation(api.createSpot, leaving('Pickup spot added'));
  const update = useApiMutation(api.updateSpot, leaving('Pickup spot saved'));
  const remove = useApiMutation(api.deleteSpot, leaving('Pickup spot removed'));
  const save = submit((body) =>
    spot ? update.mutateAsync({ params: { id: spot.id }, body }) : create.mutateAsync({ body }),
  );

  async function confirmRemoval(id: string) {
    const question = { title: 'Remove this pickup spot?', message: 'Its hours and directions go with it.' };
    if (await askToConfirm({ ...question, confirmLabel: 'Remove', destructive: true }))
      remove.mutate({ params: { id } });
  }

  return (
    <Screen
      title={spot ? 'Pickup spot' : 'New pickup spot'}
      back={SPOTS}
      footer={
        <>
          <FormProblem control={control} />
          <Button label="Save pickup spot" busy={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <Card className="gap-2">
        <TextField control={control} name="label" label="Spot name" placeholder="Front porch" />
        <PublicTextWarning texts={[typedLabel]} />
        {moving ? (
          <>
            <TextField
              control={control}
              name="zip"
              label="ZIP code"
              inputMode="numeric"
              autoComplete="postal-code"
            />
            <PinPicker
              zip={typedZip}
              startAtDevice={!spot}
              value={lat === undefined || lng === undefined ? unmoved : { lat, lng }}
              error={formState.errors.lat?.message}
              onChange={(point) => {
                setValue('lat', point?.lat, { shouldDirty: Boolean(spot) });
                setValue('lng', point?.lng);
              }}
            />
          </>
        ) : (
          <View className="flex-row items-center gap-3">
            <Text className="flex-1">Near {spot?.area}</Text>
            <Button small variant="tinted" icon="locate" label="Move" onPress={() => setMoving(true)} />
          </View>
        )}
        <Text variant="note" tone="second">
          Neighbors see only an approximate area, never your address or the exact pin.
        </Text>
      </Card>
      <Section title="Hours">
        <HoursField
          initial={hours}
          onChange={hoursField.field.onChange}
          error={
            hoursField.fieldState.error && (hoursField.fieldState.error.message ?? 'Check the closing times')
          }
        />
      </Section>
      <Card>
        <TextField
          multiline
          control={control}
          name="directions"
          label="Private directions"
          placeholder="Address, where to park, which door"
          hint="Only you see these, until you send them in a chat."
        />
      </Card>
      {spot && (
        <Button
          variant="plain-danger"
          label="Remove this spot"
          busy={remove.isPending}
          onPress={() => confirmRemoval(spot.id)}
        />
      )}
    </Screen>
  );
}

export function SpotPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const spots = useApiQuery(api.listSpots);
  if (id === 'new') return <SpotForm />;
  return (
    <EditorGate
      title="Pickup spot"
      back={SPOTS}
      query={spots}
      pick={({ items }) => items.find((spot) => spot.id === id)}
    >
      {(spot) => <SpotForm spot={spot} />}
    </EditorGate>
  );
}
