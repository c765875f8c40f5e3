import { api } from '@market/contract';
import { expect, test } from 'vitest';
import { ask, block, itemsOf, startChat } from '../../../test/dealings';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp();
const pair = () => Promise.all([town.signUp(), town.signUp()]);
const times = (count, step) => Promise.all(Array.from({ length: count }, (_, at) => step(at)));

test('messages sent at once from both sides each get one number, and are all counted unread', async () => {
  const people = await pair();
  const { params, say } = await startChat(...people);
  await times(60, (at) => say(people[at % 2], `${at % 30}`, { clientId: `${at % 30}` }));
  const all = await itemsOf(people[0], api.listMessages, { params });
  expect(all.map(({ seq }) => seq)).toEqual(Array.from({ length: 30 }, (_, at) => at + 1));
  for (const person of people)
    expect(await person.call(api.countUnreadMessages)).toEqual({ unreadCount: 15 });
});

test('nothing that races a block is left open', () =>
  times(12, async () => {
    const [seller, buyer] = await pair();
    const { params } = await startChat(seller, buyer);
    const waiting = await ask(buyer, await seller.post());
    const another = await seller.post();
    const raced = await Promise.all([
      buyer.attempt(api.postMessage, { params, body: { text: 'Hello' } }),
      buyer.attempt(api.createClaim, { params: { id: another.id }, body: {} }),
      seller.attempt(api.approveClaim, { params: { id: waiting.id } }),
      block(buyer, seller).then(() => ({ status: 204 })),
    ]);
    expect(raced.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await itemsOf(seller, api.listIncomingClaims)).toEqual([]);
    for (const thread of await itemsOf(seller, api.listThreads))
      expect(thread).toMatchObject({ frozen: true, unreadCount: 0 });
  }));

test('a request that is approved and withdrawn at once goes one way, with a thread only if approved', () =>
  times(12, async () => {
    const [seller, buyer] = await pair();
    const params = { id: (await ask(buyer, await seller.post())).id };
    const [approval, withdrawal] = await Promise.all([
      seller.attempt(api.approveClaim, { params }),
      buyer.attempt(api.withdrawClaim, { params }),
    ]);
    expect([approval.status, withdrawal.status].sort()).toEqual([200, 409]);
    expect(await itemsOf(buyer, api.listThreads)).toHaveLength(approval.status === 200 ? 1 : 0);
  }));
