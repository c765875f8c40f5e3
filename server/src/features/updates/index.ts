import type { Feature } from '../../platform/feature';

export const updatesFeature: Feature = {};

export { sendNotice, type Notice } from './notices';
export { unreadMessagesWanted, type DigestLine } from './digest-lines';
