import { api } from '@market/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useApiPages } from '@/api';
import { ListingRow, ListingSkeletons } from '@/features/listings';
import { timeAgo } from '@/lib';
import { Button, EmptyView, PagedList, Screen } from '@/ui';

export function UpdateListingsPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listings = useApiPages(api.listUpdateListings, { params: { id } }, { staleTime: 0 });
  const [first] = listings.items;
  return (
    <Screen
      title={first?.marketName ?? 'Update'}
      subtitle={first && 'On offer now'}
      back="/updates"
      scroll={false}
      footer={
        first && (
          <Button
            variant="tinted"
            icon="storefront-outline"
            label="See the whole Market"
            onPress={() => router.push(`/markets/${first.marketId}`)}
          />
        )
      }
    >
      <PagedList
        query={listings}
        skeleton={<ListingSkeletons rows />}
        renderItem={(listing) => (
          <ListingRow
            listing={listing}
            note={`Posted ${timeAgo(listing.publishedAt ?? listing.createdAt)}`}
          />
        )}
        empty={
          <EmptyView
            icon="basket-outline"
            title="All gone"
            message="Nothing from this update is still on offer."
          />
        }
      />
    </Screen>
  );
}
