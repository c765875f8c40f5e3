import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** A file among the real photos, which are not ours to ship. */
export function samplePhoto(...path: string[]) {
  const folder = process.env.PHOTO_FOLDER;
  if (!folder || !existsSync(folder)) {
    throw new Error('Set PHOTO_FOLDER to a folder of real photos, laid out as docs/testing.md describes.');
  }
  return resolve(folder, ...path);
}
