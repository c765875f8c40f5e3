import type { Feature } from '../../platform/feature';
import { routes } from './routes';

export const dropsFeature: Feature = { routes };

export { dropAhead, dropOnOffer, dropsOf, dropStatus, presentDrops, type ShownDrop } from './present';
export { dropChanged } from './scheduling';
export { drops, type DropRow } from './tables';
