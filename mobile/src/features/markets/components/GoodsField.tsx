import { api, type Listing } from '@market/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiPages } from '@/api';
import { ListingCover, priceText, STATUS_WORDS } from '@/features/listings';
import { Button, Checkbox, EmptyView, QueryView, RowGroup } from '@/ui';

interface Props {
  value: Listing[];
  onChange: (listings: Listing[]) => void;
  hint: string;
}

const canBeOffered = ({ type, status }: Listing) =>
  type !== 'wanted' && type !== 'plot' && status !== 'removed' && status !== 'rejected';

/** Chooses among the seller's own goods. Those chosen before the form opened come first. */
export function GoodsField({ value, onChange, hint }: Props) {
  const [atFirst] = useState(value);
  const own = useApiPages(api.listOwnListings, { query: { shelf: 'all' } });
  const goods = [
    ...atFirst,
    ...own.items.filter((item) => canBeOffered(item) && !atFirst.some(({ id }) => id === item.id)),
  ];

  return (
    <QueryView query={own}>
      {() =>
        goods.length === 0 && !own.hasNextPage ? (
          <EmptyView
            icon="pricetags-outline"
            title="No goods yet"
            message="Post what you have, then come back to choose it."
            action={{ label: 'Post a listing', onPress: () => router.push('/post') }}
          />
        ) : (
          <RowGroup title={`Listings (${value.length} chosen)`} note={hint}>
            {goods.map((listing) => {
              const others = value.filter(({ id }) => id !== listing.id);
              const state = listing.status === 'active' ? '' : ` · ${STATUS_WORDS[listing.status].label}`;
              return (
                <View key={listing.id} className="flex-row items-center gap-3 py-1 pl-4 pr-3">
                  <Checkbox
                    className="flex-1"
                    label={listing.title}
                    detail={priceText(listing) + state}
                    value={others.length < value.length}
                    onChange={(chosen) => onChange(chosen ? [...others, listing] : others)}
                  />
                  {listing.photos[0] && <ListingCover listing={listing} className="h-11 w-11 rounded-md" />}
                </View>
              );
            })}
            {own.hasNextPage && (
              <Button
                variant="plain"
                label="Show more"
                busy={own.isFetchingNextPage}
                onPress={() => own.fetchNextPage()}
              />
            )}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
