import { DRAFT_REFUSALS, UNREADABLE_PHOTO } from '@market/contract';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '@/api';
import { usePalette } from '@/theme';
import { Button, Icon, IconButton, Text } from '@/ui';
import { useBatchActions } from '../actions';
import { FIRST_ROWS, type DraftCard } from '../card';
import { CardPicture } from './CardPicture';
import type { Tool } from './tool';

interface Props {
  card: DraftCard;
  onTool: (tool: Tool) => void;
}

const DOING: Record<string, string> = {
  shrink: 'Preparing…',
  upload: 'Uploading…',
  'read-list': 'Reading the price list…',
};
const SETBACKS: Record<string, string> = {
  [DRAFT_REFUSALS.loading]: 'The AI is still starting up',
  [DRAFT_REFUSALS.busy]: 'Waiting its turn',
};

function DiscardButton({ card }: Pick<Props, 'card'>) {
  const { discard } = useBatchActions();
  return (
    <IconButton
      icon="trash-outline"
      label="Discard"
      tone="second"
      className="-mr-2 -mt-2"
      onPress={() => discard(card.id)}
    />
  );
}

export function WorkingCard({ card, onTool }: Props) {
  const spinner = usePalette().faint;
  const kind = card.todo[0]?.kind ?? 'draft';
  const waiting = !useOnline() && kind !== 'shrink';
  const note =
    card.setback && !waiting
      ? (SETBACKS[card.setback] ?? 'Trying again shortly')
      : card.file && 'Saved on this device';

  return (
    <View className="flex-row gap-3">
      <CardPicture card={card} className="h-[84px] w-[84px]" />
      <View className="flex-1 items-start">
        <View className="flex-row items-center gap-2 self-stretch">
          {waiting ? (
            <Icon name="cloud-offline-outline" size={19} tone="faint" />
          ) : (
            <ActivityIndicator aria-hidden color={spinner} />
          )}
          <Text strong variant="callout" className="flex-1">
            {waiting ? 'Waiting for signal' : (DOING[kind] ?? 'Drafting…')}
          </Text>
        </View>
        <Text variant="note" tone="second">
          {note}
        </Text>
        {kind !== 'read-list' && (
          <Button
            small
            variant="plain"
            label="Write it myself"
            className="-ml-3"
            onPress={() => onTool('name')}
          />
        )}
      </View>
      <DiscardButton card={card} />
    </View>
  );
}

export function FailedCard({ card, onTool }: Props) {
  const { move, setRows } = useBatchActions();
  const { id, failure, photoKey, seenAsList } = card;
  return (
    <View className="gap-2.5">
      <View className="flex-row gap-3">
        <CardPicture card={card} className="h-[84px] w-[84px]" />
        <View className="flex-1 items-start">
          <Text strong role="alert" variant="callout">
            {UNREADABLE_PHOTO}
          </Text>
          {failure && failure !== UNREADABLE_PHOTO ? (
            <Text variant="note" tone="second">
              {failure}
            </Text>
          ) : null}
          {photoKey && !seenAsList ? (
            <Button
              small
              variant="plain"
              label="This is a price list"
              className="-ml-3 -mr-8"
              onPress={() => move(id, { kind: 'read-list' })}
            />
          ) : null}
        </View>
        <DiscardButton card={card} />
      </View>
      <View className="flex-row gap-2">
        <Button
          small
          variant="secondary"
          icon="refresh"
          label="Retry"
          className="flex-auto"
          onPress={() => move(id, { kind: 'retry' })}
        />
        <Button
          small
          variant="tinted"
          label="Write it myself"
          className="flex-auto"
          onPress={() => (seenAsList ? setRows(id, FIRST_ROWS) : onTool('name'))}
        />
      </View>
    </View>
  );
}
