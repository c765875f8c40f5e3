import { onlyRow } from '../../platform/db/database';
import { emitToUsers } from '../../platform/realtime/rooms';
import type { Work } from '../../platform/work';
import { notices } from './tables';

export type Notice = Pick<
  typeof notices.$inferInsert,
  'userId' | 'aboutUserId' | 'kind' | 'title' | 'body' | 'link'
>;

/** Puts an update in one person's inbox, and alerts their open apps. */
export async function sendNotice(work: Work, notice: Notice) {
  const { id } = onlyRow(
    await work.db
      .insert(notices)
      .values({ ...notice, createdAt: work.now })
      .returning(),
  );
  const { userId, kind, title, body, link } = notice;
  emitToUsers(work, [userId], 'update.new', { id, kind, title, body, link });
}
