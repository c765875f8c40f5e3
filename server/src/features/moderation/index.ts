import type { Feature } from '../../platform/feature';

export const moderationFeature: Feature = {};

export { fileReport, ownReport, ownReports, type NewReport } from './reports';
export { listingEvidence, marketEvidence, userEvidence } from './snapshots';
