import { SAFETY_LIMITS } from '@market/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { conflict, notFound } from '../../platform/http/refusals';
import { emitToUsers } from '../../platform/realtime/rooms';
import type { Work } from '../../platform/work';
import { blocks, blockWouldEnd, holdAccounts, nameSeenBy, userBlocked } from '../accounts';

const BLOCKS_A_PAGE = 50;

const blockOf = (blockerId: string, blockedId: string) =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

export const hasBlocked = async ({ db }: Work, blockerId: string, blockedId: string) =>
  (await db.$count(blocks, blockOf(blockerId, blockedId))) > 0;

export const previewBlock = async (work: Work, blockerId: string, blockedId: string) => ({
  ends: (await blockWouldEnd.raise(work, { blockerId, blockedId })).flat(),
});

/** Works the same whether or not the other has blocked first, or is suspended. */
export async function block(work: Work, blockerId: string, blockedId: string) {
  if (blockerId === blockedId) throw conflict('own_account', 'You cannot block yourself.');
  const pair = await holdAccounts(work, [blockerId, blockedId]);
  if (pair.filter(({ role }) => role === 'neighbor').length < 2) throw notFound('account');
  if (await hasBlocked(work, blockerId, blockedId)) return;
  if ((await work.db.$count(blocks, eq(blocks.blockerId, blockerId))) >= SAFETY_LIMITS.blocks)
    throw conflict(
      'too_many_blocks',
      'You have blocked 5,000 people, which is the limit. Unblock someone first.',
    );

  await work.db.insert(blocks).values({
    blockerId,
    blockedId,
    blockerName: nameSeenBy(blockedId, blockerId),
    blockedName: nameSeenBy(blockerId, blockedId),
    createdAt: work.now,
  });
  await userBlocked.raise(work, { blockerId, blockedId });
  emitToUsers(work, [blockerId], 'visibility.changed', {});
}

export async function unblock(work: Work, blockerId: string, blockedId: string) {
  await work.db.delete(blocks).where(blockOf(blockerId, blockedId));
  emitToUsers(work, [blockerId], 'visibility.changed', {});
}

export async function listBlocked(work: Work, blockerId: string, cursor: string | undefined) {
  const from = readCursor(cursor, TimeAndId);
  const rows = await work.db
    .select({
      id: blocks.blockedId,
      displayName: nameSeenBy(blockerId, blocks.blockedId),
      blockedAt: blocks.createdAt,
    })
    .from(blocks)
    .where(
      and(
        eq(blocks.blockerId, blockerId),
        from && sql`(${blocks.createdAt}, ${blocks.blockedId}) < (${from[0]}, ${from[1]})`,
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(BLOCKS_A_PAGE + 1);
  return pageFrom(rows, BLOCKS_A_PAGE, ({ blockedAt, id }) => [blockedAt, id]);
}
