import { sql, type SQL } from 'drizzle-orm';
import type { Feature } from '../../platform/feature';
import { accountCreated } from '../accounts';
import { media, usesMedia } from '../media';
import { routes } from './routes';
import { markets } from './tables';
import { marketShows } from './visibility';

const inAnyWords = (key: SQL) =>
  sql`exists (select from ${markets}
    where ${markets.ownerId} = (select cover.owner_id from ${media} cover where cover.key = ${key})
      and ${key}::text in (${markets.coverKey}::text, ${markets.heldWords} ->> 'coverKey', ${markets.removedWords} ->> 'coverKey'))`;

export const marketsFeature: Feature = {
  routes,
  listeners: [
    accountCreated.on(
      ({ db }, { id, marketId }) => marketId && db.insert(markets).values({ id: marketId, ownerId: id }),
    ),
    usesMedia({
      holds: inAnyWords,
      shows: (key, viewer, { now }) =>
        viewer.role === 'moderator'
          ? inAnyWords(key)
          : sql`exists (select from ${markets} where ${markets.coverKey} = ${key} and ${marketShows(viewer, now)})`,
    }),
  ],
};

export { editMarket, marketReopened } from './edit-market';
export { refuseFlagged } from './flagged';
export { lockMarket, type MarketRow } from './market-row';
export { chooseSpot, spotMoved, spotRemoving, spotsOf, type Spot } from './spots';
export { markets, spots, type MarketWords } from './tables';
export { marketName, marketOpen, marketShows, visibleMarket } from './visibility';
export {
  approveMarketWords,
  marketWordsChanged,
  rejectMarketWords,
  removeMarketWords,
  restoreMarketWords,
  reviewOf,
} from './words';
