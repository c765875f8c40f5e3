import type { MarketUpdateKind } from '@market/contract';
import { and, asc, eq, ne, sql } from 'drizzle-orm';
import { inBatches, SWEEP_BATCH, type Sweep } from '../../platform/sweeps';
import type { Work } from '../../platform/work';
import { users } from '../accounts';
import { dropOnOffer, drops, type DropRow } from '../drops';
import { lockMarket, marketName, markets } from '../markets';
import { emitToFollowers } from './audience';
import { eventReads, marketEvents } from './tables';
import { wordsFor } from './wording';

const selectDrops = ({ db }: Work) =>
  db
    .select({ drop: drops, marketName })
    .from(drops)
    .innerJoin(markets, eq(markets.id, drops.marketId))
    .innerJoin(users, eq(users.id, markets.ownerId));
type NamedDrop = Awaited<ReturnType<typeof selectDrops>>[number];

const showing = (now: Date) => dropOnOffer(markets.ownerId, now);

/** Followers have yet to hear that it is open or, if it is still ahead, anything of it. */
const untold = (now: Date) =>
  sql`not exists (select from ${marketEvents} where ${marketEvents.dropId} = ${drops.id}
    and (${marketEvents.kind} = 'drop_open' or ${drops.startsAt} > ${now}))`;

/** A Drop has one event of each kind. One that happens again comes back unread, with no second alert. */
async function tell(work: Work, named: NamedDrop, kind: MarketUpdateKind, { alert = true } = {}) {
  const { db, now } = work;
  const { id: dropId, marketId } = named.drop;
  const times = { firstAt: now, lastAt: now };
  const [again] = await db
    .update(marketEvents)
    .set(times)
    .where(and(eq(marketEvents.dropId, dropId), eq(marketEvents.kind, kind)))
    .returning();
  if (again) await db.delete(eventReads).where(eq(eventReads.eventId, again.id));
  const [first] = again
    ? []
    : await db
        .insert(marketEvents)
        .values({ marketId, dropId, kind, ...times })
        .returning();

  const audience = { marketId, topic: 'drops' } as const;
  if (!first || !alert) return emitToFollowers(work, audience, 'update.changed', {});
  const news = { ...named, id: first.id, kind, listingCount: 0, titles: [] };
  await emitToFollowers(work, audience, 'update.new', wordsFor(news, now));
}

/** Returns whether there was anything to tell. The Market must be locked. */
async function tellIfDue(work: Work, dropId: string) {
  const [due] = await selectDrops(work).where(and(eq(drops.id, dropId), untold(work.now), showing(work.now)));
  if (due) await tell(work, due, due.drop.startsAt <= work.now ? 'drop_open' : 'drop_announced');
  return Boolean(due);
}

const timesOf = ({ startsAt, endsAt }: DropRow) => `${startsAt.getTime()} ${endsAt.getTime()}`;

export async function tellOfDrop(work: Work, before: DropRow | null, after: DropRow) {
  if (await tellIfDue(work, after.id)) return;
  if (!before || (!after.cancelledAt && timesOf(before) === timesOf(after))) return;
  const ofDrop = eq(marketEvents.dropId, after.id);
  const [named] = await selectDrops(work).where(eq(drops.id, after.id));
  if (!named || !(await work.db.$count(marketEvents, ofDrop))) return;

  if (after.cancelledAt) {
    await tell(work, named, 'drop_cancelled');
    await work.db.delete(marketEvents).where(and(ofDrop, ne(marketEvents.kind, 'drop_cancelled')));
  } else {
    const visible = await selectDrops(work).where(and(eq(drops.id, after.id), showing(work.now)));
    await tell(work, named, 'drop_moved', { alert: visible.length > 0 });
  }
}

/** Opens Drops on time, and announces those that waited for an approval, a restock or the end of a pause. */
export const tellOfDueDrops: Sweep = {
  name: 'Drops that open',
  schedule: '*/15 * * * * *',
  run: inBatches(async (work) => {
    const due = await selectDrops(work)
      .where(and(untold(work.now), showing(work.now)))
      .orderBy(asc(drops.marketId))
      .limit(SWEEP_BATCH);
    for (const { drop } of due) {
      await lockMarket(work, drop.marketId);
      await tellIfDue(work, drop.id);
    }
    return due.length;
  }),
};
