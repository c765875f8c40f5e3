import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { bearerHeaders, useBearer, useOnline } from '@/api';

/** Given headers, expo-image would fetch the photo into a blob that it never frees. */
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
