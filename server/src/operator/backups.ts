import { existsSync, readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { users } from '../features/accounts';
import { fileNamesOf, media } from '../features/media';
import type { Db } from '../platform/db/database';
import { dumpDatabase, loadDatabase, readManifest } from '../platform/db/dump';
import { othersConnected } from '../platform/db/postgres';
import type { FileStore } from '../platform/files/file-store';
import { openFolderStore } from '../platform/files/folder-store';
import { createLog } from '../platform/log';
import { OperatorError, type Settings } from '../platform/settings';
import { openDatabase, openFileStore } from '../platform/stores';

const storedNames = async (db: Db) =>
  (await db.select({ key: media.key }).from(media)).flatMap(({ key }) => fileNamesOf(key));

async function copyFiles(names: string[], from: FileStore, to: FileStore) {
  const limit = pLimit(8);
  const copy = async (name: string) => {
    const content = await from.get(name);
    if (content) await to.put(name, content);
  };
  await Promise.all(names.map((name) => limit(copy, name)));
}

export async function backUp({ db, files }: { db: Db; files: FileStore }, folder: string) {
  if (existsSync(folder) && readdirSync(folder).length > 0)
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  await dumpDatabase(db, folder, {
    alongside: storedNames,
    finish: async (names) => copyFiles(names, files, await openFolderStore(join(folder, 'files'))),
  });
}

/** The embedded database refuses a second process by itself. */
async function withSoleUse<Result>(settings: Settings, step: (db: Db) => Promise<Result>) {
  const { db, pool, close } = await openDatabase(settings, createLog(settings));
  try {
    if (pool && (await othersConnected(db)))
      throw new OperatorError('A server is using that database. Stop every server first.');
    return await step(db);
  } finally {
    await close();
  }
}

export async function restore(settings: Settings, folder: string, { replace = false } = {}) {
  await readManifest(folder);
  const files = await openFileStore(settings);
  await withSoleUse(settings, async (db) => {
    if (!replace && (await db.$count(users))) {
      throw new OperatorError(
        'That database already has accounts. To discard them, run restore with --replace.',
      );
    }
    const replaced = await storedNames(db);
    await loadDatabase(db, folder);
    const restored = new Set(await storedNames(db));
    // A backup made before a migration holds no files, and counts on those in place.
    if (!existsSync(join(folder, 'files'))) return;
    await copyFiles([...restored], await openFolderStore(join(folder, 'files')), files);
    for (const name of replaced) if (!restored.has(name)) await files.remove(name);
  });
}

/** Copies the embedded database to PostgreSQL, and its files to S3_URL if that is set. It leaves the source as it is. */
export async function moveToPostgres(settings: Settings, address: string) {
  await withSoleUse({ ...settings, DATABASE_URL: undefined }, async (db) => {
    const folder = await mkdtemp(join(settings.DATA_DIR, 'move-'));
    try {
      if (settings.S3_URL)
        await backUp({ db, files: await openFileStore({ ...settings, S3_URL: undefined }) }, folder);
      else await dumpDatabase(db, folder);
      await restore({ ...settings, DATABASE_URL: address }, folder);
    } finally {
      await rm(folder, { recursive: true });
    }
  });
}
