import { api, pathOf } from '@market/contract';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useBearer } from '@/api';
import { API_URL } from '@/config';
import type { PhotoSize } from '../photo-size';
import { previewOf, useStoredSource } from '../image-sources';

// Photos are cached by address alone, so the next account must not inherit them.
useBearer.subscribe(
  ({ token }) => token || void Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
);

interface Props {
  /** A media key, or a file on the device. */
  photo: string | { uri: string };
  /** Leave it out where the text beside the photo says the same. */
  label?: string;
  size?: 'feed' | 'detail';
  /** A BlurHash. */
  placeholder?: string | null;
  fit?: 'cover' | 'contain';
  /** A radius, in points. */
  blur?: number;
  /** An API path to fetch in place of `/media/:key`. */
  path?: string;
  onSize?: (size: PhotoSize) => void;
  className?: string;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  photo,
  label = '',
  size = 'feed',
  placeholder,
  fit = 'cover',
  blur,
  path,
  onSize,
  className = '',
  style,
}: Props) {
  const stored = typeof photo === 'string';
  const uri = stored ? `${API_URL}${path ?? pathOf(api.getPhoto, { key: photo })}?size=${size}` : photo.uri;
  const storedSource = useStoredSource(stored ? uri : null);
  const preview = useMemo(() => (placeholder ? previewOf(placeholder) : null), [placeholder]);

  return (
    <View aria-hidden={!label} className={`overflow-hidden bg-fill ${className}`} style={style}>
      <Image
        source={stored ? storedSource : uri}
        recyclingKey={uri}
        placeholder={preview}
        placeholderContentFit="cover"
        contentFit={fit}
        blurRadius={blur}
        onLoad={onSize && (({ source: { width, height } }) => onSize({ width, height }))}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
