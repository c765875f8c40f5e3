import { api } from '@market/contract';
import { plainPhoto } from '../server/test/client';
import { PLOT } from '../server/test/plots';
import { expect, expectAccessible, test } from './support';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

test('check 6: a proposed change does nothing on Cancel, and applies on Confirm', async ({
  neighbor,
  openApp,
}) => {
  const seller = await neighbor();
  const params = await seller.post({ title: 'Cucumbers' });
  const status = async () => (await seller.call(api.getListing, { params })).status;
  const page = await openApp(seller, '/ask');
  const cards = page.getByRole('group', { name: 'Proposed change' });
  async function say(text) {
    await field(page, 'Message').fill(text);
    await button(page, 'Send').click();
  }

  await say('Mark my cucumbers sold out');
  await expect(cards).toContainText('Mark Cucumbers sold out');
  await expectAccessible(page);
  await button(cards, 'Cancel').click();
  await expect(cards).toContainText('Canceled');
  expect(await status()).toBe('active');

  await say('cukes are all gone');
  await button(cards.nth(1), 'Confirm').click();
  await expect(cards.nth(1)).toContainText('Done');
  expect(await status()).toBe('sold_out');

  await page.getByRole('link', { name: /Garden Planner/ }).click();
  await expect(page.getByRole('heading', { name: 'This month' })).toBeVisible();
  await expect(page.getByText(/NOAA/)).toBeVisible();
  await button(page, 'Next month').click();
  await expect(page.getByRole('heading', { name: /^In \w+$/ })).toBeVisible();
});

test('check 11: a $20 sale and a $5 seed expense in May net $15', async ({ neighbor, openApp }) => {
  // The month's first and last days would slip out of it if they passed through a time zone.
  const page = await openApp(await neighbor(), '/notebook', { timezoneId: 'Pacific/Honolulu' });
  const sheet = page.getByRole('dialog', { name: 'New entry' });
  async function save(date, amount) {
    await field(sheet, 'Date').fill(date);
    await field(sheet, 'Amount').fill(amount);
    await button(sheet, 'Save').click();
    await expect(sheet).toBeHidden();
  }

  await button(page, 'Add entry').click();
  await save('5/1/2026', '20');
  await button(page, 'Add entry').click();
  await sheet.getByRole('tab', { name: 'Expense' }).click();
  await sheet.getByRole('radio', { name: 'Seed' }).click();
  await expectAccessible(page);
  await save('5/31/2026', '$5.00');

  await expect(page.getByRole('heading', { name: 'May 2026' })).toBeVisible();
  for (const name of ['Sales $20', 'Expenses $5', 'Net $15']) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
  await expect(page.getByText('May 1, 2026')).toBeVisible();
});

test('an approved grower logs a stage that the owner sees, and lists the harvest', async ({
  neighbor,
  openApp,
}) => {
  const [owner, grower] = [await neighbor({ name: 'Olive' }), await neighbor({ name: 'Gus' })];
  const claim = await grower.call(api.createClaim, {
    params: await owner.post(PLOT),
    body: { message: 'Hello' },
  });
  await owner.call(api.approveClaim, { params: claim });
  await grower.spot();

  const page = await openApp(grower, '/grow-logs');
  await page.getByRole('link', { name: PLOT.title }).click();
  await button(page, 'Log a stage').click();
  await page.getByRole('radio', { name: 'Ready to harvest' }).click();
  await field(page, 'Crop').fill('Cherry tomatoes');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles({ name: 'bed.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() });
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const ownersPage = await openApp(owner, new URL(page.url()).pathname);
  await expect(ownersPage.getByRole('img', { name: 'Ready to harvest photo 1' })).toBeVisible();
  await expect(button(ownersPage, 'List harvest')).toBeHidden();

  await button(page, 'List harvest').click();
  await expect(field(page, 'Title')).toHaveValue('Cherry tomatoes');
  await field(page, 'Price').fill('4');
  await field(page, 'Unit').fill('pint');
  await button(page, 'Review').click();
  await button(page, 'Publish').click();
  await expect(page).toHaveURL(/\/listings\//);
  expect(await owner.browse({ type: 'sell', radiusMi: 5 })).toMatchObject([
    { title: 'Cherry tomatoes', categoryId: 'vegetables', photos: [expect.any(String)] },
  ]);
});
