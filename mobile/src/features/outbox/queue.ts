import type { DraftOverrides, Listing } from '@market/contract';

/** A file on the device, and the key or id that the server gave it. One that began on the server has no file. */
export interface Attachment {
  file: string | null;
  uploadedAs: string | null;
}

export interface PermitAttachment extends Attachment {
  file: string;
  contentType: string;
  expiresOn?: string;
}

export interface Post {
  /** Also the idempotency key. */
  id: string;
  order: number;
  /** The draft that it publishes, or null when it comes from the Post form. */
  draftId: string | null;
  fields: DraftOverrides & Pick<Listing, 'type' | 'title' | 'categoryId'>;
  /** Null leaves the draft's own photos. */
  photos: Attachment[] | null;
  permit: PermitAttachment | null;
  state: 'queued' | 'parked' | 'sent';
  /** It has gone out with no answer, so the server may have it. */
  unanswered: boolean;
  /** Why it is parked, or why the last try failed. */
  reason: string | null;
  refusal: { status: number; code: string; fields: Record<string, string> } | null;
  listing: Listing | null;
}

export type PostContent = Pick<Post, 'draftId' | 'fields' | 'photos' | 'permit'>;

export type PostEvent =
  | { kind: 'uploaded'; file: string; as: string }
  | { kind: 'sending' }
  | { kind: 'sent'; listing: Listing }
  | { kind: 'deferred'; reason: string }
  | { kind: 'refused'; reason: string; refusal: Post['refusal'] }
  | { kind: 'requeued'; order: number };

const UNTRIED = { state: 'queued', unanswered: false, reason: null, refusal: null, listing: null } as const;

export const newPost = (id: string, order: number, content: PostContent): Post => ({
  id,
  order,
  ...content,
  ...UNTRIED,
});

/** `sent` is final, and news of it is taken in any state, since another tab may be sending too. */
export function postAfter(post: Post, event: PostEvent): Post {
  if (post.state === 'sent') return post;
  if (event.kind === 'sent') return { ...post, ...UNTRIED, state: 'sent', listing: event.listing };
  if (event.kind === 'requeued') {
    return post.state === 'parked' ? { ...post, ...UNTRIED, order: event.order } : post;
  }
  if (post.state === 'parked') return post;

  switch (event.kind) {
    case 'uploaded': {
      const mark = <A extends Attachment>(attachment: A) =>
        attachment.file === event.file ? { ...attachment, uploadedAs: event.as } : attachment;
      const permit = post.permit && mark(post.permit);
      return { ...post, reason: null, photos: post.photos?.map(mark) ?? null, permit };
    }
    case 'sending':
      return { ...post, unanswered: true };
    case 'deferred':
      return { ...post, reason: event.reason };
    case 'refused':
      return { ...post, state: 'parked', unanswered: false, reason: event.reason, refusal: event.refusal };
  }
}

/** Posts go out in order. A parked one holds nothing up. */
export const nextToSend = (posts: Post[]) => posts.find(({ state }) => state === 'queued');

const attachmentsOf = ({ photos, permit }: PostContent) => [...(photos ?? []), ...(permit ? [permit] : [])];
export const filesOfPost = (post: PostContent) => attachmentsOf(post).flatMap(({ file }) => file ?? []);
export const nextUpload = (post: Post) => attachmentsOf(post).find(({ uploadedAs }) => !uploadedAs)?.file;

/** The request's body, once everything is uploaded. */
export function bodyOf({ fields, photos, permit }: Post) {
  return {
    ...fields,
    ...(photos && { photos: photos.flatMap(({ uploadedAs }) => uploadedAs ?? []) }),
    ...(permit?.uploadedAs && { permitIds: [...(fields.permitIds ?? []), permit.uploadedAs] }),
  };
}
