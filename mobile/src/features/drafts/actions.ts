import { api, type CropBox } from '@market/contract';
import { useMemo } from 'react';
import { useAccount } from '@/auth';
import { newId } from '@/lib';
import { callerFor, keepOnDevice, keepPermit, type ChosenPermit } from '@/features/outbox';
import { isEditable, isFinished, newCard, type DraftCard, type Edits, type Naming } from './card';
import { cardsOf, changeCard, currentPhase, postOfCard, removeCard, replaceCard } from './cards';
import { afterMove, photoTasks, type Move } from './seller-moves';
import { postFrom } from './shown';

function namedCard(from: DraftCard, order: number, naming: Naming, edits: Edits = {}) {
  const { file, shrunk } = from;
  const photoKey = from.photoKey ?? from.draft?.sourcePhotoKey ?? null;
  const card = newCard({ id: newId(), order, photoKey, ...(!naming.fromPriceList && { file, shrunk }) });
  return { ...afterMove(card, { kind: 'name', naming }, newId()), edits };
}

/** All that a seller can do to her cards. Only merging and cropping need a connection. */
export function batchActions(accountId: string) {
  const cards = cardsOf(accountId);
  const call = callerFor(accountId);
  const set = (id: string, changes: Partial<DraftCard>) =>
    changeCard(accountId, id, (card) => ({ ...card, ...changes }));
  const move = (id: string, made: Move) =>
    changeCard(accountId, id, (card) => afterMove(card, made, newId()));

  /** A place between this card and the next, `share` of the way along. */
  function orderAfter({ order }: DraftCard, share: number) {
    return (
      order + share * Math.min(1, (cards.all().find((next) => next.order > order)?.order ?? Infinity) - order)
    );
  }

  /** Points out what these cards lack, and gives the others' posts. */
  function check(ids: string[]) {
    return ids.flatMap((id) => {
      const card = cards.get(id);
      if (!card || !isEditable(currentPhase(accountId, card))) return [];
      const { content } = postFrom(card);
      if (!content) set(id, { checked: true });
      return content ? { id, content, refusal: postOfCard(accountId, card)?.refusal } : [];
    });
  }

  return {
    move,
    check,
    edit: (id: string, edits: Edits) => move(id, { kind: 'edit', edits }),
    tick: (id: string, ticked: boolean) => set(id, { ticked }),
    setRows: (id: string, rows: DraftCard['rows']) => set(id, { rows, failure: null }),

    /** The original is kept before anything slow is done to it. */
    async addPhoto(uri: string) {
      const file = await keepOnDevice(accountId, uri);
      const card = newCard({ id: newId(), order: cards.nextOrder(), file });
      cards.put({ ...card, todo: photoTasks(card, card.id) });
    },

    addItemFrom(card: DraftCard, naming: Naming) {
      const fromPriceList = card.draft?.origin === 'screenshot';
      cards.put(namedCard(card, orderAfter(card, 0.5), { ...naming, fromPriceList }));
    },

    /** Each row with a title becomes a card, in place of the price list. */
    draftRows(id: string) {
      replaceCard(accountId, id, (card) =>
        (card.rows ?? [])
          .filter(({ title }) => title.trim())
          .map(({ title, price, unit }, index, rows) =>
            namedCard(
              card,
              orderAfter(card, index / rows.length),
              { title: title.trim(), fromPriceList: true },
              {
                ...(price.trim() && { price }),
                ...(unit.trim() && { unit }),
              },
            ),
          ),
      );
    },

    async setPermits(id: string, permitIds: Edits['permitIds'], chosen: ChosenPermit | null) {
      const permit = chosen ? await keepPermit(accountId, chosen) : undefined;
      move(id, { kind: 'edit', edits: { permitIds, permit } });
    },

    publish(ids: string[]) {
      for (const { id, content, refusal } of check(ids)) {
        move(id, { kind: 'publish', content, discardedElsewhere: refusal?.code === 'draft_discarded' });
      }
    },

    /** Takes a post back out of the outbox, unless the server may have it. */
    takeBack(id: string) {
      changeCard(accountId, id, (card) => {
        const post = postOfCard(accountId, card);
        if (post?.unanswered || post?.state === 'sent') return card;
        return { ...card, postId: null, todo: card.todo.filter(({ kind }) => kind !== 'post') };
      });
    },

    discard(id: string) {
      changeCard(accountId, id, (card) =>
        ['queued', 'sent'].includes(currentPhase(accountId, card))
          ? card
          : afterMove({ ...card, postId: null }, { kind: 'discard' }, newId()),
      );
    },

    async crop({ id, draft }: DraftCard, photoKey: string, box: CropBox) {
      if (!draft) return;
      set(id, { draft: await call(api.cropDraft, { params: { id: draft.id }, body: { photoKey, box } }) });
    },

    async merge(into: DraftCard, others: DraftCard[]) {
      if (!into.draft) return;
      const draftIds = others.flatMap(({ draft }) => draft?.id ?? []);
      const draft = await call(api.mergeDrafts, { params: { id: into.draft.id }, body: { draftIds } });
      const sameItem = others.filter((other) => draft.itemId && other.draft?.itemId === draft.itemId);
      changeCard(accountId, into.id, (card) => ({
        ...card,
        draft,
        edits: {
          ...Object.assign({}, ...sameItem.map(({ edits }) => edits), card.edits),
          droppedPhotos: [card, ...others].flatMap(({ edits }) => edits.droppedPhotos ?? []),
        },
      }));
      for (const { id } of others) removeCard(accountId, id);
    },

    clearFinished() {
      for (const card of cards.all())
        if (isFinished(card, currentPhase(accountId, card))) removeCard(accountId, card.id);
    },
  };
}

export function useBatchActions() {
  const accountId = useAccount().id;
  return useMemo(() => batchActions(accountId), [accountId]);
}
