import type { Market } from '@market/contract';
import { useWindowDimensions, View } from 'react-native';
import { ListingCover } from '@/features/listings';
import { Stepper, Text } from '@/ui';
import { unitPrice } from '../components/Receipt';
import { atOtherSpot, mostOf, type ChosenOffer, type Offer } from './offers';

interface Props {
  offer: Offer;
  chosen: ChosenOffer[];
  market: Market;
  onChange: (qty: number) => void;
}

export function OfferRow({ offer, chosen, market, onChange }: Props) {
  const [cover] = offer.listings;
  const roomy = useWindowDimensions().width >= 360;
  const stock = offer.listingId && cover?.quantity ? ` · ${cover.quantity} left` : '';
  const spot = market.spots.find(({ id }) => id === offer.spotId);
  const note = atOtherSpot(offer, chosen)
    ? `At ${spot?.label ?? 'another spot'}. Order it separately.`
    : offer.contents.join(', ');
  return (
    <View className="flex-row items-center gap-3">
      {cover && roomy && <ListingCover listing={cover} className="h-12 w-12 rounded-md" />}
      <View className="flex-1">
        <Text strong variant="callout" numberOfLines={2}>
          {offer.title}
        </Text>
        <Text variant="note" tone="second">
          {unitPrice(offer) + stock}
        </Text>
        {note ? (
          <Text variant="note" tone="faint">
            {note}
          </Text>
        ) : null}
      </View>
      <Stepper
        label={offer.title}
        value={chosen.find(({ id }) => id === offer.id)?.qty ?? 0}
        max={mostOf(offer, chosen)}
        onChange={onChange}
      />
    </View>
  );
}
