import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../../test/scratch';
import { queryRows } from './database';
import { appliedMigrations, dumpDatabase, knownMigrations, loadDatabase, readManifest } from './dump';
import { openEmbedded } from './embedded';

test('a backup of an older schema restores, and is backed up again before it migrates', async () => {
  const [dataFolder, backup] = [scratchFolder(), scratchFolder()];
  const older = await openEmbedded(dataFolder);
  await older.db.execute(sql`insert into switches values ('sign_ups_paused')`);
  await dumpDatabase(older.db, backup);
  const manifest = {
    ...JSON.parse(readFileSync(join(backup, 'manifest.json'), 'utf8')),
    migrations: 2,
    tables: ['switches'],
    sequences: [],
  };
  writeFileSync(join(backup, 'manifest.json'), JSON.stringify(manifest));
  await loadDatabase(older.db, backup);
  await older.close();

  const { db, close } = await openEmbedded(dataFolder);
  expect(await appliedMigrations(db)).toBe(knownMigrations().length);
  expect(await queryRows(db, sql`select name from switches`)).toEqual([{ name: 'sign_ups_paused' }]);
  expect(await readManifest(join(dataFolder, 'backups', 'before-migration-2'))).toMatchObject({
    migrations: 2,
  });
  await close();
});
