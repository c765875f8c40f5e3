import { eq } from 'drizzle-orm';
import { forbidden } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { accountCreated } from '../accounts';
import { switches } from './tables';

const name = 'sign_ups_paused';

export const pauseSignUps = ({ db }: Work, paused: boolean) =>
  paused
    ? db.insert(switches).values({ name }).onConflictDoNothing()
    : db.delete(switches).where(eq(switches.name, name));

export const refusePausedSignUps = accountCreated.on(async ({ db }, { role }) => {
  if (role === 'neighbor' && (await db.$count(switches, eq(switches.name, name)))) {
    throw forbidden('sign_ups_paused', 'New accounts are paused for now. Try again later.');
  }
});
