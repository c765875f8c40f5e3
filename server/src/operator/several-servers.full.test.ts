import { api } from '@market/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, signUp } from '../../test/client';
import { block, itemsOf, reportOn, startChat } from '../../test/dealings';
import { addModerator } from '../../test/operator';
import { createDatabase, startCluster } from '../../test/postgres-cluster';
import { startS3Server } from '../../test/s3-server';
import { startServer } from '../../test/server-process';

let cluster, store, first, second;
beforeAll(async () => {
  [cluster, store] = await Promise.all([startCluster(), startS3Server()]);
  const shared = {
    DATABASE_URL: await createDatabase(cluster.url),
    S3_URL: store.url,
    LARGE_MODEL: 'off',
    RATE_LIMIT_FACTOR: '1',
  };
  [first, second] = await Promise.all([startServer(shared), startServer(shared)]);
});
afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await Promise.all([cluster.remove(), store.remove()]);
});

const heardOf = (socket, name) =>
  socket.heard.filter(([heard]) => heard === name).map(([, payload]) => payload);
const eventually = (read) => expect.poll(read, { timeout: 15_000 });

test('a photo sent to one server comes from the other, and its listing alerts a follower there', async () => {
  const [seller, buyer] = [await signUp(first.address), await signUp(second.address)];
  await buyer.call(api.followMarket, { params: { id: seller.marketId } });
  const socket = await buyer.connect();
  const { photos } = await seller.post({ photos: [await seller.upload()] });
  expect((await buyer.attempt(api.getPhoto, { params: { key: photos[0] } })).status).toBe(200);
  await eventually(() => heardOf(socket, 'update.new')).toHaveLength(1);
  socket.close();
});

test('a long message crosses, and a block or a sign-out holds on the other server at once', async () => {
  const [seller, buyer] = [await signUp(first.address), await signUp(second.address)];
  const { say, threadId } = await startChat(seller, buyer);
  const socket = await buyer.connect();
  const long = '🍅'.repeat(2000);
  await say(seller, long);
  await eventually(() => heardOf(socket, 'message.new').map(({ text }) => text)).toEqual([long]);

  await block(seller, buyer);
  expect(await socket.emitWithAck('message.send', { threadId, text: 'Hello?' })).toHaveProperty('error');
  await clientOf(first.address, buyer.token).call(api.signOut);
  await eventually(() => socket.connected).toBe(false);
});

test('one case is leased to one moderator', async () => {
  const [seller, buyer] = [await signUp(first.address), await signUp(second.address)];
  await reportOn(buyer, 'listing', (await seller.post()).id, { reason: 'scam' });
  const moderators = [await addModerator(first), await addModerator(second)];
  const leases = await Promise.all(moderators.map((moderator) => moderator.attempt(api.leaseNextCase)));
  expect(leases.map(({ status }) => status).sort()).toEqual([200, 204]);
});

test('wrong passwords count across servers', async () => {
  const body = { email: 'guessed@example.org', password: 'a wrong guess' };
  const statuses = [];
  for (let tries = 0; tries < 12; tries++)
    statuses.push((await clientOf([first, second][tries % 2].address).attempt(api.signIn, { body })).status);
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test('a chat carries on through the other server when one is lost, with each message once and in order', async () => {
  const [seller, buyer] = [await signUp(first.address), await signUp(second.address)];
  const { threadId, params } = await startChat(seller, buyer);
  const texts = Array.from({ length: 30 }, (_, at) => `Message ${at}`);
  const send = (socket, at) =>
    socket.emitWithAck('message.send', { threadId, text: texts[at], clientId: `sent-${at}` });

  const doomed = await buyer.connect();
  const sending = texts.map((_, at) => send(doomed, at).catch(() => undefined));
  await sending[9];
  await second.stop('SIGKILL');
  const answers = await Promise.all(sending);

  const survivor = await clientOf(first.address, buyer.token).connect();
  for (const at of texts.keys()) if (!answers[at]) await send(survivor, at);
  survivor.close();
  expect(
    (await itemsOf(seller, api.listMessages, { params, query: { after: 0 } })).map(({ text }) => text),
  ).toEqual(texts);
});
