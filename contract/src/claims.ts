import { z } from 'zod';
import { Neighbor } from './accounts';
import { endpoint, pageOf } from './endpoint';
import { Id, IdParam, Instant, PageQuery, typedText } from './fields';
import { LISTING_TYPES } from './listings';

export const CLAIM_STATUSES = ['pending', 'approved', 'declined', 'withdrawn', 'lapsed'] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export const CLAIM_LIMITS = { newAccountDays: 7, perListingPerDay: 5 } as const;

export const ClaimRequest = z.object({
  id: Id,
  listingId: Id,
  /** The title and type as they were when the request was sent. */
  listingTitle: z.string(),
  listingType: z.enum(LISTING_TYPES),
  requesterId: Id,
  requester: Neighbor.extend({ joinedAt: Instant }),
  owner: Neighbor,
  message: z.string(),
  status: z.enum(CLAIM_STATUSES),
  threadId: Id.nullable(),
  createdAt: Instant,
});
export type ClaimRequest = z.infer<typeof ClaimRequest>;

/** `held` holds waiting requests from new accounts, for a seller who asked for that. */
export const CLAIM_TRAYS = ['waiting', 'held', 'past'] as const;
export type ClaimTray = (typeof CLAIM_TRAYS)[number];

const RequestSettings = z.object({ holdNewAccounts: z.boolean() });
const onClaim = { method: 'POST', access: 'neighbor', params: IdParam, reply: ClaimRequest } as const;

export const claimsApi = {
  createClaim: endpoint({
    ...onClaim,
    path: '/listings/:id/claims',
    summary: 'Ask for a listing, or make an offer on it',
    rate: 'outreach',
    body: z.object({ message: typedText('The message', 1000).default('') }),
  }),
  listSentClaims: endpoint({
    method: 'GET',
    path: '/claims',
    summary: 'List the requests that you sent, newest first',
    access: 'neighbor',
    query: PageQuery.extend({ listingId: Id.optional() }),
    reply: pageOf(ClaimRequest),
  }),
  listIncomingClaims: endpoint({
    method: 'GET',
    path: '/me/market/claims',
    summary: 'List the requests for your listings, newest first',
    access: 'neighbor',
    query: PageQuery.extend({ tray: z.enum(CLAIM_TRAYS).default('waiting') }),
    reply: pageOf(ClaimRequest),
  }),
  getRequestInbox: endpoint({
    method: 'GET',
    path: '/me/market/requests',
    summary: 'Count your waiting requests, and read whether those from new accounts are held back',
    access: 'neighbor',
    reply: RequestSettings.extend({ waiting: z.int(), held: z.int() }),
  }),
  updateRequestInbox: endpoint({
    method: 'PATCH',
    path: '/me/market/requests',
    summary: 'Hold back requests from new accounts, or stop doing so',
    access: 'neighbor',
    body: RequestSettings,
    reply: RequestSettings,
  }),
  getClaim: endpoint({ ...onClaim, method: 'GET', path: '/claims/:id', summary: 'Read a request' }),
  approveClaim: endpoint({
    ...onClaim,
    path: '/claims/:id/approve',
    summary: 'Approve a request, which opens a conversation',
  }),
  declineClaim: endpoint({ ...onClaim, path: '/claims/:id/decline', summary: 'Decline a request' }),
  withdrawClaim: endpoint({ ...onClaim, path: '/claims/:id/withdraw', summary: 'Withdraw your request' }),
};

export interface ClaimEvents {
  'claim.updated': { id: string; status: ClaimStatus; threadId: string | null };
}
