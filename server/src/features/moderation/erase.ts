import { randomUUID } from 'node:crypto';
import { plainWords } from '@market/contract';
import { and, eq, inArray, ne, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { users, type User } from '../accounts';
import { notices } from '../updates';
import { lockCases, record, type CaseRow } from './case-log';
import { quotesAnyOf } from './quotes';
import { caseLog, cases, decisions, evidence, reportLinks, reports } from './tables';
import { FOOD_WARNING, foodWarningLink, tellReporters } from './tell';

const ACCOUNT_GONE = 'The account that you reported has been deleted.';

const among = (column: SQLWrapper, ids: string[]) => sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** Closes the cases about the leaver, and blanks all that they hold. Foreign keys take the evidence and decisions. */
async function eraseCasesAbout(work: Work, leaver: User, rows: CaseRow[]) {
  const { db } = work;
  const ids = rows.map(({ id }) => id);
  const others = await db
    .select({ id: decisions.id })
    .from(decisions)
    .where(and(among(decisions.caseId, ids), ne(decisions.subjectId, leaver.id)));
  for (const row of rows) {
    const appeals = row.appeals.filter(({ decisionId }) => others.some(({ id }) => id === decisionId));
    await record(work, row, { kind: 'erased', appeals });
    await db
      .update(cases)
      .set({ title: 'Deleted user', targetId: randomUUID(), ownerId: null })
      .where(eq(cases.id, row.id));
  }

  const against = eq(reports.accusedId, leaver.id);
  const unanswered = await db
    .update(reports)
    .set({ status: 'dismissed', closedAt: work.now })
    .where(and(against, eq(reports.status, 'open')))
    .returning();
  await db.update(reports).set({ text: '', outcome: ACCOUNT_GONE }).where(against);
  await tellReporters(work, unanswered, ACCOUNT_GONE);

  await db
    .update(caseLog)
    .set({
      text: '',
      event: sql`jsonb_set(jsonb_set(${caseLog.event}, '{flag}', '""', false), '{key}', '""', false)`,
    })
    .where(among(caseLog.caseId, ids));
  await db
    .update(notices)
    .set({ body: 'It was about a listing whose seller has since deleted their account.' })
    .where(
      and(
        eq(notices.kind, FOOD_WARNING),
        sql`${notices.link} = any(${sql.param(ids.map(foodWarningLink))}::text[])`,
      ),
    );
}

/** The leaver's name, and all that they wrote in their reports and in the threads that they reported. */
async function sayingsOf({ db }: Work, leaver: User) {
  const filed = await db
    .select({ text: reports.text, content: evidence.content })
    .from(reports)
    .leftJoin(evidence, eq(evidence.reportId, reports.id))
    .where(eq(reports.reporterId, leaver.id));
  const messages = filed.flatMap(({ content }) => (content?.kind === 'thread' ? content.messages : []));
  const written = [...filed, ...messages.filter(({ sender }) => sender?.id === leaver.id)].map(
    ({ text }) => text,
  );
  // A reply such as "no" is anyone's word.
  return [leaver.displayName, ...written.filter((text) => plainWords(text).length > 1 || text.length > 8)];
}

/**
 * Blanks staff's words that identify or quote the leaver. Names and quotations are sought only in cases that the
 * leaver had a part in, or anyone could wipe every note by taking a common word as a name and then leaving.
 */
async function eraseMentions(work: Work, leaver: User, touched: CaseRow[]) {
  const { db } = work;
  const ids = touched.map(({ id }) => id);
  const quotes = quotesAnyOf(await sayingsOf(work, leaver));
  const marks = [leaver.id, leaver.email, leaver.marketId ?? leaver.id];
  const identifies = (column: SQLWrapper) =>
    or(...marks.map((mark) => sql`strpos(lower(${column}), ${mark}) > 0`));

  const entries = await db
    .select()
    .from(caseLog)
    .where(and(among(caseLog.caseId, ids), ne(caseLog.text, '')));
  const quoting = entries.filter(({ text }) => quotes(text)).map(({ seq }) => seq);
  await db
    .update(caseLog)
    .set({ text: '' })
    .where(or(inArray(caseLog.seq, quoting), identifies(caseLog.text)));
  await db
    .update(caseLog)
    .set({ authorId: null, authorName: 'Deleted user', text: '' })
    .where(eq(caseLog.authorId, leaver.id));

  const made = await db.select().from(decisions).where(among(decisions.caseId, ids));
  const quoted = made.filter(({ reason }) => quotes(reason)).map(({ id }) => id);
  await db
    .update(decisions)
    .set({ reason: 'The reason named someone who has since deleted their account.' })
    .where(or(among(decisions.id, quoted), identifies(decisions.reason)));
}

/** The one thing that may change the staff log. */
export async function eraseNeighbor(work: Work, leaver: User) {
  const { db } = work;
  // Waits for a listing that is being posted, whose case must be erased too.
  await db.select({ id: users.id }).from(users).where(eq(users.id, leaver.id)).for('update');
  const partIn = await db
    .select()
    .from(reports)
    .where(
      or(
        eq(reports.reporterId, leaver.id),
        eq(reports.accusedId, leaver.id),
        inArray(
          reports.id,
          db
            .select({ id: reportLinks.reportId })
            .from(reportLinks)
            .where(eq(reportLinks.earlierUserId, leaver.id)),
        ),
      ),
    );
  const caseIds = partIn.map(({ caseId }) => caseId);
  const rows = await lockCases(work, or(eq(cases.ownerId, leaver.id), among(cases.id, caseIds)));
  const accusedIn = new Set(
    partIn.filter(({ accusedId }) => accusedId === leaver.id).map(({ caseId }) => caseId),
  );
  const isAbout = ({ id, ownerId }: CaseRow) => ownerId === leaver.id || accusedIn.has(id);
  const touched = rows.filter((row) => !isAbout(row));

  const voices = new Set(
    partIn.filter(({ reporterId }) => reporterId === leaver.id).map(({ voice }) => voice),
  );
  for (const row of touched) {
    const own = row.complaints.find(({ voice }) => voices.has(voice));
    if (own) await record(work, row, { kind: 'report_withdrawn', voice: own.voice });
  }

  await db.execute(sql`set local market.redacting = 'on'`);
  await eraseMentions(work, leaver, touched);
  if (touched.length < rows.length) await eraseCasesAbout(work, leaver, rows.filter(isAbout));
  await db.execute(sql`set local market.redacting = 'off'`);
}
