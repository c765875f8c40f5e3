import { SAFETY_LIMITS, type ListingStatus } from '@market/contract';
import { addHours } from 'date-fns';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { HOURLY, type Sweep } from '../../platform/sweeps';
import type { Work } from '../../platform/work';
import { listingChanged, listingDeleting, type ListingRow } from '../listings';
import { usesMedia } from '../media';
import { listingEvidence } from '../moderation';
import { vanishedListings } from './tables';

const PUBLIC_STATUSES: ListingStatus[] = ['active', 'sold_out', 'expired'];
export const wasPublic = ({ status }: ListingRow) => PUBLIC_STATUSES.includes(status);

async function remember(work: Work, listing: ListingRow) {
  if (!wasPublic(listing)) return;
  const kept = {
    ownerId: listing.ownerId,
    evidence: await listingEvidence(work, listing),
    photos: listing.photos,
    keptUntil: addHours(work.now, SAFETY_LIMITS.deletedListingDays * 24),
  };
  await work.db
    .insert(vanishedListings)
    .values({ listingId: listing.id, ...kept })
    .onConflictDoUpdate({ target: vanishedListings.listingId, set: kept });
}

export async function lastPublicForm({ db, now }: Work, listingId: string) {
  const [row] = await db
    .select()
    .from(vanishedListings)
    .where(and(eq(vanishedListings.listingId, listingId), gt(vanishedListings.keptUntil, now)));
  return row?.evidence;
}

export const vanishingListeners = [
  listingDeleting.on(remember),

  listingChanged.on(async (work, { before, after }) => {
    if (before && after.status === 'pending_review') await remember(work, before);
    // A reporter gets a copy of the evidence, which must not bring back what staff took down.
    if (after.status === 'removed')
      await work.db.delete(vanishedListings).where(eq(vanishedListings.listingId, after.id));
  }),

  usesMedia({
    holds: (key) =>
      sql`exists (select from ${vanishedListings} where ${vanishedListings.photos} @> array[${key}])`,
  }),
];

export const forgetVanishedListings: Sweep = {
  name: 'listings too long gone to report',
  schedule: HOURLY,
  run: async ({ db, now }) => db.delete(vanishedListings).where(lte(vanishedListings.keptUntil, now)),
};
