import { api } from '@market/contract';
import { invalidate, useApiPages } from '@/api';
import { useServerEvent } from '@/socket';

/** The decisions against this account, or against one of its listings, kept current. */
export function useOwnDecisions(listingId?: string) {
  useServerEvent('account.changed', () => invalidate(api.listOwnDecisions));
  return useApiPages(api.listOwnDecisions, { query: { listingId } }, { staleTime: 0 });
}
