import {
  isWithinHours,
  milesBetween,
  ORDER_LIMITS,
  snapToGrid,
  windowFitsIn,
  type OrderFields,
} from '@market/contract';
import { addDays } from 'date-fns';
import { and, arrayContains, eq } from 'drizzle-orm';
import { invalid, Refused } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { dropAhead, drops } from '../drops';
import type { MarketRow, Spot } from '../markets';
import { placePin } from '../places';

const badWindow = (message: string) => invalid({ pickupWindowStart: message });

/** A window lies within the spot's hours, or within a Drop that holds every item. */
export async function planPickup(work: Work, spot: Spot, listingIds: string[], fields: OrderFields) {
  const { pickupWindowStart: from, pickupWindowEnd: until } = fields;
  if (!from && !until && spot.hours.length === 0) return {};
  if (!from || !until) throw badWindow('Choose a pickup window');

  const window = { start: new Date(from), end: new Date(until) };
  if (window.end <= window.start) throw badWindow('A pickup window must end after it starts');
  if (window.end <= work.now) throw badWindow('That pickup window has passed. Choose another');
  if (window.start > addDays(work.now, ORDER_LIMITS.daysAhead))
    throw badWindow('A pickup window can be a year ahead at most');
  const planned = { pickupWindowStart: window.start, pickupWindowEnd: window.end };
  if (isWithinHours(spot, window)) return planned;

  const holdingAll = await work.db
    .select()
    .from(drops)
    .where(
      and(
        eq(drops.marketId, spot.marketId),
        dropAhead(work.now),
        arrayContains(drops.listingIds, listingIds),
      ),
    )
    .for('share');
  const drop = holdingAll.find(({ startsAt, endsAt }) =>
    windowFitsIn(window, { start: startsAt, end: endsAt }),
  );
  if (!drop) throw badWindow('That window is outside the pickup hours for these items. Choose another');
  return { ...planned, dropId: drop.id };
}

function pinOf(delivery: NonNullable<OrderFields['delivery']>) {
  try {
    return placePin(delivery).point;
  } catch (error) {
    throw error instanceof Refused ? invalid({ 'delivery.zip': error.message }) : error;
  }
}

/** Measured between public points alone, so that no run of orders narrows either home below its grid cell. */
export function planDelivery(market: MarketRow, spot: Spot, { delivery }: OrderFields) {
  if (!market.deliveryEnabled) throw invalid({ mode: 'This Market does not deliver. Choose pickup' });
  if (!delivery) throw invalid({ 'delivery.address': 'Enter the delivery address' });

  const miles = milesBetween({ lat: spot.approxLat, lng: spot.approxLng }, snapToGrid(pinOf(delivery)));
  if (miles > market.deliveryRadiusMi) {
    throw invalid({
      'delivery.address': `That address is outside this Market’s ${market.deliveryRadiusMi} mi delivery radius. Check the pin, or choose pickup`,
    });
  }
  return {
    deliveryAddress: delivery.address,
    deliveryZip: delivery.zip,
    deliveryDistanceMi: Math.max(1, Math.round(miles)),
  };
}
