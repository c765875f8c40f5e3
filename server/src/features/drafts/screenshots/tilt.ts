import { toRadians } from '@market/contract';
import { type Box, heightOf, medianOf } from './boxes';

const MOST_DEGREES = 20;
const STEP_DEGREES = 0.1;

/** Highest when the letters' feet fall into few rows. */
function alignment(marks: Box[], degrees: number, rowHeight: number) {
  const slope = Math.tan(toRadians(degrees));
  const rows = new Map<number, number>();
  for (const { left, right, bottom } of marks) {
    const row = (bottom - (slope * (left + right)) / 2) / rowHeight;
    const above = Math.floor(row);
    rows.set(above, (rows.get(above) ?? 0) + 1 - (row - above));
    rows.set(above + 1, (rows.get(above + 1) ?? 0) + row - above);
  }
  return [...rows.values()].reduce((sum, count) => sum + count * count, 0);
}

/** How far the writing is turned clockwise. Two degrees would pair a title with the next row's price. */
export function tiltOf(marks: Box[]): number {
  const rowHeight = medianOf(marks.map(heightOf)) / 4;
  // A screenshot is level, so another angle must be clearly better.
  let best = { degrees: 0, score: 1.15 * alignment(marks, 0, rowHeight) };
  for (let degrees = -MOST_DEGREES; degrees <= MOST_DEGREES; degrees += STEP_DEGREES) {
    const score = alignment(marks, degrees, rowHeight);
    if (score > best.score) best = { degrees, score };
  }
  const span = Math.max(...marks.map(({ right }) => right)) - Math.min(...marks.map(({ left }) => left));
  const drift = span * Math.abs(Math.tan(toRadians(best.degrees)));
  return drift > 2 * rowHeight ? best.degrees : 0;
}
