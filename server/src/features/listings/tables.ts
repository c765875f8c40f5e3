import { LISTING_STATUSES, LISTING_TYPES, type CategoryId } from '@market/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../../platform/db/columns';
import { ownedByUser } from '../accounts/tables';
import { inMarket, spots } from '../markets/tables';
import { media } from '../media/tables';

const cube = customType<{ data: string }>({ dataType: () => 'cube' });
const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const isActive = sql`status = 'active'`;

export const listings = pgTable(
  'listings',
  {
    id: primaryId(),
    ownerId: ownedByUser(),
    marketId: inMarket(),
    type: text({ enum: LISTING_TYPES }).notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    categoryId: text().$type<CategoryId>().notNull(),
    priceCents: integer(),
    unit: text(),
    quantity: integer(),
    photos: uuid().array().notNull().default([]),
    ingredients: text(),
    allergens: text(),
    plotSizeSqft: integer(),
    availableFrom: date(),
    availableUntil: date(),
    plotTerms: text(),
    permitIds: uuid().array().notNull().default([]),

    pickupSpotId: uuid()
      .notNull()
      .references(() => spots.id),
    area: text().notNull(),
    approxLat: doublePrecision().notNull(),
    approxLng: doublePrecision().notNull(),

    status: text({ enum: LISTING_STATUSES }).notNull(),
    statusReason: text(),
    /** Kept apart from the status, so that it outlasts a review or an expiry. */
    soldOut: boolean().notNull().default(false),
    /** Staff rejected or recalled it, so only an approval can make it live. */
    needsApproval: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    /** Rises only when what a review covers changes. */
    contentVersion: integer().notNull().default(1),
    publishedAt: instant(),
    expiresAt: instant(),
    createdAt: createdAt(),

    /** The public point as a unit vector: straight-line order between these is great-circle order. */
    position: cube().generatedAlwaysAs(
      sql`cube(array[cos(radians(approx_lat)) * cos(radians(approx_lng)), cos(radians(approx_lat)) * sin(radians(approx_lng)), sin(radians(approx_lat))])`,
    ),
    search: tsvector().notNull(),
  },
  (table) => [
    index('listings_nearby')
      .using(
        'gist',
        table.position,
        table.categoryId,
        table.type,
        table.publishedAt,
        sql`point(approx_lng, approx_lat)`,
        sql`search tsvector_ops(siglen=256)`,
      )
      .where(isActive),
    index('listings_newest').on(table.publishedAt, table.id).where(isActive),
    index('listings_newest_by_category').on(table.categoryId, table.publishedAt).where(isActive),
    index('listings_words').using('gin', table.search).with({ fastupdate: 'off' }),
    index('listings_photos').using('gin', table.photos).with({ fastupdate: 'off' }),
    index('listings_expiring')
      .on(table.expiresAt)
      .where(sql`status in ('active', 'sold_out')`),
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.marketId, table.publishedAt, table.id),
    index().on(table.pickupSpotId),
    check('listings_stock', sql`quantity >= 0`),
  ],
);

/** Every word in any listing, for prefixes and typos. */
export const searchWords = pgTable(
  'search_words',
  {
    word: text().primaryKey(),
    stem: text().notNull(),
    /** One listing that uses it. Only when that one changes must the word find another or go. */
    witnessId: uuid().notNull(),
    /** How many listings have used it, until that shows it to be common. It only chooses the faster index. */
    uses: integer().notNull().default(1),
  },
  (table) => [
    index('search_words_prefix').on(table.word.op('text_pattern_ops')),
    index('search_words_alike').using('gin', table.word.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
    index().on(table.stem),
    index().on(table.witnessId),
  ],
);

export const permits = pgTable(
  'permits',
  {
    id: primaryId(),
    ownerId: ownedByUser(),
    fileKey: uuid()
      .notNull()
      .references(() => media.key, { onDelete: 'cascade' }),
    contentType: text({ enum: ['image/jpeg', 'application/pdf'] }).notNull(),
    categoryId: text().$type<CategoryId>().notNull(),
    expiresOn: date(),
    /** Its expiry has sent its listings back to review. */
    lapsed: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.fileKey),
    index()
      .on(table.expiresOn)
      .where(sql`not lapsed`),
  ],
);
