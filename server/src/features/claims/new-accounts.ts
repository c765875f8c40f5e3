import { CLAIM_LIMITS } from '@market/contract';
import { subHours } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { userById } from '../accounts';
import { cautiousSellers, claims } from './tables';

export const holdsNewAccounts = async ({ db }: Work, sellerId: string) =>
  (await db.$count(cautiousSellers, eq(cautiousSellers.userId, sellerId))) > 0;

/** Whether a request or an order from this sender should reach the seller without an alert. */
export async function isHeldBack(work: Work, sellerId: string, senderId: string) {
  if (!(await holdsNewAccounts(work, sellerId))) return false;
  const { createdAt } = await userById(work, senderId);
  return createdAt > subHours(work.now, CLAIM_LIMITS.newAccountDays * 24);
}

export async function setHoldNewAccounts({ db }: Work, userId: string, holdNewAccounts: boolean) {
  if (holdNewAccounts) {
    await db.insert(cautiousSellers).values({ userId }).onConflictDoNothing();
  } else {
    await db.delete(cautiousSellers).where(eq(cautiousSellers.userId, userId));
    await db
      .update(claims)
      .set({ held: false })
      .where(and(eq(claims.ownerId, userId), eq(claims.held, true)));
  }
  return { holdNewAccounts };
}
