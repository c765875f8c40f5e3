import { randomUUID } from 'node:crypto';
import { api } from '@market/contract';
import { expect, it } from 'vitest';
import { useTestApp } from '../../../test/test-app';
import { recordOrderSale } from '.';

const town = useTestApp();

const add = (person, fields) =>
  person.call(api.addLedgerEntry, {
    body: { kind: 'sale', amountCents: 2000, date: '2027-05-10', ...fields },
  });
const summary = (person, month) => person.call(api.getLedgerSummary, { query: { month } });

it("totals a month's own days, and no one else's", async () => {
  const [seller, other] = [await town.signUp(), await town.signUp()];
  expect(await add(seller, { date: '2027-05-01' })).toMatchObject({ source: 'offapp', date: '2027-05-01' });
  await add(seller, { kind: 'expense', expenseCategory: 'seed', amountCents: 500, date: '2027-05-31' });
  await add(seller, { date: '2027-04-30', amountCents: 700 });
  await add(seller, { date: '2027-06-01' });
  await add(other, {});

  const may = await summary(seller, '2027-05');
  expect(may).toMatchObject({ salesCents: 2000, expensesCents: 500, netCents: 1500 });
  expect(may.trend.map(({ netCents }) => netCents)).toEqual([0, 0, 0, 0, 700, 1500]);
});

it('keeps the day as it was written, in any time zone', async () => {
  const seller = await town.signUp();
  for (const date of ['2027-05-31T23:30:00-10:00', '2027-05-31T00:00:00.000Z']) {
    expect((await add(seller, { date })).date).toBe('2027-05-31');
  }
});

it('lets only its owner edit or delete an entry, and drops what no longer fits its kind', async () => {
  const [seller, other] = [await town.signUp(), await town.signUp()];
  const params = await add(seller, { kind: 'expense', miles: 12.5, note: 'To market' });
  expect(params).toMatchObject({ expenseCategory: 'mileage', miles: 12.5 });
  expect((await other.attempt(api.updateLedgerEntry, { params, body: { note: '' } })).status).toBe(404);
  expect((await other.attempt(api.deleteLedgerEntry, { params })).status).toBe(404);

  const edited = await seller.call(api.updateLedgerEntry, { params, body: { kind: 'sale' } });
  expect(edited).toMatchObject({ note: 'To market', amountCents: 2000, expenseCategory: null, miles: null });
  await seller.call(api.deleteLedgerEntry, { params });
  expect((await summary(seller, '2027-05')).salesCents).toBe(0);
});

it('names the field that is wrong', async () => {
  const seller = await town.signUp();
  const { body } = await seller.attempt(api.addLedgerEntry, {
    body: { kind: 'sale', amountCents: 0, date: '2027-02-30' },
  });
  expect(Object.keys(body.error.fields)).toEqual(['amountCents', 'date']);
});

it('pages through one busy day with no gap or repeat', async () => {
  const seller = await town.signUp();
  const added = await Promise.all(Array.from({ length: 35 }, () => add(seller, {})));
  const first = await seller.call(api.listLedgerEntries, { query: { month: '2027-05' } });
  const second = await seller.call(api.listLedgerEntries, {
    query: { month: '2027-05', cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    added.map(({ id }) => id).sort(),
  );
});

it("writes one entry for an order, on the seller's own day", async () => {
  town.setNow('2027-06-01T03:00:00Z');
  const seller = await town.signUp();
  const sale = { orderId: randomUUID(), sellerId: seller.id, amountCents: 1100, note: '2 × Tomatoes' };
  await Promise.all([1, 2].map(() => town.inTransaction((work) => recordOrderSale(work, sale))));
  const { items } = await seller.call(api.listLedgerEntries);
  expect(items).toMatchObject([
    { source: 'app', date: '2027-05-31', amountCents: 1100, orderId: sale.orderId },
  ]);
  expect(
    (await seller.attempt(api.updateLedgerEntry, { params: items[0], body: { kind: 'expense' } })).status,
  ).toBe(422);
});
