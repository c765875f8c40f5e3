import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../../platform/db/columns';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    role: text({ enum: ['neighbor', 'moderator'] }).notNull(),
    displayName: text().notNull(),
    zip: text().notNull(),
    /** Snapped to the grid before it is stored. */
    approxLat: doublePrecision(),
    approxLng: doublePrecision(),
    /** Null for a moderator. */
    marketId: uuid(),
    suspendedUntil: instant(),
    createdAt: createdAt(),
  },
  (table) => [
    index()
      .on(table.suspendedUntil)
      .where(sql`suspended_until is not null`),
  ],
);

/** A column for the user whose deletion takes the row with it. */
export const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A column for a user whose deletion leaves the row behind. */
export const mentionsUser = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: ownedByUser(),
    tokenHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const passwordResets = pgTable('password_resets', {
  userId: ownedByUser().primaryKey(),
  tokenHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
});

export const blocks = pgTable(
  'blocks',
  {
    blockerId: ownedByUser(),
    blockedId: ownedByUser(),
    /** The names that the two last knew each other by. */
    blockerName: text(),
    blockedName: text(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);
