import { OUTCOMES, REPORT_REASONS } from '@market/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterEvent, blankCase, holderAt } from './case-state';
import { outcomesFor, settledBy } from './outcomes';
import { quotesAnyOf } from './quotes';

const START = new Date('2027-05-01T12:00:00Z');
const minutesOn = (minutes) => new Date(START.getTime() + minutes * 60_000);
const after = (...events) =>
  events.reduce((state, event) => afterEvent(state, event, START), blankCase(START));
const reported = (voice, reason = 'spam') => ({ kind: 'reported', voice, reason });
const screened = (perishable) => ({ kind: 'screened', flag: 'Regulated', perishable });

const anyEvent = fc.oneof(
  fc
    .tuple(fc.constantFrom('a', 'b', 'c'), fc.constantFrom(...REPORT_REASONS))
    .map((given) => reported(...given)),
  fc.boolean().map(screened),
  fc
    .constantFrom('cleared', 'edited', 'deleted', 'opened', 'released', 'noted', 'read')
    .map((kind) => ({ kind })),
  fc.constant({ kind: 'leased', moderatorId: 'm' }),
  fc.constant({ kind: 'report_withdrawn', voice: 'a' }),
  fc.uuid().map((decisionId) => ({ kind: 'appealed', decisionId, deciderId: 'm' })),
);
const anyCase = fc
  .tuple(fc.array(anyEvent), fc.constantFrom('listing', 'market'))
  .map(([events, targetType]) => ({ ...after(...events), targetType }));

test('urgent reports are due before perishable screenings, and those before any number of other reports', () => {
  const crowd = Array.from({ length: 200 }, (_, voice) => reported(String(voice)));
  const dueTimes = [
    after(reported('a', 'threat')),
    after(screened(true)),
    after(...crowd),
    after(reported('a')),
  ].map(({ dueAt }) => dueAt.getTime());
  expect(dueTimes).toEqual([...new Set(dueTimes)].sort((a, b) => a - b));
  expect(after(reported('a')).dueAt).toEqual(minutesOn(24 * 60));
});

test('a second reporter brings a case forward, and a repeat does not', () => {
  expect(after(reported('a'), reported('b')).dueAt < after(reported('a')).dueAt).toBe(true);
  expect(after(reported('a'), reported('a', 'scam')).dueAt).toEqual(after(reported('a')).dueAt);
});

test('a lease lasts ten minutes and leaves the version alone', () => {
  const held = after(reported('a'), { kind: 'leased', moderatorId: 'm' });
  expect([holderAt(held, minutesOn(9.9)), holderAt(held, minutesOn(10)), held.version]).toEqual([
    'm',
    null,
    1,
  ]);
});

test('a case is open exactly while it has an outcome to choose, and only then can be held', () => {
  fc.assert(
    fc.property(anyCase, (state) => {
      expect(outcomesFor(state, { alreadyRemoved: true }).length > 0).toBe(state.open);
      if (!state.open) expect(state).toMatchObject({ heldBy: null, urgent: false });
    }),
  );
});

test('every outcome on offer answers something, so any run of decisions closes a case', () => {
  const weight = ({ complaints, screening, appeals, openedByStaff }) =>
    complaints.length + appeals.length + Number(screening !== null) + Number(openedByStaff);
  fc.assert(
    fc.property(anyCase, fc.constantFrom(...OUTCOMES), (state, outcome) => {
      if (!outcomesFor(state, { alreadyRemoved: false }).includes(outcome)) return;
      const voices = state.complaints.map(({ voice }) => voice);
      const next = afterEvent(
        state,
        { kind: 'decided', outcome, settles: settledBy(state, outcome, voices) },
        START,
      );
      expect(weight(next)).toBeLessThan(weight(state));
      expect(next).toMatchObject({ version: state.version + 1, heldBy: null });
    }),
    { numRuns: 300 },
  );
});

test('a note quotes a saying by holding a short one whole, or four words of a long one', () => {
  const quotes = quotesAnyOf(['Ann Lee', 'he keeps coming by my house at night']);
  expect(['Spoke to ANN LEE.', 'She says “coming by my house”'].map(quotes)).toEqual([true, true]);
  expect(['Annual permit, Lee county', 'He keeps bees by my estimate', ''].map(quotes)).toEqual([
    false,
    false,
    false,
  ]);
});
