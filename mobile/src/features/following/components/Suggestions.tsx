import { api, type SuggestedMarket } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useApiQuery } from '@/api';
import { MarketCover } from '@/features/markets';
import { showMiles } from '@/lib';
import { Card, QueryView, Screen, Text, Touchable } from '@/ui';
import { useFollow } from '../use-follow';
import { FollowButton } from './FollowBar';

function Suggestion({ market }: { market: SuggestedMarket }) {
  const { id, name, titles, distanceMi, area } = market;
  const followed = useApiQuery(api.listFollowedMarkets).data?.items.find((other) => other.id === id);
  const [level, setLevel] = useFollow(id, followed?.followLevel ?? null);
  return (
    <Card flush className="flex-row items-center gap-2 pr-3">
      <Touchable
        role="link"
        shrink={0.985}
        onPress={() => router.push(`/markets/${id}`)}
        className="flex-1 flex-row items-center gap-3 p-3 pr-0"
      >
        <MarketCover market={market} className="h-14 w-14 rounded-lg" />
        <View className="flex-1">
          <Text strong variant="callout" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="note" tone="second" numberOfLines={1}>
            {titles.join(', ')}
          </Text>
          <Text variant="caption" tone="faint" numberOfLines={1}>
            {distanceMi === null ? area : `${showMiles(distanceMi)} · ${area}`}
          </Text>
        </View>
      </Touchable>
      <FollowButton level={level} onChange={setLevel} marketName={name} />
    </Card>
  );
}

export function Suggestions() {
  const suggestions = useApiQuery(api.suggestMarkets, {}, { staleTime: 0 });
  return (
    <View className="gap-3">
      <QueryView
        query={suggestions}
        empty={
          <Text tone="second">
            No other Market within 50 miles has anything on offer yet. Every listing in Browse leads to its
            Market.
          </Text>
        }
      >
        {({ items }) => items.map((market) => <Suggestion key={market.id} market={market} />)}
      </QueryView>
    </View>
  );
}

export function FindMarketsPage() {
  return (
    <Screen title="Markets near you" back="/?view=following">
      <Suggestions />
    </Screen>
  );
}
