import type { api, Point, Received } from '@market/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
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
  const at = sql`to_timestamp(${after?.[1] ?? 4e12}::float8 / 1000)`;
  const rank = here
    ? chordFrom(here)
    : filters.radiusMi
      ? sql`${listings.publishedAt} <-> ${at}`
      : sql`${listings.publishedAt} desc`;
  const key = here ? rank : sql`(extract(epoch from ${listings.publishedAt}) * 1000)::float8`;
  const where = and(
    await matchingFilters(work, viewer, filters),
    spotId ? eq(listings.pickupSpotId, spotId) : undefined,
    marketId ? eq(listings.marketId, marketId) : undefined,
    after &&
      (here
        ? sql`(${key}, ${listings.id}) > (${after[1]}::float8, ${after[2]}::uuid)`
        : sql`${listings.publishedAt} <= ${at} and (${listings.publishedAt} < ${at} or ${listings.id} < ${after[2]})`),
  );
  const size = FEED_PAGE_SIZE + 1;
  const rows = await queryRows<{ id: string; key: number }>(
    work.db,
    sql`select id, key from (select id, ${key} as key from listings where ${where} order by ${rank} fetch first (${size}::int) rows with ties) tied
      order by ${here ? sql`key, id` : sql`key desc, id desc`} limit ${size}`,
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
