import { LISTING_LIMITS, type ListingStatus } from '@market/contract';
import { type OwnListing, priceWithUnit } from './own-listing';
import { readPrice, readQuantity } from './understanding/amounts';
import type { ChangeKind } from './understanding/examples';

export type ListingChange =
  | { kind: 'sold_out' }
  | { kind: 'restock'; quantity?: number }
  | { kind: 'renew' }
  | { kind: 'set_price'; priceCents: number };

/** One change to one listing, as it stood at `version`. Stored with a proposed action. */
export type Step = ListingChange & { listingId: string; version: number };

const isPublished = (status: ListingStatus) => ['active', 'sold_out', 'expired'].includes(status);

const CAN_CHANGE: Record<ChangeKind, (listing: OwnListing) => boolean> = {
  sold_out: ({ status }) => status === 'active',
  restock: ({ status }) => isPublished(status),
  renew: ({ status }) => isPublished(status),
  set_price: ({ type, status }) => type === 'sell' && status !== 'rejected' && status !== 'removed',
};

/** "Relist" and "put it back up" restock what is sold out, and renew what has expired. */
function kindFor(asked: ChangeKind, wording: string, { status }: OwnListing): ChangeKind {
  if (!/\b(?:relist|repost|reactivate|revive|up again|back)\b/.test(wording)) return asked;
  if (asked === 'renew' && status === 'sold_out') return 'restock';
  return asked === 'restock' && status === 'expired' && !/\d/.test(wording) ? 'renew' : asked;
}

export const canChange = (asked: ChangeKind, wording: string, listing: OwnListing) =>
  CAN_CHANGE[kindFor(asked, wording, listing)](listing);

type Worked = { change: ListingChange; summary: string } | { ask: string };

function restock(wording: string, listing: OwnListing): Worked {
  const { title, status, quantity } = listing;
  const left = status === 'active' ? quantity : 0;
  const reading = readQuantity(wording, { ...listing, quantity: left });
  const renewal = status === 'expired' ? `, and list it for ${LISTING_LIMITS.lifeDays} days` : '';
  if (!reading) {
    if (status === 'active') return { ask: `${title} is in stock. How many do you have now?` };
    const uncounted = quantity === 0 ? ', with no count' : '';
    return { change: { kind: 'restock' }, summary: `Put ${title} back in stock${uncounted}${renewal}` };
  }
  if ('ask' in reading) return reading;
  if (left === null && reading.adds) {
    return { ask: `You don't count the stock of ${title} yet. How many do you have in all?` };
  }
  return {
    change: { kind: 'restock', quantity: reading.value },
    summary: `Restock ${title}: ${reading.value} in stock${left ? `, from ${left}` : ''}${renewal}`,
  };
}

function reprice(wording: string, listing: OwnListing): Worked {
  const reading = readPrice(wording, listing);
  if ('ask' in reading) return reading;
  const [old, next] = [listing.priceCents ?? 0, reading.value].map((cents) =>
    priceWithUnit(cents, listing.unit),
  );
  if (old === next) return { ask: `The price of ${listing.title} is already ${old}. What should it be?` };
  return {
    change: { kind: 'set_price', priceCents: reading.value },
    summary: `Change the price of ${listing.title} from ${old} to ${next}`,
  };
}

/** The exact change that the wording asks of this listing, or what is still to be asked. */
export function workOut(asked: ChangeKind, wording: string, listing: OwnListing): Worked {
  const kind = kindFor(asked, wording, listing);
  switch (kind) {
    case 'sold_out':
      return { change: { kind }, summary: `Mark ${listing.title} sold out` };
    case 'renew':
      return { change: { kind }, summary: `Renew ${listing.title} for ${LISTING_LIMITS.lifeDays} days` };
    case 'restock':
      return restock(wording, listing);
    case 'set_price':
      return reprice(wording, listing);
  }
}
