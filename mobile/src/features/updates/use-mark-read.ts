import { api } from '@market/contract';
import { cachedItems, notifyProblem, setCachedItems, useApiMutation } from '@/api';
import { INBOX_READS } from './reads';

/** Shows as read at once. With no ids, all. */
export function useMarkRead() {
  const mark = useApiMutation(api.markUpdatesRead, { invalidates: INBOX_READS });
  return (ids?: string[]) => {
    const show = (read: boolean, changed: Set<string>) =>
      setCachedItems(api.listUpdates, (updates) =>
        updates.map((update) => (changed.has(update.id) ? { ...update, read } : update)),
      );
    const changed = new Set(
      cachedItems(api.listUpdates).flatMap(({ id, read }) => (read || (ids && !ids.includes(id)) ? [] : id)),
    );
    show(true, changed);
    return mark.mutateAsync({ body: { ids } }).catch((error: unknown) => {
      show(false, changed);
      // Opening one update offline should not be met with a complaint.
      if (!ids) notifyProblem(error);
    });
  };
}
