import { awaits, type DraftCard, type Edits, type Naming, type Step, type Task } from './card';

export type Move =
  | { kind: 'edit'; edits: Edits }
  | { kind: 'name'; naming: Naming }
  | { kind: 'publish'; content: Extract<Step, { kind: 'post' }>['content']; discardedElsewhere?: boolean }
  | { kind: 'retry' | 'read-list' | 'discard' | 'undo' };

/** The tasks that take a card's photo to a draft, from wherever it has got to. */
export function photoTasks({ shrunk, photoKey }: Pick<DraftCard, 'shrunk' | 'photoKey'>, id: string): Task[] {
  const kinds = photoKey
    ? (['draft'] as const)
    : (['shrink', 'upload', 'draft'] as const).slice(shrunk ? 1 : 0);
  return kinds.map((kind) => ({ kind, id: `${id}/${kind}` }));
}

/** The card after something that the seller did. `id` is new for each move. */
export function afterMove(card: DraftCard, move: Move, id: string): DraftCard {
  const adding = (step: Step) => [...card.todo, { ...step, id }];

  switch (move.kind) {
    case 'edit':
      return { ...card, edits: { ...card.edits, ...move.edits } };
    case 'name': {
      // A title typed now replaces one typed before. Choosing an item leaves it.
      const edits = move.naming.title ? { ...card.edits, title: undefined } : card.edits;
      const unsendable = card.failure !== null && !card.photoKey;
      return {
        ...card,
        edits,
        todo: adding(move),
        failure: null,
        rows: null,
        file: unsendable ? null : card.file,
      };
    }
    case 'publish': {
      const post: Task = { kind: 'post', content: move.content, id };
      const earlier: Task[] = move.discardedElsewhere
        ? [...card.todo, { kind: 'restore', id: `${id}/restore` }]
        : card.todo;
      // The post carries all that a naming would change, so it need not wait for one.
      const first = card.draft && earlier.every(({ kind }) => kind === 'name');
      return { ...card, ticked: false, postId: id, todo: first ? [post, ...earlier] : [...earlier, post] };
    }
    case 'retry':
      if (card.draft || awaits(card, 'draft')) return card;
      return { ...card, failure: null, todo: [...photoTasks(card, id), ...card.todo] };
    case 'read-list':
      return { ...card, failure: null, ticked: false, todo: adding({ kind: 'read-list' }) };
    case 'discard':
      return card.discarded
        ? card
        : { ...card, discarded: true, ticked: false, todo: adding({ kind: 'discard' }) };
    case 'undo':
      return card.discarded ? { ...card, discarded: false, todo: adding({ kind: 'restore' }) } : card;
  }
}
