import { useLocalSearchParams } from 'expo-router';
import { FollowBar } from '@/features/following';
import { MarketPage } from '@/features/markets';
import { OrderAction } from '@/features/orders';
import { SafetyLinks } from '@/features/safety';

export default function MarketDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <MarketPage
      id={id}
      follow={(market) => <FollowBar market={market} />}
      order={(market, basket) => <OrderAction marketId={market.id} basketId={basket?.id} />}
      safety={({ owner }) => (
        <SafetyLinks targetType="market" targetId={id} userId={owner.id} userName={owner.displayName} />
      )}
    />
  );
}
