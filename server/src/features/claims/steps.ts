import { CLAIM_LIMITS, type ClaimStatus, type ListingType } from '@market/contract';
import { subHours } from 'date-fns';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { conflict, found, tooMany } from '../../platform/http/refusals';
import { emitToUsers } from '../../platform/realtime/rooms';
import { defineSignal } from '../../platform/signals';
import type { Trader, Work } from '../../platform/work';
import { requireReachable } from '../accounts';
import { listingById, lockListing, statusAt, type ListingRow } from '../listings';
import { openThread } from '../messages';
import { isHeldBack } from './new-accounts';
import { tellOwner, tellRequester } from './notices';
import { claimSeenBy, isPending, type ClaimRow } from './reading';
import { claims } from './tables';

/** Raised once, with the thread already open. */
export const claimApproved = defineSignal<{ claim: ClaimRow & { threadId: string }; listing: ListingRow }>();

/** On a Wanted listing it is the one who answers that supplies the goods. */
const PAYEES = {
  sell: 'seller',
  plot: 'seller',
  wanted: 'buyer',
  free: 'nobody',
  trade: 'nobody',
} as const satisfies Record<ListingType, string>;

function announce(work: Work, { id, status, threadId, ownerId, requesterId }: ClaimRow) {
  emitToUsers(work, [ownerId, requesterId], 'claim.updated', { id, status, threadId });
}

/** Every request that stops waiting passes through here. */
export async function settleClaims(
  work: Work,
  where: SQL | undefined,
  status: ClaimStatus,
  threadId?: string,
) {
  const settled = await work.db
    .update(claims)
    .set({ status, threadId })
    .where(and(isPending, where))
    .returning();
  for (const claim of settled) announce(work, claim);
  return settled;
}

/** The lock keeps the listing from ending until the request is there to lapse with it. */
async function lockActiveListing(work: Work, id: string) {
  const listing = await lockListing(work, id);
  if (statusAt(listing, work.now) !== 'active')
    throw conflict('not_on_offer', 'This listing is not on offer right now.');
  return listing;
}

export async function sendClaim(work: Work, user: Trader, listingId: string, message: string) {
  const { ownerId } = await listingById(work, user, listingId);
  if (ownerId === user.id) throw conflict('own_listing', 'This is your own listing.');
  await requireReachable(work, user.id, ownerId, 'listing');
  const listing = await lockActiveListing(work, listingId);

  const sentToday = await work.db.$count(
    claims,
    and(
      eq(claims.listingId, listingId),
      eq(claims.requesterId, user.id),
      gt(claims.createdAt, subHours(work.now, 24)),
    ),
  );
  if (sentToday >= CLAIM_LIMITS.perListingPerDay)
    throw tooMany(`You have asked for this ${sentToday} times today. Try again tomorrow.`, 24 * 3600);

  const [claim] = await work.db
    .insert(claims)
    .values({
      listingId,
      listingTitle: listing.title,
      listingType: listing.type,
      ownerId,
      requesterId: user.id,
      message,
      status: 'pending',
      held: await isHeldBack(work, ownerId, user.id),
      createdAt: work.now,
    })
    .onConflictDoNothing()
    .returning();
  if (!claim) throw conflict('already_requested', 'You already have a request waiting for this listing.');
  announce(work, claim);
  await tellOwner(work, claim, `New request from ${user.displayName}`);
  return claimSeenBy(work, user.id, claim.id);
}

const alreadySettled = (status: ClaimStatus) =>
  conflict(
    'not_pending',
    status === 'lapsed' ? 'This request has lapsed.' : `This request was already ${status}.`,
  );

async function claimAs(work: Work, side: 'ownerId' | 'requesterId', userId: string, id: string) {
  const [claim] = await work.db
    .select()
    .from(claims)
    .where(and(eq(claims.id, id), eq(claims[side], userId)));
  return found(claim, 'request');
}

export async function approveClaim(work: Work, user: Trader, id: string) {
  const { status, requesterId, listingId } = await claimAs(work, 'ownerId', user.id, id);
  if (status === 'pending') {
    await requireReachable(work, user.id, requesterId, 'request');
    const listing = await lockActiveListing(work, listingId);
    const [claim] = await work.db
      .select()
      .from(claims)
      .where(and(eq(claims.id, id), isPending))
      .for('no key update');
    if (claim) await startConversation(work, user, claim, listing);
  }
  return nowReads(work, user, id, 'approved');
}

async function startConversation(work: Work, owner: Trader, claim: ClaimRow, listing: ListingRow) {
  const threadId = await openThread(work, {
    sourceType: 'claim',
    sourceId: claim.id,
    sellerId: owner.id,
    buyerId: claim.requesterId,
    listingId: listing.id,
    spotId: listing.pickupSpotId,
    subject: claim.listingTitle,
    opening: claim.message,
    payee: PAYEES[listing.type],
  });
  await settleClaims(work, eq(claims.id, claim.id), 'approved', threadId);
  const approved = { ...claim, status: 'approved' as const, threadId };
  await tellRequester(work, approved, `${owner.displayName} approved your request`);
  await claimApproved.raise(work, { claim: approved, listing });
}

export async function declineClaim(work: Work, user: Trader, id: string) {
  await claimAs(work, 'ownerId', user.id, id);
  for (const claim of await settleClaims(work, eq(claims.id, id), 'declined'))
    await tellRequester(work, claim, `${user.displayName} declined your request`);
  return nowReads(work, user, id, 'declined');
}

export async function withdrawClaim(work: Work, user: Trader, id: string) {
  await claimAs(work, 'requesterId', user.id, id);
  await settleClaims(work, eq(claims.id, id), 'withdrawn');
  return nowReads(work, user, id, 'withdrawn');
}

/** Repeating a step is harmless. A request that went another way first is refused. */
async function nowReads(work: Work, user: Trader, id: string, wanted: ClaimStatus) {
  const claim = await claimSeenBy(work, user.id, id);
  if (claim.status !== wanted) throw alreadySettled(claim.status);
  return claim;
}
