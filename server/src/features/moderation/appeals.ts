import { PENALTIES, type Neighbor } from '@market/contract';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { conflict, found, notFound } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { lockCase, record, type CaseRow } from './case-log';
import type { Content } from './content';
import { endShown } from './outcomes';
import { cases, decisions, type DecisionRow } from './tables';
import { tellOwner } from './tell';
import { undo } from './undo';
import { headlineOf } from './wording';

const PAGE_SIZE = 30;

export const decisionById = async (work: Work, id: string) =>
  found((await work.db.select().from(decisions).where(eq(decisions.id, id)))[0], 'decision');

function appealOf({ appealText, appealAnswer, reversedAt }: DecisionRow) {
  if (appealText === null) return null;
  const status = reversedAt ? 'overturned' : appealAnswer === null ? 'waiting' : 'upheld';
  return { text: appealText, status, answer: appealAnswer } as const;
}

async function penaltiesOf(work: Work, userId: string, where: SQL | undefined) {
  const rows = await work.db
    .select({ decision: decisions, row: cases })
    .from(decisions)
    .innerJoin(cases, eq(cases.id, decisions.caseId))
    .where(and(eq(decisions.subjectId, userId), inArray(decisions.outcome, [...PENALTIES]), where))
    .orderBy(desc(decisions.createdAt), desc(decisions.id))
    .limit(PAGE_SIZE + 1);
  return rows.map(({ decision, row }) => ({
    ...decision,
    headline: headlineOf(decision, row),
    // To be told that it came of a thread is to be told who reported it.
    targetType: row.targetType === 'thread' ? ('user' as const) : row.targetType,
    listingId: row.targetType === 'listing' ? row.targetId : null,
    suspendedUntil: endShown(decision.suspendedUntil),
    canAppeal: decision.appealText === null && decision.reversedAt === null,
    appeal: appealOf(decision),
  }));
}

export async function ownDecisions(
  work: Work,
  userId: string,
  query: { listingId?: string; cursor?: string },
) {
  const after = readCursor(query.cursor, TimeAndId);
  const where = and(
    query.listingId ? and(eq(cases.targetType, 'listing'), eq(cases.targetId, query.listingId)) : undefined,
    after && sql`(${decisions.createdAt}, ${decisions.id}) < (${after[0]}, ${after[1]})`,
  );
  return pageFrom(await penaltiesOf(work, userId, where), PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

export async function appeal(work: Work, owner: Neighbor, id: string, text: string) {
  const ownDecision = async () => (await penaltiesOf(work, owner.id, eq(decisions.id, id)))[0];
  const row = await lockCase(work, found(await ownDecision(), 'decision').caseId);
  const decision = await ownDecision();
  if (!decision) throw notFound('decision');
  if (decision.reversedAt) throw conflict('reversed', 'This decision has already been reversed.');
  if (!decision.canAppeal) throw conflict('already_appealed', 'You have already appealed this decision.');

  await work.db.update(decisions).set({ appealText: text }).where(eq(decisions.id, id));
  await record(
    work,
    row,
    { kind: 'appealed', decisionId: id, deciderId: decision.moderatorId },
    { by: owner, text },
  );
  return found(await ownDecision(), 'decision');
}

export async function answerAppeal(
  work: Work,
  locked: { row: CaseRow; content: Content },
  appealed: DecisionRow,
  { outcome, reason }: DecisionRow,
) {
  await work.db.update(decisions).set({ appealAnswer: reason }).where(eq(decisions.id, appealed.id));
  if (outcome === 'overturn') await undo(work, locked, appealed, { publish: appealed.outcome === 'reject' });
  const title = outcome === 'overturn' ? 'Your appeal was granted' : 'Your appeal was turned down';
  await tellOwner(work, appealed.subjectId, title, reason);
}
