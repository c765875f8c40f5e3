import { MOST_COUNTED_IN_PIN, type api, type MapPin, type Received } from '@market/contract';
import { sql } from 'drizzle-orm';
import { queryRows } from '../../platform/db/database';
import type { Viewer, Work } from '../../platform/work';
import { listingInBounds, matchingFilters } from './nearby';

const CELLS_ACROSS = 12;

type MapQuery = Received<typeof api.mapListings>['query'];

/** Cells are a power of two degrees wide and fixed to the globe, so pins hold still while the map pans. */
function gridOver({ south, north, ...view }: MapQuery) {
  const { west, east } = view.west <= view.east ? view : { west: -180, east: 180 };
  const size = 2 ** Math.ceil(Math.log2(Math.max(north - south, east - west, 0.0001) / CELLS_ACROSS));
  const edges = (from: number, to: number) =>
    sql`generate_series(${Math.floor(from / size)}::int, ${Math.floor(to / size)}::int)`;
  const degrees = sql`${size}::float8`;
  return sql`select x * ${degrees} as west, y * ${degrees} as south, (x + 1) * ${degrees} as east, (y + 1) * ${degrees} as north
    from ${edges(west, east)} x, ${edges(south, north)} y`;
}

/** One pin for each cell that holds listings. Each cell reads only so many, so a crowded view costs no more. */
export async function mapPins(work: Work, viewer: Viewer, query: MapQuery) {
  const { prelude, matches } = await matchingFilters(work, viewer, query);
  const inCell = sql`${matches} and ${listingInBounds(sql`cell.west`, sql`cell.south`, sql`cell.east`, sql`cell.north`)}
    and approx_lng < cell.east and approx_lat < cell.north`;
  const crowded = sql`pin.count = ${MOST_COUNTED_IN_PIN}`;
  return queryRows<MapPin>(
    work.db,
    sql`${prelude}
    select lat, lng, count, type, case when ${crowded} then to_json(cell) else bounds end as bounds,
      case when spots > 1 then null
        when ${crowded} and exists (select from listings where ${inCell} and pickup_spot_id <> pin.spot) then null
        else spot end as "spotId"
    from (${gridOver(query)}) cell cross join lateral (
      select avg(approx_lat) as lat, avg(approx_lng) as lng, count(*)::int as count, mode() within group (order by type) as type,
        count(distinct pickup_spot_id) as spots, (array_agg(pickup_spot_id))[1] as spot,
        json_build_object('south', min(approx_lat), 'north', max(approx_lat), 'west', min(approx_lng), 'east', max(approx_lng)) as bounds
      from (select approx_lat, approx_lng, type, pickup_spot_id from listings where ${inCell} limit ${MOST_COUNTED_IN_PIN}) some_listings
    ) pin where pin.count > 0`,
  );
}
