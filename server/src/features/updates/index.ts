import type { Feature } from '../../platform/feature';
import { mailDigests } from './digests';
import { forgetOldNotices, hideNoticesOfSuspended, noticeSource } from './notices';
import { routes } from './routes';
import { providesUpdates } from './sources';

export const updatesFeature: Feature = {
  routes,
  listeners: [providesUpdates(noticeSource), hideNoticesOfSuspended],
  sweeps: [mailDigests, forgetOldNotices],
};

export { unreadMessagesWanted, type DigestLine } from './digest-lines';
export { refreshInboxes } from './inbox';
export { sendNotice, type Notice } from './notices';
export { inQueryRange, providesUpdates, type UpdateSource } from './sources';
export { notices } from './tables';
