import type { Listing, ListingStatus, ListingType } from '@market/contract';
import { View } from 'react-native';
import { usePalette } from '@/theme';
import { Icon, Tag, Text } from '@/ui';
import { Photo } from '@/features/media';
import { priceParts, STATUS_WORDS, TYPE_WORDS, type Priced } from '../wording';

export function TypeBadge({ type }: { type: ListingType }) {
  const backgroundColor = usePalette()[type];
  return (
    <View
      className="flex-row items-center gap-1 self-start rounded-full px-2 py-1"
      style={{ backgroundColor }}
    >
      <Icon name={TYPE_WORDS[type].icon} size={11} tone="white" />
      <Text variant="badge" tone="white">
        {TYPE_WORDS[type].label}
      </Text>
    </View>
  );
}

export function TypeDot({ type }: { type: ListingType }) {
  return <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: usePalette()[type] }} />;
}

export const StatusTag = ({ status }: { status: ListingStatus }) => <Tag {...STATUS_WORDS[status]} />;

export function Price({
  listing,
  variant = 'title',
}: {
  listing: Priced;
  variant?: 'headline' | 'title' | 'heading';
}) {
  const { amount, per } = priceParts(listing);
  return (
    <Text variant={variant}>
      {amount}
      <Text variant="label" tone="faint">
        {per}
      </Text>
    </Text>
  );
}

/** A listing's first photo or, with none, its type's emblem. */
export function ListingCover({
  listing,
  className,
}: {
  listing: Pick<Listing, 'type' | 'photos' | 'placeholder'>;
  className: string;
}) {
  const color = usePalette()[listing.type];
  const [photo] = listing.photos;
  if (photo) return <Photo photo={photo} placeholder={listing.placeholder} className={className} />;
  return (
    <View className={`items-center justify-center ${className}`} style={{ backgroundColor: `${color}26` }}>
      <View className="h-12 w-12 items-center justify-center rounded-full" style={{ backgroundColor: color }}>
        <Icon name={TYPE_WORDS[listing.type].icon} tone="white" />
      </View>
    </View>
  );
}
