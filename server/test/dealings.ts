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
export const unblock = (blocker, blocked) =>
  blocker.call(api.unblockUser, { params: { userId: blocked.id } });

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

export const reportOn = (reporter, targetType, targetId, more = {}) =>
  reporter.call(api.createReport, { body: { targetType, targetId, reason: 'harassment', ...more } });

/** Opens the target's case if none is open, and decides it. */
export async function decideOn(moderator, targetType, targetId, outcome, more = {}) {
  const { id, version } = await moderator.call(api.openCase, { body: { targetType, targetId } });
  return moderator.call(api.decideCase, {
    params: { id },
    body: { version, outcome, reason: 'Against the rules', ...more },
  });
}

export const reverse = (moderator, { decisionId }) =>
  moderator.call(api.reverseDecision, { params: { id: decisionId }, body: { reason: 'A mistake' } });
