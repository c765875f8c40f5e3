import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { newId } from '@/lib';
import {
  aListing,
  anAccount,
  aSpot,
  fill,
  openApp,
  pageWith,
  refusal,
  screen,
  setOnline,
  tap,
  waitFor,
} from '@/testing';

const withSpot = { listSpots: pageWith(aSpot()) };
const SELL_LINK = '/post?type=sell&title=Plums&categoryId=fruit';

test('without a location, Browse is newest first and shows a dash for distance', async () => {
  const account = anAccount({ approxLat: null, approxLng: null });
  await openApp('/', { browseListings: pageWith(aListing({ distanceMi: null })) }, { account });
  expect(await screen.findByText('1 listing · newest first')).toBeOnTheScreen();
  expect(screen.getByText('— · Madison, WI')).toBeOnTheScreen();
});

test('a post made offline offers the pickup spot, though the form was never opened before', async () => {
  await openApp('/', { listSpots: pageWith(aSpot({ label: 'Side gate' })) });
  await setOnline(false);
  await tap('Post');
  await tap('Sell');
  expect(await screen.findByRole('button', { name: 'Pickup spot: Side gate' })).toBeOnTheScreen();
});

test('a missing pickup spot is named together with the other errors', async () => {
  await openApp(SELL_LINK);
  await screen.findByRole('button', { name: 'Add a pickup spot' });
  await tap('Review');
  expect(screen.getByText('Enter a price')).toBeOnTheScreen();
  expect(screen.getByText('Add a pickup spot first')).toBeOnTheScreen();
});

test("offline, a listing's cover is the copy that the feed fetched", async () => {
  const listing = aListing({ photos: [newId()] });
  await openApp(`/listings/${listing.id}`, { getListing: listing });
  expect(await screen.findByRole('button', { name: 'Order' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request' })).toBeOnTheScreen();
  const cover = () => screen.UNSAFE_getByType(Image).props.source.uri;
  expect(cover()).toMatch(/size=detail$/);
  await setOnline(false);
  expect(cover()).toMatch(/size=feed$/);
});

test('an ambiguous price is refused with its cause, beside every other error', async () => {
  await openApp(SELL_LINK, withSpot);
  await fill('Price', '1.234');
  await tap('Review');
  expect(screen.getByText(/more than two decimals/)).toBeOnTheScreen();
  expect(screen.getByText('Enter a unit, such as lb or dozen')).toBeOnTheScreen();
});

test("the server's refusal shows on its field, and what was typed stays", async () => {
  const refused = refusal(400, 'Check the form', { fields: { title: 'Choose another title' } });
  const app = await openApp(SELL_LINK, { ...withSpot, createListing: () => Promise.reject(refused) });
  await fill('Price', '$4.50');
  await tap('lb');
  await tap('Review');
  await tap('Publish');
  expect(await screen.findByText('Choose another title')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('4.50');
  expect(app.callsTo('createListing')[0].body).toMatchObject({ title: 'Plums', priceCents: 450, unit: 'lb' });
});

test('a photo that cannot be stripped is never uploaded', async () => {
  const app = await openApp(SELL_LINK, withSpot);
  ImageManipulator.manipulate.mockImplementationOnce(() => ({
    renderAsync: () => Promise.reject(new Error()),
  }));
  await tap('Add photos');
  expect(await screen.findByText(/Couldn't remove this photo's location data/)).toBeOnTheScreen();
  expect(app.callsTo('uploadPhoto')).toEqual([]);
});

test('a photo that is still uploading at Publish is sent once', async () => {
  const key = newId();
  const uploadPhoto = () => new Promise((resolve) => setTimeout(resolve, 3000, { key }));
  const handlers = { ...withSpot, uploadPhoto, createListing: aListing() };
  const app = await openApp('/post?type=free&title=Plums&categoryId=fruit', handlers);
  for (const button of ['Add photos', 'Review', 'Publish']) await tap(button);
  await waitFor(() => expect(app.callsTo('createListing')[0].body.photos).toEqual([key]), {
    timeout: 7000,
    interval: 500,
  });
  expect(app.callsTo('uploadPhoto')).toHaveLength(1);
});

test('an unfinished post is there when Post opens again', async () => {
  const account = anAccount();
  await openApp('/post', { ...withSpot, uploadPhoto: { key: newId() } }, { account });
  await tap('Trade');
  await tap('Add photos');
  await fill('Description', 'Come to 12 Elm Street');
  expect(screen.getByText(/looks like a street address/)).toBeOnTheScreen();
  screen.unmount();

  await openApp('/post', withSpot, { account });
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Come to 12 Elm Street');
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

test('an edit sends only what changed, and asks first when it returns the listing to review', async () => {
  const account = anAccount();
  const listing = aListing({ ownerId: account.id, categoryId: 'eggs', quantity: 6 });
  const handlers = { ...withSpot, getListing: listing, updateListing: listing };
  const app = await openApp(`/listings/${listing.id}/edit`, handlers, { account });
  await fill('Title', 'Duck eggs');
  await tap('Save changes');
  expect(app.callsTo('updateListing')).toEqual([]);
  await tap('Save and send');
  await waitFor(() => expect(app.callsTo('updateListing')[0].body).toEqual({ title: 'Duck eggs' }));
});

test('baked goods say when their ingredients and allergens are not stated', async () => {
  const listing = aListing({ categoryId: 'baked-goods' });
  await openApp(`/listings/${listing.id}`, { getListing: listing });
  expect(await screen.findAllByText('Not stated. Ask the seller.')).toHaveLength(2);
});

test('every listing at a spot is reachable: by its pin, or in a list where there is no Maps key', async () => {
  const listings = [aListing({ title: 'Kale' }), aListing({ title: 'Leeks' })];
  const pin = { lat: 43.1, lng: -89.4, count: 2, type: 'sell', spotId: listings[0].pickupSpotId };
  await openApp('/map', { mapListings: pageWith(pin), browseListings: pageWith(...listings) });
  if (process.env.EXPO_OS === 'ios') await tap('2 listings at one spot');
  else expect(await screen.findByText(/need a Google Maps key/)).toBeOnTheScreen();
  expect(await screen.findAllByRole('link', { name: /^(Kale|Leeks)/ })).toHaveLength(2);
});
