import { PENALTIES, type Neighbor } from '@market/contract';
import { eq } from 'drizzle-orm';
import { conflict } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { holdAccounts } from '../accounts';
import { decisionById } from './appeals';
import { caseById, lockCase, record } from './case-log';
import { contentOf } from './content';
import { turnToAccused } from './decide';
import { requireNotColleagues } from './leases';
import { requireMayRead } from './recusal';
import { reports, type DecisionRow } from './tables';
import { tellOwner, tellReporters } from './tell';
import { undo } from './undo';
import { headlineOf } from './wording';

/** An appeal's answer is not reversed: staff reverse the decision that it upheld, or decide again. */
export const isReversible = ({ outcome, reversedAt }: DecisionRow) =>
  reversedAt === null && outcome !== 'uphold' && outcome !== 'overturn';

/** Undoes a decision, and puts what it answered back in the queue to be decided again. */
export async function reverseDecision(work: Work, moderator: Neighbor, id: string, reason: string) {
  const { caseId, subjectId } = await decisionById(work, id);
  await holdAccounts(work, [subjectId]);
  const content = await contentOf(work, await caseById(work, caseId), { lock: true });
  const row = await lockCase(work, caseId);
  await requireMayRead(work, moderator.id, caseId);
  await requireNotColleagues(work, moderator, row);
  const decision = await decisionById(work, id);
  if (!isReversible(decision)) {
    const cause = decision.reversedAt ? 'was already reversed' : 'answers an appeal, and is final';
    throw conflict('not_reversible', `This decision ${cause}.`);
  }

  await undo(work, { row, content }, decision, { publish: false });
  const reopened = await work.db
    .update(reports)
    .set({ status: 'open', outcome: null, decisionId: null, closedAt: null })
    .where(eq(reports.decisionId, id))
    .returning();
  // Restoring a listing can send it to review, which changes its case.
  const restored = await lockCase(work, caseId);
  const event = {
    decisionId: id,
    reopens: reopened.map(({ voice, reason }) => ({ voice, reasons: [reason] })),
    openedByStaff: reopened.length === 0 && !restored.screening,
  };
  const reversed = await record(
    work,
    restored,
    { kind: 'reversed', ...event },
    { by: moderator, text: reason },
  );
  await turnToAccused(work, reversed);

  await tellReporters(work, reopened, 'A moderator is looking at it again.');
  if (PENALTIES.includes(decision.outcome))
    await tellOwner(work, subjectId, `Reversed: ${headlineOf(decision, row)}`, reason);
  if (decision.outcome === 'approve')
    await tellOwner(work, subjectId, `“${row.title}” is being reviewed again`, reason, '/market');
  return reversed;
}
