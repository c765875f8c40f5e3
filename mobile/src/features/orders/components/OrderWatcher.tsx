import { invalidate } from '@/api';
import { LISTING_READS } from '@/features/listings';
import { useOnConnect, useServerEvent } from '@/socket';
import { ORDER_READS } from '../reads';

export function OrderWatcher() {
  useServerEvent('order.updated', ({ status, threadId }) => {
    const movedStock = status === 'accepted' || (status === 'cancelled' && threadId !== null);
    void invalidate(...ORDER_READS, ...(movedStock ? LISTING_READS : []));
  });
  useOnConnect(() => invalidate(...ORDER_READS));
  return null;
}
