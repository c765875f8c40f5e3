import { api, SHELVES, type Listing } from '@market/contract';
import { formatDistanceToNowStrict } from 'date-fns';
import { router, useLocalSearchParams } from 'expo-router';
import { useApiPages } from '@/api';
import { ListingRow, ListingSkeletons, OwnerBar, useExpiresSoon } from '@/features/listings';
import { showDay } from '@/lib';
import { Chip, EmptyView, IconButton, PagedList, PillRail, Screen } from '@/ui';

const SHELF_WORDS = {
  all: ['All', 'No listings yet'],
  active: ['Active', 'Nothing is on offer'],
  expiring: ['Expiring soon', 'Nothing expires in the next three days'],
  sold_out: ['Sold out', 'Nothing is sold out'],
  expired: ['Expired', 'Nothing has expired'],
  review: ['In review', 'Nothing is in review'],
} as const;

function noteFor({ status, statusReason, expiresAt, quantity }: Listing, expiresSoon: boolean) {
  if (statusReason || !expiresAt) return statusReason ?? '';
  if (status === 'expired') return `Expired ${showDay(expiresAt)}`;
  const ends = expiresSoon
    ? `Expires in ${formatDistanceToNowStrict(expiresAt)}`
    : `Until ${showDay(expiresAt)}`;
  return quantity ? `${quantity} left · ${ends}` : ends;
}

function OwnListing({ listing }: { listing: Listing }) {
  return (
    <ListingRow listing={listing} note={noteFor(listing, useExpiresSoon(listing))}>
      {/* Keyed, since the list recycles its rows. */}
      <OwnerBar key={listing.id} compact listing={listing} />
    </ListingRow>
  );
}

export function OwnListingsPage() {
  const asked = useLocalSearchParams<{ shelf?: string }>().shelf;
  const shelf = SHELVES.find((name) => name === asked) ?? 'all';
  const listings = useApiPages(api.listOwnListings, { query: { shelf } });
  const post = { label: 'Post a listing', onPress: () => router.push('/post') };
  return (
    <Screen title="Listings" back="/market" scroll={false} actions={<IconButton icon="add" {...post} />}>
      <PillRail className="pb-1">
        {SHELVES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={SHELF_WORDS[name][0]}
            selected={name === shelf}
            onPress={() => router.setParams({ shelf: name })}
          />
        ))}
      </PillRail>
      <PagedList
        key={shelf}
        query={listings}
        skeleton={<ListingSkeletons rows />}
        renderItem={(listing) => <OwnListing listing={listing} />}
        empty={
          <EmptyView
            icon="pricetags-outline"
            title={SHELF_WORDS[shelf][1]}
            action={shelf === 'all' || shelf === 'active' ? post : undefined}
          />
        }
      />
    </Screen>
  );
}
