import { showDollars, showOrderLines, type Order } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { AccountAge } from '@/features/claims';
import { useMinute } from '@/features/markets';
import { timeAgo } from '@/lib';
import { Avatar, Card, Fact, Icon, Tag, Text, Touchable } from '@/ui';
import { handoverFacts, orderTag } from '../wording';
import { OrderButtons } from './OrderButtons';

const partyName = (order: Order) => (order.role === 'buyer' ? order.marketName : order.buyer.displayName);

/** Who it is with, where it stands, and how it changes hands. */
export function OrderHead({ order }: { order: Order }) {
  const now = useMinute();
  const { joinedAt } = order.buyer;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={partyName(order)} size={40} />
        <View className="flex-1">
          <Text strong numberOfLines={2}>
            {partyName(order)}
          </Text>
          {order.role === 'seller' && order.status === 'requested' && joinedAt ? (
            <AccountAge joinedAt={joinedAt} />
          ) : (
            <Text variant="note" tone="second">
              Ordered {timeAgo(order.createdAt)}
            </Text>
          )}
        </View>
        <Tag {...orderTag(order)} />
      </View>
      <View className="gap-1">
        {handoverFacts(order, now).map(({ icon, text }) => (
          <Fact key={icon} icon={icon}>
            {text}
          </Fact>
        ))}
      </View>
    </>
  );
}

export function OrderCard({ order }: { order: Order }) {
  const open = order.status === 'requested' || order.status === 'accepted';
  return (
    <Card
      role="group"
      aria-label={`Order ${order.role === 'buyer' ? 'to' : 'from'} ${partyName(order)}`}
      className="gap-3"
    >
      <Touchable role="link" shrink={1} className="gap-3" onPress={() => router.push(`/orders/${order.id}`)}>
        <OrderHead order={order} />
        <View className="flex-row items-center gap-2">
          <Text variant="callout" className="flex-1">
            {showOrderLines(order.lines, 3)}
          </Text>
          <Text strong>{showDollars(order.totalCents)}</Text>
          <Icon name="chevron-forward" size={17} tone="faint" />
        </View>
      </Touchable>
      {open && <OrderButtons key={order.id} small order={order} />}
    </Card>
  );
}
