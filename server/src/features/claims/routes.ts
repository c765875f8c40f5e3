import { api } from '@market/contract';
import { route } from '../../platform/http/route';
import { setHoldNewAccounts } from './new-accounts';
import { claimSeenBy, incomingClaims, requestInbox, sentClaims } from './reading';
import { approveClaim, declineClaim, sendClaim, withdrawClaim } from './steps';

export const routes = [
  route(api.createClaim, (work, { user, params, body }) => sendClaim(work, user, params.id, body.message)),
  route(api.listSentClaims, (work, { user, query }) => sentClaims(work, user.id, query)),
  route(api.listIncomingClaims, (work, { user, query }) => incomingClaims(work, user.id, query)),
  route(api.getRequestInbox, (work, { user }) => requestInbox(work, user.id)),
  route(api.updateRequestInbox, (work, { user, body }) =>
    setHoldNewAccounts(work, user.id, body.holdNewAccounts),
  ),
  route(api.getClaim, (work, { user, params }) => claimSeenBy(work, user.id, params.id)),
  route(api.approveClaim, (work, { user, params }) => approveClaim(work, user, params.id)),
  route(api.declineClaim, (work, { user, params }) => declineClaim(work, user, params.id)),
  route(api.withdrawClaim, (work, { user, params }) => withdrawClaim(work, user, params.id)),
];
