import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts';
import { markets } from './tables';

/** For a query that joins `markets` and its owner's row of `users`. */
export const marketName = sql<string>`coalesce(${markets.name}, ${users.displayName} || '’s Market')`;

export const marketOpen = (marketId: string | SQLWrapper): SQL =>
  sql`((select m.paused from markets m where m.id = ${marketId}) is false)`;
