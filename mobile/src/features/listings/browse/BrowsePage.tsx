import { api, RADIUS_STEPS_MI, type Listing } from '@market/contract';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { refreshStale, useApiPages } from '@/api';
import { useAccount } from '@/auth';
import { countOf } from '@/lib';
import { Button, EmptyView, IconButton, PagedList, Screen, Segments, Text } from '@/ui';
import { ListingCard, ListingRow, ListingSkeletons } from '../components/ListingCard';
import { FilterBar } from './FilterBar';
import { clearSearch, setFilters, useFeedQuery, useFilters } from './filters';

const VIEWS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'following', label: 'Following' },
];

const asCard = (listing: Listing) => <ListingCard listing={listing} />;
const asRow = (listing: Listing) => <ListingRow listing={listing} />;
const withOrWithoutPhoto = ({ photos }: Listing) => Math.min(photos.length, 1);

function NothingNearby() {
  const { radiusMi, text, type, categoryId } = useFilters();
  const wider = RADIUS_STEPS_MI.find((miles) => radiusMi && miles > radiusMi) ?? null;
  const narrowed = Boolean(text || type || categoryId);
  return (
    <EmptyView
      icon="leaf-outline"
      title={radiusMi ? 'Nothing nearby yet — widen your radius' : 'Nothing listed yet'}
      message={narrowed ? 'Or try fewer words and filters.' : 'Or be the first here to post something.'}
      action={
        radiusMi
          ? {
              label: wider ? `Widen to ${wider} mi` : 'Search nationwide',
              onPress: () => setFilters({ radiusMi: wider }),
            }
          : undefined
      }
    >
      {narrowed && <Button variant="plain" label="Clear search and filters" onPress={clearSearch} />}
    </EmptyView>
  );
}

function Toolbar({ count, more }: { count: number; more: boolean }) {
  const compact = useFilters((filters) => filters.compact);
  const located = useAccount().approxLat !== null;
  return (
    <View className="-mr-2 flex-row items-center">
      <Text variant="note" tone="second" className="flex-1">
        {more ? `${count}+ listings` : countOf(count, 'listing')} ·{' '}
        {located ? 'nearest first' : 'newest first'}
      </Text>
      {!located && (
        <IconButton
          icon="locate-outline"
          label="Turn on location in Settings"
          tone="action"
          onPress={() => router.push('/settings')}
        />
      )}
      <IconButton
        icon={compact ? 'albums-outline' : 'list-outline'}
        label={compact ? 'Show as cards' : 'Show as rows'}
        tone="second"
        onPress={() => setFilters({ compact: !compact })}
      />
    </View>
  );
}

function NearbyFeed() {
  const query = useFeedQuery();
  const compact = useFilters((filters) => filters.compact);
  const feed = useApiPages(api.browseListings, { query }, { persist: !query.q });
  useFocusEffect(useCallback(() => refreshStale(api.browseListings), []));

  return (
    <>
      <FilterBar />
      <PagedList
        // A new search starts at the top, and rows of one layout are no use to the other.
        key={JSON.stringify([query, compact])}
        testID="feed"
        query={feed}
        renderItem={compact ? asRow : asCard}
        getItemType={withOrWithoutPhoto}
        gap={compact ? 12 : 16}
        header={
          feed.items.length > 0 ? <Toolbar count={feed.items.length} more={feed.hasNextPage} /> : undefined
        }
        skeleton={<ListingSkeletons rows={compact} />}
        empty={<NothingNearby />}
      />
    </>
  );
}

export function BrowsePage({ following }: { following: ReactNode }) {
  const { view = 'nearby' } = useLocalSearchParams<{ view?: string }>();
  return (
    <Screen title="Browse" scroll={false}>
      <View className="px-4 pb-2">
        <Segments
          label="Listings to show"
          options={VIEWS}
          value={view}
          onChange={(next) => router.setParams({ view: next })}
        />
      </View>
      {view === 'following' ? following : <NearbyFeed />}
    </Screen>
  );
}
