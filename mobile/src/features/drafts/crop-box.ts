import type { CropBox } from '@market/contract';

/** Which edges a drag moves: −1 the near one, 1 the far one, and 0 both. */
export interface Grip {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

export const SMALLEST_SIDE = 0.05;

const clamp = (value: number, low: number, high: number) => Math.max(low, Math.min(value, high));

function dragSpan(start: number, length: number, side: Grip['x'], by: number) {
  const end = start + length;
  if (side === 0) return [clamp(start + by, 0, 1 - length), length] as const;
  if (side === 1) return [start, clamp(end + by, start + SMALLEST_SIDE, 1) - start] as const;
  const moved = clamp(start + by, 0, end - SMALLEST_SIDE);
  return [moved, end - moved] as const;
}

/** The box after a drag, measured in fractions of the picture. It never leaves the picture. */
export function dragBox(box: CropBox, grip: Grip, by: { x: number; y: number }): CropBox {
  const [left, width] = dragSpan(box.left, box.width, grip.x, by.x);
  const [top, height] = dragSpan(box.top, box.height, grip.y, by.y);
  return { left, top, width, height };
}
