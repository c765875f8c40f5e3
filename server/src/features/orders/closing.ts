import type { CancelCause } from '@market/contract';
import { and, inArray, lte, type SQL } from 'drizzle-orm';
import { EVERY_MINUTE, inBatches, SWEEP_BATCH, type Sweep } from '../../platform/sweeps';
import type { Work } from '../../platform/work';
import { announce, tell } from './notices';
import { isOpen, isWaiting } from './reading';
import { lockGoodsOf, returnStock } from './stock';
import { orders } from './tables';

type Ending = { status: 'declined' | 'completed' } | { status: 'cancelled'; cancelCause: CancelCause };

/** Every order that closes passes through here, and loses its address. */
export async function closeOrders(work: Work, where: SQL | undefined, ending: Ending) {
  const closed = await work.db
    .update(orders)
    .set({ ...ending, deliveryAddress: null })
    .where(and(isOpen, where))
    .returning();
  for (const order of closed) announce(work, order);
  return closed;
}

export async function cancelOrders(work: Work, where: SQL | undefined, cancelCause: CancelCause) {
  const goods = await lockGoodsOf(work, and(isOpen, where));
  const cancelled = await closeOrders(work, where, { status: 'cancelled', cancelCause });
  for (const { id } of cancelled) await returnStock(work, id, goods);
  return cancelled;
}

const LAPSES = {
  window_passed: 'An order lapsed when its pickup window passed',
  listing_ended: 'An order lapsed when a listing in it ended',
  drop_changed: 'An order lapsed when its Drop changed',
} satisfies Partial<Record<CancelCause, string>>;

/** Only a request lapses. An accepted order stands until someone completes or cancels it. */
export async function lapseOrders(work: Work, where: SQL | undefined, cancelCause: keyof typeof LAPSES) {
  const lapsed = await closeOrders(work, and(isWaiting, where), { status: 'cancelled', cancelCause });
  for (const order of lapsed) {
    await tell(work, order, 'buyer', LAPSES[cancelCause]);
    await tell(work, order, 'seller', LAPSES[cancelCause]);
  }
  return lapsed.length;
}

export const lapsePassedWindows: Sweep = {
  name: 'orders whose pickup window passed',
  schedule: EVERY_MINUTE,
  run: inBatches((work) => {
    const due = work.db
      .select({ id: orders.id })
      .from(orders)
      .where(and(isWaiting, lte(orders.pickupWindowEnd, work.now)))
      .limit(SWEEP_BATCH)
      .for('no key update', { skipLocked: true });
    return lapseOrders(work, inArray(orders.id, due), 'window_passed');
  }),
};
