import { api } from '@market/contract';
import { invalidate, keyOf, queryClient } from '@/api';

/** These outlast a block, so they stay on screen while they are read again. */
const OUTLASTING = [
  api.getMe,
  api.listBlocks,
  api.listOwnReports,
  api.listThreads,
  api.getThread,
  api.listMessages,
];
const outlastingKeys = new Set(OUTLASTING.map((endpoint) => keyOf(endpoint)[0]));

/** Empties the cache, on the device too. Marking it stale would still show the blocked person when offline. */
export function forgetWhatWasSeen() {
  void queryClient.resetQueries({ predicate: ({ queryKey }) => !outlastingKeys.has(String(queryKey[0])) });
  void invalidate(...OUTLASTING);
}
