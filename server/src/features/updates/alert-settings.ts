import type { api, Received } from '@market/contract';
import { addHours } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { limitAttempts } from '../../platform/http/rate-limits';
import { conflict, invalid } from '../../platform/http/refusals';
import { newToken, sha256 } from '../../platform/secrets';
import type { Work } from '../../platform/work';
import { userById } from '../accounts';
import { refreshInboxes } from './inbox';
import { alertSettings } from './tables';

export type AlertSettingsRow = typeof alertSettings.$inferSelect;
type Choices = Received<typeof api.updateAlertSettings>['body'];

const UNTOUCHED = { alertsOn: true, emailUpdates: false, emailMessages: false, emailPace: 'daily' } as const;

function emailState({ mailer, now }: Work, row: AlertSettingsRow | undefined) {
  if (!mailer) return 'unavailable' as const;
  if (row?.emailConfirmed) return 'confirmed' as const;
  return row?.confirmBy && row.confirmBy > now ? ('link_sent' as const) : ('unconfirmed' as const);
}

export async function settingsOf(work: Work, userId: string) {
  const [row] = await work.db.select().from(alertSettings).where(eq(alertSettings.userId, userId));
  return { ...(row ?? UNTOUCHED), email: emailState(work, row) };
}

const store = async (work: Work, userId: string, changes: Partial<AlertSettingsRow>) =>
  onlyRow(
    await work.db
      .insert(alertSettings)
      .values({ userId, unsubscribeToken: newToken(), mailedThrough: work.now, ...changes })
      .onConflictDoUpdate({ target: alertSettings.userId, set: { userId, ...changes } })
      .returning(),
  );

export async function chooseAlerts(work: Work, userId: string, choices: Choices) {
  const row = await store(work, userId, choices);
  if ((choices.emailUpdates || choices.emailMessages) && emailState(work, row) !== 'confirmed')
    throw work.mailer ? conflict('email_unconfirmed', 'Confirm your email address first.') : noMail();

  const mails = row.alertsOn && (row.emailUpdates || row.emailMessages);
  if (!mails) await store(work, userId, { digestDueAt: null });
  else if (!row.digestDueAt) await store(work, userId, { digestDueAt: work.now, mailedThrough: work.now });
  else if (choices.emailPace === 'hourly')
    await store(work, userId, { digestDueAt: addHours(row.mailedThrough, 1) });
  refreshInboxes(work, [userId]);
  return settingsOf(work, userId);
}

const noMail = () => conflict('no_mail', 'This marketplace does not send email.');

/** Runs before the transaction, so that the user hears when the mail server turns it down. Returns the link's token. */
export async function mailConfirmation(work: Work, userId: string) {
  if (!work.mailer) throw noMail();
  await limitAttempts(work, `confirm email ${userId}`, { limit: 5, minutes: 60 });
  const token = newToken();
  const link = `${work.settings.PUBLIC_URL}/email/confirm?token=${token}`;
  await work.mailer
    .send({
      to: (await userById(work, userId)).email,
      subject: 'Confirm your email for Neighborhood Marketplace',
      text: `Open this link within a day to confirm your address:\n\n${link}\n\nIf you did not ask for it, ignore this email and you will get no more.`,
    })
    .catch((err: unknown) => {
      work.log.warn({ err }, 'A confirmation email was not sent');
      throw conflict('mail_failed', 'The email could not be sent. Try again later.');
    });
  return token;
}

export async function awaitConfirmation(work: Work, userId: string, token: string) {
  await store(work, userId, { confirmTokenHash: sha256(token), confirmBy: addHours(work.now, 24) });
  return settingsOf(work, userId);
}

async function changeByLink(work: Work, link: ReturnType<typeof and>, changes: Partial<AlertSettingsRow>) {
  const [row] = await work.db.update(alertSettings).set(changes).where(link).returning();
  if (!row) throw invalid({ token: 'This link is no longer valid. Manage your email in Settings' });
  refreshInboxes(work, [row.userId]);
}

export const confirmEmail = (work: Work, token: string) =>
  changeByLink(
    work,
    and(eq(alertSettings.confirmTokenHash, sha256(token)), gt(alertSettings.confirmBy, work.now)),
    {
      emailConfirmed: true,
    },
  );

export const unsubscribe = (work: Work, token: string) =>
  changeByLink(work, eq(alertSettings.unsubscribeToken, token), {
    emailUpdates: false,
    emailMessages: false,
    digestDueAt: null,
  });
