import type { Feature } from '../../platform/feature';
import { routes } from './routes';
import { forgetVanishedListings, vanishingListeners } from './vanished-listings';

export const safetyFeature: Feature = {
  routes,
  listeners: vanishingListeners,
  sweeps: [forgetVanishedListings],
};
