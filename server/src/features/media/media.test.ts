import { api } from '@market/contract';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { plainPhoto } from '../../../test/client';
import { storedFiles } from '../../../test/stored-files';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp();
let owner;
beforeAll(async () => void (owner = await town.signUp()));

const fetchPhoto = (client, key, size?) => client.attempt(api.getPhoto, { params: { key }, query: { size } });
const blank = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });

test('a stored photo is upright, in two sizes, and has no metadata', async () => {
  const tagged = await sharp(await plainPhoto('green', 3000, 2250))
    .withExif({ IFD0: { Artist: 'A. Grower' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 4/1 30/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect((await sharp(tagged).metadata()).exif).toBeDefined();

  const key = await owner.upload(tagged);
  for (const [size, height] of [
    ['detail', 2560],
    ['feed', 900],
  ]) {
    const stored = await sharp((await fetchPhoto(owner, key, size)).body).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: height * 0.75, height });
    expect([stored.exif, stored.xmp, stored.iptc, stored.icc, stored.orientation].filter(Boolean)).toEqual(
      [],
    );
  }
});

test('a long screenshot keeps its length', async () => {
  const file = await plainPhoto('white', 1080, 7000);
  expect(await owner.call(api.uploadPhoto, { file })).toMatchObject({ width: 1080, height: 7000 });
});

test.each([
  ['transparent', () => blank(20, 20, '#0000').png()],
  ['gray', () => blank(20, 20).toColorspace('b-w').png()],
  ['16-bit', () => blank(20, 20).toColorspace('rgb16').png()],
])('a %s picture of nothing comes out white', async (_, draw) => {
  const { body } = await fetchPhoto(owner, await owner.upload(await draw().toBuffer()));
  expect((await sharp(body).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test.each([
  ['text', async () => Buffer.from('not a photo'), 415, 'not a photo'],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    'not a photo',
  ],
  ['a PDF', async () => Buffer.from('%PDF-1.4\n'), 415, 'not a photo'],
  ['an empty file', async () => Buffer.alloc(0), 400, 'not empty'],
  ['half a photo', async () => (await plainPhoto('red', 900, 900)).subarray(0, 2000), 422, 'damaged'],
  [
    'too many pixels',
    () =>
      sharp(Buffer.alloc(81e6), { raw: { width: 9000, height: 9000, channels: 1 } })
        .toColorspace('b-w')
        .png()
        .toBuffer(),
    413,
    '65 megapixels',
  ],
  ['too many bytes', async () => Buffer.alloc(26 * 2 ** 20), 413, '25 MB'],
])('%s is refused with the cause', async (_, make, status, cause) => {
  const refusal = await owner.attempt(api.uploadPhoto, { file: await make() });
  expect([refusal.status, refusal.body.error.message]).toEqual([status, expect.stringContaining(cause)]);
});

test("a photo is its owner's alone until it is published", async () => {
  const [neighbor, moderator] = [await town.signUp(), await town.moderator()];
  const key = await owner.upload();
  const statuses = () =>
    Promise.all([town.stranger, neighbor, moderator].map(async (one) => (await fetchPhoto(one, key)).status));
  expect(await statuses()).toEqual([401, 404, 404]);
  await owner.post({ photos: [key] });
  expect(await statuses()).toEqual([401, 200, 200]);
});

test('an upload that nothing uses is swept after 30 days, with its files', async () => {
  const [used, unused] = [await owner.upload(), await owner.upload()];
  await owner.post({ photos: [used] });
  const kept = async (days) => {
    town.advance({ days });
    await town.sweep();
    return [used, unused].map(
      (key) => storedFiles(town.app.services.settings.DATA_DIR).filter((name) => name.startsWith(key)).length,
    );
  };
  expect(await kept(29)).toEqual([2, 2]);
  expect(await kept(2)).toEqual([2, 0]);
});
