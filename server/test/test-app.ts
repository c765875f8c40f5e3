import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { milliseconds } from 'date-fns';
import { afterAll, beforeAll, inject } from 'vitest';
import { buildApp } from '../src/app';
import { createAccount, hashPassword, startSession } from '../src/features/accounts';
import { readSettings } from '../src/platform/settings';
import { beginWork, transact } from '../src/platform/work';
import { clientOf, MADISON, PASSWORD, signUp } from './client';
import { createDatabase } from './postgres-cluster';

/** The real app on a database of its own, listening on loopback. No sweep runs and no model loads unasked. */
export async function startTestApp({ environment = {}, standIns = [] } = {}) {
  const template = inject('template');
  const folder = await mkdtemp(join(tmpdir(), 'market-test-'));
  if (template.folder) await cp(template.folder, folder, { recursive: true });
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: folder,
    DATABASE_URL: template.clusterUrl && (await createDatabase(template.clusterUrl, template.name)),
    MODEL_DIR: process.env.MODEL_DIR,
    RATE_LIMIT_FACTOR: '1000',
    LOG_LEVEL: 'error',
    ...environment,
  });

  let aheadMs = 0;
  const app = await buildApp(settings, { clock: () => new Date(Date.now() + aheadMs), standIns });
  const address = await app.listen();
  const inTransaction = (step) => transact(beginWork(app.services), step);

  return {
    app,
    address,
    db: app.services.db,
    stranger: clientOf(address),
    inTransaction,
    signUp: (options?) => signUp(address, options),

    async moderator(displayName = 'Moderator') {
      const account = {
        email: `${randomUUID()}@example.org`,
        passwordHash: await hashPassword(PASSWORD),
        displayName,
        zip: MADISON.zip,
      };
      const user = await inTransaction((work) => createAccount(work, { ...account, role: 'moderator' }));
      return { ...user, ...clientOf(address, await inTransaction((work) => startSession(work, user))) };
    },

    now: app.services.clock,
    /** Moves the server's clock on, by a duration such as `{days: 30}`. */
    advance: (duration) => void (aheadMs += milliseconds(duration)),
    setNow: (time) => void (aheadMs = new Date(time).getTime() - Date.now()),

    async sweep() {
      for (const sweep of app.sweeps) await sweep.run(beginWork(app.services));
    },

    async close() {
      await app.close();
      await rm(folder, { recursive: true });
    },
  };
}

/** One app for a whole test file. Its fields are there once the tests run. */
export function useTestApp(options?): Awaited<ReturnType<typeof startTestApp>> {
  const town = {};
  beforeAll(async () => void Object.assign(town, await startTestApp(options)));
  afterAll(() => town.close());
  return town;
}
