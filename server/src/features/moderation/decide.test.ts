import { api } from '@market/contract';
import { expect, test } from 'vitest';
import { reverse, startChat } from '../../../test/dealings';
import { placeOrder } from '../../../test/orders';
import { byId, caseOn, decideOn, EGGS, report, verdict } from '../../../test/staff';
import { decisionsOf, edit, statusFor, updatesOf, useStaffedTown } from '../../../test/staffed-town';

const { town, dana, eli, neighbors, reportedListing } = useStaffedTown();

async function conversation() {
  const [seller, buyer] = await neighbors('Sam', 'Bea');
  const { listing, threadId, say } = await startChat(seller, buyer);
  return { seller, buyer, listing, thread: { id: threadId }, say };
}

test('evidence and its photo outlive an edit and the deletion of the listing', async () => {
  const [seller, buyer] = await neighbors('Sam', 'Bea');
  const key = await seller.upload();
  const listing = await seller.post({ title: 'Miracle cure', photos: [key] });
  await report(buyer, 'listing', listing);
  await edit(seller, listing, { title: 'Kale', photos: [] });
  expect((await caseOn(dana, listing)).current.title).toBe('Kale');
  await seller.call(api.deleteListing, byId(listing));
  town.advance({ days: 9 });
  await town.sweep();
  expect(await caseOn(dana, listing)).toMatchObject({
    current: null,
    evidence: [{ content: { title: 'Miracle cure', photos: [key] } }],
  });
  expect((await dana.attempt(api.getPhoto, { params: { key } })).status).toBe(200);
});

test('one decision removes and warns, tells both sides, and names the reporter to nobody', async () => {
  const { seller, buyer, listing } = await reportedListing();
  const socket = await seller.connect();
  await decideOn(dana, listing, 'remove', { alsoWarn: true, reason: 'Misleading' });
  expect(await statusFor(buyer, listing)).toBe(404);
  expect(await decisionsOf(seller)).toMatchObject([{ warned: true, reason: 'Misleading', canAppeal: true }]);
  expect((await buyer.call(api.listOwnReports)).items).toMatchObject([{ status: 'actioned' }]);
  expect(await updatesOf(buyer)).toMatchObject([{ kind: 'report_outcome' }]);
  await expect
    .poll(() => socket.heard)
    .toContainEqual(['listing.status', { id: listing.id, status: 'removed' }]);
  socket.close();
  const told = JSON.stringify([await decisionsOf(seller), await updatesOf(seller), socket.heard]);
  expect(told).not.toMatch(new RegExp(`Bea|${buyer.id}`));
});

test('a dismissal is kept from the owner', async () => {
  const { seller, listing } = await reportedListing();
  await decideOn(dana, listing, 'dismiss');
  expect([await decisionsOf(seller), await updatesOf(seller)]).toEqual([[], []]);
});

test('an outcome that does not fit, or a penalty with no reason, is refused', async () => {
  const { listing } = await reportedListing();
  const file = await caseOn(dana, listing);
  const faults = async (...given) =>
    (await dana.attempt(api.decideCase, verdict(file, ...given))).body.error.fields;
  expect(await faults('approve')).toEqual({
    outcome: 'For this case, choose dismiss, remove, warn, or suspend',
  });
  expect(await faults('remove', { reason: '  ' })).toHaveProperty('reason');
});

test('dismissing a report never publishes a listing that waits for review', async () => {
  const { seller, buyer, listing } = await reportedListing();
  await edit(seller, listing, EGGS);
  expect(await decideOn(dana, listing, 'dismiss')).toMatchObject({ status: 'open', reporterCount: 0 });
  expect(await statusFor(buyer, listing)).toBe(404);
});

test('an unsafe-food removal warns those who got it, across a block and a suspension', async () => {
  const { seller, buyer, listing } = await conversation();
  const [asker, orderer] = await neighbors('Ash', 'Orr');
  await seller.call(api.acceptOrder, byId(await placeOrder(orderer, listing, {}, town.now())));
  await asker.call(api.createClaim, { ...byId(listing), body: { message: 'Me too?' } });
  await report(buyer, 'listing', listing, 'unsafe_food');
  await buyer.call(api.blockUser, { params: { userId: seller.id } });
  await edit(seller, listing, { title: 'Other jam' });
  const decision = await decideOn(dana, listing, 'suspend', { alsoRemove: true, warnBuyers: true });
  const warnings = async (person) => (await updatesOf(person)).filter(({ kind }) => kind === 'food_warning');
  expect(await warnings(buyer)).toMatchObject([{ body: expect.stringContaining('Tomatoes') }]);
  expect([(await warnings(orderer)).length, (await warnings(asker)).length]).toEqual([1, 0]);
  await reverse(dana, decision);
  expect((await warnings(buyer))[0].title).toContain('withdrawn');
});

test('a sealed picture is hidden from its owner and from staff, until it is unsealed', async () => {
  const [seller, buyer] = await neighbors('Sam', 'Bea');
  const [key, unrelated] = [await seller.upload(), await buyer.upload()];
  const listing = await seller.post({ photos: [key] });
  await report(buyer, 'listing', listing, 'offensive');
  const file = await caseOn(dana, listing);
  const seal = (body) => dana.attempt(api.sealPhoto, { ...byId(file), body });
  const fetches = () =>
    Promise.all(
      [seller, buyer, dana].map(async (who) => (await who.attempt(api.getPhoto, { params: { key } })).status),
    );
  await seal({ key });
  expect([await fetches(), (await caseOn(dana, listing)).sealedPhotos]).toEqual([[404, 404, 404], [key]]);
  expect((await seal({ key: unrelated })).status).toBe(404);
  await seal({ key, sealed: false });
  expect(await fetches()).toEqual([200, 200, 200]);
});

test("a bad-faith reporter's reports are dismissed together, and others' stay", async () => {
  const { seller, buyer: honest, listing } = await reportedListing();
  const [rival] = await neighbors('Riv');
  const second = await seller.post();
  for (const target of [listing, second]) await report(rival, 'listing', target);
  const reportIds = (await dana.call(api.getPersonFile, byId(rival))).openReports.map(({ id }) => id);
  await dana.call(api.dismissReporter, { ...byId(rival), body: { reportIds, reason: 'Unfounded' } });
  expect([(await caseOn(dana, listing)).reporterCount, (await caseOn(dana, second)).status]).toEqual([
    1,
    'closed',
  ]);
  expect((await honest.call(api.listOwnReports)).items[0].status).toBe('open');
});

test('each reading of a thread is logged, and what is said after its case closes stays private', async () => {
  const { seller, buyer, thread, say } = await conversation();
  await say(seller, 'You again');
  await report(buyer, 'thread', thread, 'harassment');
  const { id } = await decideOn(eli, thread, 'dismiss');
  await say(seller, 'A private word');
  expect(JSON.stringify(await dana.call(api.getCase, byId({ id })))).not.toContain('private word');
  const { items } = await dana.call(api.listCaseLog, byId({ id }));
  expect(items.filter(({ kind }) => kind === 'read').map(({ authorName }) => authorName)).toEqual([
    'Dana',
    'Eli',
  ]);
  const body = { targetType: 'thread', targetId: thread.id };
  expect((await dana.attempt(api.openCase, { body })).status).toBe(400);
});

test('when two report each other, a decision on one leaves the case open on the other', async () => {
  const { seller, buyer, thread } = await conversation();
  await report(buyer, 'thread', thread, 'harassment');
  await report(seller, 'thread', thread, 'spam');
  expect(await decideOn(dana, thread, 'warn')).toMatchObject({ status: 'open', owner: { id: buyer.id } });
  expect([(await decisionsOf(seller)).length, (await decisionsOf(buyer)).length]).toEqual([1, 0]);
});

test('staff find a listing by its words or link, and open a case on it themselves', async () => {
  const [seller] = await neighbors('Quillon');
  const listing = await seller.post({ title: 'Kohlrabi' });
  const find = (q) => dana.call(api.staffLookUp, { query: { q } });
  expect((await find('kohlrabi')).listings).toMatchObject([{ id: listing.id }]);
  expect((await find(`https://example.org/markets/${seller.marketId}`)).people).toMatchObject([
    { id: seller.id },
  ]);
  expect([(await find('QUILL')).people.length, (await find('%%')).people]).toEqual([1, []]);
  await dana.call(api.openCase, { body: { targetType: 'listing', targetId: listing.id } });
  expect((await decideOn(dana, listing, 'remove')).status).toBe('closed');
});

test('"someone I blocked is back" links the two accounts both ways', async () => {
  const [victim, first, second] = await neighbors('Vic', 'First', 'Second');
  await report(victim, 'user', first, 'harassment');
  await victim.call(api.blockUser, { params: { userId: first.id } });
  await report(victim, 'user', second, 'blocked_user_back');
  expect((await caseOn(dana, second)).links).toMatchObject([{ cases: [{ targetId: first.id }] }]);
  expect((await caseOn(dana, first)).links).toMatchObject([{ person: { id: second.id } }]);
});
