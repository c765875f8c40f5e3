import { api, nextPickupWindows } from '@market/contract';
import { EVERY_DAY, MADISON, milesNorth } from './client';

export const asPickup = ({ start, end }) => ({
  mode: 'pickup',
  pickupWindowStart: new Date(start).toISOString(),
  pickupWindowEnd: new Date(end).toISOString(),
});

export const asDelivery = (to = milesNorth(1, MADISON), address = '12 Elm St') => ({
  mode: 'delivery',
  delivery: { address, zip: to.zip, lat: to.lat, lng: to.lng },
});

/** An order of one of this listing, for the next opening but one of a spot that `signUp` made in Madison. */
export function orderBody({ id, marketId }, more = {}, now = new Date()) {
  const [, window] = nextPickupWindows({ hours: EVERY_DAY, timeZone: 'America/Chicago' }, now, 2);
  return { marketId, lines: [{ listingId: id, qty: 1 }], ...asPickup(window), ...more };
}

export const placeOrder = (buyer, listing, more?, now?) =>
  buyer.call(api.createOrder, { body: orderBody(listing, more, now) });

export const offerDelivery = (seller, terms = {}) =>
  seller.call(api.updateOwnMarket, {
    body: { deliveryEnabled: true, deliveryRadiusMi: 5, deliveryFeeCents: 300, ...terms },
  });

export const bundle = (seller, listings, priceCents = 600) =>
  seller.call(api.createBasket, {
    body: { title: 'Soup basket', priceCents, listingIds: listings.map(({ id }) => id) },
  });

/** What is left of each of these listings, as their owner reads it. */
export const stockOf = (seller, ...listings) =>
  Promise.all(
    listings.map(async ({ id }) => (await seller.call(api.getListing, { params: { id } })).quantity),
  );
