import type { Feature } from '../../platform/feature';
import { EVERY_MINUTE } from '../../platform/sweeps';
import { routes } from './routes';
import { removeDueFiles } from './storage';
import { sweepUnusedUploads } from './uses';

export const mediaFeature: Feature = {
  routes,
  sweeps: [
    sweepUnusedUploads,
    { name: 'files without a record', schedule: EVERY_MINUTE, run: removeDueFiles },
  ],
};

export {
  discardMedia,
  fileNamesOf,
  keepFile,
  readStoredFile,
  removeDueFiles,
  stagePhoto,
  stagePhotoOrPdf,
  type StagedFile,
} from './storage';
export { media } from './tables';
export { requireOwnPhotos, usesMedia } from './uses';
