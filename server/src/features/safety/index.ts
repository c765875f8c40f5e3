import type { Feature } from '../../platform/feature';

export const safetyFeature: Feature = {};
