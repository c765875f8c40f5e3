import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dot, MODEL_SIZES, normalized, packVector, unpackVector } from '../../../platform/models';
import { loadCatalogue } from '../catalogue';
import { isSure, judge, needsSecondOpinion } from './judgment';
import { fingerprintOf, readLabelVectors, refreshedVectors } from './label-vectors';
import { labelsFor } from './labels';

const labels = labelsFor(loadCatalogue());
/** A cosine for each label: these for the named ones, and a low one for the rest. */
const cosines = (given) => labels.map((label) => given[label.item?.id ?? label.prompts[0]] ?? -0.1);
const idsOf = ({ item, alternatives }) => [item, ...alternatives].map(({ id }) => id);

test.each(MODEL_SIZES)('the %s vectors match the catalogue; if not, run "npm run vectors"', (size) => {
  expect(Object.keys(readLabelVectors(size))).toEqual(labels.map(fingerprintOf));
});

test('refreshing the vectors embeds only what changed', async () => {
  const [kept, dropped] = labels;
  const added = { kind: 'other', prompts: ['a new thing'] };
  const embedded = [];
  const stored = { [fingerprintOf(kept)]: 'kept', [fingerprintOf(dropped)]: 'dropped' };
  const vectors = await refreshedVectors([kept, added], stored, async (prompt) =>
    Float32Array.of(embedded.push(prompt)),
  );
  expect([embedded, Object.values(vectors)]).toEqual([
    added.prompts,
    ['kept', packVector(Float32Array.of(1))],
  ]);
});

test('a packed vector keeps its direction', () =>
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1000, max: 1000 }), { maxLength: 64 }), (values) => {
      const vector = Float32Array.of(1, ...values);
      expect(dot(normalized(vector), unpackVector(packVector(vector)))).toBeGreaterThan(0.999);
    }),
  ));

test('a clear lead is sure, and needs no second opinion', () => {
  const judgment = judge(labels, cosines({ zucchini: 0.15, cucumbers: 0.1 }));
  expect([idsOf(judgment).slice(0, 2), isSure(judgment), needsSecondOpinion(judgment)]).toEqual([
    ['zucchini', 'cucumbers'],
    true,
    false,
  ]);
});

test('a close call is unsure, and the large model can overturn it', () => {
  const base = cosines({ zucchini: 0.15, cucumbers: 0.148 });
  expect([isSure(judge(labels, base)), needsSecondOpinion(judge(labels, base))]).toEqual([false, true]);
  expect(judge(labels, base, cosines({ zucchini: 0.1, cucumbers: 0.15 })).item.id).toBe('cucumbers');
});

test('varieties add up under their parent, and one is named only when it stands out', () => {
  const split = {
    'cherry-tomatoes': 0.15,
    'roma-tomatoes': 0.15,
    'heirloom-tomatoes': 0.15,
    persimmons: 0.155,
  };
  expect(judge(labels, cosines(split)).item.id).toBe('tomatoes');
  expect(judge(labels, cosines({ 'cherry-tomatoes': 0.15, tomatoes: 0.1 })).item.id).toBe('cherry-tomatoes');
});

test('a common item beats a rare look-alike that is barely ahead', () => {
  expect(judge(labels, cosines({ sunchokes: 0.155, ginger: 0.15 })).item.id).toBe('ginger');
});

test('what is not goods is refused, and writing is told apart', () => {
  expect(judge(labels, cosines({ 'a dog': 0.15, fudge: 0.12 })).kind).toBe('other');
  expect(judge(labels, cosines({ 'a price list': 0.15, tomatoes: 0.12 })).kind).toBe('writing');
});

test('whatever the scores, the title and its alternatives are four different items', () => {
  const scores = fc.array(fc.double({ min: -1, max: 1, noNaN: true }), {
    minLength: labels.length,
    maxLength: labels.length,
  });
  fc.assert(
    fc.property(scores, (base) => {
      const judgment = judge(labels, base);
      fc.pre(judgment.kind === 'goods');
      expect(new Set(idsOf(judgment)).size).toBe(4);
    }),
    { numRuns: 20 },
  );
});
