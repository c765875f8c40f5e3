import { and, eq, inArray, ne, notInArray, sql } from 'drizzle-orm';
import type { Viewer, Work } from '../../platform/work';
import { originOf, users } from '../accounts';
import { followLevel, follows, unseenCount } from '../following';
import {
  chordFrom,
  listingOnOffer,
  listings,
  listingWithin,
  presentListings,
  type ShownListing,
} from '../listings';
import { marketName, markets, marketShows } from '../markets';
import { withPickups } from './summaries';

const SUGGESTIONS = { count: 8, radiusMi: 50, listingsARound: 60, rounds: 4 };
const summary = { id: markets.id, name: marketName, coverKey: markets.coverKey, paused: markets.paused };

export async function followedMarkets(work: Work, user: Viewer) {
  const rows = await work.db
    .select({ ...summary, followLevel, newCount: unseenCount(user.id, work.now) })
    .from(follows)
    .innerJoin(markets, eq(markets.id, follows.marketId))
    .innerJoin(users, eq(users.id, markets.ownerId))
    .where(and(eq(follows.userId, user.id), marketShows(user, work.now)))
    .orderBy(marketName, markets.id);
  const followed = await withPickups(work, user, rows);
  const opensAt = ({ nextPickup }: (typeof followed)[number]) =>
    nextPickup?.start.getTime() ?? Number.MAX_SAFE_INTEGER;
  return followed.sort((a, b) => Math.sign(b.newCount) - Math.sign(a.newCount) || opensAt(a) - opensAt(b));
}

/** The nearest goods, by Market. Each round passes over the Markets found, so a large one cannot crowd out the rest. */
async function goodsNearby(work: Work, user: Viewer) {
  const wanted = and(
    listingOnOffer(user.id, work.now),
    listingWithin(originOf(user), SUGGESTIONS.radiusMi),
    ne(listings.type, 'wanted'),
    ne(listings.ownerId, user.id),
    sql`${listings.marketId} not in (select ${follows.marketId} from ${follows} where ${follows.userId} = ${user.id})`,
  );
  const goods = new Map<string, ShownListing[]>();
  for (let round = 0; round < SUGGESTIONS.rounds && goods.size < SUGGESTIONS.count; round++) {
    const nearest = await presentListings(
      work,
      user,
      and(wanted, notInArray(listings.marketId, [...goods.keys()])),
      {
        orderBy: [chordFrom(originOf(user))],
        limit: SUGGESTIONS.listingsARound,
      },
    );
    for (const listing of nearest)
      goods.set(listing.marketId, [...(goods.get(listing.marketId) ?? []), listing]);
    if (nearest.length < SUGGESTIONS.listingsARound) break;
  }
  return [...goods].slice(0, SUGGESTIONS.count);
}

export async function suggestedMarkets(work: Work, user: Viewer) {
  const nearby = await goodsNearby(work, user);
  const rows = await work.db
    .select(summary)
    .from(markets)
    .innerJoin(users, eq(users.id, markets.ownerId))
    .where(
      inArray(
        markets.id,
        nearby.map(([id]) => id),
      ),
    );
  const summaries = await withPickups(work, user, rows);
  return nearby.flatMap(([marketId, goods]) =>
    summaries
      .filter(({ id }) => id === marketId)
      .map((market) => ({
        ...market,
        distanceMi: goods[0]?.distanceMi ?? null,
        titles: [...new Set(goods.map(({ title }) => title))].slice(0, 3),
      })),
  );
}
