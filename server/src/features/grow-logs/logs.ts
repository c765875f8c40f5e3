import { and, desc, eq, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { latestDayFirst } from '../../platform/db/by-day';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { found } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { personVisible, users } from '../accounts';
import { goods } from '../drafts';
import { listings } from '../listings';
import { growEntries, growLogs } from './tables';

const PAGE_SIZE = 30;
const { growerId, ownerId } = growLogs;
const [grower, owner] = [alias(users, 'grower'), alias(users, 'owner')];
const latestFirst = latestDayFirst(growEntries).order;

/** Only its two people see a log, and neither does while a block or a suspension stands between them. */
export const logOpens = (viewerId: string, now: Date) =>
  or(
    and(eq(growerId, viewerId), or(isNull(ownerId), personVisible(viewerId, ownerId, now))),
    and(eq(ownerId, viewerId), personVisible(viewerId, growerId, now)),
  );

async function logsSeenBy(work: Work, viewerId: string, where: SQL | undefined) {
  const logs = await work.db
    .select({
      id: growLogs.id,
      plotListingId: growLogs.plotListingId,
      plotTitle: sql<string>`coalesce(${listings.title}, 'Garden plot')`,
      growerId,
      ownerId,
      grower: { id: grower.id, displayName: grower.displayName },
      owner: { id: owner.id, displayName: owner.displayName },
      createdAt: growLogs.createdAt,
    })
    .from(growLogs)
    .innerJoin(grower, eq(grower.id, growerId))
    .leftJoin(owner, eq(owner.id, ownerId))
    // A title that review has held back stays hidden here too.
    .leftJoin(
      listings,
      and(
        eq(listings.id, growLogs.plotListingId),
        inArray(listings.status, ['active', 'sold_out', 'expired']),
      ),
    )
    .where(and(logOpens(viewerId, work.now), where))
    .orderBy(desc(growLogs.createdAt), desc(growLogs.id))
    .limit(PAGE_SIZE + 1);
  const latest = await work.db
    .selectDistinctOn([growEntries.logId])
    .from(growEntries)
    .where(
      inArray(
        growEntries.logId,
        logs.map(({ id }) => id),
      ),
    )
    .orderBy(growEntries.logId, ...latestFirst);
  return logs.map((log) => ({ ...log, latest: latest.find(({ logId }) => logId === log.id) ?? null }));
}

export async function listLogs(work: Work, viewerId: string, cursor?: string) {
  const after = readCursor(cursor, TimeAndId);
  const where = after && sql`(${growLogs.createdAt}, ${growLogs.id}) < (${after[0]}, ${after[1]})`;
  return pageFrom(await logsSeenBy(work, viewerId, where), PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

export const logById = async (work: Work, viewerId: string, id: string) =>
  found((await logsSeenBy(work, viewerId, eq(growLogs.id, id)))[0], 'Grow Log');

/** The crop last named, with its latest photos. Notes were written in private, so they stay out. */
export async function harvestOf(work: Work, logId: string) {
  const latestWhere = async (...where: (SQL | undefined)[]) =>
    (
      await work.db
        .select()
        .from(growEntries)
        .where(and(eq(growEntries.logId, logId), ...where))
        .orderBy(...latestFirst)
        .limit(1)
    )[0];

  const title = (await latestWhere(ne(growEntries.crop, '')))?.crop ?? '';
  const pictured = await latestWhere(
    inArray(growEntries.crop, [title, '']),
    sql`cardinality(${growEntries.photos}) > 0`,
  );
  const item = goods.of(work).namedIn(title);
  return {
    title,
    description: item?.description ?? '',
    categoryId: item?.categoryId ?? 'vegetables',
    photos: pictured?.photos ?? [],
  };
}
