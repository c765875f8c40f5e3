import type { AIDraft } from '@market/contract';
import { cardForDraft, nextTask, type DraftCard } from './card';

interface Sources {
  /** The cards when the server was asked, and now. */
  before: DraftCard[];
  now: DraftCard[];
  openDrafts: AIDraft[];
  hasPost: (card: DraftCard) => boolean;
}

/** Brings in what was done on other devices. A card that is busy, or has changed since the question, is left alone. */
export function reconcile({ before, now, openDrafts, hasPost }: Sources) {
  const open = new Map(openDrafts.map((draft) => [draft.id, draft]));
  const put: DraftCard[] = [];
  const remove: DraftCard[] = [];

  for (const card of now) {
    if (!card.draft || !before.includes(card) || card.todo.length > 0 || card.discarded || hasPost(card))
      continue;
    const draft = open.get(card.draft.id);
    if (!draft) remove.push(card);
    else if (JSON.stringify(draft) !== JSON.stringify(card.draft)) put.push({ ...card, draft });
  }

  // While a reply is outstanding, an unknown draft may be that reply.
  if (now.some(nextTask)) return { put, remove };
  const known = new Set([...before, ...now].map(({ draft }) => draft?.id));
  const arrivals = openDrafts.filter(({ id }) => !known.has(id));
  return {
    put: [...put, ...arrivals.map((draft) => cardForDraft(draft, Date.parse(draft.createdAt)))],
    remove,
  };
}
