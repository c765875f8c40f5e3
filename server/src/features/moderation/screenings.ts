import type { CategoryId } from '@market/contract';
import { found } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { listingChanged, listingDeleting } from '../listings';
import { marketWordsChanged, type MarketRow } from '../markets';
import { caseFor, freeze, lockCaseOn, record, type Target } from './case-log';
import { listingEvidence, marketEvidence } from './snapshots';

/** These spoil while they wait. */
const PERISHABLE: CategoryId[] = [
  'vegetables',
  'fruit',
  'herbs',
  'eggs',
  'baked-goods',
  'dairy',
  'meat',
  'mushrooms',
  'prepared-food',
  'flowers',
];

export async function screenMarket(work: Work, { id, heldWords }: MarketRow) {
  if (heldWords?.status !== 'pending') return;
  const content = found(await marketEvidence(work, id, heldWords), 'Market');
  const row = await caseFor(work, id, content);
  await freeze(
    work,
    await record(work, row, { kind: 'screened', flag: heldWords.reason, perishable: false }),
    content,
  );
}

/** Raises the version of an open case, so that nobody decides on words that they have not seen. */
async function noteEdit(work: Work, target: Target) {
  const row = await lockCaseOn(work, target);
  if (row?.open) await record(work, row, { kind: row.screening ? 'cleared' : 'edited' });
}

export const screeningListeners = [
  listingChanged.on(async (work, { before, after }) => {
    const reworded = before !== null && before.contentVersion !== after.contentVersion;
    if (after.status !== 'pending_review') {
      if (reworded) await noteEdit(work, { targetType: 'listing', targetId: after.id });
    } else if (reworded || before?.status !== 'pending_review') {
      const content = await listingEvidence(work, after);
      const screened = await record(work, await caseFor(work, after.id, content), {
        kind: 'screened',
        flag: after.statusReason ?? '',
        perishable: PERISHABLE.includes(after.categoryId),
      });
      await freeze(work, screened, content);
    }
  }),

  listingDeleting.on(async (work, { id }) => {
    const row = await lockCaseOn(work, { targetType: 'listing', targetId: id });
    if (row) await record(work, row, { kind: 'deleted' });
  }),

  marketWordsChanged.on((work, { after }) =>
    after.heldWords
      ? screenMarket(work, after)
      : noteEdit(work, { targetType: 'market', targetId: after.id }),
  ),
];
