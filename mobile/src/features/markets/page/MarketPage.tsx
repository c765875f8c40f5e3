import { api, showPickupWindow, type Basket, type Market } from '@market/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiPages, useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import { HeroFrame, ListingSkeletons } from '@/features/listings';
import { countOf } from '@/lib';
import { blockingProblem, Button, Callout, Heading, QueryView, Screen, Section, Text } from '@/ui';
import { BasketCard } from '../baskets/BasketCard';
import { MarketCover } from '../components/MarketCover';
import { DropCard } from '../drops/DropCard';
import { useMinute } from '../use-minute';
import { MarketFacts } from './MarketFacts';
import { MarketShelves } from './MarketShelves';

interface Slots {
  /** The follower count, with the controls to follow. */
  follow: (market: Market) => ReactNode;
  order: (market: Market, basket?: Basket) => ReactNode;
  safety: (market: Market) => ReactNode;
}

function PickupNote({ market: { paused, nextPickup } }: { market: Market }) {
  const now = useMinute();
  if (paused) {
    const message = 'Nothing is on offer for now. Followers will hear when there is something new.';
    return <Callout tone="warning" icon="pause-circle" title="Taking a break" message={message} />;
  }
  if (!nextPickup || new Date(nextPickup.end) <= now) return null;
  const open = new Date(nextPickup.start) <= now;
  return (
    <Callout
      tone={open ? 'success' : 'action'}
      icon="time"
      title={`${open ? 'Open now' : 'Next pickup'} · ${nextPickup.label}`}
      message={showPickupWindow(nextPickup, now)}
    />
  );
}

function Storefront({ market, follow, order, safety }: Slots & { market: Market }) {
  const account = useAccount();
  const own = market.ownerId === account.id;
  const visitor = !own && account.role === 'neighbor';
  const params = { id: market.id };
  const drops = useApiQuery(api.listMarketDrops, { params }).data?.items ?? [];
  const baskets = useApiQuery(api.listMarketBaskets, { params }).data?.items ?? [];
  const onOffer = useApiPages(api.listMarketListings, { params, query: { shelf: 'active' } });
  const sells =
    onOffer.hasNextPage ||
    onOffer.items.some(({ type }) => type === 'sell') ||
    baskets.some(({ status }) => status === 'active');

  const preview = (
    <>
      <Text variant="note" tone="second" className="text-center">
        This is how neighbors see your Market.
      </Text>
      <Button variant="secondary" label="Back to My Market" onPress={() => router.dismissTo('/market')} />
    </>
  );

  return (
    <HeroFrame
      low={!market.coverKey}
      title={market.name}
      sharePath={`/markets/${market.id}`}
      hero={() => <MarketCover market={market} size="detail" className="flex-1" />}
      footer={own ? preview : visitor && sells && order(market)}
    >
      <View className="gap-4">
        <View className="gap-1">
          <Heading level={1} variant="headline">
            {market.name}
          </Heading>
          <Text variant="callout" tone="second">
            {[`Run by ${market.owner.displayName}`, market.area].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {visitor ? follow(market) : <Text strong>{countOf(market.followerCount, 'follower')}</Text>}
        <PickupNote market={market} />
      </View>
      {drops.length > 0 && (
        <Section title="Drops">
          {drops.map((drop) => (
            <DropCard key={drop.id} drop={drop} />
          ))}
        </Section>
      )}
      {!market.paused && <MarketShelves marketId={market.id} onOffer={onOffer} />}
      {baskets.length > 0 && !market.paused && (
        <Section title="Gift Baskets">
          {baskets.map((basket) => (
            <BasketCard key={basket.id} basket={basket}>
              {visitor && basket.status === 'active' && order(market, basket)}
            </BasketCard>
          ))}
        </Section>
      )}
      <MarketFacts market={market} />
      {visitor && safety(market)}
    </HeroFrame>
  );
}

export function MarketPage({ id, ...slots }: Slots & { id: string }) {
  const query = useApiQuery(api.getMarket, { params: { id } }, { staleTime: 0 });
  if (query.data && !blockingProblem(query)) return <Storefront market={query.data} {...slots} />;
  return (
    <Screen title="Market">
      <QueryView query={query} skeleton={<ListingSkeletons />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
