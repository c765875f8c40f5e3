import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mileageCents, mileageRateOn } from './mileage';

it.each([
  ['2023-12-31', null],
  ['2024-01-01', 67],
  ['2025-12-31', 70],
  ['2026-06-30', 72.5],
  ['2026-07-01', 76],
])('a trip on %s is offered %s cents a mile', (day, rate) => {
  expect(mileageRateOn(day).centsPerMile).toBe(rate);
});

it('says when a trip is later than the newest known rate', () => {
  expect(mileageRateOn('2027-01-01')).toEqual({
    centsPerMile: 76,
    explanation: expect.stringContaining('no IRS rate for 2027 yet'),
  });
});

it('rounds half a cent up, as whole-number arithmetic does', () => {
  fc.assert(
    fc.property(fc.nat(100_000), (tenths) => {
      expect(mileageCents(tenths / 10, 72.5)).toBe(Math.floor((tenths * 725 + 50) / 100));
    }),
  );
});
