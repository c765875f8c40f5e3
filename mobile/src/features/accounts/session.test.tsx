import { anAccount, fill, openApp, refusal, screen, tap, waitFor } from '@/testing';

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
