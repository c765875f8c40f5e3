import { and, asc, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { notFound } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { users } from './tables';

// These are subqueries, not joins, so that a query which filters by them keeps its own index order.

/** Neither has blocked the other. Each side may be an id or a column. */
export const notBlocked = (viewerId: string | SQLWrapper, otherId: string | SQLWrapper): SQL =>
  sql`(${otherId} not in (
    select b.blocked_id from blocks b where b.blocker_id = ${viewerId}
    union all select b.blocker_id from blocks b where b.blocked_id = ${viewerId}))`;

export const inGoodStanding = (userId: string | SQLWrapper, now: Date): SQL =>
  sql`((select u.suspended_until > ${now} from users u where u.id = ${userId}) is not true)`;

/** The one rule for whether a person, and all that is theirs, shows to a viewer. */
export const personVisible = (viewerId: string | SQLWrapper, personId: string | SQLWrapper, now: Date): SQL =>
  sql`(${notBlocked(viewerId, personId)} and ${inGoodStanding(personId, now)})`;

/** A person's name, which stops changing at a block so that a new one cannot cross it. Null once deleted. */
export function nameSeenBy(viewerId: string | SQLWrapper, personId: string | SQLWrapper) {
  const name = sql`coalesce(
    (select b.blocked_name from blocks b where b.blocker_id = ${viewerId} and b.blocked_id = ${personId}),
    (select b.blocker_name from blocks b where b.blocker_id = ${personId} and b.blocked_id = ${viewerId}),
    (select u.display_name from users u where u.id = ${personId}))`;
  // Nested, or in a one-table select Drizzle drops the columns' table names and the subqueries capture them.
  return sql<string>`${name}`;
}

const lockUsers = (work: Work, ids: string[], strength: 'share' | 'no key update') =>
  work.db.select().from(users).where(inArray(users.id, ids)).orderBy(asc(users.id)).for(strength);

/** Taken first by a block or a suspension: it waits for dealings under way, and holds off new ones. */
export const holdAccounts = (work: Work, ids: string[]) => lockUsers(work, ids, 'no key update');

/** Taken first by a write between two people, so that it cannot slip past a block or suspension made at the same time. */
export async function requireReachable(work: Work, viewerId: string, otherId: string, thing: string) {
  await lockUsers(work, [viewerId, otherId], 'share');
  const [reachable] = await work.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.id, otherId),
        personVisible(viewerId, otherId, work.now),
        inGoodStanding(viewerId, work.now),
      ),
    );
  if (!reachable) throw notFound(thing);
}
