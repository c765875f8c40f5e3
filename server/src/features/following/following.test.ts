import { api } from '@market/contract';
import { addHours, addYears } from 'date-fns';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { milesNorth } from '../../../test/client';
import { useTestApp } from '../../../test/test-app';
import { accountSuspended, users } from '../accounts';
import { stepListing } from '../listings';
import { sendNotice } from '../updates';

const town = useTestApp();
const sockets = [];
afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

const at = (seller) => ({ params: { id: seller.marketId } });
const follow = (buyer, seller, level?) => buyer.call(api.followMarket, { ...at(seller), body: { level } });
const updatesOf = async (person) => (await person.call(api.listUpdates)).items;
const kindsOf = async (person) => (await updatesOf(person)).map(({ kind }) => kind);
const unreadOf = (person) => person.call(api.getUnreadUpdates);
const edit = (seller, { id }, body) => seller.call(api.updateListing, { params: { id }, body });
const countOf = async (seller) => (await seller.call(api.getOwnMarket)).followerCount;
const suspend = ({ id }, until: Date | null = addYears(town.now(), 1)) =>
  town.db.update(users).set({ suspendedUntil: until }).where(eq(users.id, id));

async function sellerAndFollower(level?) {
  const [seller, buyer] = [await town.signUp({ name: 'Ana' }), await town.signUp({ name: 'Ben' })];
  await follow(buyer, seller, level);
  return { seller, buyer };
}

/** Returns a function that gives the alerts so far, once an event sent after them has arrived too. */
async function listen(person) {
  const socket = await person.connect();
  sockets.push(socket);
  return async () => {
    await new Promise((resolve) => setTimeout(resolve, 30));
    const arrived = new Promise((resolve) => socket.once('update.changed', resolve));
    await person.call(api.markUpdatesRead, { body: { ids: [] } });
    await arrived;
    return socket.heard.filter(([name]) => name === 'update.new').map(([, alert]) => alert.kind);
  };
}

const hoursAhead = (from, until) => ({
  startsAt: addHours(town.now(), from).toISOString(),
  endsAt: addHours(town.now(), until).toISOString(),
});
const schedule = (seller, listing, from, until) =>
  seller.call(api.createDrop, {
    body: { title: 'Saturday box', listingIds: [listing.id], ...hoursAhead(from, until) },
  });

describe('following', () => {
  test('is safe to repeat, and the count stays true', async () => {
    const { seller, buyer } = await sellerAndFollower('drops');
    const repeats = await Promise.all([1, 2, 3].map(() => follow(buyer, seller)));
    expect(repeats[2]).toMatchObject({ following: true, followerCount: 1, followLevel: 'drops' });
    await buyer.call(api.unfollowMarket, at(seller));
    expect(await buyer.call(api.unfollowMarket, at(seller))).toMatchObject({
      following: false,
      followerCount: 0,
    });
    expect((await seller.attempt(api.followMarket, at(seller))).status).toBe(409);
  });

  test('a seller learns the count and nothing else', async () => {
    const [seller, buyer] = [await town.signUp(), await town.signUp()];
    const alerts = await listen(seller);
    await follow(buyer, seller);
    expect(JSON.stringify(await seller.call(api.getOwnMarket))).not.toContain(buyer.id);
    expect([await alerts(), await updatesOf(seller)]).toEqual([[], []]);
  });

  test('a follower who leaves no longer counts', async () => {
    const { seller, buyer } = await sellerAndFollower();
    await buyer.call(api.deleteMe);
    expect(await countOf(seller)).toBe(0);
  });

  test('a block ends follows both ways, on open sockets too, and unblocking brings none back', async () => {
    const { seller, buyer } = await sellerAndFollower();
    await follow(seller, buyer);
    await seller.post();
    const alerts = await listen(buyer);
    await seller.call(api.blockUser, { params: { userId: buyer.id } });
    expect((await buyer.attempt(api.followMarket, at(seller))).status).toBe(404);
    expect(await alerts()).toEqual([]);
    town.advance({ hours: 7 });
    await seller.post();
    expect(await alerts()).toEqual([]);
    await seller.call(api.unblockUser, { params: { userId: buyer.id } });
    expect([await countOf(seller), await countOf(buyer), (await unreadOf(buyer)).count]).toEqual([0, 0, 0]);
  });

  test('a suspended follower neither counts nor hears, until the suspension ends', async () => {
    const { seller, buyer } = await sellerAndFollower();
    const alerts = await listen(buyer);
    await suspend(buyer);
    await seller.post();
    expect([await countOf(seller), await alerts(), await updatesOf(buyer)]).toEqual([0, [], []]);
    await suspend(buyer, null);
    town.advance({ hours: 7 });
    await seller.post();
    expect([await countOf(seller), await alerts()]).toEqual([1, ['new_listings']]);
  });

  test("a suspended seller's Market, listings and updates are hidden", async () => {
    const { seller, buyer } = await sellerAndFollower();
    await schedule(seller, await seller.post(), 1, 2);
    await suspend(seller);
    for (const list of [
      api.listUpdates,
      api.listFollowedMarkets,
      api.listFollowedDrops,
      api.listFollowedListings,
    ])
      expect((await buyer.call(list)).items).toEqual([]);
    expect((await buyer.attempt(api.getMarket, at(seller))).status).toBe(404);
  });
});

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

describe('the inbox', () => {
  test('a read mark is one follower’s, and what is read is not caught up on, even as more joins it', async () => {
    const { seller, buyer } = await sellerAndFollower();
    const other = await town.signUp();
    await follow(other, seller);
    await seller.post();
    const { alerts } = await unreadOf(buyer);
    await buyer.call(api.markUpdatesRead, { body: { ids: [alerts[0].id] } });
    await seller.post();
    expect(await unreadOf(buyer)).toEqual({ count: 0, alerts: [] });
    expect(await updatesOf(buyer)).toMatchObject([{ read: true, listingCount: 2 }]);
    expect((await unreadOf(other)).count).toBe(1);
  });

  test('what a person sent before their suspension is hidden while it lasts, and what a block stops is never stored', async () => {
    const { seller, buyer } = await sellerAndFollower();
    const notify = (kind) =>
      town.inTransaction((work) =>
        sendNotice(work, {
          userId: seller.id,
          aboutUserId: buyer.id,
          kind,
          title: 'Ben',
          body: '',
          link: '/',
        }),
      );
    await notify('asked');
    await suspend(buyer);
    await town.inTransaction((work) => accountSuspended.raise(work, { userId: buyer.id }));
    await notify('ended');
    expect(await kindsOf(seller)).toEqual(['ended']);
    await suspend(buyer, null);
    await seller.call(api.blockUser, { params: { userId: buyer.id } });
    await notify('blocked');
    expect(await kindsOf(seller)).toEqual([]);
    await seller.call(api.unblockUser, { params: { userId: buyer.id } });
    expect(await kindsOf(seller)).toEqual(['ended', 'asked']);
  });

  test('pages hold every update once, newest first', async () => {
    const { seller, buyer } = await sellerAndFollower();
    for (let count = 0; count < 33; count++) {
      await seller.post({ title: `Lot ${count}` });
      town.advance({ hours: 7 });
    }
    const first = await buyer.call(api.listUpdates);
    const second = await buyer.call(api.listUpdates, { query: { cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map(({ body }) => body)).toEqual(
      Array.from({ length: 33 }, (_, count) => `Lot ${32 - count}`),
    );
    await buyer.call(api.markUpdatesRead);
    expect((await unreadOf(buyer)).count).toBe(0);
  });

  test.each([
    ['everything', ['new_listings', 'drop_announced']],
    ['drops', ['drop_announced']],
    ['muted', []],
  ])('choosing %s holds on an open socket, and unmuting brings no old news', async (level, heard) => {
    const { seller, buyer } = await sellerAndFollower();
    const alerts = await listen(buyer);
    await follow(buyer, seller, level);
    await alerts();
    await schedule(seller, await seller.post(), 1, 2);
    await follow(buyer, seller, 'everything');
    expect([await alerts(), (await kindsOf(buyer)).reverse()]).toEqual([heard, heard]);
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

describe('the Following view', () => {
  test('lists all on offer at any distance, unseen first, each once across pages', async () => {
    const { seller: near, buyer } = await sellerAndFollower();
    const far = await town.signUp({ name: 'Cy', at: { zip: '97214', lat: 45.51, lng: -122.64 } });
    await follow(buyer, far, 'muted');
    const [unseen, seen] = [[], []];
    for (let count = 0; count < 22; count++) {
      unseen.unshift((await far.post()).id);
      seen.unshift((await near.post()).id);
    }
    await edit(near, { id: seen.pop() }, { status: 'sold_out' });
    await buyer.call(api.markFollowedSeen, { body: { marketIds: [near.marketId] } });

    const listed = [];
    let cursor;
    do {
      const page = await buyer.call(api.listFollowedListings, { query: { cursor } });
      listed.push(...page.items.map(({ id, unseen }) => [id, unseen]));
      cursor = page.nextCursor;
    } while (cursor);
    expect(listed).toEqual([...unseen.map((id) => [id, true]), ...seen.map((id) => [id, false])]);
    expect((await buyer.call(api.listFollowedMarkets)).items).toMatchObject([
      {
        name: 'Cy’s Market',
        newCount: 22,
        followLevel: 'muted',
        nextPickup: { timeZone: 'America/Los_Angeles' },
      },
      { name: 'Ana’s Market', newCount: 0 },
    ]);
  });

  test('shows live and upcoming Drops, soonest first', async () => {
    const { seller, buyer } = await sellerAndFollower();
    const listing = await seller.post();
    await schedule(seller, listing, 30, 31);
    await schedule(seller, listing, 0, 3);
    await schedule(seller, listing, 0, 1);
    town.advance({ hours: 2 });
    const { items } = await buyer.call(api.listFollowedDrops);
    expect(items.map(({ status }) => status)).toEqual(['live', 'upcoming']);
  });

  test('suggests nearby Markets that have goods and are not yet followed', async () => {
    const boise = { zip: '83702', lat: 43.63, lng: -116.2 };
    const [buyer, followed, close, further] = await Promise.all(
      [0, 0, 1, 9, 2].map((miles) => town.signUp({ at: milesNorth(miles, boise) })),
    );
    for (const seller of [buyer, followed, further, close, close]) await seller.post();
    await follow(buyer, followed);
    expect((await buyer.call(api.suggestMarkets)).items).toMatchObject([
      { id: close.marketId, titles: ['Tomatoes'] },
      { id: further.marketId },
    ]);
  });
});
