import type { Listing } from '@market/contract';

export function ClaimAction(_props: { listing: Listing }) {
  return null;
}
