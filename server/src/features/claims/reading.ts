import type { ClaimTray } from '@market/contract';
import { and, desc, eq, getTableColumns, not, or, sql, type SQL } from 'drizzle-orm';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { found } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { inGoodStanding, nameSeenBy, users } from '../accounts';
import { holdsNewAccounts } from './new-accounts';
import { claims } from './tables';

export type ClaimRow = typeof claims.$inferSelect;

const CLAIMS_A_PAGE = 30;

// Written out, not bound, so that the planner can use the partial indexes.
export const isPending = sql`${claims.status} = 'pending'`;
export const involving = (userId: string) => or(eq(claims.ownerId, userId), eq(claims.requesterId, userId));
export const sentBy = (requesterId: string, ownerId: string) =>
  and(eq(claims.requesterId, requesterId), eq(claims.ownerId, ownerId));

async function claimsSeenBy(work: Work, viewerId: string, where: SQL | undefined, limit: number) {
  const rows = await work.db
    .select({
      ...getTableColumns(claims),
      ownerName: nameSeenBy(viewerId, claims.ownerId),
      requesterName: nameSeenBy(viewerId, claims.requesterId),
      joinedAt: users.createdAt,
    })
    .from(claims)
    .innerJoin(users, eq(users.id, claims.requesterId))
    .where(where)
    .orderBy(desc(claims.createdAt), desc(claims.id))
    .limit(limit);
  return rows.map(({ ownerName, requesterName, joinedAt, ...claim }) => ({
    ...claim,
    owner: { id: claim.ownerId, displayName: ownerName },
    requester: { id: claim.requesterId, displayName: requesterName, joinedAt },
  }));
}

/** Either side can read a request for good, even across a block. */
export async function claimSeenBy(work: Work, viewerId: string, id: string) {
  const [claim] = await claimsSeenBy(work, viewerId, and(eq(claims.id, id), involving(viewerId)), 1);
  return found(claim, 'request');
}

async function pageOfClaims(
  work: Work,
  viewerId: string,
  where: SQL | undefined,
  cursor: string | undefined,
) {
  const from = readCursor(cursor, TimeAndId);
  const older = from && sql`(${claims.createdAt}, ${claims.id}) < (${from[0]}, ${from[1]})`;
  const rows = await claimsSeenBy(work, viewerId, and(where, older), CLAIMS_A_PAGE + 1);
  return pageFrom(rows, CLAIMS_A_PAGE, ({ createdAt, id }) => [createdAt, id]);
}

export const sentClaims = (
  work: Work,
  userId: string,
  { listingId, cursor }: { listingId?: string; cursor?: string },
) =>
  pageOfClaims(
    work,
    userId,
    and(eq(claims.requesterId, userId), listingId ? eq(claims.listingId, listingId) : undefined),
    cursor,
  );

/** A suspended sender's request is hidden, not ended, so that it is back if the suspension is reversed. */
function inTray({ now }: Work, ownerId: string, tray: ClaimTray) {
  const open = and(isPending, eq(claims.held, tray === 'held'), inGoodStanding(claims.requesterId, now));
  return and(eq(claims.ownerId, ownerId), tray === 'past' ? not(isPending) : open);
}

export const incomingClaims = (
  work: Work,
  ownerId: string,
  { tray, cursor }: { tray: ClaimTray; cursor?: string },
) => pageOfClaims(work, ownerId, inTray(work, ownerId, tray), cursor);

export const requestInbox = async (work: Work, ownerId: string) => ({
  holdNewAccounts: await holdsNewAccounts(work, ownerId),
  waiting: await work.db.$count(claims, inTray(work, ownerId, 'waiting')),
  held: await work.db.$count(claims, inTray(work, ownerId, 'held')),
});

export const latestClaimsFrom = (work: Work, requesterId: string, ownerId: string, most: number) =>
  claimsSeenBy(work, ownerId, sentBy(requesterId, ownerId), most);

/** Everyone whose claim on this listing was approved, even if the listing has since been deleted. */
export async function approvedClaimants(work: Work, listingId: string) {
  const rows = await work.db
    .selectDistinct({ id: claims.requesterId })
    .from(claims)
    .where(and(eq(claims.listingId, listingId), eq(claims.status, 'approved')));
  return rows.map(({ id }) => id);
}
