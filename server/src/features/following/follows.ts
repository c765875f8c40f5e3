import { MAX_FOLLOWS, type FollowLevel } from '@market/contract';
import { min } from 'date-fns';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { conflict } from '../../platform/http/refusals';
import type { Viewer, Work } from '../../platform/work';
import { requireReachable } from '../accounts';
import { visibleMarket } from '../markets';
import { refreshInboxes } from '../updates';
import { retune, suspendedFollowers } from './audience';
import { follows } from './tables';

export const followLevel = sql<FollowLevel>`case when ${follows.listingsSince} is not null then 'everything'
  when ${follows.dropsSince} is not null then 'drops' else 'muted' end`;

const followOf = (userId: string, marketId: string) =>
  and(eq(follows.userId, userId), eq(follows.marketId, marketId));

export async function levelOf(work: Work, userId: string, marketId: string) {
  const [follow] = await work.db.select({ followLevel }).from(follows).where(followOf(userId, marketId));
  return follow?.followLevel ?? null;
}

/** Counted, never kept, so that no block, suspension or deletion can leave it wrong. */
export const followerCount = async (work: Work, marketId: string) =>
  (await work.db.$count(follows, eq(follows.marketId, marketId))) -
  (await suspendedFollowers(work, marketId)).length;

/** With no level, a new follow hears everything and an old one stays as it is. */
export async function follow(work: Work, user: Viewer, marketId: string, chosen?: FollowLevel) {
  const { ownerId } = await visibleMarket(work, user, marketId);
  if (ownerId === user.id) throw conflict('own_market', 'You cannot follow your own Market.');
  await requireReachable(work, user.id, ownerId, 'Market');
  const held = await levelOf(work, user.id, marketId);
  if (!held && (await work.db.$count(follows, eq(follows.userId, user.id))) >= MAX_FOLLOWS)
    throw conflict('too_many_follows', `You can follow ${MAX_FOLLOWS} Markets at most.`);

  const level = chosen ?? held ?? 'everything';
  if (level === held) return;
  const listingsSince = level === 'everything' ? work.now : null;
  const dropsSince = level === 'muted' ? null : work.now;
  const stored = await work.db
    .insert(follows)
    .values({ userId: user.id, marketId, listingsSince, dropsSince, seenThrough: work.now })
    .onConflictDoUpdate({
      target: [follows.userId, follows.marketId],
      set: {
        listingsSince,
        dropsSince: dropsSince && sql`coalesce(${follows.dropsSince}, excluded.drops_since)`,
      },
    })
    .returning();
  retune(work, user.id, onlyRow(stored));
  if (held) refreshInboxes(work, [user.id]);
}

export async function unfollow(work: Work, userId: string, marketId: string) {
  const [ended] = await work.db.delete(follows).where(followOf(userId, marketId)).returning();
  if (ended) retune(work, userId, { marketId, listingsSince: null, dropsSince: null });
  return Boolean(ended);
}

export async function markSeen(
  work: Work,
  userId: string,
  { marketIds, through }: { marketIds?: string[]; through?: string },
) {
  const seenThrough = min([through ?? work.now, work.now]);
  await work.db
    .update(follows)
    .set({ seenThrough })
    .where(
      and(
        eq(follows.userId, userId),
        marketIds && inArray(follows.marketId, marketIds),
        lt(follows.seenThrough, seenThrough),
      ),
    );
}
