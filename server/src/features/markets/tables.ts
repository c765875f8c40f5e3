import type { SpotHours } from '@market/contract';
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../../platform/db/columns';
import { ownedByUser } from '../accounts/tables';

export const markets = pgTable('markets', {
  id: primaryId(),
  ownerId: ownedByUser().unique(),
  /** Null until renamed: it is then named after its owner. */
  name: text(),
  story: text().notNull().default(''),
  paymentHandles: jsonb().$type<{ label: string; value: string }[]>().notNull().default([]),
  deliveryEnabled: boolean().notNull().default(false),
  deliveryRadiusMi: doublePrecision().notNull().default(5),
  deliveryFeeCents: integer().notNull().default(0),
  paused: boolean().notNull().default(false),
});

export const inMarket = () =>
  uuid()
    .notNull()
    .references(() => markets.id, { onDelete: 'cascade' });

/** The exact point is snapped on arrival and never stored. */
export const spots = pgTable(
  'spots',
  {
    id: primaryId(),
    marketId: inMarket(),
    label: text().notNull(),
    zip: text().notNull(),
    area: text().notNull(),
    offsetNorthMi: doublePrecision().notNull(),
    offsetEastMi: doublePrecision().notNull(),
    approxLat: doublePrecision().notNull(),
    approxLng: doublePrecision().notNull(),
    estimated: boolean().notNull(),
    timeZone: text().notNull(),
    hours: jsonb().$type<SpotHours[]>().notNull().default([]),
    directions: text().notNull().default(''),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.marketId)],
);
