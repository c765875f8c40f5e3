import { MESSAGE_KINDS } from '@market/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../../platform/db/columns';
import { mentionsUser, ownedByUser } from '../accounts/tables';
import { listings } from '../listings/tables';
import { spots } from '../markets/tables';

export const threads = pgTable(
  'threads',
  {
    id: primaryId(),
    sourceType: text({ enum: ['claim', 'order'] }).notNull(),
    sourceId: uuid().notNull().unique(),
    listingId: uuid().references(() => listings.id, { onDelete: 'set null' }),
    spotId: uuid().references(() => spots.id, { onDelete: 'set null' }),
    /** The seller's words. */
    subject: text().notNull(),
    /** The buyer's words. */
    opening: text().notNull(),
    /** The side whose payment handles the other is shown. */
    payee: text({ enum: ['seller', 'buyer', 'nobody'] }).notNull(),
    lastSeq: integer().notNull().default(0),
    /** Set by a block, and never cleared. */
    frozenAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.listingId), index().on(table.spotId)],
);

const inThread = () =>
  uuid()
    .notNull()
    .references(() => threads.id, { onDelete: 'cascade' });

/** One person's side of a thread. */
export const threadSides = pgTable(
  'thread_sides',
  {
    threadId: inThread(),
    userId: ownedByUser(),
    otherId: mentionsUser(),
    role: text({ enum: ['seller', 'buyer'] }).notNull(),
    readSeq: integer().notNull().default(0),
    unreadCount: integer().notNull().default(0),
    lastActivityAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.userId] }),
    index().on(table.userId, table.lastActivityAt, table.threadId),
    index().on(table.otherId, table.userId),
    index('thread_sides_unread')
      .on(table.userId)
      .where(sql`unread_count > 0`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    threadId: inThread(),
    seq: integer().notNull(),
    senderId: ownedByUser(),
    clientId: text().notNull(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    text: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    unique('messages_in_order').on(table.threadId, table.seq),
    unique('messages_sent_once').on(table.senderId, table.threadId, table.clientId),
  ],
);
