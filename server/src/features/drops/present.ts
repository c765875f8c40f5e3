import { and, asc, desc, eq, getTableColumns, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { found } from '../../platform/http/refusals';
import type { Trader, Viewer, Work } from '../../platform/work';
import { users } from '../accounts';
import { withListings } from '../bundles';
import { listingOnOffer, listings } from '../listings';
import { marketName, markets, marketShows, visibleMarket } from '../markets';
import { drops, type DropRow } from './tables';

const PAST_DROPS_SHOWN = 10;

/** Live or upcoming. */
export const dropAhead = (now: Date): SQL => sql`(${drops.cancelledAt} is null and ${drops.endsAt} > ${now})`;

/** Live or upcoming, with something in it that is on offer to this viewer. */
export const dropOnOffer = (viewerId: string | SQLWrapper, now: Date): SQL =>
  sql`(${dropAhead(now)} and exists (select from ${listings}
    where ${listings.id} = any(${drops.listingIds}) and ${listingOnOffer(viewerId, now)}))`;

export function dropStatus({ cancelledAt, startsAt, endsAt }: DropRow, now: Date) {
  if (cancelledAt) return 'cancelled' as const;
  if (endsAt <= now) return 'ended' as const;
  return startsAt <= now ? ('live' as const) : ('upcoming' as const);
}

/** Drops as replies show them. Only the owner is given items that are not on offer, unless it is `asPublic`. */
export async function presentDrops(
  work: Work,
  viewer: Viewer,
  where: SQL | undefined,
  { orderBy = [asc(drops.startsAt), asc(drops.id)], limit = 100, asPublic = false } = {},
) {
  const rows = await work.db
    .select({ ...getTableColumns(drops), marketName })
    .from(drops)
    .innerJoin(markets, eq(markets.id, drops.marketId))
    .innerJoin(users, eq(users.id, markets.ownerId))
    .where(and(where, marketShows(viewer, work.now)))
    .orderBy(...orderBy)
    .limit(limit);

  return (await withListings(work, viewer, rows)).map((drop) => {
    const items = drop.listings.filter(
      ({ status, ownerId }) => status === 'active' || (ownerId === viewer.id && !asPublic),
    );
    return {
      ...drop,
      status: dropStatus(drop, work.now),
      listings: items,
      listingIds: items.map(({ id }) => id),
    };
  });
}

export type ShownDrop = Awaited<ReturnType<typeof presentDrops>>[number];

export const dropById = async (work: Work, viewer: Viewer, id: string) =>
  found((await presentDrops(work, viewer, eq(drops.id, id)))[0], 'Drop');

/** A Market's live and upcoming Drops that can be ordered from. */
export async function dropsOf(work: Work, viewer: Viewer, marketId: string) {
  await visibleMarket(work, viewer, marketId);
  return presentDrops(work, viewer, and(eq(drops.marketId, marketId), dropOnOffer(viewer.id, work.now)), {
    asPublic: true,
  });
}

export async function ownDrops(work: Work, seller: Trader) {
  const own = eq(drops.marketId, seller.marketId);
  return [
    ...(await presentDrops(work, seller, and(own, dropAhead(work.now)))),
    ...(await presentDrops(work, seller, and(own, not(dropAhead(work.now))), {
      orderBy: [desc(drops.endsAt)],
      limit: PAST_DROPS_SHOWN,
    })),
  ];
}
