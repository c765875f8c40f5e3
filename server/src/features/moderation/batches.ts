import type { BatchVerdict, Neighbor } from '@market/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { conflict, invalid } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { lockCases } from './case-log';
import { applyRuling, lockForDecision } from './decide';
import { requireNotColleagues } from './leases';
import { requireMayTake } from './recusal';
import { cases, reports, type DecisionRow } from './tables';

/** One transaction, so a listing that changed or that a colleague holds refuses the whole batch. */
export async function decideBatch(
  work: Work,
  moderator: Neighbor,
  { cases: chosen, ...ruling }: BatchVerdict,
) {
  const made: DecisionRow[] = [];
  for (const [id, version] of new Map(chosen.map(({ id, version }) => [id, version]))) {
    const locked = await lockForDecision(work, moderator, id, version);
    if (made[0] && made[0].subjectId !== locked.row.ownerId)
      throw invalid({ cases: 'A batch holds one seller’s listings' });
    made.push(await applyRuling(work, moderator, locked, ruling));
  }
  return made;
}

/** Dismisses one person's reports, each as a decision of its own that can be reversed. */
export async function dismissReporter(
  work: Work,
  moderator: Neighbor,
  reporterId: string,
  { reportIds, reason }: { reportIds: string[]; reason: string },
) {
  const chosen = and(eq(reports.reporterId, reporterId), inArray(reports.id, reportIds));
  const rows = await lockCases(
    work,
    inArray(cases.id, work.db.select({ id: reports.caseId }).from(reports).where(chosen)),
  );
  const waiting = await work.db
    .select()
    .from(reports)
    .where(and(chosen, eq(reports.status, 'open')));
  if (waiting.length < new Set(reportIds).size)
    throw conflict('stale', 'Some of these reports have been decided since you opened this list.');

  const made: DecisionRow[] = [];
  for (const row of rows) {
    await requireNotColleagues(work, moderator, row);
    await requireMayTake(work, moderator.id, row.id);
    const report = waiting.find(({ caseId }) => caseId === row.id);
    if (!report) continue;
    const ruling = { outcome: 'dismiss' as const, reason, userId: report.accusedId ?? undefined };
    made.push(await applyRuling(work, moderator, { row, content: {} }, ruling, [report.voice]));
  }
  return made;
}
