import { PENALTIES } from '@market/contract';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { found } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { isSuspended, users, type User } from '../accounts';
import { listings, statusAt } from '../listings';
import { placeOfZip } from '../places';
import { endShown } from './outcomes';
import { caseSummaries } from './queue';
import { mayRead } from './recusal';
import { isReversible } from './reverse';
import { neighborColumns } from './snapshots';
import { cases, decisions, reports } from './tables';
import { summaryOf } from './wording';

const MOST_SHOWN = 100;

export const presentPerson = (user: User, now: Date) => ({
  ...user,
  area: placeOfZip(user.zip).area,
  suspension: isSuspended(user, now) ? { until: endShown(user.suspendedUntil) } : null,
});

export async function staffDecisions(work: Work, where: SQL | undefined) {
  const rows = await work.db
    .select({ decision: decisions, title: cases.title, appeals: cases.appeals })
    .from(decisions)
    .innerJoin(cases, eq(cases.id, decisions.caseId))
    .where(where)
    .orderBy(desc(decisions.createdAt), desc(decisions.version))
    .limit(MOST_SHOWN);
  return rows.map(({ decision, title, appeals }) => ({
    ...decision,
    title,
    summary: summaryOf(decision),
    underAppeal: appeals[0]?.decisionId === decision.id,
    reversible: isReversible(decision),
  }));
}

export async function personWithHistory(work: Work, id: string) {
  const [user] = await work.db
    .select()
    .from(users)
    .where(and(eq(users.id, id), eq(users.role, 'neighbor')));
  const against = and(eq(decisions.subjectId, id), inArray(decisions.outcome, [...PENALTIES]));
  return { ...presentPerson(found(user, 'account'), work.now), history: await staffDecisions(work, against) };
}

const reporterRecord = sql<{ open: number; actioned: number; dismissed: number }>`(
  select json_build_object(
    'open', count(*) filter (where r.status = 'open'),
    'actioned', count(*) filter (where r.status = 'actioned'),
    'dismissed', count(*) filter (where r.status = 'dismissed'))
  from reports r where r.reporter_id = ${reports.reporterId})`;

/** Open ones first, then the newest. */
export async function staffReports(work: Work, where: SQL | undefined) {
  const rows = await work.db
    .select({ report: reports, title: cases.title, reporter: neighborColumns, record: reporterRecord })
    .from(reports)
    .innerJoin(cases, eq(cases.id, reports.caseId))
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(where)
    .orderBy(sql`${reports.status} <> 'open'`, desc(reports.createdAt))
    .limit(MOST_SHOWN);
  return rows.map(({ report, ...around }) => ({ ...report, ...around }));
}

export async function staffListings(work: Work, where: SQL | undefined, limit = MOST_SHOWN) {
  const { id, title, area, status, soldOut, expiresAt } = listings;
  const rows = await work.db
    .select({ id, title, area, status, soldOut, expiresAt, owner: neighborColumns })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(where)
    .orderBy(desc(listings.createdAt))
    .limit(limit);
  return rows.map((row) => ({ ...row, status: statusAt(row, work.now) }));
}

export const personFile = async (work: Work, moderatorId: string, id: string) => ({
  ...(await personWithHistory(work, id)),
  cases: await caseSummaries(work, moderatorId, eq(cases.ownerId, id)),
  listings: await staffListings(work, eq(listings.ownerId, id)),
  openReports: await staffReports(
    work,
    and(eq(reports.reporterId, id), eq(reports.status, 'open'), mayRead(moderatorId)),
  ),
});
