import { hash, verify } from '@node-rs/argon2';
import { addHours } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { forgetAttempts, limitAttempts } from '../../platform/http/rate-limits';
import { conflict, invalid, Refused } from '../../platform/http/refusals';
import { newToken, sha256 } from '../../platform/secrets';
import type { Work } from '../../platform/work';
import { endSessions } from './sessions';
import type { User } from './signals';
import { passwordResets, users } from './tables';

/** Argon2id. Normalized, since keyboards compose accents differently. */
export const hashPassword = (password: string) => hash(password.normalize('NFKC'));

export async function userByEmail(work: Work, email: string): Promise<User | undefined> {
  const [user] = await work.db.select().from(users).where(eq(users.email, email));
  return user;
}

/** The user whom these credentials prove, if any. Runs outside a transaction, so that failures count. */
export async function proveCredentials(work: Work, email: string, password: string, ip: string) {
  // The tight limit is per address, so that a stranger cannot lock the owner out with a few guesses.
  const keys = { here: `sign-in ${email} ${ip}`, anywhere: `sign-in ${email}` };
  await limitAttempts(work, keys.here, { limit: 10, minutes: 15 });
  await limitAttempts(work, keys.anywhere, { limit: 100, minutes: 15 });

  const user = await userByEmail(work, email);
  // An unknown address takes as long as a wrong password.
  if (!user) return void (await hashPassword(password));
  if (!(await verify(user.passwordHash, password.normalize('NFKC')))) return undefined;
  await forgetAttempts(work, keys.here);
  await forgetAttempts(work, keys.anywhere);
  return user;
}

export const wrongCredentials = () =>
  new Refused(401, 'wrong_credentials', 'That email and password do not match.');

export async function setPassword(work: Work, userId: string, passwordHash: string, keptSessionId?: string) {
  const user = onlyRow(
    await work.db.update(users).set({ passwordHash }).where(eq(users.id, userId)).returning(),
  );
  await work.db.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await endSessions(work, userId, { except: keptSessionId });
  return user;
}

/** A link that works once, within an hour. */
export async function makeResetLink(work: Work, userId: string) {
  const token = newToken();
  const reset = { tokenHash: sha256(token), expiresAt: addHours(work.now, 1) };
  await work.db
    .insert(passwordResets)
    .values({ userId, ...reset })
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
  return `${work.settings.PUBLIC_URL}/reset-password?token=${token}`;
}

export async function mailResetLink(work: Work, email: string) {
  const { mailer, settings } = work;
  if (!mailer) {
    const operator = settings.OPERATOR_CONTACT ?? 'the people who run it';
    throw conflict('no_mail', `This marketplace cannot send email. Ask for a reset link from ${operator}.`);
  }
  await limitAttempts(work, `reset ${email}`, { limit: 5, minutes: 60 });
  const user = await userByEmail(work, email);
  if (!user) return;
  const link = await makeResetLink(work, user.id);
  const text = `Open this link within an hour to choose a new password:\n\n${link}\n\nIf you did not ask for it, ignore this email.`;
  work.afterCommit(() =>
    mailer.send({ to: email, subject: 'Reset your Neighborhood Marketplace password', text }),
  );
}

export async function redeemResetToken(work: Work, token: string) {
  const [reset] = await work.db
    .delete(passwordResets)
    .where(and(eq(passwordResets.tokenHash, sha256(token)), gt(passwordResets.expiresAt, work.now)))
    .returning();
  if (!reset) throw invalid({ token: 'This link has expired or was already used. Ask for a new one' });
  return reset.userId;
}
