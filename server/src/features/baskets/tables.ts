import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../../platform/db/columns';
import { inMarket } from '../markets/tables';

/** Its status is not stored, since it follows from its listings. */
export const baskets = pgTable(
  'baskets',
  {
    id: primaryId(),
    marketId: inMarket(),
    title: text().notNull(),
    priceCents: integer().notNull(),
    /** A deleted listing stays named, so that the Basket is never sold short of an item. */
    listingIds: uuid().array().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.marketId)],
);
