import { openStore } from '@/storage';
import { uploadedKeyOf } from '@/features/media';
import type { PostValues } from './post-values';

// Apart from the account's store, so that an expired session loses nothing.
const store = openStore('unfinished-posts');
const keyOf = (accountId: string) => `v1.${accountId}`;

/** A picker's files are temporary, so a photo is kept once it has been uploaded. */
export function keepUnfinishedPost(accountId: string, { photos, ...values }: PostValues) {
  const keys = photos.map(uploadedKeyOf).filter(Boolean);
  store.set(keyOf(accountId), JSON.stringify({ ...values, photos: keys, permitFile: null }));
}

export const unfinishedPostOf = (accountId: string): PostValues | null =>
  JSON.parse(store.getString(keyOf(accountId)) ?? 'null');

export const forgetUnfinishedPost = (accountId: string) => void store.remove(keyOf(accountId));
