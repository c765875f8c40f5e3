import { api } from '@market/contract';
import { wholeList } from '../../platform/db/cursor';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { follow, unfollow } from '../following';
import { editMarket } from '../markets';
import { refreshInboxes } from '../updates';
import { followedMarkets, suggestedMarkets } from './market-lists';
import { marketListings, marketPage } from './market-page';

/** The calls that reply with Markets, which draw on spots, Drops and follows alike. */
export const storefrontFeature: Feature = {
  routes: [
    route(api.getMarket, (work, { user, params }) => marketPage(work, user, params.id)),
    route(api.listMarketListings, (work, { user, params, query }) =>
      marketListings(work, user, params.id, query),
    ),
    route(api.getOwnMarket, (work, { user }) => marketPage(work, user, user.marketId)),
    route(api.updateOwnMarket, async (work, { user, body }) => {
      await editMarket(work, user.marketId, body);
      return marketPage(work, user, user.marketId);
    }),
    route(api.followMarket, async (work, { user, params, body }) => {
      await follow(work, user, params.id, body.level);
      return marketPage(work, user, params.id);
    }),
    route(api.unfollowMarket, async (work, { user, params }) => {
      if (await unfollow(work, user.id, params.id)) refreshInboxes(work, [user.id]);
      return marketPage(work, user, params.id);
    }),
    route(api.listFollowedMarkets, async (work, { user }) => wholeList(await followedMarkets(work, user))),
    route(api.suggestMarkets, async (work, { user }) => wholeList(await suggestedMarkets(work, user))),
  ],
};
