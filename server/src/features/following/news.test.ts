import { api } from '@market/contract';
import { describe, expect, test } from 'vitest';
import { followingSteps } from '../../../test/following';
import { useTestApp } from '../../../test/test-app';
import { stepListing } from '../listings';

const town = useTestApp();
const { at, follow, updatesOf, kindsOf, unreadOf, edit, sellerAndFollower, listen, hoursAhead, schedule } =
  followingSteps(town);

describe('new listings', () => {
  test('fourteen at once make one update and one alert, and six hours later the next makes another', async () => {
    const { seller, buyer } = await sellerAndFollower();
    const alerts = await listen(buyer);
    await Promise.all(Array.from({ length: 14 }, (_, at) => seller.post({ title: `Squash ${at}` })));
    town.advance({ hours: 5, minutes: 59 });
    await seller.post();
    expect(await updatesOf(buyer)).toMatchObject([
      { kind: 'new_listings', read: false, listingCount: 15, title: '15 new listings at Ana’s Market' },
    ]);
    expect(await alerts()).toEqual(['new_listings']);
    town.advance({ minutes: 2 });
    await seller.post();
    expect(await alerts()).toEqual(['new_listings', 'new_listings']);
  });

  test('edits, renewals and toggling Follow make none, for anyone', async () => {
    const seller = await town.signUp();
    const listing = await seller.post();
    const [steady, fickle] = [await town.signUp(), await town.signUp()];
    await follow(steady, seller);
    town.advance({ days: 31 });
    await town.sweep();
    await seller.call(api.renewListing, { params: { id: listing.id } });
    await edit(seller, listing, { title: 'Better tomatoes', priceCents: 100, quantity: 5 });
    for (const step of [api.followMarket, api.unfollowMarket, api.followMarket])
      await fickle.call(step, at(seller));
    expect([await updatesOf(steady), await updatesOf(fickle)]).toEqual([[], []]);
  });

  test('someone who follows partway gets one alert, for only what came after', async () => {
    const { seller, buyer } = await sellerAndFollower();
    const latecomer = await town.signUp();
    const [early, late] = [await listen(buyer), await listen(latecomer)];
    await seller.post({ title: 'Before' });
    await follow(latecomer, seller);
    expect(await updatesOf(latecomer)).toEqual([]);
    await seller.post({ title: 'After' });
    await seller.post({ title: 'Later' });
    expect(await updatesOf(latecomer)).toMatchObject([{ body: 'After, Later' }]);
    expect([await early(), await late()]).toEqual([['new_listings'], ['new_listings']]);
  });

  test('a screened listing counts once, when it is first approved', async () => {
    const { seller, buyer } = await sellerAndFollower();
    const eggs = await seller.post({ title: 'Eggs', categoryId: 'eggs' });
    const approve = () => town.inTransaction((work) => stepListing(work, eggs.id, { kind: 'approve' }));
    expect(await updatesOf(buyer)).toEqual([]);
    await approve();
    town.advance({ hours: 7 });
    await edit(seller, eggs, { title: 'Duck eggs' });
    expect(await updatesOf(buyer)).toEqual([]);
    await approve();
    expect(await updatesOf(buyer)).toMatchObject([{ body: 'Duck eggs', link: `/listings/${eggs.id}` }]);
  });

  test('an update shrinks and goes with its listings, and opens those that are left', async () => {
    const { seller, buyer } = await sellerAndFollower();
    const [kale, beets] = [await seller.post({ title: 'Kale' }), await seller.post({ title: 'Beets' })];
    await edit(seller, kale, { status: 'sold_out' });
    const [{ id, listingIds }] = await updatesOf(buyer);
    expect(listingIds).toEqual([beets.id]);
    expect((await buyer.call(api.listUpdateListings, { params: { id } })).items).toMatchObject([
      { title: 'Beets' },
    ]);
    expect((await seller.attempt(api.listUpdateListings, { params: { id } })).status).toBe(404);
    await seller.call(api.deleteListing, { params: { id: beets.id } });
    expect([await updatesOf(buyer), (await unreadOf(buyer)).count]).toEqual([[], 0]);
  });

  test('what is posted during a pause is told when the Market reopens', async () => {
    const { seller, buyer } = await sellerAndFollower();
    const alerts = await listen(buyer);
    await seller.call(api.updateOwnMarket, { body: { paused: true } });
    await seller.post();
    await seller.post();
    expect(await alerts()).toEqual([]);
    await seller.call(api.updateOwnMarket, { body: { paused: false } });
    expect([await alerts(), await updatesOf(buyer)]).toMatchObject([['new_listings'], [{ listingCount: 2 }]]);
  });
});

describe('back in stock', () => {
  async function restock(seller, listing) {
    await edit(seller, listing, { status: 'sold_out' });
    await edit(seller, listing, { status: 'active' });
  }

  test('alerts at most daily for each Market', async () => {
    const { seller, buyer } = await sellerAndFollower();
    const [kale, beets] = [await seller.post(), await seller.post()];
    const alerts = await listen(buyer);
    await restock(seller, kale);
    town.advance({ hours: 23 });
    await restock(seller, beets);
    await restock(seller, kale);
    expect(await alerts()).toEqual(['back_in_stock']);
    town.advance({ hours: 2 });
    await restock(seller, kale);
    expect(await alerts()).toEqual(['back_in_stock', 'back_in_stock']);
  });

  test('"Tell me when it’s back" gives one update, follower or not', async () => {
    const [seller, stranger, follower] = [await town.signUp(), await town.signUp(), await town.signUp()];
    const listing = await seller.post();
    const params = { id: listing.id };
    await follow(follower, seller);
    expect((await stranger.attempt(api.askForRestockAlert, { params })).status).toBe(409);
    await edit(seller, listing, { status: 'sold_out' });
    for (const person of [stranger, stranger, follower])
      await person.call(api.askForRestockAlert, { params });
    await edit(seller, listing, { quantity: 3 });
    await restock(seller, listing);
    expect([await kindsOf(stranger), await kindsOf(follower)]).toEqual([
      ['back_in_stock'],
      ['back_in_stock'],
    ]);
    expect(await stranger.call(api.getRestockAlert, { params })).toEqual({ waiting: false });
    await edit(seller, listing, { status: 'sold_out' });
    expect(await updatesOf(stranger)).toEqual([]);
  });
});

describe('Drops', () => {
  test('alert once for each kind, however they are edited', async () => {
    const { seller, buyer } = await sellerAndFollower('drops');
    const alerts = await listen(buyer);
    const { id } = await schedule(seller, await seller.post(), 2, 4);
    const change = (body) => seller.call(api.updateDrop, { params: { id }, body });
    await change({ title: 'Sunday box', listingIds: [(await seller.post()).id] });
    expect(await alerts()).toEqual(['drop_announced']);

    await change(hoursAhead(3, 5));
    await buyer.call(api.markUpdatesRead);
    await change(hoursAhead(4, 6));
    expect(await unreadOf(buyer)).toMatchObject({ count: 1, alerts: [{ kind: 'drop_moved' }] });

    town.advance({ hours: 4, minutes: 1 });
    await Promise.all([town.sweep(), town.sweep()]);
    await change(hoursAhead(1, 2));
    town.advance({ hours: 1, minutes: 1 });
    await town.sweep();
    expect(await alerts()).toEqual(['drop_announced', 'drop_moved', 'drop_open']);
  });

  test('cancelling leaves only that news, and repeating makes a new Drop', async () => {
    const { seller, buyer } = await sellerAndFollower('drops');
    const { id } = await schedule(seller, await seller.post(), 0, 2);
    expect(await kindsOf(buyer)).toEqual(['drop_open']);
    await Promise.all([1, 2].map(() => seller.call(api.cancelDrop, { params: { id } })));
    expect(await kindsOf(buyer)).toEqual(['drop_cancelled']);
    await seller.call(api.repeatDrop, { params: { id } });
    expect(await kindsOf(buyer)).toEqual(['drop_announced', 'drop_cancelled']);
  });

  test('one with nothing on offer is announced only once it has something', async () => {
    const { seller, buyer } = await sellerAndFollower('drops');
    const eggs = await seller.post({ title: 'Eggs', categoryId: 'eggs' });
    await schedule(seller, eggs, 5, 6);
    const alerts = await listen(buyer);
    await town.sweep();
    expect(await alerts()).toEqual([]);
    await town.inTransaction((work) => stepListing(work, eggs.id, { kind: 'approve' }));
    await town.sweep();
    expect(await alerts()).toEqual(['drop_announced']);
  });

  test('one that ended while the follower was away is in the inbox but raises no alert', async () => {
    const { seller, buyer } = await sellerAndFollower('drops');
    await schedule(seller, await seller.post(), 0, 1);
    town.advance({ hours: 2 });
    expect(await unreadOf(buyer)).toEqual({ count: 1, alerts: [] });
  });
});
