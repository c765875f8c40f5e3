import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import split from 'split2';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import { builtFile } from '../../../packaged-files';
import { OperatorError } from '../settings';
import { onlyRow, queryRows, type Db } from './database';

// Rows are kept as PostgreSQL's own text, which both databases read and write alike.
// So one format backs up either, restores into either, and moves from one to the other.

const BATCH_ROWS = 1000;
const Manifest = z.object({
  format: z.literal(1),
  migrations: z.int(),
  tables: z.array(z.string()),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});

export const knownMigrations = () => readMigrationFiles({ migrationsFolder: builtFile('migrations') });

export async function appliedMigrations(db: Db) {
  const migrated = await queryRows(db, sql`select from pg_tables where tablename = '__drizzle_migrations'`);
  return migrated.length && (await queryRows(db, sql`select from drizzle.__drizzle_migrations`)).length;
}

export async function tableNames(db: Db) {
  const tables = await queryRows<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return tables.map(({ name }) => name);
}

const tableFile = (folder: string, table: string) => join(folder, 'tables', `${table}.jsonl.gz`);

async function* batchesOf(db: Db, table: string) {
  await db.execute(
    sql`declare dumped no scroll cursor for select whole::text as row from ${sql.identifier(table)} whole`,
  );
  for (;;) {
    const rows = await queryRows<{ row: string }>(db, sql.raw(`fetch ${BATCH_ROWS} from dumped`));
    if (rows.length === 0) break;
    yield `${JSON.stringify(rows.map(({ row }) => row))}\n`;
  }
  await db.execute(sql`close dumped`);
}

/** Writes every table as of one moment. `alongside` reads at that same moment, and `finish` runs before the dump counts as whole. */
export async function dumpDatabase<Read>(
  db: Db,
  folder: string,
  extra?: { alongside(db: Db): Promise<Read>; finish(read: Read): Promise<unknown> },
) {
  await mkdir(join(folder, 'tables'), { recursive: true, mode: 0o700 });
  const { read, ...manifest } = await db.transaction(
    async (snapshot) => {
      const tables = await tableNames(snapshot);
      for (const table of tables) {
        await pipeline(
          batchesOf(snapshot, table),
          createGzip(),
          createWriteStream(tableFile(folder, table), { flush: true }),
        );
      }
      const sequences = await queryRows(
        snapshot,
        sql`select sequencename as name, last_value::text as value from pg_sequences where schemaname = 'public' and last_value is not null`,
      );
      return {
        format: 1,
        migrations: await appliedMigrations(snapshot),
        tables,
        sequences,
        read: await extra?.alongside(snapshot),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  await extra?.finish(read as Read);
  await writeFileAtomic(join(folder, 'manifest.json'), JSON.stringify(manifest, null, 2));
}

export async function readManifest(folder: string) {
  const manifest = await readFile(join(folder, 'manifest.json'), 'utf8')
    .then((text) => Manifest.parse(JSON.parse(text)))
    .catch(() => {
      throw new OperatorError(`${folder} is not a finished backup: it has no readable manifest.json.`);
    });
  if (manifest.migrations > knownMigrations().length)
    throw new OperatorError('That backup is from a newer release. Upgrade first.');
  return manifest;
}

async function rebuildSchema(db: Db, migrationCount: number) {
  for (const statement of [
    'drop schema public cascade',
    'create schema public',
    'delete from drizzle.__drizzle_migrations',
  ]) {
    await db.execute(sql.raw(statement));
  }
  for (const migration of knownMigrations().slice(0, migrationCount)) {
    for (const statement of migration.sql) await db.execute(sql.raw(statement));
    await db.execute(
      sql`insert into drizzle.__drizzle_migrations (hash, created_at) values (${migration.hash}, ${migration.folderMillis})`,
    );
  }
}

async function loadTable(db: Db, folder: string, name: string) {
  const table = sql.identifier(name);
  const { list } = onlyRow(
    await queryRows<{ list: string }>(
      db,
      sql`select string_agg(quote_ident(attname), ', ') as list from pg_attribute
        where attrelid = quote_ident(${name})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
    ),
  );
  await db.execute(sql`alter table ${table} disable trigger user`);
  await db.execute(sql`delete from ${table}`);
  await pipeline(
    createReadStream(tableFile(folder, name)),
    createGunzip(),
    split(JSON.parse),
    async (batches) => {
      for await (const rows of batches) {
        await db.execute(sql`insert into ${table} (${sql.raw(list)}) overriding system value
        select ${sql.raw(list)} from unnest(${sql.param(rows)}::text[]::${table}[])`);
      }
    },
  );
  await db.execute(sql`alter table ${table} enable trigger user`);
}

/** Replaces everything in one transaction, at the dump's own schema. The next start migrates it from there. */
export async function loadDatabase(db: Db, folder: string) {
  const { migrations, tables, sequences } = await readManifest(folder);
  await db.transaction(async (load) => {
    await rebuildSchema(load, migrations);
    const foreignKeys = await queryRows<{ lift: string; restore: string }>(
      load,
      sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
        from pg_constraint where contype = 'f'`,
    );
    for (const { lift } of foreignKeys) await load.execute(sql.raw(lift));
    for (const table of tables) await loadTable(load, folder, table);
    for (const { restore } of foreignKeys) await load.execute(sql.raw(restore));
    for (const { name, value } of sequences)
      await load.execute(sql`select setval(quote_ident(${name}), ${value})`);
  });
  await db.execute(sql`analyze`);
}
