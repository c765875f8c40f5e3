import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { appendFile, mkdir, rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { withFileLock } from './file-lock';

/** A file, or a run of bytes inside one, whose content is known ahead. */
export interface Pin {
  url: string;
  sha256: string;
  bytes: number;
  start?: number;
}

export interface DownloadOptions {
  /** Called with the share that has arrived, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

const STALL_MS = 60_000;
const FRUITLESS_TRIES = 3;

export const huggingFaceUrl = (repository: string, revision: string, file: string) =>
  `https://huggingface.co/${repository}/resolve/${revision}/${file}`;

/** Makes sure that `path` holds the pinned bytes. It resumes, and other processes may want the same file. */
export async function fetchPinned(pin: Pin, path: string, options: DownloadOptions = {}): Promise<string> {
  if (existsSync(path)) return path;
  await mkdir(dirname(path), { recursive: true });
  await withFileLock(`${path}.lock`, options.signal, async () => {
    if (!existsSync(path)) await download(pin, path, options);
  });
  return path;
}

async function download(pin: Pin, path: string, options: DownloadOptions) {
  const partial = `${path}.part`;
  for (let fruitless = 0; ;) {
    await appendFile(partial, '');
    const had = (await stat(partial)).size;
    try {
      if (had < pin.bytes) await appendRest(pin, partial, had, options);
      if ((await sha256Of(partial)) === pin.sha256) return await rename(partial, path);
      await rm(partial);
      throw new Error('its content is not what this release expects');
    } catch (error) {
      options.signal?.throwIfAborted();
      const gained = existsSync(partial) && (await stat(partial)).size > had;
      if (!gained && ++fruitless === FRUITLESS_TRIES) {
        throw new Error(`Could not download ${pin.url}: ${(error as Error).message}`, { cause: error });
      }
    }
  }
}

async function appendRest(pin: Pin, partial: string, had: number, { onProgress, signal }: DownloadOptions) {
  const start = pin.start ?? 0;
  const stalled = new AbortController();
  const watchdog = setTimeout(() => stalled.abort(new Error('the download stalled')), STALL_MS);
  try {
    const { status, body } = await fetch(pin.url, {
      headers: { range: `bytes=${start + had}-${start + pin.bytes - 1}` },
      signal: AbortSignal.any([stalled.signal, ...(signal ? [signal] : [])]),
    });
    if (!body || (status !== 200 && status !== 206)) throw new Error(`the server answered ${status}`);

    // A proxy that ignores ranges sends the whole file.
    let toSkip = status === 200 ? start + had : 0;
    let have = had;
    await pipeline(
      body,
      async function* (chunks: AsyncIterable<Uint8Array>) {
        for await (const chunk of chunks) {
          watchdog.refresh();
          const wanted = chunk.subarray(toSkip, toSkip + pin.bytes - have);
          toSkip = Math.max(0, toSkip - chunk.length);
          have += wanted.length;
          yield wanted;
          onProgress?.(have / pin.bytes);
          if (have === pin.bytes) return;
        }
      },
      createWriteStream(partial, { flags: 'a', flush: true }),
    );
  } finally {
    clearTimeout(watchdog);
  }
}

async function sha256Of(path: string) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash);
  return hash.digest('hex');
}
