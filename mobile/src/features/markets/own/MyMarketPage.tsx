import { api, type OwnMarket } from '@market/contract';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { invalidate, queryClient, useApiPages, useApiQuery } from '@/api';
import { countOf } from '@/lib';
import {
  Button,
  Card,
  Heading,
  IconButton,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Tag,
  Text,
  Toggle,
} from '@/ui';
import { useOwnBaskets } from '../baskets/BasketsPage';
import { MarketCover } from '../components/MarketCover';
import { useMarketEdit } from '../reads';
import { deliveryText } from '../wording';
import { DeliverySheet } from './DeliverySheet';
import { PaymentSheet } from './PaymentSheet';
import { ReviewNote } from './ReviewNote';

function MarketHead({ market }: { market: OwnMarket }) {
  const edit = useMarketEdit();
  const paused = edit.isPending ? Boolean(edit.variables?.body?.paused) : market.paused;
  return (
    <Card flush>
      <MarketCover market={market} className="h-28" />
      <View className="absolute left-3 top-3">
        {paused && <Tag label="Paused" tone="warning" icon="pause" />}
      </View>
      <IconButton
        onPhoto
        icon="pencil"
        label="Edit name, cover and story"
        className="absolute right-1 top-1"
        onPress={() => router.push('/my-market/story')}
      />
      <View className="gap-3 p-4">
        <View>
          <Heading variant="title">{market.name}</Heading>
          <Text variant="callout" tone="second">
            {[countOf(market.followerCount, 'follower'), market.area].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View className="flex-row gap-2">
          <Button
            small
            variant="tinted"
            icon="eye-outline"
            label="Preview"
            className="flex-1"
            onPress={() => router.push(`/markets/${market.id}`)}
          />
          <Button
            small
            variant="tinted"
            icon="qr-code-outline"
            label="Share"
            className="flex-1"
            onPress={() => router.push('/my-market/share')}
          />
        </View>
      </View>
      <Toggle
        className="border-t border-line px-4"
        label="Pause my Market"
        detail={
          paused ? 'Your listings are hidden. You keep your followers.' : 'Hides all your listings for now'
        }
        value={paused}
        onChange={(on) => edit.mutate({ body: { paused: on } })}
      />
    </Card>
  );
}

function AttentionRow({ shelf, label }: { shelf: 'expiring' | 'review'; label: string }) {
  const { items, hasNextPage } = useApiPages(api.listOwnListings, { query: { shelf } });
  if (items.length === 0) return null;
  return (
    <RowGroup>
      <Row
        icon={shelf === 'expiring' ? 'hourglass-outline' : 'shield-outline'}
        label={label}
        value={`${items.length}${hasNextPage ? '+' : ''}`}
        href={`/my-market/listings?shelf=${shelf}`}
      />
    </RowGroup>
  );
}

function Selling() {
  const drops = useApiQuery(api.listOwnDrops).data?.items.filter(
    ({ status }) => status === 'live' || status === 'upcoming',
  );
  const baskets = useOwnBaskets().data?.items;
  return (
    <Section title="Selling">
      <AttentionRow shelf="expiring" label="Expiring soon" />
      <AttentionRow shelf="review" label="In review or rejected" />
      <RowGroup>
        <Row icon="pricetags-outline" label="Listings" href="/my-market/listings" />
        <Row
          icon="flash-outline"
          label="Drops"
          value={drops?.length ? `${drops.length} scheduled` : undefined}
          href="/my-market/drops"
        />
        <Row
          icon="gift-outline"
          label="Gift Baskets"
          value={baskets?.length ? `${baskets.length}` : undefined}
          href="/my-market/baskets"
        />
      </RowGroup>
    </Section>
  );
}

function SetUp({ market }: { market: OwnMarket }) {
  const [sheet, setSheet] = useState<'payment' | 'delivery'>();
  const { story, spots, paymentHandles, deliveryEnabled } = market;
  const spotNames = spots.map(({ label, hours }) => (hours.length ? label : `${label} (no hours yet)`));
  const close = () => setSheet(undefined);
  return (
    <Section title="Set up">
      <RowGroup>
        <Row
          icon="book-outline"
          label="Name, cover and story"
          detail={story ? undefined : 'Tell neighbors who you are'}
          href="/my-market/story"
        />
        <Row
          icon="location-outline"
          label="Pickup spots and hours"
          detail={spotNames.join(', ') || 'None yet'}
          href="/my-market/spots"
        />
        <Row
          icon="wallet-outline"
          label="Ways to pay"
          detail={paymentHandles.map(({ label }) => label).join(', ') || 'None yet'}
          onPress={() => setSheet('payment')}
        />
        <Row
          icon="bicycle-outline"
          label="Delivery"
          detail={deliveryEnabled ? deliveryText(market) : 'Off'}
          onPress={() => setSheet('delivery')}
        />
      </RowGroup>
      {sheet === 'payment' && <PaymentSheet market={market} onClose={close} />}
      {sheet === 'delivery' && <DeliverySheet market={market} onClose={close} />}
    </Section>
  );
}

export function MyMarketPage({ outbox, inbox }: { outbox: ReactNode; inbox: ReactNode }) {
  const query = useApiQuery(api.getOwnMarket);
  const market = query.data;
  useFocusEffect(useCallback(() => void invalidate(api.getOwnMarket), []));
  return (
    <Screen title="My Market" onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <QueryView query={query} skeleton={<Skeleton className="h-72 rounded-xl" />}>
        {(loaded) => <MarketHead market={loaded} />}
      </QueryView>
      {market && <ReviewNote market={market} />}
      {outbox}
      <View className="mt-2 gap-6">
        <Section title="Inbox">{inbox}</Section>
        <Selling />
        {market && <SetUp market={market} />}
        <Section title="Tools">
          <RowGroup>
            <Row icon="calculator-outline" label="Sales Notebook" href="/notebook" />
            <Row icon="flower-outline" label="Grow Logs" href="/grow-logs" />
            <Row icon="calendar-outline" label="Garden Planner" href="/planner" />
          </RowGroup>
        </Section>
      </View>
    </Screen>
  );
}
