import { api } from '@market/contract';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { reverse } from '../../../test/dealings';
import { byId, caseOn, decideOn, EGGS, report } from '../../../test/staff';
import { decisionsOf, edit, statusFor, useStaffedTown } from '../../../test/staffed-town';

const { town, dana, eli, neighbors, reportedListing } = useStaffedTown();

const appeal = (owner, { decisionId }) =>
  owner.attempt(api.appealDecision, { params: { id: decisionId }, body: { text: 'Please look again' } });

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

test('the database refuses every other change to the log', async () => {
  const changes = [sql`update case_log set text = ''`, sql`delete from case_log`, sql`truncate case_log`];
  for (const change of changes)
    await expect(town.db.execute(change)).rejects.toMatchObject({
      cause: { message: 'The staff log is append-only' },
    });
});
