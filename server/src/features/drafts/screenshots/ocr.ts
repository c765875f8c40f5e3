import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import Tesseract from 'tesseract.js';
import { type Ink, inkOf } from './ink';
import type { LineShape } from './lines';
import type { Pixels } from './pixels';

export interface TextLine extends LineShape, Pick<Ink, 'contrast' | 'weight'> {
  /** Each with a confidence from 0 to 100. */
  words: { text: string; confidence: number }[];
  /** The confidence in its least certain digit. */
  figureConfidence: number;
}

const ROW = { height: 44, pitch: 64, margin: 16, longest: 3000 };

export async function startOcr() {
  const languagePackage = createRequire(import.meta.url).resolve('@tesseract.js-data/eng');
  const ocr = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: join(dirname(languagePackage), '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await ocr.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return ocr;
}

/** Sets the lines one under another at one size, so that columns and photos cannot confuse the reading. */
async function stack(inks: Ink[]) {
  const rows = await Promise.all(
    inks.map(({ data, width, height }) =>
      sharp(data, { raw: { width, height, channels: 1 } })
        .resize(ROW.longest, ROW.height, { fit: 'inside' })
        .extractChannel(0)
        .raw()
        .toBuffer({ resolveWithObject: true }),
    ),
  );
  const width = Math.max(...rows.map(({ info }) => info.width)) + 2 * ROW.margin;
  const height = rows.length * ROW.pitch + ROW.margin;
  const sheet = Buffer.alloc(width * height, 255);
  rows.forEach(({ data, info }, row) => {
    for (let y = 0; y < info.height; y++) {
      const to = (row * ROW.pitch + ROW.margin + y) * width + ROW.margin;
      data.copy(sheet, to, y * info.width, (y + 1) * info.width);
    }
  });
  return sharp(sheet, { raw: { width, height, channels: 1 } })
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}

export async function readLines(
  ocr: Tesseract.Worker,
  pixels: Pixels,
  shapes: LineShape[],
): Promise<TextLine[]> {
  if (shapes.length === 0) return [];
  const lines = shapes.map((shape) => ({ shape, ink: inkOf(pixels, shape) }));
  const { data } = await ocr.recognize(
    await stack(lines.map(({ ink }) => ink)),
    {},
    { text: false, blocks: true },
  );
  const words = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words);

  return lines.flatMap(({ shape, ink: { contrast, weight } }, row) => {
    const own = words.filter(
      ({ bbox }) => Math.floor((bbox.y0 + bbox.y1 - ROW.margin) / 2 / ROW.pitch) === row,
    );
    const digits = own.flatMap(({ symbols }) => symbols).filter(({ text }) => /\d/.test(text));
    const figureConfidence = Math.min(100, ...digits.map(({ confidence }) => confidence));
    return own.length > 0 ? { ...shape, contrast, weight, words: own, figureConfidence } : [];
  });
}
