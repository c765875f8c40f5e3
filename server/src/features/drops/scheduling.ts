import { aWeekLater, DROP_LIMITS, dropWindowProblem, type DropFields } from '@market/contract';
import { addMilliseconds, differenceInMilliseconds, subDays } from 'date-fns';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { conflict, found, invalid } from '../../platform/http/refusals';
import { defineSignal } from '../../platform/signals';
import type { Work } from '../../platform/work';
import { requireOwnGoods } from '../bundles';
import { listings } from '../listings';
import { lockMarket, refuseFlagged } from '../markets';
import { dropAhead, dropStatus } from './present';
import { drops, type DropRow } from './tables';

/** `before` is null for a new Drop. The Market is locked. */
export const dropChanged = defineSignal<{ before: DropRow | null; after: DropRow }>();

type Plan = Omit<DropFields, 'startsAt' | 'endsAt'> & Record<'startsAt' | 'endsAt', string | Date>;

function windowOf(work: Work, plan: Pick<Plan, 'startsAt' | 'endsAt'>) {
  const [startsAt, endsAt] = [new Date(plan.startsAt), new Date(plan.endsAt)];
  const problem = dropWindowProblem(startsAt, endsAt, work.now);
  if (problem) throw invalid({ endsAt: problem });
  return { startsAt, endsAt };
}

async function itemsOf(work: Work, marketId: string, listingIds: string[]) {
  const goods = await requireOwnGoods(work, marketId, listingIds);
  return { listingIds: goods.map(({ id }) => id), timeZone: goods[0].timeZone };
}

async function requireRoom({ db, now }: Work, marketId: string) {
  const own = eq(drops.marketId, marketId);
  if ((await db.$count(drops, and(own, dropAhead(now)))) >= DROP_LIMITS.upcoming)
    throw conflict('too_many_drops', `A Market can have ${DROP_LIMITS.upcoming} upcoming Drops at most.`);
  if ((await db.$count(drops, and(own, gt(drops.createdAt, subDays(now, 1))))) >= DROP_LIMITS.perDay)
    throw conflict('too_many_drops', `A Market can schedule ${DROP_LIMITS.perDay} Drops a day at most.`);
}

export async function createDrop(work: Work, marketId: string, plan: Plan) {
  await lockMarket(work, marketId);
  await requireRoom(work, marketId);
  refuseFlagged('title', plan.title);
  const drop = {
    marketId,
    title: plan.title,
    ...windowOf(work, plan),
    ...(await itemsOf(work, marketId, plan.listingIds)),
    createdAt: work.now,
  };
  const after = onlyRow(await work.db.insert(drops).values(drop).returning());
  await dropChanged.raise(work, { before: null, after });
  return after;
}

async function lockDrop(work: Work, marketId: string, id: string) {
  await lockMarket(work, marketId);
  const [drop] = await work.db
    .select()
    .from(drops)
    .where(and(eq(drops.id, id), eq(drops.marketId, marketId)));
  return found(drop, 'Drop');
}

function requireAhead(drop: DropRow, now: Date) {
  const status = dropStatus(drop, now);
  if (status === 'ended') throw conflict('drop_over', 'This Drop has ended. Repeat it instead.');
  if (status === 'cancelled') throw conflict('drop_over', 'This Drop was canceled. Repeat it instead.');
}

async function storeDrop(work: Work, before: DropRow, changes: Partial<DropRow>) {
  const after = onlyRow(await work.db.update(drops).set(changes).where(eq(drops.id, before.id)).returning());
  await dropChanged.raise(work, { before, after });
  return after;
}

export async function updateDrop(work: Work, marketId: string, id: string, edit: Partial<DropFields>) {
  const before = await lockDrop(work, marketId, id);
  requireAhead(before, work.now);
  if (edit.title) refuseFlagged('title', edit.title);
  return storeDrop(work, before, {
    title: edit.title,
    ...windowOf(work, { startsAt: edit.startsAt ?? before.startsAt, endsAt: edit.endsAt ?? before.endsAt }),
    ...(edit.listingIds && (await itemsOf(work, marketId, edit.listingIds))),
  });
}

export async function cancelDrop(work: Work, marketId: string, id: string) {
  const before = await lockDrop(work, marketId, id);
  if (before.cancelledAt) return before;
  requireAhead(before, work.now);
  return storeDrop(work, before, { cancelledAt: work.now });
}

/** The same hours on the first later week that is still ahead and does not have this Drop already. */
export async function repeatDrop(work: Work, marketId: string, id: string) {
  const { title, timeZone, ...drop } = await lockDrop(work, marketId, id);
  const twins = await work.db
    .select()
    .from(drops)
    .where(and(eq(drops.marketId, marketId), eq(drops.title, title), dropAhead(work.now)));
  const taken = new Set(twins.map((twin) => twin.startsAt.getTime()));
  let startsAt = aWeekLater(drop.startsAt, timeZone);
  while (startsAt <= work.now || taken.has(startsAt.getTime())) startsAt = aWeekLater(startsAt, timeZone);

  const left = await work.db
    .select({ id: listings.id })
    .from(listings)
    .where(inArray(listings.id, drop.listingIds));
  const listingIds = drop.listingIds.filter((item) => left.some((listing) => listing.id === item));
  if (listingIds.length === 0)
    throw conflict('drop_empty', 'All the listings in this Drop were deleted. Make a new Drop instead.');
  const endsAt = addMilliseconds(startsAt, differenceInMilliseconds(drop.endsAt, drop.startsAt));
  return createDrop(work, marketId, { title, startsAt, endsAt, listingIds });
}
