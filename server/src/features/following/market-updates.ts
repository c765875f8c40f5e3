import { subDays } from 'date-fns';
import { and, desc, eq, gte, inArray, lt, not, or, sql, type SQL } from 'drizzle-orm';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { found } from '../../platform/http/refusals';
import { HOURLY, type Sweep } from '../../platform/sweeps';
import type { Viewer, Work } from '../../platform/work';
import { personVisible, users } from '../accounts';
import { dropAhead, drops } from '../drops';
import { listingOnOffer, listings, listingsByIds } from '../listings';
import { marketName, markets } from '../markets';
import { inQueryRange, type UpdateSource } from '../updates';
import { eventListings, eventReads, follows, marketEvents } from './tables';
import { wordsFor } from './wording';

const KEPT_DAYS = 60;
const LISTINGS_PAGE_SIZE = 30;

const since = sql`(case when ${marketEvents.dropId} is null then ${follows.listingsSince} else ${follows.dropsSince} end)`;

/** Someone who followed partway through an event knows it from the first listing that joined afterwards. */
const heardAt = sql`(case when ${marketEvents.firstAt} >= ${since} then ${marketEvents.firstAt} else
  (select min(late.added_at) from ${eventListings} late where late.event_id = ${marketEvents.id} and late.added_at >= ${since}) end)`;

const wasRead = sql<boolean>`exists (select from ${eventReads}
  where ${eventReads.userId} = ${follows.userId} and ${eventReads.eventId} = ${marketEvents.id})`;

/** The events that reach a follower, newest first. */
const eventsFor = ({ db }: Work, userId: string, where: SQL | undefined) =>
  db
    .select({
      id: marketEvents.id,
      kind: marketEvents.kind,
      marketId: marketEvents.marketId,
      dropId: marketEvents.dropId,
      since: sql`${since}`.mapWith(marketEvents.firstAt).as('since'),
      heardAt: sql`${heardAt}`.mapWith(marketEvents.firstAt).as('heard_at'),
    })
    .from(follows)
    .innerJoin(marketEvents, eq(marketEvents.marketId, follows.marketId))
    .where(and(eq(follows.userId, userId), sql`${marketEvents.lastAt} >= ${since}`, where))
    .orderBy(sql`heard_at desc`, desc(marketEvents.id));

export const marketUpdateSource: UpdateSource = {
  async list(work, reader, query) {
    if (reader.suspended) return [];
    const inRange = inQueryRange(query, heardAt, marketEvents.id);
    // Sorted first, so that listings are looked up only for the events that fill the page.
    const event = eventsFor(work, reader.id, and(inRange, query.unreadOnly ? not(wasRead) : undefined)).as(
      'event',
    );
    const onOffer = sql`(
      select count(*)::int as count,
        (array_agg(${listings.id} order by item.place, item.id))[1:100] as ids,
        (array_agg(${listings.title} order by item.place, item.id))[1:3] as titles,
        (array_remove(array_agg(${listings.photos}[1] order by item.place, item.id), null))[1] as photo
      from (
        select listing_id, extract(epoch from added_at) from ${eventListings} where event_id = ${event.id} and added_at >= event.since
        union all select * from unnest(${drops.listingIds}) with ordinality
      ) item (id, place)
      join ${listings} on ${listings.id} = item.id and ${listingOnOffer(reader.id, work.now)}
    ) items`;

    const rows = await work.db
      .select({
        id: event.id,
        kind: event.kind,
        marketId: event.marketId,
        dropId: event.dropId,
        createdAt: event.heardAt,
        read: sql<boolean>`exists (select from ${eventReads} where ${eventReads.userId} = ${reader.id} and ${eventReads.eventId} = ${event.id})`,
        marketName,
        drop: drops,
        listingCount: sql<number>`items.count`,
        listingIds: sql<string[]>`coalesce(items.ids, '{}')`,
        titles: sql<string[]>`coalesce(items.titles, '{}')`,
        photo: sql<string | null>`items.photo`,
      })
      .from(event)
      .innerJoin(markets, eq(markets.id, event.marketId))
      .innerJoin(users, eq(users.id, markets.ownerId))
      .leftJoin(drops, eq(drops.id, event.dropId))
      .crossJoinLateral(onOffer)
      .where(
        or(
          sql`items.count > 0`,
          and(eq(event.kind, 'drop_cancelled'), personVisible(reader.id, users.id, work.now)),
        ),
      )
      .orderBy(desc(event.heardAt), desc(event.id))
      .limit(query.limit);

    return rows.map((row) => ({
      ...row,
      ...wordsFor(row, work.now),
      ...(!row.drop && row.listingCount === 1 && { link: `/listings/${row.listingIds[0]}` }),
      stale: row.drop !== null && row.drop.endsAt <= work.now,
    }));
  },

  markRead(work, reader, ids) {
    // Locked, so that a Drop canceled at this moment cannot take an event from under its mark.
    const unread = eventsFor(work, reader.id, and(not(wasRead), ids && inArray(marketEvents.id, ids)))
      .for('key share', { of: marketEvents })
      .as('event');
    return work.db.execute(
      sql`insert into ${eventReads} (user_id, event_id) select ${reader.id}, event.id from ${unread} on conflict do nothing`,
    );
  },
};

export async function listingsOfUpdate(work: Work, user: Viewer, id: string, cursor: string | undefined) {
  const event = found((await eventsFor(work, user.id, eq(marketEvents.id, id)))[0], 'update');
  const after = readCursor(cursor, TimeAndId);
  const rows = await work.db
    .select({ id: listings.id, addedAt: eventListings.addedAt })
    .from(eventListings)
    .innerJoin(listings, eq(listings.id, eventListings.listingId))
    .where(
      and(
        eq(eventListings.eventId, id),
        gte(eventListings.addedAt, event.since),
        listingOnOffer(user.id, work.now),
        after && sql`(${eventListings.addedAt}, ${listings.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(eventListings.addedAt, listings.id)
    .limit(LISTINGS_PAGE_SIZE + 1);
  const { items, nextCursor } = pageFrom(rows, LISTINGS_PAGE_SIZE, (row) => [row.addedAt, row.id]);
  return {
    items: await listingsByIds(
      work,
      user,
      items.map((row) => row.id),
    ),
    nextCursor,
  };
}

/** A Drop that is still ahead keeps its events, since they record what followers have been told. */
export const forgetOldEvents: Sweep = {
  name: 'old Market updates',
  schedule: HOURLY,
  run: ({ db, now }) =>
    db
      .delete(marketEvents)
      .where(
        and(
          lt(marketEvents.lastAt, subDays(now, KEPT_DAYS)),
          sql`not exists (select from ${drops} where ${drops.id} = ${marketEvents.dropId} and ${dropAhead(now)})`,
        ),
      ),
};
