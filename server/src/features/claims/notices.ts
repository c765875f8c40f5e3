import type { Work } from '../../platform/work';
import { sendNotice } from '../updates';
import type { ClaimRow } from './reading';

// A notice never holds the request's message, which may be abuse and would show on a lock screen.

export async function tellOwner(work: Work, claim: ClaimRow, title: string) {
  if (claim.held) return;
  await sendNotice(work, {
    userId: claim.ownerId,
    aboutUserId: claim.requesterId,
    kind: 'claim',
    title,
    body: claim.listingTitle,
    link: '/requests?view=received',
  });
}

export const tellRequester = (work: Work, claim: ClaimRow, title: string) =>
  sendNotice(work, {
    userId: claim.requesterId,
    aboutUserId: claim.ownerId,
    kind: 'claim',
    title,
    body: claim.listingTitle,
    link: claim.threadId ? `/messages/${claim.threadId}` : '/requests',
  });
