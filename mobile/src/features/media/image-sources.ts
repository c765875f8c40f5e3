import type { ImageSource } from 'expo-image';
import { bearerHeaders, useBearer } from '@/api';

export const previewOf = (blurhash: string): ImageSource => ({ blurhash });

/** How expo-image reaches a photo that the server shows only to a session. */
export function useStoredSource(uri: string | null): ImageSource | null {
  const token = useBearer((bearer) => bearer.token);
  return uri ? { uri, headers: bearerHeaders(token) } : null;
}
