import { MESSAGE_LIMITS, type api, type Received } from '@market/contract';
import { and, asc, count, desc, eq, gt, lt, lte, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { pageFrom, readCursor } from '../../platform/db/cursor';
import { onlyRow } from '../../platform/db/database';
import { found } from '../../platform/http/refusals';
import { emitToUsers } from '../../platform/realtime/rooms';
import type { Work } from '../../platform/work';
import { inGoodStanding, users } from '../accounts';
import { messages, threads, threadSides } from './tables';

export type MessageRow = typeof messages.$inferSelect;

const PAGE_SIZES = { onward: 200, back: 50 };
const SeqCursor = z.tuple([z.int().min(0).max(MESSAGE_LIMITS.highestSeq)]);

/** After a block, each side loses the other's directions and address. */
export function asSeenBy(viewerId: string, { frozenAt }: { frozenAt: Date | null }, message: MessageRow) {
  const withheld = frozenAt !== null && message.kind !== 'text' && message.senderId !== viewerId;
  return { ...message, withheld, text: withheld ? '' : message.text };
}

export const sideOf = (userId: string, threadId: string) =>
  and(eq(threadSides.threadId, threadId), eq(threadSides.userId, userId));

export async function ownSide(work: Work, userId: string, threadId: string) {
  const [side] = await work.db
    .select({ otherId: threadSides.otherId, frozenAt: threads.frozenAt })
    .from(threadSides)
    .innerJoin(threads, eq(threads.id, threadSides.threadId))
    .where(sideOf(userId, threadId));
  return found(side, 'conversation');
}

export async function listMessages(
  work: Work,
  userId: string,
  threadId: string,
  { after, before, cursor }: Received<typeof api.listMessages>['query'],
) {
  const thread = await ownSide(work, userId, threadId);
  const [position] = readCursor(cursor, SeqCursor) ?? [];
  const back = before !== undefined;
  const size = back ? PAGE_SIZES.back : PAGE_SIZES.onward;
  const rows = await work.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threadId),
        gt(messages.seq, (back ? after : (position ?? after)) ?? 0),
        back ? lt(messages.seq, position ?? before) : undefined,
      ),
    )
    .orderBy(back ? desc(messages.seq) : asc(messages.seq))
    .limit(size + 1);
  const { items, nextCursor } = pageFrom(rows, size, ({ seq }) => [seq]);
  return { items: (back ? items.reverse() : items).map((row) => asSeenBy(userId, thread, row)), nextCursor };
}

/** The latest messages, oldest first, with nothing withheld. The caller decides who may read them. */
export async function latestMessages(work: Work, threadId: string, most: number) {
  const rows = await work.db
    .select()
    .from(messages)
    .where(eq(messages.threadId, threadId))
    .orderBy(desc(messages.seq))
    .limit(most);
  return rows.reverse();
}

/** The sequence numbers of the directions and addresses that this reader was sent. */
export async function whereaboutsSentTo({ db }: Work, readerId: string, threadId: string) {
  const rows = await db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(eq(messages.threadId, threadId), ne(messages.kind, 'text'), ne(messages.senderId, readerId)));
  return new Set(rows.map(({ seq }) => seq));
}

export async function markRead(
  work: Work,
  userId: string,
  threadId: string,
  seq: number = MESSAGE_LIMITS.highestSeq,
) {
  // Locked first, so that a message on its way is either counted here or adds itself afterward.
  const [side] = await work.db
    .select()
    .from(threadSides)
    .where(sideOf(userId, threadId))
    .for('no key update');
  const readSeq = Math.max(found(side, 'conversation').readSeq, seq);
  const { unreadCount } = await work.db
    .update(threadSides)
    .set({
      readSeq: sql`least(${readSeq}, (select t.last_seq from threads t where t.id = ${threadId}))`,
      unreadCount: work.db.$count(
        messages,
        and(eq(messages.threadId, threadId), gt(messages.seq, readSeq), ne(messages.senderId, userId)),
      ),
    })
    .where(sideOf(userId, threadId))
    .returning()
    .then(onlyRow);
  emitToUsers(work, [userId], 'thread.read', { threadId, unreadCount });
  return { unreadCount };
}

const hasUnread = ({ now }: Work, userId: string) =>
  and(
    eq(threadSides.userId, userId),
    sql`${threadSides.unreadCount} > 0`,
    inGoodStanding(threadSides.otherId, now),
  );

export const countUnread = (work: Work, userId: string) =>
  work.db
    .select({ unreadCount: sql<number>`coalesce(sum(${threadSides.unreadCount}), 0)::int` })
    .from(threadSides)
    .where(hasUnread(work, userId))
    .then(onlyRow);

/** Each thread's unread messages that were sent in this span of time. */
export const unreadBetween = (work: Work, userId: string, after: Date, through: Date) =>
  work.db
    .select({ threadId: threadSides.threadId, senderName: users.displayName, count: count() })
    .from(threadSides)
    .innerJoin(users, eq(users.id, threadSides.otherId))
    .innerJoin(messages, and(eq(messages.threadId, threadSides.threadId), eq(messages.senderId, users.id)))
    .where(
      and(
        hasUnread(work, userId),
        gt(messages.seq, threadSides.readSeq),
        gt(messages.createdAt, after),
        lte(messages.createdAt, through),
      ),
    )
    .groupBy(threadSides.threadId, users.displayName);
