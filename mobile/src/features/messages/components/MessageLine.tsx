import type { ThreadMessage } from '@market/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { Bubble, Icon, Text } from '@/ui';
import { clockOf, dayName, KIND_LABELS } from '../wording';

interface Props {
  message: ThreadMessage;
  mine: boolean;
  startsDay: boolean;
  startsTurn: boolean;
}

export const MessageLine = memo(function MessageLine({ message, mine, startsDay, startsTurn }: Props) {
  const { kind, text, withheld, createdAt } = message;
  const tone = mine ? 'white' : 'second';
  return (
    <View className={startsTurn ? 'pt-3' : 'pt-1'}>
      {startsDay && (
        <Text variant="caption" tone="faint" className="pb-3 pt-1 text-center">
          {dayName(createdAt)}
        </Text>
      )}
      <Bubble mine={mine} text={text} time={clockOf(createdAt)}>
        {kind !== 'text' && (
          <View className="flex-row items-center gap-1">
            <Icon name={withheld ? 'eye-off-outline' : 'location'} size={14} tone={tone} />
            <Text strong={!withheld} variant="note" tone={tone} className="shrink">
              {KIND_LABELS[kind]}
              {withheld ? ' no longer shown' : ''}
            </Text>
          </View>
        )}
      </Bubble>
    </View>
  );
});
