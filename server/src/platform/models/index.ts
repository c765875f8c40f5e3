export { FairQueue, QueueFull, TookTooLong } from './fair-queue';
export { fetchPinned, huggingFaceUrl, type DownloadOptions, type Pin } from './pinned-download';
export { ensureNetwork } from './siglip/networks-on-disk';
export { openPictureModel, squashedFor, type PictureModel } from './siglip/picture-model';
export { MODEL_SIZES, RELEASES, type ModelSize } from './siglip/releases';
export { dot, normalized, packVector, unpackVector } from './vectors';
