import { around, type Box, gapAcross, heightOf, medianOf, shareRow, widthOf } from './boxes';
import { brightnessOf, colorAt, eachPatch, type Pixels } from './pixels';

export interface LineShape extends Box {
  /** It holds small raised figures, as in $4⁵⁰. */
  raisedCents: boolean;
}

const EDGE_CONTRAST = 36;
const LETTER_HEIGHT = { least: 6, most: 160 };
const PICTURE_MARGIN = 4;
/** Several times what a full page holds. They bound the work on a picture that is all texture. */
const MOST_MARKS = 12_000;
const MOST_LINES = 400;

function edgesOutside(pixels: Pixels, pictures: Box[]) {
  const { width, height } = pixels;
  const edges = new Uint8Array(width * height);
  const above = new Uint8Array(width);
  for (let y = 0; y < height; y++) {
    for (let x = 0, before = 0; x < width; x++) {
      const here = brightnessOf(colorAt(pixels, x, y));
      const at = y * width + x;
      if (x > 0 && Math.abs(here - before) > EDGE_CONTRAST) edges[at] = edges[at - 1] = 1;
      if (y > 0 && Math.abs(here - (above[x] ?? 0)) > EDGE_CONTRAST) edges[at] = edges[at - width] = 1;
      above[x] = before = here;
    }
  }
  for (const { left, top, right, bottom } of pictures) {
    for (let y = Math.max(0, top - PICTURE_MARGIN); y < bottom + PICTURE_MARGIN; y++) {
      edges.fill(0, y * width + Math.max(0, left - PICTURE_MARGIN), y * width + right + PICTURE_MARGIN);
    }
  }
  return edges;
}

/** The outline of a button or card, or a rule: wide, with nothing of its own in the middle. */
function isFrame(box: Box, cells: Int32Array, pageWidth: number) {
  const inset = heightOf(box) / 3;
  if (widthOf(box) < 1.5 * heightOf(box)) return false;
  return !cells.some((cell) => {
    const [x, y] = [cell % pageWidth, cell / pageWidth];
    return x > box.left + inset && x < box.right - inset && y > box.top + inset && y < box.bottom - inset;
  });
}

function continues(line: Box, mark: Box) {
  const [shorter = 0, taller = 0] = [heightOf(line), heightOf(mark)].sort((a, b) => a - b);
  const inside = mark.right <= line.right;
  return shareRow(line, mark) && gapAcross(line, mark) < taller && (inside || taller < 2.5 * shorter);
}

function hasRaisedPair(line: Box, marks: Box[]) {
  const height = heightOf(line);
  const raised = marks.filter(
    (mark) => heightOf(mark) > 0.35 * height && line.bottom - mark.bottom > 0.3 * height,
  );
  return raised.reduce((sum, mark) => sum + widthOf(mark), 0) > 0.6 * height;
}

/** Finds the letters, or runs of touching letters, whatever their color or size. */
export function findMarks(pixels: Pixels, pictures: Box[]): Box[] {
  const marks: Box[] = [];
  eachPatch(edgesOutside(pixels, pictures), pixels.width, (box, cells) => {
    const sized = heightOf(box) >= LETTER_HEIGHT.least && heightOf(box) <= LETTER_HEIGHT.most;
    if (sized && marks.length < MOST_MARKS && !isFrame(box, cells, pixels.width)) marks.push(box);
  });

  // Dots and dashes are read with the letters around them. Alone, they would chain a title to a far price.
  const leastHeight = 0.45 * medianOf(marks.filter((mark) => heightOf(mark) !== widthOf(mark)).map(heightOf));
  return marks.filter((mark) => heightOf(mark) > leastHeight);
}

/** Joins marks into runs of writing, each within its own column. */
export function linesOf(marks: Box[]): LineShape[] {
  const lines: { box: Box; marks: Box[] }[] = [];
  for (const mark of marks.toSorted((a, b) => a.left - b.left)) {
    const line = lines.find(({ box }) => continues(box, mark));
    if (line) {
      line.box = around(line.box, mark);
      line.marks.push(mark);
    } else {
      lines.push({ box: mark, marks: [mark] });
    }
  }
  return lines
    .filter(({ box }) => widthOf(box) > 0.9 * heightOf(box) && heightOf(box) > LETTER_HEIGHT.least + 1)
    .sort((a, b) => b.marks.length - a.marks.length)
    .slice(0, MOST_LINES)
    .map(({ box, marks }) => ({ ...box, raisedCents: hasRaisedPair(box, marks) }));
}
