import { accountStore } from '@/storage';
import { anAccount, fill, openApp, refusal, screen, setOnline, tap, waitFor } from '@/testing';

test('a link survives signing in', async () => {
  const user = anAccount();
  const app = await openApp('/map', { signIn: { token: 't', user }, getMe: user }, { account: null });
  await fill('Email', ' Ana@Example.com ');
  await fill('Password', 'correct horse');
  await tap('Sign in');
  await waitFor(() => expect(app.pathname()).toBe('/map'));
  expect(app.callsTo('signIn')[0].body.email).toBe('ana@example.com');
});

test('a Market link says why it asks for an account, and survives signing up', async () => {
  const user = anAccount();
  const path = `/markets/${user.marketId}`;
  const app = await openApp(path, { signUp: { token: 't', user }, getMe: user }, { account: null });
  expect(await screen.findByText(/to see this Market/)).toBeOnTheScreen();
  await tap('Create an account', 'link');
  const typed = { 'Display name': 'Ana', Email: user.email, Password: 'correct horse', 'ZIP code': '53703' };
  for (const [label, text] of Object.entries(typed)) await fill(label, text);
  await tap('I accept the terms', 'checkbox');
  await tap('Create account');
  await waitFor(() => expect(app.pathname()).toBe(path));
});

test.each([
  ['/post', 'Account suspended'],
  ['/messages', 'Account suspended'],
  ['/standing', 'Warnings and appeals'],
  ['/settings', 'Settings'],
  ['/settings/delete-account', 'Delete Account'],
])('a suspended user who opens %s sees %s', async (path, name) => {
  await openApp(path, {}, { account: anAccount({ suspended: true }) });
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test.each([
  ['/post', '/staff'],
  ['/settings', '/settings'],
])('a moderator who opens %s ends at %s', async (path, end) => {
  const app = await openApp(path, {}, { account: anAccount({ role: 'moderator' }) });
  await waitFor(() => expect(app.pathname()).toBe(end));
});

test("the operator's notice outlasts signing out and going offline", async () => {
  await openApp('/settings', { health: { notice: 'Closed on Monday' }, signOut: undefined });
  await screen.findByText('Closed on Monday');
  await tap('Sign out');
  await setOnline(false);
  expect(screen.getByText('Closed on Monday')).toBeOnTheScreen();
});

test('Privacy says that no exact point is stored', async () => {
  await openApp('/privacy', {}, { account: null });
  expect(await screen.findByText(/no exact point is stored/)).toBeOnTheScreen();
});

test('a 401 returns to Sign-in', async () => {
  await openApp('/', { getMe: () => Promise.reject(refusal(401)) });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a launch without a connection keeps the session', async () => {
  const app = await openApp('/settings', { getMe: () => Promise.reject(refusal(0)) });
  await setOnline(false);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(app.pathname()).toBe('/settings');
});

test('signing out empties the cache, and the next sign-in starts at Browse', async () => {
  const user = anAccount();
  const app = await openApp('/settings', { signOut: undefined, signIn: { token: 't', user } });
  await tap('Sign out');
  expect(app.callsTo('signOut')[0].headers.Authorization).toBe('Bearer token');
  expect(accountStore.getAllKeys()).toEqual([]);
  await fill('Email', user.email);
  await fill('Password', 'correct horse');
  await tap('Sign in');
  await waitFor(() => expect(app.pathname()).toBe('/'));
});

test('a failed deletion keeps the session and offers a retry', async () => {
  const app = await openApp('/settings/delete-account', {
    deleteMe: () => Promise.reject(refusal(500, 'deadlock in users')),
  });
  await fill('Type DELETE to confirm', 'DELETE');
  await tap('Delete my account');
  expect(await screen.findByText('Your account was not deleted')).toBeOnTheScreen();
  expect(screen.getByText(/Try again/)).toBeOnTheScreen();
  expect(screen.queryByText(/deadlock/)).toBeNull();

  app.handlers.deleteMe = undefined;
  await tap('Delete my account');
  await waitFor(() => expect(app.pathname()).toBe('/sign-in'));
  const [first, retry] = app.callsTo('deleteMe').map(({ headers }) => headers['Idempotency-Key']);
  expect(retry).toBe(first);
});
