import { categoryOf } from '@market/contract';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button, Callout, Heading, Icon, IconButton, Text, Touchable } from '@/ui';
import { useBatchActions } from '../actions';
import type { DraftCard } from '../card';
import { postFrom, shownOn } from '../shown';
import { CardPicture } from './CardPicture';
import { MergeQuestion } from './merging';
import { ItemQuestions, MemoryQuestions, Reminders } from './Prompts';
import { TermsStrip } from './TermsStrip';
import type { Tool } from './tool';

/** An answered question closes up, and the buttons that slide under the finger wait this long. */
const SHIFT_MS = 400;

function TickMark({ ticked }: { ticked: boolean }) {
  const look = ticked ? 'border-action bg-action' : 'border-faint';
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-full border-2 ${look}`}>
      {ticked && <Icon name="checkmark" size={16} tone="white" />}
    </View>
  );
}

interface Props {
  card: DraftCard;
  /** Why the server refused its post. */
  refusal?: string | null;
  lookAlike?: DraftCard;
  publishing: boolean;
  onTool: (tool: Tool) => void;
  onPublish: () => unknown;
}

export function OpenCard({ card, refusal, lookAlike, publishing, onTool, onPublish }: Props) {
  const { edit, tick, discard } = useBatchActions();
  const { id, draft, ticked } = card;
  const shown = shownOn(card);
  const problems = card.checked ? postFrom(card).problems : {};
  const faults = [...new Set([...Object.values(problems), ...(refusal ? [refusal] : [])])];
  const questions = [shown.unsure, lookAlike, shown.asksSameRecipe].filter(Boolean).length;
  const shifting = useDebounce(questions, SHIFT_MS)[0] > questions;
  const prompts = { card, shown, onTool };

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-3">
        <CardPicture card={card} className="h-[84px] w-[84px]" />
        <Touchable
          aria-label={`${shown.fullTitle}: change the item`}
          shrink={1}
          onPress={() => onTool('name')}
          className="flex-1 gap-0.5"
        >
          <Heading className="pr-8">
            {shown.fullTitle || 'Untitled'}
            {'\u00a0'}
            <Icon name="chevron-down" size={14} tone="faint" />
          </Heading>
          <Text variant="note" tone="second" numberOfLines={3}>
            <Text strong variant="note" tone="second">
              {categoryOf(shown.categoryId).name}
            </Text>
            {shown.description && ` · ${shown.description}`}
          </Text>
        </Touchable>
        <Touchable
          role="checkbox"
          aria-label={`Select ${shown.fullTitle}`}
          aria-checked={ticked}
          onPress={() => tick(id, !ticked)}
          className="absolute -right-2.5 -top-2.5 h-11 w-11 items-center justify-center"
        >
          <TickMark ticked={ticked} />
        </Touchable>
      </View>

      {draft && <ItemQuestions draft={draft} {...prompts} />}
      {!shown.unsure &&
        (lookAlike ? <MergeQuestion card={card} into={lookAlike} /> : <MemoryQuestions {...prompts} />)}
      <TermsStrip shown={shown} problems={problems} onEdit={(edits) => edit(id, edits)} />
      <Reminders {...prompts} />
      {faults.length > 0 && <Callout tone="danger" title="Needs fixing" message={faults.join('\n')} />}

      <View
        className={`flex-row flex-wrap items-center justify-end ${shifting ? 'pointer-events-none' : ''}`}
      >
        <IconButton
          icon="ellipsis-horizontal"
          label="More"
          tone="second"
          className="-ml-1"
          onPress={() => onTool('more')}
        />
        <Button small variant="plain" label="Discard" className="mr-auto" onPress={() => discard(id)} />
        <Button small variant="plain" label="Edit" onPress={() => onTool('edit')} />
        <Button
          small
          label={shown.restock ? 'Restock' : 'Publish'}
          busy={publishing}
          className="ml-1 max-w-32 grow"
          onPress={onPublish}
        />
      </View>
    </View>
  );
}
