import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Present on a PostgreSQL server, which other processes may share. */
  pool?: Pool;
  /** Present on the embedded database, which needs it run every minute. */
  upkeep?(): Promise<void>;
  close(): Promise<void>;
}

/** Runs raw SQL. Cast counts to `::int`, since the two drivers read `bigint` differently. */
export async function queryRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** The row of a statement that always returns one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
