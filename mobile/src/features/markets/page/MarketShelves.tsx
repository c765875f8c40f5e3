import { api } from '@market/contract';
import { useState } from 'react';
import { useApiPages } from '@/api';
import { ListingRow, ListingSkeletons } from '@/features/listings';
import { timeAgo } from '@/lib';
import { Button, QueryView, Section, Text } from '@/ui';

type Shelf = ReturnType<typeof useApiPages<typeof api.listMarketListings>>;

const MORE_AT_A_TAP = 20;

/** Starts short, so that the pickup spots and the story below are within reach. */
function ShelfRows({ shelf, atFirst, note }: { shelf: Shelf; atFirst: number; note?: string }) {
  const [shown, setShown] = useState(atFirst);
  function showMore() {
    setShown(shown + MORE_AT_A_TAP);
    if (shelf.hasNextPage && shelf.items.length < shown + MORE_AT_A_TAP) void shelf.fetchNextPage();
  }
  return (
    <>
      {shelf.items.slice(0, shown).map((listing) => (
        <ListingRow
          key={listing.id}
          listing={listing}
          note={note ?? `Posted ${timeAgo(listing.publishedAt ?? listing.createdAt)}`}
        />
      ))}
      {(shelf.items.length > shown || shelf.hasNextPage) && (
        <Button variant="secondary" label="Show more" busy={shelf.isFetchingNextPage} onPress={showMore} />
      )}
    </>
  );
}

export function MarketShelves({ marketId, onOffer }: { marketId: string; onOffer: Shelf }) {
  const soldOut = useApiPages(api.listMarketListings, {
    params: { id: marketId },
    query: { shelf: 'sold_out' },
  });
  return (
    <>
      <Section title="On offer">
        <QueryView query={onOffer} skeleton={<ListingSkeletons rows />}>
          {() =>
            onOffer.items.length > 0 ? (
              <ShelfRows shelf={onOffer} atFirst={8} />
            ) : (
              <Text tone="second">Nothing right now. Followers hear when that changes.</Text>
            )
          }
        </QueryView>
      </Section>
      {soldOut.items.length > 0 && (
        <Section title="Sold out">
          <ShelfRows shelf={soldOut} atFirst={2} note="Open it to be told when it's back" />
        </Section>
      )}
    </>
  );
}
