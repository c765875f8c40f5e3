import type { CropBox } from '@market/contract';
import sharp, { type Sharp } from 'sharp';
import { type Box, heightOf, widthOf } from './boxes';
import { findMarks, linesOf } from './lines';
import { readLines, startOcr } from './ocr';
import { phrasesOf } from './phrases';
import { findPictures } from './pictures';
import type { Pixels } from './pixels';
import { findProducts } from './products';
import { tiltOf } from './tilt';

export interface Product {
  title: string;
  /** Null when it is missing or doubtful. */
  priceCents: number | null;
  unit: string | null;
  /** Where its picture is. Never the whole screenshot. */
  box: CropBox | null;
}

const LONGEST_EDGE = 3000;
/** Narrower than this, letters are too small to tell apart. */
const SMALL_SCREEN = 700;
const MOST_PRODUCTS = 100;
const LONGEST_TITLE = 80;

const ocr = await startOcr();

async function pixelsOf(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

async function productsOn(pixels: Pixels, pictures: Box[]) {
  const read = async (page: Pixels, marks: Box[]) => phrasesOf(await readLines(ocr, page, linesOf(marks)));
  const marks = findMarks(pixels, pictures);
  const tilt = tiltOf(marks);
  if (tilt === 0) return findProducts(await read(pixels, marks), pictures);

  // Tilted writing is a photo of a printed list, which has no product pictures to crop.
  const { data, width, height } = pixels;
  const level = await pixelsOf(sharp(data, { raw: { width, height, channels: 3 } }).rotate(-tilt));
  return findProducts(await read(level, findMarks(level, [])), []);
}

export default async function readProducts(image: Uint8Array): Promise<Product[]> {
  const stored = await sharp(image).metadata();
  const enlargement = Math.min(stored.width, stored.height) < SMALL_SCREEN ? 2 : 1;
  const edge = Math.min(LONGEST_EDGE, enlargement * Math.max(stored.width, stored.height));
  const pixels = await pixelsOf(
    sharp(image).resize(edge, edge, { fit: 'inside' }).flatten({ background: 'white' }).toColourspace('srgb'),
  );
  const { width, height } = pixels;

  const pictures = findPictures(pixels);
  let products = await productsOn(pixels, pictures);
  // In a photo of a printed list, the paper itself can pass for a picture.
  if (products.length === 0 && pictures.length > 0) products = await productsOn(pixels, []);

  return products.slice(0, MOST_PRODUCTS).map(({ title, priceCents, unit, picture }) => ({
    title: title.slice(0, LONGEST_TITLE).replace(/[ ,&]+$/, ''),
    priceCents,
    unit,
    box: picture && {
      left: picture.left / width,
      top: picture.top / height,
      width: widthOf(picture) / width,
      height: heightOf(picture) / height,
    },
  }));
}
