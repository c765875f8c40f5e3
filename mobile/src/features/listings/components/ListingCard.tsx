import { categoryOf, type Listing } from '@market/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { showMiles, timeAgo } from '@/lib';
import { Card, Fact, Icon, Skeleton, Text, Touchable } from '@/ui';
import { priceText, STATUS_WORDS, TYPE_WORDS } from '../wording';
import { ListingCover, Price, StatusTag, TypeBadge } from './badges';

interface Props {
  listing: Listing;
  /** Opens Listing Detail by default. */
  onPress?: () => unknown;
}

export const placeOf = ({ distanceMi, area }: Listing) => `${showMiles(distanceMi)} · ${area}`;

const opening = ({ listing, onPress }: Props) => ({
  role: 'link' as const,
  testID: 'listing',
  onPress: onPress ?? (() => router.push(`/listings/${listing.id}`)),
  'aria-label': [
    listing.title,
    TYPE_WORDS[listing.type].label,
    listing.type === 'sell' && priceText(listing),
    listing.status !== 'active' && STATUS_WORDS[listing.status].label,
    listing.distanceMi === null ? listing.area : placeOf(listing),
  ]
    .filter(Boolean)
    .join(', '),
});

export const ListingCard = memo(function ListingCard(props: Props) {
  const { listing } = props;
  const photos = listing.photos.length;
  const priced = listing.type !== 'wanted' && listing.type !== 'trade';
  return (
    <Card flush {...opening(props)}>
      <View>
        <ListingCover listing={listing} className={photos ? 'aspect-[3/2]' : 'h-28'} />
        <View className="absolute left-3 top-3 flex-row gap-2">
          <TypeBadge type={listing.type} />
          {listing.status !== 'active' && <StatusTag status={listing.status} />}
        </View>
        {photos > 1 && (
          <View className="absolute bottom-3 right-3 flex-row items-center gap-1 rounded-full bg-scrim px-2 py-1">
            <Icon name="images-outline" size={12} tone="white" />
            <Text variant="badge" tone="white">
              {photos}
            </Text>
          </View>
        )}
      </View>
      <View className="gap-0.5 p-4">
        {priced && <Price listing={listing} />}
        <Text strong variant={priced ? 'body' : 'heading'} numberOfLines={2}>
          {listing.title}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap gap-x-4 gap-y-1">
          <Fact icon="location-outline">{placeOf(listing)}</Fact>
          <Fact icon="basket-outline">{categoryOf(listing.categoryId).name}</Fact>
        </View>
        <Text variant="caption" tone="faint" numberOfLines={1} className="mt-1.5">
          {listing.marketName} · {timeAgo(listing.publishedAt ?? listing.createdAt)}
        </Text>
      </View>
    </Card>
  );
});

interface RowProps extends Props {
  /** Replaces the place line. */
  note?: string;
  /** Buttons, drawn under the row and outside its target. */
  children?: ReactNode;
}

export const ListingRow = memo(function ListingRow({ note, children, ...props }: RowProps) {
  const { listing } = props;
  return (
    <Card flush>
      <Touchable shrink={0.985} className="flex-row items-center gap-3 p-2" {...opening(props)}>
        <ListingCover listing={listing} className="aspect-square w-[32%] max-w-[120px] rounded-lg" />
        <View className="flex-1 gap-0.5 pr-1">
          <View className="mb-0.5 flex-row flex-wrap gap-1">
            <TypeBadge type={listing.type} />
            {listing.status !== 'active' && <StatusTag status={listing.status} />}
          </View>
          <Text strong variant="callout" numberOfLines={2}>
            {listing.title}
          </Text>
          {(listing.type === 'sell' || listing.type === 'plot') && (
            <Price listing={listing} variant="heading" />
          )}
          <Text variant="note" tone="second" numberOfLines={note ? 3 : 1}>
            {note ?? placeOf(listing)}
          </Text>
        </View>
      </Touchable>
      {children ? (
        <View className="flex-row flex-wrap gap-2 border-t border-line p-2">{children}</View>
      ) : null}
    </Card>
  );
});

export function ListingSkeletons({ rows }: { rows?: boolean }) {
  return [0, 1, 2].map((index) => (
    <Card key={index} flush className={rows ? 'flex-row items-center p-2' : ''}>
      <Skeleton className={rows ? 'aspect-square w-[32%] max-w-[120px]' : 'aspect-[3/2]'} />
      <View className="grow gap-3 p-4">
        <Skeleton className="h-6 w-1/3" />
        <Skeleton className="h-4 w-3/4" />
        <Skeleton className="h-3 w-1/2" />
      </View>
    </Card>
  ));
}
