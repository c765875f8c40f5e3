import { addHours, addMinutes, max, subMinutes } from 'date-fns';
import { and, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import type { Mailer } from '../../platform/mail';
import { EVERY_MINUTE, SWEEP_BATCH, type Sweep } from '../../platform/sweeps';
import type { Work } from '../../platform/work';
import { isSuspended, users } from '../accounts';
import { unreadMessagesWanted } from './digest-lines';
import { digestMail, MOST_LINES } from './digest-mail';
import { readInbox } from './inbox';
import { alertSettings } from './tables';

/** Time for a batch of listings to finish, and for someone who has the app open to read it there. */
const SETTLE_MINUTES = 10;
/** After a look that found nothing, or a mail that failed. */
const LOOK_AGAIN_MINUTES = 15;
const PACE_HOURS = { hourly: 1, daily: 24 };

/** Putting off their next look is what keeps another server from taking them too. */
function claimDue({ db, now }: Work) {
  const due = db
    .select({ userId: alertSettings.userId })
    .from(alertSettings)
    .where(lte(alertSettings.digestDueAt, now))
    .limit(SWEEP_BATCH)
    .for('update', { skipLocked: true });
  return db
    .update(alertSettings)
    .set({ digestDueAt: addMinutes(now, LOOK_AGAIN_MINUTES) })
    .where(inArray(alertSettings.userId, due))
    .returning({ userId: alertSettings.userId });
}

async function mailDigest(work: Work, mailer: Mailer, userId: string) {
  const stillWanted = and(eq(alertSettings.userId, userId), isNotNull(alertSettings.digestDueAt));
  const [row] = await work.db
    .select({ choices: alertSettings, user: users })
    .from(alertSettings)
    .innerJoin(users, eq(users.id, alertSettings.userId))
    .where(stillWanted);
  if (!row) return;
  const { choices, user } = row;
  const reader = { id: userId, suspended: isSuspended(user, work.now) };
  const after = choices.mailedThrough;
  const within = { after, through: max([after, subMinutes(work.now, SETTLE_MINUTES)]) };

  const unread = choices.emailUpdates
    ? await readInbox(work, reader, { limit: 2 * MOST_LINES, unreadOnly: true, within })
    : [];
  const updates = unread
    .filter(({ stale }) => !stale)
    .map(({ title, body, link }) => ({ text: `${title}\n${body}`, link }));
  const conversations =
    choices.emailMessages && !reader.suspended
      ? (await unreadMessagesWanted.raise(work, { userId, ...within })).flat()
      : [];

  const hasNews = updates.length + conversations.length > 0;
  if (hasNews)
    await mailer.send(
      digestMail(work.settings.PUBLIC_URL, { ...choices, to: user.email, updates, conversations }),
    );
  await work.db
    .update(alertSettings)
    .set({
      mailedThrough: within.through,
      ...(hasNews && { digestDueAt: addHours(work.now, PACE_HOURS[choices.emailPace]) }),
    })
    .where(stillWanted);
}

/** Mail goes outside any transaction, and is marked done only once the mail server has it. */
export const mailDigests: Sweep = {
  name: 'email digests',
  schedule: EVERY_MINUTE,
  async run(work) {
    const { mailer, log } = work;
    if (!mailer) return;
    for (let due = await claimDue(work); due.length > 0; due = await claimDue(work)) {
      for (const { userId } of due) {
        await mailDigest(work, mailer, userId).catch((err: unknown) =>
          log.warn({ err }, 'A digest was not sent'),
        );
        // The embedded database answers without yielding, so let requests in.
        await new Promise(setImmediate);
      }
    }
  },
};
