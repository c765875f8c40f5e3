import { and, desc, eq, sql } from 'drizzle-orm';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { onlyRow } from '../../platform/db/database';
import type { Viewer, Work } from '../../platform/work';
import { followerCount, levelOf } from '../following';
import { listingOpens, listings, onShelf, presentListings } from '../listings';
import { reviewOf, visibleMarket } from '../markets';
import { withPickups } from './summaries';

const PAGE_SIZE = 20;

/** Holds the owner's private fields too: each reply's schema keeps only those that it lists. */
export async function marketPage(work: Work, viewer: Viewer, id: string) {
  const market = onlyRow(await withPickups(work, viewer, [await visibleMarket(work, viewer, id)]));
  const followLevel = await levelOf(work, viewer.id, id);
  return {
    ...market,
    owner: { id: market.ownerId, displayName: market.ownerName },
    followerCount: await followerCount(work, id),
    following: followLevel !== null,
    followLevel,
    shareUrl: `${work.settings.PUBLIC_URL}/markets/${id}`,
    review: reviewOf(market),
  };
}

export async function marketListings(
  work: Work,
  viewer: Viewer,
  id: string,
  { shelf, cursor }: { shelf: 'active' | 'sold_out'; cursor?: string },
) {
  const after = readCursor(cursor, TimeAndId);
  // Checked here too, so that its owner previews what others see.
  if ((await visibleMarket(work, viewer, id)).paused) return { items: [], nextCursor: null };
  const where = and(
    eq(listings.marketId, id),
    onShelf(shelf, work.now),
    listingOpens(viewer, work.now),
    after && sql`(${listings.publishedAt}, ${listings.id}) < (${after[0]}, ${after[1]})`,
  );
  const rows = await presentListings(work, viewer, where, {
    orderBy: [desc(listings.publishedAt), desc(listings.id)],
    limit: PAGE_SIZE + 1,
  });
  return pageFrom(rows, PAGE_SIZE, (listing) => [listing.publishedAt, listing.id]);
}
