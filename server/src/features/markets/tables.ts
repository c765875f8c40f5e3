import type { SpotHours } from '@market/contract';
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../../platform/db/columns';
import { ownedByUser } from '../accounts/tables';

/** What a review of a Market covers. */
export interface MarketWords {
  name: string | null;
  story: string;
  coverKey: string | null;
}

/** The row's own name, story and cover are always what the public sees. */
export const markets = pgTable(
  'markets',
  {
    id: primaryId(),
    ownerId: ownedByUser().unique(),
    /** Null until renamed: it is then named after its owner. */
    name: text(),
    story: text().notNull().default(''),
    coverKey: uuid(),
    /** The owner's latest wording, while it waits for review or after it was rejected. */
    heldWords: jsonb().$type<MarketWords & { status: 'pending' | 'rejected'; reason: string }>(),
    /** What staff took down. While it is set, all new wording is held. */
    removedWords: jsonb().$type<MarketWords & { reason: string }>(),
    /** Rises when the owner changes the name, story or cover. */
    wordsVersion: integer().notNull().default(1),
    paymentHandles: jsonb().$type<{ label: string; value: string }[]>().notNull().default([]),
    deliveryEnabled: boolean().notNull().default(false),
    deliveryRadiusMi: doublePrecision().notNull().default(5),
    deliveryFeeCents: integer().notNull().default(0),
    paused: boolean().notNull().default(false),
    /** When it was last paused. */
    pausedAt: instant(),
  },
  (table) => [index().on(table.coverKey)],
);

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
