import { View } from 'react-native';
import { Icon, Text } from '@/ui';
import { Photo } from '@/features/media';
import { useKeptUri } from '@/features/outbox';
import type { DraftCard } from '../card';
import { shownOn } from '../shown';

/** The picture that was picked, from the device where it can be. */
export function useSourcePicture({ file, shrunk, photoKey, draft }: DraftCard) {
  // Twenty full-size originals on screen at once would exhaust a phone's memory.
  const uri = useKeptUri(shrunk ? file : null);
  return uri ? { uri } : shrunk && file ? null : (photoKey ?? draft?.sourcePhotoKey ?? null);
}

/** The listing's cover or, before there is a draft, the picture that was picked. */
export function CardPicture({ card, className }: { card: DraftCard; className: string }) {
  const source = useSourcePicture(card);
  const { photos } = shownOn(card);
  const [cover = null] = photos;
  const photo = !card.draft || (cover && cover === card.photoKey) ? source : cover;

  return (
    <View className={`items-center justify-center overflow-hidden rounded-lg bg-fill ${className}`}>
      {photo ? (
        <Photo photo={photo} className="absolute inset-0" />
      ) : (
        <Icon name="image-outline" tone="faint" />
      )}
      {photos.length > 1 && (
        <View className="absolute bottom-1 right-1 flex-row items-center gap-1 rounded-full bg-scrim px-1.5 py-0.5">
          <Icon name="images" size={11} tone="white" />
          <Text variant="badge" tone="white" aria-label={`${photos.length} photos`}>
            {photos.length}
          </Text>
        </View>
      )}
    </View>
  );
}
