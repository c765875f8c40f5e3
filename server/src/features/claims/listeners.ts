import type { ListingStatus } from '@market/contract';
import { and, eq, or } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { accountLeaving, blockWouldEnd, userBlocked } from '../accounts';
import { listingChanged, listingDeleting } from '../listings';
import { sendNotice } from '../updates';
import { tellOwner, tellRequester } from './notices';
import { involving, isPending, sentBy } from './reading';
import { settleClaims } from './steps';
import { claims } from './tables';

const ENDED: ListingStatus[] = ['sold_out', 'expired', 'rejected', 'removed'];

async function lapseClaimsOn(work: Work, listingId: string) {
  for (const claim of await settleClaims(work, eq(claims.listingId, listingId), 'lapsed')) {
    await tellRequester(work, claim, 'A listing you asked about has ended');
    await tellOwner(work, claim, 'A request lapsed when its listing ended');
  }
}

export const listeners = [
  listingChanged.on(async (work, { before, after }) => {
    if (before && before.status !== after.status && ENDED.includes(after.status))
      await lapseClaimsOn(work, after.id);
  }),
  listingDeleting.on((work, { id }) => lapseClaimsOn(work, id)),

  blockWouldEnd.on(async ({ db }, { blockerId, blockedId }) => {
    const waiting = await db
      .select()
      .from(claims)
      .where(and(isPending, or(sentBy(blockerId, blockedId), sentBy(blockedId, blockerId))));
    return waiting.map(
      ({ requesterId, listingTitle }) =>
        `${requesterId === blockerId ? 'Your' : 'Their'} request for ${listingTitle}`,
    );
  }),

  // Each ends as the blocker could have ended it by hand, so that its status gives no block away.
  userBlocked.on(async (work, { blockerId, blockedId }) => {
    await settleClaims(work, sentBy(blockerId, blockedId), 'withdrawn');
    await settleClaims(work, sentBy(blockedId, blockerId), 'declined');
  }),

  accountLeaving.on(async (work, { id }) => {
    for (const { ownerId, requesterId, held } of await settleClaims(work, involving(id), 'lapsed')) {
      const sentByLeaver = requesterId === id;
      if (sentByLeaver && held) continue;
      await sendNotice(work, {
        userId: sentByLeaver ? ownerId : requesterId,
        kind: 'claim',
        title: 'A request was canceled',
        body: 'The other person deleted their account.',
        link: sentByLeaver ? '/requests?view=received' : '/requests',
      });
    }
  }),
];
