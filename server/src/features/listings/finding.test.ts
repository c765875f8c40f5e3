import { api, milesBetween } from '@market/contract';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { MADISON, milesNorth } from '../../../test/client';
import { useTestApp } from '../../../test/test-app';
import { searchWords } from './tables';

const town = useTestApp();
const titles = (listings) => listings.map(({ title }) => title).sort();

async function everyPage(viewer, query) {
  const all = [];
  for (let cursor, first = true; first || cursor; first = false) {
    const page = await viewer.call(api.browseListings, { query: { ...query, cursor } });
    all.push(...page.items);
    cursor = page.nextCursor;
  }
  return all;
}

describe('search', () => {
  let seller;
  beforeAll(async () => {
    seller = await town.signUp({ at: { zip: '97205' } });
    await seller.post({ title: 'Heirloom tomatoes', description: 'Grandma’s favorite' });
    await seller.post({ title: 'Jalapeño peppers' });
    await seller.post({ title: 'Zucchini' });
    await seller.post({ title: 'Snap peas' });
    await seller.post({ title: 'Peaches', categoryId: 'fruit', type: 'free' });
    await seller.post({ title: 'Bay leaves', categoryId: 'herbs' });
  });

  test.each([
    ['TOMATO', ['Heirloom tomatoes']],
    ['tomatoe', ['Heirloom tomatoes']],
    ['heirl tom', ['Heirloom tomatoes']],
    ['the tomatoes!', ['Heirloom tomatoes']],
    ["grandma's", ['Heirloom tomatoes']],
    ['grandma’s', ['Heirloom tomatoes']],
    ['jalapenos', ['Jalapeño peppers']],
    ['zuchini', ['Zucchini']],
    ['paeches', ['Peaches']],
    ['pea', ['Snap peas']],
    ['leaf', ['Bay leaves']],
    ['fruit', ['Peaches']],
    ['veggies', ['Heirloom tomatoes', 'Jalapeño peppers', 'Snap peas', 'Zucchini']],
    ['kumquat', []],
    ["'); drop table listings; -- \\ % & | !", []],
  ])('%s finds %j', async (q, expected) =>
    expect(titles(await seller.browse({ q, radiusMi: 50 }))).toEqual(expected),
  );

  test('type and category narrow it', async () => {
    expect(titles(await seller.browse({ type: 'free', radiusMi: 50 }))).toEqual(['Peaches']);
    expect(titles(await seller.browse({ categoryId: 'herbs', radiusMi: 50 }))).toEqual(['Bay leaves']);
  });

  test('a common word finds the same as a rare one', async () => {
    await town.db.update(searchWords).set({ uses: 1e6 }).where(eq(searchWords.word, 'zucchini'));
    expect(titles(await seller.browse({ q: 'zucc', radiusMi: 50 }))).toEqual(['Zucchini']);
  });

  test('a word is remembered while any listing uses it, and no longer', async () => {
    const [first, second] = [
      await seller.post({ title: 'Kohlrabi' }),
      await seller.post({ title: 'Kohlrabi' }),
    ];
    await seller.call(api.deleteListing, { params: { id: first.id } });
    expect(titles(await seller.browse({ q: 'kohl' }))).toEqual(['Kohlrabi']);
    await seller.call(api.updateListing, { params: { id: second.id }, body: { title: 'Turnips' } });
    expect(await town.db.$count(searchWords, eq(searchWords.word, 'kohlrabi'))).toBe(0);
  });
});

describe('with many listings at a few spots', () => {
  const posted = [];
  const view = { south: 42.9, north: 43.5, west: -89.7, east: -89.1 };
  beforeAll(async () => {
    for (const [miles, count] of [
      [12, 3],
      [0, 105],
      [4, 7],
    ]) {
      const seller = await town.signUp({ at: milesNorth(miles) });
      for (let made = 0; made < count; made++)
        posted.push(await seller.post({ type: miles === 4 ? 'free' : 'sell' }));
    }
  });
  const milesTo = ({ approxLat, approxLng }) => milesBetween(MADISON, { lat: approxLat, lng: approxLng });

  test('pages give each listing once, nearest first, within the radius', async () => {
    const expected = posted
      .filter((one) => milesTo(one) <= 10)
      .sort((a, b) => milesTo(a) - milesTo(b) || (a.id < b.id ? -1 : 1));
    const seen = await everyPage(await town.signUp(), { radiusMi: 10 });
    expect(seen.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  });

  test.each([25, undefined])(
    'without a location they come newest first with no distance (radius %s)',
    async (radiusMi) => {
      const seen = (await everyPage(await town.signUp({ located: false }), { radiusMi })).filter(
        ({ area }) => area === 'Madison, WI',
      );
      expect(seen.map(({ id }) => id)).toEqual(posted.map(({ id }) => id).reverse());
      expect(seen.every(({ distanceMi }) => distanceMi === null)).toBe(true);
    },
  );

  test('a cursor that the server did not make is refused', async () => {
    await expect((await town.signUp()).browse({ cursor: 'nonsense' })).rejects.toThrow('bad_cursor');
  });

  test('the map gives each spot a pin, and each pin lists all its listings', async () => {
    const buyer = await town.signUp();
    const { items: pins } = await buyer.call(api.mapListings, {
      query: { ...view, south: 43.05, north: 43.3, west: -89.5, east: -89.3 },
    });
    expect(pins.map(({ count, type }) => `${count} ${type}`).sort()).toEqual([
      '100 sell',
      '3 sell',
      '7 free',
    ]);
    for (const { spotId, bounds, count } of pins) {
      const expected = count === 100 ? 105 : count;
      expect(await everyPage(buyer, { spotId })).toHaveLength(expected);
      expect(await everyPage(buyer, bounds)).toHaveLength(expected);
    }
  });

  test('zoomed out, spots join in one pin, and the filters still apply', async () => {
    const buyer = await town.signUp();
    const country = { south: 20, north: 50, west: -130, east: -60, radiusMi: 100 };
    expect((await buyer.call(api.mapListings, { query: country })).items).toMatchObject([
      { count: 100, spotId: null },
    ]);
    expect(
      (await buyer.call(api.mapListings, { query: { ...country, type: 'free', q: 'tomato' } })).items,
    ).toMatchObject([{ count: 7 }]);
  });
});
