// What Drops and Baskets share: each is a list of its Market's listings.
import { and, eq, inArray } from 'drizzle-orm';
import { invalid } from '../../platform/http/refusals';
import type { Viewer, Work } from '../../platform/work';
import { listings, listingsByIds } from '../listings';
import { spots } from '../markets';

/** The seller's own goods, each once and in the order given. */
export async function requireOwnGoods(work: Work, marketId: string, listingIds: string[]) {
  const ids = [...new Set(listingIds)];
  const rows = await work.db
    .select({ id: listings.id, type: listings.type, spotId: spots.id, timeZone: spots.timeZone })
    .from(listings)
    .innerJoin(spots, eq(spots.id, listings.pickupSpotId))
    .where(and(inArray(listings.id, ids), eq(listings.marketId, marketId)));
  const [first, ...rest] = ids.flatMap((id) => rows.find((row) => row.id === id) ?? []);
  if (!first || rows.length < ids.length)
    throw invalid({ listingIds: 'Choose from your own listings. One of these may have been deleted' });
  if (rows.some(({ type }) => type === 'wanted' || type === 'plot'))
    throw invalid({ listingIds: 'Choose goods, not a Wanted post or a plot' });
  return [first, ...rest] as const;
}

/** Gives each bundle those of its listings that open for this viewer. */
export async function withListings<Bundle extends { listingIds: string[] }>(
  work: Work,
  viewer: Viewer,
  bundles: Bundle[],
) {
  const shown = await listingsByIds(work, viewer, [...new Set(bundles.flatMap((one) => one.listingIds))]);
  const byId = new Map(shown.map((listing) => [listing.id, listing]));
  return bundles.map((one) => ({ ...one, listings: one.listingIds.flatMap((id) => byId.get(id) ?? []) }));
}
