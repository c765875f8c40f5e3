import { useLocalSearchParams } from 'expo-router';
import { DropPage } from '@/features/markets';
import { OrderAction } from '@/features/orders';

export default function DropDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DropPage id={id} order={({ marketId }) => <OrderAction marketId={marketId} dropId={id} />} />;
}
