import { addressWithZip, showOrderLines, type OrderStatus } from '@market/contract';
import { and, eq } from 'drizzle-orm';
import { conflict, forbidden } from '../../platform/http/refusals';
import type { Trader, Work } from '../../platform/work';
import { requireReachable } from '../accounts';
import { openThread, postMessage } from '../messages';
import { recordOrderSale } from '../notebook';
import { cancelOrders, closeOrders } from './closing';
import { announce, headline, otherSide, tell, tellCancelled } from './notices';
import { isAccepted, isWaiting, orderSeenBy } from './reading';
import { lockGoodsOf, takeStock } from './stock';
import { orders, type OrderRow } from './tables';

const WENT_ANOTHER_WAY: Record<OrderStatus, string> = {
  requested: 'Accept this order first.',
  accepted: 'This order was already accepted.',
  declined: 'This order was already declined.',
  completed: 'This order was already completed.',
  cancelled: 'This order was canceled.',
};

/** Repeating a step is harmless. An order that went another way first is refused. */
async function orderAfter(work: Work, user: Trader, id: string, wanted: OrderStatus) {
  const order = await orderSeenBy(work, user.id, id);
  if (order.status !== wanted) throw conflict('wrong_status', WENT_ANOTHER_WAY[order.status]);
  return order;
}

async function orderToSeller(work: Work, user: Trader, id: string) {
  const order = await orderSeenBy(work, user.id, id);
  if (order.role !== 'seller') throw forbidden('seller_only', 'Only the seller can do that.');
  return order;
}

async function openConversation(work: Work, order: OrderRow, sellerId: string, buyerId: string) {
  const { id: sourceId, spotId, deliveryAddress, deliveryZip } = order;
  const threadId = await openThread(work, {
    sourceType: 'order',
    sourceId,
    sellerId,
    buyerId,
    subject: headline(order),
    spotId: order.mode === 'pickup' ? spotId : null,
  });
  if (deliveryAddress && deliveryZip) {
    const text = addressWithZip(deliveryAddress, deliveryZip);
    await postMessage(work, { threadId, senderId: buyerId, kind: 'address', text });
  }
  return threadId;
}

async function accept(work: Work, seller: Trader, buyerId: string, id: string) {
  const waiting = and(eq(orders.id, id), isWaiting);
  await requireReachable(work, seller.id, buyerId, 'order');
  const goods = await lockGoodsOf(work, waiting);
  const [order] = await work.db.select().from(orders).where(waiting).for('no key update');
  if (!order) return;
  if (order.pickupWindowEnd && order.pickupWindowEnd <= work.now)
    throw conflict('window_passed', 'The pickup window for this order has passed.');

  await takeStock(work, id, goods);
  const threadId = await openConversation(work, order, seller.id, buyerId);
  const changes = { status: 'accepted', held: false, threadId } as const;
  await work.db.update(orders).set(changes).where(eq(orders.id, id));
  announce(work, { ...order, ...changes });
  await tell(work, order, 'buyer', `${seller.displayName} accepted your order`);
}

export async function acceptOrder(work: Work, seller: Trader, id: string) {
  const { status, buyerId } = await orderToSeller(work, seller, id);
  if (status === 'requested' && buyerId) await accept(work, seller, buyerId, id);
  return orderAfter(work, seller, id, 'accepted');
}

export async function declineOrder(work: Work, seller: Trader, id: string) {
  await orderToSeller(work, seller, id);
  for (const order of await closeOrders(work, and(eq(orders.id, id), isWaiting), { status: 'declined' }))
    await tell(work, order, 'buyer', `${seller.displayName} declined your order`);
  return orderAfter(work, seller, id, 'declined');
}

export async function completeOrder(work: Work, seller: Trader, id: string) {
  await orderToSeller(work, seller, id);
  for (const order of await closeOrders(work, and(eq(orders.id, id), isAccepted), { status: 'completed' })) {
    const note = showOrderLines(order.lines);
    await recordOrderSale(work, { orderId: id, sellerId: seller.id, amountCents: order.totalCents, note });
    await tell(work, order, 'buyer', `${seller.displayName} completed your order`);
  }
  return orderAfter(work, seller, id, 'completed');
}

export async function cancelOrder(work: Work, user: Trader, id: string) {
  const { role } = await orderSeenBy(work, user.id, id);
  // The words of a block's notice, so that neither can be told from the other.
  for (const order of await cancelOrders(work, eq(orders.id, id), role))
    await tellCancelled(work, order, otherSide(role));
  return orderAfter(work, user, id, 'cancelled');
}
