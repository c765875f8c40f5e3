import { workerData } from 'piscina';
import { openNetwork } from './session';

export interface PictureWorkerData {
  networkPath: string;
  threads: number;
  pixels: number;
}
export interface Embedded {
  vector: Float32Array;
  /** The bare forward pass. */
  milliseconds: number;
}

const { networkPath, threads, pixels } = workerData as PictureWorkerData;
const opening = openNetwork(networkPath, threads);
// A failure to load belongs to the first task, which awaits it.
opening.catch(() => undefined);

export default async function embed(rgb: Uint8Array): Promise<Embedded> {
  const network = await opening;
  const input = new Float32Array(rgb).map((value) => value / 127.5 - 1);
  const started = performance.now();
  const vector = await network(input, [1, pixels, pixels, 3]);
  return { vector, milliseconds: performance.now() - started };
}
