import { and, eq, ne } from 'drizzle-orm';
import type { Viewer, Work } from '../../platform/work';
import { originOf } from '../accounts';
import { chordFrom, listingOnOffer, listings, listingWithin } from '../listings';
import type { CatalogueItem } from './catalogue';
import { goods } from './goods';
import { mentions, ownListingsOf, pricesPublished } from './memory';
import { guidePrice, neighborsPrice, ownPrice, type Ask, type Price } from './price-rules';

const NEARBY_MILES = 25;
const NEAREST_LISTINGS = 500;

async function lastOwnPrice(work: Work, sellerId: string, item: CatalogueItem) {
  const [latest] = [
    ...(await pricesPublished(work, sellerId, [item.id])),
    ...(await ownListingsOf(work, sellerId, item)),
  ]
    .filter(({ priceCents }) => priceCents)
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
  return latest?.priceCents ? ownPrice(latest.priceCents, latest.unit) : undefined;
}

export async function nearbyPrice(
  work: Work,
  seller: Viewer,
  item: CatalogueItem,
): Promise<Price | undefined> {
  const origin = originOf(seller);
  const { ownerId, title, priceCents, unit } = listings;
  const rows = await work.db
    .select({ ownerId, title, priceCents, unit })
    .from(listings)
    .where(
      and(
        listingOnOffer(seller.id, work.now),
        listingWithin(origin, NEARBY_MILES),
        eq(listings.type, 'sell'),
        ne(ownerId, seller.id),
        mentions(item),
      ),
    )
    .orderBy(chordFrom(origin))
    .limit(NEAREST_LISTINGS);
  const asks = rows.filter((row): row is typeof row & Ask => {
    const named = goods.of(work).namedIn(row.title);
    return Boolean(row.priceCents && row.unit) && (named?.id === item.id || named?.parentId === item.id);
  });
  return neighborsPrice(asks, item.units);
}

/** The seller's own last price, else her neighbors', else the guide's. */
export const priceFor = async (work: Work, seller: Viewer, item: CatalogueItem): Promise<Price> =>
  (await lastOwnPrice(work, seller.id, item)) ?? (await nearbyPrice(work, seller, item)) ?? guidePrice(item);

/** What to charge for the thing that some words name. Undefined when they name nothing in the catalogue. */
export async function priceAdvice(work: Work, seller: Viewer, words: string) {
  const item = goods.of(work).namedIn(words);
  if (!item) return undefined;
  const [own, nearby, guide] = [
    await lastOwnPrice(work, seller.id, item),
    await nearbyPrice(work, seller, item),
    guidePrice(item),
  ];
  return { item, suggested: own ?? nearby ?? guide, own, nearby, guide };
}
