import { randomUUID } from 'node:crypto';
import { api } from '@market/contract';
import { describe, expect, test } from 'vitest';
import {
  ask,
  block,
  decideOn,
  itemsOf,
  outcomeOf,
  reportOn,
  startChat,
  unblock,
} from '../../../test/dealings';
import { asDelivery, offerDelivery, placeOrder } from '../../../test/orders';
import { useTestApp } from '../../../test/test-app';
import { postMessage } from '../messages';

const town = useTestApp();

const pair = () => Promise.all([town.signUp({ name: 'Sam' }), town.signUp({ name: 'Bea' })]);
const rename = (person, displayName) => person.call(api.updateMe, { body: { displayName } });
const seesListing = async (person, { id, marketId }) =>
  (await person.browse({ marketId })).some((shown) => shown.id === id);
const copyOf = async (person, { id }) =>
  (await person.call(api.getReportCopy, { params: { id } })).toString();
const tryReport = (person, targetType, targetId) =>
  outcomeOf(person, api.createReport, { body: { targetType, targetId, reason: 'scam' } });

/** Staff's view of the case on this target. */
async function caseOn(moderator, targetId, cursor?) {
  const { items, nextCursor } = await moderator.call(api.listCases, { query: { cursor } });
  const open = items.find((item) => item.targetId === targetId);
  return open
    ? moderator.call(api.getCase, { params: { id: open.id } })
    : nextCursor && caseOn(moderator, targetId, nextCursor);
}

async function chatWithWhereabouts(seller, buyer) {
  const chat = await startChat(seller, buyer);
  await seller.call(api.updateSpot, {
    params: { id: chat.listing.pickupSpotId },
    body: { directions: '12 Elm St' },
  });
  await seller.call(api.sendDirections, chat);
  await town.inTransaction((work) =>
    postMessage(work, { threadId: chat.threadId, senderId: buyer.id, kind: 'address', text: '9 Oak Ave' }),
  );
  return chat;
}

describe('a block', () => {
  test('says what it will end, then ends follows, requests and threads both ways', async () => {
    const [sam, bea] = await pair();
    const { params, say } = await startChat(sam, bea, { title: 'Kale' });
    await say(bea, 'Hello?');
    const theirs = await ask(bea, await sam.post({ title: 'Leeks' }));
    const mine = await ask(sam, await bea.post({ title: 'Peas' }));
    await sam.call(api.followMarket, { params: { id: bea.marketId } });
    await bea.call(api.followMarket, { params: { id: sam.marketId } });

    expect((await sam.call(api.previewBlock, { params: { userId: bea.id } })).ends).toEqual(
      expect.arrayContaining([
        'Your conversation about Kale',
        'Their request for Leeks',
        'Your request for Peas',
      ]),
    );
    await block(sam, bea);
    expect(await itemsOf(bea, api.listSentClaims)).toContainEqual({ ...theirs, status: 'declined' });
    expect(await itemsOf(sam, api.listSentClaims)).toEqual([{ ...mine, status: 'withdrawn' }]);
    for (const person of [sam, bea]) {
      expect(await outcomeOf(person, api.postMessage, { params, body: { text: 'Hi' } })).toBe(
        '403 conversation_ended',
      );
      expect(await person.call(api.getOwnMarket)).toMatchObject({ followerCount: 0 });
      expect(await person.call(api.countUnreadMessages)).toEqual({ unreadCount: 0 });
      expect(await itemsOf(person, api.listUpdates)).toEqual([]);
    }
  });

  test('is silent, and holds on a socket that is already open', async () => {
    const [sam, bea] = await pair();
    const { threadId } = await startChat(sam, bea);
    const [sams, beas] = await Promise.all([sam.connect(), bea.connect()]);
    await block(sam, bea);
    const answer = await beas.emitWithAck('message.send', { threadId, text: 'Still there?' });
    await sams.emitWithAck('thread.read', { threadId });

    expect(answer.error.message).toBe('This conversation has ended.');
    expect(beas.heard).toEqual([['thread.updated', { id: threadId }]]);
    expect(sams.heard.map(([name]) => name)).toContain('visibility.changed');
    expect(sams.heard.map(([name]) => name)).not.toContain('message.new');
    expect(await bea.call(api.getMe)).toMatchObject({ blockedIds: [] });
    expect(await itemsOf(bea, api.listBlocks)).toEqual([]);
    [sams, beas].forEach((socket) => socket.close());
  });

  test('takes directions and addresses from the other side’s view, for good', async () => {
    const [seller, buyer] = await pair();
    const { textsSeenBy } = await chatWithWhereabouts(seller, buyer);
    expect(await textsSeenBy(buyer)).toEqual(['12 Elm St', '9 Oak Ave']);
    await block(buyer, seller);
    await unblock(buyer, seller);
    expect(await textsSeenBy(buyer)).toEqual(['', '9 Oak Ave']);
    expect(await textsSeenBy(seller)).toEqual(['12 Elm St', '']);
    expect(await itemsOf(seller, api.listThreads)).toMatchObject([
      { lastMessage: { text: '', withheld: true } },
    ]);
  });

  test('lets no new name cross, even by blocking back', async () => {
    const [sam, bea] = await pair();
    const { claim, threadId } = await startChat(sam, bea);
    await block(sam, bea);
    await rename(sam, 'Newname');
    await rename(bea, 'Insult');
    await block(bea, sam);
    const seenBy = async (person) =>
      JSON.stringify([
        await person.call(api.listBlocks),
        (await itemsOf(person, api.listThreads))[0].other,
        (await person.call(api.getClaim, { params: { id: claim.id } }))[
          person === sam ? 'requester' : 'owner'
        ],
        (await reportOn(person, 'thread', threadId)).title,
        (await reportOn(person, 'claim', claim.id)).title,
      ]);
    expect((await seenBy(sam)).match(/Bea|Insult/g)).toEqual(Array(5).fill('Bea'));
    expect((await seenBy(bea)).match(/Sam|Newname/g)).toEqual(Array(5).fill('Sam'));
  });

  test('is lifted only by its maker, which restores visibility and nothing else', async () => {
    const [sam, bea] = await pair();
    const { listing, params } = await startChat(sam, bea);
    await bea.call(api.followMarket, { params: { id: sam.marketId } });
    await block(sam, bea);
    await block(sam, bea);
    await unblock(bea, sam);
    expect(await seesListing(bea, listing)).toBe(false);
    expect(await itemsOf(sam, api.listBlocks)).toMatchObject([{ id: bea.id, displayName: 'Bea' }]);

    await unblock(sam, bea);
    expect(await seesListing(bea, listing)).toBe(true);
    expect(await bea.call(api.getThread, { params })).toMatchObject({ frozen: true });
    expect(await bea.call(api.getMarket, { params: { id: sam.marketId } })).toMatchObject({
      following: false,
    });
  });

  test('is refused for yourself, a moderator and nobody', async () => {
    const sam = await town.signUp();
    const tryBlock = (userId) => outcomeOf(sam, api.blockUser, { params: { userId } });
    expect(await tryBlock(sam.id)).toBe('409 own_account');
    expect(await tryBlock((await town.moderator()).id)).toBe('404 not_found');
    expect(await tryBlock(randomUUID())).toBe('404 not_found');
  });

  test('is no escape: the thread and a withdrawn request can still be read, reported and blocked', async () => {
    const [sam, pest] = await pair();
    const { threadId, say, textsSeenBy } = await startChat(sam, pest);
    await say(pest, 'A nasty message');
    const claim = await ask(pest, await sam.post(), 'A nasty request');
    await block(pest, sam);

    expect(await textsSeenBy(sam)).toEqual(['A nasty message']);
    expect(await itemsOf(sam, api.listIncomingClaims, { query: { tray: 'past' } })).toContainEqual(
      expect.objectContaining({ status: 'withdrawn', message: 'A nasty request' }),
    );
    expect(await copyOf(sam, await reportOn(sam, 'thread', threadId))).toContain('A nasty message');
    expect(await copyOf(sam, await reportOn(sam, 'claim', claim.id))).toContain('A nasty request');
    await block(sam, pest);
    await unblock(pest, sam);
    expect(await pest.browse({ marketId: sam.marketId })).toEqual([]);
  });
});

describe('a report', () => {
  test('freezes a listing’s words and photos against edits, deletion and the sweep', async () => {
    const [seller, reporter] = await pair();
    const listing = await seller.post({ description: 'Wire me $50', photos: [await seller.upload()] });
    const params = { id: listing.id };
    const report = await reportOn(reporter, 'listing', listing.id, { reason: 'scam' });
    expect(report).toMatchObject({ status: 'open', targetType: 'listing', title: 'Tomatoes' });
    await seller.call(api.updateListing, { params, body: { description: 'Lovely', photos: [] } });
    await seller.call(api.deleteListing, { params });
    town.advance({ days: 20 });
    await town.sweep();

    expect(await copyOf(reporter, report)).toMatch(/Wire me \$50.*data:image\/jpeg;base64,\/9j\//s);
    expect(JSON.stringify((await caseOn(await town.moderator(), listing.id)).evidence)).toContain(
      'Wire me $50',
    );
  });

  test('reaches a listing for seven days after it is deleted or edited out of sight, in its last public form', async () => {
    const [seller, reporter] = await pair();
    const [deleted, edited] = [await seller.post({ title: 'Kale' }), await seller.post({ title: 'Leeks' })];
    await seller.call(api.deleteListing, { params: { id: deleted.id } });
    await seller.call(api.updateListing, {
      params: { id: edited.id },
      body: { title: 'Duck eggs', categoryId: 'eggs' },
    });
    town.advance({ days: 6 });
    expect(await reportOn(reporter, 'listing', deleted.id)).toMatchObject({ title: 'Kale' });
    expect(await reportOn(reporter, 'listing', edited.id)).toMatchObject({ title: 'Leeks' });
    town.advance({ days: 1 });
    expect(await tryReport(reporter, 'listing', deleted.id)).toBe('404 not_found');
  });

  test('is no way to read what is hidden from its sender', async () => {
    const [seller, buyer] = await pair();
    const outsider = await town.signUp();
    const { listing, claim, threadId } = await chatWithWhereabouts(seller, buyer);
    const unreviewed = await seller.post({ categoryId: 'eggs' });
    const removed = await seller.post();
    await decideOn(await town.moderator(), 'listing', removed.id, 'remove');
    await block(seller, buyer);

    for (const [person, targetType, targetId] of [
      [outsider, 'thread', threadId],
      [outsider, 'claim', claim.id],
      [outsider, 'listing', unreviewed.id],
      [outsider, 'listing', removed.id],
      [buyer, 'listing', listing.id],
      [buyer, 'market', seller.marketId],
    ]) {
      expect(await tryReport(person, targetType, targetId), targetType).toBe('404 not_found');
    }
    const copy = await copyOf(buyer, await reportOn(buyer, 'thread', threadId));
    expect(copy).toMatch(/May I have these\?.*left out of copies/s);
    expect(copy).not.toMatch(/12 Elm St|9 Oak Ave/);
  });

  test('can follow your own block, but cannot be about you', async () => {
    const [seller, buyer] = await pair();
    const listing = await seller.post();
    await block(buyer, seller);
    expect(await tryReport(buyer, 'listing', listing.id)).toBe(200);
    expect(await tryReport(buyer, 'market', seller.marketId)).toBe(200);
    expect(await tryReport(seller, 'listing', listing.id)).toBe('409 own_account');
  });

  test('counts one person once, tells the target nothing, and brings its sender the outcome', async () => {
    const [seller, reporter] = await pair();
    const moderator = await town.moderator();
    const listing = await seller.post();
    const socket = await seller.connect();
    const first = await reportOn(reporter, 'listing', listing.id);
    expect(await reportOn(reporter, 'listing', listing.id)).toEqual(first);
    await reportOn(reporter, 'listing', listing.id, { text: 'And another thing' });
    expect(await caseOn(moderator, listing.id)).toMatchObject({ reporterCount: 1 });
    expect([socket.heard, await itemsOf(seller, api.listUpdates)]).toEqual([[], []]);

    await decideOn(moderator, 'listing', listing.id, 'remove');
    expect(await itemsOf(reporter, api.listOwnReports)).toMatchObject(
      Array(2).fill({ status: 'actioned', outcome: expect.any(String) }),
    );
    const told = [socket.heard, await seller.call(api.listUpdates), await seller.call(api.listOwnDecisions)];
    expect(JSON.stringify(told)).not.toMatch(new RegExp(`Bea|${reporter.id}|another thing`));
    expect(await outcomeOf(seller, api.getReportCopy, { params: { id: first.id } })).toBe('404 not_found');
    socket.close();
  });

  test('links "someone I blocked is back" only to someone who was blocked', async () => {
    const [sam, pest] = await pair();
    const returned = await town.signUp({ name: 'Somebody New' });
    const claim = await ask(returned, await sam.post());
    const body = {
      targetType: 'claim',
      targetId: claim.id,
      reason: 'blocked_user_back',
      earlierUserId: pest.id,
    };
    expect(await outcomeOf(sam, api.createReport, { body })).toBe('422 invalid');
    await block(sam, pest);
    await sam.call(api.createReport, { body });
    expect(JSON.stringify(await caseOn(await town.moderator(), returned.id))).toContain(pest.id);
  });

  test('on an order is filed on its sender, without their address, even after they block first', async () => {
    const [seller, pest] = await pair();
    await offerDelivery(seller);
    const order = await placeOrder(pest, await seller.post(), asDelivery());
    await block(pest, seller);
    const report = await reportOn(seller, 'order', order.id);
    expect(report).toMatchObject({ targetType: 'user', targetId: pest.id });
    const copy = await copyOf(seller, report);
    expect(copy).toMatch(/1 × Tomatoes.*An order for \$7/s);
    expect(copy).not.toContain('Elm St');
  });

  test('keeps people’s words as text in its copy', async () => {
    const [seller, buyer] = await pair();
    await rename(seller, '<b>Sam</b>');
    const { threadId, say } = await startChat(seller, buyer);
    await say(seller, '<script>alert(1)</script>');
    const copy = await copyOf(buyer, await reportOn(buyer, 'thread', threadId, { text: '<img src=x>' }));
    expect(copy).toContain('&lt;script&gt;alert(1)');
    expect(copy).not.toMatch(/<(script|img|b)\b/);
  });
});
