import { z } from 'zod';
import { Drop } from './drops';
import { endpoint, pageOf } from './endpoint';
import { Id, IdParam, InstantInput, PageQuery } from './fields';
import { Listing } from './listings';
import { FOLLOW_LEVELS, Market, MarketSummary } from './markets';

export const MAX_FOLLOWS = 1000;

export const FollowedMarket = MarketSummary.extend({
  followLevel: z.enum(FOLLOW_LEVELS),
  /** Its unseen listings, counted up to 100. */
  newCount: z.int(),
});
export type FollowedMarket = z.infer<typeof FollowedMarket>;

export const SuggestedMarket = MarketSummary.extend({
  distanceMi: z.number().nullable(),
  /** A few of the things that it offers. */
  titles: z.array(z.string()),
});
export type SuggestedMarket = z.infer<typeof SuggestedMarket>;

export const FollowedListing = Listing.extend({ unseen: z.boolean() });
export type FollowedListing = z.infer<typeof FollowedListing>;

const follow = { path: '/markets/:id/follow', access: 'neighbor', params: IdParam, reply: Market } as const;
const view = { method: 'GET', access: 'neighbor' } as const;
const restockAlert = {
  path: '/listings/:id/restock-alert',
  access: 'neighbor',
  params: IdParam,
  reply: z.object({ waiting: z.boolean() }),
} as const;

export const followingApi = {
  followMarket: endpoint({
    ...follow,
    method: 'PUT',
    summary: 'Follow a Market, or choose what you hear of it. Safe to repeat',
    body: z.object({ level: z.enum(FOLLOW_LEVELS, 'Choose everything, drops or muted').optional() }),
  }),
  unfollowMarket: endpoint({ ...follow, method: 'DELETE', summary: 'Stop following. Safe to repeat' }),
  listFollowedMarkets: endpoint({
    ...view,
    path: '/following/markets',
    summary: 'List the Markets that you follow: those with new items first, then by next pickup',
    reply: pageOf(FollowedMarket),
  }),
  listFollowedDrops: endpoint({
    ...view,
    path: '/following/drops',
    summary: 'List their live and upcoming Drops, soonest first',
    query: PageQuery,
    reply: pageOf(Drop),
  }),
  listFollowedListings: endpoint({
    ...view,
    path: '/following/listings',
    summary: 'List all that they have on offer at any distance: unseen first, then newest first',
    query: PageQuery,
    reply: pageOf(FollowedListing),
  }),
  markFollowedSeen: endpoint({
    method: 'POST',
    path: '/following/seen',
    summary: 'Mark as seen what these Markets (or all) had published by `through` (or now)',
    access: 'neighbor',
    body: z.object({ marketIds: z.array(Id).max(MAX_FOLLOWS).optional(), through: InstantInput.optional() }),
  }),
  suggestMarkets: endpoint({
    ...view,
    path: '/following/suggestions',
    summary: 'List active Markets within 50 miles that you do not follow, nearest first',
    reply: pageOf(SuggestedMarket),
  }),
  getRestockAlert: endpoint({ ...restockAlert, method: 'GET', summary: 'Whether you wait for its restock' }),
  askForRestockAlert: endpoint({
    ...restockAlert,
    method: 'PUT',
    summary: 'Ask for one update when a sold-out listing is back',
  }),
  cancelRestockAlert: endpoint({
    ...restockAlert,
    method: 'DELETE',
    summary: 'Stop waiting for its restock',
  }),
};
