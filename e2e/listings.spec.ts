import { api, milesBetween } from '@market/contract';
import sharp from 'sharp';
import { expect, expectAccessible, milesNorth, samplePhoto, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function startPost(page, type, title, category) {
  await button(page, 'Post').click();
  await button(page, type).click();
  await field(page, 'Title').fill(title);
  await page.getByRole('button', { name: /^Category: Choose/ }).click();
  await page.getByRole('radio', { name: category, exact: true }).click();
}

async function publish(page) {
  await button(page, 'Review').click();
  await button(page, 'Publish').click();
  await expect(page).toHaveURL(/\/listings\//);
  return page.url().split('/').at(-1);
}

test('check 1: a fresh account that filters by Free within 25 mi sees the empty state', async ({
  openApp,
  town,
}) => {
  const page = await openApp(null, '/');
  await page.getByRole('link', { name: 'Create an account' }).click();
  await field(page, 'Display name').fill('Ana');
  await field(page, 'Email').fill('check-one@example.org');
  await field(page, 'Password').fill('a long password');
  await field(page, 'ZIP code').fill(`${town.zip}-1234`);
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await expectAccessible(page);
  await button(page, 'Create account').click();

  await page.getByRole('button', { name: /^Radius/ }).click();
  await page.getByRole('radio', { name: '5 mi', exact: true }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '25 mi' }).click();
  await button(page, 'Done').click();
  const asked = page.waitForResponse(/listings\?.*type=free.*radiusMi=25/);
  await page.getByRole('checkbox', { name: 'Free' }).click();
  expect((await (await asked).json()).items).toEqual([]);
  await expect(page.getByText('Nothing nearby yet — widen your radius')).toBeVisible();
  await expectAccessible(page);
});

test('check 2: a Sell post needs a price, and then shows to a neighbor 3 mi away', async ({
  openApp,
  neighbor,
  town,
}) => {
  const seller = await neighbor();
  const buyer = await neighbor({ at: milesNorth(3, town) });
  const page = await openApp(seller);
  await startPost(page, 'Sell', 'Heirloom tomatoes', 'Vegetables');
  await button(page, 'lb').click();
  await button(page, 'Add a pickup spot').click();
  await expect(button(page, 'Your pin')).toBeVisible();
  await button(page, 'Save pickup spot').click();

  await button(page, 'Review').click();
  await expect(page.getByText('Enter a price')).toBeVisible();
  await expect(button(page, 'Publish')).toHaveCount(0);
  await expectAccessible(page);
  await field(page, 'Price').fill('$4.50');
  await publish(page);

  const feed = await openApp(buyer);
  await feed
    .getByRole('link', { name: /^Heirloom tomatoes, For sale, \$4\.50 \/ lb, (2\.[5-9]|3(\.[0-5])?) mi/ })
    .click();
  await expect(feed.getByRole('heading', { name: 'Heirloom tomatoes' })).toBeVisible();
  await expectAccessible(feed);
});

test('check 3: a pin differs from the exact point, and no address is shown', async ({
  openApp,
  neighbor,
  town,
}) => {
  const home = { ...town, lat: town.lat + 0.004321, lng: town.lng + 0.004123 };
  const seller = await neighbor({ at: home });
  await seller.call(api.updateSpot, {
    params: { id: (await seller.spot()).id },
    body: { directions: '12 Elm Street' },
  });
  await seller.post({ title: 'Rhubarb' });

  const page = await openApp(await neighbor({ located: false }), '/map');
  const pin = button(page, 'For sale listing');
  const shown = await pin.evaluate(({ dataset }) => ({ lat: Number(dataset.lat), lng: Number(dataset.lng) }));
  expect(milesBetween(shown, home)).toBeGreaterThan(0.1);
  expect(milesBetween(shown, home)).toBeLessThan(1);
  await expectAccessible(page);

  await pin.click();
  await page
    .getByRole('dialog')
    .getByRole('link', { name: /^Rhubarb/ })
    .click();
  await expect(page.getByText(`Near ${town.area}`)).toBeVisible();
  await expect(page.locator('body')).not.toContainText('Elm Street');
});

test('check 4: a photo loses its GPS data before upload, and is stored without any', async ({
  openApp,
  neighbor,
}) => {
  const original = samplePhoto('formats', 'DSCN0010.jpg');
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const seller = await neighbor();
  await seller.spot();
  const page = await openApp(seller);
  await startPost(page, 'Share Free', 'Spare basil', 'Herbs');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(original);
  const onDevice = await page
    .getByRole('img', { name: 'Photo 1' })
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  const id = await publish(page);

  const [key] = (await seller.call(api.getListing, { params: { id } })).photos;
  for (const photo of [Buffer.from(onDevice), await seller.call(api.getPhoto, { params: { key } })]) {
    const { format, exif, xmp } = await sharp(photo).metadata();
    expect({ format, exif, xmp }).toEqual({ format: 'jpeg', exif: undefined, xmp: undefined });
  }
});

test('a feed of 1,000 listings scrolls to its end without its mounted rows growing', async ({
  openApp,
  neighbor,
}) => {
  const listing = await (await neighbor()).post();
  const page = await openApp(await neighbor());
  await page.route(/\/api\/listings\?/, (route) => {
    const from = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const items = Array.from({ length: 100 }, (_, at) => ({
      ...listing,
      id: `${from + at}`,
      title: `Lot ${from + at + 1}`,
    }));
    return route.fulfill({ json: { items, nextCursor: from < 900 ? `${from + 100}` : null } });
  });
  await page.getByRole('checkbox', { name: 'For sale' }).click();
  await page.getByRole('link', { name: /^Lot 1,/ }).hover();

  const mounted = [];
  while ((await page.getByText('Lot 1000', { exact: true }).count()) === 0) {
    await page.mouse.wheel(0, 6000);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    mounted.push(await page.getByTestId('listing').count());
  }
  console.log(`Most rows mounted: ${Math.max(...mounted)}, over ${mounted.length} scrolls`);
  expect(Math.max(...mounted)).toBeLessThan(25);

  // Nor do they grow, or lose their place, under another screen.
  const last = page.getByText('Lot 1000', { exact: true });
  await page.mouse.wheel(0, 6000);
  await expect(last).toBeInViewport();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(last).toBeInViewport();
  expect(await page.getByTestId('listing').count()).toBeLessThan(25);
});

test('the feed stays readable offline, and the strip leaves when the connection returns', async ({
  openApp,
  neighbor,
}) => {
  await (await neighbor()).post({ title: 'Snap peas' });
  const page = await openApp(await neighbor());
  const card = page.getByRole('link', { name: /^Snap peas/ });
  await expect(card).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('Snap peas')));

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await card.click();
  await expect(page.getByRole('heading', { name: 'Snap peas' })).toBeVisible();
  await page.unroute('**/api/**');
  await expect(page.getByText('You’re offline')).toBeHidden();
});
