import { EARTH_RADIUS_MI, toRadians, type FeedFilters, type Point } from '@market/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Viewer, Work } from '../../platform/work';
import { originOf } from '../accounts';
import { resolveSearch } from './search-words';
import { listings } from './tables';
import { listingOnOffer } from './visibility';

type Degrees = number | SQL;

function positionOf({ lat, lng }: Point): SQL {
  const [north, east] = [toRadians(lat), toRadians(lng)];
  return sql`${`(${Math.cos(north) * Math.cos(east)}, ${Math.cos(north) * Math.sin(east)}, ${Math.sin(north)})`}::cube`;
}

/** The straight line through the globe, in Earth radii. It rises with the distance over the surface. */
export const chordFrom = (origin: Point): SQL<number> =>
  sql`(${listings.position} <-> ${positionOf(origin)})`;

export function listingWithin(origin: Point, miles: number): SQL {
  const chord = 2 * Math.sin(miles / EARTH_RADIUS_MI / 2);
  return sql`(${listings.position} <@ cube_enlarge(${positionOf(origin)}, ${chord}, 3) and ${chordFrom(origin)} <= ${chord})`;
}

export const listingInBounds = (west: Degrees, south: Degrees, east: Degrees, north: Degrees): SQL =>
  sql`point(${listings.approxLng}, ${listings.approxLat}) <@ box(point(${west}, ${south}), point(${east}, ${north}))`;

/** What Browse and the Map both show for these filters: a prelude for the statement, and its condition. */
export async function matchingFilters(
  work: Work,
  viewer: Viewer,
  { q, type, categoryId, radiusMi }: FeedFilters,
) {
  const search = q ? await resolveSearch(work, q) : undefined;
  const hasWords = search && sql`${listings.search} @@ ${search.query}::tsquery`;
  return {
    // The planner would walk the whole nearby index for a rare word, so its few listings stand in for the table.
    prelude: search?.rare
      ? sql`with listings as materialized (select * from listings where ${hasWords})`
      : sql``,
    matches: and(
      listingOnOffer(viewer.id, work.now),
      type && eq(listings.type, type),
      categoryId && eq(listings.categoryId, categoryId),
      radiusMi ? listingWithin(originOf(viewer), radiusMi) : undefined,
      hasWords,
    ),
  };
}
