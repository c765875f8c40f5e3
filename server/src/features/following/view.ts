import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { CursorTime, pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { queryRows } from '../../platform/db/database';
import type { Viewer, Work } from '../../platform/work';
import { dropOnOffer, drops, presentDrops } from '../drops';
import { listingOnOffer, listings, listingsByIds } from '../listings';
import { follows } from './tables';

const LISTINGS_PAGE_SIZE = 20;
const DROPS_PAGE_SIZE = 10;

const isUnseen = sql`${listings.publishedAt} > ${follows.seenThrough}`;
const ofFollowedMarket = sql`${listings.marketId} = ${follows.marketId}`;

/** For a query of `follows`: how many listings of that Market are unseen, up to 100. */
export const unseenCount = (viewerId: string, now: Date) =>
  sql<number>`(select count(*)::int from (select from ${listings}
    where ${ofFollowedMarket} and ${isUnseen} and ${listingOnOffer(viewerId, now)} limit 100) unseen)`;

/**
 * The newest listings of all followed Markets. They can come only from the Markets whose own newest are newest,
 * so it reads one listing of each Market and a page of a few, however many listings there are.
 */
async function newestIds(work: Work, userId: string, where: SQL | undefined, limit: number) {
  const newestOfMarket = (count: number) =>
    sql`(select ${listings.id}, ${listings.publishedAt} from ${listings}
      where ${and(ofFollowedMarket, where, listingOnOffer(userId, work.now))}
      order by ${listings.publishedAt} desc, ${listings.id} desc limit ${count})`;
  const rows = await queryRows<{ id: string }>(
    work.db,
    sql`select item.id from (
        select ${follows}.* from ${follows}, lateral ${newestOfMarket(1)} head where ${follows.userId} = ${userId}
        order by head.published_at desc, head.id desc limit ${limit}
      ) ${follows}, lateral ${newestOfMarket(limit)} item
      order by item.published_at desc, item.id desc limit ${limit}`,
  );
  return rows.map(({ id }) => id);
}

export async function followedListings(work: Work, user: Viewer, cursor: string | undefined) {
  const after = readCursor(cursor, z.tuple([z.boolean(), CursorTime, z.uuid()]));
  const pastCursor = after && sql`(${listings.publishedAt}, ${listings.id}) < (${after[1]}, ${after[2]})`;
  const inSeenPart = after?.[0] === false;
  const wanted = LISTINGS_PAGE_SIZE + 1;

  const unseen = inSeenPart ? [] : await newestIds(work, user.id, and(isUnseen, pastCursor), wanted);
  const isSeen = and(
    sql`${listings.publishedAt} <= ${follows.seenThrough}`,
    inSeenPart ? pastCursor : undefined,
  );
  const seen = unseen.length < wanted ? await newestIds(work, user.id, isSeen, wanted - unseen.length) : [];

  const shown = await listingsByIds(work, user, [...unseen, ...seen]);
  return pageFrom(
    shown.map((listing) => ({ ...listing, unseen: unseen.includes(listing.id) })),
    LISTINGS_PAGE_SIZE,
    (listing) => [listing.unseen, listing.publishedAt, listing.id],
  );
}

export async function followedDrops(work: Work, user: Viewer, cursor: string | undefined) {
  const after = readCursor(cursor, TimeAndId);
  const followed = work.db.select({ id: follows.marketId }).from(follows).where(eq(follows.userId, user.id));
  const where = and(
    sql`${drops.marketId} = any(array${followed})`,
    dropOnOffer(user.id, work.now),
    after && sql`(${drops.startsAt}, ${drops.id}) > (${after[0]}, ${after[1]})`,
  );
  const rows = await presentDrops(work, user, where, { limit: DROPS_PAGE_SIZE + 1 });
  return pageFrom(rows, DROPS_PAGE_SIZE, ({ startsAt, id }) => [startsAt, id]);
}
