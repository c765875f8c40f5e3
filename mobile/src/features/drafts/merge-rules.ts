import { DRAFT_LIMITS } from '@market/contract';
import type { DraftCard } from './card';

export const canMerge = ({ draft, todo, discarded, postId }: DraftCard) =>
  draft !== null && todo.length === 0 && !discarded && !postId;

const photoCount = (cards: DraftCard[]) => new Set(cards.flatMap(({ draft }) => draft?.photos ?? [])).size;
export const fitOneListing = (cards: DraftCard[]) =>
  Math.max(cards.length, photoCount(cards)) <= DRAFT_LIMITS.merged;

const looksLike = (a: DraftCard, b: DraftCard) =>
  Boolean(b.draft && a.draft?.likeDraftIds.includes(b.draft.id));

/** The later of two like cards offers to join the earlier. */
export function earlierLookAlike(card: DraftCard, cards: DraftCard[]) {
  if (card.edits.keptApart || !canMerge(card)) return undefined;
  return cards.find(
    (other) =>
      other.order < card.order &&
      (looksLike(card, other) || looksLike(other, card)) &&
      canMerge(other) &&
      fitOneListing([card, other]),
  );
}
