import fc from 'fast-check';
import { expect, test } from 'vitest';
import { neighborsPrice, unitKey } from './price-rules';

const ask = (ownerId, priceCents, unit = 'lb') => ({ ownerId, priceCents, unit });

test.each([
  ['lb', ['LB', 'lbs', 'per pound', '1 Lb.', '/lb', 'a pound']],
  ['dozen', ['doz.', 'Dozen', 'per dozen']],
  ['bunch', ['bunches']],
  ['each', ['ea', 'piece']],
])('other spellings of %s are that unit', (unit, spellings) => {
  expect(spellings.map(unitKey)).toEqual(spellings.map(() => unitKey(unit)));
});

test('a part or a multiple of a unit is another unit', () => {
  expect(['1/2 lb', '5 lb', '1.5 lb', 'half pound'].map(unitKey)).not.toContain('lb');
});

test("one seller's many listings are one vote", () => {
  const flood = Array.from({ length: 50 }, () => ask('ann', 9900));
  expect(neighborsPrice([...flood, ask('bo', 300)], ['lb'])).toBeUndefined();
  expect(neighborsPrice([...flood, ask('bo', 300), ask('cy', 350)], ['lb']).suggestedPriceCents).toBe(350);
});

test('a later unit is used when too few sell by the first', () => {
  const asks = [ask('ann', 900), ...['bo', 'cy', 'di'].map((seller) => ask(seller, 450, 'pint'))];
  expect(neighborsPrice(asks, ['lb', 'pint'])).toMatchObject({
    unit: 'pint',
    priceBasis: { label: '3 neighbors ask $4.50' },
  });
});

test('at least half of the sellers ask no more than the price, and half no less', () =>
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 100_000 }), { minLength: 3 }), (prices) => {
      const { suggestedPriceCents } = neighborsPrice(
        prices.map((cents, seller) => ask(`${seller}`, cents)),
        ['lb'],
      );
      expect(prices.filter((cents) => cents <= suggestedPriceCents).length).toBeGreaterThanOrEqual(
        prices.length / 2,
      );
      expect(prices.filter((cents) => cents >= suggestedPriceCents).length).toBeGreaterThanOrEqual(
        prices.length / 2,
      );
    }),
  ));
