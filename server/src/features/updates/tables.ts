import { DIGEST_PACES } from '@market/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../../platform/db/columns';
import { ownedByUser, users } from '../accounts/tables';
import { listings } from '../listings/tables';

/** Updates for one person: requests, orders, staff decisions and restocks that they asked about. */
export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    userId: ownedByUser(),
    /** Whose name or words it holds. It is hidden by a block between the two, and goes with their account. */
    aboutUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** It was here when that person was suspended, so it is hidden for as long as they are. */
    predatesSuspension: boolean().notNull().default(false),
    /** If set, it shows only while this listing is on offer. */
    listingId: uuid().references(() => listings.id, { onDelete: 'cascade' }),
    kind: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** The app's route that it opens. */
    link: text().notNull(),
    readAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.aboutUserId),
    index().on(table.listingId),
    index().on(table.createdAt),
  ],
);

/** Made when a user first changes a choice. */
export const alertSettings = pgTable(
  'alert_settings',
  {
    userId: ownedByUser().primaryKey(),
    alertsOn: boolean().notNull().default(true),
    emailUpdates: boolean().notNull().default(false),
    emailMessages: boolean().notNull().default(false),
    emailPace: text({ enum: DIGEST_PACES }).notNull().default('daily'),
    emailConfirmed: boolean().notNull().default(false),
    confirmTokenHash: text().unique(),
    confirmBy: instant(),
    /** Not hashed, since every digest carries it. All that it can do is stop them. */
    unsubscribeToken: text().notNull().unique(),
    /** Digests have dealt with everything up to here. */
    mailedThrough: instant().notNull(),
    /** When to look for something to mail. Null while email is off. */
    digestDueAt: instant(),
  },
  (table) => [
    index()
      .on(table.digestDueAt)
      .where(sql`digest_due_at is not null`),
  ],
);
