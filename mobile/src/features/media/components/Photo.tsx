import { api, pathOf } from '@market/contract';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { bearerHeaders, useBearer } from '@/api';
import { API_URL } from '@/config';
import type { PhotoSize } from '../photo-size';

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
  const token = useBearer((bearer) => bearer.token);
  const stored = typeof photo === 'string';
  const uri = stored ? `${API_URL}${path ?? pathOf(api.getPhoto, { key: photo })}?size=${size}` : photo.uri;
  // In a browser, each new source object is fetched again.
  const source = useMemo(
    () => (stored ? { uri, headers: bearerHeaders(token) } : { uri }),
    [stored, uri, token],
  );
  const preview = useMemo(() => (placeholder ? { blurhash: placeholder } : null), [placeholder]);

  return (
    <View aria-hidden={!label} className={`overflow-hidden bg-fill ${className}`} style={style}>
      <Image
        source={source}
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
