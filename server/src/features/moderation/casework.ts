import type { Neighbor } from '@market/contract';
import { and, eq } from 'drizzle-orm';
import { found, notFound } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { userById } from '../accounts';
import { media } from '../media';
import { caseFor, freeze, lockCase, record, type Target } from './case-log';
import { contentOf, presentState } from './content';
import { requireMayRead } from './recusal';

export async function openCase(work: Work, moderator: Neighbor, target: Target) {
  if (target.targetType === 'user' && (await userById(work, target.targetId)).role !== 'neighbor')
    throw notFound('account');
  const content = await contentOf(work, target, { lock: true });
  const state = found(await presentState(work, target, content), target.targetType);
  const row = await caseFor(work, target.targetId, state);
  if (row.openedByStaff || row.complaints.length > 0) return row;
  const opened = await record(work, row, { kind: 'opened' }, { by: moderator });
  await freeze(work, opened, state);
  return opened;
}

async function lockReadable(work: Work, moderator: Neighbor, id: string) {
  const row = await lockCase(work, id);
  await requireMayRead(work, moderator.id, id);
  return row;
}

export const addNote = async (work: Work, moderator: Neighbor, id: string, text: string) =>
  record(work, await lockReadable(work, moderator, id), { kind: 'noted' }, { by: moderator, text });

/** A sealed file stays in the store for the authorities, and no request can fetch it. */
export async function sealPhoto(
  work: Work,
  moderator: Neighbor,
  id: string,
  { key, sealed }: { key: string; sealed: boolean },
) {
  const row = await lockReadable(work, moderator, id);
  const [file] = await work.db
    .update(media)
    .set({ sealed })
    .where(and(eq(media.key, key), eq(media.ownerId, found(row.ownerId, 'photo'))))
    .returning();
  found(file, 'photo');
  return record(work, row, { kind: sealed ? 'sealed' : 'unsealed', key }, { by: moderator });
}
