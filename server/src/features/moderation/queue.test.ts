import { api } from '@market/contract';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { byId, caseOn, decideOn, EGGS, report, verdict, wholeQueue } from '../../../test/staff';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp();
const outbox = [];
let dana, eli, seller, buyer;

beforeAll(async () => {
  town.app.services.mailer = { send: async (mail) => outbox.push(mail) };
  [dana, eli] = [await town.moderator('Dana'), await town.moderator('Eli')];
  [seller, buyer] = [await town.signUp({ name: 'Sam' }), await town.signUp({ name: 'Bea' })];
});

afterEach(async () => {
  town.advance({ minutes: 10 });
  for (const row of await wholeQueue(eli))
    await eli.call(api.decideCase, verdict(row, row.screening ? 'approve' : 'dismiss'));
  outbox.length = 0;
});

const next = (moderator, body?) => moderator.call(api.leaseNextCase, { body });

async function reported(title, reason = 'spam', owner = seller) {
  const listing = await owner.post({ title });
  await report(buyer, 'listing', listing, reason);
  return listing;
}

test('threats lead, then perishable screenings, then what more people reported', async () => {
  await reported('Once');
  await report(await town.signUp(), 'listing', await reported('Twice'));
  await seller.post({ ...EGGS, title: 'Perishable' });
  await reported('Threat', 'threat');
  expect((await wholeQueue(dana)).map(({ title }) => title)).toEqual([
    'Threat',
    'Perishable',
    'Twice',
    'Once',
  ]);
  expect((await next(dana, { lane: 'screenings' })).title).toBe('Perishable');
});

test('a new threat passes a case that is overdue, which is marked as it nears 24 hours', async () => {
  await reported('Old');
  town.advance({ hours: 30 });
  await reported('Threat', 'threat');
  const queue = await wholeQueue(dana);
  expect(queue).toMatchObject([
    { title: 'Threat', aging: false },
    { title: 'Old', aging: true },
  ]);
  expect(await dana.call(api.countCases)).toEqual({
    counts: { all: 2, urgent: 1, reports: 2, screenings: 0, appeals: 0 },
    aging: 1,
    oldestOpenedAt: queue[1].openedAt,
  });
});

test("a lease keeps a colleague off for ten minutes, is renewable, and shows its holder's name", async () => {
  const listing = await reported('Held');
  const held = await next(dana);
  expect((await eli.attempt(api.leaseNextCase)).status).toBe(204);
  expect((await wholeQueue(eli))[0].lease.holder.displayName).toBe('Dana');
  town.advance({ minutes: 9 });
  await dana.call(api.leaseCase, byId(held));
  town.advance({ minutes: 9 });
  await expect(decideOn(eli, listing, 'dismiss')).rejects.toThrow(/409.*Dana is working on/);
  town.advance({ minutes: 1 });
  expect((await next(eli)).id).toBe(held.id);
});

test('skipping a case gives it back and takes the one after', async () => {
  await reported('First');
  await reported('Second');
  const first = await next(dana);
  expect((await next(dana, { swap: true, skip: [first.id] })).title).toBe('Second');
  expect((await next(eli)).title).toBe('First');
});

test('a stale decision is refused with what changed', async () => {
  const listing = await reported('Busy');
  const seen = await caseOn(dana, listing);
  const refusal = async () =>
    (await dana.attempt(api.decideCase, verdict(seen, 'dismiss'))).body.error.message;
  await report(buyer, 'listing', listing, 'unsafe_food');
  expect(await refusal()).toBe('“Busy” has changed since you opened it. Reported: Unsafe food.');
  await decideOn(eli, listing, 'remove');
  expect(await refusal()).toBe('“Busy” is closed. Reported: Unsafe food. Removed by Eli.');
});

test("a personal account's cases go to a colleague, unless every colleague has the same stake", async () => {
  const personal = await town.signUp();
  const name = (moderator, { email }) =>
    moderator.call(api.namePersonalAccount, { body: { personalEmail: email } });
  await name(dana, personal);
  const { id } = await caseOn(eli, await reported('Mine', 'threat', personal));
  expect(await next(dana)).toBeUndefined();
  expect((await dana.attempt(api.getCase, byId({ id }))).status).toBe(403);
  expect((await dana.call(api.getPersonFile, byId(buyer))).openReports).toEqual([]);
  expect(outbox.map(({ to }) => to)).toEqual([eli.email]);

  await name(eli, personal);
  expect((await next(dana)).id).toBe(id);
});

test("staff hear of a threat at once, without users' words, and a failed mail is sent later", async () => {
  const { mailer } = town.app.services;
  const { send } = mailer;
  mailer.send = () => Promise.reject(new Error('No SMTP'));
  town.app.services.log.level = 'silent';
  const { id } = await caseOn(dana, await reported('Secret words', 'threat'));
  mailer.send = send;
  town.advance({ minutes: 6 });
  await town.sweep();
  await town.sweep();
  const alerts = outbox.filter(({ subject }) => subject.includes('threat'));
  expect(alerts.map(({ to }) => to).sort()).toEqual([dana.email, eli.email].sort());
  expect(alerts[0].text).toContain(`/staff/cases/${id}`);
  expect(JSON.stringify(outbox)).not.toContain('Secret');
});

test('staff hear of the rest once a day, and only when something waits', async () => {
  town.advance({ days: 1 });
  await town.sweep();
  await reported('Routine');
  expect(outbox).toEqual([]);
  for (let hour = 0; hour < 2; hour++) {
    await town.sweep();
    town.advance({ hours: 1 });
  }
  expect(outbox.map(({ subject }) => subject)).toEqual(Array(2).fill('1 case is waiting for review'));
});

test('stock reasons can be added, reworded and deleted', async () => {
  const texts = async () => (await eli.call(api.listStockReasons)).items.map(({ text }) => text);
  const before = await texts();
  const reason = await dana.call(api.addStockReason, { body: { outcome: 'warn', text: 'Be kind' } });
  await dana.call(api.updateStockReason, { ...byId(reason), body: { outcome: 'warn', text: 'Be kinder' } });
  expect(await texts()).toEqual([...before, 'Be kinder']);
  await dana.call(api.deleteStockReason, byId(reason));
  expect(await texts()).toEqual(before);
});
