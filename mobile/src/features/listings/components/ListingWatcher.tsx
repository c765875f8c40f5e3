import { api } from '@market/contract';
import { invalidate, useApiQuery } from '@/api';
import { useServerEvent } from '@/socket';
import { LISTING_READS } from '../reads';

export function ListingWatcher() {
  useServerEvent('listing.status', () => invalidate(...LISTING_READS));
  // Kept in the cache for posting offline, which needs a spot and ends at My Market.
  useApiQuery(api.listSpots);
  useApiQuery(api.getOwnMarket);
  return null;
}
