interface PricedLine {
  priceCents: number;
  qty: number;
}

export const lineTotalCents = ({ priceCents, qty }: PricedLine) => priceCents * qty;

/** Price × quantity for each line, plus the Market's fee when delivery is chosen. */
export function orderTotals(lines: PricedLine[], mode: 'pickup' | 'delivery', marketFeeCents: number) {
  const itemsCents = lines.reduce((sum, line) => sum + lineTotalCents(line), 0);
  const deliveryFeeCents = mode === 'delivery' ? marketFeeCents : 0;
  return { itemsCents, deliveryFeeCents, totalCents: itemsCents + deliveryFeeCents };
}

/** How many of each listing the lines use up. A Basket holds one of each of its listings. */
export function unitsNeeded(lines: { listingIds: string[]; qty: number }[]) {
  const units = new Map<string, number>();
  for (const { listingIds, qty } of lines) {
    for (const id of listingIds) units.set(id, (units.get(id) ?? 0) + qty);
  }
  return units;
}

/** "2 × Tomatoes, 1 × Basil", or with `most` "2 × Tomatoes and 3 more". */
export function showOrderLines(lines: { title: string; qty: number }[], most = lines.length) {
  const shown = lines.slice(0, most).map(({ title, qty }) => `${qty} × ${title}`);
  return shown.join(', ') + (lines.length > most ? ` and ${lines.length - most} more` : '');
}
