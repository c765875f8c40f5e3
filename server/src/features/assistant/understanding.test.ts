import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { outcomeOf, readPhrasings, SAMPLE_SELLER, scorePhrasings } from '../../../test/phrasings/score';
import { pastPeriodIn } from './answers/period';
import { interpret } from './interpret';
import { learnIntents } from './understanding/intent-matcher';

let situation;
beforeAll(async () => {
  situation = { ...SAMPLE_SELLER, matchIntent: await learnIntents() };
});

const goods = fc.constantFrom('cucumbers', 'honey', 'jam', 'eggs', 'zukes');
const order = fc
  .tuple(fc.constantFrom('mark the # sold out', 'renew the #', 'restock the #', 'set the # to $3'), goods)
  .map(([pattern, name]) => pattern.replace('#', name));
const proposalFor = async (text) => (await interpret({ text }, situation)).proposal;

describe('by words alone, before the model has loaded', () => {
  it('understands 95% of the development phrasings, and proposes no wrong change', async () => {
    const phrasings = readPhrasings('development');
    const { misses, wrongChanges } = await scorePhrasings(phrasings, situation);
    expect(wrongChanges).toEqual([]);
    expect(misses.length).toBeLessThan(phrasings.length * 0.05);
  });

  it('proposes nothing for a negation, a question or a maybe', () => {
    const frame = fc.constantFrom(
      "don't #",
      'please do NOT #',
      'never #',
      'should I #?',
      'how do I #',
      'I might #',
      '# tomorrow',
      '# if it rains',
      '#. Actually, never mind',
    );
    return fc.assert(
      fc.asyncProperty(frame, order, async (outer, inner) => {
        expect(await proposalFor(outer.replace('#', () => inner))).toBeUndefined();
      }),
    );
  });

  it('reads an order the same in any case, spacing and courtesy', () =>
    fc.assert(
      fc.asyncProperty(
        order,
        fc.constantFrom('  # ', 'Please #.', 'hey, can you #?', '#, thanks! 🌱'),
        async (text, frame) => {
          const dressed = frame.replace('#', () => text.toUpperCase().replaceAll(' ', '\u00A0 '));
          expect(await outcomeOf(dressed, situation)).toBe(await outcomeOf(text, situation));
        },
      ),
    ));

  it('proposes exactly the price that was typed', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1201, max: 9_999_999 }), async (cents) => {
        const typed = (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
        expect(await outcomeOf(`change the honey to ${typed}`, situation)).toBe(`set_price honey ${cents}`);
      }),
    ));

  it('proposes nothing for any stray text', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 80 }), async (text) => {
        expect(await proposalFor(text)).toBeUndefined();
      }),
    ));
});

describe('a follow-up', () => {
  async function converse(...texts) {
    let result = {};
    for (const text of texts) result = await interpret({ text, pending: result.pending }, situation);
    return result.proposal?.summary;
  }

  it('names the listing, then the figure', async () => {
    expect(await converse('change the tomato price', 'the cherry ones', '4.50')).toBe(
      'Change the price of Cherry tomatoes from $4 / pint to $4.50 / pint',
    );
  });

  it('settles a count that could have been eggs or dozens', async () => {
    expect(await converse('got 24 more eggs', '2 dozen')).toBe('Restock Farm fresh eggs: 2 in stock');
  });

  it('agrees to a near match', async () => {
    expect(await converse('strawberries are sold out', 'yes')).toBe('Mark Strawberry jam sold out');
  });

  it.each(['no', 'not the cherry ones', 'how much are cherry tomatoes?'])(
    'completes nothing with "%s"',
    async (text) => {
      expect(await converse('tomatoes are sold out', text)).toBeUndefined();
    },
  );
});

it.each([
  ['in may', '2026-05-01', '2026-05-31'],
  ['in feb', '2027-02-01', '2027-02-28'],
  ['march 2024', '2024-03-01', '2024-03-31'],
  ['last month', '2027-02-01', '2027-02-28'],
  ['last year', '2026-01-01', '2026-12-31'],
  ['the past 7 days', '2027-03-04', '2027-03-10'],
  ['may i see yesterday', '2027-03-09', '2027-03-09'],
])('on March 10, 2027, sales "%s" run from %s to %s', (wording, from, to) => {
  expect(pastPeriodIn(wording, '2027-03-10')).toMatchObject({ from, to });
});
