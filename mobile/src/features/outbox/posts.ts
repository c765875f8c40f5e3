import { dropKept } from './device/kept-files';
import { deviceRecords } from './device/records';
import { filesOfPost, newPost, postAfter, type Post, type PostContent, type PostEvent } from './queue';

export const { of: postsOf, useAll: usePosts } = deviceRecords<Post>('posts', 1);

export const recordEvent = (accountId: string, id: string, event: PostEvent) =>
  postsOf(accountId).change(id, (post) => postAfter(post, event));

/** Queuing the same id again changes nothing. */
export function queuePost(accountId: string, id: string, content: PostContent) {
  const posts = postsOf(accountId);
  if (!posts.get(id)) posts.put(newPost(id, posts.nextOrder(), content));
}

export const requeuePost = (accountId: string, id: string) =>
  recordEvent(accountId, id, { kind: 'requeued', order: postsOf(accountId).nextOrder() });

/** A draft's files belong to its card. */
export const dropOwnFiles = (accountId: string, post: Post) =>
  dropKept(accountId, post.draftId ? [] : filesOfPost(post));

export function removePost(accountId: string, id: string) {
  const post = postsOf(accountId).get(id);
  if (!post) return;
  postsOf(accountId).remove(id);
  void dropOwnFiles(accountId, post);
}
