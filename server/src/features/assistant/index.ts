import type { Feature } from '../../platform/feature';
import type { Services } from '../../platform/work';
import { forgetOldActions } from './actions';
import { matcher } from './matcher';
import { routes } from './routes';

export const assistantFeature: Feature = {
  routes,
  sweeps: [forgetOldActions],
  start: (work) => matcher.of(work).start(),
};

export const assistantIsLoading = (services: Services) => matcher.of(services).isLoading();

export { fetchSentenceModel } from './understanding/sentence-model';
