import { api } from '@market/contract';
import { describe, expect, it } from 'vitest';
import { milesNorth } from '../../../test/client';
import { fixedDrafts } from '../../../test/fixed-drafts';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp({ standIns: [fixedDrafts] });

const say = (person, text, more = {}) => person.call(api.askAssistant, { body: { text, ...more } });
const confirm = (person, { id }) => person.attempt(api.confirmAction, { params: { id } });
const reread = (person, { id }) => person.call(api.getListing, { params: { id } });

async function sellerOf(fields) {
  const seller = await town.signUp();
  return [seller, await seller.post({ title: 'Cucumbers', priceCents: 200, ...fields })];
}

describe('a proposed action', () => {
  it('changes nothing until Confirm, and nothing after Cancel', async () => {
    const [seller, listing] = await sellerOf();
    const first = await say(seller, 'mark my cucumbers sold out');
    expect(first).toMatchObject({ drafts: [], action: { summary: 'Mark Cucumbers sold out' } });
    await say(seller, 'yes');
    await seller.call(api.cancelAction, { params: first.action });
    expect((await confirm(seller, first.action)).status).toBe(409);
    expect(await reread(seller, listing)).toEqual(listing);

    await confirm(seller, (await say(seller, 'cukes r gone')).action);
    expect((await reread(seller, listing)).status).toBe('sold_out');
  });

  it('runs once, however many taps arrive together', async () => {
    const [seller, listing] = await sellerOf({ quantity: 4 });
    const { action } = await say(seller, 'picked 5 more lbs of cucumbers');
    const replies = await Promise.all([1, 2, 3].map(() => confirm(seller, action)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await reread(seller, listing)).quantity).toBe(9);
  });

  it('belongs to its user, and reaches only their listings', async () => {
    const [seller, listing] = await sellerOf();
    const other = await town.signUp();
    const { action } = await say(seller, 'cucumbers are sold out');
    expect((await confirm(other, action)).status).toBe(404);
    expect((await other.attempt(api.cancelAction, { params: action })).status).toBe(404);
    expect((await say(other, 'cucumbers are sold out')).action).toBeUndefined();

    const { pending } = await say(seller, 'mark it sold out');
    expect((await say(other, 'Cucumbers', { pending, listingId: listing.id })).action).toBeUndefined();
  });

  it('is refused whole when one of its listings has changed since', async () => {
    const [seller, cucumbers] = await sellerOf();
    const kale = await seller.post({ title: 'Kale' });
    const { action } = await say(seller, 'the cucumbers and kale are sold out');
    await seller.call(api.updateListing, { params: kale, body: { priceCents: 500 } });
    expect((await confirm(seller, action)).body.error.message).toMatch(/^Kale has changed/);
    expect((await reread(seller, cucumbers)).status).toBe('active');
  });

  it('waits for a choice when two listings match', async () => {
    const [seller] = await sellerOf();
    const second = await seller.post({ title: 'Cucumbers', priceCents: 300 });
    const { action, choices, pending } = await say(seller, 'drop the cucumbers to $1.50');
    expect(action).toBeUndefined();
    expect(choices.map(({ label }) => label)).toEqual([
      'Cucumbers · $3 / lb · active',
      'Cucumbers · $2 / lb · active',
    ]);

    await confirm(seller, (await say(seller, choices[0].label, { pending, listingId: second.id })).action);
    expect((await reread(seller, second)).priceCents).toBe(150);
  });

  it('lapses after a day', async () => {
    const [seller] = await sellerOf();
    const { action } = await say(seller, 'cucumbers are sold out');
    town.advance({ hours: 25 });
    expect((await confirm(seller, action)).status).toBe(404);
  });
});

it('drafts from a picture, and publishes nothing', async () => {
  const seller = await town.signUp();
  const { drafts, action } = await say(seller, 'sell these', { photoKeys: [await seller.upload()] });
  expect([drafts, action]).toMatchObject([[{ status: 'open' }], undefined]);
  expect((await seller.call(api.listOwnListings)).items).toEqual([]);
});

it("refuses to draft from another user's picture", async () => {
  const [seller, other] = [await town.signUp(), await town.signUp()];
  const { status } = await seller.attempt(api.askAssistant, { body: { photoKeys: [await other.upload()] } });
  expect([404, 422]).toContain(status);
});

describe('an answer', () => {
  it('lists what expires within three days, which one request renews', async () => {
    const [seller, cucumbers] = await sellerOf();
    town.advance({ days: 28 });
    await seller.post({ title: 'Kale' });
    const { text } = await say(seller, 'Which listings expire soon?');
    expect(text).toContain('Cucumbers: expires in 2 days');
    expect(text).not.toContain('Kale');

    await confirm(seller, (await say(seller, 'renew what is expiring')).action);
    expect(new Date((await reread(seller, cucumbers)).expiresAt) - town.now()).toBeGreaterThan(
      29 * 86_400_000,
    );
  });

  it('weighs nearby Wanted posts against supply and season, and leaves out the far and the blocked', async () => {
    town.setNow('2027-08-10T17:00:00Z');
    const [seller, near, far, blocked] = await Promise.all(
      [0, 3, 20, 2].map((miles, at) => town.signUp({ at: at === 2 ? { zip: '60614' } : milesNorth(miles) })),
    );
    await near.post({ type: 'wanted', title: 'Looking for okra' });
    await far.post({ type: 'wanted', title: 'Rhubarb' });
    await blocked.post({ type: 'wanted', title: 'Peaches' });
    await seller.call(api.blockUser, { params: { userId: blocked.id } });
    const { text } = await say(seller, "What's worth selling?");
    expect(text).toContain('Okra: wanted by 1, offered by nobody, in season');
    expect(text).not.toMatch(/rhubarb|peaches/i);
  });

  it("prices from neighbors' listings", async () => {
    for (const priceCents of [300, 400, 600])
      await (await town.signUp()).post({ title: 'Peaches', priceCents });
    const seller = await town.signUp();
    const { pending } = await say(seller, 'what should I charge?');
    expect((await say(seller, 'peaches', { pending })).text).toMatch(
      /about \$4 \/ lb.*3 neighbors ask \$3–6/s,
    );
  });

  it('totals the month asked about from the Notebook', async () => {
    const seller = await town.signUp();
    await seller.call(api.addLedgerEntry, { body: { kind: 'sale', amountCents: 2000, date: '2027-05-31' } });
    expect((await say(seller, 'how much did I make in May')).text).toBe(
      'May 2027: sales $20, expenses $0, net $20.',
    );
  });

  it("gives planting dates for the user's ZIP", async () => {
    const seller = await town.signUp();
    expect((await say(seller, 'when do I plant tomatos')).text).toMatch(
      /Tomatoes in Madison, WI.*Plant out: May/s,
    );
    expect((await say(seller, 'what can I plant now?')).text).toMatch(/August 2027.*spinach/s);
  });

  it('says what it can do when it does not understand', async () => {
    const seller = await town.signUp();
    expect((await say(seller, 'who won the game?', { pending: '{' })).text).toContain(
      'Mark a listing sold out',
    );
    expect((await seller.attempt(api.askAssistant, { body: { text: ' ' } })).body.error.message).toMatch(
      /Type a message/,
    );
  });
});
