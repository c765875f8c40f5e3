import { api, orderTotals, type Drop, type Market, type OrderFields, type OrderMode } from '@market/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { invalidate, useApiMutation } from '@/api';
import { LISTING_READS } from '@/features/listings';
import { useMinute } from '@/features/markets';
import { cacheOrder, ORDER_READS } from '../reads';
import { useDeliveryForm } from './DeliveryForm';
import { holdsAll, windowChoices, type ChosenOffer } from './offers';
import type { OrderSource } from './use-offers';

const WINDOWS_AT_A_TIME = 4;

interface Cart {
  source: OrderSource;
  market: Market | undefined;
  drops: Drop[];
  chosen: ChosenOffer[];
}

function usePickup({ source, market, drops, chosen }: Cart) {
  const now = useMinute();
  const [count, setCount] = useState(WINDOWS_AT_A_TIME);
  const [value, choose] = useState(source.dropId);
  const spot = market?.spots.find(({ id }) => id === chosen[0]?.spotId);
  const goods = chosen.flatMap(({ listingIds }) => listingIds);
  const ownDrops = drops.filter((drop) => holdsAll(drop, goods));
  const windows = spot ? windowChoices(spot, ownDrops, now, count) : [];
  return {
    spot,
    windows,
    window: windows.find((window) => window.value === value) ?? windows[0],
    choose,
    showLater: () => setCount(count + WINDOWS_AT_A_TIME),
  };
}

/** How the order changes hands, what it comes to, and its sending. */
export function useCheckout(cart: Cart, onSent: () => void) {
  const { source, market, chosen } = cart;
  const [wantedMode, setMode] = useState<OrderMode>('pickup');
  const mode = market?.deliveryEnabled ? wantedMode : 'pickup';
  const pickup = usePickup(cart);
  const form = useDeliveryForm();
  const totals = orderTotals(chosen, mode, market?.deliveryFeeCents ?? 0);

  const ordering = useApiMutation(api.createOrder, {
    success: 'Order sent',
    invalidates: ORDER_READS,
    onSuccess(order) {
      cacheOrder(order);
      onSent();
      router.push(`/orders/${order.id}`);
    },
    // A refusal may mean that a price, the stock or the hours have changed.
    onError: ({ retryable }) => void (retryable || invalidate(...LISTING_READS)),
  });

  function place(handover: Partial<OrderFields>) {
    const lines = chosen.map(({ listingId, basketId, qty }) => ({ listingId, basketId, qty }));
    const body = {
      marketId: source.marketId,
      lines,
      mode,
      expectedTotalCents: totals.totalCents,
      ...handover,
    };
    return ordering.mutateAsync({ body });
  }

  function sendForPickup() {
    form.clearErrors();
    const { start, end } = pickup.window ?? {};
    place({ pickupWindowStart: start, pickupWindowEnd: end }).catch(form.showProblem);
  }

  return {
    mode,
    setMode,
    pickup,
    form,
    totals,
    sending: ordering.isPending,
    send: mode === 'delivery' ? form.submit(place) : sendForPickup,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
