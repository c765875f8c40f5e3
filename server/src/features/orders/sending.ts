import { MAX_PRICE_CENTS, ORDER_LIMITS, orderTotals, showDollars, type OrderFields } from '@market/contract';
import { and } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { conflict, found, invalid } from '../../platform/http/refusals';
import type { Trader, Work } from '../../platform/work';
import { requireReachable } from '../accounts';
import { isHeldBack } from '../claims';
import { spotsOf, visibleMarket } from '../markets';
import { planDelivery, planPickup } from './handover';
import { announce, tell } from './notices';
import { priceLines } from './pricing';
import { isWaiting, orderSeenBy, sentBy } from './reading';
import { orderGoods, orders } from './tables';

async function marketTakingOrders(work: Work, buyer: Trader, marketId: string) {
  const market = await visibleMarket(work, buyer, marketId);
  if (market.ownerId === buyer.id) throw conflict('own_market', 'This is your own Market.');
  await requireReachable(work, buyer.id, market.ownerId, 'Market');
  if (market.paused) throw conflict('market_paused', 'This Market is taking a break from orders.');
  const waiting = await work.db.$count(orders, and(isWaiting, sentBy(buyer.id, market.ownerId)));
  if (waiting >= ORDER_LIMITS.waitingPerMarket)
    throw conflict('too_many_orders', `You already have ${waiting} orders waiting at this Market.`);
  return market;
}

function requireAgreed(totalCents: number, { expectedTotalCents = totalCents }: OrderFields) {
  if (totalCents > MAX_PRICE_CENTS) throw invalid({ lines: 'An order can total $100,000 at most' });
  if (totalCents !== expectedTotalCents) {
    throw conflict(
      'price_changed',
      `A price has changed, and the total is now ${showDollars(totalCents)}. Check it and send again.`,
    );
  }
}

export async function sendOrder(work: Work, buyer: Trader, fields: OrderFields) {
  const market = await marketTakingOrders(work, buyer, fields.marketId);
  const { lines, units, spotId } = await priceLines(work, market.id, fields.lines);
  const spot = found(
    (await spotsOf(work, market.id)).find(({ id }) => id === spotId),
    'pickup spot',
  );
  const handover =
    fields.mode === 'delivery'
      ? planDelivery(market, spot, fields)
      : await planPickup(work, spot, [...units.keys()], fields);
  const { deliveryFeeCents, totalCents } = orderTotals(lines, fields.mode, market.deliveryFeeCents);
  requireAgreed(totalCents, fields);

  const order = await work.db
    .insert(orders)
    .values({
      marketId: market.id,
      marketName: market.name,
      sellerId: market.ownerId,
      buyerId: buyer.id,
      lines,
      mode: fields.mode,
      spotId: spot.id,
      spotLabel: spot.label,
      timeZone: spot.timeZone,
      ...handover,
      deliveryFeeCents,
      totalCents,
      status: 'requested',
      held: await isHeldBack(work, market.ownerId, buyer.id),
      createdAt: work.now,
    })
    .returning()
    .then(onlyRow);
  await work.db
    .insert(orderGoods)
    .values([...units].map(([listingId, count]) => ({ orderId: order.id, listingId, units: count })));
  announce(work, order);
  await tell(work, order, 'seller', `New order from ${buyer.displayName}`);
  return orderSeenBy(work, buyer.id, order.id);
}
