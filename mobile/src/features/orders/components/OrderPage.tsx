import { api, type Order } from '@market/contract';
import { useLocalSearchParams } from 'expo-router';
import { cachedItems, useApiQuery } from '@/api';
import { SafetyLinks } from '@/features/safety';
import { blockingProblem, Callout, Card, Divider, QueryView, Row, RowGroup, Screen, Text } from '@/ui';
import { orderOutlook, orderTag, otherParty } from '../wording';
import { CancelButton, OrderButtons } from './OrderButtons';
import { OrderHead } from './OrderCard';
import { Amount, Receipt } from './Receipt';

function ShownOrder({ order, refresh }: { order: Order; refresh: () => unknown }) {
  const { role, status, mode, marketId, threadId } = order;
  const other = otherParty(order);
  const answering = role === 'seller' && status === 'requested';
  const open = status === 'requested' || status === 'accepted';
  return (
    <Screen
      title="Order"
      back={role === 'seller' ? '/orders?view=received' : '/orders'}
      onRefresh={refresh}
      footer={answering || threadId ? <OrderButtons order={order} /> : undefined}
    >
      <Card className="gap-3">
        <OrderHead order={order} />
        {role === 'seller' && mode === 'delivery' && open && (
          <Text variant="note" tone="second">
            {answering ? 'You get the address when you accept.' : 'The address is in the chat.'}
          </Text>
        )}
      </Card>
      <Callout tone={orderTag(order).tone} icon="information-circle" message={orderOutlook(order)} />
      <Card className="gap-2">
        <Receipt lines={order.lines} mode={mode} feeCents={order.deliveryFeeCents} />
        <Divider />
        <Amount strong label="Total" cents={order.totalCents} />
      </Card>
      {role === 'buyer' && marketId ? (
        <RowGroup>
          <Row icon="storefront-outline" label="Visit this Market" href={`/markets/${marketId}`} />
        </RowGroup>
      ) : null}
      {role === 'seller' && status === 'completed' && (
        <RowGroup>
          <Row icon="calculator-outline" label="Sales Notebook" href="/notebook" />
        </RowGroup>
      )}
      {open && !answering && <CancelButton order={order} />}
      {other.id ? (
        <SafetyLinks targetType="order" targetId={order.id} userId={other.id} userName={other.displayName} />
      ) : null}
    </Screen>
  );
}

export function OrderPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(api.getOrder, { params: { id } }, { staleTime: 0 });
  // A list's copy shows at once, and is all there is offline.
  const order =
    query.data ??
    [...cachedItems(api.listOrders), ...cachedItems(api.listIncomingOrders)].find((item) => item.id === id);
  if (order && !blockingProblem({ ...query, data: order }))
    return <ShownOrder order={order} refresh={query.refetch} />;
  return (
    <Screen title="Order" back="/orders">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
