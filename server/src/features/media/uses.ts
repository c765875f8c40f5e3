import { addDays } from 'date-fns';
import { and, eq, inArray, lte, not, or, sql, type SQL } from 'drizzle-orm';
import { found, invalid } from '../../platform/http/refusals';
import { defineSignal } from '../../platform/signals';
import { HOURLY, inBatches, SWEEP_BATCH, type Sweep } from '../../platform/sweeps';
import type { Viewer, Work } from '../../platform/work';
import { discardMedia, UNUSED_UPLOAD_DAYS } from './storage';
import { media } from './tables';

/** How a feature uses stored files. Both return a condition on `key`, a uuid expression. */
interface MediaUse {
  /** It still needs the file, so the sweep must leave it. */
  holds(key: SQL, work: Work): SQL;
  /** It lets this viewer, who is not the file's owner, fetch it. */
  shows?(key: SQL, viewer: Viewer, work: Work): SQL | undefined;
}

const mediaUses = defineSignal<void, MediaUse>();
export const usesMedia = (use: MediaUse) => mediaUses.on(() => use);

export async function visibleMedia(work: Work, viewer: Viewer, key: string) {
  const uses = viewer.suspended ? [] : await mediaUses.raise(work);
  const grants = uses.map((use) => use.shows?.(sql`${key}::uuid`, viewer, work));
  const [file] = await work.db
    .select()
    .from(media)
    .where(and(eq(media.key, key), not(media.sealed), or(eq(media.ownerId, viewer.id), ...grants)));
  return found(file, 'photo');
}

/** Refuses keys that are not this user's own photos, and keeps the sweep off them until the commit. */
export async function requireOwnPhotos(work: Work, ownerId: string, keys: string[], field = 'photos') {
  if (keys.length === 0) return [];
  const own = await work.db
    .select()
    .from(media)
    .where(
      and(
        inArray(media.key, keys),
        eq(media.ownerId, ownerId),
        eq(media.contentType, 'image/jpeg'),
        not(media.sealed),
      ),
    )
    .for('key share');
  if (own.length < new Set(keys).size)
    throw invalid({ [field]: 'A photo is no longer on the server. Add it again' });
  return own;
}

export const sweepUnusedUploads: Sweep = {
  name: 'unused uploads',
  schedule: HOURLY,
  run: inBatches(async (work) => {
    const due = await work.db
      .select({ key: media.key })
      .from(media)
      .where(lte(media.checkAt, work.now))
      .limit(SWEEP_BATCH)
      .for('update', { skipLocked: true });
    const batch = inArray(
      media.key,
      due.map(({ key }) => key),
    );
    const held = (await mediaUses.raise(work)).map((use) => use.holds(sql`${media.key}`, work));
    await discardMedia(work, sql`${batch} and not ${or(sql`${media.sealed}`, ...held)}`);
    await work.db
      .update(media)
      .set({ checkAt: addDays(work.now, UNUSED_UPLOAD_DAYS) })
      .where(batch);
    return due.length;
  }),
};
