import { AGING_HOURS, REPORT_REASONS, type QueueFilter } from '@market/contract';
import { subHours } from 'date-fns';
import { and, desc, eq, isNotNull, lte, min, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { CursorTime, pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { onlyRow } from '../../platform/db/database';
import { found } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { byLane } from './case-log';
import { holderAt } from './case-state';
import { recusalFor, recusingStake } from './recusal';
import { cases, IN_LANE, queueTallies } from './tables';

const PAGE_SIZE = 50;
const MOST_AGING = 100;

/** Threats and unsafe food always lead. Among the rest, the due time decides, so that no case starves. */
export const BY_URGENCY = [sql`(not ${cases.urgent})`, sql`${cases.dueAt}`, sql`${cases.id}`];
export const LATEST_FIRST = [desc(cases.open), desc(cases.openedAt)];

const agingSince = (now: Date) => subHours(now, AGING_HOURS);
const isAging = (now: Date) => and(IN_LANE.all, lte(cases.openedAt, agingSince(now)));

// Subqueries, not joins, so that the queue is read in its index's order and no further than the page.
const nameIn = (column: string) =>
  sql<string | null>`(select u.display_name from users u where u.id = cases.${sql.raw(column)})`;

export async function caseSummaries(
  work: Work,
  moderatorId: string,
  where: SQL | undefined,
  { orderBy = LATEST_FIRST, limit = PAGE_SIZE } = {},
) {
  const rows = await work.db
    .select({
      row: cases,
      ownerName: nameIn('owner_id'),
      holderName: nameIn('held_by'),
      stake: recusingStake(moderatorId),
    })
    .from(cases)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);

  return rows.map(({ row, ownerName, holderName, stake }) => {
    const holderId = holderAt(row, work.now);
    const holder = holderId && holderName && { id: holderId, displayName: holderName };
    return {
      ...row,
      owner: row.ownerId && ownerName ? { id: row.ownerId, displayName: ownerName } : null,
      status: row.open ? ('open' as const) : ('closed' as const),
      reporterCount: row.complaints.length,
      reasons: REPORT_REASONS.filter((reason) =>
        row.complaints.some(({ reasons }) => reasons.includes(reason)),
      ),
      appealed: row.appeals.length > 0,
      aging: row.open && row.openedAt <= agingSince(work.now),
      lease: holder && row.heldUntil ? { holder, until: row.heldUntil } : null,
      recusal: recusalFor(stake),
    };
  });
}

export type Summary = Awaited<ReturnType<typeof caseSummaries>>[number];

export const caseSummary = async (work: Work, moderatorId: string, id: string) =>
  found((await caseSummaries(work, moderatorId, eq(cases.id, id)))[0], 'case');

function viewOf(filter: QueueFilter, cursor: string | undefined, now: Date) {
  if (filter === 'aging') {
    const after = readCursor(cursor, TimeAndId);
    return {
      where: and(isAging(now), after && sql`(${cases.openedAt}, ${cases.id}) > (${after[0]}, ${after[1]})`),
      orderBy: [sql`${cases.openedAt}`, sql`${cases.id}`],
      positionOf: ({ openedAt, id }: Summary) => [openedAt, id],
    };
  }
  if (filter === 'decided') {
    const after = readCursor(cursor, TimeAndId);
    return {
      where: and(
        isNotNull(cases.closedAt),
        after && sql`(${cases.closedAt}, ${cases.id}) < (${after[0]}, ${after[1]})`,
      ),
      orderBy: [desc(cases.closedAt), desc(cases.id)],
      positionOf: ({ closedAt, id }: Summary) => [closedAt, id],
    };
  }
  const after = readCursor(cursor, z.tuple([z.boolean(), CursorTime, z.uuid()]));
  return {
    where: and(IN_LANE[filter], after && sql`${BY_URGENCY} > (${after[0]}, ${after[1]}, ${after[2]})`),
    orderBy: BY_URGENCY,
    positionOf: ({ urgent, dueAt, id }: Summary) => [!urgent, dueAt, id],
  };
}

export async function listCases(work: Work, moderatorId: string, filter: QueueFilter, cursor?: string) {
  const { where, orderBy, positionOf } = viewOf(filter, cursor, work.now);
  const rows = await caseSummaries(work, moderatorId, where, { orderBy, limit: PAGE_SIZE + 1 });
  return pageFrom(rows, PAGE_SIZE, positionOf);
}

/** None of these figures takes longer as the queue grows. */
export async function countCases({ db, now }: Work) {
  const aging = db
    .select({ id: cases.id })
    .from(cases)
    .where(isAging(now))
    .orderBy(cases.openedAt)
    .limit(MOST_AGING);
  const oldest = db
    .select({ openedAt: min(cases.openedAt) })
    .from(cases)
    .where(IN_LANE.all);
  return onlyRow(
    await db
      .select({
        counts: byLane((lane) => sql<number>`coalesce(sum(${queueTallies[lane]}), 0)::int`),
        aging: sql<number>`(select count(*)::int from ${aging} aging)`,
        oldestOpenedAt: sql<Date | null>`${oldest}`.mapWith(cases.closedAt),
      })
      .from(queueTallies),
  );
}
