import { useState } from 'react';
import { Button } from '@/ui';
import { OrderSheet } from '../sheet/OrderSheet';
import type { OrderSource } from '../sheet/use-offers';

export function OrderAction(source: OrderSource) {
  const [ordering, setOrdering] = useState(false);
  const { listing, basketId } = source;
  const orderable = !listing || (listing.type === 'sell' && listing.status === 'active');
  return (
    <>
      {orderable && (
        <Button
          small={Boolean(basketId)}
          variant={basketId ? 'tinted' : 'primary'}
          label={basketId ? 'Order this Basket' : 'Order'}
          onPress={() => setOrdering(true)}
        />
      )}
      {ordering && <OrderSheet source={source} onClose={() => setOrdering(false)} />}
    </>
  );
}
