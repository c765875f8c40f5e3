import { plainWords, titleWithVariety } from '@market/contract';
import { and, desc, eq, inArray, isNotNull, notInArray, sql } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { listingMentions, listings } from '../listings';
import { readStoredFile } from '../media';
import type { CatalogueItem } from './catalogue';
import { goods } from './goods';
import { muchLike, type Seen } from './likeness';
import { recognizer } from './recognition/recognizer';
import { sellerMemories } from './tables';

const PHOTOS_COMPARED = 200;
const PRICES_RECALLED = 500;
const LATEST_LISTINGS = 50;

const offersGoods = and(
  notInArray(listings.type, ['wanted', 'plot']),
  notInArray(listings.status, ['rejected', 'removed']),
);

export const mentions = (item: CatalogueItem) => listingMentions([item.title, ...item.otherNames]);

/** The seller's listings whose title names the item, however they were posted, latest first. */
export async function ownListingsOf(work: Work, sellerId: string, item: CatalogueItem) {
  const { id, title, priceCents, unit, photos, createdAt } = listings;
  const rows = await work.db
    .select({ id, title, priceCents, unit, photos, createdAt })
    .from(listings)
    .where(and(eq(listings.ownerId, sellerId), offersGoods, mentions(item)))
    .orderBy(desc(createdAt))
    .limit(LATEST_LISTINGS);
  return rows.filter((row) => goods.of(work).namedIn(row.title)?.id === item.id);
}

/** What the seller published as these items, latest first. While a listing lasts, its present price counts. */
export async function pricesPublished(work: Work, sellerId: string, itemIds: string[]) {
  if (itemIds.length === 0) return [];
  const { itemId, variety, createdAt } = sellerMemories;
  return work.db
    .select({
      itemId,
      variety,
      createdAt,
      priceCents: sql<number | null>`coalesce(${listings.priceCents}, ${sellerMemories.priceCents})`,
      unit: sql<string | null>`coalesce(${listings.unit}, ${sellerMemories.unit})`,
    })
    .from(sellerMemories)
    .leftJoin(listings, eq(listings.id, sellerMemories.listingId))
    .where(and(eq(sellerMemories.ownerId, sellerId), inArray(itemId, itemIds)))
    .orderBy(desc(createdAt))
    .limit(PRICES_RECALLED);
}
export type PublishedPrice = Awaited<ReturnType<typeof pricesPublished>>[number];

export const varietyKey = (name: string) => plainWords(name).join(' ');

/** Each variety once, at its latest price. */
export function varietiesIn(published: PublishedPrice[]) {
  const latest = new Map<string, { name: string; priceCents: number | null; unit: string | null }>();
  for (const { variety: name, priceCents, unit } of published) {
    if (name && !latest.has(varietyKey(name))) latest.set(varietyKey(name), { name, priceCents, unit });
  }
  return [...latest.values()];
}

/** A listing from the Post form was never looked at. Her latest of this item is, once, when it may matter. */
export async function learnFromFormPost(work: Work, ownerId: string, item: CatalogueItem) {
  const latest = (await ownListingsOf(work, ownerId, item)).find(({ photos }) => photos.length > 0);
  if (!latest?.photos[0] || (await work.db.$count(sellerMemories, eq(sellerMemories.listingId, latest.id))))
    return;
  const { id: listingId, title, priceCents, unit, createdAt } = latest;
  try {
    const sighting = await recognizer
      .of(work)
      .recognize(ownerId, await readStoredFile(work, latest.photos[0], 'feed'));
    const seen = sighting.kind === 'goods' && { look: sighting.look, seenAs: sighting.item.id };
    await work.db
      .insert(sellerMemories)
      .values({ ownerId, listingId, itemId: item.id, title, priceCents, unit, createdAt, ...seen });
  } catch (err) {
    work.log.warn({ err }, 'An earlier photo was not compared');
  }
}

/** The seller's own listing whose photo is most like this one, with its words as they stand now. */
export async function recallListing(work: Work, sellerId: string, seen: Seen) {
  const { id, look, seenAs, createdAt } = sellerMemories;
  const withListing = eq(listings.id, sellerMemories.listingId);
  const earlier = await work.db
    .select({ id, look, seenAs })
    .from(sellerMemories)
    .innerJoin(listings, withListing)
    .where(and(eq(sellerMemories.ownerId, sellerId), isNotNull(look), offersGoods))
    .orderBy(desc(createdAt))
    .limit(PHOTOS_COMPARED);
  const [match] = muchLike(seen, earlier);
  if (!match) return undefined;

  const { title, description, categoryId, priceCents, unit } = listings;
  const [row] = await work.db
    .select({
      memory: sellerMemories,
      listing: { id: listings.id, title, description, categoryId, priceCents, unit },
    })
    .from(sellerMemories)
    .innerJoin(listings, withListing)
    .where(eq(id, match.id));
  if (!row) return undefined;
  const { memory, listing } = row;
  const keptItsTitle = listing.title === titleWithVariety(memory.title, memory.variety);
  const named = keptItsTitle ? memory : { itemId: null, title: listing.title, variety: null };
  return {
    ...listing,
    itemId: named.itemId,
    title: named.title,
    variety: named.variety,
    sameScene: match.sameScene,
  };
}
