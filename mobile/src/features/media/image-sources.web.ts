// In a browser, expo-image makes a blob of each BlurHash and of each photo with headers, and frees neither on unmounting.
import { decode } from 'blurhash';
import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { bearerHeaders, useBearer, useOnline } from '@/api';

const PREVIEW_SIZE = 16;

export function previewOf(blurhash: string): ImageSource {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
  });
  const picture = new ImageData(PREVIEW_SIZE, PREVIEW_SIZE);
  picture.data.set(decode(blurhash, PREVIEW_SIZE, PREVIEW_SIZE));
  canvas.getContext('2d')?.putImageData(picture, 0, 0);
  return { uri: canvas.toDataURL() };
}

export function useStoredSource(uri: string | null): ImageSource | null {
  const token = useBearer((bearer) => bearer.token);
  const online = useOnline();
  const [fetched, setFetched] = useState<{ from: string; source: { uri: string } }>();
  const source = fetched?.from === uri ? fetched.source : null;

  // A photo that failed is tried again when the connection returns.
  useEffect(() => {
    if (!uri || source) return;
    const request = new AbortController();
    fetch(uri, { headers: bearerHeaders(token), signal: request.signal })
      .then(async (reply) => {
        const blob = await reply.blob();
        if (reply.ok && !request.signal.aborted)
          setFetched({ from: uri, source: { uri: URL.createObjectURL(blob) } });
      })
      .catch(() => {});
    return () => request.abort();
  }, [uri, token, online, source]);

  useEffect(() => () => fetched && URL.revokeObjectURL(fetched.source.uri), [fetched]);
  return source;
}
