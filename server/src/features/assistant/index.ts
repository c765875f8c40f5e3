import type { Feature } from '../../platform/feature';

export const assistantFeature: Feature = {};
