import { DRAFT_REFUSALS, type AIDraft } from '@market/contract';
import { awaits, FIRST_ROWS, cardForDraft, pendingNaming, type DraftCard, type Task } from './card';

export type Outcome =
  | { kind: 'done'; changes?: Partial<Pick<DraftCard, 'file' | 'shrunk' | 'photoKey' | 'draft'>> }
  | { kind: 'listed'; drafts: AIDraft[]; unreadable: boolean }
  | { kind: 'deferred' | 'refused'; code: string; message: string };

const VERDICTS_ON_THE_PHOTO: string[] = Object.values(DRAFT_REFUSALS);

function afterRefusal(card: DraftCard, task: Task, code: string, message: string): DraftCard {
  if (card.draft) return card;
  const seenAsList = code === DRAFT_REFUSALS.priceList;
  if (task.kind === 'draft' && pendingNaming(card)) return { ...card, seenAsList };
  if (seenAsList && !card.discarded) {
    return { ...card, seenAsList, todo: [{ kind: 'read-list', id: `${task.id}/list` }, ...card.todo] };
  }
  // The server sweeps unused uploads, so after any other refusal Retry sends the photo again.
  const sendAgain = card.file && task.kind === 'draft' && !VERDICTS_ON_THE_PHOTO.includes(code);
  return {
    ...card,
    seenAsList: seenAsList || card.seenAsList,
    failure: message,
    ticked: false,
    photoKey: sendAgain ? null : card.photoKey,
    todo: card.todo.filter(({ kind }) => kind === 'name'),
  };
}

/** A price list's card gives way to one for each product, in its place among the others. */
function afterListing(card: DraftCard, task: Task, drafts: AIDraft[], unreadable: boolean): DraftCard[] {
  const { discarded } = card;
  const products = drafts.map((draft, index) => ({
    ...cardForDraft(draft, card.order + (index + 1) / (drafts.length + 1)),
    discarded,
    todo: discarded ? [{ kind: 'discard' as const, id: `${task.id}/${index}` }] : [],
  }));
  if (awaits(card, 'name')) return [{ ...card, draft: null }, ...products];
  if (!unreadable && drafts.length > 0) return products;
  const photoKey = card.photoKey ?? card.draft?.sourcePhotoKey ?? null;
  return [{ ...card, photoKey, draft: null, rows: FIRST_ROWS }, ...products];
}

/** The cards that stand in place of this one once its first task has an outcome. A stale outcome changes nothing. */
export function afterOutcome(before: DraftCard, taskId: string, outcome: Outcome): DraftCard[] {
  const task = before.todo.find(({ id }) => id === taskId);
  if (!task) return [before];
  const card = { ...before, setback: null, todo: before.todo.filter((other) => other !== task) };

  switch (outcome.kind) {
    case 'deferred':
      return [{ ...before, setback: outcome.code }];
    case 'refused':
      return [afterRefusal(card, task, outcome.code, outcome.message)];
    case 'listed':
      return afterListing(card, task, outcome.drafts, outcome.unreadable);
    case 'done':
      return [{ ...card, ...outcome.changes }];
  }
}
