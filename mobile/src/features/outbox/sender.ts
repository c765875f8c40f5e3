import { api } from '@market/contract';
import { subDays } from 'date-fns';
import { router } from 'expo-router';
import { asProblem, invalidate, type Problem } from '@/api';
import { notify } from '@/lib';
import { LISTING_READS } from '@/features/listings';
import { photoFile } from '@/features/media';
import { keptUri } from './device/kept-files';
import { dropOwnFiles, postsOf, recordEvent, removePost } from './posts';
import { bodyOf, nextToSend, nextUpload, type Post } from './queue';
import { worthRetrying } from './retry-rules';
import { callerFor, startWorker } from './worker';

/** Posts whose form is still open, and shows the outcome itself. */
export const awaitedPosts = new Set<string>();

async function upload(accountId: string, { permit, fields }: Post, file: string) {
  const call = callerFor(accountId);
  const uri = await keptUri(accountId, file);
  // A card that is fixed and published again brings the same permit, which must not be stored twice.
  const options = { idempotencyKey: `${file}/${fields.categoryId}` };
  if (file !== permit?.file) return (await call(api.uploadPhoto, { file: photoFile({ uri }) }, options)).key;

  const form = { categoryId: fields.categoryId, expiresOn: permit.expiresOn };
  return (
    await call(api.uploadPermit, { form, file: { uri, name: file, type: permit.contentType } }, options)
  ).id;
}

async function publish(accountId: string, post: Post) {
  const call = callerFor(accountId);
  const [body, options] = [bodyOf(post), { idempotencyKey: post.id }];
  const unattended = () => !post.draftId && !awaitedPosts.has(post.id);

  recordEvent(accountId, post.id, { kind: 'sending' });
  const listing = post.draftId
    ? await call(api.publishDraft, { params: { id: post.draftId }, body }, options)
    : await call(api.createListing, { body }, options);
  if (unattended()) {
    notify(listing.status === 'active' ? 'Your post is live' : 'Your post is in review', {
      detail: listing.title,
    });
  }
  recordEvent(accountId, post.id, { kind: 'sent', listing });
  void dropOwnFiles(accountId, post);
  void invalidate(...LISTING_READS);
}

function park(accountId: string, post: Post, { message, status, code, fields }: Problem) {
  if (postsOf(accountId).get(post.id)?.state !== 'queued') return;
  if (!awaitedPosts.has(post.id)) {
    const onPress = () => router.navigate(post.draftId ? '/ask' : '/market');
    notify(`“${post.fields.title}” needs fixing`, { tone: 'danger', detail: message, onPress });
  }
  recordEvent(accountId, post.id, { kind: 'refused', reason: message, refusal: { status, code, fields } });
}

/** One request at a time, so that what has been uploaded is never sent twice. */
async function takeNextStep(accountId: string, post: Post, earlierFailures: number) {
  try {
    const file = nextUpload(post);
    if (!file) return await publish(accountId, post);
    recordEvent(accountId, post.id, { kind: 'uploaded', file, as: await upload(accountId, post, file) });
  } catch (error) {
    const problem = asProblem(error);
    if (!worthRetrying(problem, earlierFailures + 1)) return park(accountId, post, problem);
    recordEvent(accountId, post.id, { kind: 'deferred', reason: problem.message });
    throw problem;
  }
}

/** Sends an account's posts until it is stopped. */
export function startSending(accountId: string) {
  const posts = postsOf(accountId);
  for (const { id, state, draftId, order } of posts.all()) {
    if (state === 'sent' && !draftId && order < subDays(Date.now(), 1).getTime()) removePost(accountId, id);
  }
  return startWorker(({ online, running, resting }) => {
    const post = nextToSend(posts.all());
    if (!post || !online || running.size > 0 || resting.has(post.id)) return [];
    return [{ id: post.id, run: (earlierFailures) => takeNextStep(accountId, post, earlierFailures) }];
  });
}
