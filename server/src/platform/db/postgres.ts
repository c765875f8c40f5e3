import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { builtFile } from '../../../packaged-files';
import { OperatorError } from '../settings';
import { queryRows, type Database, type Db } from './database';

const MIGRATION_LOCK = 1;
const PROGRAM = 'neighborhood-market';

/** A running server always keeps a connection open, to hear the others' events. */
export async function othersConnected(db: Db) {
  const others = sql`select from pg_stat_activity where datname = current_database()
    and starts_with(application_name, ${PROGRAM}) and application_name <> current_setting('application_name')`;
  return (await queryRows(db, others)).length > 0;
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    application_name: `${PROGRAM} ${randomUUID()}`,
    max: 16,
    connectionTimeoutMillis: 10_000,
    options: '-c jit=off -c timezone=UTC -c random_page_cost=1.1 -c max_parallel_workers_per_gather=0',
  });
  // Without both listeners, a dropped connection ends the process.
  pool.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATABASE_URL cannot be reached: ${error.message || error.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: builtFile('migrations') });
  } finally {
    client.release(true);
  }
  return { db: drizzle(pool, { casing: 'snake_case' }), pool, close: () => pool.end() };
}
