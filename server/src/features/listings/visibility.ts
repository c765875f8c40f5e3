import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Viewer } from '../../platform/work';
import { personVisible } from '../accounts';
import { marketOpen } from '../markets';
import { listings } from './tables';

// Statuses are written out, not bound, so that the planner can use the partial indexes.

const sellerShows = (viewerId: string | SQLWrapper, now: Date) =>
  sql`${listings.expiresAt} > ${now} and ${personVisible(viewerId, listings.ownerId, now)} and ${marketOpen(listings.marketId)}`;

/** Live, and so in this viewer's feeds, searches, map and price evidence. */
export const listingOnOffer = (viewerId: string | SQLWrapper, now: Date): SQL =>
  sql`(${listings.status} = 'active' and ${sellerShows(viewerId, now)})`;

/** Opens by its link: on offer or sold out, or in any state for its owner and staff. */
export const listingOpens = (viewer: Pick<Viewer, 'id' | 'role'>, now: Date): SQL =>
  viewer.role === 'moderator'
    ? sql`true`
    : sql`(${listings.ownerId} = ${viewer.id} or (${listings.status} in ('active', 'sold_out') and ${sellerShows(viewer.id, now)}))`;
