export { createScreenshotReader, ReaderBusy, type ScreenshotReader } from './reader';
export type { Product } from './screenshot.worker';
