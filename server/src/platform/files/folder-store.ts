import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { unlessMissing, type FileStore } from './file-store';

export async function openFolderStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (name: string) => join(folder, name.slice(0, 2), name);
  return {
    async put(name, content) {
      await mkdir(dirname(pathOf(name)), { recursive: true });
      await writeFileAtomic(pathOf(name), content);
    },
    get: (name) => readFile(pathOf(name)).catch(unlessMissing),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
