import type { Feature } from '../../platform/feature';

export const updatesFeature: Feature = {};

export { sendNotice, type Notice } from './notices';
