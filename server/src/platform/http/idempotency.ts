import { subDays } from 'date-fns';
import { and, eq, lt, or, sql } from 'drizzle-orm';
import { attemptCounts, idempotencyKeys } from '../tables';
import { HOURLY, type Sweep } from '../sweeps';
import type { Work } from '../work';
import { conflict, notFound } from './refusals';

const KEY_LIFE_DAYS = 90;

export interface KeyedWrite {
  userId: string;
  key: string;
  requestHash: string;
}

const rowOf = ({ userId, key }: KeyedWrite) =>
  and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));

export async function storedReply(work: Work, write: KeyedWrite) {
  const [row] = await work.db.select().from(idempotencyKeys).where(rowOf(write));
  if (!row) return undefined;
  if (row.requestHash !== write.requestHash) {
    throw conflict('key_reused', 'This Idempotency-Key was already used for a different request.');
  }
  if (!row.stored) throw notFound('reply');
  return row.stored;
}

/** Inside the write's own transaction. A twin request waits on the inserted key, then replays. */
export async function writeOnce(work: Work, write: KeyedWrite, perform: () => Promise<unknown>) {
  const claimed = await work.db
    .insert(idempotencyKeys)
    .values({ ...write, createdAt: work.now })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key });
  if (claimed.length === 0) return (await storedReply(work, write))?.reply;

  const reply = await perform();
  await work.db.update(idempotencyKeys).set({ stored: { reply } }).where(rowOf(write));
  return reply;
}

/** Drops a user's keys, and erases others' replies that hold any of these ids. Those keys still stop a repeat. */
export async function forgetReplies(work: Work, userId: string, ids: string[]) {
  await work.db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
  await work.db
    .update(idempotencyKeys)
    .set({ stored: null })
    .where(or(...[userId, ...ids].map((id) => sql`strpos(${idempotencyKeys.stored}::text, ${id}) > 0`)));
}

export const forgetOldRequests: Sweep = {
  name: 'old idempotency keys and attempt counts',
  schedule: HOURLY,
  async run({ db, now }) {
    await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, subDays(now, KEY_LIFE_DAYS)));
    await db.delete(attemptCounts).where(lt(attemptCounts.resetsAt, now));
  },
};
