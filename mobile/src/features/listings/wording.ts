import {
  MARKET_CATEGORIES,
  showDollars,
  type Listing,
  type ListingStatus,
  type ListingType,
} from '@market/contract';
import { countOf } from '@/lib';
import type { IconName, Tint } from '@/ui';

export const TYPE_WORDS: Record<
  ListingType,
  { label: string; action: string; purpose: string; icon: IconName }
> = {
  sell: { label: 'For sale', action: 'Sell', purpose: 'Set a price and a unit', icon: 'pricetag' },
  free: { label: 'Free', action: 'Share Free', purpose: 'Give away what you can spare', icon: 'gift' },
  trade: { label: 'Trade', action: 'Trade', purpose: 'Swap for something you need', icon: 'swap-horizontal' },
  wanted: {
    label: 'Wanted',
    action: 'Wanted',
    purpose: 'Ask your neighbors for something',
    icon: 'hand-left',
  },
  plot: { label: 'Garden plot', action: 'Offer a Plot', purpose: 'Share your garden space', icon: 'leaf' },
};

export const STATUS_WORDS: Record<ListingStatus, { label: string; tone: Tint }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  pending_review: { label: 'Pending review', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  sold_out: { label: 'Sold out', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  rejected: { label: 'Rejected', tone: 'danger' },
  removed: { label: 'Removed', tone: 'danger' },
};

export const CATEGORY_CHOICES = MARKET_CATEGORIES.map(({ id, name }) => ({ value: id, label: name }));

export type Priced = Pick<Listing, 'type'> & Partial<Pick<Listing, 'priceCents' | 'unit' | 'plotSizeSqft'>>;

/** What stands where a price does: "$4" and " / lb", "Free", "200 sq ft". */
export function priceParts({ type, priceCents, unit, plotSizeSqft }: Priced) {
  if (type === 'sell') {
    const per = unit?.replace(/^(per |\/ ?)/i, '');
    return { amount: showDollars(priceCents ?? 0), per: !per ? '' : per === 'each' ? ' each' : ` / ${per}` };
  }
  if (type === 'plot' && plotSizeSqft) return { amount: countOf(plotSizeSqft, 'sq ft', 'sq ft'), per: '' };
  return { amount: type === 'trade' ? 'For trade' : TYPE_WORDS[type].label, per: '' };
}

export function priceText(listing: Priced) {
  const { amount, per } = priceParts(listing);
  return amount + per;
}
