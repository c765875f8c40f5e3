import { api, type Thread } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useApiPages } from '@/api';
import { useAccount } from '@/auth';
import { Avatar, Button, Card, CountBadge, EmptyView, Icon, PagedList, Screen, Text } from '@/ui';
import { briefTime, previewOf } from '../wording';

export function ThreadsPage() {
  const threads = useApiPages(api.listThreads);
  return (
    <Screen
      title="Messages"
      scroll={false}
      actions={<Button small variant="plain" label="Requests" onPress={() => router.push('/requests')} />}
    >
      <PagedList
        query={threads}
        gap={8}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={
          <EmptyView
            icon="chatbubbles-outline"
            title="No conversations yet"
            message="One opens when a request is approved or an order is accepted."
            action={{ label: 'Browse listings', onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}

function ThreadRow({ thread }: { thread: Thread }) {
  const { id, other, subject, lastMessage, unreadCount, frozen, lastActivityAt } = thread;
  const mine = useAccount().id === lastMessage?.senderId;
  const lastWords = lastMessage ? `${mine ? 'You: ' : ''}${previewOf(lastMessage)}` : 'Say hello';
  const preview = frozen ? 'Conversation ended' : lastWords;
  const unread = unreadCount > 0;
  return (
    <Card
      role="link"
      aria-label={[other.displayName, subject, unread && `${unreadCount} unread`, preview]
        .filter(Boolean)
        .join(', ')}
      className="flex-row items-center gap-3 py-3"
      onPress={() => router.push(`/messages/${id}`)}
    >
      {frozen ? (
        <View className="h-12 w-12 items-center justify-center rounded-full bg-fill">
          <Icon name="lock-closed-outline" size={20} tone="second" />
        </View>
      ) : (
        <Avatar name={other.displayName} size={48} />
      )}
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text strong numberOfLines={1} className="flex-1">
            {other.displayName}
          </Text>
          <Text variant="caption" tone={unread ? 'action' : 'faint'}>
            {briefTime(lastActivityAt)}
          </Text>
        </View>
        {subject ? (
          <Text variant="note" tone="faint" numberOfLines={1}>
            {subject}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-2">
          <Text
            variant="callout"
            strong={unread}
            tone={unread ? 'main' : 'second'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}
