import { z } from 'zod';
import { Neighbor } from './accounts';
import { endpoint, pageOf } from './endpoint';
import { Cents, Id, IdParam, Instant, MediaKey, PageQuery, typedLine, typedText } from './fields';
import { Listing } from './listings';
import { OwnSpot, PickupSpot } from './spots';

export const FOLLOW_LEVELS = ['everything', 'drops', 'muted'] as const;
export type FollowLevel = (typeof FOLLOW_LEVELS)[number];

export const MAX_PAYMENT_HANDLES = 5;

/** The soonest of a Market's spot hours and Drops. It may be under way. */
export const NextPickup = z.object({ start: Instant, end: Instant, timeZone: z.string(), label: z.string() });
export type NextPickup = z.infer<typeof NextPickup>;

export const MarketSummary = z.object({
  id: Id,
  name: z.string(),
  coverKey: MediaKey.nullable(),
  /** The town of its first spot. */
  area: z.string().nullable(),
  paused: z.boolean(),
  nextPickup: NextPickup.nullable(),
});
export type MarketSummary = z.infer<typeof MarketSummary>;

export const Market = MarketSummary.extend({
  ownerId: Id,
  owner: Neighbor,
  story: z.string(),
  paymentHandles: z.array(z.object({ label: z.string(), value: z.string() })),
  deliveryEnabled: z.boolean(),
  deliveryRadiusMi: z.number(),
  deliveryFeeCents: z.int(),
  spots: z.array(PickupSpot),
  followerCount: z.int(),
  following: z.boolean(),
  /** What the caller hears of it. Null unless they follow. */
  followLevel: z.enum(FOLLOW_LEVELS).nullable(),
  shareUrl: z.string(),
});
export type Market = z.infer<typeof Market>;

export const OwnMarket = Market.extend({
  spots: z.array(OwnSpot),
  /** Wording that the public does not see: it waits for a moderator, or one turned it down or took it down. */
  review: z
    .object({
      status: z.enum(['pending', 'rejected', 'removed']),
      reason: z.string(),
      name: z.string().nullable(),
      story: z.string(),
      coverKey: MediaKey.nullable(),
    })
    .nullable(),
});
export type OwnMarket = z.infer<typeof OwnMarket>;

export const MarketFields = z
  .object({
    /** Blank names it after its owner again. */
    name: typedLine('The name', 60).nullable(),
    story: typedText('The story', 2000),
    coverKey: MediaKey.nullable(),
    paymentHandles: z
      .array(z.object({ label: typedLine('The service', 30, 1), value: typedLine('The handle', 100, 1) }))
      .max(MAX_PAYMENT_HANDLES, 'A Market can have 5 ways to pay at most'),
    deliveryEnabled: z.boolean(),
    deliveryRadiusMi: z
      .number('Enter the radius in miles')
      .min(1, 'The radius must be from 1 to 25 miles')
      .max(25, 'The radius must be from 1 to 25 miles'),
    deliveryFeeCents: Cents,
    paused: z.boolean(),
  })
  .partial();
export type MarketFields = z.infer<typeof MarketFields>;

const ownMarket = { path: '/me/market', access: 'neighbor', reply: OwnMarket } as const;

export const marketsApi = {
  getOwnMarket: endpoint({ ...ownMarket, method: 'GET', summary: 'Read your Market' }),
  updateOwnMarket: endpoint({
    ...ownMarket,
    method: 'PATCH',
    summary: 'Change or pause your Market. A flagged name or story waits for review',
    body: MarketFields,
  }),
  getMarket: endpoint({
    method: 'GET',
    path: '/markets/:id',
    summary: 'Read a Market',
    access: 'viewer',
    params: IdParam,
    reply: Market,
  }),
  listMarketListings: endpoint({
    method: 'GET',
    path: '/markets/:id/listings',
    summary: "List a Market's active or sold-out listings, newest first",
    access: 'viewer',
    params: IdParam,
    query: PageQuery.extend({ shelf: z.enum(['active', 'sold_out']).default('active') }),
    reply: pageOf(Listing),
  }),
};
