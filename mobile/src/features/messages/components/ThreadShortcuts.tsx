import { api, type ThreadDetail, type ThreadMessage } from '@market/contract';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiMutation } from '@/api';
import { notify } from '@/lib';
import { Button, Chip, Sheet, Text } from '@/ui';

/** How to pay, for the one who pays; saved directions, for the one whose spot it is. */
export function ThreadShortcuts({
  thread,
  onSent,
}: {
  thread: ThreadDetail;
  onSent: (message: ThreadMessage) => void;
}) {
  const { id, other, paymentHandles, savedDirections } = thread;
  const [paying, setPaying] = useState(false);
  const directions = useApiMutation(api.sendDirections, { onSuccess: onSent });
  if (savedDirections === null && paymentHandles.length === 0) return null;

  function sendDirections() {
    if (savedDirections) directions.mutate({ params: { id } });
    else
      notify('No directions saved', {
        tone: 'info',
        detail: 'Add them to your pickup spot in My Market, then send them with one tap.',
      });
  }

  return (
    <View className="-mb-1 -mt-2 flex-row flex-wrap gap-x-2">
      {savedDirections !== null && (
        <Chip
          icon="location-outline"
          label="Send directions"
          disabled={directions.isPending}
          onPress={sendDirections}
        />
      )}
      {paymentHandles.length > 0 && (
        <Chip
          icon="wallet-outline"
          label={`Pay by ${paymentHandles.map(({ label }) => label).join(', ')}`}
          onPress={() => setPaying(true)}
        />
      )}
      <Sheet open={paying} title={`Paying ${other.displayName}`} onClose={() => setPaying(false)}>
        {paymentHandles.map((handle, at) => (
          <HandleRow key={at} {...handle} />
        ))}
        <Text variant="note" tone="second">
          You pay directly, outside the app, which can’t refund you. Paying at pickup is safest.
        </Text>
      </Sheet>
    </View>
  );
}

function HandleRow({ label, value }: ThreadDetail['paymentHandles'][number]) {
  const [copied, setCopied] = useState(false);
  return (
    <View className="flex-row items-center gap-3 rounded-lg bg-recessed py-2 pl-4 pr-2">
      <View className="flex-1">
        <Text variant="note" tone="second">
          {label}
        </Text>
        <Text selectable strong>
          {value}
        </Text>
      </View>
      <Button
        small
        variant="plain"
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={copied ? 'Copied' : 'Copy'}
        onPress={() => setStringAsync(value).then(setCopied)}
      />
    </View>
  );
}
