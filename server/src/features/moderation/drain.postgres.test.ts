import { api } from '@market/contract';
import { expect, test } from 'vitest';
import { byId, caseOn, EGGS, verdict, wholeQueue } from '../../../test/staff';
import { useTestApp } from '../../../test/test-app';
import { decisions } from './tables';

const town = useTestApp();
const threeModerators = () => Promise.all(['Dana', 'Eli', 'Flo'].map((name) => town.moderator(name)));

test('three moderators drain 300 cases at once, and each is decided exactly once', async () => {
  const staff = await threeModerators();
  const sellers = await Promise.all(Array.from({ length: 6 }, () => town.signUp()));
  await Promise.all(
    sellers.map(async (seller) => {
      for (let posted = 0; posted < 50; posted++) await seller.post(EGGS);
    }),
  );
  const waiting = (await wholeQueue(staff[0])).map(({ id }) => id);
  expect(new Set(waiting).size).toBe(300);

  // Any refusal throws, so a case that was handed to two of them fails the test.
  const shares = await Promise.all(
    staff.map(async (moderator) => {
      let decided = 0;
      for (let held; (held = await moderator.call(api.leaseNextCase)); decided++)
        await moderator.call(api.decideCase, verdict(held, decided % 2 ? 'approve' : 'reject'));
      return decided;
    }),
  );

  expect(Math.min(...shares)).toBeGreaterThan(0);
  expect((await town.db.select().from(decisions)).map(({ caseId }) => caseId).sort()).toEqual(waiting.sort());
  expect((await staff[0].call(api.countCases)).counts).toMatchObject({ all: 0, screenings: 0 });
}, 120_000);

test('of three decisions made at once on a case that nobody holds, one stands', async () => {
  const staff = await threeModerators();
  const file = await caseOn(staff[0], await (await town.signUp()).post(EGGS));
  const replies = await Promise.all(
    staff.map((moderator) => moderator.attempt(api.decideCase, verdict(file, 'reject'))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('an edit that races an approval never goes live unseen', async () => {
  const [moderator, seller] = [await town.moderator(), await town.signUp()];
  for (let round = 0; round < 10; round++) {
    const eggs = await seller.post(EGGS);
    const file = await caseOn(moderator, eggs);
    await Promise.all([
      moderator.attempt(api.decideCase, verdict(file, 'approve')),
      seller.call(api.updateListing, { ...byId(eggs), body: { description: 'Unseen' } }),
    ]);
    expect((await seller.call(api.getListing, byId(eggs))).status).toBe('pending_review');
    expect((await caseOn(moderator, eggs)).status).toBe('open');
  }
});
