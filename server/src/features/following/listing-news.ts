import { subHours } from 'date-fns';
import { and, asc, eq, gt, gte, sql, type SQL } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { emitToUsers } from '../../platform/realtime/rooms';
import type { Work } from '../../platform/work';
import { inGoodStanding, users } from '../accounts';
import { listingOnOffer, listings, type ListingRow } from '../listings';
import { lockMarket, marketName, markets } from '../markets';
import { emitToFollowers } from './audience';
import { answerRestockAlerts } from './restock-alerts';
import { eventListings, eventReads, follows, marketEvents } from './tables';
import { wordsFor } from './wording';

/** For how long after an alert more of its kind join it silently. */
const QUIET_HOURS = { new_listings: 6, back_in_stock: 24 };
type Kind = keyof typeof QUIET_HOURS;
type MarketEvent = typeof marketEvents.$inferSelect;

/** Those who began to listen since its last listing. To them, the next one is its first. */
async function latecomersTo({ db, now }: Work, event: MarketEvent) {
  const latecomers = await db
    .select({ id: follows.userId })
    .from(follows)
    .where(
      and(
        eq(follows.marketId, event.marketId),
        gt(follows.listingsSince, event.lastAt),
        inGoodStanding(follows.userId, now),
        sql`not exists (select from ${eventReads} where ${eventReads.userId} = ${follows.userId} and ${eventReads.eventId} = ${event.id})`,
      ),
    );
  return latecomers.map(({ id }) => id);
}

/** Tells followers of those of the chosen listings that are on offer. Returns whether that alerted them all. */
async function announce(work: Work, marketId: string, kind: Kind, chosen: SQL | undefined) {
  const { db, now } = work;
  const { ownerId } = await lockMarket(work, marketId);
  const items = await db
    .select({ id: listings.id, title: listings.title, marketName })
    .from(listings)
    .innerJoin(markets, eq(markets.id, listings.marketId))
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(eq(listings.marketId, marketId), chosen, listingOnOffer(ownerId, now)))
    .orderBy(asc(listings.publishedAt));
  if (!items[0]) return false;

  const opened = subHours(now, QUIET_HOURS[kind]);
  const [running] = await db
    .select()
    .from(marketEvents)
    .where(
      and(
        eq(marketEvents.marketId, marketId),
        eq(marketEvents.kind, kind),
        gt(marketEvents.lastAt, opened),
        gt(marketEvents.firstAt, opened),
      ),
    );
  const { id } = onlyRow(
    await db
      .insert(marketEvents)
      .values({ id: running?.id, marketId, kind, firstAt: now, lastAt: now })
      .onConflictDoUpdate({
        target: marketEvents.id,
        set: { lastAt: sql`greatest(${marketEvents.lastAt}, excluded.last_at)` },
      })
      .returning(),
  );
  await db
    .insert(eventListings)
    .values(items.map((item) => ({ eventId: id, listingId: item.id, addedAt: now })))
    .onConflictDoUpdate({ target: [eventListings.eventId, eventListings.listingId], set: { addedAt: now } });

  const titles = items.slice(0, 3).map(({ title }) => title);
  const alert = wordsFor({ ...items[0], id, kind, drop: null, listingCount: items.length, titles }, now);
  if (running) emitToUsers(work, await latecomersTo(work, running), 'update.new', alert);
  else await emitToFollowers(work, { marketId, topic: 'listings' }, 'update.new', alert);
  return !running;
}

/** Only a first going live and a restock are news. Edits and renewals are not. */
export async function tellOfListing(work: Work, before: ListingRow | null, after: ListingRow) {
  if (after.status !== 'active' || before?.status === 'active') return;
  const itself = eq(listings.id, after.id);
  if (!before?.publishedAt) return void (await announce(work, after.marketId, 'new_listings', itself));
  const followersAlerted = before.soldOut && (await announce(work, after.marketId, 'back_in_stock', itself));
  await answerRestockAlerts(work, itself, { followersAlerted });
}

/** What was published or restocked during a pause had no one to tell. */
export async function tellOfReopening(work: Work, marketId: string, pausedAt: Date) {
  await announce(work, marketId, 'new_listings', gte(listings.publishedAt, pausedAt));
  await answerRestockAlerts(work, eq(listings.marketId, marketId), { followersAlerted: false });
}
