/** In pixels. `right` and `bottom` lie just outside. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (box: Box) => box.right - box.left;
export const heightOf = (box: Box) => box.bottom - box.top;
export const areaOf = (box: Box) => widthOf(box) * heightOf(box);
export const middleOf = (box: Box) => (box.top + box.bottom) / 2;

/** Negative when they overlap. */
export const gapAcross = (a: Box, b: Box) => Math.max(a.left, b.left) - Math.min(a.right, b.right);
export const gapDown = (a: Box, b: Box) => Math.max(a.top, b.top) - Math.min(a.bottom, b.bottom);
export const overlaps = (a: Box, b: Box) => gapAcross(a, b) < 0 && gapDown(a, b) < 0;

export const shareRow = (a: Box, b: Box) => -gapDown(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));

export const around = (a: Box, b: Box): Box => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

export const inReadingOrder = (a: Box, b: Box) => (shareRow(a, b) ? a.left - b.left : a.top - b.top);

export const leastBy = <T>(items: T[], measure: (item: T) => number): T | undefined =>
  items.toSorted((a, b) => measure(a) - measure(b))[0];

export const medianOf = (values: number[]) => values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;
