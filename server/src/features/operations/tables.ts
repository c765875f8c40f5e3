import { pgTable, text } from 'drizzle-orm/pg-core';

/** A row here is a switch that the operator has turned on. */
export const switches = pgTable('switches', { name: text({ enum: ['sign_ups_paused'] }).primaryKey() });
