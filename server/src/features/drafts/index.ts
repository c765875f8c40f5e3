import type { Feature } from '../../platform/feature';
import type { Services } from '../../platform/work';
import { recognizer } from './recognition/recognizer';
import { routes } from './routes';
import { forgetClosedDrafts, holdDraftPhotos } from './store';

export const draftsFeature: Feature = {
  routes,
  listeners: [holdDraftPhotos],
  sweeps: [forgetClosedDrafts],
  start: (work) => recognizer.of(work).start(),
};

export const draftingStatus = (services: Services) => recognizer.of(services).status();

export type { CatalogueItem } from './catalogue';
export { familyOf, goods } from './goods';
export { readPictures, savePictures } from './from-pictures';
export type { Price } from './price-rules';
export { nearbyPrice, priceAdvice } from './prices';
export { fetchDraftingModels } from './recognition/model-keeper';
