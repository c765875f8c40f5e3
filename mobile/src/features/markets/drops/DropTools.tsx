import { api, showPickupDay, type Drop } from '@market/contract';
import { router } from 'expo-router';
import { useApiMutation } from '@/api';
import { notify } from '@/lib';
import { askToConfirm, Button, IconButton } from '@/ui';
import { MARKET_READS } from '../reads';
import { useDropTimes } from './DropCard';

/** The seller's buttons for a Drop. */
export function DropTools({ drop }: { drop: Drop }) {
  const params = { id: drop.id };
  const { ahead } = useDropTimes(drop);
  const cancel = useApiMutation(api.cancelDrop, { success: 'Drop canceled', invalidates: MARKET_READS });
  const repeat = useApiMutation(api.repeatDrop, {
    invalidates: MARKET_READS,
    onSuccess: ({ startsAt, timeZone }) => notify(`Scheduled for ${showPickupDay(startsAt, timeZone)}`),
  });

  async function confirmCancel() {
    const question = {
      title: 'Call off this Drop?',
      message: 'Your followers will be told. Its listings stay on offer.',
    };
    if (await askToConfirm({ ...question, confirmLabel: 'Call it off', destructive: true }))
      cancel.mutate({ params });
  }

  return (
    <>
      {ahead && (
        <Button
          small
          variant="secondary"
          label="Edit"
          className="grow"
          onPress={() => router.push(`/my-market/drops/${drop.id}`)}
        />
      )}
      <Button
        small
        variant="tinted"
        label="Repeat next week"
        className="grow"
        busy={repeat.isPending}
        onPress={() => repeat.mutate({ params })}
      />
      {ahead && (
        <IconButton
          icon="close-circle-outline"
          tone="danger"
          label={`Cancel ${drop.title}`}
          onPress={confirmCancel}
        />
      )}
    </>
  );
}
