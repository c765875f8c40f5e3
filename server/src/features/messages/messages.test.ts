import { api } from '@market/contract';
import { describe, expect, test } from 'vitest';
import { ask, block, decideOn, itemsOf, outcomeOf, reverse, startChat } from '../../../test/dealings';
import { useTestApp } from '../../../test/test-app';
import { unreadMessagesWanted } from '../updates';
import { postMessage } from '.';

const town = useTestApp();

const pair = () => Promise.all([town.signUp({ name: 'Sam' }), town.signUp({ name: 'Bea' })]);
const onClaim = (claim) => ({ params: { id: claim.id } });
const statusOf = async (person, claim) => (await person.call(api.getClaim, onClaim(claim))).status;
const tray = async (seller, name) =>
  (await itemsOf(seller, api.listIncomingClaims, { query: { tray: name } })).map(({ id }) => id);
const unread = async (person) => (await person.call(api.countUnreadMessages)).unreadCount;
const noticesOf = async (person) => (await itemsOf(person, api.listUpdates)).map(({ title }) => title);

describe('a request', () => {
  test('opens one thread for both when it is approved, however often', async () => {
    const [seller, buyer] = await pair();
    const claim = await ask(buyer, await seller.post({ type: 'free' }), '  Two, please ');
    expect(claim).toMatchObject({ status: 'pending', message: 'Two, please', threadId: null });
    expect(await itemsOf(seller, api.listIncomingClaims)).toMatchObject([
      { id: claim.id, requester: { displayName: 'Bea', joinedAt: buyer.createdAt } },
    ]);
    expect(await itemsOf(buyer, api.listThreads)).toEqual([]);

    const { threadId } = await seller.call(api.approveClaim, onClaim(claim));
    expect(await seller.call(api.approveClaim, onClaim(claim))).toMatchObject({ threadId });
    for (const [person, other] of [
      [seller, 'Bea'],
      [buyer, 'Sam'],
    ]) {
      expect(await itemsOf(person, api.listThreads)).toMatchObject([
        {
          id: threadId,
          sourceType: 'claim',
          sourceId: claim.id,
          subject: 'Tomatoes',
          other: { displayName: other },
        },
      ]);
    }
    expect(await noticesOf(seller)).toEqual(['New request from Bea']);
    expect(await noticesOf(buyer)).toEqual(['Sam approved your request']);
  });

  test('is answered only by the seller, withdrawn only by its sender, and settled once', async () => {
    const [seller, buyer] = await pair();
    const claim = await ask(buyer, await seller.post());
    expect(await outcomeOf(buyer, api.approveClaim, onClaim(claim))).toBe('404 not_found');
    expect(await outcomeOf(buyer, api.declineClaim, onClaim(claim))).toBe('404 not_found');
    expect(await outcomeOf(seller, api.withdrawClaim, onClaim(claim))).toBe('404 not_found');

    await buyer.call(api.withdrawClaim, onClaim(claim));
    const late = await seller.attempt(api.approveClaim, onClaim(claim));
    expect([late.status, late.body.error.message]).toEqual([409, 'This request was already withdrawn.']);
    expect(await tray(seller, 'past')).toEqual([claim.id]);
  });

  test('waits alone, is not for your own listing, and cannot be sent over and over', async () => {
    const [seller, buyer] = await pair();
    const listing = await seller.post();
    const again = { params: { id: listing.id }, body: {} };
    expect(await outcomeOf(seller, api.createClaim, again)).toBe('409 own_listing');
    for (let round = 1; round <= 5; round++) {
      const claim = await ask(buyer, listing);
      if (round === 1) expect(await outcomeOf(buyer, api.createClaim, again)).toBe('409 already_requested');
      await seller.call(api.declineClaim, onClaim(claim));
    }
    expect(await outcomeOf(buyer, api.createClaim, again)).toBe('429 too_many');
  });

  test.each([
    [
      'sells out',
      (seller, params) => seller.call(api.updateListing, { params, body: { status: 'sold_out' } }),
    ],
    ['is deleted', (seller, params) => seller.call(api.deleteListing, { params })],
  ])('lapses when its listing %s, and both sides are told', async (_, end) => {
    const [seller, buyer] = await pair();
    const listing = await seller.post();
    const claim = await ask(buyer, listing);
    await end(seller, { id: listing.id });
    expect(await statusOf(buyer, claim)).toBe('lapsed');
    expect(await noticesOf(buyer)).toEqual(['A listing you asked about has ended']);
    expect(await noticesOf(seller)).toContain('A request lapsed when its listing ended');
  });

  test('from a new account raises no alert for a seller who holds those back', async () => {
    const [seller, settled] = await pair();
    await seller.call(api.updateRequestInbox, { body: { holdNewAccounts: true } });
    town.advance({ days: 8 });
    const listing = await seller.post();
    const held = await ask(await town.signUp(), listing);
    const shown = await ask(settled, listing);

    expect(held).not.toHaveProperty('held');
    expect([await tray(seller, 'waiting'), await tray(seller, 'held')]).toEqual([[shown.id], [held.id]]);
    expect(await noticesOf(seller)).toEqual(['New request from Bea']);
    await seller.call(api.updateRequestInbox, { body: { holdNewAccounts: false } });
    expect(await seller.call(api.getRequestInbox)).toEqual({ holdNewAccounts: false, waiting: 2, held: 0 });
  });

  test('cannot be approved once its listing has expired, sweep or no sweep', async () => {
    const [seller, buyer] = await pair();
    const listing = await seller.post();
    town.advance({ days: 15 });
    const claim = await ask(buyer, listing);
    await seller.call(api.getMe);
    town.advance({ days: 15, minutes: 1 });
    expect(await outcomeOf(seller, api.approveClaim, onClaim(claim))).toBe('409 not_on_offer');
    await town.sweep();
    expect(await statusOf(buyer, claim)).toBe('lapsed');
  });
});

describe('a thread', () => {
  test('delivers over the socket, and holds a repeated send once', async () => {
    const [seller, buyer] = await pair();
    const { threadId, say, textsSeenBy } = await startChat(seller, buyer);
    const [sending, hearing] = await Promise.all([buyer.connect(), seller.connect()]);
    const outgoing = { threadId, text: 'Hello', clientId: 'first' };
    const { reply } = await sending.emitWithAck('message.send', outgoing);
    expect(await sending.emitWithAck('message.send', outgoing)).toEqual({ reply });
    expect(await say(buyer, 'Hello', { clientId: 'first' })).toEqual(reply);
    expect(await say(seller, 'Hi', { clientId: 'first' })).toMatchObject({ seq: 2 });

    expect(await hearing.emitWithAck('thread.read', { threadId })).toEqual({ reply: { unreadCount: 0 } });
    expect(hearing.heard.filter(([name]) => name === 'message.new')).toMatchObject([
      ['message.new', { seq: 1, text: 'Hello', senderName: 'Bea' }],
      ['message.new', { seq: 2, text: 'Hi' }],
    ]);
    expect(await textsSeenBy(seller, { after: 1 })).toEqual(['Hi']);
    [sending, hearing].forEach((socket) => socket.close());
  });

  test('pages on from `after` and back from `before`, with nothing skipped or repeated', async () => {
    const [seller, buyer] = await pair();
    const { threadId, params } = await startChat(seller, buyer);
    const all = Array.from({ length: 205 }, (_, at) => at + 1);
    await town.inTransaction(async (work) => {
      for (const seq of all) await postMessage(work, { threadId, senderId: buyer.id, text: `${seq}` });
    });
    async function pages(query, cursor?) {
      const { items, nextCursor } = await seller.call(api.listMessages, {
        params,
        query: { ...query, cursor },
      });
      return [items.map(({ seq }) => seq), ...(nextCursor ? await pages(query, nextCursor) : [])];
    }
    expect(await pages({ after: 2 })).toEqual([all.slice(2, 202), all.slice(202)]);
    expect((await pages({ before: 200 })).reverse().flat()).toEqual(all.slice(0, 199));
  });

  test('counts what each side has yet to read, and never unreads', async () => {
    const [seller, buyer] = await pair();
    const { params, say } = await startChat(seller, buyer);
    const after = town.now();
    for (const text of ['One', 'Two', 'Three']) await say(buyer, text);
    expect([await unread(seller), await unread(buyer)]).toEqual([3, 0]);

    const readUpTo = async (seq) =>
      (await seller.call(api.readThread, { params, body: { seq } })).unreadCount;
    expect([await readUpTo(1), await readUpTo(0)]).toEqual([2, 2]);
    const digest = await town.inTransaction((work) =>
      unreadMessagesWanted.raise(work, { userId: seller.id, after, through: town.now() }),
    );
    expect(digest.flat()).toEqual([{ text: '2 new messages from Bea', link: `/messages/${params.id}` }]);

    expect(await readUpTo(99)).toBe(0);
    await say(buyer, 'Four');
    expect(await readUpTo(3)).toBe(1);
  });

  test('refuses a blank or overlong message, and names the cause', async () => {
    const [seller, buyer] = await pair();
    const { params } = await startChat(seller, buyer);
    const refusal = async (text) =>
      (await buyer.attempt(api.postMessage, { params, body: { text } })).body.error.message;
    expect(await refusal(' \u0000\n')).toBe('A message is required');
    expect(await refusal('a'.repeat(4001))).toBe('A message can have 4000 characters at most');
  });

  test('shows whoever pays how to pay, and sends saved directions for the spot’s owner alone', async () => {
    const [seller, buyer] = await pair();
    const handlesOf = (person) => [{ label: 'Venmo', value: `@${person.displayName}` }];
    for (const person of [seller, buyer])
      await person.call(api.updateOwnMarket, { body: { paymentHandles: handlesOf(person) } });
    const shown = ({ params }) =>
      Promise.all(
        [seller, buyer].map(async (person) => (await person.call(api.getThread, { params })).paymentHandles),
      );
    const sale = await startChat(seller, buyer);
    expect(await shown(sale)).toEqual([[], handlesOf(seller)]);
    expect(await shown(await startChat(seller, buyer, { type: 'wanted' }))).toEqual([handlesOf(buyer), []]);

    expect(await outcomeOf(seller, api.sendDirections, sale)).toBe('409 no_directions');
    await seller.call(api.updateSpot, {
      params: { id: sale.listing.pickupSpotId },
      body: { directions: 'Blue door' },
    });
    expect(await outcomeOf(buyer, api.sendDirections, sale)).toBe('409 no_directions');
    expect(await buyer.call(api.getThread, sale)).toMatchObject({ savedDirections: null });
    await seller.call(api.sendDirections, sale);
    expect(await sale.textsSeenBy(buyer)).toEqual(['Blue door']);
  });

  test('is frozen by a suspension, and comes back with its requests when that is reversed', async () => {
    const [seller, buyer] = await pair();
    const moderator = await town.moderator();
    const { params, say } = await startChat(seller, buyer);
    await say(buyer, 'Hello');
    const claim = await ask(buyer, await seller.post());
    const state = async () => [
      await outcomeOf(seller, api.postMessage, { params, body: { text: 'Hi' } }),
      await unread(seller),
      await tray(seller, 'waiting'),
    ];

    const suspension = await decideOn(moderator, 'user', buyer.id, 'suspend');
    expect(await state()).toEqual(['403 conversation_ended', 0, []]);
    await reverse(moderator, suspension);
    expect(await state()).toEqual([200, 1, [claim.id]]);
  });

  test.each(['seller', 'buyer'])(
    'keeps only the other side’s words when the %s deletes their account',
    async (role) => {
      const [seller, buyer] = await pair();
      const [leaver, stayer] = role === 'seller' ? [seller, buyer] : [buyer, seller];
      const { params, say, textsSeenBy } = await startChat(seller, buyer);
      await say(stayer, 'Mine');
      await say(leaver, 'Theirs');
      await ask(buyer, await seller.post());
      await leaver.call(api.deleteMe);

      expect(await textsSeenBy(stayer)).toEqual(['Mine']);
      expect(await stayer.call(api.getThread, { params })).toMatchObject({
        other: { id: null, displayName: 'Deleted user' },
        participantIds: [stayer.id],
        frozen: true,
        unreadCount: 0,
        lastMessage: { text: 'Mine' },
        ...(role === 'seller'
          ? { subject: '', opening: { senderId: buyer.id } }
          : { subject: 'Tomatoes', opening: null }),
      });
      expect(await noticesOf(stayer)).toEqual(['A request was canceled']);
      expect(await outcomeOf(stayer, api.postMessage, { params, body: { text: 'Hi' } })).toBe(
        '403 conversation_ended',
      );
    },
  );

  test('confirms a message that was sent just before a block, when its sender retries', async () => {
    const [seller, buyer] = await pair();
    const { say } = await startChat(seller, buyer);
    const sent = await say(buyer, 'Hello', { clientId: 'once' });
    await block(seller, buyer);
    expect(await say(buyer, 'Hello', { clientId: 'once' })).toEqual(sent);
  });
});
