import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const OUTPUT = 'dist/web';
const STAMP = join(OUTPUT, '.sources');

async function filesIn(folder: string, recursive = true) {
  const entries = await readdir(folder, { recursive, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

async function hashSources() {
  const folders = await Promise.all([
    filesIn('mobile', false),
    ...['mobile/app', 'mobile/src', 'mobile/assets', 'contract/src'].map((folder) => filesIn(folder)),
  ]);
  const sources = [...folders.flat(), 'package-lock.json'].filter((file) => !/\.test\.|\.d\.ts$/.test(file));
  const hash = createHash('sha256');
  for (const file of sources.sort()) hash.update(file).update(await readFile(file));
  return hash.digest('hex');
}

/** Exports the app for the browser, unless the last export came from the same sources. */
export async function buildWeb() {
  const sources = await hashSources();
  if (existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === sources) return;

  console.log('Building the web app. The first build takes a minute or two.');
  execSync(`npx expo export --platform web --output-dir ../${OUTPUT}`, {
    cwd: 'mobile',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  for (const file of (await filesIn(OUTPUT)).filter((name) => /\.(js|css|ttf)$/.test(name))) {
    await writeFile(`${file}.gz`, gzipSync(await readFile(file)));
  }
  await writeFile(STAMP, sources);
}
