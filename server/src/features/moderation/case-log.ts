import { QUEUE_LANES, type Evidence, type Neighbor, type QueueLane } from '@market/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { found } from '../../platform/http/refusals';
import { emitToRooms, STAFF_ROOM } from '../../platform/realtime/rooms';
import type { Work } from '../../platform/work';
import { afterEvent, blankCase, lanesOf, type CaseEvent } from './case-state';
import { caseLog, cases, evidence, queueTallies } from './tables';

export type CaseRow = typeof cases.$inferSelect;
export type Target = Pick<CaseRow, 'targetType' | 'targetId'>;

const isOn = ({ targetType, targetId }: Target) =>
  and(eq(cases.targetId, targetId), eq(cases.targetType, targetType));

/** Locks are taken in one order everywhere: accounts, then the listing or Market, then the case. */
export const lockCases = (work: Work, where: SQL | undefined) =>
  work.db.select().from(cases).where(where).orderBy(cases.id).for('no key update');

export const lockCase = async (work: Work, id: string) =>
  found((await lockCases(work, eq(cases.id, id)))[0], 'case');

export const lockCaseOn = async (work: Work, target: Target) => (await lockCases(work, isOn(target))).at(0);

export const caseById = async (work: Work, id: string) =>
  found((await work.db.select().from(cases).where(eq(cases.id, id)))[0], 'case');

export function titleOf(content: Evidence) {
  if (content.kind === 'listing') return content.title;
  if (content.kind === 'market') return content.name;
  return content.kind === 'thread' ? `Messages from ${content.owner.displayName}` : content.owner.displayName;
}

/** The target's one case, locked, and made if this is the first. */
export async function caseFor(work: Work, targetId: string, content: Evidence): Promise<CaseRow> {
  const subject = { title: titleOf(content), ownerId: content.owner.id };
  return onlyRow(
    await work.db
      .insert(cases)
      .values({ ...blankCase(work.now), ...subject, targetType: content.kind, targetId })
      // A thread's open case stays about the side that was reported first.
      .onConflictDoUpdate({
        target: [cases.targetId, cases.targetType],
        set: {
          title: sql`case when ${cases.open} and ${cases.ownerId} <> ${subject.ownerId} then ${cases.title} else ${subject.title} end`,
          ownerId: sql`case when ${cases.open} then ${cases.ownerId} else ${subject.ownerId} end`,
        },
      })
      .returning(),
  );
}

export const freeze = (work: Work, row: CaseRow, content: Evidence, reportId: string | null = null) =>
  work.db.insert(evidence).values({
    caseId: row.id,
    reportId,
    ownerId: content.owner.id,
    version: row.version,
    content,
    photos: content.photos,
    frozenAt: work.now,
  });

export const byLane = <Value>(valueOf: (lane: QueueLane) => Value) =>
  Object.fromEntries(QUEUE_LANES.map((lane) => [lane, valueOf(lane)])) as Record<QueueLane, Value>;

async function tally(work: Work, before: CaseRow, after: CaseRow) {
  const change = byLane((lane) => Number(lanesOf(after)[lane]) - Number(lanesOf(before)[lane]));
  if (Object.values(change).every((by) => by === 0)) return;
  await work.db
    .insert(queueTallies)
    .values({ shard: sql`pg_backend_pid() % 128`, ...change })
    .onConflictDoUpdate({
      target: queueTallies.shard,
      set: byLane((lane) => sql`${queueTallies[lane]} + ${change[lane]}`),
    });
}

/** Every change to a case passes through here, on a row that the caller has locked. */
export async function record(
  work: Work,
  before: CaseRow,
  event: CaseEvent,
  { by, text = '' }: { by?: Neighbor; text?: string } = {},
): Promise<CaseRow> {
  const after = afterEvent(before, event, work.now);
  await work.db.insert(caseLog).values({
    caseId: before.id,
    version: after.version,
    event,
    authorId: by?.id,
    authorName: by?.displayName,
    text,
    createdAt: work.now,
  });
  if (after !== before) {
    await work.db.update(cases).set(after).where(eq(cases.id, before.id));
    await tally(work, before, after);
  }
  // Announcing a reading would make every open console read it again.
  if (event.kind !== 'read') emitToRooms(work, [STAFF_ROOM], 'case.changed', { id: before.id });
  return after;
}
