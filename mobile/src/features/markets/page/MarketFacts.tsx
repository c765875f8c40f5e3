import type { Market } from '@market/contract';
import { setStringAsync } from 'expo-clipboard';
import { notify } from '@/lib';
import { IconButton, Row, RowGroup, Section, Text } from '@/ui';
import { SpotRow } from '../spots/SpotsPage';
import { deliveryText } from '../wording';

async function copy(text: string) {
  if (await setStringAsync(text)) notify('Copied');
}

/** The story, where and when to pick up, and how to pay. */
export function MarketFacts({ market }: { market: Market }) {
  const { story, spots, deliveryEnabled, paymentHandles, owner } = market;
  return (
    <>
      {story ? (
        <Section title="Our story">
          <Text selectable tone="second" className="-mt-1">
            {story}
          </Text>
        </Section>
      ) : null}
      {spots.length > 0 && (
        <Section title={deliveryEnabled ? 'Pickup and delivery' : 'Pickup'}>
          <RowGroup note="Directions come in chat, once your order or request is accepted.">
            {spots.map((spot) => (
              <SpotRow key={spot.id} spot={spot} />
            ))}
            {deliveryEnabled && (
              <Row icon="bicycle-outline" label="Local delivery" detail={deliveryText(market)} />
            )}
          </RowGroup>
        </Section>
      )}
      {paymentHandles.length > 0 && (
        <Section title="Ways to pay">
          <RowGroup
            note={`You pay ${owner.displayName} directly. The app handles no money, so pay at pickup when you can.`}
          >
            {paymentHandles.map(({ label, value }, at) => (
              <Row
                key={at}
                icon="wallet-outline"
                label={label}
                detail={value}
                trailing={
                  <IconButton
                    icon="copy-outline"
                    tone="second"
                    label={`Copy ${label} handle`}
                    onPress={() => copy(value)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
