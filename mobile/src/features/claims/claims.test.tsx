import { subDays } from 'date-fns';
import { newId } from '@/lib';
import {
  aListing,
  anAccount,
  fill,
  openApp,
  pageWith,
  refusal,
  screen,
  serverSends,
  tap,
  waitFor,
} from '@/testing';

const account = anAccount();
const listing = aListing({ type: 'free' });

function aClaim({ requesterId = newId(), ...changes } = {}) {
  return {
    id: newId(),
    listingId: listing.id,
    listingTitle: listing.title,
    listingType: 'free',
    requesterId,
    requester: { id: requesterId, displayName: 'Cy', joinedAt: subDays(new Date(), 2).toISOString() },
    owner: listing.owner,
    message: 'Two, please',
    status: 'pending',
    threadId: null,
    createdAt: new Date().toISOString(),
    ...changes,
  };
}

test('a refused claim keeps its message, and a sent one waits until the chat opens', async () => {
  const claim = aClaim({ requesterId: account.id });
  const createClaim = () => Promise.reject(refusal(429, 'Too many tries'));
  const app = await openApp(`/listings/${listing.id}`, { getListing: listing, createClaim }, { account });
  await tap('Claim');
  await fill('Message (optional)', 'Two, please');
  await tap('Send claim');
  await screen.findByText('Too many tries');

  Object.assign(app.handlers, { createClaim: claim, listSentClaims: pageWith(claim) });
  await tap('Send claim');
  await screen.findByText('Waiting for Ben to answer');
  expect(app.callsTo('createClaim')[1].body).toEqual({ message: 'Two, please' });

  app.handlers.listSentClaims = pageWith({ ...claim, status: 'approved', threadId: claim.id });
  await serverSends('claim.updated', {});
  await tap('Open chat');
  expect(app.pathname()).toBe(`/messages/${claim.id}`);
});

test.each([
  ['Close listing', [{ status: 'sold_out' }]],
  ['Keep it listed', []],
])('approving shows the account’s age first, and then offers "%s"', async (answer, edits) => {
  const claim = aClaim();
  const threadId = newId();
  const app = await openApp('/requests?view=received', {
    listIncomingClaims: pageWith(claim),
    approveClaim: { ...claim, status: 'approved', threadId },
    updateListing: listing,
  });
  await screen.findByText('New account, joined 2 days ago');
  await tap('Approve');
  await tap(answer);
  await waitFor(() => expect(app.pathname()).toBe(`/messages/${threadId}`));
  expect(app.callsTo('updateListing').map(({ body }) => body)).toEqual(edits);
});
