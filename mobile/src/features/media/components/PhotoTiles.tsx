import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, IconButton, Text, Touchable, type IconName } from '@/ui';
import { pickPhotos, type AnyPhoto, type PhotoSource } from '../photos';
import { Photo } from './Photo';

const SOURCES: { source: PhotoSource; label: string; icon: IconName }[] = [
  { source: 'library', label: 'Add photos', icon: 'images-outline' },
  { source: 'camera', label: 'Take a photo', icon: 'camera-outline' },
];

interface Props {
  photos: AnyPhoto[];
  onChange: (photos: AnyPhoto[]) => void;
  max: number;
  /** Marks the first photo as the cover, and lets a tap choose another. */
  cover?: boolean;
}

export function PhotoTiles({ photos, onChange, max, cover }: Props) {
  const [adding, setAdding] = useState<PhotoSource>();
  const without = (index: number) => photos.filter((_, at) => at !== index);

  async function add(source: PhotoSource) {
    setAdding(source);
    const picked = await pickPhotos(source, max - photos.length);
    setAdding(undefined);
    if (picked.length > 0) onChange([...photos, ...picked]);
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <View key={typeof photo === 'string' ? photo : photo.uri} className="w-1/3 p-1">
          <Photo photo={photo} label={`Photo ${index + 1}`} className="aspect-square rounded-lg" />
          {cover && index === 0 && (
            <View className="absolute bottom-2.5 left-2.5 rounded-full bg-scrim px-2 py-1">
              <Text variant="badge" tone="white">
                Cover
              </Text>
            </View>
          )}
          {cover && index > 0 && (
            <IconButton
              onPhoto
              icon="star-outline"
              label={`Make photo ${index + 1} the cover`}
              disabled={Boolean(adding)}
              className="absolute bottom-1 left-1"
              onPress={() => onChange([photo, ...without(index)])}
            />
          )}
          <IconButton
            onPhoto
            icon="close"
            label={`Remove photo ${index + 1}`}
            disabled={Boolean(adding)}
            className="absolute right-1 top-1"
            onPress={() => onChange(without(index))}
          />
        </View>
      ))}
      {photos.length < max &&
        SOURCES.map(({ source, label, icon }) => (
          <View key={source} className="w-1/3 p-1">
            <Touchable
              onPress={() => add(source)}
              className="aspect-square items-center justify-center gap-1 rounded-lg border border-dashed border-faint bg-recessed p-1"
            >
              {adding === source ? (
                <ActivityIndicator aria-hidden />
              ) : (
                <Icon name={icon} size={26} tone="action" />
              )}
              <Text strong variant="caption" tone="action" className="text-center">
                {label}
              </Text>
            </Touchable>
          </View>
        ))}
    </View>
  );
}
