import { api } from '@market/contract';

/** The reads that any change to a listing makes stale. */
export const LISTING_READS = Object.values(api).filter(
  ({ method, path }) => method === 'GET' && /listings|^\/map|market/.test(path),
);
