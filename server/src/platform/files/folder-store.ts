import { mkdir, opendir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { FileStore } from './file-store';

export async function openFolderStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (name: string) => join(folder, name.slice(0, 2), name);
  return {
    async put(name, content) {
      await mkdir(dirname(pathOf(name)), { recursive: true });
      await writeFileAtomic(pathOf(name), content);
    },
    get: (name) => readFile(pathOf(name)),
    remove: (name) => rm(pathOf(name), { force: true }),
    async *names() {
      for await (const shard of await opendir(folder)) {
        if (!shard.isDirectory()) continue;
        for await (const file of await opendir(join(folder, shard.name))) yield file.name;
      }
    },
  };
}
