import { api } from '@market/contract';
import { router } from 'expo-router';
import { useApiQuery } from '@/api';
import { IconButton } from '@/ui';

export function MessagesButton() {
  const unread = useApiQuery(api.countUnreadMessages).data?.unreadCount;
  return (
    <IconButton
      icon="chatbubble-outline"
      label="Messages"
      badge={unread}
      onPress={() => router.push('/messages')}
    />
  );
}
