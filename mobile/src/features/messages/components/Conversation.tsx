import { MESSAGE_LIMITS, type ThreadDetail, type ThreadMessage } from '@market/contract';
import { isSameDay } from 'date-fns';
import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useAccount } from '@/auth';
import { ActionBar, Bubble, Button, Composer, Icon, QueryView, Text, useLeaveGuard } from '@/ui';
import { useOutgoing } from '../use-outgoing';
import { useReadMarker } from '../use-read-marker';
import { useTranscript } from '../use-transcript';
import { MessageLine } from './MessageLine';
import { ThreadOpening } from './ThreadOpening';
import { ThreadShortcuts } from './ThreadShortcuts';

export function Conversation({ thread, edition }: { thread: ThreadDetail; edition: string }) {
  const myId = useAccount().id;
  const list = useRef<FlatList<ThreadMessage>>(null);
  const [draft, setDraft] = useState('');
  const { query, messages, earlier, hear } = useTranscript(thread.id, edition);
  const { unsent, send, retry } = useOutgoing(thread.id, messages, hear);
  useReadMarker(thread.id, query.data && messages.findLast(({ senderId }) => senderId !== myId)?.seq);
  useLeaveGuard(draft.trim() !== '' || unsent.length > 0);

  function sendDraft() {
    send(draft.trim());
    setDraft('');
    list.current?.scrollToOffset({ offset: 0 });
  }

  // Inverted, so that it opens at the latest message and holds its place when earlier ones load.
  const latestFirst = [...messages].reverse();
  const transcript = (hasEarlier: boolean) => (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={latestFirst}
      keyExtractor={({ id }) => id}
      initialNumToRender={25}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-end px-4 py-3"
      renderItem={({ item, index }) => {
        const previous = latestFirst[index + 1];
        const startsDay = !previous || !isSameDay(previous.createdAt, item.createdAt);
        return (
          <MessageLine
            message={item}
            mine={item.senderId === myId}
            startsDay={startsDay}
            startsTurn={previous?.senderId !== item.senderId}
          />
        );
      }}
      ListHeaderComponent={
        <View>
          {unsent.map((message) => (
            <View key={message.clientId} className="pt-1">
              <Bubble
                mine
                text={message.text}
                time={message.failure ? undefined : 'Sending…'}
                failure={message.failure}
                onRetry={() => retry(message)}
              />
            </View>
          ))}
        </View>
      }
      ListFooterComponent={
        hasEarlier ? (
          <Button
            small
            variant="plain"
            label="Show earlier messages"
            busy={earlier.isPending}
            onPress={() => earlier.mutate()}
          />
        ) : (
          <ThreadOpening thread={thread} />
        )
      }
    />
  );

  return (
    <>
      <View className={query.data ? 'flex-1' : 'flex-1 px-4'}>
        <QueryView query={query}>{({ hasEarlier }) => transcript(hasEarlier)}</QueryView>
      </View>
      <ActionBar>
        {thread.frozen ? (
          <View className="flex-row items-center justify-center gap-2 py-2">
            <Icon name="lock-closed-outline" size={17} tone="second" />
            <Text variant="callout" tone="second" className="shrink">
              This conversation has ended.
            </Text>
          </View>
        ) : (
          <>
            <ThreadShortcuts thread={thread} onSent={hear} />
            <Composer
              value={draft}
              onChange={setDraft}
              onSend={sendDraft}
              maxLength={MESSAGE_LIMITS.characters}
            />
          </>
        )}
      </ActionBar>
    </>
  );
}
