import { eq } from 'drizzle-orm';
import { forgetReplies } from '../../platform/http/idempotency';
import { found } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { accountLeaving, endSessions, users } from '../accounts';
import { deleteListingsOf } from '../listings';
import { discardMedia, media, removeDueFiles } from '../media';

/** One transaction. Foreign keys take every record that the steps here and the listeners do not. */
export async function deleteAccount(work: Work, userId: string) {
  // The strongest lock, so that no record that points at the account can be added meanwhile.
  const [locked] = await work.db.select().from(users).where(eq(users.id, userId)).for('update');
  const user = found(locked, 'account');
  await accountLeaving.raise(work, user);
  await deleteListingsOf(work, userId);
  await discardMedia(work, eq(media.ownerId, userId));
  await forgetReplies(work, userId, user.marketId ? [user.marketId] : []);
  await endSessions(work, userId);
  await work.db.delete(users).where(eq(users.id, userId));
  work.afterCommit(removeDueFiles);
}
