import { cp, readdir } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

/** Bundles the command and each `*.worker.ts` into dist/, beside the migrations. */
export async function buildServer() {
  const sources = await readdir('server/src', { recursive: true });
  await build({
    entryPoints: sources
      .filter((file) => /^cli\.ts$|\.worker\.ts$/.test(file))
      .map((file) => `server/src/${file}`),
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
  await cp('server/migrations', 'dist/migrations', { recursive: true });
}
