import * as Notifications from 'expo-notifications';
import { newId } from '@/lib';
import { pushService } from '@/notifications';
import { aListing, openApp, pageWith, screen, serverSends, tap, waitFor } from '@/testing';

const anUpdate = (title, id = newId()) => ({
  id,
  title,
  kind: 'new_listings',
  body: 'Kale',
  link: `/updates/${id}`,
  read: false,
  photo: null,
  createdAt: new Date().toISOString(),
});
const unread = (...alerts) => ({ count: alerts.length, alerts });

let log, stopLogging;
beforeEach(() => {
  log = [];
  stopLogging = pushService.onReceive(({ title }) => log.push(title));
});
afterEach(() => stopLogging());

test('an update alerts once, whether it comes live, on catching up, or both', async () => {
  const [live, missed] = [anUpdate('Live'), anUpdate('Missed')];
  const app = await openApp('/', { getUnreadUpdates: unread() });
  app.handlers.getUnreadUpdates = unread(live);
  await serverSends('update.new', live);
  await screen.findByRole('button', { name: 'Updates, 1 unread' });
  app.handlers.getUnreadUpdates = unread(missed, live);
  await serverSends('connect');
  await screen.findByRole('button', { name: 'Updates, 2 unread' });
  await waitFor(() => expect(log).toEqual(['Live', 'Missed']));
  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ identifier: missed.id }),
  );
});

test('many missed updates make one alert', async () => {
  await openApp('/', { getUnreadUpdates: unread(...['A', 'B', 'C', 'D'].map((title) => anUpdate(title))) });
  await waitFor(() => expect(log).toEqual(['4 new updates']));
});

test('with the overall switch off, the badge counts and nothing pops up', async () => {
  const update = anUpdate('Quiet');
  await openApp('/', { getAlertSettings: { alertsOn: false }, getUnreadUpdates: unread(update) });
  await serverSends('update.new', anUpdate('Quiet too'));
  await screen.findByRole('button', { name: 'Updates, 1 unread' });
  expect(log).toEqual([]);
});

test('tapping an update marks it read and opens its listings', async () => {
  const update = anUpdate('2 new listings');
  const app = await openApp('/updates', {
    listUpdates: pageWith(update),
    markUpdatesRead: undefined,
    listUpdateListings: pageWith(aListing({ title: 'Lacinato kale' })),
  });
  await tap('2 new listings. Kale. Unread', 'link');
  await screen.findByText('Lacinato kale');
  expect(app.callsTo('markUpdatesRead')).toMatchObject([{ body: { ids: [update.id] } }]);
});

test('email can be chosen only once the address is confirmed', async () => {
  const settings = { alertsOn: true, emailUpdates: false, emailMessages: false, emailPace: 'daily' };
  const app = await openApp('/settings/following', {
    getAlertSettings: { ...settings, email: 'unconfirmed' },
    updateAlertSettings: ({ body }) => ({ ...settings, ...body, email: 'confirmed' }),
  });
  await screen.findByRole('button', { name: 'Send a confirmation link' });
  expect(screen.queryByRole('switch', { name: 'Email me updates' })).toBeNull();
  app.handlers.getAlertSettings = { ...settings, email: 'confirmed' };
  await serverSends('update.changed', {});
  await tap('Email me updates', 'switch');
  await screen.findByRole('radio', { name: 'Daily at most' });
});

test('the unsubscribe link works as it opens, signed out', async () => {
  const app = await openApp(
    '/email/unsubscribe?token=abc',
    { unsubscribeFromEmail: undefined },
    { account: null },
  );
  await screen.findByText('You are unsubscribed');
  expect(app.callsTo('unsubscribeFromEmail')).toMatchObject([{ params: { token: 'abc' } }]);
});
