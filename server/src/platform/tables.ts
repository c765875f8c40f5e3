import {
  customType,
  index,
  bigserial,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, instant } from './db/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** Wrapped, so that null means it was erased. */
    stored: jsonb().$type<{ reply?: unknown }>(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);

/** Counts that every server process shares, such as failed sign-ins. */
export const attemptCounts = pgTable('attempt_counts', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});

/** Socket.IO's PostgreSQL adapter passes events over 8 KB through this table. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: createdAt(),
  payload: customType<{ data: Buffer }>({ dataType: () => 'bytea' })(),
});
