import { DELETED_USER, type OrderTray } from '@market/contract';
import { and, desc, eq, getTableColumns, inArray, isNotNull, not, or, sql, type SQL } from 'drizzle-orm';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { found } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { nameSeenBy, users } from '../accounts';
import { orderGoods, orders } from './tables';

const ORDERS_A_PAGE = 30;

// Written out, not bound, so that the planner can use the partial indexes.
export const isWaiting = sql`${orders.status} = 'requested'`;
export const isAccepted = sql`${orders.status} = 'accepted'`;
export const isOpen = sql`${orders.status} in ('requested', 'accepted')`;
const TRAYS: Record<OrderTray, SQL> = { waiting: isWaiting, accepted: isAccepted, past: not(isOpen) };

export const involving = (userId: string) => or(eq(orders.sellerId, userId), eq(orders.buyerId, userId));
export const sentBy = (buyerId: string, sellerId: string) =>
  and(eq(orders.buyerId, buyerId), eq(orders.sellerId, sellerId));
export const needing = ({ db }: Work, listingId: string) =>
  inArray(
    orders.id,
    db.select({ id: orderGoods.orderId }).from(orderGoods).where(eq(orderGoods.listingId, listingId)),
  );

async function ordersSeenBy(work: Work, viewerId: string, where: SQL | undefined, limit: number) {
  const rows = await work.db
    .select({
      ...getTableColumns(orders),
      sellerName: nameSeenBy(viewerId, orders.sellerId),
      buyerName: nameSeenBy(viewerId, orders.buyerId),
      joinedAt: users.createdAt,
    })
    .from(orders)
    .leftJoin(users, eq(users.id, orders.buyerId))
    .where(where)
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(limit);
  return rows.map(({ sellerName, buyerName, joinedAt, deliveryAddress, ...order }) => ({
    ...order,
    role: order.buyerId === viewerId ? ('buyer' as const) : ('seller' as const),
    seller: { id: order.sellerId, displayName: order.sellerId ? sellerName : DELETED_USER },
    buyer: { id: order.buyerId, displayName: order.buyerId ? buyerName : DELETED_USER, joinedAt },
    ...(order.buyerId === viewerId && deliveryAddress && { deliveryAddress }),
  }));
}

/** Either side can read an order for good, even across a block. */
export async function orderSeenBy(work: Work, viewerId: string, id: string) {
  const [order] = await ordersSeenBy(work, viewerId, and(eq(orders.id, id), involving(viewerId)), 1);
  return found(order, 'order');
}

async function pageOfOrders(work: Work, viewerId: string, where: SQL | undefined, cursor?: string) {
  const from = readCursor(cursor, TimeAndId);
  const older = from && sql`(${orders.createdAt}, ${orders.id}) < (${from[0]}, ${from[1]})`;
  const rows = await ordersSeenBy(work, viewerId, and(where, older), ORDERS_A_PAGE + 1);
  return pageFrom(rows, ORDERS_A_PAGE, ({ createdAt, id }) => [createdAt, id]);
}

export const sentOrders = (work: Work, buyerId: string, cursor?: string) =>
  pageOfOrders(work, buyerId, eq(orders.buyerId, buyerId), cursor);

export const incomingOrders = (work: Work, sellerId: string, tray: OrderTray, cursor?: string) =>
  pageOfOrders(work, sellerId, and(eq(orders.sellerId, sellerId), TRAYS[tray]), cursor);

/** Everyone whose order of this listing was ever accepted, alone or in a Basket, even if it is deleted. */
export async function acceptedBuyers(work: Work, listingId: string) {
  const rows = await work.db
    .selectDistinct({ id: orders.buyerId })
    .from(orders)
    .where(and(needing(work, listingId), isNotNull(orders.threadId)));
  return rows.flatMap(({ id }) => id ?? []);
}
