import type { Listing } from '@market/contract';
import { View } from 'react-native';
import { Photo } from '@/features/media';
import { Text } from '@/ui';

const MOST_PHOTOS = 4;

/** What is in a Drop or a Basket, at a glance. */
export function GoodsStrip({ listings }: { listings: Listing[] }) {
  const photos = [...new Set(listings.flatMap(({ photos }) => photos[0] ?? []))].slice(0, MOST_PHOTOS);
  return (
    <View className="gap-2">
      {photos.length > 0 && (
        <View className="flex-row gap-1.5">
          {photos.map((photo) => (
            <Photo key={photo} photo={photo} className="h-16 max-w-[25%] flex-1 rounded-md" />
          ))}
        </View>
      )}
      <Text variant="note" tone="second" numberOfLines={2}>
        {listings.map(({ title }) => title).join(', ')}
      </Text>
    </View>
  );
}
