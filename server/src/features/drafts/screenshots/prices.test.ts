import { MAX_PRICE_CENTS, showDollars } from '@market/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPrice } from './prices';

test.each([
  ['$4.50/lb', 450, 'lb'],
  ['$4.50/Ib', 450, 'lb'],
  ['$4.50llb', 450, 'lb'],
  ['$4.25 | dozen', 425, 'dozen'],
  ['S4.50 ea.', 450, 'each'],
  ['$6 a dozen', 600, 'dozen'],
  ['$3 per half dozen', 300, 'half dozen'],
  ['$3 / 1/2 dozen', 300, 'half dozen'],
  ['75¢ each', 75, 'each'],
  ['$.75', 75, null],
  ['4.50', 450, null],
  ['3/lb', 300, 'lb'],
  ['USD 12.00', 1200, null],
  ['2 for $5', 250, 'each'],
  ['2/$5', 250, 'each'],
  ['3 for $5', 500, 'set of 3'],
  ['2 lbs for $7', 350, 'lb'],
  ['8 oz for $12', 1200, '8 oz'],
  ['$10 for 3', 1000, 'set of 3'],
  ['$9 / 12 oz', 900, '12 oz'],
  ['$3 each or 2 for $5', 300, 'each'],
  ['Was $6, now $4', 400, null],
  ['$8.00 (20% off)', 800, null],
  ['$8.00 ($0.50/oz)', 800, null],
  ['$12.00 FREE shipping', 1200, null],
  ['Free', 0, null],
])('"%s" is %i cents for the unit %s', (line, cents, unit) => {
  expect(readPrice(line)).toMatchObject({ cents, unit });
});

test.each([
  '$3-5',
  '$3 to $5',
  'From $12',
  '$12.00+',
  '$6.00 $4.00',
  '$4.5O',
  '$4.505',
  '$4,50',
  '$31lb',
  'CA$5',
  '€4.50',
])('"%s" is doubtful, so it stays blank', (line) => expect(readPrice(line)?.cents).toBeNull());

test.each([
  'Free delivery on orders over $35',
  '$5 off',
  'Subtotal $18.00',
  'Honey 12 oz',
  '1.25 lb',
  '9:41',
  '4.85 (212)',
  'Listed 6/14',
])('"%s" prices no goods', (line) => expect(readPrice(line)).toBeNull());

test('a title and price are told apart, however the price is spelled', () => {
  const title = fc.constantFrom('Eggs', 'Honey 12 oz', '9 inch pie', 'Jam, 1.25 lb');
  const unit = fc.constantFrom('lb', 'dozen', 'jar', 'bunch', 'pint');
  const per = fc.constantFrom('/', ' / ', ' per ', ' a ', ' ');
  fc.assert(
    fc.property(title, fc.integer({ min: 1, max: MAX_PRICE_CENTS }), per, unit, (rest, cents, per, unit) => {
      expect(readPrice(`${rest} ${showDollars(cents)}${per}${unit}`)).toEqual({ cents, unit, rest });
    }),
  );
});

test('a deal costs the buyer the same however it is read', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 24 }), fc.integer({ min: 1, max: 9999 }), (count, total) => {
      const { cents, unit } = readPrice(`${count} for ${showDollars(total)}`);
      expect(unit === 'each' ? cents * count : cents).toBe(total);
    }),
  );
});

test('any text gives a price within bounds, or none', () => {
  const piece = fc.constantFrom(...'$¢.,/ 01259-', ' for ', 'lb', 'each', '99999');
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 20 }), (line) => {
      expect(readPrice(line)?.cents ?? 0).toSatisfy(
        (cents) => Number.isInteger(cents) && cents >= 0 && cents <= MAX_PRICE_CENTS,
      );
    }),
  );
});
