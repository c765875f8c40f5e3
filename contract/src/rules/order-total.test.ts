import fc from 'fast-check';
import { expect, test } from 'vitest';
import { orderTotals, showOrderLines, unitsNeeded } from './order-total';

const qty = fc.integer({ min: 1, max: 20 });
const lines = fc.array(fc.record({ priceCents: fc.nat(10_000_000), qty }), { maxLength: 50 });

test('a total is what the units cost one by one, with the fee once and only for delivery', () =>
  fc.assert(
    fc.property(lines, fc.nat(10_000), (ordered, fee) => {
      const units = ordered.flatMap((line) => Array(line.qty).fill(line.priceCents));
      const items = units.reduce((sum, price) => sum + price, 0);
      expect(orderTotals(ordered, 'pickup', fee)).toMatchObject({ deliveryFeeCents: 0, totalCents: items });
      expect(orderTotals(ordered, 'delivery', fee).totalCents).toBe(items + fee);
    }),
  ));

test('a listing that is ordered alone and in a Basket is needed for both', () => {
  const needed = unitsNeeded([
    { listingIds: ['kale'], qty: 2 },
    { listingIds: ['kale', 'leeks'], qty: 3 },
  ]);
  expect(Object.fromEntries(needed)).toEqual({ kale: 5, leeks: 3 });
});

test('a long order is cut short with a count of the rest', () => {
  const ordered = ['Kale', 'Leeks', 'Beets'].map((title) => ({ title, qty: 2 }));
  expect(showOrderLines(ordered)).toBe('2 × Kale, 2 × Leeks, 2 × Beets');
  expect(showOrderLines(ordered, 1)).toBe('2 × Kale and 2 more');
});
