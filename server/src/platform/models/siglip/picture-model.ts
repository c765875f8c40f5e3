import { Piscina } from 'piscina';
import sharp from 'sharp';
import { builtFile } from '../../../../packaged-files';
import type { DownloadOptions } from '../pinned-download';
import { ensureNetwork } from './networks-on-disk';
import { RELEASES, type ModelSize, type Precision } from './releases';
import type { Embedded, PictureWorkerData } from './siglip-picture.worker';

export interface PictureModel {
  /** Takes what `squashedFor` gives. The vector is not normalized. */
  embed(rgb: Uint8Array): Promise<Embedded>;
  close(): Promise<void>;
}

export interface PictureModelOptions extends DownloadOptions {
  modelDir: string;
  threads: number;
  precision?: Precision;
}

/** A picture as the square of RGB bytes that this model reads. */
export function squashedFor(size: ModelSize, picture: Uint8Array): Promise<Uint8Array> {
  const { pixels } = RELEASES[size];
  return sharp(picture)
    .flatten({ background: 'white' })
    .resize(pixels, pixels, { fit: 'fill', kernel: 'linear' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}

/** Fetches, builds and loads a picture tower, on a thread of its own. */
export async function openPictureModel(size: ModelSize, options: PictureModelOptions): Promise<PictureModel> {
  const { modelDir, threads, precision = '8-bit' } = options;
  const { pixels } = RELEASES[size];
  const networkPath = await ensureNetwork(modelDir, { size, tower: 'picture', precision }, options);
  const thread = new Piscina<Uint8Array, Embedded>({
    filename: builtFile('siglip-picture.worker.js'),
    minThreads: 1,
    maxThreads: 1,
    workerData: { networkPath, threads, pixels } satisfies PictureWorkerData,
  });
  // Ending a thread in the middle of native code aborts the process, so closing waits for the pass in hand.
  const model: PictureModel = { embed: (rgb) => thread.run(rgb), close: () => thread.close() };
  try {
    await model.embed(new Uint8Array(pixels * pixels * 3));
    return model;
  } catch (error) {
    await model.close();
    throw new Error(
      `Could not load ${networkPath}: ${(error as Error).message}. Delete it to have it fetched again`,
      { cause: error },
    );
  }
}
