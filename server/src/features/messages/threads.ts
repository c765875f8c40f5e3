import { DELETED_USER } from '@market/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { onlyRow } from '../../platform/db/database';
import { found } from '../../platform/http/refusals';
import { emitToUsers } from '../../platform/realtime/rooms';
import type { Trader, Work } from '../../platform/work';
import { inGoodStanding, nameSeenBy } from '../accounts';
import { markets, spots } from '../markets';
import { asSeenBy } from './reading';
import { messages, threads, threadSides } from './tables';

const THREADS_A_PAGE = 30;

interface NewThread extends Pick<
  typeof threads.$inferInsert,
  'sourceType' | 'sourceId' | 'subject' | 'spotId' | 'listingId'
> {
  sellerId: string;
  buyerId: string;
  opening?: string;
  payee?: typeof threads.$inferInsert.payee;
}

/** Call it after `requireReachable`. Returns the thread's id. */
export async function openThread(
  work: Work,
  { sellerId, buyerId, opening = '', payee = 'seller', ...source }: NewThread,
) {
  const { id } = await work.db
    .insert(threads)
    .values({ ...source, opening, payee, createdAt: work.now })
    .returning({ id: threads.id })
    .then(onlyRow);
  const opened = { threadId: id, lastActivityAt: work.now };
  await work.db.insert(threadSides).values([
    { ...opened, role: 'seller', userId: sellerId, otherId: buyerId },
    { ...opened, role: 'buyer', userId: buyerId, otherId: sellerId },
  ]);
  emitToUsers(work, [sellerId, buyerId], 'thread.updated', { id });
  return id;
}

async function threadsSeenBy(work: Work, userId: string, where: SQL | undefined, limit: number) {
  const rows = await work.db
    .select({
      thread: threads,
      side: threadSides,
      last: messages,
      otherName: nameSeenBy(userId, threadSides.otherId),
      otherPresent: sql<boolean>`${threadSides.otherId} is not null and ${inGoodStanding(threadSides.otherId, work.now)}`,
    })
    .from(threadSides)
    .innerJoin(threads, eq(threads.id, threadSides.threadId))
    .leftJoin(
      messages,
      and(
        eq(messages.threadId, threads.id),
        eq(messages.seq, sql`(select max(m.seq) from messages m where m.thread_id = ${threads.id})`),
      ),
    )
    .where(and(eq(threadSides.userId, userId), where))
    .orderBy(desc(threadSides.lastActivityAt), desc(threadSides.threadId))
    .limit(limit);

  return rows.map(({ thread, side, last, otherName, otherPresent }) => ({
    ...thread,
    role: side.role,
    participantIds: side.otherId ? [userId, side.otherId] : [userId],
    other: { id: side.otherId, displayName: side.otherId ? otherName : DELETED_USER },
    frozen: thread.frozenAt !== null || !otherPresent,
    unreadCount: otherPresent ? side.unreadCount : 0,
    lastMessage: last && asSeenBy(userId, thread, last),
    lastActivityAt: side.lastActivityAt,
  }));
}

export async function listThreads(work: Work, userId: string, cursor: string | undefined) {
  const from = readCursor(cursor, TimeAndId);
  const older =
    from && sql`(${threadSides.lastActivityAt}, ${threadSides.threadId}) < (${from[0]}, ${from[1]})`;
  const rows = await threadsSeenBy(work, userId, older, THREADS_A_PAGE + 1);
  return pageFrom(rows, THREADS_A_PAGE, ({ lastActivityAt, id }) => [lastActivityAt, id]);
}

/** A thread of this user's, frozen or not. */
export const threadSeenBy = async (work: Work, userId: string, id: string) =>
  found((await threadsSeenBy(work, userId, eq(threadSides.threadId, id), 1))[0], 'conversation');

export async function threadDetail(work: Work, user: Trader, id: string) {
  const thread = await threadSeenBy(work, user.id, id);
  const { other, role, payee, spotId, frozen, opening } = thread;
  const buyerId = role === 'buyer' ? user.id : other.id;
  const [payeeMarket] =
    !frozen && other.id && payee !== 'nobody' && payee !== role
      ? await work.db.select().from(markets).where(eq(markets.ownerId, other.id))
      : [];
  const [ownSpot] = spotId
    ? await work.db
        .select()
        .from(spots)
        .where(and(eq(spots.id, spotId), eq(spots.marketId, user.marketId)))
    : [];
  return {
    ...thread,
    opening: opening && buyerId ? { senderId: buyerId, text: opening } : null,
    paymentHandles: payeeMarket?.paymentHandles ?? [],
    savedDirections: ownSpot?.directions ?? null,
  };
}
