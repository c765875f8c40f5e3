import { api } from '@market/contract';
import { describe, expect, test } from 'vitest';
import { milesNorth } from '../../../test/client';
import { useTestApp } from '../../../test/test-app';
import { approveMarketWords, rejectMarketWords, removeMarketWords, restoreMarketWords } from '../markets';

const town = useTestApp();

const change = (seller, body) => seller.call(api.updateOwnMarket, { body });
const at = (seller) => ({ params: { id: seller.marketId } });
const pair = async () => ({ seller: await town.signUp({ name: 'Ana' }), buyer: await town.signUp() });
const sellOut = (seller, { id }, status = 'sold_out') =>
  seller.call(api.updateListing, { params: { id }, body: { status } });
const shelfOf = async (viewer, seller, shelf?) =>
  (await viewer.call(api.listMarketListings, { ...at(seller), query: { shelf } })).items.map(
    ({ title }) => title,
  );
const staffDo = (step, { marketId }, ...given) =>
  town.inTransaction((work) => step(work, marketId, ...given));

describe('a Market', () => {
  test('is named after its owner until renamed, and again when the name is cleared', async () => {
    const { seller } = await pair();
    expect((await change(seller, { name: '  Maple   Farm ' })).name).toBe('Maple Farm');
    expect((await change(seller, { story: 'Since 1990' })).name).toBe('Maple Farm');
    expect(await change(seller, { name: ' ' })).toMatchObject({ name: 'Ana’s Market', story: 'Since 1990' });
  });

  test('shows others its spots without their directions or ZIP, and its next pickup', async () => {
    town.setNow('2027-03-13T18:00:00-06:00');
    const { seller, buyer } = await pair();
    await seller.call(api.updateSpot, { params: await seller.spot(), body: { directions: '12 Elm St' } });
    const page = await buyer.call(api.getMarket, at(seller));
    expect(JSON.stringify(page)).not.toMatch(/Elm|"zip"|offset|review/);
    expect(page.nextPickup).toMatchObject({ start: '2027-03-14T14:00:00.000Z', label: 'Front porch' });
    expect(page.shareUrl).toBe(`${town.address}/markets/${seller.marketId}`);
  });

  test('lists what is on offer newest first, what is sold out apart, and nothing that waits for review', async () => {
    const { seller, buyer } = await pair();
    for (const title of ['Kale', 'Beets', 'Duck eggs']) await seller.post({ title });
    await sellOut(seller, await seller.post({ title: 'Leeks' }));
    expect(await shelfOf(buyer, seller)).toEqual(['Beets', 'Kale']);
    expect(await shelfOf(seller, seller)).toEqual(['Beets', 'Kale']);
    expect(await shelfOf(buyer, seller, 'sold_out')).toEqual(['Leeks']);
  });

  test('offers nothing while it is paused, and everything again after', async () => {
    const { seller, buyer } = await pair();
    await seller.post();
    await change(seller, { paused: true });
    expect(await buyer.call(api.getMarket, at(seller))).toMatchObject({ paused: true, nextPickup: null });
    expect(await shelfOf(buyer, seller)).toEqual([]);
    await change(seller, { paused: false });
    expect(await shelfOf(buyer, seller)).toHaveLength(1);
  });

  test('takes only its owner’s photo as a cover, which others can then fetch', async () => {
    const { seller, buyer } = await pair();
    const key = await seller.upload();
    expect((await buyer.attempt(api.updateOwnMarket, { body: { coverKey: key } })).status).toBe(422);
    await change(seller, { coverKey: key });
    town.advance({ days: 10 });
    await town.sweep();
    expect((await buyer.attempt(api.getPhoto, { params: { key } })).status).toBe(200);
  });

  test.each([
    [{ deliveryRadiusMi: 26 }, 'from 1 to 25'],
    [{ story: 'x'.repeat(2001) }, '2000 characters'],
    [{ paymentHandles: Array(6).fill({ label: 'Cash', value: 'Yes' }) }, '5 ways'],
    [{ paymentHandles: [{ label: 'Trade', value: 'raw milk' }] }, 'raw milk'],
  ])('refuses bad settings with the cause (%#)', async (body, cause) => {
    const { seller } = await pair();
    expect((await seller.attempt(api.updateOwnMarket, { body })).body.error.message).toContain(cause);
  });
});

describe('flagged wording', () => {
  test('waits while the public keeps the last approved words', async () => {
    const { seller, buyer } = await pair();
    await change(seller, { name: 'Maple Farm', story: 'Vegetables' });
    const own = await change(seller, { story: 'We never sell raw milk', deliveryEnabled: true });
    expect(own.review).toMatchObject({ status: 'pending', story: 'We never sell raw milk' });
    expect(await buyer.call(api.getMarket, at(seller))).toMatchObject({
      story: 'Vegetables',
      deliveryEnabled: true,
    });
    await staffDo(approveMarketWords, seller);
    expect(await change(seller, { name: 'Oak Farm' })).toMatchObject({
      story: own.review.story,
      review: null,
    });
  });

  test('once rejected, shows the reason until clean words replace it', async () => {
    const { seller } = await pair();
    await change(seller, { name: 'Raw milk depot' });
    await staffDo(rejectMarketWords, seller, 'Not allowed');
    expect((await seller.call(api.getOwnMarket)).review).toMatchObject({
      status: 'rejected',
      reason: 'Not allowed',
    });
    expect(await change(seller, { name: 'Veg depot' })).toMatchObject({ name: 'Veg depot', review: null });
  });

  test('a removal hides the cover too, cannot be undone by typing it again, and can be by staff', async () => {
    const { seller, buyer } = await pair();
    const words = { name: 'Official Store', story: 'Pay first', coverKey: await seller.upload() };
    await change(seller, words);
    await staffDo(removeMarketWords, seller, 'Misleading');
    expect(await change(seller, words)).toMatchObject({
      name: 'Ana’s Market',
      review: { status: 'pending' },
    });
    expect((await buyer.attempt(api.getPhoto, { params: { key: words.coverKey } })).status).toBe(404);
    await staffDo(restoreMarketWords, seller);
    expect(await buyer.call(api.getMarket, at(seller))).toMatchObject(words);
  });
});

describe('a Drop', () => {
  const saturday = {
    title: 'Saturday box',
    startsAt: '2027-10-30T09:00:00-05:00',
    endsAt: '2027-10-30T11:00:00-05:00',
  };
  const inOctober = () => (town.setNow('2027-10-25T12:00:00Z'), pair());

  test.each([
    ['2027-10-30T09:00:00-05:00', 'end after it starts'],
    ['2027-10-31T09:00:01-05:00', '24 hours'],
  ])('cannot end at %s', async (endsAt, cause) => {
    const { seller } = await inOctober();
    const body = { ...saturday, endsAt, listingIds: [(await seller.post()).id] };
    expect((await seller.attempt(api.createDrop, { body })).body.error.fields.endsAt).toContain(cause);
  });

  test('holds only its seller’s goods, shows only the active ones, and is changed only by its seller', async () => {
    const { seller, buyer } = await inOctober();
    const [kale, beets] = [await seller.post(), await seller.post()];
    const body = { ...saturday, listingIds: [kale.id, beets.id] };
    expect((await buyer.attempt(api.createDrop, { body })).status).toBe(422);
    const { id } = await seller.call(api.createDrop, { body });
    expect((await buyer.attempt(api.cancelDrop, { params: { id } })).status).toBe(404);
    await sellOut(seller, kale);
    for (const viewer of [buyer, seller])
      expect((await viewer.call(api.listMarketDrops, at(seller))).items).toMatchObject([
        { listingIds: [beets.id] },
      ]);
    await sellOut(seller, beets);
    expect((await buyer.call(api.listMarketDrops, at(seller))).items).toEqual([]);
  });

  test('repeats on the next free week at the same time on the clocks', async () => {
    const { seller } = await inOctober();
    const { id } = await seller.call(api.createDrop, {
      body: { ...saturday, listingIds: [(await seller.post()).id] },
    });
    const repeat = async () => (await seller.call(api.repeatDrop, { params: { id } })).startsAt;
    expect([await repeat(), await repeat()]).toEqual([
      '2027-11-06T14:00:00.000Z',
      '2027-11-13T15:00:00.000Z',
    ]);
  });
});

describe('a Basket', () => {
  const basketOf = (...items) => ({
    title: 'Salsa kit',
    priceCents: 900,
    listingIds: items.map(({ id }) => id),
  });

  test('is sold out while any item is, and for good once one is deleted', async () => {
    const { seller, buyer } = await pair();
    const [tomatoes, onions] = [await seller.post(), await seller.post()];
    await seller.call(api.createBasket, { body: basketOf(tomatoes, onions) });
    const status = async () => (await buyer.call(api.listMarketBaskets, at(seller))).items[0].status;
    await sellOut(seller, onions);
    expect(await status()).toBe('sold_out');
    await sellOut(seller, onions, 'active');
    expect(await status()).toBe('active');
    await seller.call(api.deleteListing, { params: { id: onions.id } });
    expect(await status()).toBe('sold_out');
  });

  test('needs two different items from one spot', async () => {
    const { seller } = await pair();
    const here = await seller.post();
    const spot = await seller.call(api.createSpot, { body: { label: 'Stand', ...milesNorth(3) } });
    const refusalOf = async (...items) =>
      (await seller.attempt(api.createBasket, { body: basketOf(...items) })).body.error.message;
    expect(await refusalOf(here, here)).toContain('at least two');
    expect(await refusalOf(here, await seller.post({ pickupSpotId: spot.id }))).toContain('same pickup spot');
  });
});
