import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../../platform/db/columns';
import { ownedByUser } from '../accounts/tables';
import type { Step } from './steps';

export const assistantActions = pgTable(
  'assistant_actions',
  {
    id: primaryId(),
    ownerId: ownedByUser(),
    summary: text().notNull(),
    steps: jsonb().$type<Step[]>().notNull(),
    status: text({ enum: ['proposed', 'confirmed', 'cancelled'] }).notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.ownerId), index().on(table.createdAt)],
);
