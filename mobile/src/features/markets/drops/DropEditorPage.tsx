import { api, Day, showPickupWindow, type Drop } from '@market/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useApiMutation, useApiQuery } from '@/api';
import { dayOf, goBack } from '@/lib';
import {
  Button,
  Callout,
  Card,
  DateField,
  FormProblem,
  Screen,
  SwitchField,
  TextField,
  TimeField,
  useLeaveGuard,
  useSchemaForm,
} from '@/ui';
import { EditorGate } from '../components/EditorGate';
import { GoodsField } from '../components/GoodsField';
import { PublicTextWarning } from '../components/PublicTextWarning';
import { MARKET_READS } from '../reads';
import { useMinute } from '../use-minute';
import { DropForm, dropFormOf, dropWindowOf } from './drop-form';

const DROPS = '/my-market/drops';

function DropEditor({ drop }: { drop?: Drop }) {
  const now = useMinute();
  const { control, submit, formState } = useSchemaForm(DropForm, dropFormOf(drop, dayOf(now)));
  const [title, startsNow, day, opens, closes] = useWatch({
    control,
    name: ['title', 'startsNow', 'day', 'opens', 'closes'],
  });
  const listingIds = useController({ control, name: 'listingIds' });
  const [goods, setGoods] = useState(drop?.listings ?? []);
  // Shown by the button, since the list may be off screen.
  const goodsProblem = listingIds.fieldState.error?.message;
  const allowLeave = useLeaveGuard(formState.isDirty);

  const spots = useApiQuery(api.listSpots).data?.items ?? [];
  const timeZone = (spots.find(({ id }) => id === goods[0]?.pickupSpotId) ?? drop ?? spots[0])?.timeZone;
  const { dirtyFields } = formState;
  const retimed =
    !drop || Boolean(dirtyFields.startsNow || dirtyFields.day || dirtyFields.opens || dirtyFields.closes);
  const planned =
    timeZone && Day.safeParse(day).success && dropWindowOf({ startsNow, day, opens, closes }, timeZone, now);

  const create = useApiMutation(api.createDrop, { success: 'Drop scheduled', invalidates: MARKET_READS });
  const update = useApiMutation(api.updateDrop, { success: 'Drop saved', invalidates: MARKET_READS });
  const save = submit(async (form) => {
    if (!planned) throw new Error('Your pickup spots have not loaded. Check your connection and try again.');
    const contents = { title: form.title, listingIds: form.listingIds };
    const times = { startsAt: planned.start.toISOString(), endsAt: planned.end.toISOString() };
    if (drop)
      await update.mutateAsync({ params: { id: drop.id }, body: { ...contents, ...(retimed && times) } });
    else await create.mutateAsync({ body: { ...contents, ...times } });
    allowLeave();
    goBack(DROPS);
  });

  return (
    <Screen
      title={drop ? 'Edit Drop' : 'New Drop'}
      back={DROPS}
      footer={
        <>
          <FormProblem control={control} />
          {goodsProblem ? <Callout tone="danger" message={goodsProblem} /> : null}
          <Button
            label={drop ? 'Save Drop' : startsNow ? 'Open Drop' : 'Announce Drop'}
            busy={formState.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <Card className="gap-1">
        <TextField control={control} name="title" label="Title" placeholder="Saturday harvest" />
        <PublicTextWarning texts={[title]} />
        {drop?.status !== 'live' && <SwitchField control={control} name="startsNow" label="Open it now" />}
        {!startsNow && <DateField control={control} name="day" label="Day" />}
        <View className="flex-row gap-3">
          {!startsNow && <TimeField control={control} name="opens" label="Opens" className="flex-1" />}
          <TimeField control={control} name="closes" label="Closes" className="flex-1" />
        </View>
        {planned && (
          <Callout
            icon="time"
            title={showPickupWindow(planned, now)}
            message={
              drop && retimed
                ? 'Your followers will be told that it moved.'
                : 'Buyers can pick up its items in this time.'
            }
          />
        )}
      </Card>
      <GoodsField
        value={goods}
        hint="Neighbors see only those that are on offer."

        onChange={(chosen) => {
          setGoods(chosen);
          listingIds.field.onChange(chosen.map(({ id }) => id));
        }}
      />
    </Screen>
  );
}

export function DropEditorPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const drop = useApiQuery(api.getDrop, { params: { id } }, { enabled: id !== 'new', staleTime: 0 });
  if (id === 'new') return <DropEditor />;
  return (
    <EditorGate title="Edit Drop" back={DROPS} query={drop} pick={(data) => data}>
      {(found) => <DropEditor drop={found} />}
    </EditorGate>
  );
}
