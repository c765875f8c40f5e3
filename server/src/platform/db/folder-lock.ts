import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../settings';

export class FolderInUse extends OperatorError {}

/** Two processes on one embedded database lose commits. The system frees this lock when its holder dies. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(folder, 'lock'), 'a+', 0o600);
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new FolderInUse(`A server is already using ${folder}. Stop it first, or choose another DATA_DIR.`);
  }
  return () => closeSync(descriptor);
}
