import { api } from '@market/contract';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { plainPhoto } from '../../../test/client';
import { byId, caseOn, decideOn, EGGS, report, reverse, verdict, wholeQueue } from '../../../test/staff';
import { useTestApp } from '../../../test/test-app';
import { afterEvent, blankCase } from './case-state';
import { caseLog, cases } from './tables';

const town = useTestApp();
let dana, eli;
beforeAll(async () => void ([dana, eli] = [await town.moderator('Dana'), await town.moderator('Eli')]));

const neighbors = (...names) => Promise.all(names.map((name) => town.signUp({ name })));
const statusFor = async (viewer, listing) => {
  const { status, body } = await viewer.attempt(api.getListing, byId(listing));
  return body.status ?? status;
};
const updatesOf = async (person) => (await person.call(api.listUpdates)).items;
const decisionsOf = async (person) => (await person.call(api.listOwnDecisions)).items;
const edit = (seller, listing, body) => seller.call(api.updateListing, { ...byId(listing), body });
const appeal = (owner, { decisionId }) =>
  owner.attempt(api.appealDecision, { params: { id: decisionId }, body: { text: 'Please look again' } });

async function reportedListing(reason = 'scam', fields = {}) {
  const [seller, buyer] = await neighbors('Sam', 'Bea');
  const listing = await seller.post(fields);
  await report(buyer, 'listing', listing, reason);
  return { seller, buyer, listing };
}

async function conversation() {
  const [seller, buyer] = await neighbors('Sam', 'Bea');
  const listing = await seller.post();
  const claim = await buyer.call(api.createClaim, { ...byId(listing), body: { message: 'May I?' } });
  const thread = { id: (await seller.call(api.approveClaim, byId(claim))).threadId };
  const say = (person, text) => person.call(api.postMessage, { ...byId(thread), body: { text } });
  return { seller, buyer, listing, thread, say };
}

describe('screening', () => {
  test('an approved listing goes live and reaches its followers once, even if approved again', async () => {
    const [seller, follower] = await neighbors('Sam', 'Fay');
    await follower.call(api.followMarket, { params: { id: seller.marketId } });
    const eggs = await seller.post(EGGS);
    expect([await statusFor(follower, eggs), await updatesOf(follower)]).toEqual([404, []]);

    const approval = await decideOn(dana, eggs, 'approve');
    await town.sweep();
    const [update] = await updatesOf(follower);
    expect(update.listingIds).toEqual([eggs.id]);
    await follower.call(api.markUpdatesRead, { body: {} });

    await reverse(dana, approval);
    expect(await statusFor(follower, eggs)).toBe(404);
    await decideOn(dana, eggs, 'approve');
    await town.sweep();
    expect(await updatesOf(follower)).toMatchObject([{ id: update.id, read: true }]);
  });

  test('an approval covers only the version that was reviewed', async () => {
    const [seller] = await neighbors('Sam');
    const eggs = await seller.post(EGGS);
    const seen = await caseOn(dana, eggs);
    await edit(seller, eggs, { priceCents: 900 });
    expect((await caseOn(dana, eggs)).version).toBe(seen.version);
    await edit(seller, eggs, { description: 'With raw milk' });
    const { status, body } = await dana.attempt(api.decideCase, verdict(seen, 'approve'));
    expect([status, body.error.message]).toEqual([409, expect.stringContaining('sent to review again')]);
    expect(await statusFor(seller, eggs)).toBe('pending_review');
  });

  test('a rejected seller reads the reason, mends the listing, and is reviewed again in the same case', async () => {
    const [seller] = await neighbors('Sam');
    const eggs = await seller.post(EGGS);
    const { id } = await decideOn(dana, eggs, 'reject', { reason: 'Add allergens' });
    expect(await seller.call(api.getListing, byId(eggs))).toMatchObject({ statusReason: 'Add allergens' });
    await edit(seller, eggs, { allergens: 'Egg' });
    expect(await caseOn(dana, eggs)).toMatchObject({ id, status: 'open', current: { allergens: 'Egg' } });
  });

  test('a case closes by itself when the flagged words or the listing go', async () => {
    const [seller] = await neighbors('Sam');
    const [wine, eggs] = [await seller.post({ title: 'Plum wine' }), await seller.post(EGGS)];
    await edit(seller, wine, { title: 'Plums' });
    await seller.call(api.deleteListing, byId(eggs));
    expect([(await caseOn(dana, wine)).status, (await caseOn(dana, eggs)).status]).toEqual([
      'closed',
      'closed',
    ]);
  });

  test("a permit's expiry brings its listing back, with the permit shown as expired", async () => {
    const [seller] = await neighbors('Sam');
    const form = { categoryId: 'eggs', expiresOn: town.now().toISOString().slice(0, 10) };
    const permit = await seller.call(api.uploadPermit, { file: await plainPhoto(), form });
    const eggs = await seller.post({ ...EGGS, permitIds: [permit.id] });
    await decideOn(dana, eggs, 'approve');
    town.advance({ days: 2 });
    await town.sweep();
    expect(await caseOn(dana, eggs)).toMatchObject({
      screening: { flag: expect.stringContaining('permit expired') },
      permits: [{ id: permit.id, expired: true }],
      people: [{ area: 'Madison, WI' }],
    });
  });

  test("a Market's flagged words show only while they stand approved", async () => {
    const [seller, buyer] = await neighbors('Sam', 'Bea');
    const market = { id: seller.marketId };
    const nameShown = async () => (await buyer.call(api.getMarket, byId(market))).name;
    await seller.call(api.updateOwnMarket, { body: { name: 'Bread and Wine' } });
    expect((await caseOn(dana, market)).evidence[0].content.name).toBe('Bread and Wine');
    const approval = await decideOn(dana, market, 'approve');
    expect(await nameShown()).toBe('Bread and Wine');
    expect(await reverse(dana, approval)).toMatchObject({ status: 'open', openedByStaff: false });
    expect(await nameShown()).toBe('Sam’s Market');
  });

  test("one seller's batch is decided together, or not at all", async () => {
    const [seller, other] = await neighbors('Sam', 'Oz');
    const [first, second, strangers] = [
      await seller.post(EGGS),
      await seller.post(EGGS),
      await other.post(EGGS),
    ];
    const file = await caseOn(dana, first);
    const approve = (...chosen) =>
      dana.attempt(api.decideBatch, { body: { outcome: 'approve', cases: chosen } });
    expect(file.batch).toHaveLength(1);
    expect((await approve(file, await caseOn(dana, strangers))).status).toBe(422);
    expect((await approve(file, { ...file.batch[0], version: 0 })).status).toBe(409);
    expect(await statusFor(seller, first)).toBe('pending_review');
    await approve(file, ...file.batch);
    expect([await statusFor(other, first), await statusFor(other, second)]).toEqual(['active', 'active']);
  });
});

describe('deciding', () => {
  test('evidence and its photo outlive an edit and the deletion of the listing', async () => {
    const [seller, buyer] = await neighbors('Sam', 'Bea');
    const key = await seller.upload();
    const listing = await seller.post({ title: 'Miracle cure', photos: [key] });
    await report(buyer, 'listing', listing);
    await edit(seller, listing, { title: 'Kale', photos: [] });
    expect((await caseOn(dana, listing)).current.title).toBe('Kale');
    await seller.call(api.deleteListing, byId(listing));
    town.advance({ days: 9 });
    await town.sweep();
    expect(await caseOn(dana, listing)).toMatchObject({
      current: null,
      evidence: [{ content: { title: 'Miracle cure', photos: [key] } }],
    });
    expect((await dana.attempt(api.getPhoto, { params: { key } })).status).toBe(200);
  });

  test('one decision removes and warns, tells both sides, and names the reporter to nobody', async () => {
    const { seller, buyer, listing } = await reportedListing();
    const socket = await seller.connect();
    await decideOn(dana, listing, 'remove', { alsoWarn: true, reason: 'Misleading' });
    expect(await statusFor(buyer, listing)).toBe(404);
    expect(await decisionsOf(seller)).toMatchObject([
      { warned: true, reason: 'Misleading', canAppeal: true },
    ]);
    expect((await buyer.call(api.listOwnReports)).items).toMatchObject([{ status: 'actioned' }]);
    expect(await updatesOf(buyer)).toMatchObject([{ kind: 'report_outcome' }]);
    await expect
      .poll(() => socket.heard)
      .toContainEqual(['listing.status', { id: listing.id, status: 'removed' }]);
    socket.close();
    const told = JSON.stringify([await decisionsOf(seller), await updatesOf(seller), socket.heard]);
    expect(told).not.toMatch(new RegExp(`Bea|${buyer.id}`));
  });

  test('a dismissal is kept from the owner', async () => {
    const { seller, listing } = await reportedListing();
    await decideOn(dana, listing, 'dismiss');
    expect([await decisionsOf(seller), await updatesOf(seller)]).toEqual([[], []]);
  });

  test('an outcome that does not fit, or a penalty with no reason, is refused', async () => {
    const { listing } = await reportedListing();
    const file = await caseOn(dana, listing);
    const faults = async (...given) =>
      (await dana.attempt(api.decideCase, verdict(file, ...given))).body.error.fields;
    expect(await faults('approve')).toEqual({
      outcome: 'For this case, choose dismiss, remove, warn, or suspend',
    });
    expect(await faults('remove', { reason: '  ' })).toHaveProperty('reason');
  });

  test('dismissing a report never publishes a listing that waits for review', async () => {
    const { seller, buyer, listing } = await reportedListing();
    await edit(seller, listing, EGGS);
    expect(await decideOn(dana, listing, 'dismiss')).toMatchObject({ status: 'open', reporterCount: 0 });
    expect(await statusFor(buyer, listing)).toBe(404);
  });

  test('an unsafe-food removal warns those who got it, across a block and a suspension', async () => {
    const { seller, buyer, listing } = await conversation();
    const [asker] = await neighbors('Ash');
    await asker.call(api.createClaim, { ...byId(listing), body: { message: 'Me too?' } });
    await report(buyer, 'listing', listing, 'unsafe_food');
    await buyer.call(api.blockUser, { params: { userId: seller.id } });
    const decision = await decideOn(dana, listing, 'suspend', { alsoRemove: true, warnBuyers: true });
    const warnings = async (person) =>
      (await updatesOf(person)).filter(({ kind }) => kind === 'food_warning');
    expect(await warnings(buyer)).toMatchObject([{ body: expect.stringContaining('Tomatoes') }]);
    expect(await warnings(asker)).toEqual([]);
    await reverse(dana, decision);
    expect((await warnings(buyer))[0].title).toContain('withdrawn');
  });

  test('a sealed picture is hidden from its owner and from staff, until it is unsealed', async () => {
    const [seller, buyer] = await neighbors('Sam', 'Bea');
    const [key, unrelated] = [await seller.upload(), await buyer.upload()];
    const listing = await seller.post({ photos: [key] });
    await report(buyer, 'listing', listing, 'offensive');
    const file = await caseOn(dana, listing);
    const seal = (body) => dana.attempt(api.sealPhoto, { ...byId(file), body });
    const fetches = () =>
      Promise.all(
        [seller, buyer, dana].map(
          async (who) => (await who.attempt(api.getPhoto, { params: { key } })).status,
        ),
      );
    await seal({ key });
    expect([await fetches(), (await caseOn(dana, listing)).sealedPhotos]).toEqual([[404, 404, 404], [key]]);
    expect((await seal({ key: unrelated })).status).toBe(404);
    await seal({ key, sealed: false });
    expect(await fetches()).toEqual([200, 200, 200]);
  });

  test("a bad-faith reporter's reports are dismissed together, and others' stay", async () => {
    const { seller, buyer: honest, listing } = await reportedListing();
    const [rival] = await neighbors('Riv');
    const second = await seller.post();
    for (const target of [listing, second]) await report(rival, 'listing', target);
    const reportIds = (await dana.call(api.getPersonFile, byId(rival))).openReports.map(({ id }) => id);
    await dana.call(api.dismissReporter, { ...byId(rival), body: { reportIds, reason: 'Unfounded' } });
    expect([(await caseOn(dana, listing)).reporterCount, (await caseOn(dana, second)).status]).toEqual([
      1,
      'closed',
    ]);
    expect((await honest.call(api.listOwnReports)).items[0].status).toBe('open');
  });

  test('each reading of a thread is logged, and what is said after its case closes stays private', async () => {
    const { seller, buyer, thread, say } = await conversation();
    await say(seller, 'You again');
    await report(buyer, 'thread', thread, 'harassment');
    const { id } = await decideOn(eli, thread, 'dismiss');
    await say(seller, 'A private word');
    expect(JSON.stringify(await dana.call(api.getCase, byId({ id })))).not.toContain('private word');
    const { items } = await dana.call(api.listCaseLog, byId({ id }));
    expect(items.filter(({ kind }) => kind === 'read').map(({ authorName }) => authorName)).toEqual([
      'Dana',
      'Eli',
    ]);
    const body = { targetType: 'thread', targetId: thread.id };
    expect((await dana.attempt(api.openCase, { body })).status).toBe(400);
  });

  test('when two report each other, a decision on one leaves the case open on the other', async () => {
    const { seller, buyer, thread } = await conversation();
    await report(buyer, 'thread', thread, 'harassment');
    await report(seller, 'thread', thread, 'spam');
    expect(await decideOn(dana, thread, 'warn')).toMatchObject({ status: 'open', owner: { id: buyer.id } });
    expect([(await decisionsOf(seller)).length, (await decisionsOf(buyer)).length]).toEqual([1, 0]);
  });

  test('staff find a listing by its words or link, and open a case on it themselves', async () => {
    const [seller] = await neighbors('Quillon');
    const listing = await seller.post({ title: 'Kohlrabi' });
    const find = (q) => dana.call(api.staffLookUp, { query: { q } });
    expect((await find('kohlrabi')).listings).toMatchObject([{ id: listing.id }]);
    expect((await find(`https://example.org/markets/${seller.marketId}`)).people).toMatchObject([
      { id: seller.id },
    ]);
    expect([(await find('QUILL')).people.length, (await find('%%')).people]).toEqual([1, []]);
    await dana.call(api.openCase, { body: { targetType: 'listing', targetId: listing.id } });
    expect((await decideOn(dana, listing, 'remove')).status).toBe('closed');
  });

  test('"someone I blocked is back" links the two accounts both ways', async () => {
    const [victim, first, second] = await neighbors('Vic', 'First', 'Second');
    await report(victim, 'user', first, 'harassment');
    await victim.call(api.blockUser, { params: { userId: first.id } });
    await report(victim, 'user', second, 'blocked_user_back');
    expect((await caseOn(dana, second)).links).toMatchObject([{ cases: [{ targetId: first.id }] }]);
    expect((await caseOn(dana, first)).links).toMatchObject([{ person: { id: second.id } }]);
  });
});

describe('reversal and appeal', () => {
  test('reversing a removal restores the listing as it was, and reopens its reports', async () => {
    const { seller, buyer, listing } = await reportedListing();
    const soldOut = await edit(seller, listing, { status: 'sold_out' });
    const removal = await decideOn(dana, listing, 'remove');
    expect(await reverse(eli, removal)).toMatchObject({ status: 'open', reporterCount: 1 });
    expect(await buyer.call(api.getListing, byId(listing))).toMatchObject({
      status: 'sold_out',
      expiresAt: soldOut.expiresAt,
    });
    await expect(reverse(eli, removal)).rejects.toThrow('already reversed');
  });

  test('reversing the removal of an unreviewed listing returns it to review, not to the feed', async () => {
    const [seller] = await neighbors('Sam');
    const eggs = await seller.post(EGGS);
    await reverse(dana, await decideOn(dana, eggs, 'remove'));
    expect(await statusFor(seller, eggs)).toBe('pending_review');
  });

  test('decisions on the same words are reversed newest first', async () => {
    const [seller, buyer] = await neighbors('Sam', 'Bea');
    const eggs = await seller.post(EGGS);
    const approval = await decideOn(dana, eggs, 'approve');
    await report(buyer, 'listing', eggs);
    await decideOn(dana, eggs, 'remove');
    await expect(reverse(dana, approval)).rejects.toThrow('First reverse the later decision: Removed');
  });

  test('a suspension ends by itself, and reversing one leaves another in force', async () => {
    const { seller, buyer, listing } = await reportedListing();
    await report(buyer, 'user', seller);
    await decideOn(dana, listing, 'suspend', { suspendDays: 1 });
    await reverse(dana, await decideOn(dana, seller, 'suspend'));
    expect([(await seller.call(api.getMe)).suspended, await statusFor(buyer, listing)]).toEqual([true, 404]);
    town.advance({ days: 1 });
    expect([(await seller.call(api.getMe)).suspended, await statusFor(buyer, listing)]).toEqual([
      false,
      'active',
    ]);
  });

  test('a suspended user reads the reason and appeals once, and a colleague hears it', async () => {
    const { seller, listing } = await reportedListing();
    const suspension = await decideOn(dana, listing, 'suspend', { reason: 'Scams' });
    expect(await decisionsOf(seller)).toMatchObject([{ headline: 'Your account was suspended for good' }]);
    expect([(await appeal(seller, suspension)).status, (await appeal(seller, suspension)).status]).toEqual([
      200, 409,
    ]);
    await expect(decideOn(dana, listing, 'uphold')).rejects.toThrow('goes to a colleague');
    await decideOn(eli, listing, 'overturn', { reason: 'Our mistake' });
    expect((await seller.call(api.getMe)).suspended).toBe(false);
    expect((await decisionsOf(seller))[0].appeal).toMatchObject({
      status: 'overturned',
      answer: 'Our mistake',
    });
  });

  test('an overturned rejection goes live, an upheld one does not, and only its owner can appeal', async () => {
    const [seller, stranger] = await neighbors('Sam', 'Stu');
    for (const [outcome, status] of [
      ['overturn', 'active'],
      ['uphold', 'rejected'],
    ]) {
      const eggs = await seller.post(EGGS);
      const rejection = await decideOn(dana, eggs, 'reject');
      expect((await appeal(stranger, rejection)).status).toBe(404);
      await appeal(seller, rejection);
      expect((await decideOn(eli, eggs, outcome)).status).toBe('closed');
      expect(await statusFor(seller, eggs)).toBe(status);
    }
  });
});

describe('account deletion', () => {
  const tracesOf = async (...marks) => {
    const tables = ['cases', 'case_log', 'decisions', 'reports', 'evidence', 'notices', 'idempotency_keys'];
    const dumps = tables.map((table) => town.db.execute(sql`select * from ${sql.identifier(table)}`));
    const rows = (await Promise.all(dumps)).flatMap((dump) => dump.rows);
    return rows.filter((row) => marks.some((mark) => JSON.stringify(row).includes(mark)));
  };
  const note = (file, text) =>
    dana.call(api.addCaseNote, { ...byId(file), body: { text }, key: crypto.randomUUID() });

  test('cases about the leaver close, and keep nothing of theirs', async () => {
    const [seller, buyer] = await neighbors('Zebulon', 'Bea');
    const listing = await seller.post({ title: 'Quince xylophone' });
    const claim = await buyer.call(api.createClaim, { ...byId(listing), body: { message: 'Yes' } });
    await seller.call(api.approveClaim, byId(claim));
    await report(buyer, 'listing', listing, 'unsafe_food', { text: 'Zebulon did it' });
    await report(buyer, 'user', seller);
    const removal = await decideOn(dana, listing, 'remove', { warnBuyers: true, reason: 'No xylophone' });
    await appeal(seller, removal);
    await note(removal, 'Zebulon again');
    await note(await caseOn(dana, (await reportedListing()).listing), `Same as ${seller.email}`);

    await seller.call(api.deleteMe);
    expect(await dana.call(api.getCase, byId(removal))).toMatchObject({
      status: 'closed',
      evidence: [],
      owner: null,
    });
    expect((await buyer.call(api.listOwnReports)).items.map(({ status }) => status)).not.toContain('open');
    expect(await tracesOf('Zebulon', 'xylophone', seller.id, seller.email, seller.marketId)).toEqual([]);
  });

  test("a leaver's reports go, with the notes that quote them and no others", async () => {
    const { listing } = await reportedListing();
    const [leaver] = await neighbors('Yolanda');
    await report(leaver, 'listing', listing, 'threat', { text: 'he waved a big rusty rake at me' });
    const file = await caseOn(dana, listing);
    for (const text of ['Called Yolanda', 'Mentions a big rusty rake', 'Second report this month'])
      await note(file, text);
    await leaver.call(api.deleteMe);
    expect(await caseOn(dana, listing)).toMatchObject({
      reporterCount: 1,
      urgent: false,
      notes: [{ text: 'Second report this month' }],
    });
    expect(await tracesOf('Yolanda', 'rusty', leaver.id)).toEqual([]);
  });

  test("a removed moderator's steps keep their author, and their lease ends", async () => {
    const { listing } = await reportedListing();
    const leaver = await town.moderator('Gus');
    const file = await caseOn(leaver, listing);
    await leaver.call(api.leaseCase, byId(file));
    await leaver.call(api.deleteMe);
    expect((await dana.call(api.listCaseLog, byId(file))).items[1]).toMatchObject({
      kind: 'leased',
      authorName: 'Gus',
    });
    expect((await decideOn(dana, listing, 'dismiss')).status).toBe('closed');
  });
});

describe('after all of that', () => {
  test('the database refuses to change the log', async () => {
    const changes = [sql`update case_log set text = ''`, sql`delete from case_log`, sql`truncate case_log`];
    for (const change of changes)
      await expect(town.db.execute(change)).rejects.toMatchObject({
        cause: { message: 'The staff log is append-only' },
      });
  });

  test("folding each case's log gives its stored state", async () => {
    for (const row of await town.db.select().from(cases)) {
      const log = await town.db.select().from(caseLog).where(eq(caseLog.caseId, row.id)).orderBy(caseLog.seq);
      const fold = (state, { event, createdAt }) => afterEvent(state, event, createdAt);
      expect(row).toMatchObject(log.reduce(fold, blankCase(log[0].createdAt)));
    }
  });

  test('the counts match the lists', async () => {
    const { counts, aging } = await dana.call(api.countCases);
    for (const [filter, count] of Object.entries({ ...counts, aging }))
      expect(await wholeQueue(dana, filter)).toHaveLength(count);
  });
});
