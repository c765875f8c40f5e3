import { api, type OwnMarket } from '@market/contract';
import { setCached, useApiMutation } from '@/api';
import { LISTING_READS } from '@/features/listings';

/** The reads that a seller's change to their Market makes stale. */
export const MARKET_READS = [...LISTING_READS, api.getDrop];

export const useMarketEdit = () =>
  useApiMutation(api.updateOwnMarket, {
    invalidates: MARKET_READS,
    onSuccess: (market: OwnMarket) => setCached(api.getOwnMarket, {}, market),
  });
