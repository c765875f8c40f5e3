import type { Box } from './boxes';

/** Three bytes a pixel. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A color is 0xRRGGBB. */
export function colorAt({ data, width }: Pixels, x: number, y: number): number {
  const at = (y * width + x) * 3;
  return ((data[at] ?? 0) << 16) | ((data[at + 1] ?? 0) << 8) | (data[at + 2] ?? 0);
}

/** The largest difference in any channel. */
export const colorDistance = (a: number, b: number) =>
  Math.max(
    Math.abs((a >> 16) - (b >> 16)),
    Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)),
    Math.abs((a & 255) - (b & 255)),
  );

/** JPEG keeps brightness sharp and smears hue, so writing is told by brightness. */
export const brightnessOf = (color: number) =>
  ((color >> 16) * 77 + ((color >> 8) & 255) * 150 + (color & 255) * 29) >> 8;

/** The colors in a box with the share that each covers, commonest first. */
export function paletteOf(pixels: Pixels, box: Box, step: number) {
  const counts = new Map<number, number>();
  let total = 0;
  for (let y = box.top; y < box.bottom; y += step) {
    for (let x = box.left; x < box.right; x += step, total++) {
      const color = colorAt(pixels, x, y);
      counts.set(color, (counts.get(color) ?? 0) + 1);
    }
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([color, count]) => ({ color, share: count / total }));
}

/** Calls `visit` with each connected patch of the mask and the indexes of its cells. Clears the mask. */
export function eachPatch(mask: Uint8Array, width: number, visit: (box: Box, cells: Int32Array) => void) {
  const cells = new Int32Array(mask.length);
  for (let seed = mask.indexOf(1); seed >= 0; seed = mask.indexOf(1, seed)) {
    const box = { left: width, top: Math.floor(seed / width), right: 0, bottom: 0 };
    let count = 0;
    const reach = (cell: number) => {
      if (!mask[cell]) return;
      mask[cell] = 0;
      cells[count++] = cell;
    };
    reach(seed);
    for (let next = 0; next < count; next++) {
      const cell = cells[next] ?? 0;
      const x = cell % width;
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x + 1);
      box.bottom = Math.max(box.bottom, (cell - x) / width + 1);
      if (x > 0) reach(cell - 1);
      if (x < width - 1) reach(cell + 1);
      if (cell >= width) reach(cell - width);
      if (cell + width < mask.length) reach(cell + width);
    }
    visit(box, cells.subarray(0, count));
  }
}
