import { useEffect, useState } from 'react';
import { useAccount } from '@/auth';
import { newId } from '@/lib';
import { filesOf } from './files';

/** Copies a temporary file to where it will last, and gives its name there. */
export async function keepOnDevice(accountId: string, uri: string, extension = 'jpg') {
  const name = `${newId()}.${extension}`;
  await filesOf(accountId)
    .keep(name, uri)
    .catch(() => {
      throw new Error("Couldn't save that on this device. Free up some space and try again.");
    });
  return name;
}

export async function keptUri(accountId: string, name: string) {
  const uri = await filesOf(accountId).uriOf(name);
  if (!uri) throw new Error('A photo or permit is no longer on this device. Add it again.');
  return uri;
}

export const dropKept = (accountId: string, names: string[]) =>
  Promise.allSettled(names.map((name) => filesOf(accountId).drop(name)));

/** Where to show a kept file from. The last one stays until the next is found. */
export function useKeptUri(name: string | null | undefined) {
  const accountId = useAccount().id;
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    let current = true;
    if (name)
      filesOf(accountId)
        .uriOf(name)
        .then((found) => current && setUri(found), console.warn);
    return () => void (current = false);
  }, [accountId, name]);
  return name ? uri : null;
}
