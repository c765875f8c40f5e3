import type { NewGrowEntry } from '@market/contract';
import { and, eq } from 'drizzle-orm';
import { latestDayFirst } from '../../platform/db/by-day';
import { onlyRow } from '../../platform/db/database';
import { forbidden, found } from '../../platform/http/refusals';
import type { Viewer, Work } from '../../platform/work';
import { requireReachable } from '../accounts';
import { requireOwnPhotos } from '../media';
import { localDay } from '../places';
import { logById } from './logs';
import { growEntries } from './tables';

export async function listEntries(work: Work, viewerId: string, logId: string, cursor?: string) {
  await logById(work, viewerId, logId);
  const page = latestDayFirst(growEntries, cursor);
  const rows = await work.db
    .select()
    .from(growEntries)
    .where(and(eq(growEntries.logId, logId), page.where))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows);
}

async function requireGrower(work: Work, userId: string, logId: string) {
  const { growerId, ownerId } = await logById(work, userId, logId);
  if (growerId !== userId) throw forbidden('not_grower', 'Only the grower can change this log.');
  if (ownerId) await requireReachable(work, userId, ownerId, 'Grow Log');
}

export async function addEntry(work: Work, grower: Viewer, logId: string, fields: NewGrowEntry) {
  const { stage, crop = '', note = '', date = localDay(grower.zip, work.now) } = fields;
  const photos = [...new Set(fields.photos)];
  await requireGrower(work, grower.id, logId);
  await requireOwnPhotos(work, grower.id, photos);
  return onlyRow(
    await work.db
      .insert(growEntries)
      .values({ logId, stage, crop, note, photos, date, createdAt: work.now })
      .returning(),
  );
}

export async function deleteEntry(work: Work, growerId: string, logId: string, entryId: string) {
  await requireGrower(work, growerId, logId);
  const [entry] = await work.db
    .delete(growEntries)
    .where(and(eq(growEntries.logId, logId), eq(growEntries.id, entryId)))
    .returning();
  found(entry, 'entry');
}
