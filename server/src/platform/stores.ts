import { join } from 'node:path';
import type { Logger } from 'pino';
import { openEmbedded } from './db/embedded';
import { openPostgres } from './db/postgres';
import { openFolderStore } from './files/folder-store';
import { openS3Store } from './files/s3-store';
import type { Settings } from './settings';

export const openDatabase = ({ DATABASE_URL, DATA_DIR }: Settings, log: Logger) =>
  DATABASE_URL ? openPostgres(DATABASE_URL, log) : openEmbedded(DATA_DIR);

export const openFileStore = ({ S3_URL, DATA_DIR }: Settings) =>
  S3_URL ? openS3Store(S3_URL) : openFolderStore(join(DATA_DIR, 'files'));
