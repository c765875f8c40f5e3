import { aListing, aMarket, aSpot, fill, openApp, pageWith, screen, tap, waitFor } from '@/testing';
import { dropWindowOf } from './drops/drop-form';
import { showHours } from './spots/hours';

const market = aMarket();
const on = (weekdays, open, close) => weekdays.map((weekday) => ({ weekday, open, close }));

test('hours are shown as people say them', () => {
  expect(showHours([...on([6, 0], '08:30', '12:00'), ...on([1, 2, 3, 4, 5], '09:00', '17:00')])).toEqual([
    'Sun, Sat, 8:30 AM – 12 PM',
    'Mon–Fri, 9 AM – 5 PM',
  ]);
});

test("a Drop's times are the spot's, and one that closes at an earlier hour runs overnight", () => {
  const form = { startsNow: false, day: '2027-11-06', opens: '22:00', closes: '06:00' };
  expect(dropWindowOf(form, 'America/Denver', new Date())).toMatchObject({
    start: new Date('2027-11-06T22:00-06:00'),
    end: new Date('2027-11-07T06:00-07:00'),
  });
});

test('one tap pauses the Market, which also says why its wording waits', async () => {
  const review = { status: 'pending', reason: 'It mentions "raw milk".' };
  const app = await openApp('/market', { getOwnMarket: { ...market, review }, updateOwnMarket: market });
  await screen.findByText(/It mentions "raw milk"/);
  await tap('Pause my Market', 'switch');
  expect(app.callsTo('updateOwnMarket')).toMatchObject([{ body: { paused: true } }]);
});

test("a spot's hours and directions are saved without moving it", async () => {
  const spot = aSpot();
  const app = await openApp(`/my-market/spots/${spot.id}`, { listSpots: pageWith(spot), updateSpot: spot });
  await tap('Add hours');
  await tap('Tue', 'checkbox');
  await fill('Private directions', 'Side door');
  await tap('Save pickup spot');
  await waitFor(() => expect(app.pathname()).toBe('/my-market/spots'));
  expect(app.callsTo('updateSpot')[0].body).toEqual({
    label: spot.label,
    zip: spot.zip,
    hours: on([6, 2], '09:00', '12:00'),
    directions: 'Side door',
  });
});

test('retitling a Drop leaves its times alone, so that followers are not told', async () => {
  const listing = aListing();
  const drop = {
    id: listing.id,
    title: 'Box',
    status: 'upcoming',
    startsAt: '2099-05-01T14:00:30Z',
    endsAt: '2099-05-01T16:00:00Z',
    timeZone: 'America/Chicago',
    listings: [listing],
    listingIds: [listing.id],
  };
  const app = await openApp(`/my-market/drops/${drop.id}`, { getDrop: drop, updateDrop: drop });
  await fill('Title', 'Big box');
  await tap('Save Drop');
  await waitFor(() =>
    expect(app.callsTo('updateDrop')[0].body).toEqual({ title: 'Big box', listingIds: [listing.id] }),
  );
});

test('a Basket needs two goods, and a Wanted post is not one', async () => {
  const [kale, beets] = [aListing({ title: 'Kale' }), aListing({ title: 'Beets' })];
  const app = await openApp('/my-market/baskets/new', {
    listOwnListings: pageWith(kale, beets, aListing({ type: 'wanted', title: 'Jars' })),
    createBasket: {},
  });
  await fill('Title', 'Soup kit');
  await fill('Price', '$5.50');
  await tap('Kale', 'checkbox');
  expect(screen.queryByText('Jars')).toBeNull();
  await tap('Save Basket');
  await screen.findByText('Choose at least two listings');
  await tap('Beets', 'checkbox');
  await tap('Save Basket');
  await waitFor(() =>
    expect(app.callsTo('createBasket')[0].body).toEqual({
      title: 'Soup kit',
      priceCents: 550,
      listingIds: [kale.id, beets.id],
    }),
  );
});

test('the listings manager gives the reason for a rejection, and renews what expires soon', async () => {
  const ending = aListing({ expiresAt: new Date(Date.now() + 2 * 86_400_000).toISOString() });
  const app = await openApp('/my-market/listings', {
    listOwnListings: pageWith(aListing({ status: 'rejected', statusReason: 'Name the allergens.' }), ending),
    renewListing: ending,
  });
  await screen.findByText('Name the allergens.');
  screen.getByText('Expires in 2 days');
  await tap('Renew');
  expect(app.callsTo('renewListing')).toMatchObject([{ params: { id: ending.id } }]);
});
