import { api } from '@market/contract';
import { router } from 'expo-router';
import { useApiQuery } from '@/api';
import { IconButton } from '@/ui';

export function UpdatesButton() {
  const unread = useApiQuery(api.getUnreadUpdates).data?.count;
  return (
    <IconButton
      icon="notifications-outline"
      label="Updates"
      badge={unread}
      onPress={() => router.push('/updates')}
    />
  );
}
