import type { Feature } from '../../platform/feature';

export const claimsFeature: Feature = {};
