import { api, type FollowedMarket } from '@market/contract';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { invalidate, notifyProblem, useApiPages, useApiQuery } from '@/api';
import { ListingRow, ListingSkeletons } from '@/features/listings';
import { DropRow } from '@/features/markets';
import { timeAgo } from '@/lib';
import { Button, EmptyView, Heading, PagedList, QueryView, Section, useFootClearance } from '@/ui';
import { FOLLOWING_READS } from '../use-follow';
import { markSeen, useSeenOnLeaving } from '../use-mark-seen';
import { MarketRail } from './MarketRail';
import { Suggestions } from './Suggestions';

const DROPS_AT_FIRST = 3;
/** Listings that join an update raise no event, so the view looks for them while it is on screen. */
const LOOK_AGAIN_MS = 60_000;

const refresh = () => invalidate(...FOLLOWING_READS);
const useLookingAgain = () => ({ refetchInterval: useIsFocused() && LOOK_AGAIN_MS });

function FollowedDrops() {
  const drops = useApiPages(api.listFollowedDrops, {}, useLookingAgain());
  const [all, setAll] = useState(false);
  if (drops.items.length === 0) return null;
  const more = all ? drops.hasNextPage : drops.items.length > DROPS_AT_FIRST;
  return (
    <Section title="Drops">
      {drops.items.slice(0, all ? undefined : DROPS_AT_FIRST).map((drop) => (
        <DropRow key={drop.id} drop={drop} />
      ))}
      {more && (
        <Button
          small
          variant="secondary"
          label="More Drops"
          busy={drops.isFetchingNextPage}
          onPress={() => (all ? drops.fetchNextPage() : setAll(true))}
        />
      )}
    </Section>
  );
}

function UnseenHeading({ through }: { through: string | null }) {
  return (
    <View className="-mr-3 flex-row items-center justify-between pb-1">
      <Heading className="shrink">New for you</Heading>
      <Button
        small
        variant="plain"
        label="Mark all seen"
        onPress={() => markSeen({ through: through ?? undefined }).catch(notifyProblem)}
      />
    </View>
  );
}

function FollowedGoods({ markets }: { markets: FollowedMarket[] }) {
  const listings = useApiPages(api.listFollowedListings, {}, useLookingAgain());
  const firstSeen = listings.items.findIndex(({ unseen }) => !unseen);
  useSeenOnLeaving(markets, listings.items);
  return (
    <PagedList
      query={{ ...listings, refetch: refresh }}
      extraData={firstSeen}
      skeleton={<ListingSkeletons rows />}
      header={
        <View className="gap-3 pb-3">
          <MarketRail markets={markets} />
          <FollowedDrops />
        </View>
      }
      renderItem={(listing, index) => (
        <View>
          {index === 0 && listing.unseen && <UnseenHeading through={listing.publishedAt} />}
          {index === firstSeen && (
            <Heading className="pb-3 pt-2">{index > 0 ? 'Also available' : 'Available now'}</Heading>
          )}
          <ListingRow
            listing={listing}
            note={`${listing.marketName} · ${timeAgo(listing.publishedAt ?? listing.createdAt)}`}
          />
        </View>
      )}
      empty={
        <EmptyView
          icon="basket-outline"
          title="Nothing on offer right now"
          message="What your Markets post next will show here and in Updates."
        />
      }
    />
  );
}

export function FollowingFeed() {
  const markets = useApiQuery(api.listFollowedMarkets, {}, useLookingAgain());
  const paddingBottom = useFootClearance() + 24;
  useFocusEffect(useCallback(() => void refresh(), []));
  if (markets.data?.items.length) return <FollowedGoods markets={markets.data.items} />;
  return (
    <ScrollView contentContainerClassName="px-4 pt-1" contentContainerStyle={{ paddingBottom }}>
      <QueryView query={markets} skeleton={<ListingSkeletons rows />}>
        {() => (
          <>
            <View className="-my-4">
              <EmptyView
                icon="storefront-outline"
                title="Follow your favorite Markets"
                message="See what is new, what is coming and when to pick it up. Sellers never see who follows."
              />
            </View>
            <Section title="Active near you">
              <Suggestions />
            </Section>
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}
