import type { Feature } from '../../platform/feature';

export const draftsFeature: Feature = {};
