import { api, type Order } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { invalidate, useApiMutation } from '@/api';
import { askToConfirm, Button } from '@/ui';
import { cacheOrder, ORDER_READS } from '../reads';
import { otherParty } from '../wording';

type Step = (typeof api)['acceptOrder' | 'declineOrder' | 'completeOrder' | 'cancelOrder'];

/** A refusal may mean that the order went another way, so it is read again then too. */
function useStep({ id }: Order, step: Step, success: string, question?: Parameters<typeof askToConfirm>[0]) {
  const { mutate, isPending } = useApiMutation(step, {
    success,
    invalidates: ORDER_READS,
    onSuccess: cacheOrder,
    onError: () => void invalidate(...ORDER_READS),
  });
  async function onPress() {
    if (!question || (await askToConfirm(question))) mutate({ params: { id } });
  }
  return { busy: isPending, onPress };
}

/** The next steps that are open to this side. */
export function OrderButtons({ order, small }: { order: Order; small?: boolean }) {
  const accept = useStep(order, api.acceptOrder, 'Order accepted');
  const decline = useStep(order, api.declineOrder, 'Order declined', {
    title: 'Decline this order?',
    message: `${order.buyer.displayName} will be told.`,
    confirmLabel: 'Decline order',
    cancelLabel: 'Keep order',
    destructive: true,
  });
  const complete = useStep(order, api.completeOrder, 'Completed, and entered in your Notebook', {
    title: 'Complete this order?',
    message: 'The sale goes into your Notebook, and the order can no longer be canceled.',
    confirmLabel: 'Complete order',
    cancelLabel: 'Not yet',
  });

  const { role, status, threadId } = order;
  const answering = role === 'seller' && status === 'requested';
  if (!answering && !threadId) return null;
  const shared = { small, className: 'flex-1' };
  const openChat = () => router.push(`/messages/${threadId}`);
  return (
    <View className="flex-row gap-2">
      {answering && <Button {...shared} {...decline} variant="secondary" label="Decline" />}
      {answering && <Button {...shared} {...accept} label="Accept" />}
      {threadId ? <Button {...shared} variant="tinted" label="Open chat" onPress={openChat} /> : null}
      {role === 'seller' && status === 'accepted' && <Button {...shared} {...complete} label="Complete" />}
    </View>
  );
}

export function CancelButton({ order }: { order: Order }) {
  const cancel = useStep(order, api.cancelOrder, 'Order canceled', {
    title: 'Cancel this order?',
    message: `${otherParty(order).displayName} will be told.${order.threadId ? ' Its items go back into stock.' : ''}`,
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep order',
    destructive: true,
  });
  return <Button variant="plain-danger" label="Cancel order" {...cancel} />;
}
