import { api, ORDER_TRAYS, type Order, type OrderTray } from '@market/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useApiPages } from '@/api';
import { ChipGroup, EmptyView, PagedList, Screen, Segments } from '@/ui';
import { OrderCard } from './OrderCard';

const VIEWS = [
  { value: 'received', label: 'Received' },
  { value: 'sent', label: 'Sent' },
];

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

export function OrdersPage() {
  const { view, tray } = useLocalSearchParams<{ view?: string; tray?: string }>();
  const received = view === 'received';
  return (
    <Screen title="Orders" back="/market" scroll={false}>
      <View className="px-4 pb-2">
        <Segments
          label="Orders"
          options={VIEWS}
          value={received ? 'received' : 'sent'}
          onChange={(chosen) => router.setParams({ view: chosen })}
        />
      </View>
      {received ? <Received tray={ORDER_TRAYS.find((name) => name === tray) ?? 'waiting'} /> : <Sent />}
    </Screen>
  );
}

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

function Received({ tray }: { tray: OrderTray }) {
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
