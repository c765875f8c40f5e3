import { api } from '@market/contract';
import { describe, expect, test } from 'vitest';
import { milesNorth } from '../../../test/client';
import { followingSteps } from '../../../test/following';
import { useTestApp } from '../../../test/test-app';
import { accountSuspended } from '../accounts';
import { sendNotice } from '../updates';

const town = useTestApp();
const {
  at,
  follow,
  updatesOf,
  kindsOf,
  unreadOf,
  edit,
  countOf,
  suspend,
  sellerAndFollower,
  listen,
  schedule,
} = followingSteps(town);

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
