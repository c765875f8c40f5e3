import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Piscina } from 'piscina';
import { builtFile } from '../../../../packaged-files';
import { withFileLock } from '../file-lock';
import { fetchPinned, type DownloadOptions } from '../pinned-download';
import { RELEASES, type ModelSize, type Precision, type Tower } from './releases';
import type { BuildTask } from './siglip-build.worker';

export interface NetworkChoice {
  size: ModelSize;
  tower: Tower;
  precision: Precision;
}

/** Raise it when the graph changes, so that older builds are not loaded. */
const NETWORK_FORMAT = 1;

export async function fetchTower(modelDir: string, size: ModelSize, tower: Tower, options?: DownloadOptions) {
  const { name, pins } = RELEASES[size];
  return {
    headerPath: await fetchPinned(pins.header, join(modelDir, name, 'header.bin'), {
      signal: options?.signal,
    }),
    partPath: await fetchPinned(pins[tower], join(modelDir, name, `${tower}.bin`), options),
  };
}

export const networkPathOf = (modelDir: string, { size, tower, precision }: NetworkChoice) =>
  join(modelDir, RELEASES[size].name, `${tower}-${precision}-v${NETWORK_FORMAT}.onnx`);

/** The path of the network's ONNX file, after fetching and building it if `modelDir` lacks it. */
export async function ensureNetwork(modelDir: string, choice: NetworkChoice, options: DownloadOptions = {}) {
  const networkPath = networkPathOf(modelDir, choice);
  if (existsSync(networkPath)) return networkPath;

  const folder = join(modelDir, RELEASES[choice.size].name);
  await mkdir(folder, { recursive: true });
  await withFileLock(join(folder, 'build.lock'), options.signal, async () => {
    if (existsSync(networkPath)) return;
    const parts = await fetchTower(modelDir, choice.size, choice.tower, options);
    // A thread of its own, whose memory goes when it does.
    const builder = new Piscina<BuildTask, void>({
      filename: builtFile('siglip-build.worker.js'),
      maxThreads: 1,
    });
    try {
      await builder.run({ ...choice, ...parts, networkPath }, { signal: options.signal });
    } finally {
      await builder.destroy();
    }
    // The text tower goes on reading its token table from the download.
    if (choice.tower === 'picture') await rm(parts.partPath);
  });
  return networkPath;
}
