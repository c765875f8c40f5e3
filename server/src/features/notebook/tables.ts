import { EXPENSE_CATEGORIES, LEDGER_KINDS, LEDGER_SOURCES } from '@market/contract';
import { bigint, date, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../../platform/db/columns';
import { ownedByUser } from '../accounts/tables';

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: primaryId(),
    ownerId: ownedByUser(),
    kind: text({ enum: LEDGER_KINDS }).notNull(),
    source: text({ enum: LEDGER_SOURCES }).notNull(),
    amountCents: bigint({ mode: 'number' }).notNull(),
    date: date().notNull(),
    note: text().notNull(),
    expenseCategory: text({ enum: EXPENSE_CATEGORIES }),
    miles: doublePrecision(),
    /** No foreign key: the seller's books outlive the order and its buyer. */
    orderId: uuid().unique(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.ownerId, table.date, table.createdAt, table.id)],
);
