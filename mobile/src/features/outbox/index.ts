export { OutboxRunner } from './components/OutboxRunner';
export { OutboxSummary } from './components/OutboxSummary';
export { dropKept, keepOnDevice, keptUri, useKeptUri } from './device/kept-files';
export { deviceRecords, eraseDeviceWork } from './device/records';
export { postsOf, queuePost, removePost, usePosts } from './posts';
export type { PermitAttachment, Post, PostContent } from './queue';
export { worthRetrying } from './retry-rules';
export { keepPermit, submitPost, usePostToFix, type ChosenPermit } from './submit';
export { callerFor, startWorker, type WorkerState } from './worker';
