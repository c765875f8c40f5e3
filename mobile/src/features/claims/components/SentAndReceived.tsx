import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, Segments } from '@/ui';

const VIEWS = [
  { value: 'received', label: 'Received' },
  { value: 'sent', label: 'Sent' },
] as const;

/** A screen of two lists. `?view=received` opens on the seller's. */
export function SentAndReceived({
  title,
  ...lists
}: {
  title: string;
  sent: ReactNode;
  received: ReactNode;
}) {
  const shown = useLocalSearchParams<{ view?: string }>().view === 'received' ? 'received' : 'sent';
  return (
    <Screen title={title} back="/market" scroll={false}>
      <View className="px-4 pb-2">
        <Segments
          label={title}
          options={VIEWS}
          value={shown}
          onChange={(view) => router.setParams({ view })}
        />
      </View>
      {lists[shown]}
    </Screen>
  );
}
