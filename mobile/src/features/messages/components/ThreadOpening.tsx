import type { ThreadDetail } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useAccount } from '@/auth';
import { showDay } from '@/lib';
import { Button, Text } from '@/ui';

/** How the conversation began. */
export function ThreadOpening({ thread }: { thread: ThreadDetail }) {
  const { sourceType, sourceId, listingId, subject, opening, other, frozen, createdAt } = thread;
  const asker = useAccount().id === opening?.senderId ? 'You' : other.displayName;
  const isOrder = sourceType === 'order';
  return (
    <View className="w-full max-w-sm items-center gap-1 self-center rounded-xl border border-line-strong bg-card px-4 pb-1 pt-3">
      <Text variant="note" tone="second" className="text-center">
        {isOrder ? 'Order accepted' : 'Request approved'} · {showDay(createdAt)}
      </Text>
      {subject ? (
        <Text strong className="text-center">
          {subject}
        </Text>
      ) : null}
      {opening && (
        <Text selectable variant="callout" tone="second" className="text-center">
          {asker}: “{opening.text}”
        </Text>
      )}
      {isOrder ? (
        <Button small variant="plain" label="View order" onPress={() => router.push(`/orders/${sourceId}`)} />
      ) : listingId && !frozen ? (
        <Button
          small
          variant="plain"
          label="View listing"
          onPress={() => router.push(`/listings/${listingId}`)}
        />
      ) : (
        <View className="h-1" />
      )}
    </View>
  );
}
