import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant } from '../../platform/db/columns';
import { ownedByUser } from '../accounts/tables';

export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey(),
    ownerId: ownedByUser(),
    contentType: text({ enum: ['image/jpeg', 'application/pdf'] }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text().notNull(),
    /** Kept for the authorities, and shown to nobody. */
    sealed: boolean().notNull().default(false),
    /** When the sweep of unused uploads next looks at it. */
    checkAt: instant().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.ownerId), index().on(table.checkAt)],
);

/** Files with no record, which are removed once due. It outlives a crash, so none is left behind. */
export const fileRemovals = pgTable('file_removals', {
  key: uuid().primaryKey(),
  dueAt: instant().notNull(),
});
