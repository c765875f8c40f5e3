import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** The names of the files in a data folder's store. */
export const storedFiles = (dataFolder: string) =>
  readdirSync(join(dataFolder, 'files'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
