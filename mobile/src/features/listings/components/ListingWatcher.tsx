import { invalidate } from '@/api';
import { useServerEvent } from '@/socket';
import { LISTING_READS } from '../reads';

export function ListingWatcher() {
  useServerEvent('listing.status', () => invalidate(...LISTING_READS));
  return null;
}
