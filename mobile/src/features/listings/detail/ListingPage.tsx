import { api, categoryOf, type Listing } from '@market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cachedItems, useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import { showMiles, timeAgo } from '@/lib';
import { Avatar, blockingProblem, Fact, Heading, QueryView, Row, RowGroup, Screen, Text } from '@/ui';
import { ListingCover, Price, StatusTag, TypeBadge } from '../components/badges';
import { ListingSkeletons } from '../components/ListingCard';
import { ListingText } from '../components/ListingText';
import { Gallery } from './Gallery';
import { HeroFrame } from './HeroFrame';
import { OwnerBar, OwnerRows, StatusNote } from './OwnerTools';

type Slot = (listing: Listing) => ReactNode;

interface Props {
  id: string;
  /** The main action of goods on sale. */
  order: Slot;
  /** What else a neighbor can do with it. */
  actions: Slot;
  safety: Slot;
  appeal: Slot;
}

function Summary({ listing, own }: { listing: Listing; own: boolean }) {
  const { type, status, title, categoryId, quantity, publishedAt } = listing;
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <TypeBadge type={type} />
        {status !== 'active' && !own && <StatusTag status={status} />}
      </View>
      <Price listing={listing} variant="headline" />
      <Heading level={1} variant="title">
        {title}
      </Heading>
      <View className="mt-1 flex-row flex-wrap gap-x-4 gap-y-2">
        <Fact icon="basket-outline">{categoryOf(categoryId).name}</Fact>
        {quantity ? (
          <Fact icon="layers-outline">{`${quantity.toLocaleString('en-US')} ${type === 'wanted' ? 'wanted' : 'available'}`}</Fact>
        ) : null}
        {publishedAt && <Fact icon="time-outline">Posted {timeAgo(publishedAt)}</Fact>}
      </View>
    </View>
  );
}

export function ListingPage({ id, order, actions, safety, appeal }: Props) {
  const account = useAccount();
  const query = useApiQuery(api.getListing, { params: { id } }, { staleTime: 0 });
  // The feed's copy shows at once, and is all there is offline.
  const listing =
    query.data ??
    [...cachedItems(api.browseListings), ...cachedItems(api.listFollowedListings)].find(
      (item) => item.id === id,
    );

  if (!listing || blockingProblem({ ...query, data: listing })) {
    return (
      <Screen title="Listing">
        <QueryView query={query} skeleton={<ListingSkeletons />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const own = listing.ownerId === account.id;
  const visitor = !own && account.role === 'neighbor';
  const { area, distanceMi, marketId, marketName, owner, type, status } = listing;
  const visitorBar =
    type === 'sell' && status === 'active' ? (
      <>
        <Text variant="note" tone="second" className="text-center">
          You pay {owner.displayName} directly, outside the app.
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {actions(listing)}
          <View className="min-w-[40%] grow">{order(listing)}</View>
        </View>
      </>
    ) : (
      actions(listing)
    );

  return (
    <HeroFrame
      title={listing.title}
      sharePath={status === 'active' ? `/listings/${id}` : undefined}
      low={listing.photos.length === 0}
      hero={(size) =>
        listing.photos.length > 0 ? (
          <Gallery listing={listing} {...size} />
        ) : (
          <ListingCover listing={listing} className="flex-1" />
        )
      }
      footer={own ? status !== 'removed' && <OwnerBar listing={listing} /> : visitor && visitorBar}
    >
      {own && <StatusNote listing={listing}>{appeal(listing)}</StatusNote>}
      <Summary listing={listing} own={own} />
      <ListingText listing={listing} />
      <RowGroup>
        <Row
          icon="location-outline"
          label={`Near ${area}`}
          detail="An approximate area. Pickup is arranged in chat."
          value={distanceMi === null || own ? undefined : showMiles(distanceMi)}
        />
        <Row
          leading={<Avatar name={owner.displayName} size={40} />}
          label={marketName}
          detail={`Run by ${owner.displayName}`}
          href={`/markets/${marketId}`}
        />
      </RowGroup>
      {own && <OwnerRows listing={listing} />}
      {visitor && safety(listing)}
    </HeroFrame>
  );
}
