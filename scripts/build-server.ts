import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { build } from 'esbuild';
import writeFileAtomic from 'write-file-atomic';
import manifest from '../package.json';

/** Atomic, since one test suite may start a server from dist/ while another builds. */
async function place(path: string, contents: Uint8Array) {
  if (existsSync(path) && (await readFile(path)).equals(contents)) return;
  await mkdir(dirname(path), { recursive: true });
  await writeFileAtomic(path, Buffer.from(contents), { mode: 0o755 });
}

/** Bundles the command and each `*.worker.ts` into dist/, beside the migrations. */
export async function buildServer() {
  const sources = await readdir('server/src', { recursive: true });
  const { outputFiles } = await build({
    entryPoints: sources
      .filter((file) => /^cli\.ts$|\.worker\.ts$/.test(file))
      .map((file) => `server/src/${file}`),
    entryNames: '[name]',
    outdir: 'dist',
    write: false,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
  for (const { path, contents } of outputFiles) await place(path, contents);
  for (const file of await readdir('server/migrations', { recursive: true })) {
    if (/\.sql$|_journal\.json$/.test(file))
      await place(`dist/migrations/${file}`, await readFile(`server/migrations/${file}`));
  }
}
