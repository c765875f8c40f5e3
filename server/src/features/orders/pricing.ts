import { unitsNeeded, type OrderFields, type OrderLine } from '@market/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { invalid } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { baskets } from '../baskets';
import { listings, statusAt } from '../listings';
import { lockListings, noLongerOffered, requireStock } from './stock';

type Wanted = OrderFields['lines'];

function joinRepeats(lines: Wanted) {
  const joined = new Map<string, Wanted[number]>();
  for (const line of lines) {
    const key = line.listingId ? `listing ${line.listingId}` : `basket ${line.basketId}`;
    joined.set(key, { ...line, qty: line.qty + (joined.get(key)?.qty ?? 0) });
  }
  return [...joined.values()];
}

async function unpack({ db }: Work, marketId: string, wanted: Wanted) {
  const basketIds = wanted.flatMap(({ basketId }) => basketId ?? []);
  const offered = await db
    .select()
    .from(baskets)
    .where(and(eq(baskets.marketId, marketId), inArray(baskets.id, basketIds)));
  return joinRepeats(wanted).map(({ listingId, basketId, qty }) => {
    if (listingId) return { qty, listingIds: [listingId] };
    const basket = offered.find(({ id }) => id === basketId);
    if (!basket) throw noLongerOffered();
    return { qty, listingIds: basket.listingIds, basket };
  });
}

/** Copies titles and prices. The listings stay locked, so none can end before the order is there to lapse with it. */
export async function priceLines(work: Work, marketId: string, wanted: Wanted) {
  const unpacked = await unpack(work, marketId, wanted);
  const units = unitsNeeded(unpacked);
  const goods = await lockListings(
    work,
    sql`${eq(listings.marketId, marketId)} and ${inArray(listings.id, [...units.keys()])}`,
  );
  const inStock = (id: string) => {
    const listing = goods.find((good) => good.id === id);
    if (listing && listing.type !== 'sell' && statusAt(listing, work.now) === 'active')
      throw invalid({ lines: `“${listing.title}” is not for sale. Send a request for it instead` });
    return requireStock(work, listing, units.get(id) ?? 0);
  };

  const lines = unpacked.flatMap(({ qty, listingIds, basket }): OrderLine[] => {
    const items = listingIds.map(inStock);
    if (basket) {
      const { id, title, priceCents } = basket;
      return [
        { basketId: id, qty, title, unit: null, priceCents, contents: items.map((item) => item.title) },
      ];
    }
    return items.map(({ id, title, unit, priceCents }) => ({
      listingId: id,
      qty,
      title,
      unit,
      priceCents: priceCents ?? 0,
      contents: [],
    }));
  });

  const spotIds = new Set(goods.map(({ pickupSpotId }) => pickupSpotId));
  if (spotIds.size > 1)
    throw invalid({ lines: 'These items are at different pickup spots. Send one order for each spot' });
  return { lines, units, spotId: [...spotIds][0] };
}
