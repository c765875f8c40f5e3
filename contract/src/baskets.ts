import { z } from 'zod';
import { endpoint, pageOf } from './endpoint';
import { Cents, Id, IdParam, typedLine } from './fields';
import { Listing } from './listings';

export const BASKET_LIMITS = { fewestItems: 2, mostItems: 10, perMarket: 30 } as const;

export const Basket = z.object({
  id: Id,
  marketId: Id,
  title: z.string(),
  priceCents: z.int(),
  /** Sold out while any item is not on offer, or its items are at different spots. */
  status: z.enum(['active', 'sold_out']),
  /** Null while it is sold out. */
  pickupSpotId: Id.nullable(),
  /** One of each. */
  listingIds: z.array(Id),
  listings: z.array(Listing),
});
export type Basket = z.infer<typeof Basket>;

export const BasketFields = z.object({
  title: typedLine('The title', 80, 3),
  priceCents: Cents.min(1, 'Enter a price'),
  listingIds: z
    .array(Id)
    .max(BASKET_LIMITS.mostItems, 'A Basket can have 10 listings at most')
    .refine((ids) => new Set(ids).size >= BASKET_LIMITS.fewestItems, 'Choose at least two listings'),
});
export type BasketFields = z.infer<typeof BasketFields>;

const ownBaskets = { path: '/me/market/baskets', access: 'neighbor' } as const;
const ownBasket = { path: '/me/market/baskets/:id', access: 'neighbor', params: IdParam } as const;

export const basketsApi = {
  createBasket: endpoint({
    ...ownBaskets,
    method: 'POST',
    summary: 'Offer several listings from one spot at one price',
    body: BasketFields,
    reply: Basket,
  }),
  updateBasket: endpoint({
    ...ownBasket,
    method: 'PATCH',
    summary: 'Change a Basket',
    body: BasketFields.partial(),
    reply: Basket,
  }),
  deleteBasket: endpoint({ ...ownBasket, method: 'DELETE', summary: 'Delete a Basket. Its listings stay' }),
  listMarketBaskets: endpoint({
    method: 'GET',
    path: '/markets/:id/baskets',
    summary: "List a Market's Baskets, your own included",
    access: 'viewer',
    params: IdParam,
    reply: pageOf(Basket),
  }),
};
