import type { Feature } from '../../platform/feature';
import { listeners } from './listeners';
import { routes } from './routes';

export const claimsFeature: Feature = { routes, listeners };

export { isHeldBack } from './new-accounts';
export { approvedClaimants, claimSeenBy, latestClaimsFrom, type ClaimRow } from './reading';
export { claimApproved } from './steps';
