import { DELETED_USER, type ListingStatus } from '@market/contract';
import { and, eq, gt, inArray, isNull, lt, or } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { accountLeaving, accountSuspended, blockWouldEnd, userBlocked } from '../accounts';
import { dropChanged } from '../drops';
import { listingChanged, listingDeleting } from '../listings';
import { cancelOrders, closeOrders, lapseOrders } from './closing';
import { headline, tellCancelled } from './notices';
import { involving, isOpen, needing, sentBy } from './reading';
import { orderGoods, orders, type OrderRow } from './tables';

const ENDED: ListingStatus[] = ['sold_out', 'expired', 'rejected', 'removed'];

async function tellPartners(work: Work, userId: string, cancelled: OrderRow[]) {
  for (const order of cancelled)
    await tellCancelled(work, order, order.buyerId === userId ? 'seller' : 'buyer');
}

/** The buyer keeps the amounts, and loses the seller's words. */
async function redactSeller({ db }: Work, sellerId: string) {
  const sold = eq(orders.sellerId, sellerId);
  await db
    .delete(orderGoods)
    .where(inArray(orderGoods.orderId, db.select({ id: orders.id }).from(orders).where(sold)));
  for (const order of await db.select({ id: orders.id, lines: orders.lines }).from(orders).where(sold)) {
    const lines = order.lines.map(({ qty, priceCents }) => ({
      qty,
      priceCents,
      title: 'Deleted item',
      unit: null,
      contents: [],
    }));
    await db
      .update(orders)
      .set({ lines, marketName: DELETED_USER, spotId: null, spotLabel: '', dropId: null })
      .where(eq(orders.id, order.id));
  }
}

export const listeners = [
  // When another order takes the last unit the rest keep waiting, since that one may yet be cancelled.
  listingChanged.on(async (work, { before, after, cause }) => {
    if (before && before.status !== after.status && ENDED.includes(after.status) && cause !== 'adjust')
      await lapseOrders(work, needing(work, after.id), 'listing_ended');
  }),
  listingDeleting.on((work, { id }) => lapseOrders(work, needing(work, id), 'listing_ended')),

  dropChanged.on(async (work, { before, after }) => {
    if (!before) return;
    const removed = before.listingIds.filter((id) => !after.listingIds.includes(id));
    const noLongerFits = or(
      lt(orders.pickupWindowStart, after.startsAt),
      gt(orders.pickupWindowEnd, after.endsAt),
      ...removed.map((id) => needing(work, id)),
    );
    const ofDrop = and(eq(orders.marketId, after.marketId), eq(orders.dropId, after.id));
    await lapseOrders(work, after.cancelledAt ? ofDrop : and(ofDrop, noLongerFits), 'drop_changed');
  }),

  blockWouldEnd.on(async ({ db }, { blockerId, blockedId }) => {
    const open = await db
      .select()
      .from(orders)
      .where(and(isOpen, or(sentBy(blockerId, blockedId), sentBy(blockedId, blockerId))));
    return open.map(
      (order) => `${order.buyerId === blockerId ? 'Your' : 'Their'} order of ${headline(order)}`,
    );
  }),

  userBlocked.on(async (work, { blockerId, blockedId }) => {
    await tellPartners(work, blockerId, await cancelOrders(work, sentBy(blockerId, blockedId), 'buyer'));
    await tellPartners(work, blockerId, await cancelOrders(work, sentBy(blockedId, blockerId), 'seller'));
  }),

  accountSuspended.on(async (work, { userId }) =>
    tellPartners(work, userId, await cancelOrders(work, involving(userId), 'account_closed')),
  ),

  accountLeaving.on(async (work, { id }) => {
    const [bought, sold] = [eq(orders.buyerId, id), eq(orders.sellerId, id)];
    await tellPartners(work, id, await cancelOrders(work, bought, 'account_closed'));
    // Her listings go with her, and restocking them first would alert her followers.
    const ending = { status: 'cancelled', cancelCause: 'account_closed' } as const;
    await tellPartners(work, id, await closeOrders(work, sold, ending));

    await work.db
      .delete(orders)
      .where(and(involving(id), or(isNull(orders.buyerId), isNull(orders.sellerId))));
    await work.db.update(orders).set({ deliveryZip: null, deliveryDistanceMi: null }).where(bought);
    await redactSeller(work, id);
  }),
];
