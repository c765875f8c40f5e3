import type { Feature } from '../../platform/feature';
import { listeners } from './listeners';
import { routes, socketMessages } from './routes';

export const messagesFeature: Feature = { routes, socketMessages, listeners };

export { latestMessages, whereaboutsSentTo } from './reading';
export { postMessage } from './sending';
export { threads, threadSides } from './tables';
export { openThread, threadSeenBy } from './threads';
