import { DRAFT_LIMITS } from '@market/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { notifyProblem } from '@/api';
import { countOf } from '@/lib';
import { Button, Callout, Checkbox, Chip, Sheet, Text } from '@/ui';
import { useBatchActions } from '../actions';
import { canMerge, type DraftCard } from '../card';
import { useCards } from '../cards';
import { shownOn } from '../shown';
import { CardPicture } from './CardPicture';
import { Question } from './Prompts';

const photoCount = (cards: DraftCard[]) => new Set(cards.flatMap(({ draft }) => draft?.photos ?? [])).size;
const fitOneListing = (cards: DraftCard[]) =>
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

export function MergeQuestion({ card, into }: { card: DraftCard; into: DraftCard }) {
  const { merge, edit } = useBatchActions();
  const save = useMutation({ mutationFn: () => merge(into, [card]), onError: notifyProblem });
  return (
    <View className="flex-row gap-2 pl-1">
      <CardPicture card={into} className="mt-1 h-14 w-14" />
      <View className="flex-1">
        <Question text={`Same ${shownOn(into).fullTitle.toLowerCase()} as this photo?`}>
          <Chip
            icon="git-merge-outline"
            label={save.isPending ? 'Merging…' : 'Merge'}
            disabled={save.isPending}
            onPress={() => save.mutate()}
          />
          <Chip label="Keep apart" onPress={() => edit(card.id, { keptApart: true })} />
        </Question>
      </View>
    </View>
  );
}

export function MergeSheet({ card, onClose }: { card: DraftCard; onClose: () => void }) {
  const { merge } = useBatchActions();
  const others = useCards().filter((other) => other.id !== card.id && canMerge(other));
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const chosen = others.filter(({ id }) => chosenIds.includes(id));
  const save = useMutation({ mutationFn: () => merge(card, chosen), onSuccess: onClose });

  return (
    <Sheet
      open
      title={`Merge into ${shownOn(card).fullTitle}`}
      onClose={onClose}
      footer={
        <>
          {save.error && <Callout tone="danger" message={save.error.message} />}
          <Button
            label={chosen.length ? `Merge ${countOf(chosen.length + 1, 'card')}` : 'Merge'}
            disabled={chosen.length === 0}
            busy={save.isPending}
            onPress={() => save.mutate()}
          />
        </>
      }
    >
      <Text variant="callout" tone="second">
        {others.length
          ? `Their photos join this listing, up to ${DRAFT_LIMITS.merged} in all.`
          : 'There is no other open draft to merge.'}
      </Text>
      {others.map((other) => {
        const ticked = chosen.includes(other);
        return (
          <View key={other.id} className="flex-row items-center gap-3">
            <CardPicture card={other} className="h-14 w-14" />
            <Checkbox
              label={shownOn(other).fullTitle}
              className="flex-1"
              value={ticked}
              disabled={!ticked && !fitOneListing([card, ...chosen, other])}
              onChange={() =>
                setChosenIds(ticked ? chosenIds.filter((id) => id !== other.id) : [...chosenIds, other.id])
              }
            />
          </View>
        );
      })}
    </Sheet>
  );
}
