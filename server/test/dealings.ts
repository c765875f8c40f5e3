import { api } from '@market/contract';

/** A refusal's status and code, or just the status of a success. */
export async function outcomeOf(person, endpoint, input?) {
  const { status, body } = await person.attempt(endpoint, input);
  return status < 400 ? status : `${status} ${body.error.code}`;
}

export const itemsOf = async (person, endpoint, input?) => (await person.call(endpoint, input)).items;

export const ask = (buyer, listing, message = 'May I have these?') =>
  buyer.call(api.createClaim, { params: { id: listing.id }, body: { message } });

export const block = (blocker, blocked) => blocker.call(api.blockUser, { params: { userId: blocked.id } });
export const unblock = (blocker, blocked) => blocker.call(api.unblockUser, { params: { userId: blocked.id } });

/** Has `buyer` claim a new listing of `seller`'s, who approves. */
export async function startChat(seller, buyer, fields = {}) {
  const listing = await seller.post(fields);
  const claim = await ask(buyer, listing);
  const { threadId } = await seller.call(api.approveClaim, { params: { id: claim.id } });
  const params = { id: threadId };
  return {
    listing,
    claim,
    threadId,
    params,
    say: (person, text, more = {}) => person.call(api.postMessage, { params, body: { text, ...more } }),
    textsSeenBy: async (person, query = {}) =>
      (await itemsOf(person, api.listMessages, { params, query })).map(({ text }) => text),
  };
}

/** Suspends through a real case, for a day unless told otherwise. Returns the decided case. */
export async function suspend(moderator, reporter, person, more = { suspendDays: 1 }) {
  await reporter.call(api.createReport, { body: { targetType: 'user', targetId: person.id, reason: 'spam' } });
  return decideOn(moderator, 'user', person.id, { outcome: 'suspend', reason: 'Spam', ...more });
}
