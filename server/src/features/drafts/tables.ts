import type { CategoryId, PriceBasis } from '@market/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../../platform/db/columns';
import { ownedByUser } from '../accounts/tables';
import { listings } from '../listings/tables';

const ofListing = () => uuid().references(() => listings.id, { onDelete: 'set null' });

/** What the base model saw in a photo. The column's name holds the model, since another's vectors would not compare. */
const sighting = () => ({
  look: text('siglip2_base_look'),
  /** Its first guess, whatever the seller made of it. */
  seenAs: text(),
});

export const drafts = pgTable(
  'drafts',
  {
    id: primaryId(),
    ownerId: ownedByUser(),
    origin: text({ enum: ['photo', 'screenshot', 'written'] }).notNull(),
    sourcePhotoKey: uuid(),
    photos: uuid().array().notNull().default([]),
    ...sighting(),

    itemId: text(),
    title: text().notNull(),
    variety: text(),
    description: text().notNull(),
    categoryId: text().$type<CategoryId>().notNull(),
    unit: text(),
    suggestedPriceCents: integer(),
    priceBasis: jsonb().$type<PriceBasis>().notNull(),

    confidence: text({ enum: ['sure', 'unsure'] }).notNull(),
    alternativeIds: text().array().notNull().default([]),
    mixedHarvest: boolean().notNull().default(false),
    likeDraftIds: uuid().array().notNull().default([]),
    rememberedListingId: ofListing(),

    status: text({ enum: ['open', 'published', 'discarded'] })
      .notNull()
      .default('open'),
    listingId: ofListing(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.ownerId, table.status, table.createdAt, table.id),
    index().on(table.sourcePhotoKey),
    index('drafts_photos').using('gin', table.photos).with({ fastupdate: 'off' }),
    index().on(table.listingId),
    index().on(table.rememberedListingId),
    index('drafts_closed')
      .on(table.createdAt)
      .where(sql`status <> 'open'`),
  ],
);
export type DraftRow = typeof drafts.$inferSelect;
export type NewDraft = typeof drafts.$inferInsert;

/** What a seller published. It outlives the listing, and serves that seller alone. */
export const sellerMemories = pgTable(
  'seller_memories',
  {
    id: primaryId(),
    ownerId: ownedByUser(),
    listingId: ofListing(),
    itemId: text(),
    /** Without the variety. */
    title: text().notNull(),
    variety: text(),
    priceCents: integer(),
    unit: text(),
    ...sighting(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt),
    index().on(table.ownerId, table.itemId),
    index().on(table.listingId),
  ],
);
