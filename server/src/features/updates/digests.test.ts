import { api } from '@market/contract';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startMailServer } from '../../../test/mail-server';
import { startTestApp } from '../../../test/test-app';

let smtp, town;

beforeAll(async () => {
  smtp = await startMailServer();
  town = await startTestApp({ environment: smtp.settings });
});
afterAll(async () => {
  await town.close();
  await smtp.close();
});

const takeMail = ({ email }) => smtp.received.splice(0).filter(({ to }) => to === email);
const choose = (person, body) => person.call(api.updateAlertSettings, { body });

async function mailAfter(person, wait) {
  town.advance(wait);
  await Promise.all([town.sweep(), town.sweep()]);
  return takeMail(person);
}

async function confirmationToken(person) {
  await person.call(api.requestEmailConfirmation);
  return /email\/confirm\?token=([\w-]+)/.exec(takeMail(person)[0].text)[1];
}

async function subscribedFollower(choices = {}) {
  const [seller, buyer] = [await town.signUp({ name: 'Ana' }), await town.signUp()];
  await town.stranger.call(api.confirmEmail, { params: { token: await confirmationToken(buyer) } });
  await choose(buyer, { emailUpdates: true, emailPace: 'hourly', ...choices });
  await buyer.call(api.followMarket, { params: { id: seller.marketId } });
  return { seller, buyer };
}

test('email cannot be chosen before the address is confirmed, by a link that lasts a day', async () => {
  const person = await town.signUp();
  const token = await confirmationToken(person);
  expect((await person.attempt(api.updateAlertSettings, { body: { emailUpdates: true } })).status).toBe(409);
  expect(await person.call(api.getAlertSettings)).toMatchObject({ email: 'link_sent', emailUpdates: false });
  town.advance({ hours: 25 });
  expect((await town.stranger.attempt(api.confirmEmail, { params: { token } })).status).toBe(422);
});

test('unread updates come in one mail, once, and no faster than the chosen pace', async () => {
  const { seller, buyer } = await subscribedFollower({ emailPace: 'daily' });
  await seller.post({ title: 'Kale' });
  await seller.post({ title: 'Jalapeños' });
  const mail = await mailAfter(buyer, { minutes: 20 });
  expect(mail).toHaveLength(1);
  expect(mail[0].text).toContain('2 new listings at Ana’s Market\nKale, Jalapeños');

  town.advance({ hours: 7 });
  await seller.post({ title: 'Beets' });
  expect(await mailAfter(buyer, { hours: 2 })).toEqual([]);
  const [next] = await mailAfter(buyer, { hours: 16 });
  expect([next.text.includes('Beets'), next.text.includes('Kale')]).toEqual([true, false]);
});

test.each([
  ['was read in the app', ({ buyer }) => buyer.call(api.markUpdatesRead)],
  ['crosses a block', ({ seller, buyer }) => seller.call(api.blockUser, { params: { userId: buyer.id } })],
  ['came to someone whose alerts are off', ({ buyer }) => choose(buyer, { alertsOn: false })],
])('nothing is mailed that %s', async (_, step) => {
  const people = await subscribedFollower();
  await people.seller.post();
  await step(people);
  expect(await mailAfter(people.buyer, { hours: 2 })).toEqual([]);
});

test('unread messages are mailed to those who chose that', async () => {
  const { seller, buyer } = await subscribedFollower({ emailUpdates: false, emailMessages: true });
  const { id } = await seller.post({ type: 'free' });
  const claim = await buyer.call(api.createClaim, { params: { id }, body: { message: 'May I?' } });
  const { threadId } = await seller.call(api.approveClaim, { params: { id: claim.id } });
  await seller.call(api.postMessage, { params: { id: threadId }, body: { text: 'Come at five' } });
  const [mail] = await mailAfter(buyer, { minutes: 20 });
  expect(mail.text).toContain(`/messages/${threadId}`);
  expect(mail.text).not.toContain('UPDATES');
});

test('a digest that the mail server turns down is sent later', async () => {
  const { seller, buyer } = await subscribedFollower();
  await seller.post();
  const refusing = vi.spyOn(town.app.services.mailer, 'send').mockRejectedValue(new Error('Try later'));
  await mailAfter(buyer, { minutes: 20 });
  expect((await buyer.attempt(api.requestEmailConfirmation)).body.error.code).toBe('mail_failed');
  refusing.mockRestore();
  expect(await mailAfter(buyer, { minutes: 20 })).toHaveLength(1);
});

test('a mail program’s one click stops all digests, with no sign-in', async () => {
  const { seller, buyer } = await subscribedFollower();
  await seller.post();
  const [{ headers }] = await mailAfter(buyer, { minutes: 20 });
  expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  const address = /^<(.+)>$/.exec(headers['list-unsubscribe'])[1];
  const multipart = new FormData();
  multipart.append('List-Unsubscribe', 'One-Click');
  for (const body of [multipart, new URLSearchParams('List-Unsubscribe=One-Click')])
    expect((await fetch(address, { method: 'POST', body })).status).toBe(204);
  town.advance({ hours: 7 });
  await seller.post();
  expect(await mailAfter(buyer, { hours: 2 })).toEqual([]);
});
