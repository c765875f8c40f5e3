import { api } from '@market/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp();

const PEOPLE = 3;
const anyone = fc.nat(PEOPLE - 1);
const step = (weight, kind, more = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), by: anyone, of: anyone, ...more }),
});
const anyStep = fc.oneof(
  step(2, 'follow'),
  step(2, 'block'),
  step(2, 'unblock'),
  step(2, 'report', { targetType: fc.constantFrom('listing', 'market', 'user') }),
  step(4, 'edit', { regulated: fc.boolean() }),
  step(5, 'decide', {
    outcome: fc.constantFrom('approve', 'approve', 'reject', 'remove', 'dismiss', 'suspend'),
  }),
  step(3, 'reverse', { which: fc.nat(2) }),
);

let wordsUsed = 0;
/** A word that is in no other title, so that finding it in a reply shows where it came from. */
const newWord = () => `Lot${++wordsUsed}x`;

/** Three neighbors with a listing each, beside a plain record of why anything should be hidden. */
async function newStreet(moderator) {
  const people = await Promise.all(Array.from({ length: PEOPLE }, () => town.signUp()));
  for (const [at, person] of people.entries())
    await people.at(at - 1).call(api.followMarket, { params: { id: person.marketId } });
  for (const person of people) {
    const word = newWord();
    const listing = await person.post({ title: `Basket ${word}`, photos: [await person.upload()] });
    Object.assign(person, { listing, word, regulated: false, blocked: new Set(), metStaff: false });
  }
  return { moderator, people, standing: [], unapprovedWords: new Set() };
}

/** Any refusal is allowed, and changes nothing. */
async function tries(person, endpoint, input) {
  const { status, body } = await person.attempt(endpoint, input);
  expect(status, `${endpoint.method} ${endpoint.path}`).toBeLessThan(500);
  return status < 400 && (body ?? true);
}

const STEPS = {
  follow: (_, by, of) => tries(by, api.followMarket, { params: { id: of.marketId } }),

  async block(_, by, of) {
    if (await tries(by, api.blockUser, { params: { userId: of.id } })) by.blocked.add(of);
  },

  async unblock(_, by, of) {
    if (await tries(by, api.unblockUser, { params: { userId: of.id } })) by.blocked.delete(of);
  },

  async report(street, by, of, { targetType }) {
    const targetId = { listing: of.listing.id, market: of.marketId, user: of.id }[targetType];
    const report = await tries(by, api.createReport, { body: { targetType, targetId, reason: 'scam' } });
    if (report) expect([...street.unapprovedWords].filter((word) => report.title.includes(word))).toEqual([]);
  },

  async edit(street, by, _, { regulated }) {
    const word = newWord();
    const body = { title: `Basket ${word}`, categoryId: regulated ? 'eggs' : 'vegetables' };
    if (!(await tries(by, api.updateListing, { params: by.listing, body }))) return;
    Object.assign(by, { word, regulated });
    if (regulated) street.unapprovedWords.add(word);
  },

  async decide({ moderator, standing, unapprovedWords }, _, of, { outcome }) {
    const target =
      outcome === 'suspend'
        ? { targetType: 'user', targetId: of.id }
        : { targetType: 'listing', targetId: of.listing.id };
    const { id, version } = await moderator.call(api.openCase, { body: target });
    const decided = await tries(moderator, api.decideCase, {
      params: { id },
      body: { version, outcome, reason: 'A reason' },
    });
    if (!decided) return;
    standing.push({ id: decided.decisionId, outcome, of, word: of.word });
    if (outcome === 'approve') unapprovedWords.delete(of.word);
    if (outcome === 'approve' || outcome === 'reject') of.metStaff = true;
  },

  async reverse({ moderator, standing }, _by, _of, { which }) {
    const decision = standing.at(-1 - which);
    if (
      decision &&
      (await tries(moderator, api.reverseDecision, { params: decision, body: { reason: 'A mistake' } }))
    )
      standing.splice(standing.indexOf(decision), 1);
  },
};

/** Why `viewer` must not see the person, and why not their listing. */
function reasonsToHide({ standing }, viewer, owner) {
  const against = (person, outcome) =>
    standing.some((decision) => decision.of === person && decision.outcome === outcome);
  const verdict = standing.findLast(
    ({ of, word, outcome }) => of === owner && word === owner.word && /approve|reject/.test(outcome),
  );
  const person =
    viewer.blocked.has(owner) ||
    owner.blocked.has(viewer) ||
    against(owner, 'suspend') ||
    against(viewer, 'suspend');
  const unapproved = verdict ? verdict.outcome === 'reject' : owner.regulated;
  return { person, listing: person || unapproved || against(owner, 'remove') };
}

async function everythingSeen(viewer, owner) {
  const market = { params: { id: owner.marketId } };
  const reads = {
    search: [api.browseListings, { query: { q: owner.word } }],
    feed: [api.browseListings, { query: { marketId: owner.marketId } }],
    link: [api.getListing, { params: owner.listing }],
    market: [api.getMarket, market],
    shelf: [api.listMarketListings, market],
    followed: [api.listFollowedMarkets],
    following: [api.listFollowedListings],
    updates: [api.listUpdates],
    photo: [api.getPhoto, { params: { key: owner.listing.photos[0] } }],
  };
  const seen = {};
  for (const [name, [endpoint, input]] of Object.entries(reads)) {
    const reply = await tries(viewer, endpoint, input);
    // A reporter's own notice of an outcome may name what she reported.
    const shown = name === 'updates' ? reply.items.filter(({ marketId }) => marketId) : reply;
    seen[name] = Buffer.isBuffer(reply) ? owner.listing.id : JSON.stringify(shown);
  }
  return seen;
}

async function checkView(street, viewer, owner, tally) {
  const hide = reasonsToHide(street, viewer, owner);
  const seen = await everythingSeen(viewer, owner);
  const secrets = [
    ...(hide.listing ? [owner.word, owner.listing.id] : []),
    ...(hide.person ? [owner.id, owner.marketId] : []),
  ];
  const leaks = Object.entries(seen).filter(([, text]) => secrets.some((secret) => text.includes(secret)));
  expect(leaks.map(([name]) => name)).toEqual([]);
  if (!hide.person) expect(seen.market).toContain(owner.marketId);
  // After a review, an edit that is harmless in itself may still have to wait for another.
  if (!hide.listing && !owner.metStaff && !owner.regulated) expect(seen.feed).toContain(owner.word);
  tally[hide.listing ? 'hidden' : 'shown']++;
}

test('after any run of follows, blocks, reports, edits, decisions and reversals, nothing hidden shows', async () => {
  const moderator = await town.moderator();
  const tally = { hidden: 0, shown: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 1, maxLength: 24, size: 'max' }), async (steps) => {
      const street = await newStreet(moderator);
      const { people } = street;
      for (const { kind, by, of, ...more } of steps) {
        await STEPS[kind](street, people[by], people[of], more);
        const changed = kind === 'edit' ? by : of;
        await checkView(street, people[by === changed ? (changed + 1) % PEOPLE : by], people[changed], tally);
      }
      for (const viewer of people) {
        for (const owner of people.filter((other) => other !== viewer))
          await checkView(street, viewer, owner, tally);
      }
    }),
    { numRuns: Number(process.env.PROPERTY_RUNS ?? 6) },
  );
  expect(Math.min(tally.hidden, tally.shown)).toBeGreaterThan(20);
}, 600_000);
