import { api, type Update } from '@market/contract';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { invalidate, useApiPages } from '@/api';
import { EmptyView, IconButton, PagedList, Screen } from '@/ui';
import { useMarkRead } from '../use-mark-read';
import { UpdateRow } from './UpdateRow';

export function UpdatesPage() {
  const updates = useApiPages(api.listUpdates, {}, { staleTime: 0 });
  const markRead = useMarkRead();
  // An update goes silently when its listings do, so the badge is counted again with the list.
  useEffect(() => void invalidate(api.getUnreadUpdates), [updates.data]);

  function open({ id, read, link }: Update) {
    if (!read) void markRead([id]);
    router.push(link as Href);
  }

  return (
    <Screen
      title="Updates"
      scroll={false}
      actions={
        <>
          {updates.items.some(({ read }) => !read) && (
            <IconButton
              icon="checkmark-done"
              label="Mark all as read"
              tone="action"
              onPress={() => markRead()}
            />
          )}
          <IconButton
            icon="options-outline"
            label="Alert settings"
            onPress={() => router.push('/settings/following')}
          />
        </>
      }
    >
      <PagedList
        query={updates}
        gap={8}
        renderItem={(update) => <UpdateRow update={update} onPress={() => open(update)} />}
        empty={
          <EmptyView
            icon="notifications-outline"
            title="No updates yet"
            message="Follow a Market to hear of its new listings and Drops. News of your requests and orders lands here too."
            action={{ label: 'Find Markets to follow', onPress: () => router.navigate('/?view=following') }}
          />
        }
      />
    </Screen>
  );
}
