import type { api, Neighbor, Received } from '@market/contract';
import { and, eq, isNull, lte, notInArray, or } from 'drizzle-orm';
import { conflict } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { userById } from '../accounts';
import { lockCase, lockCases, record, type CaseRow } from './case-log';
import { holderAt } from './case-state';
import { BY_URGENCY } from './queue';
import { mayTake, requireMayTake } from './recusal';
import { cases, IN_LANE } from './tables';

export const lease = (work: Work, moderator: Neighbor, row: CaseRow) =>
  record(work, row, { kind: 'leased', moderatorId: moderator.id }, { by: moderator });

export async function requireNotColleagues(work: Work, moderator: Neighbor, row: CaseRow) {
  const holderId = holderAt(row, work.now);
  if (holderId && holderId !== moderator.id) {
    const { displayName } = await userById(work, holderId);
    throw conflict('held', `${displayName} is working on “${row.title}”.`);
  }
}

export async function releaseAllOf(work: Work, moderator: Neighbor) {
  for (const row of await lockCases(work, eq(cases.heldBy, moderator.id)))
    await record(work, row, { kind: 'released' }, { by: moderator });
}

export async function leaseNext(
  work: Work,
  moderator: Neighbor,
  { lane, skip, swap }: Received<typeof api.leaseNextCase>['body'],
) {
  if (swap) await releaseAllOf(work, moderator);
  const [row] = await work.db
    .select()
    .from(cases)
    .where(
      and(
        IN_LANE[lane],
        or(isNull(cases.heldUntil), lte(cases.heldUntil, work.now)),
        notInArray(cases.id, skip),
        mayTake(moderator.id),
      ),
    )
    .orderBy(...BY_URGENCY)
    .limit(1)
    .for('no key update', { skipLocked: true });
  return row && lease(work, moderator, row);
}

export async function takeOrRenew(work: Work, moderator: Neighbor, id: string) {
  const row = await lockCase(work, id);
  if (!row.open) throw conflict('closed', 'This case is closed.');
  await requireNotColleagues(work, moderator, row);
  await requireMayTake(work, moderator.id, id);
  return lease(work, moderator, row);
}

export async function release(work: Work, moderator: Neighbor, id: string) {
  const row = await lockCase(work, id);
  return row.heldBy === moderator.id ? record(work, row, { kind: 'released' }, { by: moderator }) : row;
}
