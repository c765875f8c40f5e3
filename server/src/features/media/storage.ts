import { randomUUID } from 'node:crypto';
import { addDays, addHours } from 'date-fns';
import { eq, inArray, lte, type SQL } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { found } from '../../platform/http/refusals';
import { SWEEP_BATCH } from '../../platform/sweeps';
import type { Services, Work } from '../../platform/work';
import { cleanPhoto, contentTypeOf } from './clean-photo';
import { fileRemovals, media } from './tables';

export type PhotoSize = 'detail' | 'feed';
export type StagedFile = Pick<
  typeof media.$inferSelect,
  'key' | 'contentType' | 'width' | 'height' | 'placeholder'
>;

/** Long enough for a post that waits in a phone's outbox. */
export const UNUSED_UPLOAD_DAYS = 30;

const fileName = (key: string, size: PhotoSize) => `${key}.${size}`;
export const fileNamesOf = (key: string) => [fileName(key, 'detail'), fileName(key, 'feed')];

async function stage(work: Work, sizes: Partial<Record<PhotoSize, Buffer>>) {
  const key = randomUUID();
  await work.db.insert(fileRemovals).values({ key, dueAt: addHours(work.now, 1) });
  await Promise.all(
    Object.entries(sizes).map(([size, content]) => work.files.put(fileName(key, size as PhotoSize), content)),
  );
  return key;
}

/** The slow half of storing a photo, outside a transaction. Its files are swept unless `keepFile` follows. */
export async function stagePhoto(work: Work, file: Buffer): Promise<StagedFile> {
  const { detail, feed, ...facts } = await cleanPhoto(work, file);
  return { key: await stage(work, { detail, feed }), contentType: 'image/jpeg', ...facts };
}

export async function stagePhotoOrPdf(work: Work, file: Buffer): Promise<StagedFile> {
  if ((await contentTypeOf(file)) !== 'application/pdf') return stagePhoto(work, file);
  return {
    key: await stage(work, { detail: file }),
    contentType: 'application/pdf',
    width: 0,
    height: 0,
    placeholder: '',
  };
}

export async function keepFile(work: Work, ownerId: string, staged: StagedFile) {
  await work.db.delete(fileRemovals).where(eq(fileRemovals.key, staged.key));
  const times = { createdAt: work.now, checkAt: addDays(work.now, UNUSED_UPLOAD_DAYS) };
  return onlyRow(
    await work.db
      .insert(media)
      .values({ ...staged, ownerId, ...times })
      .returning(),
  );
}

/** Checks nobody's right to it. */
export const readStoredFile = async ({ files }: Services, key: string, size: PhotoSize) =>
  found(await files.get(fileName(key, size)), 'photo');

/** Drops records now; their files follow in `removeDueFiles`. */
export async function discardMedia(work: Work, which: SQL) {
  const gone = await work.db.delete(media).where(which).returning({ key: media.key });
  for (let at = 0; at < gone.length; at += 10_000) {
    await work.db
      .insert(fileRemovals)
      .values(gone.slice(at, at + 10_000).map(({ key }) => ({ key, dueAt: work.now })));
  }
}

/** Removing a file twice is harmless, so this holds no lock or transaction while it waits on the store. */
export async function removeDueFiles({ db, files, clock }: Services) {
  for (;;) {
    const due = await db
      .select()
      .from(fileRemovals)
      .where(lte(fileRemovals.dueAt, clock()))
      .limit(SWEEP_BATCH);
    if (due.length === 0) return;
    await Promise.all(due.flatMap(({ key }) => fileNamesOf(key).map(files.remove)));
    await db.delete(fileRemovals).where(
      inArray(
        fileRemovals.key,
        due.map(({ key }) => key),
      ),
    );
  }
}
