import type { Feature } from '../../platform/feature';

export const growLogsFeature: Feature = {};
