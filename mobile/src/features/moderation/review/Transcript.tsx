import type { EvidenceOf } from '@market/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { countOf } from '@/lib';
import { Button, Text } from '@/ui';
import { showMoment } from '../wording';

const SHOWN_AT_FIRST = 30;

/** A thread's messages, with those of the person reported tinted. */
export function Transcript({ messages, owner }: Pick<EvidenceOf<'thread'>, 'messages' | 'owner'>) {
  const [whole, setWhole] = useState(false);
  const hidden = whole ? 0 : Math.max(0, messages.length - SHOWN_AT_FIRST);
  if (messages.length === 0) return <Text tone="second">No messages.</Text>;

  return (
    <View className="gap-2">
      {hidden > 0 && (
        <Button
          small
          variant="plain"
          label={`Show ${countOf(hidden, 'earlier message')}`}
          onPress={() => setWhole(true)}
        />
      )}
      {messages.slice(hidden).map(({ seq, sender, text, sentAt }) => {
        const reported = sender?.id === owner.id;
        return (
          <View
            key={seq}
            className={`max-w-[88%] gap-0.5 rounded-lg px-3 py-2 ${reported ? 'self-start bg-warning-tint' : 'self-end bg-recessed'}`}
          >
            <Text variant="caption" tone={reported ? 'warning' : 'second'}>
              {`${sender?.displayName ?? 'Deleted user'}${reported ? ' (reported)' : ''} · ${showMoment(sentAt)}`}
            </Text>
            <Text selectable variant="callout">
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
