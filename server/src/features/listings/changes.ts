import { and, eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { found } from '../../platform/http/refusals';
import { emitToUsers } from '../../platform/realtime/rooms';
import { defineSignal } from '../../platform/signals';
import type { Work } from '../../platform/work';
import { afterStep, statusAt, type LifeStep } from './life-cycle';
import { listingColumns, type ListingRow } from './row';
import { learnWords, releaseWords, searchVector, searchableWords } from './search-words';
import { listings } from './tables';

export type ListingCause = LifeStep['kind'] | 'post' | 'edit';

/** `before` is null for a new listing. It first goes live when `publishedAt` turns from null. */
export const listingChanged = defineSignal<{
  before: ListingRow | null;
  after: ListingRow;
  cause: ListingCause;
}>();

/** Raised just before its owner deletes it, but not for an account's deletion. */
export const listingDeleting = defineSignal<ListingRow>();

/** Lock several in the order of their ids. */
export async function lockListing(work: Work, id: string, ownerId?: string): Promise<ListingRow> {
  const [row] = await work.db
    .select(listingColumns)
    .from(listings)
    .where(and(eq(listings.id, id), ownerId ? eq(listings.ownerId, ownerId) : undefined))
    .for('no key update');
  return found(row, 'listing');
}

/** Every write of a listing passes through here. */
export async function saveListing(
  work: Work,
  before: ListingRow | null,
  next: ListingRow,
  cause: ListingCause,
) {
  if (before && isDeepStrictEqual(before, next)) return before;
  const after = { ...next, version: (before?.version ?? 0) + 1 };
  const words = searchableWords(after);
  const reworded = !before || !isDeepStrictEqual(words, searchableWords(before));

  if (before) {
    await work.db
      .update(listings)
      .set({ ...after, ...(reworded && { search: searchVector(words) }) })
      .where(eq(listings.id, after.id));
    if (reworded) await releaseWords(work, [after.id]);
  } else {
    await work.db.insert(listings).values({ ...after, search: searchVector(words) });
  }
  if (reworded) await learnWords(work, after.id, words);

  if (before?.status !== after.status)
    emitToUsers(work, [after.ownerId], 'listing.status', { id: after.id, status: after.status });
  await listingChanged.raise(work, { before, after, cause });
  return after;
}

/** Takes one step of the life cycle. Pass `ownerId` when the owner asks, so that another's listing is a 404. */
export async function stepListing(work: Work, id: string, step: LifeStep, ownerId?: string) {
  const before = await lockListing(work, id, ownerId);
  return saveListing(
    work,
    before,
    afterStep({ ...before, status: statusAt(before, work.now) }, step, work.now),
    step.kind,
  );
}

export async function deleteListing(work: Work, ownerId: string, id: string) {
  await listingDeleting.raise(work, await lockListing(work, id, ownerId));
  await work.db.delete(listings).where(eq(listings.id, id));
  await releaseWords(work, [id]);
  emitToUsers(work, [ownerId], 'listing.status', { id, status: 'removed' });
}

export async function deleteListingsOf(work: Work, ownerId: string) {
  const gone = await work.db
    .delete(listings)
    .where(eq(listings.ownerId, ownerId))
    .returning({ id: listings.id });
  await releaseWords(
    work,
    gone.map(({ id }) => id),
  );
}
