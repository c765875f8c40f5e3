import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Evidence, Neighbor, ReportReason } from '@market/contract';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { onlyRow } from '../../platform/db/database';
import { conflict, found, notFound } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { blocks, holdAccounts } from '../accounts';
import { caseFor, freeze, record } from './case-log';
import { alertStaffOfThreat } from './staff-mail';
import { cases, evidence, reportLinks, reports } from './tables';

const MOST_REPEATS = 20;
const MOST_LINKS = 10;
const PAGE_SIZE = 30;

export interface NewReport {
  reporter: Neighbor;
  targetId: string;
  /** Its `kind` is the target's type, and its `owner` the person reported. */
  evidence: Evidence;
  reason: ReportReason;
  text?: string;
  /** With `blocked_user_back`: which blocked person. With none, those blocked most lately are linked. */
  earlierUserId?: string;
}

// The title is the one that this reporter saw, which a later edit or a block must not change.
const filedTitle = sql<string>`coalesce(${evidence.content}->>'title', ${evidence.content}->>'name', ${evidence.content}->'owner'->>'displayName', 'Deleted user')`;
const filedColumns = {
  ...getTableColumns(reports),
  targetType: cases.targetType,
  targetId: cases.targetId,
  title: filedTitle,
};

/** One of a person's own reports. `evidence` is null once the reported account is deleted. */
export async function ownReport(work: Work, reporterId: string, id: string) {
  const [report] = await work.db
    .select({ ...filedColumns, evidence: evidence.content })
    .from(reports)
    .innerJoin(cases, eq(cases.id, reports.caseId))
    .leftJoin(evidence, eq(evidence.reportId, reports.id))
    .where(and(eq(reports.id, id), eq(reports.reporterId, reporterId)));
  return found(report, 'report');
}

/** A page of a person's own reports with their outcomes, newest first. */
export async function ownReports(work: Work, reporterId: string, cursor?: string) {
  const after = readCursor(cursor, TimeAndId);
  const rows = await work.db
    .select(filedColumns)
    .from(reports)
    .innerJoin(cases, eq(cases.id, reports.caseId))
    .leftJoin(evidence, eq(evidence.reportId, reports.id))
    .where(
      and(
        eq(reports.reporterId, reporterId),
        after && sql`(${reports.createdAt}, ${reports.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(PAGE_SIZE + 1);
  return pageFrom(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

async function linkToBlocked(work: Work, reportId: string, report: NewReport) {
  const earlier = await work.db
    .select({ earlierUserId: blocks.blockedId })
    .from(blocks)
    .where(
      and(
        eq(blocks.blockerId, report.reporter.id),
        sql`${blocks.blockedId} <> ${report.evidence.owner.id}`,
        report.earlierUserId ? eq(blocks.blockedId, report.earlierUserId) : undefined,
      ),
    )
    .orderBy(desc(blocks.createdAt))
    .limit(MOST_LINKS);
  if (earlier.length > 0)
    await work.db.insert(reportLinks).values(earlier.map((link) => ({ ...link, reportId })));
}

/**
 * Files a report, for a caller that has checked that the reporter may see the target.
 * A repeat that says or shows something new is kept too, but its sender still counts once.
 */
export async function fileReport(work: Work, report: NewReport) {
  const { reporter, reason, text = '', evidence: content } = report;
  const parties = [reporter.id, content.owner.id];
  if ((await holdAccounts(work, parties)).length < new Set(parties).size) throw notFound(content.kind);
  const row = await caseFor(work, report.targetId, content);

  const earlier = await work.db
    .select({ ...getTableColumns(reports), content: evidence.content })
    .from(reports)
    .leftJoin(evidence, eq(evidence.reportId, reports.id))
    .where(and(eq(reports.caseId, row.id), eq(reports.reporterId, reporter.id)));
  const waiting = earlier.filter(({ status }) => status === 'open');
  const twin = waiting.find(
    (sent) => sent.reason === reason && sent.text === text && isDeepStrictEqual(sent.content, content),
  );
  if (twin) return ownReport(work, reporter.id, twin.id);
  if (waiting.length >= MOST_REPEATS)
    throw conflict('already_reported', 'A moderator already has your reports about this.');

  const voice = earlier[0]?.voice ?? randomUUID();
  const { id } = onlyRow(
    await work.db
      .insert(reports)
      .values({
        caseId: row.id,
        reporterId: reporter.id,
        accusedId: content.owner.id,
        voice,
        reason,
        text,
        status: 'open',
        createdAt: work.now,
      })
      .returning({ id: reports.id }),
  );
  const reported = await record(work, row, { kind: 'reported', voice, reason }, { by: reporter });
  await freeze(work, reported, content, id);
  if (reason === 'threat' && !row.complaints.some(({ reasons }) => reasons.includes(reason)))
    await alertStaffOfThreat(work, row.id);
  if (reason === 'blocked_user_back') await linkToBlocked(work, id, report);
  return ownReport(work, reporter.id, id);
}
