import type { api, MapPin, Received } from '@market/contract';
import { sql } from 'drizzle-orm';
import { queryRows } from '../../platform/db/database';
import type { Viewer, Work } from '../../platform/work';
import { matchingFilters } from './nearby';

export async function mapPins(
  work: Work,
  viewer: Viewer,
  { south, north, west, east, ...filters }: Received<typeof api.mapListings>['query'],
) {
  const span = Math.max(north - south, east - west, 0.001);
  const cell = 2 ** Math.ceil(Math.log2(span / 12));
  return queryRows<MapPin>(
    work.db,
    sql`select avg(approx_lat) as lat, avg(approx_lng) as lng, count(*)::int as count, mode() within group (order by type) as type,
      case when count(distinct pickup_spot_id) = 1 then min(pickup_spot_id::text) end as "spotId",
      json_build_object('south', min(approx_lat), 'north', max(approx_lat), 'west', min(approx_lng), 'east', max(approx_lng)) as bounds
    from listings where ${await matchingFilters(work, viewer, filters)}
      and approx_lat between ${south} and ${north} and approx_lng between ${west} and ${east}
    group by floor(approx_lat / ${cell}), floor(approx_lng / ${cell}) limit 200`,
  );
}
