import { tryLock } from 'fs-native-extensions';
import { open } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `task` once no other process holds `path`. The system frees the lock of a process that dies. */
export async function withFileLock<Result>(
  path: string,
  signal: AbortSignal | undefined,
  task: () => Promise<Result>,
): Promise<Result> {
  const file = await open(path, 'a+');
  try {
    // Polled, since a blocking wait could not be cancelled at shutdown.
    while (!tryLock(file.fd)) await sleep(200, undefined, { signal });
    return await task();
  } finally {
    await file.close();
  }
}
