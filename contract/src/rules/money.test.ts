import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PRICE_CENTS, readDollars, showDollars } from './money';

test.each([
  ['4', 400],
  ['$4.50', 450],
  ['1,200', 120_000],
  ['.75', 75],
  [' $ 4.5 ', 450],
  ['4.', 400],
  ['75¢', 75],
  ['4$', 400],
  ['19.99', 1999],
  ['＄４', 400],
])('%s is %i cents', (typed, cents) => expect(readDollars(typed)).toEqual({ cents }));

test.each([
  ['1.234', 'more than two decimals'],
  ['4,50', 'Use a period'],
  ['-4', 'negative'],
  ['', 'Enter an amount'],
  ['4-5', 'Enter an amount'],
  ['1e3', 'Enter an amount'],
  ['100,000.01', 'at most'],
])('"%s" is refused with the cause', (typed, cause) => expect(readDollars(typed).problem).toContain(cause));

test('what is shown reads back as the same amount', () =>
  fc.assert(
    fc.property(
      fc.nat(MAX_PRICE_CENTS),
      (cents) => void expect(readDollars(showDollars(cents))).toEqual({ cents }),
    ),
  ));

test('any text gives whole cents or a problem', () =>
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0159.,$ -c') }), (typed) => {
      const { cents, problem } = readDollars(typed);
      expect(Number.isInteger(cents)).toBe(!problem);
    }),
  ));
