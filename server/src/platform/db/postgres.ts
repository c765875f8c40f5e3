import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { builtFile } from '../../../packaged-files';
import { OperatorError } from '../settings';
import type { Database } from './database';

const MIGRATION_LOCK = 1;

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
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
