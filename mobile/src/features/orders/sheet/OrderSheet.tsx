import { useState } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/api';
import { Button, Callout, EmptyView, FormProblem, QueryView, Sheet } from '@/ui';
import { Amount } from '../components/Receipt';
import { HandoverStep } from './HandoverStep';
import { OfferRow } from './OfferRow';
import { useCheckout } from './use-checkout';
import { useOffers, type OrderSource } from './use-offers';

/** Two steps: the items, then pickup or delivery. */
export function OrderSheet({ source, onClose }: { source: OrderSource; onClose: () => void }) {
  const { market, offers, drops, more } = useOffers(source);
  const [edits, setEdits] = useState<Record<string, number>>({});
  const [continued, setContinued] = useState(false);
  const online = useOnline();

  const openedFrom = source.listing?.id ?? source.basketId;
  const chosen = offers
    .map((offer) => ({ ...offer, qty: edits[offer.id] ?? Number(offer.id === openedFrom) }))
    .filter(({ qty }) => qty > 0);
  const checkout = useCheckout({ source, market: market.data, drops, chosen }, onClose);
  const { form, totals } = checkout;
  const checkingOut = continued && chosen.length > 0;
  const typedAddress = form.formState.isDirty && Boolean(form.getValues('delivery.address'));

  const footer = (
    <>
      <FormProblem control={form.control} />
      {!online && <Callout tone="warning" message="Orders need a connection. Your choices stay here." />}
      {checkingOut ? (
        <>
          <Amount strong label="Total" cents={totals.totalCents} />
          <View className="flex-row gap-2">
            <Button variant="secondary" label="Edit items" onPress={() => setContinued(false)} />
            <Button
              className="flex-1"
              label="Send order"
              disabled={!online}
              busy={checkout.sending}
              onPress={checkout.send}
            />
          </View>
        </>
      ) : (
        <>
          <Amount strong label="Items" cents={totals.itemsCents} />
          <Button label="Continue" disabled={chosen.length === 0} onPress={() => setContinued(true)} />
        </>
      )}
    </>
  );

  return (
    <Sheet
      open
      title={market.data ? `Order from ${market.data.name}` : 'Order'}
      dirty={typedAddress || chosen.length > 1}
      onClose={onClose}
      footer={market.data && !market.error && footer}
    >
      <QueryView query={market}>
        {(loaded) =>
          checkingOut ? (
            <HandoverStep market={loaded} chosen={chosen} checkout={checkout} />
          ) : (
            <>
              {offers.map((offer) => (
                <OfferRow
                  key={offer.id}
                  offer={offer}
                  chosen={chosen}
                  market={loaded}
                  onChange={(qty) => {
                    setContinued(false);
                    setEdits({ ...edits, [offer.id]: qty });
                  }}
                />
              ))}
              {more && <Button variant="plain" label="Show more items" {...more} />}
              {!more && offers.length === 0 && (
                <EmptyView
                  icon="basket-outline"
                  title="Nothing to order"
                  message="Nothing here is for sale right now. Free and trade listings are claimed from their own pages."
                />
              )}
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
