import { isDeepStrictEqual } from 'node:util';
import { defineSignal } from '../../platform/signals';
import type { Work } from '../../platform/work';
import { requireOwnPhotos } from '../media';
import { flagInText } from '../screening';
import { lockMarket, storeMarket, type MarketRow } from './market-row';
import type { MarketWords } from './tables';

/** The owner changed the name, story or cover. They wait for review if `after.heldWords` is set, and not otherwise. */
export const marketWordsChanged = defineSignal<{ before: MarketRow; after: MarketRow }>();

const BLANK: MarketWords = { name: null, story: '', coverKey: null };
const wordsOf = ({ name, story, coverKey }: MarketWords): MarketWords => ({ name, story, coverKey });

/** Words that are already public have been passed, so only new ones can be held. */
function reasonToHold(market: MarketRow, words: MarketWords) {
  if (isDeepStrictEqual(words, wordsOf(market))) return undefined;
  if (market.removedWords) return 'It was changed after a moderator removed it.';
  const changed = (['name', 'story'] as const).filter((field) => words[field] !== market[field]);
  return flagInText(changed.map((field) => words[field]).join('\n'));
}

/** Publishes the owner's edit, or holds it while the public keeps the last approved words. */
export async function rewordMarket(work: Work, before: MarketRow, edit: Partial<MarketWords>) {
  const latest = wordsOf(before.heldWords ?? before);
  const { name = latest.name, story = latest.story, coverKey = latest.coverKey } = edit;
  const words = { name: name || null, story, coverKey };
  if (isDeepStrictEqual(words, latest)) return;
  if (coverKey && coverKey !== latest.coverKey)
    await requireOwnPhotos(work, before.ownerId, [coverKey], 'coverKey');

  const reason = reasonToHold(before, words);
  const after = await storeMarket(work, before.id, {
    ...(reason ? { heldWords: { ...words, status: 'pending', reason } } : { ...words, heldWords: null }),
    wordsVersion: before.wordsVersion + 1,
  });
  await marketWordsChanged.raise(work, { before, after });
}

const staffStep =
  <Given extends unknown[]>(changesTo: (market: MarketRow, ...given: Given) => Partial<MarketRow> | null) =>
  async (work: Work, marketId: string, ...given: Given) =>
    storeMarket(work, marketId, changesTo(await lockMarket(work, marketId), ...given) ?? {});

/** Publishes the held words, also after a rejection. */
export const approveMarketWords = staffStep(
  ({ heldWords }) => heldWords && { ...wordsOf(heldWords), heldWords: null, removedWords: null },
);

export const rejectMarketWords = staffStep(
  ({ heldWords }, reason: string) => heldWords && { heldWords: { ...heldWords, status: 'rejected', reason } },
);

/** Takes down the public name, story and cover. The Market goes on under its owner's name. */
export const removeMarketWords = staffStep((market, reason: string) => ({
  ...BLANK,
  removedWords: { ...wordsOf(market.removedWords ?? market), reason },
}));

/** Undoes a removal, unless other words have been approved since. */
export const restoreMarketWords = staffStep(
  ({ removedWords }) => removedWords && { ...wordsOf(removedWords), removedWords: null },
);

/** What the owner is shown of words that the public cannot see. */
export const reviewOf = ({ heldWords, removedWords }: MarketRow) =>
  heldWords ?? (removedWords && { ...removedWords, status: 'removed' as const });
