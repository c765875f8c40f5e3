import { asc, eq } from 'drizzle-orm';
import type { Viewer, Work } from '../../platform/work';
import { withListings } from '../bundles';
import { visibleMarket } from '../markets';
import { baskets } from './tables';

/** All of a Market's Baskets. Those whose status is `active` can be ordered. A paused Market shows none. */
export async function basketsOf(work: Work, viewer: Viewer, marketId: string) {
  const market = await visibleMarket(work, viewer, marketId);
  if (market.paused && market.ownerId !== viewer.id) return [];
  const rows = await work.db
    .select()
    .from(baskets)
    .where(eq(baskets.marketId, marketId))
    .orderBy(asc(baskets.createdAt), asc(baskets.id));

  return (await withListings(work, viewer, rows)).map((basket) => {
    const spotId = basket.listings[0]?.pickupSpotId ?? null;
    const ready = basket.listings.filter((item) => item.status === 'active' && item.pickupSpotId === spotId);
    return ready.length === basket.listingIds.length
      ? { ...basket, status: 'active' as const, pickupSpotId: spotId }
      : { ...basket, status: 'sold_out' as const, pickupSpotId: null };
  });
}

export type ShownBasket = Awaited<ReturnType<typeof basketsOf>>[number];
