import { readFile } from 'node:fs/promises';
import { api } from '@market/contract';
import { ask, itemsOf, outcomeOf, startChat } from '../server/test/dealings';
import { expect, expectAccessible, test } from './support';

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const composer = (page) => page.getByRole('textbox', { name: 'Message', exact: true });

async function say(page, text) {
  await composer(page).fill(text);
  await press(page, 'Send');
}

test('check 7: approving a claim on a free listing opens a thread for both', async ({
  neighbor,
  openApp,
}) => {
  const [ana, ben] = [await neighbor({ name: 'Ana' }), await neighbor({ name: 'Ben' })];
  const listing = await ana.post({ type: 'free', title: 'Spare zucchini' });
  const [anas, bens] = await Promise.all([openApp(ana, '/market'), openApp(ben, `/listings/${listing.id}`)]);

  await press(bens, 'Claim');
  await bens.getByRole('textbox', { name: 'Message (optional)' }).fill('Could I come at five?');
  await press(bens, 'Send claim');
  await expect(bens.getByText('Waiting for Ana to answer')).toBeVisible();

  const request = anas.getByRole('group', { name: 'Spare zucchini, from Ben' });
  await expect(request).toContainText('Could I come at five?');
  await expect(request).toContainText('New account');
  await press(request, 'Approve');
  await press(anas, 'Keep it listed');
  await say(anas, 'Five is fine');

  await press(bens, 'Open chat');
  await expect(bens.getByRole('log')).toContainText('Five is fine');
  await say(bens, 'See you then');
  await expect(anas.getByRole('log')).toContainText('See you then');
  await expectAccessible(bens);
});

test('check 10: a block hides their listings, offline too, and stops their messages', async ({
  neighbor,
  openApp,
}) => {
  const [ana, ben] = [await neighbor({ name: 'Ana' }), await neighbor({ name: 'Ben' })];
  const { params } = await startChat(ana, ben, { title: 'Kale' });
  await ask(ben, await ana.post({ title: 'Leeks' }));
  await ben.post({ title: 'Giant pumpkins' });
  const [anas, bens] = await Promise.all([openApp(ana), openApp(ben, `/messages/${params.id}`)]);
  await expect(composer(bens)).toBeVisible();
  const keptOnDevice = () => anas.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(keptOnDevice).toContain('Giant pumpkins');

  await anas.getByRole('link', { name: /Giant pumpkins/ }).click();
  await press(anas, 'Block');
  await expect(anas.getByRole('dialog')).toContainText('Their request for Leeks');
  await expectAccessible(anas);
  await press(anas, 'Block Ben');

  await expect(anas.getByRole('link', { name: /Leeks/ })).toBeVisible();
  await expect(anas.getByText('Giant pumpkins')).toHaveCount(0);
  await expect.poll(keptOnDevice).not.toContain('Giant pumpkins');
  await expect(bens.getByText('This conversation has ended.')).toBeVisible();
  await expect(composer(bens)).toHaveCount(0);
  expect(await outcomeOf(ben, api.postMessage, { params, body: { text: 'Hello?' } })).toBe(
    '403 conversation_ended',
  );

  await anas.goto('/settings/blocked');
  await press(anas, 'Unblock Ben');
  await press(anas.getByRole('dialog'), 'Unblock');
  await expect(anas.getByText('You haven’t blocked anyone')).toBeVisible();
  await anas.goto('/');
  await expect(anas.getByText('Giant pumpkins')).toBeVisible();
});

test('a threat is reported and blocked from its thread, and the reporter saves a copy', async ({
  neighbor,
  openApp,
}) => {
  const [ana, ben] = [await neighbor({ name: 'Ana' }), await neighbor({ name: 'Ben' })];
  const chat = await startChat(ana, ben);
  await chat.say(ben, 'You will regret this');
  const page = await openApp(ana, `/messages/${chat.threadId}`);

  await press(page, 'Report');
  await page.getByRole('radio', { name: 'A threat or danger to someone' }).click();
  await expect(page.getByText('If anyone is in danger, call 911')).toBeVisible();
  await page.getByRole('switch', { name: 'Also block Ben' }).click();
  await expectAccessible(page);
  await press(page, 'Send report and block');

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save a copy')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('You will regret this');
  expect(await itemsOf(ana, api.listBlocks)).toMatchObject([{ id: ben.id }]);
});

test('after a lost connection, a chat has every message once, in order', async ({ neighbor, openApp }) => {
  const [ana, ben] = [await neighbor({ name: 'Ana' }), await neighbor({ name: 'Ben' })];
  const chat = await startChat(ana, ben);
  await chat.say(ben, 'Message 1');
  const page = await openApp(ana, '/messages');

  // Only the socket and sending are cut, so that it is the reconnection itself that must fetch what was missed.
  let cut = false;
  const sockets = [];
  await page.routeWebSocket(/socket\.io/, (socket) =>
    cut ? socket.close() : sockets.push(socket, socket.connectToServer()),
  );
  await page.route('**/messages', (route) =>
    cut && route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await page.reload();
  await page.getByRole('link', { name: /^Ben, Tomatoes, 1 unread/ }).click();
  await say(page, 'Message 2');
  await expect.poll(() => chat.textsSeenBy(ben)).toHaveLength(2);

  cut = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  await chat.say(ben, 'Message 3');
  await chat.say(ben, 'Message 4');
  await say(page, 'Message 5');
  await expect(page.getByText('Not sent')).toBeVisible();
  await expect(page.getByRole('log')).not.toContainText('Message 3');

  cut = false;
  await expect(page.getByRole('log')).toContainText('Message 4');
  await press(page, 'Retry');
  await expect.poll(() => chat.textsSeenBy(ben)).toHaveLength(5);
  await chat.say(ben, 'Message 6');

  const topToBottom = () =>
    page
      .getByRole('log')
      .getByText(/^Message \d$/)
      .evaluateAll((all) =>
        all
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((one) => one.textContent),
      );
  await expect.poll(topToBottom).toEqual([1, 2, 3, 4, 5, 6].map((number) => `Message ${number}`));
  await expect.poll(() => ana.call(api.countUnreadMessages)).toEqual({ unreadCount: 0 });
});
