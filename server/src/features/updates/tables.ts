import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../../platform/db/columns';
import { ownedByUser, users } from '../accounts/tables';

/** Updates for one person: requests, orders and staff decisions. */
export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    userId: ownedByUser(),
    /** Whose name or words it holds. It is hidden by a block between the two, and goes with their account. */
    aboutUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    kind: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** The app's route that it opens. */
    link: text().notNull(),
    readAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.aboutUserId)],
);
