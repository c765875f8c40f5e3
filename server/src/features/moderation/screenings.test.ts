import { api } from '@market/contract';
import { expect, test } from 'vitest';
import { plainPhoto } from '../../../test/client';
import { reverse } from '../../../test/dealings';
import { byId, caseOn, decideOn, EGGS, verdict } from '../../../test/staff';
import { edit, statusFor, updatesOf, useStaffedTown } from '../../../test/staffed-town';

const { town, dana, neighbors } = useStaffedTown();

test('an approved listing goes live and reaches its followers once, even if approved again', async () => {
  const [seller, follower] = await neighbors('Sam', 'Fay');
  await follower.call(api.followMarket, { params: { id: seller.marketId } });
  const eggs = await seller.post(EGGS);
  expect([await statusFor(follower, eggs), await updatesOf(follower)]).toEqual([404, []]);

  const approval = await decideOn(dana, eggs, 'approve');
  await town.sweep();
  const [update] = await updatesOf(follower);
  expect(update.listingIds).toEqual([eggs.id]);
  await follower.call(api.markUpdatesRead, { body: {} });

  await reverse(dana, approval);
  expect(await statusFor(follower, eggs)).toBe(404);
  await decideOn(dana, eggs, 'approve');
  await town.sweep();
  expect(await updatesOf(follower)).toMatchObject([{ id: update.id, read: true }]);
});

test('an approval covers only the version that was reviewed', async () => {
  const [seller] = await neighbors('Sam');
  const eggs = await seller.post(EGGS);
  const seen = await caseOn(dana, eggs);
  await edit(seller, eggs, { priceCents: 900 });
  expect((await caseOn(dana, eggs)).version).toBe(seen.version);
  await edit(seller, eggs, { description: 'With raw milk' });
  const { status, body } = await dana.attempt(api.decideCase, verdict(seen, 'approve'));
  expect([status, body.error.message]).toEqual([409, expect.stringContaining('sent to review again')]);
  expect(await statusFor(seller, eggs)).toBe('pending_review');
});

test('a rejected seller reads the reason, mends the listing, and is reviewed again in the same case', async () => {
  const [seller] = await neighbors('Sam');
  const eggs = await seller.post(EGGS);
  const { id } = await decideOn(dana, eggs, 'reject', { reason: 'Add allergens' });
  expect(await seller.call(api.getListing, byId(eggs))).toMatchObject({ statusReason: 'Add allergens' });
  await edit(seller, eggs, { allergens: 'Egg' });
  expect(await caseOn(dana, eggs)).toMatchObject({ id, status: 'open', current: { allergens: 'Egg' } });
});

test('a case closes by itself when the flagged words or the listing go', async () => {
  const [seller] = await neighbors('Sam');
  const [wine, eggs] = [await seller.post({ title: 'Plum wine' }), await seller.post(EGGS)];
  await edit(seller, wine, { title: 'Plums' });
  await seller.call(api.deleteListing, byId(eggs));
  expect([(await caseOn(dana, wine)).status, (await caseOn(dana, eggs)).status]).toEqual([
    'closed',
    'closed',
  ]);
});

test("a permit's expiry brings its listing back, with the permit shown as expired", async () => {
  const [seller] = await neighbors('Sam');
  const form = { categoryId: 'eggs', expiresOn: town.now().toISOString().slice(0, 10) };
  const permit = await seller.call(api.uploadPermit, { file: await plainPhoto(), form });
  const eggs = await seller.post({ ...EGGS, permitIds: [permit.id] });
  await decideOn(dana, eggs, 'approve');
  town.advance({ days: 2 });
  await town.sweep();
  expect(await caseOn(dana, eggs)).toMatchObject({
    screening: { flag: expect.stringContaining('permit expired') },
    permits: [{ id: permit.id, expired: true }],
    people: [{ area: 'Madison, WI' }],
  });
});

test("a Market's flagged words show only while they stand approved", async () => {
  const [seller, buyer] = await neighbors('Sam', 'Bea');
  const market = { id: seller.marketId };
  const nameShown = async () => (await buyer.call(api.getMarket, byId(market))).name;
  await seller.call(api.updateOwnMarket, { body: { name: 'Bread and Wine' } });
  expect((await caseOn(dana, market)).evidence[0].content.name).toBe('Bread and Wine');
  const approval = await decideOn(dana, market, 'approve');
  expect(await nameShown()).toBe('Bread and Wine');
  expect(await reverse(dana, approval)).toMatchObject({ status: 'open', openedByStaff: false });
  expect(await nameShown()).toBe('Sam’s Market');
});

test("one seller's batch is decided together, or not at all", async () => {
  const [seller, other] = await neighbors('Sam', 'Oz');
  const [first, second, strangers] = [
    await seller.post(EGGS),
    await seller.post(EGGS),
    await other.post(EGGS),
  ];
  const file = await caseOn(dana, first);
  const approve = (...chosen) =>
    dana.attempt(api.decideBatch, { body: { outcome: 'approve', cases: chosen } });
  expect(file.batch).toHaveLength(1);
  expect((await approve(file, await caseOn(dana, strangers))).status).toBe(422);
  expect((await approve(file, { ...file.batch[0], version: 0 })).status).toBe(409);
  expect(await statusFor(seller, first)).toBe('pending_review');
  await approve(file, ...file.batch);
  expect([await statusFor(other, first), await statusFor(other, second)]).toEqual(['active', 'active']);
});

test('a listing whose permit expired while it was removed is restored to review', async () => {
  const [seller] = await neighbors('Sam');
  const form = { categoryId: 'eggs', expiresOn: town.now().toISOString().slice(0, 10) };
  const permit = await seller.call(api.uploadPermit, { file: await plainPhoto(), form });
  const eggs = await seller.post({ ...EGGS, permitIds: [permit.id] });
  await decideOn(dana, eggs, 'approve');
  await dana.call(api.openCase, { body: { targetType: 'listing', targetId: eggs.id } });
  const removal = await decideOn(dana, eggs, 'remove');
  town.advance({ days: 2 });
  await town.sweep();
  expect((await reverse(dana, removal)).screening.flag).toBe('Its permit has expired.');
});
