import { api } from '@market/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, PASSWORD } from '../../../test/client';
import { startMailServer } from '../../../test/mail-server';
import { startTestApp } from '../../../test/test-app';
import { sessions, users } from './tables';

let town, mail;
beforeAll(async () => {
  mail = await startMailServer();
  town = await startTestApp({
    environment: { ...mail.settings, RATE_LIMIT_FACTOR: '1', PUBLIC_URL: 'https://market.example.org/' },
  });
});
afterAll(() => Promise.all([town.close(), mail.close()]));

const form = {
  email: 'a@example.org',
  password: PASSWORD,
  displayName: 'A',
  zip: '02108',
  acceptTerms: true,
};
const signUp = (changes) => town.stranger.attempt(api.signUp, { body: { ...form, ...changes } });
const signIn = (email, password = PASSWORD) =>
  town.stranger.attempt(api.signIn, { body: { email, password } });
const statusOf = async (client) => (await client.attempt(api.getMe)).status;

test('an email ignores case and spaces, and a ZIP may be typed loosely', async () => {
  const { body } = await signUp({ email: '  Grower@Example.ORG ', zip: ' 02108 - 1234' });
  expect(body.user).toMatchObject({ email: 'grower@example.org', zip: '02108', area: 'Boston, MA' });
  expect((await signIn('GROWER@example.org ')).status).toBe(200);
  expect((await signUp({ email: 'grower@example.org' })).status).toBe(409);
});

test.each([
  [{ zip: 'K1A 0B1' }, 'zip'],
  [{ zip: '00000' }, 'zip'],
  [{ zip: '09012' }, 'zip'],
  [{ acceptTerms: false }, 'acceptTerms'],
  [{ password: 'short' }, 'password'],
  [{ displayName: ' \u200B ' }, 'displayName'],
  [{ location: { lat: 42.3, lng: -83.02 } }, 'location'],
])('sign-up refuses %j', async (changes, field) => {
  expect(Object.keys((await signUp(changes)).body.error.fields)).toEqual([field]);
});

test.each(['00901', '96910', '99723', '96813'])('%s is in the US', async (zip) => {
  const { center } = await town.stranger.call(api.getZip, { params: { zip } });
  const neighbor = await town.signUp({ at: { zip, ...center } });
  expect((await neighbor.spot()).estimated).toBe(false);
});

test('a location is stored only snapped, and can be taken back', async () => {
  const neighbor = await town.signUp({ located: false });
  const locate = (location) => neighbor.call(api.updateMe, { body: { location } });
  expect(await locate({ lat: 43.07412, lng: -89.38671 })).toMatchObject({
    approxLat: 43.07,
    approxLng: -89.39,
  });
  expect(await neighbor.call(api.updateMe, { body: {} })).toMatchObject({ approxLat: 43.07 });
  expect(await locate(null)).toMatchObject({ approxLat: null, approxLng: null });
});

test('neither a token nor a password is stored', async () => {
  const { token } = await town.signUp();
  const stored = JSON.stringify([await town.db.select().from(sessions), await town.db.select().from(users)]);
  expect(stored).toContain('$argon2id$');
  for (const secret of [token, PASSWORD]) expect(stored).not.toContain(secret);
});

test('signing out ends that session and its socket, and no other', async () => {
  const phone = await town.signUp();
  const laptop = clientOf(town.address, (await signIn(phone.email)).body.token);
  const socket = await phone.connect();
  await phone.call(api.signOut);
  expect([await statusOf(phone), await statusOf(laptop)]).toEqual([401, 200]);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(phone.connect()).rejects.toThrow('Sign in');
});

test('changing the password needs the old one, and ends the other sessions', async () => {
  const phone = await town.signUp();
  const laptop = clientOf(town.address, (await signIn(phone.email)).body.token);
  const change = (currentPassword) =>
    phone.attempt(api.changePassword, { body: { currentPassword, password: 'a new password' } });
  expect((await change('a wrong guess')).status).toBe(422);
  expect((await change(PASSWORD)).status).toBe(204);
  expect([await statusOf(phone), await statusOf(laptop)]).toEqual([200, 401]);
  expect([(await signIn(phone.email)).status, (await signIn(phone.email, 'a new password')).status]).toEqual([
    401, 200,
  ]);
});

test('a reset link comes by mail, under PUBLIC_URL, and works once', async () => {
  const neighbor = await town.signUp();
  for (const email of ['nobody@example.org', neighbor.email])
    await town.stranger.call(api.requestPasswordReset, { body: { email } });
  await expect.poll(() => mail.received.map(({ to }) => to)).toEqual([neighbor.email]);

  const [, token] = /https:\/\/market\.example\.org\/reset-password\?token=(\S+)/.exec(mail.received[0].text);
  const reset = async () =>
    (await town.stranger.attempt(api.resetPassword, { body: { token, password: 'a new password' } })).status;
  expect([await reset(), await reset(), await statusOf(neighbor)]).toEqual([200, 422, 401]);
});

test('ten wrong passwords stop further tries for a while', async () => {
  const { email } = await town.signUp();
  for (let tries = 0; tries < 10; tries++) expect((await signIn(email, 'a wrong guess')).status).toBe(401);
  const refused = await signIn(email);
  expect([refused.status, Number(refused.headers.get('retry-after')) > 800]).toEqual([429, true]);
  town.advance({ minutes: 16 });
  expect((await signIn(email)).status).toBe(200);
});
