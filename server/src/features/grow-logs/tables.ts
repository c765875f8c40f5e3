import { GROW_STAGES } from '@market/contract';
import { date, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../../platform/db/columns';
import { mentionsUser, ownedByUser } from '../accounts/tables';
import { listings } from '../listings/tables';

/** The entries are the grower's own, so a log outlives its plot's listing and owner. */
export const growLogs = pgTable(
  'grow_logs',
  {
    id: primaryId(),
    plotListingId: uuid().references(() => listings.id, { onDelete: 'set null' }),
    growerId: ownedByUser(),
    ownerId: mentionsUser(),
    createdAt: createdAt(),
  },
  (table) => [
    unique().on(table.plotListingId, table.growerId),
    index().on(table.growerId),
    index().on(table.ownerId),
  ],
);

export const growEntries = pgTable(
  'grow_entries',
  {
    id: primaryId(),
    logId: uuid()
      .notNull()
      .references(() => growLogs.id, { onDelete: 'cascade' }),
    stage: text({ enum: GROW_STAGES }).notNull(),
    crop: text().notNull(),
    note: text().notNull(),
    photos: uuid().array().notNull(),
    date: date().notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.logId, table.date, table.createdAt, table.id),
    index('grow_entries_photos').using('gin', table.photos),
  ],
);
