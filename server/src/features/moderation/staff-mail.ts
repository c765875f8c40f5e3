import { addMinutes, formatDistanceStrict, subMinutes } from 'date-fns';
import { and, eq, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { EVERY_MINUTE, HOURLY, type Sweep } from '../../platform/sweeps';
import { beginWork, type Work } from '../../platform/work';
import { users } from '../accounts';
import { countCases } from './queue';
import { mayTake } from './recusal';
import { cases, moderators, threatAlerts } from './tables';

// Staff mail holds counts and links, and never a user's words.

const RETRY_MINUTES = 5;
/** Half an hour short, so that an hourly sweep keeps to the same hour each day. */
const DIGEST_MINUTES = 24 * 60 - 30;

/** Each alert is claimed before it is sent and deleted after, so a failure or a crash only delays it. */
async function sendThreatAlerts({ db, mailer, now, settings, log }: Work) {
  if (!mailer) return;
  const due = await db
    .update(threatAlerts)
    .set({ sendAt: addMinutes(now, RETRY_MINUTES) })
    .from(users)
    .where(and(eq(users.id, threatAlerts.moderatorId), lte(threatAlerts.sendAt, now)))
    .returning({ to: users.email, moderatorId: threatAlerts.moderatorId, caseId: threatAlerts.caseId });
  for (const { to, moderatorId, caseId } of due) {
    try {
      await mailer.send({
        to,
        subject: 'Urgent: a threat was reported',
        text: `A neighbor has reported a threat. Please review it now:\n\n${settings.PUBLIC_URL}/staff/cases/${caseId}\n`,
      });
      await db
        .delete(threatAlerts)
        .where(and(eq(threatAlerts.moderatorId, moderatorId), eq(threatAlerts.caseId, caseId)));
    } catch (err) {
      log.error({ err, caseId }, 'Mail about a threat failed, and will be tried again');
    }
  }
}

export async function alertStaffOfThreat(work: Work, caseId: string) {
  if (!work.mailer) return;
  const impartial = await work.db
    .select({ moderatorId: moderators.userId })
    .from(moderators)
    .innerJoin(cases, eq(cases.id, caseId))
    .where(mayTake(sql`${moderators.userId}`));
  if (impartial.length === 0) return;
  await work.db
    .insert(threatAlerts)
    .values(impartial.map(({ moderatorId }) => ({ moderatorId, caseId, sendAt: work.now })))
    .onConflictDoNothing();
  work.afterCommit((outer) => sendThreatAlerts(beginWork(outer)));
}

async function sendDigests(work: Work) {
  const { db, mailer, now, settings, log } = work;
  if (!mailer) return;
  const { counts, oldestOpenedAt } = await countCases(work);
  if (!oldestOpenedAt) return;
  const subject = `${counts.all} ${counts.all === 1 ? 'case is' : 'cases are'} waiting for review`;
  const text = [
    `Urgent: ${counts.urgent}`,
    `Reports: ${counts.reports}`,
    `Screenings: ${counts.screenings}`,
    `Appeals: ${counts.appeals}`,
    `Longest wait: ${formatDistanceStrict(oldestOpenedAt, now)}`,
    `\n${settings.PUBLIC_URL}/staff\n`,
  ].join('\n');

  const { userId, digestSentAt } = moderators;
  const due = await db
    .update(moderators)
    .set({ digestSentAt: now })
    .from(users)
    .where(
      and(eq(users.id, userId), or(isNull(digestSentAt), lt(digestSentAt, subMinutes(now, DIGEST_MINUTES)))),
    )
    .returning({ to: users.email, id: userId });
  for (const { to, id } of due) {
    try {
      await mailer.send({ to, subject, text });
    } catch (err) {
      log.error({ err }, 'The daily mail to a moderator failed, and will be tried again');
      await db.update(moderators).set({ digestSentAt: null }).where(eq(userId, id));
    }
  }
}

export const staffMailSweeps: Sweep[] = [
  { name: 'mail about threats', schedule: EVERY_MINUTE, run: sendThreatAlerts },
  { name: 'daily mail to staff', schedule: HOURLY, run: sendDigests },
];
