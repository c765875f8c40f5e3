import type { Feature } from '../../platform/feature';

export const plannerFeature: Feature = {};
