import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { createScreenshotReader, ReaderBusy } from '.';
import { READER_LIMITS } from './reader';

// Two cards on a dark page. Their drawn pictures are 300 px square, at (20, 80) and (340, 80).
const SHOP = readFileSync(new URL('../../../../test/shop-screenshot.png', import.meta.url));

function open(limits = {}) {
  const reader = createScreenshotReader({ ...READER_LIMITS, ...limits });
  onTestFinished(reader.close);
  return reader;
}

test('a shop gives each product its title, current price and own picture; a blank page or a broken file gives none', async () => {
  const reader = open();
  const boxAt = (left) => ({
    left: expect.closeTo(left / 660, 1.5),
    top: expect.closeTo(80 / 560, 1.5),
    width: expect.closeTo(300 / 660, 1.5),
    height: expect.closeTo(300 / 560, 1.5),
  });
  await expect(reader.read(Buffer.from('no picture'))).rejects.toThrow(/unsupported image/);
  expect(await reader.read(await sharp(SHOP).jpeg().toBuffer())).toEqual([
    { title: 'Heirloom Tomatoes', priceCents: 450, unit: 'lb', box: boxAt(20) },
    { title: 'Peach Jam', priceCents: 700, unit: null, box: boxAt(340) },
  ]);
  expect(await reader.read(await sharp(SHOP).linear(0, 200).toBuffer())).toEqual([]);
});

test('a tilted photo of a list keeps each price with its own title', async () => {
  const tilted = await sharp(SHOP).extract({ left: 0, top: 385, width: 660, height: 175 }).toBuffer();
  const products = await open().read(await sharp(tilted).rotate(6, { background: '#181818' }).toBuffer());
  expect(products).toMatchObject([
    { title: 'Heirloom Tomatoes', priceCents: 450, box: null },
    { title: 'Peach Jam', priceCents: 700, box: null },
  ]);
});

test('a reading that overruns is stopped, and one past the queue is refused', async () => {
  const reader = open({ waiting: 1, timeoutMs: 1 });
  const outcomes = await Promise.allSettled([SHOP, SHOP, SHOP].map(reader.read));
  expect(outcomes.map(({ reason }) => reason)).toMatchObject([
    { name: 'AbortError' },
    { name: 'AbortError' },
    expect.any(ReaderBusy),
  ]);
});
