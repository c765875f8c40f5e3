import { randomUUID } from 'node:crypto';
import { ThreadMessage, type MessageKind } from '@market/contract';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { conflict, forbidden, found, Refused } from '../../platform/http/refusals';
import { emitToUsers } from '../../platform/realtime/rooms';
import type { Trader, Work } from '../../platform/work';
import { requireReachable, userById } from '../accounts';
import { ownSide } from './reading';
import { messages, threads, threadSides } from './tables';
import { threadDetail } from './threads';

interface NewMessage {
  threadId: string;
  senderId: string;
  text: string;
  kind?: MessageKind;
  clientId?: string;
}

/** The same words for a block, a suspension and a deletion, so that they give none away. */
const conversationEnded = () => forbidden('conversation_ended', 'This conversation has ended.');

const canReach = (work: Work, senderId: string, otherId: string) =>
  requireReachable(work, senderId, otherId, 'conversation').then(
    () => true,
    (error: unknown) => {
      if (error instanceof Refused) return false;
      throw error;
    },
  );

export async function postMessage(
  work: Work,
  { threadId, senderId, text, kind = 'text', clientId = randomUUID() }: NewMessage,
) {
  const { otherId } = await ownSide(work, senderId, threadId);
  const reachable = otherId !== null && (await canReach(work, senderId, otherId));
  // The lock is held to the commit, so no reader sees a message before an earlier one.
  const [locked] = await work.db.select().from(threads).where(eq(threads.id, threadId)).for('no key update');
  const thread = found(locked, 'conversation');

  const [earlier] = await work.db
    .select()
    .from(messages)
    .where(
      and(eq(messages.senderId, senderId), eq(messages.threadId, threadId), eq(messages.clientId, clientId)),
    );
  if (earlier) return { ...earlier, withheld: false };
  if (!reachable || thread.frozenAt) throw conversationEnded();

  const seq = thread.lastSeq + 1;
  const row = await work.db
    .insert(messages)
    .values({ threadId, seq, senderId, clientId, kind, text, createdAt: work.now })
    .returning()
    .then(onlyRow);
  await work.db.update(threads).set({ lastSeq: seq }).where(eq(threads.id, threadId));
  await work.db
    .update(threadSides)
    .set({
      lastActivityAt: work.now,
      unreadCount: sql`${threadSides.unreadCount} + (${threadSides.userId} = ${otherId})::int`,
    })
    .where(eq(threadSides.threadId, threadId));

  const message = ThreadMessage.parse({ ...row, withheld: false });
  const { displayName } = await userById(work, senderId);
  emitToUsers(work, [senderId, otherId], 'message.new', { ...message, senderName: displayName });
  return message;
}

export async function sendDirections(work: Work, user: Trader, threadId: string) {
  const { savedDirections, frozen } = await threadDetail(work, user, threadId);
  if (frozen) throw conversationEnded();
  if (!savedDirections) throw conflict('no_directions', 'You have no directions saved for this pickup spot.');
  return postMessage(work, { threadId, senderId: user.id, kind: 'directions', text: savedDirections });
}
