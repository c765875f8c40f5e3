import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refused } from '../../platform/http/refusals';
import { afterStep } from './life-cycle';

const DAY_MS = 86_400_000;
const unpublished = {
  status: 'draft',
  statusReason: null,
  soldOut: false,
  needsApproval: false,
  quantity: 3,
  publishedAt: null,
  expiresAt: null,
};

const sellerSteps = fc.oneof(
  fc.record({ kind: fc.constant('submit'), flag: fc.constantFrom(undefined, 'Flagged') }),
  fc.record({ kind: fc.constantFrom('count', 'restock'), quantity: fc.constantFrom(null, 0, 5) }),
  fc.record({ kind: fc.constant('adjust'), by: fc.integer({ min: -4, max: 4 }) }),
  fc.record({ kind: fc.constantFrom('sell_out', 'restock', 'renew', 'expire') }),
);
const history = (steps) => fc.array(fc.tuple(steps, fc.nat(40)), { maxLength: 20 });

function* statesAfter(start, steps) {
  let [state, now] = [start, new Date(0)];
  for (const [step, days] of steps) {
    now = new Date(now.getTime() + days * DAY_MS);
    try {
      state = afterStep(state, step, now);
      yield { ...state, now };
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
    }
  }
}
const posted = afterStep(unpublished, { kind: 'submit' }, new Date(0));

test('nothing a seller does revives what staff took down', () =>
  fc.assert(
    fc.property(fc.constantFrom('reject', 'remove', 'recall'), history(sellerSteps), (kind, steps) => {
      for (const { status } of statesAfter(afterStep(posted, { kind, reason: 'No' }, new Date(0)), steps)) {
        expect(['pending_review', 'rejected', 'removed']).toContain(status);
      }
    }),
  ));

test('a live listing has stock and at most 30 days left', () =>
  fc.assert(
    fc.property(
      history(fc.oneof(sellerSteps, fc.record({ kind: fc.constantFrom('approve', 'reject', 'remove') }))),
      (steps) => {
        for (const { status, quantity, expiresAt, now } of statesAfter(posted, steps)) {
          if (status !== 'active') continue;
          expect(quantity ?? 1).toBeGreaterThan(0);
          expect(expiresAt - now).toBeGreaterThan(0);
          expect(expiresAt - now).toBeLessThanOrEqual(30 * DAY_MS);
        }
      },
    ),
  ));

test('the 30 days start at approval', () => {
  const waiting = afterStep(unpublished, { kind: 'submit', flag: 'Eggs' }, new Date(0));
  expect(afterStep(waiting, { kind: 'approve' }, new Date(2 * DAY_MS)).expiresAt).toEqual(
    new Date(32 * DAY_MS),
  );
});
