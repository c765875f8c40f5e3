import type { api, Received } from '@market/contract';
import { conflict, invalid } from '../../platform/http/refusals';
import type { Viewer, Work } from '../../platform/work';
import { fileReport } from '../moderation';
import { hasBlocked } from './blocks';
import { gatherEvidence } from './evidence';

export async function report(
  work: Work,
  { id, displayName }: Viewer,
  { targetType, targetId, reason, text, earlierUserId }: Received<typeof api.createReport>['body'],
) {
  const reporter = { id, displayName };
  const target = await gatherEvidence[targetType](work, reporter, targetId);
  if (target.evidence.owner.id === id) throw conflict('own_account', 'You cannot report yourself.');
  if (earlierUserId && !(await hasBlocked(work, id, earlierUserId)))
    throw invalid({ earlierUserId: 'Choose someone whom you have blocked' });
  return fileReport(work, {
    ...target,
    reporter,
    reason,
    text: text ?? '',
    earlierUserId: earlierUserId ?? undefined,
  });
}
