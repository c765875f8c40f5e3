import { Piscina } from 'piscina';
import { builtFile } from '../../../../packaged-files';
import type { Product } from './screenshot.worker';

export class ReaderBusy extends Error {}

export const READER_LIMITS = { waiting: 20, timeoutMs: 45_000, idleMs: 30_000 };

/** Reads one screenshot at a time, on a thread that starts when needed and gives its memory back when idle. */
export function createScreenshotReader(limits = READER_LIMITS) {
  const pool = new Piscina<Uint8Array, Product[]>({
    filename: builtFile('screenshot.worker.js'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: limits.idleMs,
  });
  let accepted = 0;
  let lastTurn: Promise<unknown> = Promise.resolve();

  return {
    /** No products means that the writing could not be read. Rejects on a time-out or a broken image. */
    async read(image: Uint8Array): Promise<Product[]> {
      if (accepted > limits.waiting) throw new ReaderBusy('Too many screenshots are waiting');
      accepted++;
      // Turns are taken here, not in the pool, so that waiting does not count against the time-out.
      const turn = lastTurn.then(() => pool.run(image, { signal: AbortSignal.timeout(limits.timeoutMs) }));
      lastTurn = turn.catch(() => undefined).finally(() => accepted--);
      return turn;
    },
    close: () => pool.destroy(),
  };
}
export type ScreenshotReader = ReturnType<typeof createScreenshotReader>;
