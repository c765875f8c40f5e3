import type { Neighbor, Verdict } from '@market/contract';
import { and, asc, eq, gt, inArray } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { conflict, invalid } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { holdAccounts } from '../accounts';
import { answerAppeal, decisionById } from './appeals';
import { caseById, lockCase, record, titleOf, type CaseRow } from './case-log';
import { alreadyRemoved, changeContent, contentOf, type Content } from './content';
import { requireNotColleagues } from './leases';
import { effectsOf, outcomesFor, settledBy, type Ruling } from './outcomes';
import { requireMayTake } from './recusal';
import { applySuspensions } from './suspension';
import { caseLog, cases, decisions, evidence, reports, type DecisionRow } from './tables';
import { announce, tellBuyers, tellReporters } from './tell';
import { changesIn, summaryOf } from './wording';

const MOST_CHANGES_TOLD = 3;
const oneOf = new Intl.ListFormat('en-US', { type: 'disjunction' });

export const openReportsOn = (work: Work, caseId: string) =>
  work.db
    .select()
    .from(reports)
    .where(and(eq(reports.caseId, caseId), eq(reports.status, 'open')));

async function requireCurrent(work: Work, row: CaseRow, version: number) {
  if (version === row.version && row.open) return;
  // A version's first entry is the step that made it. The others are leases, notes and readings.
  const since = await work.db
    .selectDistinctOn([caseLog.version])
    .from(caseLog)
    .where(and(eq(caseLog.caseId, row.id), gt(caseLog.version, version)))
    .orderBy(asc(caseLog.version), asc(caseLog.seq));
  const state = row.open ? 'has changed since you opened it' : 'is closed';
  throw conflict('stale', `“${row.title}” ${state}. ${changesIn(since.slice(-MOST_CHANGES_TOLD))}`.trim());
}

/** Takes every lock that a decision needs, in order, and refuses unless it is this moderator's to make now. */
export async function lockForDecision(work: Work, moderator: Neighbor, id: string, version: number) {
  const seen = await caseById(work, id);
  const accused = seen.targetType === 'thread' ? await openReportsOn(work, id) : [];
  await holdAccounts(
    work,
    [seen.ownerId, ...accused.map(({ accusedId }) => accusedId)].filter((userId) => userId !== null),
  );
  const content = await contentOf(work, seen, { lock: true });
  const row = await lockCase(work, id);
  await requireCurrent(work, row, version);
  await requireNotColleagues(work, moderator, row);
  await requireMayTake(work, moderator.id, id);
  return { row, content };
}

async function closeReports(work: Work, decision: DecisionRow, voices: string[]) {
  const dismissed = decision.outcome === 'dismiss';
  const action = decision.removed ? 'removed what you reported' : 'took action on what you reported';
  const news = dismissed
    ? 'A moderator reviewed it and took no action.'
    : `A moderator ${action}. Thank you.`;
  const closed = await work.db
    .update(reports)
    .set({
      status: dismissed ? 'dismissed' : 'actioned',
      outcome: (dismissed && decision.reason) || news,
      decisionId: decision.id,
      closedAt: work.now,
    })
    .where(
      and(eq(reports.caseId, decision.caseId), eq(reports.status, 'open'), inArray(reports.voice, voices)),
    )
    .returning();
  await tellReporters(work, closed, news);
}

/** When each side of a thread reported the other and one is dealt with, the case turns to the second. */
export async function turnToAccused(work: Work, row: CaseRow) {
  if (row.targetType !== 'thread') return;
  const waiting = await work.db
    .select({ ownerId: evidence.ownerId, content: evidence.content })
    .from(evidence)
    .innerJoin(reports, eq(reports.id, evidence.reportId))
    .where(and(eq(reports.caseId, row.id), eq(reports.status, 'open')));
  const [next] = waiting;
  if (next && !waiting.some(({ ownerId }) => ownerId === row.ownerId)) {
    const subject = { ownerId: next.ownerId, title: titleOf(next.content) };
    await work.db.update(cases).set(subject).where(eq(cases.id, row.id));
  }
}

/** Makes a decision on a locked case. `onlyVoices` limits it to some people's reports. */
export async function applyRuling(
  work: Work,
  moderator: Neighbor,
  { row, content }: { row: CaseRow; content: Content },
  ruling: Ruling,
  onlyVoices?: string[],
) {
  const { outcome, reason, userId } = ruling;
  const outcomes = outcomesFor(row, { alreadyRemoved: alreadyRemoved(content) });
  if (!outcomes.includes(outcome))
    throw invalid({ outcome: `For this case, choose ${oneOf.format(outcomes)}` });

  const waiting = await openReportsOn(work, row.id);
  if (userId && userId !== row.ownerId && !waiting.some(({ accusedId }) => accusedId === userId))
    throw invalid({ userId: 'This case is not about that person' });
  const about = userId ?? row.ownerId;
  const answered = waiting.filter(
    ({ accusedId }) => accusedId === about || (outcome === 'dismiss' && !userId),
  );
  const settles = settledBy(row, outcome, onlyVoices ?? [...new Set(answered.map(({ voice }) => voice))]);
  if (onlyVoices) settles.openedByStaff = false;
  const appealed = settles.appealOf ? await decisionById(work, settles.appealOf) : undefined;
  const subjectId = appealed?.subjectId ?? about;
  if (!subjectId) throw conflict('stale', 'The account that this case is about was deleted.');

  const effects = effectsOf(row, ruling, outcomes.includes('remove'), work.now);
  const held = settles.screening ? (outcome === 'approve' ? 'approve' : 'reject') : null;
  const decision = onlyRow(
    await work.db
      .insert(decisions)
      .values({
        ...effects,
        caseId: row.id,
        version: row.version,
        subjectId,
        moderatorId: moderator.id,
        moderatorName: moderator.displayName,
        outcome,
        reason,
        taken: await changeContent(work, content, { held, remove: effects.removed, reason }),
        createdAt: work.now,
      })
      .returning(),
  );
  const event = { decisionId: decision.id, outcome, summary: summaryOf(decision), settles };
  await record(work, row, { kind: 'decided', ...event }, { by: moderator, text: reason });

  if (settles.voices.length > 0) await closeReports(work, decision, settles.voices);
  if (decision.suspendedUntil) await applySuspensions(work, subjectId);
  if (decision.warnedBuyers) await tellBuyers(work, row, { withdrawn: false });
  if (appealed) await answerAppeal(work, { row, content }, appealed, decision);
  await announce(work, row, decision);
  await turnToAccused(work, row);
  return decision;
}

export const decideCase = async (work: Work, moderator: Neighbor, id: string, verdict: Verdict) =>
  applyRuling(work, moderator, await lockForDecision(work, moderator, id, verdict.version), verdict);
