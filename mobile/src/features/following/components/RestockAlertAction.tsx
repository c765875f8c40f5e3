import type { Listing } from '@market/contract';

export function RestockAlertAction(_props: { listing: Listing }) {
  return null;
}
