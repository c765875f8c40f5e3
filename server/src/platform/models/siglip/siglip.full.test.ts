import { availableParallelism } from 'node:os';
import { expect, test } from 'vitest';
import { readSettings } from '../../settings';
import { dot, normalized } from '../vectors';
import { openPictureModel } from './picture-model';
import { RELEASES } from './releases';
import { openTextModel } from './text-model';

const options = {
  modelDir: readSettings(process.env).MODEL_DIR,
  threads: Math.min(2, availableParallelism()),
};
const startsLike = (expected) => expected.map((value) => expect.closeTo(value, 3));

async function embedPattern(size, precision) {
  const { pixels } = RELEASES[size];
  const rgb = new Uint8Array(pixels * pixels * 3).map((_, index) => {
    const [channel, x, y] = [index % 3, Math.floor(index / 3) % pixels, Math.floor(index / 3 / pixels)];
    return (x * (channel + 1) + 2 * y) % 256;
  });
  const model = await openPictureModel(size, { ...options, precision });
  return (await model.embed(rgb).finally(model.close)).vector;
}

// The expected values are the first four of PyTorch's outputs.
test.each([
  ['base', [0.1299, -0.0166, 0.3725, 0.0196]],
  ['large', [-0.2442, -0.4386, 0.1419, -0.8941]],
])(
  'the %s picture tower matches PyTorch at full precision, and stays close in 8 bits',
  async (size, expected) => {
    const full = await embedPattern(size, 'full');
    expect([...full.slice(0, 4)]).toEqual(startsLike(expected));
    expect(dot(normalized(full), normalized(await embedPattern(size, '8-bit')))).toBeGreaterThan(0.98);
  },
);

// The large one is the same graph, behind a download twice the size.
test('the base text tower matches PyTorch at full precision', async () => {
  const embed = await openTextModel('base', options);
  expect([...(await embed('a photo of artichokes.')).slice(0, 4)]).toEqual(
    startsLike([-0.1819, -0.282, 0.0831, 0.1774]),
  );
});
