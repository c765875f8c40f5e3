import type { Feature } from '../../platform/feature';
import { routes } from './routes';
import { forgetExpiredTokens } from './sessions';

export const accountsFeature: Feature = { routes, sweeps: [forgetExpiredTokens] };

export { hashPassword, makeResetLink, userByEmail } from './passwords';
export { createAccount, locationOf, originOf, userById } from './profile';
export { authenticate, endSessions, isSuspended, startSession } from './sessions';
export {
  accountCreated,
  accountLeaving,
  accountSuspended,
  blockWouldEnd,
  userBlocked,
  type User,
} from './signals';
export { blocks, users } from './tables';
export {
  holdAccounts,
  inGoodStanding,
  nameSeenBy,
  notBlocked,
  personVisible,
  requireReachable,
} from './visibility';
