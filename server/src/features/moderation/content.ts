import type { Evidence } from '@market/contract';
import { eq, inArray } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import {
  listingColumns,
  listings,
  permitExpired,
  permits,
  statusAt,
  stepListing,
  type ListingRow,
} from '../listings';
import {
  approveMarketWords,
  lockMarket,
  markets,
  rejectMarketWords,
  removeMarketWords,
  restoreMarketWords,
  type MarketRow,
} from '../markets';
import type { Target } from './case-log';
import { screenMarket } from './screenings';
import { listingEvidence, marketEvidence, userEvidence } from './snapshots';
import type { DecisionRow, Taken } from './tables';

/** What a decision can publish or take down. A thread, a user and a deleted listing have neither. */
export interface Content {
  listing?: ListingRow;
  market?: MarketRow;
}

export async function contentOf({ db }: Work, { targetType, targetId }: Target, { lock = false } = {}) {
  const content: Content = {};
  if (targetType === 'listing') {
    const query = db.select(listingColumns).from(listings).where(eq(listings.id, targetId));
    [content.listing] = await (lock ? query.for('no key update') : query);
  } else if (targetType === 'market') {
    const query = db.select().from(markets).where(eq(markets.id, targetId));
    [content.market] = await (lock ? query.for('no key update') : query);
  }
  return content;
}

export const alreadyRemoved = ({ listing, market }: Content) =>
  listing?.status === 'removed' || Boolean(market?.removedWords);

export async function permitsOn({ db, now }: Work, listing: ListingRow | undefined) {
  const attached = await db
    .select()
    .from(permits)
    .where(inArray(permits.id, listing?.permitIds ?? []));
  return attached.map((permit) => ({ ...permit, expired: permitExpired(permit, now) }));
}

/** A listing, Market or user as it stands now, or null when it is gone. */
export async function presentState(
  work: Work,
  { targetType, targetId }: Target,
  { listing, market }: Content,
): Promise<Evidence | null> {
  if (listing) return listingEvidence(work, listing);
  if (market) return (await marketEvidence(work, market.id)) ?? null;
  return targetType === 'user' ? userEvidence(work, targetId) : null;
}

interface Change {
  /** What becomes of words that wait for review. */
  held: 'approve' | 'reject' | null;
  remove: boolean;
  reason: string;
}

/** Returns what stood before, for `restore`. */
export async function changeContent(
  work: Work,
  { listing, market }: Content,
  { held, remove, reason }: Change,
): Promise<Taken> {
  const kind = remove ? 'remove' : held;
  if (kind && listing) {
    await stepListing(work, listing.id, { kind, reason });
    const { statusReason, contentVersion } = listing;
    return { listing: { status: statusAt(listing, work.now), statusReason, contentVersion } };
  }
  if (kind && market) {
    if (held === 'approve') await approveMarketWords(work, market.id);
    if (held === 'reject') await rejectMarketWords(work, market.id, reason);
    if (remove) await removeMarketWords(work, market.id, reason);
    const { name, story, coverKey, heldWords, removedWords, wordsVersion } = market;
    return { market: { name, story, coverKey, heldWords, removedWords, wordsVersion } };
  }
  return {};
}

export const versionTaken = ({ listing, market }: Taken) => listing?.contentVersion ?? market?.wordsVersion;

/**
 * Puts back what a decision changed, unless the owner has since reworded it.
 * With `publish`, words that had been waiting go live, since the moderator has just reviewed them.
 */
export async function restore(
  work: Work,
  { listing, market }: Content,
  { taken, removed }: DecisionRow,
  { publish }: { publish: boolean },
) {
  if (listing && taken.listing?.contentVersion === listing.contentVersion) {
    const { status, statusReason } = taken.listing;
    // The sweep of expired permits passes over a listing that is down.
    const wasLive = status !== 'pending_review' && status !== 'rejected';
    const lapsed = wasLive && (await permitsOn(work, listing)).some(({ expired }) => expired);
    const waits = lapsed || (status === 'pending_review' && !publish);
    const kind = waits ? 'recall' : status === 'rejected' ? 'reject' : 'approve';
    await stepListing(work, listing.id, {
      kind,
      reason: lapsed ? 'Its permit has expired.' : (statusReason ?? ''),
    });
  } else if (market && taken.market?.wordsVersion === market.wordsVersion) {
    await work.db.update(markets).set(taken.market).where(eq(markets.id, market.id));
    if (publish) await approveMarketWords(work, market.id);
    await screenMarket(work, await lockMarket(work, market.id));
  } else if (market && removed) {
    await restoreMarketWords(work, market.id);
  }
}
