import { deviceRecords, dropKept, postsOf, removePost } from '@/features/outbox';
import { phaseOf, type DraftCard } from './card';

export const { of: cardsOf, useAll: useCards } = deviceRecords<DraftCard>('cards', 1);

export const postOfCard = (accountId: string, { postId }: DraftCard) =>
  postId ? postsOf(accountId).get(postId) : undefined;

export const currentPhase = (accountId: string, card: DraftCard) =>
  phaseOf(card, postOfCard(accountId, card));

const filesOfCard = ({ file, edits }: DraftCard) => [file, edits.permit?.file].flatMap((name) => name ?? []);

/** Cards may share a file, so it goes with the last of them. */
export function dropUnusedFiles(accountId: string, names: string[]) {
  if (names.length === 0) return;
  const used = new Set(cardsOf(accountId).all().flatMap(filesOfCard));
  void dropKept(
    accountId,
    names.filter((name) => !used.has(name)),
  );
}

/** Stores the cards that stand in place of one, and drops the files and the post that none of them holds. */
export function replaceCard(accountId: string, id: string, next: (card: DraftCard) => DraftCard[]) {
  const cards = cardsOf(accountId);
  const before = cards.get(id);
  if (!before) return;
  const after = next(before);
  for (const card of after) if (card !== before) cards.put(card);

  const survivor = after.find((card) => card.id === id);
  if (!survivor) cards.remove(id);
  if (before.postId && before.postId !== survivor?.postId) removePost(accountId, before.postId);
  const held = after.flatMap(filesOfCard);
  dropUnusedFiles(
    accountId,
    filesOfCard(before).filter((name) => !held.includes(name)),
  );
}

export const changeCard = (accountId: string, id: string, next: (card: DraftCard) => DraftCard) =>
  replaceCard(accountId, id, (card) => [next(card)]);

export const removeCard = (accountId: string, id: string) => replaceCard(accountId, id, () => []);
