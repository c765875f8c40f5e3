import { api } from '@market/contract';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../../test/client';
import { createDatabase, startCluster } from '../../test/postgres-cluster';
import { scratchFolder } from '../../test/scratch';
import { startServer } from '../../test/server-process';
import { killUnderWrites, startWriting } from '../../test/steady-writer';

// `npm run bench -- faults` does twenty kills of each, and fills the disk.
const KILLS = 2;

let cluster;
beforeAll(async () => void (cluster = await startCluster({})));
afterAll(() => cluster.remove());

test('kills lose and double no acknowledged write on the embedded database', async () => {
  expect(await killUnderWrites({ DATA_DIR: scratchFolder() }, KILLS)).toMatchObject({ lost: 0, doubled: 0 });
});

test('kills lose and double no acknowledged write on PostgreSQL', async () => {
  expect(await killUnderWrites({ DATABASE_URL: await createDatabase(cluster.url) }, KILLS)).toMatchObject({
    lost: 0,
    doubled: 0,
  });
});

test('the server outlives a crash of PostgreSQL, and is not ready meanwhile', async () => {
  const server = await startServer({
    DATABASE_URL: await createDatabase(cluster.url),
    LARGE_MODEL: 'off',
    LOG_LEVEL: 'silent',
  });
  onTestFinished(() => server.stop());
  const writer = await startWriting(server.address);
  await writer.someMore();
  cluster.stop();
  expect((await clientOf(server.address).attempt(api.readiness)).status).toBe(503);
  cluster.start();
  await writer.someMore();
  expect([...writer.refusals]).not.toContain(500);
  expect(await writer.audit()).toMatchObject({ lost: 0, doubled: 0 });
});
