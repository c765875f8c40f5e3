import { milesBetween } from '@market/contract';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { found } from '../../platform/http/refusals';
import type { Viewer, Work } from '../../platform/work';
import { locationOf, users } from '../accounts';
import { marketName, markets } from '../markets';
import { statusAt } from './life-cycle';
import { listingColumns } from './row';
import { listings } from './tables';
import { listingOpens } from './visibility';

const placeholder = sql<
  string | null
>`(select f.placeholder from media f where f.key = ${listings.photos}[1] and not f.sealed)`;

/** Listings as replies show them. The caller's `where` must hold the rule of who may see them. */
export async function presentListings(
  work: Work,
  viewer: Viewer,
  where: SQL | undefined,
  { orderBy = [] as SQL[], limit = 10_000 } = {},
) {
  const rows = await work.db
    .select({ ...listingColumns, ownerName: users.displayName, marketName, placeholder })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .innerJoin(markets, eq(markets.id, listings.marketId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);

  const here = locationOf(viewer);
  return rows.map(({ ownerName, ...row }) => ({
    ...row,
    ...(row.ownerId !== viewer.id && viewer.role !== 'moderator' && { statusReason: null, permitIds: [] }),
    owner: { id: row.ownerId, displayName: ownerName },
    status: statusAt(row, work.now),
    distanceMi:
      here && Math.round(milesBetween(here, { lat: row.approxLat, lng: row.approxLng }) * 100) / 100,
  }));
}

export type ShownListing = Awaited<ReturnType<typeof presentListings>>[number];

/** In the order given, leaving out those that do not open for this viewer. */
export async function listingsByIds(work: Work, viewer: Viewer, ids: string[]): Promise<ShownListing[]> {
  if (ids.length === 0) return [];
  const shown = await presentListings(
    work,
    viewer,
    and(inArray(listings.id, ids), listingOpens(viewer, work.now)),
  );
  const byId = new Map(shown.map((listing) => [listing.id, listing]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const listingById = async (work: Work, viewer: Viewer, id: string) =>
  found((await listingsByIds(work, viewer, [id]))[0], 'listing');
