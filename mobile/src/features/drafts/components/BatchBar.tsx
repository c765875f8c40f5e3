import { View } from 'react-native';
import { Button, ProgressBar, Text } from '@/ui';
import { useBatchActions } from '../actions';
import { isEditable, isFinished, type DraftCard, type Phase } from '../card';
import { postFrom, shownOn } from '../shown';

interface PhasedCard {
  card: DraftCard;
  phase: Phase;
  lookAlike: DraftCard | undefined;
}

/** A card that asks a question, or lacks something, is ticked only by hand. */
function isPlainlyReady({ card, phase, lookAlike }: PhasedCard) {
  if (!isEditable(phase) || lookAlike) return false;
  const { unsure, asksRestock, asksSameRecipe } = shownOn(card);
  return !unsure && !asksRestock && !asksSameRecipe && Boolean(postFrom(card).content);
}

function standing(cards: PhasedCard[]) {
  const count = (...phases: Phase[]) => cards.filter(({ phase }) => phases.includes(phase)).length;
  const working = count('working');
  const total = working + count('open', 'parked', 'failed', 'list');
  if (working > 0)
    return { text: `${total - working} of ${total} drafted`, fraction: (total - working) / total };

  const ready = cards.filter((card) => card.phase === 'open' && isPlainlyReady(card)).length;
  const parts = [
    ready && `${ready} ready`,
    total - ready && `${total - ready} to check`,
    count('queued') && `${count('queued')} queued`,
    !total && count('sent') && `${count('sent')} posted`,
  ];
  return { text: parts.filter(Boolean).join(' · ') || 'No drafts left' };
}

/** How the batch stands, and what can be done to all of it. */
export function BatchBar({ cards }: { cards: PhasedCard[] }) {
  const { tick, clearFinished } = useBatchActions();
  const ready = cards.filter(isPlainlyReady).map(({ card }) => card);
  const { text, fraction } = standing(cards);
  const open = cards.filter(({ phase }) => isEditable(phase));
  const selectable = open.length > 1 && ready.some(({ ticked }) => !ticked);

  return (
    <View className="px-4 pb-1">
      <View className="min-h-11 flex-row items-center">
        <Text strong variant="label" tone="second" aria-live="polite" className="flex-1">
          {text}
        </Text>
        <View className="-mr-3 flex-row">
          {cards.some(({ card, phase }) => isFinished(card, phase)) && (
            <Button
              small
              variant="plain"
              label={selectable ? 'Clear' : 'Clear finished'}
              aria-label="Clear finished"
              onPress={clearFinished}
            />
          )}
          {selectable && (
            <Button
              small
              variant="plain"
              label={ready.length === open.length ? 'Select all' : 'Select ready'}
              onPress={() => ready.forEach(({ id }) => tick(id, true))}
            />
          )}
        </View>
      </View>
      <View className="h-1">
        {fraction !== undefined && <ProgressBar label="Photos drafted" fraction={fraction} />}
      </View>
    </View>
  );
}
