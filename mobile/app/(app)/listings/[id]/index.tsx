import { useLocalSearchParams } from 'expo-router';
import { ClaimAction } from '@/features/claims';
import { RestockAlertAction } from '@/features/following';
import { ListingPage } from '@/features/listings';
import { AppealAction } from '@/features/moderation';
import { OrderAction } from '@/features/orders';
import { SafetyLinks } from '@/features/safety';

export default function ListingDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ListingPage
      id={id}
      order={(listing) => <OrderAction marketId={listing.marketId} listing={listing} />}
      actions={(listing) => (
        <>
          <ClaimAction listing={listing} />
          <RestockAlertAction listing={listing} />
        </>
      )}
      safety={({ owner }) => (
        <SafetyLinks targetType="listing" targetId={id} userId={owner.id} userName={owner.displayName} />
      )}
      appeal={(listing) => <AppealAction listing={listing} />}
    />
  );
}
