import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { emitToUsers } from '../../platform/realtime/rooms';
import type { Work } from '../../platform/work';
import { accountLeaving, accountSuspended, blockWouldEnd, userBlocked } from '../accounts';
import { unreadMessagesWanted } from '../updates';
import { unreadBetween } from './reading';
import { threads, threadSides } from './tables';

const openBetween = ({ db }: Work, userId: string, otherId: string) =>
  and(
    isNull(threads.frozenAt),
    inArray(
      threads.id,
      db
        .select({ id: threadSides.threadId })
        .from(threadSides)
        .where(and(eq(threadSides.userId, userId), eq(threadSides.otherId, otherId))),
    ),
  );

async function tellPartnersOf(work: Work, userId: string) {
  const sides = await work.db.select().from(threadSides).where(eq(threadSides.otherId, userId));
  for (const side of sides) emitToUsers(work, [side.userId], 'thread.updated', { id: side.threadId });
}

export const listeners = [
  unreadMessagesWanted.on(async (work, { userId, after, through }) =>
    (await unreadBetween(work, userId, after, through)).map(({ threadId, senderName, count }) => ({
      text: `${count} new ${count === 1 ? 'message' : 'messages'} from ${senderName}`,
      link: `/messages/${threadId}`,
    })),
  ),

  blockWouldEnd.on(async (work, { blockerId, blockedId }) => {
    const open = await work.db
      .select()
      .from(threads)
      .where(openBetween(work, blockerId, blockedId));
    return open.map(({ subject }) => `Your conversation about ${subject}`);
  }),

  userBlocked.on(async (work, { blockerId, blockedId }) => {
    const shared = openBetween(work, blockerId, blockedId);
    await work.db
      .update(threadSides)
      .set({ unreadCount: 0, readSeq: threads.lastSeq })
      .from(threads)
      .where(and(eq(threads.id, threadSides.threadId), shared));
    const frozen = await work.db
      .update(threads)
      .set({ frozenAt: work.now })
      .where(shared)
      .returning({ id: threads.id });
    for (const { id } of frozen) emitToUsers(work, [blockerId, blockedId], 'thread.updated', { id });
  }),

  // Nothing is stored, so that the threads open again when the suspension ends.
  accountSuspended.on((work, { userId }) => tellPartnersOf(work, userId)),

  accountLeaving.on(async (work, { id }) => {
    const { db } = work;
    const threadsWhere = (condition: SQL) =>
      inArray(
        threads.id,
        db
          .select({ id: threadSides.threadId })
          .from(threadSides)
          .where(and(eq(threadSides.userId, id), condition)),
      );
    await db.delete(threads).where(threadsWhere(isNull(threadSides.otherId)));
    await db
      .update(threads)
      .set({ subject: '' })
      .where(threadsWhere(eq(threadSides.role, 'seller')));
    await db
      .update(threads)
      .set({ opening: '' })
      .where(threadsWhere(eq(threadSides.role, 'buyer')));
    await db.update(threadSides).set({ unreadCount: 0 }).where(eq(threadSides.otherId, id));
    await tellPartnersOf(work, id);
  }),
];
