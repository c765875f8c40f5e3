import { api, Email, NewPassword } from '@market/contract';
import { eq } from 'drizzle-orm';
import { createAccount, hashPassword, makeResetLink, userByEmail, users } from '../features/accounts';
import { deleteAccount } from '../features/deletion';
import { pauseSignUps } from '../features/operations';
import { checked } from '../platform/http/read-call';
import { OperatorError } from '../platform/settings';
import { transact, type Work } from '../platform/work';
import { backUp } from './backups';

// Every account has a ZIP. Staff never browse by theirs.
const STAFF_ZIP = '20001';

async function accountOf(work: Work, email: string) {
  const user = await userByEmail(work, checked(Email, email));
  if (!user) throw new OperatorError(`No account has the address ${email}.`);
  return user;
}

export const moderatorsOf = ({ db }: Work) =>
  db.select().from(users).where(eq(users.role, 'moderator')).orderBy(users.email);

/** What an operator can do whether or not a server is running. Each returns the text to print. */
export const tasks = {
  async addModerator(work: Work, address: string, password: string, name: string) {
    const email = checked(Email, address);
    if (await userByEmail(work, email))
      throw new OperatorError(`${email} already has an account. A moderator needs an address of their own.`);
    const displayName = checked(api.signUp.body.shape.displayName, name || email.split('@')[0]?.slice(0, 50));
    const passwordHash = await hashPassword(checked(NewPassword, password));
    await transact(work, (scope) =>
      createAccount(scope, { email, passwordHash, displayName, role: 'moderator', zip: STAFF_ZIP }),
    );
    return `${email} is now a moderator.`;
  },

  async listModerators(work: Work) {
    return (
      (await moderatorsOf(work)).map(({ email, displayName }) => `${email}\t${displayName}`).join('\n') ||
      'There are no moderators.'
    );
  },

  async removeModerator(work: Work, email: string) {
    const { id, role } = await accountOf(work, email);
    if (role !== 'moderator') throw new OperatorError(`${email} is not a moderator.`);
    await transact(work, (scope) => deleteAccount(scope, id));
    return `${email} is no longer a moderator.`;
  },

  resetLink: async (work: Work, email: string) => makeResetLink(work, (await accountOf(work, email)).id),

  async signUps(work: Work, change: string) {
    await pauseSignUps(work, change === 'pause');
    return change === 'pause' ? 'Sign-ups are paused.' : 'Sign-ups are open.';
  },

  async backup(work: Work, folder: string) {
    await backUp(work, folder);
    return `Backed up to ${folder}.`;
  },
};

export type TaskName = keyof typeof tasks;

export const performTask = (work: Work, name: TaskName, words: string[]) =>
  (tasks[name] as (work: Work, ...words: string[]) => Promise<string>)(work, ...words);
