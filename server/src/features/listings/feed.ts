import type { api, Point, Received } from '@market/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { pageFrom, readCursor } from '../../platform/db/cursor';
import { queryRows } from '../../platform/db/database';
import type { Viewer, Work } from '../../platform/work';
import { locationOf } from '../accounts';
import { chordFrom, listingInBounds, matchingFilters } from './nearby';
import { listingsByIds } from './present';
import { listings } from './tables';

export const FEED_PAGE_SIZE = 20;
const FAR_FUTURE_MS = 4e12;

type FeedQuery = Received<typeof api.browseListings>['query'];

interface Ordering {
  name: string;
  /** A number that rises along the feed. */
  key: SQL;
  /** The same order, written as an index can serve it. */
  indexed: SQL;
  /** Narrows the index to what lies past a cursor. */
  from?: SQL;
}

const nearestFirst = (here: Point): Ordering => ({
  name: 'nearest',
  key: chordFrom(here),
  indexed: chordFrom(here),
});

function newestFirst(withinRadius: boolean, afterKey = -FAR_FUTURE_MS): Ordering {
  const start = sql`${new Date(-afterKey)}::timestamptz`;
  return {
    name: 'newest',
    key: sql`(extract(epoch from ${listings.publishedAt}) * -1000)::float8`,
    // As a distance in time, the nearby index gives the order while it applies the radius.
    indexed: withinRadius ? sql`${listings.publishedAt} <-> ${start}` : sql`${listings.publishedAt} desc`,
    from: sql`${listings.publishedAt} <= ${start}`,
  };
}

export async function feedPage(work: Work, viewer: Viewer, query: FeedQuery) {
  const { cursor, spotId, marketId, west, south, east, north } = query;
  const here = locationOf(viewer);
  const after = readCursor(
    cursor,
    z.tuple([z.literal(here ? 'nearest' : 'newest'), z.number().min(-FAR_FUTURE_MS).max(2), z.uuid()]),
  );
  const { name, key, indexed, from } = here
    ? nearestFirst(here)
    : newestFirst(Boolean(query.radiusMi), after?.[1]);
  const { prelude, matches } = await matchingFilters(work, viewer, query);
  const where = and(
    matches,
    from,
    spotId ? eq(listings.pickupSpotId, spotId) : undefined,
    marketId ? eq(listings.marketId, marketId) : undefined,
    south === undefined ? undefined : listingInBounds(west ?? -180, south, east ?? 180, north ?? 90),
    after && sql`(${key}, ${listings.id}) > (${after[1]}::float8, ${after[2]}::uuid)`,
  );

  // Ordering by id too would cost the index its order, so ties are fetched whole and sorted outside.
  const size = FEED_PAGE_SIZE + 1;
  const rows = await queryRows<{ id: string; key: number }>(
    work.db,
    sql`${prelude} select id, key from (
      select id, ${key} as key from listings where ${where} order by ${indexed} fetch first (${size}::int) rows with ties
    ) tied order by key, id limit ${size}`,
  );
  return pageFrom(rows, FEED_PAGE_SIZE, (row) => [name, row.key, row.id]);
}

export async function browse(work: Work, viewer: Viewer, query: FeedQuery) {
  const { items, nextCursor } = await feedPage(work, viewer, query);
  return {
    items: await listingsByIds(
      work,
      viewer,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
}
