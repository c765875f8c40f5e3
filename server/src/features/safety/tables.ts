import type { EvidenceOf } from '@market/contract';
import { index, jsonb, pgTable, smallint, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';
import { ownedByUser } from '../accounts/tables';

/** The last public form of a listing that was deleted or edited out of sight, so that it can still be reported. */
export const vanishedListings = pgTable(
  'vanished_listings',
  {
    listingId: uuid().primaryKey(),
    ownerId: ownedByUser(),
    format: smallint().notNull().default(1),
    evidence: jsonb().$type<EvidenceOf<'listing'>>().notNull(),
    photos: uuid().array().notNull(),
    keptUntil: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.keptUntil),
    index('vanished_listings_photos').using('gin', table.photos).with({ fastupdate: 'off' }),
  ],
);
