import { areaOf, around, type Box, heightOf, overlaps, widthOf } from './boxes';
import { brightnessOf, colorAt, colorDistance, eachPatch, paletteOf, type Pixels } from './pixels';

/** Coarse enough that borders and letters fill no tile. */
const TILE = 4;
const SAME_COLOR = 6;
const GUTTER_TOLERANCE = 20;
const SMALLEST_SIDE = 36;
const LARGEST_LETTER = 90;
/** Anything larger is the page itself, which must never become a listing's photo. */
const LARGEST_SHARE = 0.6;

function tilesOffBackground(pixels: Pixels, backgrounds: number[], columns: number, rows: number) {
  return new Uint8Array(columns * rows).map((_, tile) => {
    const left = (tile % columns) * TILE;
    const top = Math.floor(tile / columns) * TILE;
    let onBackground = 0;
    for (let step = 0; step < TILE; step++) {
      const color = colorAt(pixels, left + step, top + step);
      if (backgrounds.some((ground) => colorDistance(ground, color) <= SAME_COLOR)) onBackground++;
    }
    return onBackground === 0 ? 1 : 0;
  });
}

/** A button or banner is mostly one color. */
function isFlat(pixels: Pixels, box: Box) {
  const palette = paletteOf(pixels, box, 3);
  const main = palette[0]?.color ?? 0;
  const near = palette.filter(({ color }) => colorDistance(color, main) <= SAME_COLOR);
  return near.reduce((sum, { share }) => sum + share, 0) > 0.6;
}

/** Large bold letters fill tiles too, but hold only ink and paper. */
function isWriting(pixels: Pixels, box: Box) {
  if (heightOf(box) > LARGEST_LETTER) return false;
  const tones = paletteOf(pixels, box, 2).map(({ color, share }) => ({ tone: brightnessOf(color), share }));
  const darkest = Math.min(...tones.map(({ tone }) => tone));
  const lightest = Math.max(...tones.map(({ tone }) => tone));
  const margin = (lightest - darkest) / 4;
  const between = tones.filter(({ tone }) => tone > darkest + margin && tone < lightest - margin);
  return between.reduce((sum, { share }) => sum + share, 0) < 0.33;
}

/** JPEG bleeds color across a narrow gutter, which joins the photos on either side. Its brightness survives. */
function splitAtGutters(pixels: Pixels, backgrounds: number[], box: Box): Box[] {
  const isGutter = (x: number) =>
    backgrounds.map(brightnessOf).some((ground) => {
      let off = 0;
      for (let y = box.top; y < box.bottom; y++) {
        if (Math.abs(brightnessOf(colorAt(pixels, x, y)) - ground) > GUTTER_TOLERANCE) off++;
      }
      return off < 0.05 * heightOf(box);
    });
  const narrowest = Math.ceil(heightOf(box) / 2);
  for (let x = box.left + narrowest; x < box.right - narrowest; x++) {
    if (!isGutter(x)) continue;
    return [{ ...box, right: x }, ...splitAtGutters(pixels, backgrounds, { ...box, left: x + TILE })];
  }
  return [box];
}

/** Finds the photos on a page: solid, many-colored patches that are not its background. */
export function findPictures(pixels: Pixels): Box[] {
  const whole = { left: 0, top: 0, right: pixels.width, bottom: pixels.height };
  const backgrounds = paletteOf(pixels, whole, 5).flatMap(({ color, share }) => (share > 0.02 ? color : []));
  const columns = Math.floor(pixels.width / TILE);
  const tiles = tilesOffBackground(pixels, backgrounds, columns, Math.floor(pixels.height / TILE));

  let pictures: Box[] = [];
  eachPatch(tiles, columns, ({ left, top, right, bottom }, cells) => {
    const box = { left: left * TILE, top: top * TILE, right: right * TILE, bottom: bottom * TILE };
    const solid = cells.length * TILE * TILE > 0.4 * areaOf(box);
    if (!solid || Math.min(widthOf(box), heightOf(box)) < SMALLEST_SIDE) return;
    if (isFlat(pixels, box) || isWriting(pixels, box)) return;
    // A photo falls into pieces where it matches the background.
    const pieces = pictures.filter((picture) => overlaps(picture, box));
    pictures = [...pictures.filter((picture) => !pieces.includes(picture)), pieces.reduce(around, box)];
  });
  return pictures
    .flatMap((box) => splitAtGutters(pixels, backgrounds, box))
    .filter(
      (box) => areaOf(box) < LARGEST_SHARE * pixels.width * pixels.height && widthOf(box) < 3 * heightOf(box),
    );
}
