import { DRAFT_LIMITS } from '@market/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { notifyProblem } from '@/api';
import { countOf } from '@/lib';
import { Button, Callout, Checkbox, Chip, Sheet, Text } from '@/ui';
import { useBatchActions } from '../actions';
import type { DraftCard } from '../card';
import { useCards } from '../cards';
import { canMerge, fitOneListing } from '../merge-rules';
import { shownOn } from '../shown';
import { CardPicture } from './CardPicture';
import { Question } from './Prompts';

export function MergeQuestion({ card, into }: { card: DraftCard; into: DraftCard }) {
  const { merge, edit } = useBatchActions();
  const save = useMutation({ mutationFn: () => merge(into, [card]), onError: notifyProblem });
  return (
    <Question text="The same as an earlier photo?">
      <CardPicture card={into} className="h-10 w-10 self-center" />
      <Chip
        label={save.isPending ? 'Merging…' : 'Merge'}
        disabled={save.isPending}
        onPress={() => save.mutate()}
      />
      <Chip label="Keep apart" onPress={() => edit(card.id, { keptApart: true })} />
    </Question>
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
      title="Merge cards"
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
          ? `Their photos join ${shownOn(card).fullTitle}, up to ${DRAFT_LIMITS.merged} in all.`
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
