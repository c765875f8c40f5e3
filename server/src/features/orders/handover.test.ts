import { api, nextPickupWindows, showPickupWindow } from '@market/contract';
import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { MADISON, milesNorth } from '../../../test/client';
import { itemsOf, outcomeOf } from '../../../test/dealings';
import { asDelivery, asPickup, offerDelivery, orderBody, placeOrder } from '../../../test/orders';
import { useTestApp } from '../../../test/test-app';
import { spots } from '../markets';

const town = useTestApp();
const on = ({ id }) => ({ params: { id } });
const PHOENIX = { zip: '85004', lat: 33.45, lng: -112.07 };
const hoursFrom = (start, hours = 1) => asPickup({ start, end: addHours(start, hours) });

async function stall(at = MADISON) {
  const [seller, buyer] = [await town.signUp({ at }), await town.signUp({ at })];
  const listing = await seller.post();
  const attempt = (more) => buyer.attempt(api.createOrder, { body: orderBody(listing, more, town.now()) });
  return {
    seller,
    buyer,
    listing,
    attempt,
    refusal: async (more) => (await attempt(more)).body.error?.message,
  };
}

beforeEach(() => town.setNow('2027-06-01T07:00-05:00'));

describe('pickup', () => {
  test.each([
    ['when the clocks go forward', MADISON, '2027-03-13T09:00-06:00', '2027-03-14T09:00-05:00', 'CDT'],
    ['when the clocks go back', MADISON, '2027-11-06T09:00-05:00', '2027-11-07T09:00-06:00', 'CST'],
    ['in Arizona in March', PHOENIX, '2027-03-13T09:00-07:00', '2027-03-14T09:00-07:00', 'MST'],
    ['in Arizona in November', PHOENIX, '2027-11-06T09:00-07:00', '2027-11-07T09:00-07:00', 'MST'],
  ])('9:00 stays 9:00 %s', async (_, at, saturday, sunday, zone) => {
    town.setNow(addHours(saturday, -2));
    const { seller, attempt, refusal } = await stall(at);
    const offered = nextPickupWindows(await seller.spot(), town.now(), 2);
    expect(offered.map(({ start }) => start)).toEqual([new Date(saturday), new Date(sunday)]);

    const {
      pickupWindowStart: start,
      pickupWindowEnd: end,
      timeZone,
    } = (await attempt(asPickup(offered[1]))).body;
    expect(showPickupWindow({ start, end, timeZone }, town.now())).toBe(`Tomorrow, 9 AM – 5 PM ${zone}`);
    for (const slip of [-1, 1])
      expect(await refusal(hoursFrom(addHours(sunday, slip), 8))).toMatch(/outside/);
  });

  test('a window is needed where the spot has hours, and must be ahead and run forward', async () => {
    const { seller, attempt, refusal } = await stall();
    const none = { pickupWindowStart: undefined, pickupWindowEnd: undefined };
    expect(await refusal(none)).toBe('Choose a pickup window');
    expect(await refusal(hoursFrom('2027-05-31T10:00-05:00'))).toMatch(/has passed/);
    expect(await refusal(hoursFrom('2027-06-01T11:00-05:00', -1))).toMatch(/must end after/);
    expect(await refusal(hoursFrom('2029-06-01T10:00-05:00'))).toMatch(/a year ahead/);
    await seller.call(api.updateSpot, { ...on(await seller.spot()), body: { hours: [] } });
    expect((await attempt(none)).body).toMatchObject({ status: 'requested', pickupWindowStart: null });
  });

  test('a Drop’s window serves its own items, and its requests lapse when it no longer fits', async () => {
    const { seller, buyer, listing, attempt, refusal } = await stall();
    const [startsAt, endsAt] = ['2027-06-01T19:00:00-05:00', '2027-06-01T21:00:00-05:00'];
    const drop = await seller.call(api.createDrop, {
      body: { title: 'Evening', startsAt, endsAt, listingIds: [listing.id] },
    });
    const mixed = [listing, await seller.post()].map(({ id }) => ({ listingId: id, qty: 1 }));
    expect(await refusal({ ...hoursFrom(startsAt), lines: mixed })).toMatch(/outside/);

    const orders = [];
    for (const window of [hoursFrom(startsAt), hoursFrom(startsAt, 2), {}])
      orders.push((await attempt(window)).body);
    const causes = () =>
      Promise.all(orders.map(async (one) => (await buyer.call(api.getOrder, on(one))).cancelCause));
    await seller.call(api.updateDrop, { ...on(drop), body: { endsAt: addHours(startsAt, 1) } });
    expect(await causes()).toEqual([null, 'drop_changed', null]);
    await seller.call(api.cancelDrop, on(drop));
    expect(await causes()).toEqual(['drop_changed', 'drop_changed', null]);
    expect(await refusal(hoursFrom(startsAt))).toMatch(/outside/);
  });

  test('a request cannot be accepted once its window passes, and lapses with both sides told', async () => {
    const { seller, buyer, listing } = await stall();
    const order = () => placeOrder(buyer, listing, {}, town.now());
    const [late, promised] = [await order(), await order()];
    await seller.call(api.acceptOrder, on(promised));
    town.setNow(late.pickupWindowEnd);
    expect(await outcomeOf(seller, api.acceptOrder, on(late))).toBe('409 window_passed');

    await town.sweep();
    expect(await buyer.call(api.getOrder, on(late))).toMatchObject({ cancelCause: 'window_passed' });
    expect(await buyer.call(api.getOrder, on(promised))).toMatchObject({ status: 'accepted' });
    for (const person of [seller, buyer])
      expect((await itemsOf(person, api.listUpdates))[0].title).toMatch(
        /lapsed when its pickup window passed/,
      );
  });
});

describe('delivery', () => {
  test('it must be offered, in the US and within the radius, and adds the fee', async () => {
    const { seller, attempt, refusal } = await stall();
    expect(await refusal(asDelivery())).toMatch(/does not deliver/);
    await offerDelivery(seller);
    expect(await refusal({ mode: 'delivery' })).toBe('Enter the delivery address');
    expect(await refusal(asDelivery(milesNorth(7)))).toMatch(/outside this Market’s 5 mi delivery radius/);
    expect(await refusal(asDelivery({ zip: '48226', lat: 42.3, lng: -83.02 }))).toMatch(
      /outside the United States/,
    );
    expect(await refusal(asDelivery({ zip: '00000' }))).toMatch(/not a US ZIP/);
    expect((await attempt(asDelivery({ zip: ' 53703-1234 ' }))).body.deliveryZip).toBe('53703');
    expect((await attempt(asDelivery(milesNorth(4)))).body).toMatchObject({
      deliveryFeeCents: 300,
      totalCents: 700,
      pickupWindowStart: null,
    });
  });

  test('two homes in one grid cell with the same offset give the same distances, filter results and answers', async () => {
    const corners = [-0.0049, 0.0049];
    const homes = [];
    for (const corner of corners) {
      const pin = { zip: MADISON.zip, lat: MADISON.lat + corner, lng: MADISON.lng + corner };
      const home = await stall(pin);
      const { id } = await home.seller.spot();
      await town.db.update(spots).set({ offsetNorthMi: 0.1, offsetEastMi: -0.1 }).where(eq(spots.id, id));
      await home.seller.call(api.updateSpot, { params: { id }, body: pin });
      await offerDelivery(home.seller);
      homes.push(home);
    }

    const prober = await town.signUp();
    async function probe({ listing, attempt }, at) {
      const { marketId } = listing;
      const within = async (radiusMi) =>
        (await prober.browse({ marketId, radiusMi })).map((one) => one.distanceMi);
      const { status, body } = await attempt(asDelivery(at));
      return {
        status,
        told: body.error?.message ?? body.deliveryDistanceMi,
        found: [await within(5), await within(undefined)],
      };
    }
    const statuses = new Set();
    for (const miles of [-5.3, -4.7, 4.5, 4.9, 5.3, 5.7]) {
      const at = milesNorth(miles);
      await prober.call(api.updateMe, { body: { location: { lat: at.lat, lng: at.lng } } });
      const [first, second] = [await probe(homes[0], at), await probe(homes[1], at)];
      expect(second).toEqual(first);
      statuses.add(first.status);
    }
    expect(statuses.size).toBe(2);
  });

  test('two buyers’ pins in one grid cell get the same answer, though the radius runs between them', async () => {
    const { seller, attempt } = await stall();
    await offerDelivery(seller, { deliveryRadiusMi: 4.84 });
    const outcomes = [];
    for (const lat of [43.1451, 43.1549])
      outcomes.push((await attempt(asDelivery({ ...MADISON, lat }))).status);
    expect(outcomes[1]).toBe(outcomes[0]);
  });
});
