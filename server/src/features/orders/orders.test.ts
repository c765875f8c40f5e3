import { api } from '@market/contract';
import { describe, expect, test } from 'vitest';
import { MADISON } from '../../../test/client';
import { block, decideOn, itemsOf, outcomeOf } from '../../../test/dealings';
import { asDelivery, bundle, offerDelivery, orderBody, placeOrder, stockOf } from '../../../test/orders';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp();
const on = ({ id }) => ({ params: { id } });
const titlesTo = async (person) => (await itemsOf(person, api.listUpdates)).map(({ title }) => title);

/** Ana has five kale at $4, leeks that she does not count, and a $6 Basket of both. */
async function stall() {
  const [ana, ben] = [await town.signUp({ name: 'Ana' }), await town.signUp({ name: 'Ben' })];
  const kale = await ana.post({ title: 'Kale', quantity: 5 });
  const leeks = await ana.post({ title: 'Leeks', priceCents: 250 });
  const basket = await bundle(ana, [kale, leeks]);
  const lines = [
    { listingId: kale.id, qty: 2 },
    { basketId: basket.id, qty: 1 },
  ];
  const order = (more = {}) => placeOrder(ben, kale, { lines, ...more });
  return {
    ana,
    ben,
    kale,
    leeks,
    basket,
    order,
    accepted: async (more?) => ana.call(api.acceptOrder, on(await order(more))),
    outcome: (more) => outcomeOf(ben, api.createOrder, { body: orderBody(kale, more) }),
    edit: (listing, body) => ana.call(api.updateListing, { ...on(listing), body }),
  };
}

describe('sending', () => {
  test('the server prices an order, which keeps its titles and prices and reserves nothing', async () => {
    const { ana, kale, leeks, order, edit } = await stall();
    const sent = await order({ totalCents: 1 });
    await edit(kale, { title: 'Curly kale', priceCents: 900 });
    expect(await ana.call(api.getOrder, on(sent))).toMatchObject({
      status: 'requested',
      totalCents: 1400,
      deliveryFeeCents: 0,
      threadId: null,
      lines: [
        { listingId: kale.id, title: 'Kale', priceCents: 400, qty: 2 },
        { title: 'Soup basket', priceCents: 600, qty: 1, contents: ['Kale', 'Leeks'] },
      ],
    });
    expect(await stockOf(ana, kale, leeks)).toEqual([5, null]);
    expect(await titlesTo(ana)).toEqual(['New order from Ben']);
  });

  test('only what is for sale, in stock, at one spot of that Market and at the price seen can be ordered', async () => {
    const { ana, ben, kale, basket, outcome } = await stall();
    const one = ({ id }, qty = 1) => ({ listingId: id, qty });
    const barn = await ana.call(api.createSpot, { body: { label: 'Barn', zip: MADISON.zip } });
    const cases = [
      [[one(await ana.post({ type: 'free' }))], '422 invalid'],
      [[one(kale), one(await ana.post({ pickupSpotId: barn.id }))], '422 invalid'],
      [[one(await ana.post({ priceCents: 100_000_00 }), 999)], '422 invalid'],
      [[one(await ana.post({ title: 'Eggs', categoryId: 'eggs' }))], '409 not_on_offer'],
      [[one(await ben.post())], '409 not_on_offer'],
      [[one(kale, 3), one(kale, 3)], '409 not_enough'],
      [[one(kale, 5), { basketId: basket.id, qty: 1 }], '409 not_enough'],
    ];
    for (const [lines, refusal] of cases) expect(await outcome({ lines })).toBe(refusal);
    expect(await outcome({ expectedTotalCents: 350 })).toBe('409 price_changed');
    expect(await outcomeOf(ana, api.createOrder, { body: orderBody(kale) })).toBe('409 own_market');
    await ana.call(api.updateOwnMarket, { body: { paused: true } });
    expect(await outcome({})).toBe('409 market_paused');
    expect(await itemsOf(ben, api.listOrders)).toEqual([]);
  });

  test('a new account raises no alert for a seller who holds those back', async () => {
    const { ana, order } = await stall();
    await ana.call(api.updateRequestInbox, { body: { holdNewAccounts: true } });
    await order();
    expect(await itemsOf(ana, api.listIncomingOrders)).toHaveLength(1);
    expect(await titlesTo(ana)).toEqual([]);
  });
});

describe('answering', () => {
  test('accepting takes the stock once, Baskets included, and opens a thread with her payment handles', async () => {
    const { ana, ben, kale, leeks, order } = await stall();
    const paymentHandles = [{ label: 'Venmo', value: '@ana' }];
    await ana.call(api.updateOwnMarket, { body: { paymentHandles } });
    const sent = await order();
    const socket = await ben.connect();
    const { id, threadId } = await ana.call(api.acceptOrder, on(sent));
    await ana.call(api.acceptOrder, on(sent));

    expect(await stockOf(ana, kale, leeks)).toEqual([2, null]);
    expect(await ben.call(api.getThread, on({ id: threadId }))).toMatchObject({
      sourceId: id,
      paymentHandles,
    });
    await expect
      .poll(() => socket.heard)
      .toContainEqual(['order.updated', { id, status: 'accepted', threadId }]);
    socket.close();
  });

  test('an acceptance that is short of one item takes nothing, and works once it is back', async () => {
    const { ana, ben, kale, leeks, order, accepted, edit } = await stall();
    await edit(leeks, { quantity: 1 });
    const second = await order();
    const first = await accepted({ lines: [{ listingId: leeks.id, qty: 1 }] });
    expect((await ana.attempt(api.acceptOrder, on(second))).body.error.message).toBe('“Leeks” is sold out.');
    expect(await stockOf(ana, kale, leeks)).toEqual([5, 0]);

    await ben.call(api.cancelOrder, on(first));
    await ana.call(api.acceptOrder, on(second));
    expect(await stockOf(ana, kale, leeks)).toEqual([2, 0]);
  });

  test('only the seller answers, a closed order stays closed, and completion writes one entry', async () => {
    const { ana, ben, kale, order, accepted } = await stall();
    const waiting = await order();
    for (const step of [api.acceptOrder, api.declineOrder, api.completeOrder])
      expect(await outcomeOf(ben, step, on(waiting))).toBe('403 seller_only');
    expect(await outcomeOf(ana, api.completeOrder, on(waiting))).toBe('409 wrong_status');
    await ana.call(api.declineOrder, on(waiting));
    expect(await outcomeOf(ana, api.acceptOrder, on(waiting))).toBe('409 wrong_status');

    const sale = await accepted();
    expect(await outcomeOf(ana, api.declineOrder, on(sale))).toBe('409 wrong_status');
    await Promise.all([1, 2].map(() => ana.call(api.completeOrder, on(sale))));
    expect(await outcomeOf(ben, api.cancelOrder, on(sale))).toBe('409 wrong_status');
    expect(await itemsOf(ana, api.listLedgerEntries)).toMatchObject([
      { source: 'app', amountCents: 1400, orderId: sale.id, note: '2 × Kale, 1 × Soup basket' },
    ]);
    expect(await stockOf(ana, kale)).toEqual([2]);
    expect(await itemsOf(ana, api.listIncomingOrders, { query: { tray: 'past' } })).toHaveLength(2);
  });

  test('the address reaches the seller only as the buyer’s message, and leaves the order when it closes', async () => {
    const { ana, ben, order } = await stall();
    await offerDelivery(ana);
    const sent = await order(asDelivery());
    expect(sent.deliveryAddress).toBe('12 Elm St');
    const seenByAna = [
      await ana.call(api.getOrder, on(sent)),
      await ana.call(api.listIncomingOrders),
      await ana.call(api.listUpdates),
      await ana.call(api.acceptOrder, on(sent)),
    ];
    expect(JSON.stringify(seenByAna)).not.toMatch(/Elm|deliveryAddress/);
    expect(seenByAna[0]).toMatchObject({ deliveryZip: '53703', deliveryDistanceMi: 1 });
    expect(await itemsOf(ana, api.listMessages, on({ id: seenByAna[3].threadId }))).toMatchObject([
      { senderId: ben.id, kind: 'address', text: '12 Elm St, 53703' },
    ]);
    await ana.call(api.completeOrder, on(sent));
    expect(await ben.call(api.getOrder, on(sent))).not.toHaveProperty('deliveryAddress');
  });

  test('a food warning reaches those whose order was accepted, even through a Basket', async () => {
    const { ana, ben, leeks, accepted } = await stall();
    const cy = await town.signUp();
    await placeOrder(cy, leeks);
    await ana.call(api.completeOrder, on(await accepted()));
    await decideOn(await town.moderator(), 'listing', leeks.id, 'remove', { warnBuyers: true });
    expect(await titlesTo(ben)).toContain('Food that you got may be unsafe');
    expect(await titlesTo(cy)).toEqual(['An order lapsed when a listing in it ended']);
  });
});

describe('ending', () => {
  const suspend = async ({ id }) => decideOn(await town.moderator(), 'user', id, 'suspend');

  test.each([
    [
      'the buyer canceling',
      ({ ben }, orders) => Promise.all(orders.map((one) => ben.call(api.cancelOrder, on(one)))),
    ],
    [
      'the seller canceling',
      ({ ana }, orders) => Promise.all(orders.map((one) => ana.call(api.cancelOrder, on(one)))),
    ],
    ['a block by the buyer', ({ ana, ben }) => block(ben, ana)],
    ['a block by the seller', ({ ana, ben }) => block(ana, ben)],
    ['the buyer’s suspension', ({ ben }) => suspend(ben)],
    ['the buyer’s deletion', ({ ben }) => ben.call(api.deleteMe)],
  ])('%s returns exactly the stock that was taken', async (_, end) => {
    const cast = await stall();
    const { ana, kale, leeks, basket, order, accepted, edit } = cast;
    const orders = [await order(), await accepted()];
    // None of these changes what the acceptance took.
    await edit(leeks, { quantity: 7 });
    await edit(kale, { quantity: 10 });
    await ana.call(api.deleteBasket, on(basket));

    await end(cast, orders);
    for (const one of orders)
      expect(await ana.call(api.cancelOrder, on(one))).toMatchObject({ status: 'cancelled' });
    expect(await stockOf(ana, kale, leeks)).toEqual([13, 7]);
  });

  test('a seller’s suspension cancels her orders, returns their stock and tells the buyer', async () => {
    const { ana, ben, kale, accepted } = await stall();
    const order = await accepted();
    await suspend(ana);
    expect(await ben.call(api.getOrder, on(order))).toMatchObject({ cancelCause: 'account_closed' });
    expect(await stockOf(await town.moderator(), kale)).toEqual([5]);
    expect(await titlesTo(ben)).toContain('An order was canceled');
  });

  test('after a seller’s deletion the buyer keeps the amounts, and none of her words', async () => {
    const { ana, ben, accepted } = await stall();
    const order = await accepted();
    await ana.call(api.deleteMe);
    const kept = await ben.call(api.getOrder, on(order));
    expect(kept).toMatchObject({
      status: 'cancelled',
      totalCents: 1400,
      seller: { id: null, displayName: 'Deleted user' },
    });
    expect(JSON.stringify(kept)).not.toMatch(/Ana|Kale|Leeks|Soup|porch/);
  });

  test.each([
    ['marked sold out', ({ edit, leeks }) => edit(leeks, { status: 'sold_out' })],
    ['deleted', ({ ana, leeks }) => ana.call(api.deleteListing, on(leeks))],
  ])('a request lapses when a listing in it is %s, while an accepted order stands', async (_, end) => {
    const cast = await stall();
    const { ana, ben, kale, order, accepted } = cast;
    const [waiting, promised] = [await order(), await accepted()];
    await end(cast);
    expect(await ben.call(api.getOrder, on(waiting))).toMatchObject({ cancelCause: 'listing_ended' });
    for (const person of [ana, ben]) expect((await titlesTo(person))[0]).toMatch(/lapsed/);
    expect(await ben.call(api.getOrder, on(promised))).toMatchObject({ status: 'accepted' });
    await ben.call(api.cancelOrder, on(promised));
    expect(await stockOf(ana, kale)).toEqual([5]);
  });

  test('a block previews the orders that it ends, then bars orders, search and the map both ways', async () => {
    const { ana, ben, order } = await stall();
    const word = 'Kohlrabi';
    const goods = [await ana.post({ title: word }), await ben.post({ title: word })];
    const findings = (person, { id, pickupSpotId }) =>
      Promise.all([
        person.browse({ q: word }).then((found) => found.some((listing) => listing.id === id)),
        person
          .call(api.mapListings, { query: { q: word, south: 43, north: 43.2, west: -89.5, east: -89.3 } })
          .then(({ items }) => items.reduce((sum, { count }) => sum + count, 0)),
        person.browse({ spotId: pickupSpotId, q: word }).then(({ length }) => length),
      ]);
    expect(await findings(ben, goods[0])).toEqual([true, 2, 1]);
    await order();
    await placeOrder(ana, goods[1]);
    expect((await ana.call(api.previewBlock, { params: { userId: ben.id } })).ends.sort()).toEqual([
      'Their order of 2 × Kale, 1 × Soup basket',
      'Your order of 1 × Kohlrabi',
    ]);

    await block(ana, ben);
    for (const [person, theirs] of [
      [ben, goods[0]],
      [ana, goods[1]],
    ]) {
      expect(await findings(person, theirs)).toEqual([false, 1, 0]);
      expect(await outcomeOf(person, api.createOrder, { body: orderBody(theirs) })).toBe('404 not_found');
      expect(await itemsOf(person, api.listIncomingOrders)).toEqual([]);
    }
    expect(await itemsOf(ben, api.listOrders)).toMatchObject([
      { status: 'cancelled', cancelCause: 'seller' },
    ]);
  });
});
