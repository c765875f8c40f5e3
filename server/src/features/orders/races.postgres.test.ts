import { api } from '@market/contract';
import { expect, test } from 'vitest';
import { block, itemsOf, outcomeOf } from '../../../test/dealings';
import { bundle, orderBody, placeOrder, stockOf } from '../../../test/orders';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp();
const on = ({ id }) => ({ params: { id } });
const times = (count, step) => Promise.all(Array.from({ length: count }, (_, at) => step(at)));

test('of twenty acceptances that race for the last unit, some through a Basket, one wins', async () => {
  const seller = await town.signUp();
  const buyers = await times(20, () => town.signUp());
  for (let round = 0; round < 3; round++) {
    const [last, plenty] = [await seller.post({ quantity: 1 }), await seller.post({ quantity: 50 })];
    const inBasket = { lines: [{ basketId: (await bundle(seller, [plenty, last])).id, qty: 1 }] };
    const orders = await times(20, (at) => placeOrder(buyers[at], last, (at + round) % 2 ? inBasket : {}));

    const outcomes = await times(20, (at) => outcomeOf(seller, api.acceptOrder, on(orders[at])));
    expect(outcomes.filter((outcome) => outcome !== '409 not_enough')).toEqual([200]);
    const winner = orders[outcomes.indexOf(200)];
    expect(await stockOf(seller, last, plenty)).toEqual([0, winner.lines[0].basketId ? 49 : 50]);
    expect(await seller.call(api.getListing, on(last))).toMatchObject({ status: 'sold_out' });
    expect(await itemsOf(seller, api.listThreads)).toHaveLength(round + 1);
  }
});

async function dealUnderWay() {
  const [seller, buyer] = [await town.signUp(), await town.signUp()];
  const listing = await seller.post({ quantity: 5 });
  return { seller, buyer, listing, order: on(await placeOrder(buyer, listing)) };
}

test('an order that is completed and canceled at once ends as a sale or as returned stock, never both', () =>
  times(10, async () => {
    const { seller, buyer, listing, order } = await dealUnderWay();
    await seller.call(api.acceptOrder, order);
    const [completion] = await Promise.all([
      outcomeOf(seller, api.completeOrder, order),
      outcomeOf(buyer, api.cancelOrder, order),
      outcomeOf(seller, api.cancelOrder, order),
    ]);
    const sales = completion === 200 ? 1 : 0;
    expect(await itemsOf(seller, api.listLedgerEntries)).toHaveLength(sales);
    expect(await stockOf(seller, listing)).toEqual([5 - sales]);
  }));

test.each([
  ['a cancellation', ({ buyer, order }) => buyer.call(api.cancelOrder, order)],
  ['a block', ({ buyer, seller }) => block(buyer, seller)],
  ['the buyer’s deletion', ({ buyer }) => buyer.call(api.deleteMe)],
])('an acceptance that races %s leaves the order canceled and the stock whole', (_, end) =>
  times(8, async () => {
    const deal = await dealUnderWay();
    const { seller, listing, order } = deal;
    const [acceptance] = await Promise.all([seller.attempt(api.acceptOrder, order), end(deal)]);
    expect(acceptance.status).toBeLessThan(500);
    expect(await seller.call(api.getOrder, order)).toMatchObject({ status: 'cancelled' });
    expect(await stockOf(seller, listing)).toEqual([5]);
  }),
);

test.each([
  ['a block', ({ buyer, seller }) => block(seller, buyer)],
  ['its listing’s deletion', ({ seller, listing }) => seller.call(api.deleteListing, on(listing))],
])('an order that races %s is not left waiting', (_, end) =>
  times(8, async () => {
    const deal = await dealUnderWay();
    const { seller, buyer, listing } = deal;
    await Promise.all([buyer.attempt(api.createOrder, { body: orderBody(listing) }), end(deal)]);
    expect(await itemsOf(seller, api.listIncomingOrders)).toEqual([]);
  }),
);
