import { type Box, heightOf, medianOf, widthOf } from './boxes';
import { brightnessOf, colorAt, type Pixels } from './pixels';

/** One line as black on white, a byte a pixel. */
export interface Ink {
  data: Uint8Array;
  width: number;
  height: number;
  /** How far its strongest stroke stands from the background, 0 to 255. */
  contrast: number;
  /** Ink per unit of length: more for large, bold or dark writing. */
  weight: number;
}

const FAINTEST_STROKE = 40;

/** Blanks whatever has a rule through its middle, which would otherwise be read as the price. */
function eraseStruckOut(strength: Uint8Array, width: number, margin: number, lineHeight: number) {
  const spans: [number, number][] = [];
  for (let y = Math.round(margin + 0.3 * lineHeight); y < margin + 0.65 * lineHeight; y++) {
    for (let x = 0, start = 0; x <= width; x++) {
      if (x < width && (strength[y * width + x] ?? 0) > FAINTEST_STROKE) continue;
      if (x - start > 1.05 * lineHeight) spans.push([start, x]);
      start = x + 1;
    }
  }
  for (const [start, end] of spans) {
    // Small letters blur into each other, but only a rule is as dark all the way along.
    if (!isEvenRule(strength, width, start, end)) continue;
    for (let row = 0; row < strength.length; row += width) strength.fill(0, row + start, row + end);
  }
}

function isEvenRule(strength: Uint8Array, width: number, start: number, end: number) {
  let [strongest, rule] = [0, 0];
  for (let row = 0; row < strength.length; row += width) {
    const span = strength.subarray(row + start + 1, row + end - 1);
    strongest = Math.max(strongest, ...span);
    rule = Math.max(rule, Math.min(...span));
  }
  return rule > 0.45 * strongest;
}

/** Lifts a line off its background, so that dark mode, gray print and buttons all read alike. */
export function inkOf(pixels: Pixels, line: Box): Ink {
  const margin = Math.ceil(heightOf(line) * 0.15);
  const [width, height] = [widthOf(line) + 2 * margin, heightOf(line) + 2 * margin];
  const brightness = new Uint8Array(width * height).map((_, at) => {
    const x = Math.min(Math.max(line.left - margin + (at % width), 0), pixels.width - 1);
    const y = Math.min(Math.max(line.top - margin + Math.floor(at / width), 0), pixels.height - 1);
    return brightnessOf(colorAt(pixels, x, y));
  });
  const background = medianOf([...brightness.subarray(0, width), ...brightness.subarray(-width)]);
  const strength = brightness.map((value) => Math.abs(value - background));
  eraseStruckOut(strength, width, margin, heightOf(line));

  const contrast = strength.reduce((most, value) => Math.max(most, value), 1);
  return {
    data: strength.map((value) => 255 - (255 * value) / Math.max(contrast, FAINTEST_STROKE * 2)),
    width,
    height,
    contrast,
    weight: strength.reduce((sum, value) => sum + value, 0) / widthOf(line),
  };
}
