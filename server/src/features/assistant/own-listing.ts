import { LISTING_LIMITS, type Listing, type ListingStatus, showDollars } from '@market/contract';
import { addDays } from 'date-fns';

/** What the assistant knows of one of the user's listings. */
export type OwnListing = Pick<
  Listing,
  'id' | 'title' | 'type' | 'status' | 'priceCents' | 'unit' | 'quantity' | 'version'
> & {
  expiresAt: Date | null;
  /** The title's stems. */
  words: string[];
};

export const STATUS_WORDS: Record<ListingStatus, string> = {
  draft: 'a draft',
  pending_review: 'waiting for review',
  active: 'active',
  sold_out: 'sold out',
  expired: 'expired',
  rejected: 'rejected',
  removed: 'removed',
};

export const priceWithUnit = (cents: number, unit: string | null) =>
  showDollars(cents) + (!unit ? '' : unit === 'each' ? ' each' : ` / ${unit}`);

/** "Cucumbers · $3 / lb · sold out" */
export const labelOf = ({ title, type, priceCents, unit, status }: OwnListing) =>
  [title, priceCents ? priceWithUnit(priceCents, unit) : type, STATUS_WORDS[status]].join(' · ');

export const expiresSoon = ({ status, expiresAt }: OwnListing, now: Date) =>
  status === 'active' && expiresAt !== null && expiresAt <= addDays(now, LISTING_LIMITS.expiringSoonDays);

const MOST_LINES = 8;

/** A short bulleted list. */
export function bullets(lines: string[]): string {
  const more = lines.length - MOST_LINES;
  return [...lines.slice(0, MOST_LINES), ...(more > 0 ? [`and ${more} more`] : [])]
    .map((line) => `• ${line}`)
    .join('\n');
}
