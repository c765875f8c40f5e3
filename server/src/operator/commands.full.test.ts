import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { api } from '@market/contract';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { clientOf, MADISON, PASSWORD, signUp } from '../../test/client';
import { decideOn, reportOn, startChat } from '../../test/dealings';
import { startMailServer } from '../../test/mail-server';
import { addModerator, operate } from '../../test/operator';
import { createDatabase, startCluster } from '../../test/postgres-cluster';
import { scratchFolder } from '../../test/scratch';
import { startServer } from '../../test/server-process';
import { storedFiles } from '../../test/stored-files';

let server, cluster, mail;
beforeAll(async () => {
  [cluster, mail] = await Promise.all([startCluster(), startMailServer()]);
  server = await startServer({ ...mail.settings, LARGE_MODEL: 'off', LOG_LEVEL: 'debug' });
});
afterAll(() => Promise.all([server.stop(), cluster.remove(), mail.close()]));

const run = async (settings, ...words) => (await operate({ ...server.env, ...settings }, ...words)).stdout;

function contentsOf(backup) {
  const rowsOf = (file) =>
    gunzipSync(readFileSync(join(backup, 'tables', file)))
      .toString()
      .split('\n')
      .filter(Boolean)
      .flatMap((line) => JSON.parse(line));
  return {
    files: storedFiles(backup),
    ...Object.fromEntries(readdirSync(join(backup, 'tables')).map((file) => [file, rowsOf(file).sort()])),
  };
}

test('a server with no moderator says how to make one, and keeps its channel to its owner', async () => {
  await expect.poll(server.output).toContain('moderator add EMAIL');
  expect(statSync(join(server.env.DATA_DIR, 'operator.json')).mode & 0o077).toBe(0);
});

test('a bad setting, a held folder and a taken port are named', async () => {
  await expect(run({ PORT: 'eighty' }, 'serve')).rejects.toThrow('PORT must be a whole number');
  await expect(run({}, 'serve')).rejects.toThrow('already using');
  const elsewhere = { DATABASE_URL: await createDatabase(cluster.url), PORT: new URL(server.address).port };
  await expect(run(elsewhere, 'serve')).rejects.toThrow('another program is using that port');
});

test('commands reach the running server', async () => {
  const moderator = await addModerator(server);
  expect(await run({}, 'moderator', 'list')).toContain(moderator.email);
  await run({}, 'moderator', 'remove', moderator.email);
  expect((await moderator.attempt(api.getMe)).status).toBe(401);

  const neighbor = await signUp(server.address);
  expect(await run({}, 'reset-link', neighbor.email)).toContain(`${server.address}/reset-password?token=`);
  await run({}, 'sign-ups', 'pause');
  await expect(signUp(server.address)).rejects.toThrow('sign_ups_paused');
  await run({}, 'sign-ups', 'resume');
  await run({}, 'mail-test', 'operator@example.org');
  expect(mail.received.map(({ to }) => to)).toContain('operator@example.org');
});

test('the log holds no secret, place or search', async () => {
  const neighbor = await signUp(server.address, { at: { ...MADISON, lat: 43.076543 } });
  await neighbor.post();
  await neighbor.browse({ q: 'rhubarb' });
  await expect.poll(server.output).toContain('"method":"GET","route":"/api/listings"');
  for (const secret of [neighbor.token, neighbor.email, PASSWORD, '43.07', 'rhubarb'])
    expect(server.output()).not.toContain(secret);
});

test('a restored backup equals its original, and so does its move to PostgreSQL', async () => {
  const [seller, buyer, moderator] = [
    await signUp(server.address),
    await signUp(server.address),
    await addModerator(server),
  ];
  const { listing, say } = await startChat(seller, buyer, {
    description: 'Quotes " and \\ and\nlines, {braces} 🍅',
    photos: [await seller.upload()],
  });
  await say(buyer, 'See you at nine');
  await reportOn(buyer, 'listing', listing.id, { reason: 'scam' });
  await decideOn(moderator, 'listing', listing.id, 'dismiss');

  const [original, again, moved] = [scratchFolder(), scratchFolder(), scratchFolder()];
  await run({}, 'backup', original);
  await expect(run({}, 'restore', original, '--replace')).rejects.toThrow('already using');
  const embedded = { DATA_DIR: scratchFolder() };
  await run(embedded, 'restore', original);
  await run(embedded, 'backup', again);
  expect(contentsOf(original).files).toHaveLength(2);
  expect(contentsOf(again)).toEqual(contentsOf(original));

  const postgres = { ...embedded, DATABASE_URL: await createDatabase(cluster.url) };
  await run(embedded, 'move-to-postgres', postgres.DATABASE_URL);
  await run(postgres, 'backup', moved);
  expect(contentsOf(moved)).toEqual(contentsOf(original));
  await expect(run(postgres, 'restore', original)).rejects.toThrow('--replace');

  const movedServer = await startServer({ ...postgres, LARGE_MODEL: 'off' });
  onTestFinished(() => movedServer.stop());
  const movedBuyer = clientOf(movedServer.address, buyer.token);
  expect((await movedBuyer.attempt(api.getPhoto, { params: { key: listing.photos[0] } })).status).toBe(200);
  await reportOn(movedBuyer, 'market', seller.marketId, { reason: 'scam' });
  await expect(run(postgres, 'restore', original, '--replace')).rejects.toThrow('Stop every server');
});

test('it shuts down cleanly with a socket open', async () => {
  const socket = await (await signUp(server.address)).connect();
  expect(await server.stop()).toBe(0);
  expect(socket.connected).toBe(false);
});
