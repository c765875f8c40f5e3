import { CLAIM_STATUSES, LISTING_TYPES } from '@market/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../../platform/db/columns';
import { ownedByUser } from '../accounts/tables';

export const claims = pgTable(
  'claims',
  {
    id: primaryId(),
    /** No foreign key: a request outlives its listing, so that it can be reported and its sender warned. */
    listingId: uuid().notNull(),
    listingTitle: text().notNull(),
    listingType: text({ enum: LISTING_TYPES }).notNull(),
    ownerId: ownedByUser(),
    requesterId: ownedByUser(),
    message: text().notNull(),
    status: text({ enum: CLAIM_STATUSES }).notNull(),
    /** From a new account, to a seller who holds those back. It raises no alert. */
    held: boolean().notNull(),
    threadId: uuid(),
    createdAt: createdAt(),
  },
  (table) => [
    uniqueIndex('claims_one_pending')
      .on(table.listingId, table.requesterId)
      .where(sql`status = 'pending'`),
    index().on(table.listingId, table.requesterId),
    index().on(table.ownerId, table.createdAt, table.id),
    index('claims_waiting')
      .on(table.ownerId, table.createdAt, table.id)
      .where(sql`status = 'pending'`),
    index().on(table.requesterId, table.createdAt, table.id),
  ],
);

/** Sellers who hold back requests from new accounts. */
export const cautiousSellers = pgTable('cautious_sellers', { userId: ownedByUser().primaryKey() });
