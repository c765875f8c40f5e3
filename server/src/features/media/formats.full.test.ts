import { readFileSync } from 'node:fs';
import { api } from '@market/contract';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { samplePhoto } from '../../../test/photo-folder';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp();
const formats = parse(readFileSync(samplePhoto('formats', 'formats.tsv')), {
  delimiter: '\t',
  columns: true,
});
let owner;
beforeAll(async () => void (owner = await town.signUp()));

const stored = async (file) =>
  owner.call(api.getPhoto, {
    params: { key: await owner.upload(readFileSync(samplePhoto('formats', file))) },
  });

test.each(formats)(
  '$file comes out upright and without metadata',
  async ({ file, upright_size: uprightSize }) => {
    const [width, height] = uprightSize.split('x').map(Number);
    const facts = await sharp(await stored(file)).metadata();
    expect(facts.width / facts.height).toBeCloseTo(width / height, 2);
    expect([facts.exif, facts.xmp, facts.iptc, facts.icc, facts.orientation].filter(Boolean)).toEqual([]);
  },
);

test('all eight orientations give the same picture', async () => {
  const thumbnail = async (turn) =>
    sharp(await stored(`Landscape_${turn}.jpg`))
      .resize(12, 8)
      .raw()
      .toBuffer();
  const upright = await thumbnail(1);
  for (let turn = 2; turn <= 8; turn++) {
    const difference = (await thumbnail(turn)).reduce(
      (sum, value, at) => sum + Math.abs(value - upright[at]),
      0,
    );
    expect(difference / upright.length).toBeLessThan(3);
  }
});
