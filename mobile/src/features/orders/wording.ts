import {
  addressWithZip,
  showPickupWindow,
  type CancelCause,
  type Order,
  type OrderStatus,
} from '@market/contract';
import type { IconName, Tint } from '@/ui';

export const NO_HOURS = 'Agree on a time in chat';

const TAGS: Record<OrderStatus, { label: string; tone: Tint }> = {
  requested: { label: 'Waiting', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'action' },
  declined: { label: 'Declined', tone: 'neutral' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Canceled', tone: 'neutral' },
};

const LAPSES: Partial<Record<CancelCause, string>> = {
  window_passed: 'Its pickup window passed before it was accepted.',
  listing_ended: 'A listing in it ended before it was accepted.',
  drop_changed: 'Its Drop was changed or canceled before it was accepted.',
};

export const orderTag = ({ status, cancelCause }: Order) =>
  cancelCause && LAPSES[cancelCause] ? { ...TAGS.cancelled, label: 'Lapsed' } : TAGS[status];

export const otherParty = (order: Order) => (order.role === 'buyer' ? order.seller : order.buyer);

function whyCancelled(order: Order) {
  const { cancelCause, role } = order;
  if (cancelCause === role) return 'You canceled this order.';
  if (cancelCause === 'buyer' || cancelCause === 'seller')
    return `${otherParty(order).displayName} canceled this order.`;
  return (cancelCause && LAPSES[cancelCause]) ?? 'It was canceled because an account became unavailable.';
}

/** Where the order stands, and what to do next. */
export function orderOutlook(order: Order) {
  const other = otherParty(order).displayName;
  const handover = order.mode === 'pickup' ? 'picked up' : 'delivered';
  const [toBuyer, toSeller] = {
    requested: [
      `Nothing is reserved until ${other} accepts.`,
      `Accepting takes these from your stock and opens a chat with ${other}.`,
    ],
    accepted: [
      `You pay ${other} directly. Arrange the rest in the chat.`,
      `Once it is ${handover}, complete it to enter the sale in your Notebook.`,
    ],
    declined: [`${other} declined this order.`, 'You declined this order.'],
    completed: [`${other} marked this order ${handover}.`, 'The sale was entered in your Notebook.'],
    cancelled: [whyCancelled(order), whyCancelled(order)],
  }[order.status] as [string, string];
  return order.role === 'buyer' ? toBuyer : toSeller;
}

export function handoverFacts(order: Order, now: Date): { icon: IconName; text: string }[] {
  const {
    pickupWindowStart: start,
    pickupWindowEnd: end,
    timeZone,
    deliveryAddress,
    deliveryZip,
    spotLabel,
  } = order;
  if (order.mode === 'delivery') {
    const place = deliveryAddress && deliveryZip ? addressWithZip(deliveryAddress, deliveryZip) : deliveryZip;
    const text = place ? `Delivery to ${place} · about ${order.deliveryDistanceMi} mi` : 'Delivery';
    return [{ icon: 'bicycle-outline', text }];
  }
  return [
    { icon: 'time-outline', text: start && end ? showPickupWindow({ start, end, timeZone }, now) : NO_HOURS },
    { icon: 'location-outline', text: spotLabel ? `Pickup · ${spotLabel}` : 'Pickup' },
  ];
}
