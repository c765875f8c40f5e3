import type { Feature } from '../../platform/feature';
import { accountCreated } from '../accounts';
import { routes } from './routes';
import { markets } from './tables';

export const marketsFeature: Feature = {
  routes,
  listeners: [
    accountCreated.on(
      ({ db }, { id, marketId }) => marketId && db.insert(markets).values({ id: marketId, ownerId: id }),
    ),
  ],
};

export { chooseSpot, spotMoved, spotRemoving, spotsOf, type Spot } from './spots';
export { markets, spots } from './tables';
export { marketName, marketOpen } from './visibility';
