import { BASKET_LIMITS, type BasketFields } from '@market/contract';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { conflict, found, invalid } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { requireOwnGoods } from '../bundles';
import { lockMarket, refuseFlagged } from '../markets';
import { baskets } from './tables';

async function requireOneSpot(work: Work, marketId: string, listingIds: string[]) {
  const goods = await requireOwnGoods(work, marketId, listingIds);
  if (goods.some(({ spotId }) => spotId !== goods[0].spotId))
    throw invalid({ listingIds: 'Everything in a Basket must be at the same pickup spot' });
  return goods.map(({ id }) => id);
}

export async function createBasket(work: Work, marketId: string, fields: BasketFields) {
  await lockMarket(work, marketId);
  if ((await work.db.$count(baskets, eq(baskets.marketId, marketId))) >= BASKET_LIMITS.perMarket)
    throw conflict('too_many_baskets', `A Market can have ${BASKET_LIMITS.perMarket} Baskets at most.`);
  refuseFlagged('title', fields.title);
  const listingIds = await requireOneSpot(work, marketId, fields.listingIds);
  const basket = { ...fields, marketId, listingIds, createdAt: work.now };
  return onlyRow(await work.db.insert(baskets).values(basket).returning());
}

const ownBasket = (marketId: string, id: string) => and(eq(baskets.id, id), eq(baskets.marketId, marketId));

export async function updateBasket(work: Work, marketId: string, id: string, edit: Partial<BasketFields>) {
  found(
    (await work.db.select().from(baskets).where(ownBasket(marketId, id)).for('no key update'))[0],
    'Basket',
  );
  if (edit.title) refuseFlagged('title', edit.title);
  const listingIds = edit.listingIds && (await requireOneSpot(work, marketId, edit.listingIds));
  const changes = { ...edit, listingIds, id };
  return onlyRow(await work.db.update(baskets).set(changes).where(eq(baskets.id, id)).returning());
}

export async function deleteBasket(work: Work, marketId: string, id: string) {
  found((await work.db.delete(baskets).where(ownBasket(marketId, id)).returning())[0], 'Basket');
}
