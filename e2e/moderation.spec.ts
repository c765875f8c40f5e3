import { api } from '@market/contract';
import { plainPhoto } from '../server/test/client';
import { reportOn } from '../server/test/dealings';
import { byId, caseOn, EGGS, wholeQueue } from '../server/test/staff';
import { addModerator, expect, expectAccessible, test } from './support';

// The queue is the whole server's, and a setting of their own gives these tests a server to themselves.
test.use({ serverSettings: { OPERATOR_CONTACT: 'help@example.org' } });
test.describe.configure({ mode: 'serial' });

const DESKTOP = { viewport: { width: 1440, height: 900 } };
const button = (page, name) => page.getByRole('button', { name, exact: true });

let dana;
test.beforeAll(async ({ server }) => void (dana = await addModerator(server, 'Dana')));

test('check 9: a regulated listing waits for review, unseen, until a moderator approves it', async ({
  neighbor,
  openApp,
}) => {
  const [seller, buyer] = [await neighbor({ name: 'Sam' }), await neighbor()];
  const form = { categoryId: 'eggs', expiresOn: '2099-05-01' };
  const permit = await seller.call(api.uploadPermit, { file: await plainPhoto(), form });
  const eggs = await seller.post({ ...EGGS, permitIds: [permit.id] });

  const sellers = await openApp(seller, `/listings/${eggs.id}`);
  await expect(sellers.getByText('Pending review').first()).toBeVisible();
  const buyers = await openApp(buyer, `/listings/${eggs.id}`);
  await expect(buyers.getByText('Not available')).toBeVisible();
  expect(await buyer.browse()).toEqual([]);

  const staff = await openApp(dana);
  await staff.getByRole('link', { name: /Brown eggs/ }).click();
  await expect(staff.getByText('Eggs listings are reviewed before they go live.')).toBeVisible();
  await expect(staff.getByText('Expires May 1, 2099')).toBeVisible();
  await button(staff, 'Approve').click();
  await expect(staff.getByText('The queue is clear')).toBeVisible();

  await expect(sellers.getByText(/Neighbors can see it until/)).toBeVisible();
  await buyers.goto('/');
  await expect(buyers.getByRole('link', { name: /^Brown eggs/ })).toBeVisible();
});

test('a moderator clears ten cases by keyboard alone', async ({ neighbor, openApp }) => {
  const reporter = await neighbor();
  const steps = [
    { keys: ['a'], held: true, ends: 'active' },
    { keys: ['r', '1', 'Enter'], held: true, ends: 'rejected' },
    { keys: ['a'], held: true, ends: 'active' },
    { keys: ['x', '2', 'Enter'], held: true, ends: 'removed' },
    { keys: ['d'], ends: 'active' },
    { keys: ['x', '3', 'w', 'Enter'], ends: 'removed' },
    { keys: ['w', '2', 'Enter'], ends: 'active' },
    { keys: ['s', '3', 'f', 'x', 'Enter'], ends: 'removed' },
    { keys: ['x', 'Escape', 'd'], ends: 'active' },
    { keys: ['c', 'x', 'Enter', 'Escape', 'd'], ends: 'active' },
  ];
  const listings = [];
  for (const [at, { held }] of steps.entries()) {
    const listing = await (await neighbor()).post({ ...(held && EGGS), title: `Case ${at + 1}` });
    if (!held) await reportOn(reporter, 'listing', listing.id, { reason: 'spam' });
    listings.push(listing);
  }

  const page = await openApp(dana, '/staff', DESKTOP);
  await expect(page.getByText(/^10 open/)).toBeVisible();
  await page.keyboard.press('n');
  for (const [at, { keys }] of steps.entries()) {
    await expect(page.getByRole('heading', { level: 1, name: `Case ${at + 1}`, exact: true })).toBeVisible();
    for (const key of keys) await page.keyboard.press(key);
  }
  await expect(page.getByText('The queue is clear')).toBeVisible();

  const files = await Promise.all(listings.map((listing) => caseOn(dana, listing)));
  expect(files.map(({ listingStatus }) => listingStatus)).toEqual(steps.map(({ ends }) => ends));
  expect(files[5].decisions).toMatchObject([{ summary: 'Removed and warned' }]);
  expect(files[7].decisions).toMatchObject([{ summary: 'Suspended for 30 days and removed' }]);
  expect(files[9].notes).toMatchObject([{ text: 'x' }]);

  await page.keyboard.press('z');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { level: 1, name: 'Case 10' })).toBeVisible();
  await page.keyboard.press('d');
  await expect.poll(() => wholeQueue(dana)).toEqual([]);
});

test('a suspension takes over an open app, whose user appeals and is let back in', async ({
  neighbor,
  openApp,
}) => {
  const sam = await neighbor({ name: 'Sam' });
  const page = await openApp(sam);
  await expect(page.getByRole('heading', { name: 'Browse' })).toBeVisible();
  const decide = async (outcome, reason) => {
    const file = await caseOn(dana, sam);
    await dana.call(api.decideCase, { ...byId(file), body: { version: file.version, outcome, reason } });
  };
  await dana.call(api.openCase, { body: { targetType: 'user', targetId: sam.id } });
  await decide('suspend', 'Your account was used for spam.');

  await expect(page.getByText('Your account was used for spam.')).toBeVisible();
  await button(page, 'Appeal').click();
  await page.getByLabel('Why should it change?').fill('That was not me.');
  await button(page, 'Send appeal').click();
  await expect(page.getByText('Your appeal is waiting')).toBeVisible();
  await expectAccessible(page);

  await decide('overturn', 'Our mistake.');
  await expect(page.getByRole('heading', { name: 'Browse' })).toBeVisible();
});
