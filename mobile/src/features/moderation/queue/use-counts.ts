import { api, type QueueFilter } from '@market/contract';
import { useApiQuery } from '@/api';

/** Cases age and leases lapse with no event to say so. */
export const QUIET_REFRESH_MS = 60_000;

export function useCounts() {
  const { data } = useApiQuery(api.countCases, {}, { refetchInterval: QUIET_REFRESH_MS });

  /** As text, or null when there are none or they are not counted. */
  function countIn(filter: QueueFilter) {
    if (!data || filter === 'decided') return null;
    const count = filter === 'aging' ? data.aging : data.counts[filter];
    if (count === 0) return null;
    return filter === 'aging' && count > 99 ? '99+' : count.toLocaleString('en-US');
  }
  return { countIn, oldestOpenedAt: data?.oldestOpenedAt };
}
