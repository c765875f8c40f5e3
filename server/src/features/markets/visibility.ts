import { and, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { found } from '../../platform/http/refusals';
import type { Viewer, Work } from '../../platform/work';
import { personVisible, users } from '../accounts';
import { markets } from './tables';

/** For a query that joins `markets` and its owner's row of `users`. */
export const marketName = sql<string>`coalesce(${markets.name}, ${users.displayName} || '’s Market')`;

export const marketOpen = (marketId: string | SQLWrapper): SQL =>
  sql`((select m.paused from markets m where m.id = ${marketId}) is false)`;

/** Its page opens, paused or not. */
export const marketShows = (viewer: Pick<Viewer, 'id' | 'role'>, now: Date): SQL =>
  viewer.role === 'moderator' ? sql`true` : personVisible(viewer.id, markets.ownerId, now);

/** A Market with the name that it goes by, or a 404. */
export async function visibleMarket(work: Work, viewer: Pick<Viewer, 'id' | 'role'>, id: string) {
  const [market] = await work.db
    .select({ ...getTableColumns(markets), name: marketName, ownerName: users.displayName })
    .from(markets)
    .innerJoin(users, eq(users.id, markets.ownerId))
    .where(and(eq(markets.id, id), marketShows(viewer, work.now)));
  return found(market, 'Market');
}
