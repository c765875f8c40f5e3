import { api } from '@market/contract';
import { beforeAll, expect, test } from 'vitest';
import { expectations } from '../../../test/access/expectations';
import { buildWorld, IN_REVIEW, PRIVATE, PUBLIC } from '../../../test/access/world';
import { clientOf, PASSWORD } from '../../../test/client';
import { fixedDrafts } from '../../../test/fixed-drafts';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp({ standIns: [fixedDrafts] });
let world;
beforeAll(async () => void (world = await buildWorld(town)));

/** Built anew for each caller, since some inputs can be used only once. */
const calls = () =>
  Object.entries(expectations(world)).flatMap(([name, list]) =>
    list.map(([rule, input], at) => ({ label: `${name} #${at + 1}`, endpoint: api[name], rule, input })),
  );

/** What must be in no reply to each walker. */
function secretsFrom(walker) {
  const { owner, listing, photo, drop, basket } = world;
  const fromNeighbors = [PRIVATE, IN_REVIEW, owner.email];
  const fromTheHidden = [...fromNeighbors, PUBLIC, listing.id, photo, drop.id, basket.id];
  return { stranger: fromNeighbors, moderator: [PRIVATE] }[walker] ?? fromTheHidden;
}

async function signInAgain({ email }) {
  const { token } = await town.stranger.call(api.signIn, { body: { email, password: PASSWORD } });
  return clientOf(town.address, token);
}

async function faultsOfWalk(walker, person, expected) {
  const faults = [];
  let client = person;
  for (const { label, endpoint, rule, input } of calls()) {
    if (expected(rule) === undefined) continue;
    const { status, body } = await client.attempt(endpoint, input);
    const text = Buffer.isBuffer(body) ? body.toString() : (JSON.stringify(body) ?? '');
    if ((status < 400 ? 'ok' : status) !== expected(rule))
      faults.push(`${label} gave ${status}, not ${expected(rule)}: ${text.slice(0, 120)}`);
    faults.push(
      ...secretsFrom(walker)
        .filter((secret) => text.includes(secret))
        .map((secret) => `${label} leaks ${secret}`),
    );
    if (endpoint === api.signOut && person.email) client = await signInAgain(person);
  }
  return faults;
}

test('every endpoint has a stated expectation in server/test/access/expectations.ts', () => {
  expect(Object.keys(expectations(world)).sort()).toEqual(Object.keys(api).sort());
});

test('someone who is signed out reaches only what is public', async () => {
  expect(await faultsOfWalk('signed out', town.stranger, (rule) => rule.signedOut ?? 401)).toEqual([]);
});

// A walk ends in the walker's deletion. The blocked user goes last, so that his thread is there to be refused.
test.each(['stranger', 'suspended', 'moderator', 'blocked'])(
  'walker "%s" gets what is stated, and learns nothing hidden',
  async (walker) => {
    expect(await faultsOfWalk(walker, world.walkers[walker], (rule) => rule.gets[walker])).toEqual([]);
  },
);

test('what the others were told is not there, is there for those whose it is', async () => {
  const people = { ...world, moderator: await town.moderator() };
  const missing = [];
  for (const { label, endpoint, rule, input } of calls().filter(({ rule }) => rule.rightful)) {
    const { status } = await people[rule.rightful].attempt(endpoint, input);
    if (status >= 400 && status !== 409) missing.push(`${label} gave ${status}`);
  }
  expect(missing).toEqual([]);
});
