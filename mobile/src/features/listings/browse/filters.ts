import type { FeedFilters } from '@market/contract';
import { useDebounce } from 'use-debounce';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useBearer } from '@/api';
import { persistIn, preferenceStore } from '@/storage';

export type Filters = Pick<FeedFilters, 'type' | 'categoryId'> & { radiusMi: number | null };

export const USUAL_FILTERS: Filters = { type: undefined, categoryId: undefined, radiusMi: 25 };

/** Browse and Map share it. The radius and the layout are remembered. */
export const useFilters = create(
  persist(() => ({ ...USUAL_FILTERS, text: '', compact: false }), {
    ...persistIn<{ radiusMi: number | null; compact: boolean }>(preferenceStore, 'browse'),
    partialize: ({ radiusMi, compact }) => ({ radiusMi, compact }),
  }),
);

export const setFilters = useFilters.setState;
export const clearSearch = () => setFilters({ text: '', type: undefined, categoryId: undefined });

useBearer.subscribe(clearSearch);

export const radiusLabel = (radiusMi: number | null) => (radiusMi ? `${radiusMi} mi` : 'Nationwide');

/** The filters as the server takes them, once typing has paused. */
export function useFeedQuery(): FeedFilters {
  const { text, type, categoryId, radiusMi } = useFilters();
  const [q] = useDebounce(text.trim(), 250);
  return { q, type, categoryId, radiusMi: radiusMi ?? undefined };
}
