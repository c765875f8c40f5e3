import { and, eq, isNull, max } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import type { Work } from '../../platform/work';
import { accountSuspended, isSuspended, userById, users } from '../accounts';
import { decisions } from './tables';

/** An account is suspended until the last of its standing suspensions ends, so undoing one leaves the others. */
export async function applySuspensions(work: Work, userId: string) {
  const before = await userById(work, userId);
  const after = onlyRow(
    await work.db
      .select({ suspendedUntil: max(decisions.suspendedUntil) })
      .from(decisions)
      .where(and(eq(decisions.subjectId, userId), isNull(decisions.reversedAt))),
  );
  await work.db.update(users).set(after).where(eq(users.id, userId));
  if (isSuspended(after, work.now) && !isSuspended(before, work.now))
    await accountSuspended.raise(work, { userId });
}
