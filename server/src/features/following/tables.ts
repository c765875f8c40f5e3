import { MARKET_UPDATE_KINDS } from '@market/contract';
import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/db/columns';
import { ownedByUser } from '../accounts/tables';
import { drops } from '../drops/tables';
import { listings } from '../listings/tables';
import { inMarket } from '../markets/tables';

export const follows = pgTable(
  'follows',
  {
    userId: ownedByUser(),
    marketId: inMarket(),
    /** Since when they hear of each topic, so that following or unmuting brings no old news. Null while they do not. */
    listingsSince: instant(),
    dropsSince: instant(),
    /** Listings published later are unseen. */
    seenThrough: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.marketId] }),
    index().on(table.marketId, table.listingsSince),
  ],
);

/** One row however many follow. Its wording is made when it is read, from what is on offer then. */
export const marketEvents = pgTable(
  'market_events',
  {
    id: primaryId(),
    marketId: inMarket(),
    kind: text({ enum: MARKET_UPDATE_KINDS }).notNull(),
    dropId: uuid().references(() => drops.id, { onDelete: 'cascade' }),
    firstAt: instant().notNull(),
    /** When the latest listing joined it. */
    lastAt: instant().notNull(),
  },
  (table) => [
    index().on(table.marketId, table.lastAt),
    index().on(table.lastAt),
    unique().on(table.dropId, table.kind),
  ],
);

const ofEvent = () =>
  uuid()
    .notNull()
    .references(() => marketEvents.id, { onDelete: 'cascade' });
const ofListing = () =>
  uuid()
    .notNull()
    .references(() => listings.id, { onDelete: 'cascade' });

export const eventListings = pgTable(
  'event_listings',
  { eventId: ofEvent(), listingId: ofListing(), addedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.eventId, table.listingId] }), index().on(table.listingId)],
);

export const eventReads = pgTable('event_reads', { userId: ownedByUser(), eventId: ofEvent() }, (table) => [
  primaryKey({ columns: [table.userId, table.eventId] }),
  index().on(table.eventId),
]);

export const restockAlerts = pgTable(
  'restock_alerts',
  { listingId: ofListing(), userId: ownedByUser() },
  (table) => [primaryKey({ columns: [table.listingId, table.userId] }), index().on(table.userId)],
);
