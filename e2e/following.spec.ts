import { api } from '@market/contract';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, PASSWORD, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Keeps the title of every alert that pops up from now on. */
async function watchAlerts(page) {
  const titles = [];
  await page.exposeFunction('alertShown', (title) => titles.push(title));
  await page.evaluate(() => {
    let shown;
    new MutationObserver(() => {
      const title = /(New|\d+ new listings|Drop [a-z ]+?) at \S+ Market/.exec(
        [...document.querySelectorAll('[role=alert]')].map((alert) => alert.textContent).join(),
      )?.[0];
      if (title && title !== shown) globalThis.alertShown(title);
      shown = title;
    }).observe(document.body, { childList: true, subtree: true, characterData: true });
  });
  return titles;
}

async function publishFourteenAndOpenADrop(seller, page) {
  for (let count = 1; count <= 14; count++) await seller.post({ title: `Squash no. ${count}` });
  await page.getByRole('link', { name: 'Drops' }).click();
  await button(page, 'New Drop').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Squash night');
  await page.getByRole('switch', { name: 'Open it now' }).click();
  await page.getByRole('button', { name: /^Closes/ }).click();
  // Far from now in every US zone, so that it cannot end during the test.
  await page.getByRole('radio', { name: new Date().getUTCHours() < 12 ? '3:00 PM' : '3:00 AM' }).click();
  await page.getByRole('checkbox', { name: 'Squash no. 14' }).click();
  await button(page, 'Open Drop').click();
  await expect(page.getByRole('link', { name: /Squash night, Open now/ })).toBeVisible();
}

test('a follower gets one alert for 14 listings and one for a Drop, live and after being offline', async ({
  neighbor,
  openApp,
}) => {
  const [ana, cy, ben] = [await neighbor({ name: 'Ana' }), await neighbor({ name: 'Cy' }), await neighbor()];
  await ben.call(api.followMarket, { params: { id: cy.marketId } });
  const follower = await openApp(ben, `/markets/${ana.marketId}`);
  const alerts = await watchAlerts(follower);
  await button(follower, 'Follow').click();
  await expect(follower.getByText('1 follower', { exact: true })).toBeVisible();
  await button(follower, 'Back').click();
  await follower.getByRole('tab', { name: 'Following' }).click();

  await publishFourteenAndOpenADrop(ana, await openApp(ana, '/market'));
  const live = ['New at Ana’s Market', 'Drop open now at Ana’s Market'];
  await expect.poll(() => alerts).toEqual(live);
  await expect(follower.getByRole('link', { name: /Ana’s Market, 14 new/ })).toBeVisible();
  await expect(follower.getByRole('link', { name: /Squash night, Open now/ })).toBeVisible();

  await follower.context().setOffline(true);
  await publishFourteenAndOpenADrop(cy, await openApp(cy, '/market'));
  await expect(follower.getByRole('link', { name: /Ana’s Market, 14 new/ })).toBeVisible();
  expect(alerts).toEqual(live);
  await follower.context().setOffline(false);
  await expect
    .poll(() => alerts)
    .toEqual([...live, '14 new listings at Cy’s Market', 'Drop open now at Cy’s Market']);

  await expect(follower.getByRole('alert')).toHaveCount(0);
  await button(follower, 'Updates, 4 unread').click();
  await follower.getByRole('link', { name: /14 new listings at Ana/ }).click();
  await expect(follower.getByRole('link', { name: /^Squash no. 1,/ })).toBeVisible();
  await button(follower, 'Back').click();
  await button(follower, 'Back').click();
  await expect(button(follower, 'Updates, 3 unread')).toBeVisible();
  await ben.call(api.markUpdatesRead);
  await expect(button(follower, 'Updates')).toBeVisible();
  expect(alerts).toHaveLength(4);
});

test('the printed sign leads a newcomer through sign-up to its Market', async ({
  neighbor,
  openApp,
  town,
}) => {
  const ana = await neighbor();
  const name = 'Ana & <b>Sons</b>';
  await ana.call(api.updateOwnMarket, { body: { name } });
  const seller = await openApp(ana, '/my-market/share');
  await button(seller, 'Print sign').click();
  await seller.setViewportSize({ width: 816, height: 1056 });
  await seller.setContent(await seller.locator('#printed-page').getAttribute('srcdoc'));
  await expect(seller.getByRole('heading', { level: 1 })).toHaveText(name);
  const { data, info } = await sharp(await seller.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  const visitor = await openApp(null, jsQR(data, info.width, info.height).data);
  await visitor.getByText('Create an account').click();
  const form = { 'Display name': 'Dee', 'ZIP code': town.zip, Email: `dee-${ana.id}@example.org` };
  for (const [label, text] of Object.entries(form))
    await visitor.getByRole('textbox', { name: label }).fill(text);
  await visitor.getByLabel('Password', { exact: true }).last().fill(PASSWORD);
  await visitor.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await button(visitor, 'Create account').click();
  await expect(visitor.getByRole('heading', { name })).toBeVisible();
  await expect(button(visitor, 'Follow')).toBeVisible();
});
