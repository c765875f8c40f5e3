import { expect, expectAccessible, PASSWORD, signIn, test } from './support';

test('check 12: deleting an account removes its listings, and the same email starts empty', async ({
  openApp,
  neighbor,
  town,
}) => {
  const leaver = await neighbor();
  const other = await neighbor();
  await leaver.post({ title: 'Last plums' });
  const feed = await openApp(other);
  await expect(feed.getByRole('link', { name: /^Last plums/ })).toBeVisible();

  const page = await openApp(leaver, '/settings');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Delete Account' }).click();
  const remove = page.getByRole('button', { name: 'Delete my account' });
  await expect(remove).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete ');
  await remove.click();

  await page.getByRole('textbox', { name: 'Email' }).fill(leaver.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('alert').filter({ hasText: /email|password/i })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(leaver.id);

  await signIn(page, await neighbor({ email: leaver.email, at: town }));
  await expect(page.getByText('Nothing nearby yet — widen your radius')).toBeVisible();
  await feed.reload();
  await expect(feed.getByText('Nothing nearby yet — widen your radius')).toBeVisible();
});

test("colors follow the system's scheme, in classes and in text alike", async ({ openApp }) => {
  const page = await openApp(null, '/', { colorScheme: 'dark' });
  const heading = page.getByRole('heading', { name: 'Neighborhood' });
  await expect(heading).toHaveCSS('color', 'rgb(250, 250, 250)');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(heading).toHaveCSS('color', 'rgb(23, 23, 23)');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});
