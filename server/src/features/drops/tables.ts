import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../../platform/db/columns';
import { inMarket } from '../markets/tables';

export const drops = pgTable(
  'drops',
  {
    id: primaryId(),
    marketId: inMarket(),
    title: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    timeZone: text().notNull(),
    /** May name listings that are gone. */
    listingIds: uuid().array().notNull(),
    cancelledAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.marketId, table.endsAt), index().on(table.endsAt)],
);

export type DropRow = typeof drops.$inferSelect;
