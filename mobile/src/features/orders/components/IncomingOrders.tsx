import { api, type OrderTray } from '@market/contract';
import { View } from 'react-native';
import { useApiPages } from '@/api';
import { Row, RowGroup } from '@/ui';
import { OrderCard } from './OrderCard';

const MOST_SHOWN = 3;

function useTray(tray: OrderTray) {
  const { data, items, hasNextPage } = useApiPages(api.listIncomingOrders, { query: { tray } });
  return {
    items,
    loaded: Boolean(data),
    count: items.length && `${items.length}${hasNextPage ? '+' : ''} ${tray}`,
  };
}

/** The newest open orders, waiting ones first, and the way to the rest. */
export function IncomingOrders() {
  const [waiting, accepted] = [useTray('waiting'), useTray('accepted')];
  // An order that was just accepted is in both until each has been read again.
  const open = new Map([...waiting.items, ...accepted.items].map((order) => [order.id, order]));
  const counts = [waiting.count, accepted.count].filter(Boolean).join(', ');
  return (
    <View className="gap-3">
      {[...open.values()].slice(0, MOST_SHOWN).map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
      <RowGroup>
        <Row
          icon="receipt-outline"
          label="Orders"
          value={counts || (waiting.loaded ? 'None waiting' : undefined)}
          href={`/orders?view=received&tray=${accepted.count && !waiting.count ? 'accepted' : 'waiting'}`}
        />
      </RowGroup>
    </View>
  );
}
