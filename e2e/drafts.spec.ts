import { api } from '@market/contract';
import { expect, expectAccessible, samplePhoto, signIn, test } from './support';
import { addPhotos, button, cardsOn, MORNING, photosOf, selectEveryCard } from './support/morning';

const samplesOf = (...items) => photosOf(samplePhoto(), items);
const listingsOf = async (seller) => (await seller.call(api.listOwnListings)).items;

/** The page itself still loads, as an installed app would. `fate` says what becomes of each API request. */
async function flakySignal(context) {
  const signal = { fate: (_request) => 'answered' };
  await context.route('**/api/**', async (route) => {
    const fate = signal.fate(route.request());
    if (fate === 'answered') return route.continue();
    if (fate === 'reply lost') await route.fetch();
    await route.abort();
  });
  return signal;
}

test.beforeEach(({ server }) => server.modelsReady());

test('check 5: three photos give three drafts, and nothing is listed until Publish', async ({
  neighbor,
  openApp,
}) => {
  const seller = await neighbor();
  const page = await openApp(seller, '/ask');
  await addPhotos(page, samplesOf('tomato', 'strawberry', 'sunflower'));

  await expect(button(page, 'Publish')).toHaveCount(3);
  await expect(cardsOn(page).getByRole('heading')).toContainText([/tomato/i, /strawberr/i, /sunflower/i]);
  expect((await seller.call(api.listDrafts)).items).toHaveLength(3);
  expect(await listingsOf(seller)).toEqual([]);
  await expectAccessible(page);

  await button(cardsOn(page).first(), 'Publish').click();
  await button(page, 'Save pickup spot').click();
  await expect(cardsOn(page).first()).toContainText('Live');
  expect(await listingsOf(seller)).toMatchObject([
    { status: 'active', title: expect.stringMatching(/tomato/i) },
  ]);

  await test.step('three taps on Publish make one listing', async () => {
    await button(cardsOn(page).nth(1), 'Publish').click({ clickCount: 3, delay: 60 });
    await expect(cardsOn(page).nth(1)).toContainText('Live');
    expect(await listingsOf(seller)).toHaveLength(2);
    await expect(button(page, 'Publish')).toHaveCount(1);
  });
});

test('a 14-photo morning, with the connection cut and the page reloaded, ends with exactly 14 listings', async ({
  neighbor,
  openApp,
}) => {
  const seller = await neighbor();
  await seller.spot();
  const page = await openApp(seller, '/ask');
  const signal = await flakySignal(page.context());
  const [first, cards] = [cardsOn(page).first(), cardsOn(page)];
  const banner = page.getByText('You’re offline');

  let drafts = 0;
  signal.fate = (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/ai/drafts')) drafts++;
    return drafts > 5 ? 'reply lost' : 'answered';
  };
  await addPhotos(page, samplesOf(...MORNING));
  await expect(cards).toHaveCount(14);
  await expect(banner).toBeVisible();
  signal.fate = () => 'lost';
  await first.getByRole('textbox', { name: 'Price' }).fill('$7.25');

  await page.reload();
  await expect(cards).toHaveCount(14);
  await expect(first.getByRole('textbox', { name: 'Price' })).toHaveValue('$7.25');
  await expect(cards.last()).toContainText('Waiting for signal');
  await button(first, 'Publish').click();
  await expect(first).toContainText('Queued');

  signal.fate = () => 'answered';
  await expect(first).toContainText('Live');
  await expect(button(page, 'Publish')).toHaveCount(13, { timeout: 60_000 });
  await selectEveryCard(page);

  let posts = 0;
  signal.fate = (request) => {
    if (request.url().endsWith('/publish')) posts++;
    return posts > 4 ? 'reply lost' : 'answered';
  };
  await button(page, 'Publish 13 listings').click();
  await expect(banner).toBeVisible();
  await page.reload();
  await expect(cards.filter({ hasText: 'Queued' })).toHaveCount(9);

  signal.fate = () => 'answered';
  await expect(cards.filter({ hasText: /Live|In review/ })).toHaveCount(14);
  const listings = await listingsOf(seller);
  expect(listings).toHaveLength(14);
  expect(new Set(listings.flatMap(({ photos }) => photos)).size).toBe(14);
  expect(listings.at(-1).priceCents).toBe(725);
  expect((await seller.call(api.listDrafts)).items).toEqual([]);
});

test('photos outlive an expired sign-in, and two tabs post each of them once', async ({
  neighbor,
  openApp,
}) => {
  const seller = await neighbor();
  await seller.spot();
  const page = await openApp(seller, '/ask');
  await page.route('**/api/media', (route) => route.fulfill({ status: 401, json: {} }));
  await addPhotos(page, samplesOf('tomato', 'sunflower'));
  await expect(page).toHaveURL(/sign-in/);
  await page.unrouteAll();
  await signIn(page, seller);

  const twin = await page.context().newPage();
  await twin.goto('/ask');
  await expect(button(twin, 'Publish')).toHaveCount(2);
  const signal = await flakySignal(page.context());
  signal.fate = () => 'lost';
  await button(cardsOn(page).first(), 'Publish').click();
  await button(cardsOn(twin).last(), 'Publish').click();
  for (const tab of [page, twin]) await expect(cardsOn(tab)).toContainText(['Queued', 'Queued']);

  signal.fate = () => 'answered';
  for (const tab of [page, twin]) await expect(cardsOn(tab)).toContainText(['Live', 'Live']);
  expect(await listingsOf(seller)).toHaveLength(2);
});

test('a screenshot of a price list becomes a draft for each product, and is never published', async ({
  neighbor,
  openApp,
}) => {
  const seller = await neighbor();
  await seller.spot();
  const page = await openApp(seller, '/ask');
  const shop = await page.context().newPage();
  const products = [
    ['Heirloom tomatoes', '$4.50/lb'],
    ['Sweet corn', '$6 / dozen'],
    ['Fresh basil', '$2.75 / bunch'],
  ];
  await shop.setContent(
    `<body style="font: 20px sans-serif; padding: 12px"><h2>Maple Street Stand</h2>${products
      .map(
        ([name, price]) =>
          `<p style="display: flex; justify-content: space-between; padding: 12px 0"><span>${name}</span><b>${price}</b></p>`,
      )
      .join('')}`,
  );
  await addPhotos(page, { name: 'shop.png', mimeType: 'image/png', buffer: await shop.screenshot() });

  await expect(cardsOn(page).getByRole('heading')).toContainText(
    products.map(([name]) => name),
    { timeout: 60_000 },
  );
  await button(cardsOn(page).first(), 'Publish').click();
  await expect(cardsOn(page).first()).toContainText('Live');
  expect(await listingsOf(seller)).toMatchObject([
    { title: 'Heirloom tomatoes', priceCents: 450, unit: 'lb', photos: [] },
  ]);
});
