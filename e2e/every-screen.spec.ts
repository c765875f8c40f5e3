import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { api } from '@market/contract';
import { settleSampleTown } from '../scripts/demo/sample-town';
import { itemsOf } from '../server/test/dealings';
import { addModerator, expect, expectAccessible, PASSWORD, test } from './support';

test.use({ serverSettings: { SITE_NOTICE: 'Sample town: nothing here is real' } });
test.setTimeout(600_000);

const ROUTES = readdirSync('mobile/app', { recursive: true })
  .filter((file) => /(?<!_layout)\.tsx$/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();
const SIGNED_OUT = /^\/(sign-|forgot|reset|terms|privacy|email)/;
const AS_BUYER =
  /^\/($|map|markets|drops|listings\/\[id\]$|following|updates|requests|orders$|settings\/(following|reports))/;
const visitorOf = (route) =>
  SIGNED_OUT.test(route)
    ? 'stranger'
    : route.startsWith('/staff')
      ? 'moderator'
      : AS_BUYER.test(route)
        ? 'buyer'
        : 'garden';

let people, ids;
test.beforeAll(async ({ server }) => {
  const moderator = await addModerator(server);
  people = { ...(await settleSampleTown(server.address, PASSWORD, moderator)), moderator };
  const { garden, buyer } = people;
  const firstId = async (...list) => (await itemsOf(...list))[0].id;
  // By the word before `[id]` in a route.
  ids = {
    listings: garden.listing('Heirloom tomatoes').id,
    markets: garden.marketId,
    people: garden.id,
    drops: await firstId(garden, api.listOwnDrops),
    baskets: await firstId(garden, api.listMarketBaskets, { params: { id: garden.marketId } }),
    spots: await firstId(garden, api.listSpots),
    messages: await firstId(garden, api.listThreads),
    orders: await firstId(garden, api.listIncomingOrders),
    'grow-logs': await firstId(garden, api.listGrowLogs),
    updates: (await itemsOf(buyer, api.listUpdates)).find(({ kind }) => kind === 'new_listings').id,
    cases: await firstId(moderator, api.listCases),
  };
});

/** Text that runs past the screen's edge, outside anything that scrolls sideways or cuts it short on purpose. */
function clippedText() {
  const mayOverflow = (element) => {
    const { overflowX, textOverflow } = getComputedStyle(element);
    const excused =
      /auto|scroll/.test(overflowX) ||
      textOverflow === 'ellipsis' ||
      element.matches('.leaflet-container, [aria-hidden=true]');
    return excused || (element.parentElement && mayOverflow(element.parentElement));
  };
  return [...document.querySelectorAll('#root [dir=auto], #root input')]
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !mayOverflow(element))
    .map((element) => element.textContent);
}

for (const visitor of ['stranger', 'buyer', 'garden', 'moderator']) {
  test(`each screen passes axe, light and dark, and fits 320 points: ${visitor}`, async ({ openApp }) => {
    const page = await openApp(people[visitor]);
    const photograph = (name) =>
      process.env.SCREENSHOTS && page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });

    for (const route of ROUTES.filter((one) => visitorOf(one) === visitor)) {
      await test.step(route, async () => {
        const name = route.replace(/\W+/g, '-').replace(/^-|-$/g, '') || 'browse';
        await page.setViewportSize({ width: 390, height: 844 });
        await page.emulateMedia({ colorScheme: 'light' });
        await page.goto(
          route.replace(
            /([\w-]+)\/\[id\]/,
            (_, kind) => `${kind}/${ids[kind] ?? expect(ids).toHaveProperty(kind)}`,
          ),
        );
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await expectAccessible(page, expect.soft);
          await photograph(`${name}-${colorScheme}`);
        }
        await page.setViewportSize({ width: 320, height: 568 });
        await expect.poll(() => page.evaluate(clippedText)).toEqual([]);
      });
    }
  });
}
