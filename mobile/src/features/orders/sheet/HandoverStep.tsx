import { showDollars, type Market } from '@market/contract';
import { View } from 'react-native';
import { Button, ChipGroup, Divider, Fact, Heading, Segments, Text } from '@/ui';
import { Receipt } from '../components/Receipt';
import { DeliveryForm } from './DeliveryForm';
import type { ChosenOffer } from './offers';
import type { Checkout } from './use-checkout';

function PickupWindows({ spot, windows, window, choose, showLater }: Checkout['pickup']) {
  if (!spot) return null;
  return (
    <View className="gap-1">
      <Heading level={3} variant="body" strong>
        Pickup window
      </Heading>
      <Fact icon="location-outline">{`${spot.label} · ${spot.area}`}</Fact>
      <ChipGroup label="Pickup window" options={windows} value={window?.value} onChange={choose} />
      {spot.hours.length > 0 && (
        <Button small variant="plain" label="Show later times" className="self-start" onPress={showLater} />
      )}
    </View>
  );
}

interface Props {
  market: Market;
  chosen: ChosenOffer[];
  checkout: Checkout;
}

export function HandoverStep({ market, chosen, checkout: { mode, setMode, pickup, form } }: Props) {
  const fee = market.deliveryFeeCents ? showDollars(market.deliveryFeeCents) : 'free';
  return (
    <>
      {market.deliveryEnabled && (
        <Segments
          label="Pickup or delivery"
          options={[
            { value: 'pickup', label: 'Pickup' },
            { value: 'delivery', label: `Delivery · ${fee}` },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      {mode === 'delivery' ? <DeliveryForm form={form} market={market} /> : <PickupWindows {...pickup} />}
      <Divider />
      <Receipt lines={chosen} mode={mode} feeCents={market.deliveryFeeCents} />
      <Text variant="note" tone="second">
        Nothing is reserved until {market.owner.displayName} accepts. You pay directly, outside the app.
      </Text>
    </>
  );
}
