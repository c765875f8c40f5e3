import { api, type FollowedListing, type FollowedMarket } from '@market/contract';
import { useEffect, useEffectEvent } from 'react';
import { callApi, invalidate, useForeground, type CallInput } from '@/api';
import { currentAccount } from '@/auth';

const SEEN_READS = [api.listFollowedMarkets, api.listFollowedListings];

export const markSeen = (body: CallInput<typeof api.markFollowedSeen>['body']) =>
  callApi(api.markFollowedSeen, { body }).then(() => invalidate(...SEEN_READS));

/** If it fails they stay marked as new, which is no loss. */
export const markSeenQuietly: typeof markSeen = (body) => markSeen(body).catch(() => undefined);

/** On leaving the view or the app, and not before, so that nothing changes place while it is being read. */
export function useSeenOnLeaving(markets: FollowedMarket[], listings: FollowedListing[]) {
  const leave = useEffectEvent(() => {
    const unseen = listings.filter((listing) => listing.unseen);
    const through = unseen[0]?.publishedAt;
    const allListed = ({ id, newCount }: FollowedMarket) =>
      newCount > 0 && unseen.filter(({ marketId }) => marketId === id).length >= newCount;
    const marketIds = markets.filter(allListed).map(({ id }) => id);
    if (through && marketIds.length > 0 && currentAccount()) void markSeenQuietly({ marketIds, through });
  });
  const foreground = useForeground();
  useEffect(() => (foreground ? () => leave() : undefined), [foreground]);
}
