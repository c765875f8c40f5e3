import { api, type FollowLevel } from '@market/contract';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { callApi, invalidate, notifyProblem, setCached } from '@/api';
import { pushService } from '@/notifications';

type Level = FollowLevel | null;

export const FOLLOWING_READS = [api.listFollowedMarkets, api.listFollowedDrops, api.listFollowedListings];

/**
 * A Market's follow level, null for not following, and a way to change it that shows at once.
 * Taps are sent in order. The cache holds only what the server said, so a failure rolls back by itself.
 */
export function useFollow(marketId: string, saved: Level) {
  const params = { id: marketId };
  const mutationKey = ['follow', marketId];
  const unsent = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Level,
  });
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: mutationKey.join() },
    mutationFn: (level: Level) =>
      level
        ? callApi(api.followMarket, { params, body: { level } })
        : callApi(api.unfollowMarket, { params }),
    onError: notifyProblem,
    onSuccess(market) {
      setCached(api.getMarket, { params }, market);
      // The moment when a request to allow alerts explains itself.
      if (market.following && !saved) void pushService.register();
      return invalidate(api.getMarket, ...FOLLOWING_READS);
    },
  });
  const [level = saved] = unsent.slice(-1);
  return [level, (next: Level) => mutate(next)] as const;
}
