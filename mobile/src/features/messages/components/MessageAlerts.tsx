import { api } from '@market/contract';
import { usePathname } from 'expo-router';
import { invalidate } from '@/api';
import { useAccount } from '@/auth';
import { pushService } from '@/notifications';
import { useOnConnect, useServerEvent } from '@/socket';
import { previewOf } from '../wording';

const refreshCounts = () => invalidate(api.listThreads, api.countUnreadMessages);
const refreshThreads = () => Promise.all([refreshCounts(), invalidate(api.getThread)]);

/** Keeps the list and its badge current, and alerts for a message in any thread but the open one. */
export function MessageAlerts() {
  const account = useAccount();
  const pathname = usePathname();

  useServerEvent('message.new', (message) => {
    const link = `/messages/${message.threadId}`;
    const onScreen = pathname === link;
    const mine = message.senderId === account.id;
    // The open thread marks itself read, and that event refreshes the counts.
    if (mine || !onScreen) void refreshCounts();
    if (!mine && !onScreen)
      void pushService.present({ id: message.id, title: message.senderName, body: previewOf(message), link });
  });
  useServerEvent('thread.read', refreshCounts);
  useServerEvent('thread.updated', refreshThreads);
  useOnConnect(refreshThreads);
  return null;
}
