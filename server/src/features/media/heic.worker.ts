import decode from 'heic-decode';
import { move } from 'piscina';

export interface DecodedHeic {
  width: number;
  height: number;
  pixels: ArrayBuffer;
}

/** The decoder applies the file's rotation and mirroring itself. */
export default async function decodeHeic(buffer: Uint8Array) {
  const { width, height, data } = await decode({ buffer });
  const decoded: DecodedHeic = { width, height, pixels: data.buffer as ArrayBuffer };
  return move({
    [Symbol.for('Piscina.transferable')]: [decoded.pixels],
    [Symbol.for('Piscina.valueOf')]: decoded,
  } as never);
}
