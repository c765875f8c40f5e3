import { api, nextPickupWindows } from '@market/contract';
import { itemsOf } from '../server/test/dealings';
import { bundle, offerDelivery, stockOf } from '../server/test/orders';
import { expect, expectAccessible, milesNorth, test } from './support';

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const amount = (scope, name) => scope.getByRole('group', { name, exact: true });

test('check 8: with delivery of 5 mi for $3, an address 7 mi away is refused and one at 4 mi adds $3', async ({
  neighbor,
  openApp,
  town,
}) => {
  const [ana, ben] = [await neighbor({ name: 'Ana' }), await neighbor({ name: 'Ben' })];
  const listing = await ana.post();
  await offerDelivery(ana, { deliveryRadiusMi: 5, deliveryFeeCents: 300 });
  const standing = (miles) => ({ latitude: milesNorth(miles, town).lat, longitude: town.lng });
  const device = { permissions: ['geolocation'], geolocation: standing(7) };
  const page = await openApp(ben, `/listings/${listing.id}`, device);

  await press(page, 'Order');
  await press(page, 'More Tomatoes');
  await press(page, 'Continue');
  await page.getByRole('tab', { name: 'Delivery · $3' }).click();
  await page.getByRole('textbox', { name: 'Delivery address' }).fill('7 Far Road');
  await expect(page.getByText('Drag the pin')).toBeVisible();
  await press(page, 'Send order');
  await expect(page.getByText(/outside this Market’s 5 mi delivery radius/)).toBeVisible();
  await expectAccessible(page);
  expect(await itemsOf(ana, api.listIncomingOrders)).toEqual([]);

  await page.context().setGeolocation(standing(4));
  await press(page, 'Use my location');
  await expect(page.getByText(/delivery radius/)).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Delivery address' }).fill('4 Near Street');
  await expect(amount(page, 'Total: $11')).toBeVisible();
  await press(page, 'Send order');

  await expect(page).toHaveURL(/\/orders\//);
  for (const name of ['Items: $8', 'Delivery fee: $3', 'Total: $11'])
    await expect(amount(page, name)).toBeVisible();
  expect(await itemsOf(ana, api.listIncomingOrders)).toMatchObject([
    { totalCents: 1100, deliveryDistanceMi: 4 },
  ]);
});

test('a pickup order goes from a browser in another zone, live, to the seller’s Notebook', async ({
  neighbor,
  openApp,
}) => {
  const [ana, ben] = [await neighbor({ name: 'Ana' }), await neighbor({ name: 'Ben' })];
  const kale = await ana.post({ title: 'Kale', quantity: 5 });
  await bundle(ana, [kale, await ana.post({ title: 'Leeks' })]);
  await ana.call(api.updateOwnMarket, { body: { paymentHandles: [{ label: 'Venmo', value: '@ana' }] } });
  const [anas, bens] = await Promise.all([
    openApp(ana, '/market'),
    openApp(ben, `/markets/${ana.marketId}`, { timezoneId: 'Asia/Tokyo' }),
  ]);

  await press(bens, 'Order this Basket');
  await press(bens, 'More Kale');
  await press(bens, 'Continue');
  await bens
    .getByRole('radio', { name: /9 AM – 5 PM/ })
    .nth(2)
    .click();
  await press(bens, 'Send order');
  await expect(bens.getByText('Nothing is reserved until Ana accepts.', { exact: true })).toBeVisible();
  const [{ pickupWindowStart }] = await itemsOf(ben, api.listOrders);
  expect(new Date(pickupWindowStart)).toEqual(nextPickupWindows(await ana.spot(), new Date(), 3)[2].start);

  const card = anas.getByRole('group', { name: 'Order from Ben' });
  await expect(card).toContainText('9 AM – 5 PM');
  await press(card, 'Accept');
  await press(bens, 'Open chat');
  await press(bens, 'Pay by Venmo');
  await expect(bens.getByRole('dialog')).toContainText('@ana');
  expect(await stockOf(ana, kale)).toEqual([3]);

  await press(card, 'Complete');
  await press(anas, 'Complete order');
  await anas.getByRole('link', { name: 'Sales Notebook' }).click();
  await expect(anas.getByRole('button', { name: /1 × Soup basket, 1 × Kale/ })).toContainText('$10');
});
