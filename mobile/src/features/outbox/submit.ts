import type { Listing, ListingFields } from '@market/contract';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Problem, type LocalFile } from '@/api';
import { currentAccount, useAccount } from '@/auth';
import { newId, notify } from '@/lib';
import type { AnyPhoto } from '@/features/media';
import { filesOf } from './device/files';
import { keepOnDevice } from './device/kept-files';
import { watchRecords } from './device/records';
import { postsOf, queuePost, removePost } from './posts';
import { nextToSend, type Attachment, type PermitAttachment, type Post } from './queue';
import { awaitedPosts } from './sender';

/** How long a form waits for the server before it leaves the post to the outbox. */
const PATIENCE_MS = 10_000;

export interface ChosenPermit {
  file: LocalFile;
  expiresOn?: string | null;
}

export interface FormPost {
  fields: Omit<ListingFields, 'photos'>;
  photos: AnyPhoto[];
  permit?: ChosenPermit | null;
}

export async function keepPermit(
  accountId: string,
  { file, expiresOn }: ChosenPermit,
): Promise<PermitAttachment> {
  const name = await keepOnDevice(accountId, file.uri, file.type === 'application/pdf' ? 'pdf' : 'jpg');
  return { file: name, uploadedAs: null, contentType: file.type, expiresOn: expiresOn ?? undefined };
}

const keepPhoto = async (accountId: string, photo: AnyPhoto): Promise<Attachment> =>
  typeof photo === 'string'
    ? { file: null, uploadedAs: photo }
    : { file: await keepOnDevice(accountId, photo.uri), uploadedAs: null };

/** The post once the server has answered it, or as it stands when an answer will not come soon. */
function outcomeOf(accountId: string, id: string) {
  const posts = postsOf(accountId);
  return new Promise<Post | undefined>((resolve) => {
    function settle() {
      clearTimeout(timer);
      unwatch();
      awaitedPosts.delete(id);
      resolve(posts.get(id));
    }
    const timer = setTimeout(settle, PATIENCE_MS);
    const unwatch = watchRecords(() => {
      if (posts.get(id)?.state !== 'queued' || nextToSend(posts.all())?.reason) settle();
    });
    awaitedPosts.add(id);
    if (!onlineManager.isOnline()) settle();
  });
}

/**
 * Gives the listing, or null when the post waits in the outbox. A prompt refusal rejects,
 * for the form to show, and leaves the outbox as it was.
 */
export async function submitPost(
  { fields, photos, permit }: FormPost,
  replacesId?: string,
): Promise<Listing | null> {
  const accountId = currentAccount()?.id;
  if (!accountId) throw new Error('Sign in again to post this.');
  const id = newId();
  queuePost(accountId, id, {
    draftId: null,
    fields,
    photos: await Promise.all(photos.map((photo) => keepPhoto(accountId, photo))),
    permit: permit ? await keepPermit(accountId, permit) : null,
  });

  const post = await outcomeOf(accountId, id);
  if (post?.refusal) {
    removePost(accountId, id);
    throw new Problem(post.refusal.status, { ...post.refusal, message: post.reason ?? '' });
  }
  if (replacesId) removePost(accountId, replacesId);
  if (!post?.listing)
    notify('Queued', { tone: 'info', detail: 'It will be posted as soon as the connection allows.' });
  return post?.listing ?? null;
}

async function formValuesOf(accountId: string, { fields, photos, permit, reason }: Post) {
  const { uriOf } = filesOf(accountId);
  const shown = await Promise.all(
    (photos ?? []).map(async ({ file, uploadedAs }): Promise<AnyPhoto | null> => {
      const uri = file && (await uriOf(file));
      return uri ? { uri, width: 0, height: 0 } : uploadedAs;
    }),
  );
  const permitUri = permit && (await uriOf(permit.file));
  return {
    fields,
    reason,
    photos: shown.filter((photo) => photo !== null),
    permit: permitUri
      ? { file: { uri: permitUri, name: permit.file, type: permit.contentType }, expiresOn: permit.expiresOn }
      : null,
  };
}

/** A parked post as the form's first values: undefined while they load, and null when there is no such post. */
export function usePostToFix(id: string | undefined) {
  const accountId = useAccount().id;
  const [post] = useState(() => (id ? postsOf(accountId).get(id) : undefined));
  const [values, setValues] = useState<FormPost & Pick<Post, 'reason'>>();
  useEffect(() => {
    if (post) void formValuesOf(accountId, post).then(setValues);
  }, [accountId, post]);
  return post?.state === 'parked' ? values : null;
}
