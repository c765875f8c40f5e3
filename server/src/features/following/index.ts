import type { Feature } from '../../platform/feature';

export const followingFeature: Feature = {};
