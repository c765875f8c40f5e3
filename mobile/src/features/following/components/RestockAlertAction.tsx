import { api, type Listing } from '@market/contract';
import { invalidate, setCached, useApiMutation, useApiQuery } from '@/api';
import { pushService } from '@/notifications';
import { Button, Text } from '@/ui';

function RestockAlertButton({ id }: { id: string }) {
  const input = { params: { id } };
  const waiting = useApiQuery(api.getRestockAlert, input).data?.waiting;
  const options = {
    onSuccess: (reply: { waiting: boolean }) => setCached(api.getRestockAlert, input, reply),
    // The refusal may be that it is back already.
    onError: () => invalidate(api.getListing),
  };
  const ask = useApiMutation(api.askForRestockAlert, options);
  const cancel = useApiMutation(api.cancelRestockAlert, options);

  if (!waiting) {
    const onPress = () => {
      ask.mutate(input);
      void pushService.register();
    };
    return (
      <Button
        icon="notifications-outline"
        label="Tell me when it's back"
        busy={ask.isPending}
        onPress={onPress}
      />
    );
  }
  return (
    <>
      <Text variant="note" tone="second" aria-live="polite" className="text-center">
        You will get one update when this is back.
      </Text>
      <Button
        variant="secondary"
        label="Stop waiting"
        busy={cancel.isPending}
        onPress={() => cancel.mutate(input)}
      />
    </>
  );
}

export function RestockAlertAction({ listing }: { listing: Listing }) {
  return listing.status === 'sold_out' && listing.type !== 'wanted' ? (
    <RestockAlertButton id={listing.id} />
  ) : null;
}
