import { subDays } from 'date-fns';
import { and, asc, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { onlyRow } from '../../platform/db/database';
import { conflict, found, notFound } from '../../platform/http/refusals';
import { HOURLY, type Sweep } from '../../platform/sweeps';
import type { Work } from '../../platform/work';
import { usesMedia } from '../media';
import { drafts, type DraftRow, type NewDraft } from './tables';

const PAGE_SIZE = 100;
const CLOSED_DRAFT_DAYS = 180;

export const insertDraft = async (work: Work, draft: NewDraft) =>
  onlyRow(
    await work.db
      .insert(drafts)
      .values({ createdAt: work.now, ...draft })
      .returning(),
  );

export const updateDraft = async (work: Work, id: string, changes: Partial<NewDraft>) =>
  onlyRow(await work.db.update(drafts).set(changes).where(eq(drafts.id, id)).returning());

const ownDrafts = (work: Work, ownerId: string, ids: string[]) =>
  work.db
    .select()
    .from(drafts)
    .where(and(inArray(drafts.id, ids), eq(drafts.ownerId, ownerId)))
    .orderBy(asc(drafts.id));

export const ownDraft = async (work: Work, ownerId: string, id: string) =>
  found((await ownDrafts(work, ownerId, [id]))[0], 'draft');

export async function lockDrafts(work: Work, ownerId: string, ids: string[]) {
  const rows = await ownDrafts(work, ownerId, ids).for('update');
  if (rows.length < new Set(ids).size) throw notFound('draft');
  return rows;
}

export const lockDraft = async (work: Work, ownerId: string, id: string) =>
  onlyRow(await lockDrafts(work, ownerId, [id]));

export function requireOpen(draft: DraftRow) {
  if (draft.status !== 'open')
    throw conflict(`draft_${draft.status}`, `This draft was already ${draft.status}.`);
  return draft;
}

/** Discards a draft, or brings it back. Doing either twice is harmless. */
export async function setDraftStatus(work: Work, ownerId: string, id: string, status: 'open' | 'discarded') {
  const draft = await lockDraft(work, ownerId, id);
  if (draft.status === 'published') requireOpen(draft);
  return updateDraft(work, id, { status });
}

export const isOpenDraftOf = (ownerId: string) => and(eq(drafts.ownerId, ownerId), eq(drafts.status, 'open'));

export async function openDrafts(work: Work, ownerId: string, cursor?: string) {
  const after = readCursor(cursor, TimeAndId);
  const rows = await work.db
    .select()
    .from(drafts)
    .where(
      and(
        isOpenDraftOf(ownerId),
        after && sql`(${drafts.createdAt}, ${drafts.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(drafts.createdAt), desc(drafts.id))
    .limit(PAGE_SIZE + 1);
  return pageFrom(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

/** A discarded draft keeps its photos too, since Undo can bring it back. */
export const holdDraftPhotos = usesMedia({
  holds: (key) =>
    sql`exists (select from ${drafts} where ${drafts.status} <> 'published' and (${drafts.sourcePhotoKey} = ${key} or ${drafts.photos} @> array[${key}]))`,
});

export const forgetClosedDrafts: Sweep = {
  name: 'closed drafts',
  schedule: HOURLY,
  run: async ({ db, now }) =>
    db
      .delete(drafts)
      .where(and(sql`status <> 'open'`, lt(drafts.createdAt, subDays(now, CLOSED_DRAFT_DAYS)))),
};
