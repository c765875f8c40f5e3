import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { PASSWORD, signUp } from '../../server/test/client';
import { startServer } from '../../server/test/server-process';
import { nextTown } from './towns';

export { expect };
export { milesNorth, PASSWORD } from '../../server/test/client';
export { addModerator } from '../../server/test/operator';
export { samplePhoto } from '../../server/test/photo-folder';

export const test = base.extend({
  /** Tests share one server. `test.use({serverSettings})` gives a file its own. */
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverSettings }, use) => {
      const server = await startServer({ LARGE_MODEL: 'off', ...serverSettings });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.address),

  /** A place of this test's own, far from every other test's listings. */
  town: async ({ server }, use) => use(await nextTown(server.address)),

  /** Signs a neighbor up through the API, in the test's town. */
  neighbor: ({ server, town }, use) =>
    use((options = {}) => signUp(server.address, { at: town, ...options })),

  /** Opens the app in a browser of its own, signed in as `person` if given. Any request to another host fails the test. */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: server.address,
        viewport: { width: 390, height: 844 },
        ...options,
      });
      contexts.push(context);
      context.on('request', (request) => {
        if (/^https?:/.test(request.url()) && !request.url().startsWith(server.address))
          faults.push(request.url());
      });
      context.on('weberror', (error) => faults.push(error.error().stack));
      const page = await context.newPage();
      await page.goto(path);
      if (person) await signIn(page, person);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export async function signIn(page, { email }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page).not.toHaveURL(/sign-in/);
}

/** Fails on any serious or critical finding of axe. */
export async function expectAccessible(page, check = expect) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  check(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual(
    [],
  );
}
