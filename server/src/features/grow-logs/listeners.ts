import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { blockWouldEnd } from '../accounts';
import { claimApproved } from '../claims';
import { usesMedia } from '../media';
import { sendNotice } from '../updates';
import { logOpens } from './logs';
import { growEntries, growLogs } from './tables';

const inEntry = (key: SQL, shown = sql`true`) =>
  sql`exists (select from ${growEntries} join ${growLogs} on ${growLogs.id} = ${growEntries.logId}
    where ${growEntries.photos} @> array[${key}] and ${shown})`;

const growsFor = (growerId: string, ownerId: string) =>
  and(eq(growLogs.growerId, growerId), eq(growLogs.ownerId, ownerId));

export const listeners = [
  claimApproved.on(async (work, { claim: { requesterId, ownerId }, listing }) => {
    if (listing.type !== 'plot') return;
    const [log] = await work.db
      .insert(growLogs)
      .values({ plotListingId: listing.id, growerId: requesterId, ownerId, createdAt: work.now })
      .onConflictDoNothing()
      .returning();
    if (!log) return;
    await sendNotice(work, {
      userId: requesterId,
      aboutUserId: ownerId,
      kind: 'claim',
      title: 'Your Grow Log is open',
      body: "Log each stage for the plot's owner to see.",
      link: `/grow-logs/${log.id}`,
    });
  }),

  usesMedia({
    holds: (key) => inEntry(key),
    shows: (key, viewer, { now }) => inEntry(key, logOpens(viewer.id, now)),
  }),

  blockWouldEnd.on(async ({ db }, { blockerId, blockedId }) => {
    const shared = await db.$count(
      growLogs,
      or(growsFor(blockerId, blockedId), growsFor(blockedId, blockerId)),
    );
    return shared ? ['The Grow Log you share, until you unblock them'] : [];
  }),
];
