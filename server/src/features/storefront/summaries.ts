import { nextPickupWindows } from '@market/contract';
import { and, asc, inArray } from 'drizzle-orm';
import type { Viewer, Work } from '../../platform/work';
import { dropOnOffer, drops } from '../drops';
import { spots } from '../markets';

function byMarket<Row extends { marketId: string }>(rows: Row[]) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(row.marketId, [...(groups.get(row.marketId) ?? []), row]);
  return (marketId: string) => groups.get(marketId) ?? [];
}

/** Adds to each Market its spots, its town and its next pickup. */
export async function withPickups<Row extends { id: string; paused: boolean }>(
  work: Work,
  viewer: Viewer,
  rows: Row[],
) {
  const { db, now } = work;
  const ids = rows.map(({ id }) => id);
  const spotsAt = byMarket(
    await db
      .select()
      .from(spots)
      .where(inArray(spots.marketId, ids))
      .orderBy(asc(spots.createdAt), asc(spots.id)),
  );
  const dropsAt = byMarket(
    await db
      .select()
      .from(drops)
      .where(and(inArray(drops.marketId, ids), dropOnOffer(viewer.id, now))),
  );

  return rows.map((market) => {
    const windows = [
      ...dropsAt(market.id).map(({ startsAt, endsAt, timeZone, title }) => ({
        start: startsAt,
        end: endsAt,
        timeZone,
        label: title,
      })),
      ...spotsAt(market.id).flatMap((spot) =>
        nextPickupWindows(spot, now, 1).map((window) => ({
          ...window,
          timeZone: spot.timeZone,
          label: spot.label,
        })),
      ),
    ];
    const [soonest = null] = windows.sort((a, b) => a.start.getTime() - b.start.getTime());
    return {
      ...market,
      spots: spotsAt(market.id),
      area: spotsAt(market.id)[0]?.area ?? null,
      nextPickup: market.paused ? null : soonest,
    };
  });
}
