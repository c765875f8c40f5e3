import type { Feature } from '../../platform/feature';
import { routes } from './routes';

export const basketsFeature: Feature = { routes };

export { basketsOf, type ShownBasket } from './present';
export { baskets } from './tables';
