import type { api, Received } from '@market/contract';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { pageFrom, readCursor } from '../../platform/db/cursor';
import { queryRows } from '../../platform/db/database';
import type { Viewer, Work } from '../../platform/work';
import { locationOf } from '../accounts';
import { chordFrom, matchingFilters } from './nearby';
import { listingsByIds } from './present';
import { listings } from './tables';

export const FEED_PAGE_SIZE = 20;
type FeedQuery = Received<typeof api.browseListings>['query'];

export async function feedPage(
  work: Work,
  viewer: Viewer,
  { cursor, spotId, marketId, ...filters }: FeedQuery,
) {
  const here = locationOf(viewer);
  const order = here ? 'nearest' : 'newest';
  const after = readCursor(cursor, z.tuple([z.literal(order), z.number(), z.uuid()]));
  const rank = here ? chordFrom(here) : sql`(${listings.publishedAt} <-> '2200-01-01'::timestamptz)`;
  const key = here ? rank : sql`extract(epoch from ${rank})::float8`;
  const where = and(
    await matchingFilters(work, viewer, filters),
    spotId ? eq(listings.pickupSpotId, spotId) : undefined,
    marketId ? eq(listings.marketId, marketId) : undefined,
    after && sql`(${key}, ${listings.id}) > (${after[1]}::float8, ${after[2]}::uuid)`,
  );
  const size = FEED_PAGE_SIZE + 1;
  const rows = await queryRows<{ id: string; key: number }>(
    work.db,
    sql`select id, key from (select id, ${key} as key from listings where ${where} order by ${rank} fetch first (${size}::int) rows with ties) tied
      order by key, id limit ${size}`,
  );
  return pageFrom(rows, FEED_PAGE_SIZE, ({ key, id }) => [order, key, id]);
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
