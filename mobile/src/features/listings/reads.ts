import { api, type Listing } from '@market/contract';
import { setCached } from '@/api';

/** The reads that any change to a listing makes stale. */
export const LISTING_READS = Object.values(api).filter(
  ({ method, path }) => method === 'GET' && /listings|^\/map|market/.test(path),
);

/** Options for a write that replies with the listing. */
export const listingWrite = (success?: string) => ({
  success,
  invalidates: LISTING_READS,
  onSuccess: (listing: Listing) => setCached(api.getListing, { params: { id: listing.id } }, listing),
});
