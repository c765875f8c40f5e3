import { api, type BlockedNeighbor } from '@market/contract';
import { View } from 'react-native';
import { useApiMutation, useApiPages } from '@/api';
import { showDay } from '@/lib';
import { askToConfirm, Avatar, Button, Card, EmptyView, IconButton, PagedList, Screen, Text } from '@/ui';
import { startReport } from '../sheets';

export function BlockedPage() {
  const blocked = useApiPages(api.listBlocks);
  return (
    <Screen title="Blocked users" back="/settings" scroll={false}>
      <PagedList
        query={blocked}
        renderItem={(person) => <BlockedCard key={person.id} person={person} />}
        empty={
          <EmptyView
            icon="ban-outline"
            title="You haven’t blocked anyone"
            message="Block is on every listing, Market, request and conversation. The other person is never told."
          />
        }
      />
    </Screen>
  );
}

function BlockedCard({ person: { id, displayName, blockedAt } }: { person: BlockedNeighbor }) {
  const unblocking = useApiMutation(api.unblockUser, {
    success: `${displayName} is unblocked`,
    invalidates: [api.listBlocks, api.getMe],
  });

  async function unblock() {
    const sure = await askToConfirm({
      title: `Unblock ${displayName}?`,
      message:
        'They will be able to find your listings and send you requests. Follows, requests and conversations that the block ended stay ended.',
      confirmLabel: 'Unblock',
    });
    if (sure) unblocking.mutate({ params: { userId: id } });
  }

  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-x-1 gap-y-2">
      <View className="min-w-28 flex-1 flex-row items-center gap-3">
        <Avatar name={displayName} size={36} />
        <View className="flex-1">
          <Text strong numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="note" tone="second">
            {showDay(blockedAt)}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-1">
        <IconButton
          icon="flag-outline"
          tone="second"
          label={`Report ${displayName}`}
          onPress={() => startReport({ targetType: 'user', targetId: id, userId: id, userName: displayName })}
        />
        <Button
          small
          variant="secondary"
          label="Unblock"
          aria-label={`Unblock ${displayName}`}
          busy={unblocking.isPending}
          onPress={unblock}
        />
      </View>
    </Card>
  );
}
