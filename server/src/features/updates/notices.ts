import { subDays } from 'date-fns';
import { and, desc, eq, inArray, isNull, lt, not, or, sql } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { emitToUsers } from '../../platform/realtime/rooms';
import { HOURLY, type Sweep } from '../../platform/sweeps';
import type { Work } from '../../platform/work';
import { accountSuspended, inGoodStanding, notBlocked, users } from '../accounts';
import { listingOnOffer, listings } from '../listings';
import { inQueryRange, type UpdateSource } from './sources';
import { notices } from './tables';

const KEPT_DAYS = 180;

export type Notice = Pick<
  typeof notices.$inferInsert,
  'userId' | 'aboutUserId' | 'listingId' | 'kind' | 'title' | 'body' | 'link'
>;

/** Puts an update in one person's inbox, and alerts their open apps. Across a block it does nothing. */
export async function sendNotice(work: Work, notice: Notice) {
  const { userId, aboutUserId, kind, title, body, link } = notice;
  if (
    aboutUserId &&
    !(await work.db.$count(users, and(eq(users.id, aboutUserId), notBlocked(userId, users.id))))
  )
    return;
  const { id } = onlyRow(
    await work.db
      .insert(notices)
      .values({ ...notice, createdAt: work.now })
      .returning(),
  );
  emitToUsers(work, [userId], 'update.new', { id, kind, title, body, link });
}

export const noticeSource: UpdateSource = {
  async list({ db, now }, reader, query) {
    const rows = await db
      .select({ notice: notices, marketId: listings.marketId, photos: listings.photos })
      .from(notices)
      .leftJoin(listings, eq(listings.id, notices.listingId))
      .where(
        and(
          eq(notices.userId, reader.id),
          or(isNull(notices.aboutUserId), notBlocked(reader.id, notices.aboutUserId)),
          or(not(notices.predatesSuspension), inGoodStanding(notices.aboutUserId, now)),
          or(isNull(notices.listingId), reader.suspended ? sql`false` : listingOnOffer(reader.id, now)),
          query.unreadOnly ? isNull(notices.readAt) : undefined,
          inQueryRange(query, notices.createdAt, notices.id),
        ),
      )
      .orderBy(desc(notices.createdAt), desc(notices.id))
      .limit(query.limit);
    return rows.map(({ notice, marketId, photos }) => ({
      ...notice,
      read: notice.readAt !== null,
      stale: false,
      marketId,
      dropId: null,
      listingCount: notice.listingId ? 1 : 0,
      listingIds: notice.listingId ? [notice.listingId] : [],
      photo: photos?.[0] ?? null,
    }));
  },

  markRead: ({ db, now }, reader, ids) =>
    db
      .update(notices)
      .set({ readAt: now })
      .where(and(eq(notices.userId, reader.id), isNull(notices.readAt), ids && inArray(notices.id, ids))),
};

/** Runs before the features above tell people what the suspension ended, so that those notices show. */
export const hideNoticesOfSuspended = accountSuspended.on(({ db }, { userId }) =>
  db.update(notices).set({ predatesSuspension: true }).where(eq(notices.aboutUserId, userId)),
);

export const forgetOldNotices: Sweep = {
  name: 'old personal updates',
  schedule: HOURLY,
  run: ({ db, now }) => db.delete(notices).where(lt(notices.createdAt, subDays(now, KEPT_DAYS))),
};
