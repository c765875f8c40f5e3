import type { Listing } from '@market/contract';

export function OrderAction(_props: {
  marketId: string;
  listing?: Listing;
  dropId?: string;
  basketId?: string;
}) {
  return null;
}
