import { BATCH_LIMIT, type Neighbor } from '@market/contract';
import { and, desc, eq, inArray, isNull, lt, lte, ne, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { pageFrom, readCursor } from '../../platform/db/cursor';
import type { Work } from '../../platform/work';
import { users } from '../accounts';
import { listingColumns, listings, statusAt } from '../listings';
import { media } from '../media';
import { caseById, record } from './case-log';
import { alreadyRemoved, contentOf, permitsOn, presentState, type Content } from './content';
import { outcomesFor } from './outcomes';
import { personWithHistory, staffDecisions, staffReports } from './people';
import { BY_URGENCY, caseSummaries, caseSummary, type Summary } from './queue';
import { mayTake, requireMayRead } from './recusal';
import { listingContent, neighborColumns, threadAsItStands } from './snapshots';
import { caseLog, cases, decisions, evidence, IN_LANE, reportLinks, reports } from './tables';
import { presentEntry } from './wording';

const MOST_EVIDENCE = 100;
const LOG_PAGE_SIZE = 50;

/** Many reports of the same words are shown once. A report's evidence comes first, so that edits cannot bury it. */
async function evidenceIn({ db }: Work, caseId: string) {
  const distinct = db
    .selectDistinctOn([sql`md5(${evidence.content}::text)`])
    .from(evidence)
    .where(eq(evidence.caseId, caseId))
    .orderBy(sql`md5(${evidence.content}::text)`, sql`${evidence.reportId} is null`, desc(evidence.version))
    .as('distinct_evidence');
  const rows = await db
    .select()
    .from(distinct)
    .orderBy(sql`${distinct.reportId} is null`, desc(distinct.version))
    .limit(MOST_EVIDENCE);
  return rows.sort((a, b) => b.version - a.version);
}

async function currentState(work: Work, row: Summary, content: Content) {
  if (!row.ownerId) return null;
  if (row.targetType !== 'thread') return presentState(work, row, content);
  // Once its reports are answered, what the two go on to say is private again.
  return row.complaints.length > 0 ? threadAsItStands(work, row.targetId, row.ownerId) : null;
}

async function sealedAmong({ db }: Work, keys: string[]) {
  const sealed = await db
    .select({ key: media.key })
    .from(media)
    .where(and(inArray(media.key, keys), eq(media.sealed, true)));
  return sealed.map(({ key }) => key);
}

/** Both ways: the accounts that this one is said to be, and those that are said to be this one. */
async function linkedAccounts(work: Work, moderatorId: string, ownerId: string) {
  const links = work.db
    .select({
      id: sql`case when ${reports.accusedId} = ${ownerId} then ${reportLinks.earlierUserId} else ${reports.accusedId} end`,
    })
    .from(reportLinks)
    .innerJoin(reports, eq(reports.id, reportLinks.reportId))
    .where(or(eq(reports.accusedId, ownerId), eq(reportLinks.earlierUserId, ownerId)));
  const people = await work.db.select(neighborColumns).from(users).where(inArray(users.id, links)).limit(20);
  const ids = people.map(({ id }) => id);
  const theirs = ids.length > 0 ? await caseSummaries(work, moderatorId, inArray(cases.ownerId, ids)) : [];
  return people.map((person) => ({ person, cases: theirs.filter((row) => row.ownerId === person.id) }));
}

/** Only listings with the same permits, since a batch does not show each one's. */
async function waitingBatch(
  work: Work,
  moderatorId: string,
  { id, owner, screening }: Summary,
  { listing }: Content,
) {
  if (!owner || !screening || !listing) return [];
  const rows = await work.db
    .select({ row: cases, other: listingColumns })
    .from(cases)
    .innerJoin(listings, eq(listings.id, cases.targetId))
    .where(
      and(
        eq(cases.ownerId, owner.id),
        ne(cases.id, id),
        sql`${IN_LANE.screenings} and not (${IN_LANE.reports} or ${IN_LANE.appeals} or ${cases.openedByStaff})`,
        sql`${listings.permitIds} <@ ${sql.param(listing.permitIds)}::uuid[]`,
        or(isNull(cases.heldUntil), lte(cases.heldUntil, work.now), eq(cases.heldBy, moderatorId)),
        mayTake(moderatorId),
      ),
    )
    .orderBy(...BY_URGENCY)
    .limit(BATCH_LIMIT - 1);
  return rows.map(({ row, other }) => ({
    ...row,
    flag: row.screening?.flag ?? '',
    content: listingContent(other, owner),
  }));
}

export async function caseFile(work: Work, moderator: Neighbor, id: string) {
  const { db, now } = work;
  // The version is read before the content, so that an edit in between makes a decision stale, never blind.
  const row = await caseSummary(work, moderator.id, id);
  await requireMayRead(work, moderator.id, id);
  const content = await contentOf(work, row);
  const frozen = await evidenceIn(work, id);
  const current = await currentState(work, row, content);
  if (row.targetType === 'thread' && (current || frozen.length > 0))
    await record(work, row, { kind: 'read' }, { by: moderator });

  const filed = await staffReports(work, eq(reports.caseId, id));
  const accusedIds = filed.filter(({ status }) => status === 'open').map(({ accusedId }) => accusedId);
  const peopleIds = [...new Set([row.ownerId, ...accusedIds])].filter((userId) => userId !== null);
  const ownPermits = await permitsOn(work, content.listing);
  const notes = await db
    .select()
    .from(caseLog)
    .where(and(eq(caseLog.caseId, id), sql`${caseLog.event}->>'kind' = 'noted'`, ne(caseLog.text, '')))
    .orderBy(caseLog.seq);

  return {
    ...row,
    outcomes: outcomesFor(row, { alreadyRemoved: alreadyRemoved(content) }),
    evidence: frozen,
    current,
    listingStatus: content.listing ? statusAt(content.listing, now) : null,
    sealedPhotos: await sealedAmong(work, [
      ...frozen.flatMap(({ photos }) => photos),
      ...(current?.photos ?? []),
      ...ownPermits.map(({ fileKey }) => fileKey),
    ]),
    permits: ownPermits,
    reports: filed,
    people: await Promise.all(peopleIds.map((userId) => personWithHistory(work, userId))),
    links: row.ownerId ? await linkedAccounts(work, moderator.id, row.ownerId) : [],
    batch: await waitingBatch(work, moderator.id, row, content),
    decisions: await staffDecisions(work, eq(decisions.caseId, id)),
    notes: notes.map(presentEntry),
  };
}

export async function caseLogPage(work: Work, moderatorId: string, id: string, cursor?: string) {
  await caseById(work, id);
  await requireMayRead(work, moderatorId, id);
  const [before] = readCursor(cursor, z.tuple([z.int()])) ?? [];
  const rows = await work.db
    .select()
    .from(caseLog)
    .where(and(eq(caseLog.caseId, id), before === undefined ? undefined : lt(caseLog.seq, before)))
    .orderBy(desc(caseLog.seq))
    .limit(LOG_PAGE_SIZE + 1);
  return pageFrom(rows.map(presentEntry), LOG_PAGE_SIZE, ({ seq }) => [seq]);
}
