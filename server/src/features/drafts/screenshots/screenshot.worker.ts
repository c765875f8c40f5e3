import type { CropBox } from '@market/contract';
import sharp from 'sharp';
import { type Box, heightOf, widthOf } from './boxes';
import { findLines } from './lines';
import { readLines, startOcr } from './ocr';
import { phrasesOf } from './phrases';
import { findPictures } from './pictures';
import type { Pixels } from './pixels';
import { findProducts } from './products';

export interface Product {
  title: string;
  /** Null when it is missing or doubtful. */
  priceCents: number | null;
  unit: string | null;
  /** Where its picture is. Never the whole screenshot. */
  box: CropBox | null;
}

const LONGEST_EDGE = 3000;
const MOST_PRODUCTS = 100;
const LONGEST_TITLE = 80;

const ocr = await startOcr();

async function productsOn(pixels: Pixels, pictures: Box[]) {
  return findProducts(phrasesOf(await readLines(ocr, pixels, findLines(pixels, pictures))), pictures);
}

export default async function readProducts(image: Uint8Array): Promise<Product[]> {
  const { data, info } = await sharp(image)
    .resize(LONGEST_EDGE, LONGEST_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixels = { data, width, height };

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
