import { LISTING_LIMITS, type SHELVES } from '@market/contract';
import { addHours } from 'date-fns';
import { and, desc, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import type { Viewer, Work } from '../../platform/work';
import { presentListings } from './present';
import { listings } from './tables';

const PAGE_SIZE = 30;
type Shelf = (typeof SHELVES)[number];

export function onShelf(shelf: Shelf, now: Date): SQL | undefined {
  const unexpired = (status: 'active' | 'sold_out') =>
    and(eq(listings.status, status), gt(listings.expiresAt, now));
  return {
    all: undefined,
    active: unexpired('active'),
    expiring: and(
      unexpired('active'),
      lte(listings.expiresAt, addHours(now, LISTING_LIMITS.expiringSoonDays * 24)),
    ),
    sold_out: unexpired('sold_out'),
    expired: and(inArray(listings.status, ['active', 'sold_out', 'expired']), lte(listings.expiresAt, now)),
    review: inArray(listings.status, ['pending_review', 'rejected', 'removed']),
  }[shelf];
}

export async function ownListings(
  work: Work,
  user: Viewer,
  { shelf, cursor }: { shelf: Shelf; cursor?: string },
) {
  const after = readCursor(cursor, TimeAndId);
  const where = and(
    eq(listings.ownerId, user.id),
    onShelf(shelf, work.now),
    after && sql`(${listings.createdAt}, ${listings.id}) < (${after[0]}, ${after[1]})`,
  );
  const rows = await presentListings(work, user, where, {
    orderBy: [desc(listings.createdAt), desc(listings.id)],
    limit: PAGE_SIZE + 1,
  });
  return pageFrom(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}
