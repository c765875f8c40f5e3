import type { Listing } from '@market/contract';

export function AppealAction(_props: { listing: Listing }) {
  return null;
}
