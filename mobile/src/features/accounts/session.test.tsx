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
  expect(await screen.findByText('Your account was not deleted. Try again.')).toBeOnTheScreen();
  expect(screen.queryByText(/deadlock/)).toBeNull();

  app.handlers.deleteMe = undefined;
  await tap('Delete my account');
  await waitFor(() => expect(app.pathname()).toBe('/sign-in'));
  const [first, retry] = app.callsTo('deleteMe').map(({ headers }) => headers['Idempotency-Key']);
  expect(retry).toBe(first);
});
