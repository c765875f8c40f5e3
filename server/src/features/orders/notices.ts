import { showOrderLines } from '@market/contract';
import { emitToUsers } from '../../platform/realtime/rooms';
import type { Work } from '../../platform/work';
import { sendNotice } from '../updates';
import type { OrderRow } from './tables';

export type Side = 'buyer' | 'seller';

export const otherSide = (side: Side): Side => (side === 'buyer' ? 'seller' : 'buyer');
export const headline = ({ lines }: Pick<OrderRow, 'lines'>) => showOrderLines(lines, 2);

export function announce(work: Work, { id, status, threadId, buyerId, sellerId }: OrderRow) {
  const parties = [buyerId, sellerId].filter((party) => party !== null);
  emitToUsers(work, parties, 'order.updated', { id, status, threadId });
}

async function send(work: Work, order: OrderRow, side: Side, title: string, body: string, about?: string) {
  const userId = order[`${side}Id`];
  if (!userId || (side === 'seller' && order.held)) return;
  const link = `/orders/${order.id}`;
  await sendNotice(work, { userId, aboutUserId: about, kind: 'order', title, body, link });
}

export const tell = (work: Work, order: OrderRow, side: Side, title: string) =>
  send(work, order, side, title, headline(order), order[`${otherSide(side)}Id`] ?? undefined);

/** It holds nothing of the other person's, so it can cross a block and outlast a deletion. Nobody then turns up for a pickup that is off. */
export const tellCancelled = (work: Work, order: OrderRow, side: Side) =>
  send(work, order, side, 'An order was canceled', 'Open it to see which one.');
