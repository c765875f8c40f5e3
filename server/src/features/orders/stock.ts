import { and, asc, eq, inArray, type SQL } from 'drizzle-orm';
import { conflict } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { listingColumns, listings, statusAt, stepListing, type ListingRow } from '../listings';
import { orderGoods, orders } from './tables';

// Locks are taken in one order: accounts, then listings by id, then orders.

export const lockListings = ({ db }: Work, where: SQL) =>
  db.select(listingColumns).from(listings).where(where).orderBy(asc(listings.id)).for('no key update');

/** The listings that these orders need, but for any that were deleted. */
export const lockGoodsOf = (work: Work, where: SQL | undefined) =>
  lockListings(
    work,
    inArray(
      listings.id,
      work.db
        .select({ id: orderGoods.listingId })
        .from(orderGoods)
        .innerJoin(orders, eq(orders.id, orderGoods.orderId))
        .where(where),
    ),
  );

export const noLongerOffered = () =>
  conflict('not_on_offer', 'Something in this order is no longer on offer.');

export function requireStock({ now }: Work, listing: ListingRow | undefined, units: number) {
  const status = listing && statusAt(listing, now);
  if (listing && status === 'sold_out') throw conflict('not_enough', `“${listing.title}” is sold out.`);
  if (status !== 'active' || listing?.type !== 'sell') throw noLongerOffered();
  if (listing.quantity !== null && listing.quantity < units)
    throw conflict('not_enough', `Only ${listing.quantity} left of “${listing.title}”.`);
  return listing;
}

/** All of it, or a refusal that undoes the transaction. `locked` is from `lockGoodsOf`. */
export async function takeStock(work: Work, orderId: string, locked: ListingRow[]) {
  const ofOrder = eq(orderGoods.orderId, orderId);
  for (const { listingId, units } of await work.db.select().from(orderGoods).where(ofOrder)) {
    const listing = locked.find(({ id }) => id === listingId);
    if (requireStock(work, listing, units).quantity === null) continue;
    await stepListing(work, listingId, { kind: 'adjust', by: -units });
    await work.db
      .update(orderGoods)
      .set({ taken: true })
      .where(and(ofOrder, eq(orderGoods.listingId, listingId)));
  }
}

export async function returnStock(work: Work, orderId: string, locked: ListingRow[]) {
  const returned = await work.db
    .update(orderGoods)
    .set({ taken: false })
    .where(and(eq(orderGoods.orderId, orderId), eq(orderGoods.taken, true)))
    .returning();
  for (const { listingId, units } of returned) {
    if (locked.some(({ id }) => id === listingId))
      await stepListing(work, listingId, { kind: 'adjust', by: units });
  }
}
