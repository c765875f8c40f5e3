import type { CategoryId } from '@market/contract';
import { subHours } from 'date-fns';
import { and, arrayOverlaps, desc, eq, inArray, lt, not } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { invalid } from '../../platform/http/refusals';
import { HOURLY, inBatches, SWEEP_BATCH, type Sweep } from '../../platform/sweeps';
import type { Work } from '../../platform/work';
import { keepFile, type StagedFile } from '../media';
import { stepListing } from './changes';
import { listings, permits } from './tables';

/** A permit lasts through its last day in every US time zone. */
const earliestUsDay = (now: Date) => subHours(now, 11).toISOString().slice(0, 10);

export const permitExpired = ({ expiresOn }: { expiresOn?: string | null }, now: Date) =>
  Boolean(expiresOn && expiresOn < earliestUsDay(now));

export async function addPermit(
  work: Work,
  ownerId: string,
  staged: StagedFile,
  { categoryId, expiresOn }: { categoryId: CategoryId; expiresOn?: string },
) {
  if (permitExpired({ expiresOn }, work.now)) throw invalid({ expiresOn: 'That permit has already expired' });
  const { key, contentType } = await keepFile(work, ownerId, staged);
  const permit = {
    ownerId,
    fileKey: key,
    contentType,
    categoryId,
    expiresOn: expiresOn || null,
    createdAt: work.now,
  };
  return onlyRow(await work.db.insert(permits).values(permit).returning());
}

export const permitsOf = (work: Work, ownerId: string) =>
  work.db
    .select()
    .from(permits)
    .where(eq(permits.ownerId, ownerId))
    .orderBy(desc(permits.createdAt))
    .limit(200);

export async function requireOwnPermits(work: Work, ownerId: string, ids: string[]) {
  if (ids.length === 0) return;
  const own = await work.db
    .select()
    .from(permits)
    .where(and(inArray(permits.id, ids), eq(permits.ownerId, ownerId)));
  if (own.length < ids.length) throw invalid({ permitIds: 'Choose one of your own permits' });
  if (own.some((permit) => permitExpired(permit, work.now))) {
    throw invalid({ permitIds: 'That permit has expired. Upload the new one' });
  }
}

export const recallLapsedPermits: Sweep = {
  name: 'lapsed permits',
  schedule: HOURLY,
  run: inBatches(async (work) => {
    const lapsed = await work.db
      .select()
      .from(permits)
      .where(and(not(permits.lapsed), lt(permits.expiresOn, earliestUsDay(work.now))))
      .limit(SWEEP_BATCH)
      .for('update', { skipLocked: true });
    for (const { id, ownerId, expiresOn } of lapsed) {
      await work.db.update(permits).set({ lapsed: true }).where(eq(permits.id, id));
      const covered = await work.db
        .select({ id: listings.id })
        .from(listings)
        .where(
          and(
            eq(listings.ownerId, ownerId),
            arrayOverlaps(listings.permitIds, [id]),
            inArray(listings.status, ['active', 'sold_out', 'expired']),
          ),
        )
        .for('no key update');
      for (const listing of covered)
        await stepListing(work, listing.id, {
          kind: 'recall',
          reason: `Its permit expired on ${expiresOn}.`,
        });
    }
    return lapsed.length;
  }),
};
