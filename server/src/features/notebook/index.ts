import type { Feature } from '../../platform/feature';

export const notebookFeature: Feature = {};
