import { api, type Listing } from '@market/contract';
import { useApiPages, useApiQuery } from '@/api';
import { blockingProblem } from '@/ui';
import { basketOffer, holdsAll, listingOffer, type Offer } from './offers';

/** What the sheet was opened from. */
export interface OrderSource {
  marketId: string;
  listing?: Listing;
  dropId?: string;
  basketId?: string;
}

/** What a Market has for sale, with what the sheet was opened from first. A Drop offers only its own items. */
export function useOffers({ marketId, listing, dropId, basketId }: OrderSource) {
  const params = { id: marketId };
  const fresh = { staleTime: 0 };
  const market = useApiQuery(api.getMarket, { params }, fresh);
  const baskets = useApiQuery(api.listMarketBaskets, { params }, fresh);
  const drops = useApiQuery(api.listMarketDrops, { params }, fresh);
  const shelf = useApiPages(api.listMarketListings, { params, query: { shelf: 'active' } }, fresh);
  const reads = [market, baskets, drops, shelf];

  const allDrops = drops.data?.items ?? [];
  const drop = allDrops.find(({ id }) => id === dropId);
  const opened = listing && !shelf.items.some(({ id }) => id === listing.id) ? [listing] : [];
  const listings = dropId ? (drop?.listings ?? []) : [...opened, ...shelf.items];
  const offers = [
    ...listings.filter(({ type, status }) => type === 'sell' && status === 'active').map(listingOffer),
    ...(baskets.data?.items ?? [])
      .filter(
        ({ status, listingIds }) => status === 'active' && (!dropId || (drop && holdsAll(drop, listingIds))),
      )
      .map(basketOffer),
  ];
  const leads = ({ id }: Offer) => Number(id === (listing?.id ?? basketId));

  return {
    market: {
      data: reads.every(({ data }) => data) ? market.data : undefined,
      error: reads.map(blockingProblem).find(Boolean) ?? null,
      isPaused: false,
      refetch: () => Promise.all(reads.map((read) => read.refetch())),
    },
    offers: offers.sort((a, b) => leads(b) - leads(a)),
    drops: allDrops,
    more:
      !dropId && shelf.hasNextPage
        ? { busy: shelf.isFetchingNextPage, onPress: () => shelf.fetchNextPage() }
        : null,
  };
}
