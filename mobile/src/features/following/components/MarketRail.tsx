import type { FollowedMarket } from '@market/contract';
import { router } from 'expo-router';
import { FlatList, View } from 'react-native';
import { MarketCover, shortPickup, useMinute } from '@/features/markets';
import { Card, Icon, Text, Touchable } from '@/ui';

function MarketTile({ market, now }: { market: FollowedMarket; now: Date }) {
  const { id, name, newCount, followLevel } = market;
  const fresh = newCount > 0 && `${newCount > 99 ? '99+' : newCount} new`;
  const pickup = shortPickup(market, now);
  return (
    <Card
      flush
      role="link"
      aria-label={[name, fresh, pickup, followLevel === 'muted' && 'muted'].filter(Boolean).join(', ')}
      onPress={() => router.push(`/markets/${id}`)}
      className="w-[150px]"
    >
      <MarketCover market={market} className="h-20" />
      {fresh && (
        <View className="absolute left-2 top-2 rounded-full border border-white bg-action px-2 py-0.5">
          <Text variant="badge" tone="white">
            {fresh}
          </Text>
        </View>
      )}
      <View className="gap-0.5 p-3 pt-2.5">
        <View className="flex-row items-center gap-1">
          <Text strong variant="label" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {followLevel === 'muted' && <Icon name="notifications-off-outline" size={13} tone="faint" />}
        </View>
        <Text variant="caption" tone={pickup.startsWith('Open') ? 'success' : 'second'} numberOfLines={2}>
          {pickup}
        </Text>
      </View>
    </Card>
  );
}

function FindMore() {
  return (
    <Touchable
      role="link"
      onPress={() => router.push('/following/find')}
      className="min-h-[132px] w-[110px] grow items-center justify-center gap-2 rounded-xl border border-dashed border-line-strong p-2"
    >
      <Icon name="add-circle-outline" size={26} tone="action" />
      <Text strong variant="label" tone="action" className="text-center">
        Find more Markets
      </Text>
    </Touchable>
  );
}

export function MarketRail({ markets }: { markets: FollowedMarket[] }) {
  const now = useMinute();
  return (
    <View className="-mx-4">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={markets}
        extraData={now}
        renderItem={({ item }) => <MarketTile market={item} now={now} />}
        ListFooterComponent={FindMore}
        contentContainerClassName="gap-3 px-4 pb-2 pt-1"
      />
    </View>
  );
}
