import { api, ORDER_TRAYS, type Order, type OrderTray } from '@market/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useApiPages } from '@/api';
import { SentAndReceived } from '@/features/claims';
import { ChipGroup, EmptyView, PagedList } from '@/ui';
import { OrderCard } from './OrderCard';

const TRAYS: Record<OrderTray, { label: string; title: string; message: string }> = {
  waiting: {
    label: 'Waiting',
    title: 'No orders waiting',
    message: 'When a neighbor orders from your Market, you answer here.',
  },
  accepted: {
    label: 'Accepted',
    title: 'Nothing to hand over',
    message: 'Orders that you accept stay here until you complete them.',
  },
  past: {
    label: 'Past',
    title: 'No past orders',
    message: 'Completed, declined and canceled orders are kept here.',
  },
};

const asCard = (order: Order) => <OrderCard order={order} />;

export const OrdersPage = () => <SentAndReceived title="Orders" sent={<Sent />} received={<Received />} />;

function Sent() {
  return (
    <PagedList
      query={useApiPages(api.listOrders)}
      renderItem={asCard}
      empty={
        <EmptyView
          icon="receipt-outline"
          title="No orders yet"
          message="Order from a neighbor’s Market, and follow it here."
          action={{ label: 'Browse listings', onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}

function Received() {
  const asked = useLocalSearchParams<{ tray?: string }>().tray;
  const tray = ORDER_TRAYS.find((name) => name === asked) ?? 'waiting';
  const { title, message } = TRAYS[tray];
  const header = (
    <View className="pb-2">
      <ChipGroup
        label="Show"
        options={ORDER_TRAYS.map((value) => ({ value, label: TRAYS[value].label }))}
        value={tray}
        onChange={(chosen) => router.setParams({ tray: chosen })}
      />
    </View>
  );
  return (
    <PagedList
      query={useApiPages(api.listIncomingOrders, { query: { tray } })}
      header={header}
      renderItem={asCard}
      empty={<EmptyView icon="file-tray-outline" title={title} message={message} />}
    />
  );
}
