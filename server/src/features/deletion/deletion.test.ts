import { randomUUID } from 'node:crypto';
import { api } from '@market/contract';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { clientOf, PASSWORD } from '../../../test/client';
import { itemsOf } from '../../../test/dealings';
import { fixedDrafts, photoOf } from '../../../test/fixed-drafts';
import { takeGrandTour } from '../../../test/grand-tour';
import { storedFiles } from '../../../test/stored-files';
import { useTestApp } from '../../../test/test-app';
import { queryRows } from '../../platform/db/database';
import { tableNames } from '../../platform/db/dump';
import { accountLeaving } from '../accounts';
import { media } from '../media';

const town = useTestApp({ standIns: [fixedDrafts], environment: { LOG_LEVEL: 'silent' } });
const WORD = 'zyzzyva';
const NAME = 'Quillwort';

// Every write carries a key, so that every reply is stored too.
const around = (call) => (endpoint, input) => call(endpoint, { key: randomUUID(), ...input });

let me, friend, traces;
beforeAll(async () => {
  [me, friend] = [await town.signUp({ name: NAME, around }), await town.signUp({ around })];
  const staff = await town.moderator();
  const moderator = { ...staff, ...clientOf(town.address, staff.token, around) };
  await takeGrandTour({
    me,
    friend,
    rival: await town.signUp({ around }),
    moderator,
    word: WORD,
    picture: await photoOf('tomatoes'),
  });
  await moderator.call(api.namePersonalAccount, { body: { personalEmail: me.email } });
  const files = await town.db.select().from(media).where(eq(media.ownerId, me.id));
  traces = [me.id, me.marketId, me.email, NAME, WORD, ...files.map(({ key }) => key)];
});

async function placesWithTraces() {
  const places = storedFiles(town.app.services.settings.DATA_DIR).filter((name) =>
    traces.some((trace) => name.startsWith(trace)),
  );
  for (const table of await tableNames(town.db)) {
    const rows = await queryRows(
      town.db,
      sql`select whole::text as row from ${sql.identifier(table)} whole where whole::text ~* ${traces.join('|')}`,
    );
    places.push(...rows.map(({ row }) => `${table} ${row}`));
  }
  return places.sort();
}

test('a failure midway leaves the account whole', async () => {
  const before = await placesWithTraces();
  expect(new Set(before.map((place) => place.split(' ')[0])).size).toBeGreaterThan(25);
  town.app.services.listeners.push(accountLeaving.on(() => Promise.reject(new Error('Failed on purpose'))));
  const { status } = await me.attempt(api.deleteMe);
  town.app.services.listeners.pop();
  expect(status).toBe(500);
  expect(await placesWithTraces()).toEqual(before);
});

test('deletion leaves no trace in any table or file', async () => {
  await me.call(api.deleteMe);
  await expect.poll(placesWithTraces, { timeout: 10_000 }).toEqual([]);
});

test('the other party keeps their own messages, and the same email can start again, empty', async () => {
  const threads = await itemsOf(friend, api.listThreads);
  expect(new Set(threads.map(({ other }) => other.displayName))).toEqual(new Set(['Deleted user']));
  expect(threads.map(({ lastMessage }) => lastMessage?.text)).toContain('Thank you');

  expect(
    (await town.stranger.attempt(api.signIn, { body: { email: me.email, password: PASSWORD } })).status,
  ).toBe(401);
  const again = await town.signUp({ email: me.email });
  expect([await itemsOf(again, api.listOwnListings), await itemsOf(again, api.listThreads)]).toEqual([
    [],
    [],
  ]);
});
