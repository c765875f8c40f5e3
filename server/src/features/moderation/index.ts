import type { Feature } from '../../platform/feature';
import { listeners } from './listeners';
import { routes } from './routes';
import { staffMailSweeps } from './staff-mail';

export const moderationFeature: Feature = { routes, listeners, sweeps: staffMailSweeps };

export { fileReport, ownReport, ownReports, type NewReport } from './reports';
export { listingEvidence, marketEvidence, threadAsItStands } from './snapshots';
