import { act } from '@testing-library/react-native';
import { aListing, aMarket, openApp, pageWith, refusal, screen, setOnline, tap, waitFor } from '@/testing';

const market = aMarket();
const followed = { ...market, following: true, followLevel: 'everything', followerCount: 5 };

test('Follow shows at once, and rolls back with the reason when it fails', async () => {
  let refuse;
  await openApp(`/markets/${market.id}`, {
    getMarket: market,
    followMarket: () => new Promise((_, reject) => (refuse = reject)),
  });
  await tap('Follow');
  await screen.findByText('5 followers');
  await act(async () => refuse(refusal(409, 'You can follow 1000 Markets at most.')));
  await screen.findByText('4 followers');
  screen.getByText('You can follow 1000 Markets at most.');
  screen.getByRole('button', { name: 'Follow' });
});

test('quick taps reach the server in order, and the last one holds', async () => {
  let answer;
  const app = await openApp(`/markets/${market.id}`, {
    getMarket: market,
    followMarket: () => new Promise((resolve) => (answer = resolve)),
    unfollowMarket: market,
  });
  await tap('Follow');
  await tap('Following');
  await screen.findByText('4 followers');
  expect(app.callsTo('unfollowMarket')).toHaveLength(0);
  await act(async () => answer(followed));
  await waitFor(() => expect(app.callsTo('unfollowMarket')).toHaveLength(1));
  await screen.findByRole('button', { name: 'Follow' });
});

test('Settings chooses what is heard from each Market', async () => {
  const app = await openApp('/settings/following', {
    listFollowedMarkets: pageWith(followed),
    followMarket: followed,
  });
  await tap('Updates from Maple Farm: Everything');
  await tap('Drops only', 'radio');
  expect(app.callsTo('followMarket')).toMatchObject([
    { params: { id: market.id }, body: { level: 'drops' } },
  ]);
});

test('with no follows, the Following view suggests Markets nearby', async () => {
  await openApp('/?view=following', {
    suggestMarkets: pageWith({ ...market, titles: ['Kale', 'Eggs'], distanceMi: 2 }),
  });
  await screen.findByText('Kale, Eggs');
  screen.getByRole('button', { name: 'Follow Maple Farm' });
});

test('leaving the view marks as seen only the Markets whose new items were all listed, and it opens again offline', async () => {
  const busier = aMarket({ name: 'Oak Farm' });
  const listings = [market, busier].map(({ id }) => ({ ...aListing({ marketId: id }), unseen: true }));
  const app = await openApp('/?view=following', {
    listFollowedMarkets: pageWith({ ...followed, newCount: 1 }, { ...busier, newCount: 30 }),
    listFollowedListings: pageWith(...listings),
    markFollowedSeen: undefined,
  });
  await screen.findByText('New for you');
  expect(app.callsTo('markFollowedSeen')).toEqual([]);
  await tap('Nearby', 'tab');
  expect(app.callsTo('markFollowedSeen')).toMatchObject([
    { body: { marketIds: [market.id], through: listings[0].publishedAt } },
  ]);
  await setOnline(false);
  await tap('Following', 'tab');
  await screen.findByRole('link', { name: /Oak Farm, 30 new/ });
});

test('a sold-out listing offers one update on restock', async () => {
  const listing = aListing({ status: 'sold_out' });
  await openApp(`/listings/${listing.id}`, {
    getListing: listing,
    getRestockAlert: { waiting: false },
    askForRestockAlert: { waiting: true },
  });
  await tap("Tell me when it's back");
  await screen.findByText('You will get one update when this is back.');
});
