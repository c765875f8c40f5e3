import { and, eq, gt, isNull } from 'drizzle-orm';
import { conflict } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import type { CaseRow } from './case-log';
import { restore, versionTaken, type Content } from './content';
import { applySuspensions } from './suspension';
import { decisions, type DecisionRow } from './tables';
import { tellBuyers } from './tell';
import { summaryOf } from './wording';

/** Decisions on the same words are undone newest first, or an older one's record would bring back the wrong state. */
async function requireNoneLater(work: Work, { caseId, version, taken }: DecisionRow) {
  if (versionTaken(taken) === undefined) return;
  const later = await work.db
    .select()
    .from(decisions)
    .where(and(eq(decisions.caseId, caseId), gt(decisions.version, version), isNull(decisions.reversedAt)));
  const above = later.find((decision) => versionTaken(decision.taken) === versionTaken(taken));
  if (above) throw conflict('later_decision', `First reverse the later decision: ${summaryOf(above)}.`);
}

/** Gives back all that a decision took from its owner. */
export async function undo(
  work: Work,
  { row, content }: { row: CaseRow; content: Content },
  decision: DecisionRow,
  { publish }: { publish: boolean },
) {
  await requireNoneLater(work, decision);
  await work.db.update(decisions).set({ reversedAt: work.now }).where(eq(decisions.id, decision.id));
  await restore(work, content, decision, { publish });
  if (decision.suspendedUntil) await applySuspensions(work, decision.subjectId);
  if (decision.warnedBuyers) await tellBuyers(work, row, { withdrawn: true });
}
