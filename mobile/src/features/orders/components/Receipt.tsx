import { lineTotalCents, orderTotals, showDollars, type OrderLine, type OrderMode } from '@market/contract';
import { View } from 'react-native';
import { Divider, Text } from '@/ui';

export function Amount({ label, cents, strong }: { label: string; cents: number; strong?: boolean }) {
  const variant = strong ? 'heading' : 'callout';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${showDollars(cents)}`}
      className="flex-row justify-between gap-3"
    >
      <Text variant={variant} className="flex-1">
        {label}
      </Text>
      <Text variant={variant}>{showDollars(cents)}</Text>
    </View>
  );
}

export const unitPrice = ({ priceCents, unit }: Pick<OrderLine, 'priceCents' | 'unit'>) =>
  showDollars(priceCents) + (unit ? ` / ${unit}` : '');

/** The lines and the fee. Put the total after it. */
export function Receipt({
  lines,
  mode,
  feeCents,
}: {
  lines: OrderLine[];
  mode: OrderMode;
  feeCents: number;
}) {
  const { itemsCents, deliveryFeeCents } = orderTotals(lines, mode, feeCents);
  return (
    <View className="gap-2">
      {lines.map((line, index) => (
        <View key={index}>
          <Amount label={`${line.qty} × ${line.title}`} cents={lineTotalCents(line)} />
          <Text variant="note" tone="second">
            {[unitPrice(line), line.contents.join(', ')].filter(Boolean).join(' · ')}
          </Text>
        </View>
      ))}
      {mode === 'delivery' && (
        <>
          <Divider />
          <Amount label="Items" cents={itemsCents} />
          <Amount label="Delivery fee" cents={deliveryFeeCents} />
        </>
      )}
    </View>
  );
}
