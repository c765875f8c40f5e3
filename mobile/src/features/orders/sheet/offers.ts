import {
  nextPickupWindows,
  ORDER_LIMITS,
  showPickupWindow,
  unitsNeeded,
  type Basket,
  type Drop,
  type Listing,
  type OrderLine,
  type PickupSpot,
} from '@market/contract';
import type { Choice } from '@/ui';
import { NO_HOURS } from '../wording';

/** A listing or a Basket that can go into an order. */
export interface Offer extends Omit<OrderLine, 'qty'> {
  id: string;
  spotId: string | null;
  listings: Listing[];
  listingIds: string[];
}

export type ChosenOffer = Offer & { qty: number };

export const listingOffer = (listing: Listing): Offer => ({
  id: listing.id,
  listingId: listing.id,
  title: listing.title,
  unit: listing.unit,
  priceCents: listing.priceCents ?? 0,
  contents: [],
  spotId: listing.pickupSpotId,
  listings: [listing],
  listingIds: [listing.id],
});

export const basketOffer = ({
  id,
  title,
  priceCents,
  pickupSpotId,
  listings,
  listingIds,
}: Basket): Offer => ({
  id,
  basketId: id,
  title,
  unit: 'Basket',
  priceCents,
  contents: listings.map((listing) => listing.title),
  spotId: pickupSpotId,
  listings,
  listingIds,
});

export const atOtherSpot = (offer: Offer, [first]: ChosenOffer[]) =>
  first !== undefined && first.spotId !== offer.spotId;

/** The most of this that the order can hold, given what its other lines use of the same stock. */
export function mostOf(offer: Offer, chosen: ChosenOffer[]) {
  const others = chosen.filter(({ id }) => id !== offer.id);
  if (atOtherSpot(offer, others) || others.length >= ORDER_LIMITS.lines) return 0;
  const used = unitsNeeded(others);
  const left = offer.listings.map(({ id, quantity }) => (quantity ?? Infinity) - (used.get(id) ?? 0));
  return Math.max(0, Math.min(ORDER_LIMITS.qty, ...left));
}

export interface WindowChoice extends Choice<string> {
  start?: string;
  end?: string;
}

export const holdsAll = (drop: Drop, listingIds: string[]) =>
  listingIds.every((id) => drop.listingIds.includes(id));

/** These Drops and the spot's next openings, soonest first. A spot with no hours leaves the time to the chat. */
export function windowChoices(spot: PickupSpot, drops: Drop[], now: Date, count: number): WindowChoice[] {
  const show = (start: string, end: string) => showPickupWindow({ start, end, timeZone: spot.timeZone }, now);
  const ofDrops = drops
    .filter(({ endsAt }) => new Date(endsAt) > now)
    .map(({ id, title, startsAt: start, endsAt: end }) => ({
      value: id,
      icon: 'flash' as const,
      label: `${title}: ${show(start, end)}`,
      start,
      end,
    }));
  if (spot.hours.length === 0) return [...ofDrops, { value: 'in chat', label: NO_HOURS }];
  const openings = nextPickupWindows(spot, now, count).map((window) => {
    const [start, end] = [window.start.toISOString(), window.end.toISOString()];
    return { value: start, label: show(start, end), start, end };
  });
  return [...ofDrops, ...openings].sort((a, b) => a.start.localeCompare(b.start));
}
