import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { fetchPinned } from './pinned-download';

const FILE = Buffer.from(Array.from({ length: 5000 }, (_, index) => index % 251));
const WANTED = FILE.subarray(1000, 4000);

const honorRange = (response, part) => response.writeHead(206).end(part);

async function hubThat(answer) {
  const ranges = [];
  const hub = createServer((request, response) => {
    const [from, to] = request.headers.range.match(/\d+/g).map(Number);
    ranges.push([from, to]);
    answer(response, FILE.subarray(from, to + 1));
  }).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  const folder = await mkdtemp(join(tmpdir(), 'market-download-'));
  onTestFinished(() => {
    hub.close().closeAllConnections();
    return rm(folder, { recursive: true });
  });
  const sha256 = createHash('sha256').update(WANTED).digest('hex');
  const pin = { url: `http://127.0.0.1:${hub.address().port}/weights`, start: 1000, bytes: 3000, sha256 };
  const path = join(folder, 'weights.bin');
  return { ranges, path, download: async (options?) => readFile(await fetchPinned(pin, path, options)) };
}

test('only the pinned bytes are fetched, once, however many want them', async () => {
  const { ranges, download } = await hubThat(honorRange);
  const shares = [];
  const onProgress = (share) => shares.push(share);
  expect(await Promise.all([download({ onProgress }), download({ onProgress })])).toEqual([WANTED, WANTED]);
  expect([ranges, shares.at(-1)]).toEqual([[[1000, 3999]], 1]);
});

test('a download that keeps breaking resumes each time', async () => {
  const { ranges, download } = await hubThat((response, part) => {
    response.writeHead(206, { 'content-length': part.length }).write(part.subarray(0, 600));
    setTimeout(() => response.destroy(), 30);
  });
  expect(await download()).toEqual(WANTED);
  expect(ranges.at(-1)[0]).toBeGreaterThan(3000);
});

test('a server that ignores ranges still gives the right bytes', async () => {
  expect(await (await hubThat((response) => response.end(FILE))).download()).toEqual(WANTED);
});

test('a damaged partial file is started again', async () => {
  const { path, download } = await hubThat(honorRange);
  await writeFile(`${path}.part`, 'left over');
  expect(await download()).toEqual(WANTED);
});

test.each([
  [
    'other content',
    (response, part) => honorRange(response, Buffer.alloc(part.length)),
    'not what this release expects',
  ],
  ['a refusal', (response) => response.writeHead(403).end(), 'answered 403'],
])('%s is reported, and leaves no file', async (_, answer, cause) => {
  const { path, download } = await hubThat(answer);
  await expect(download()).rejects.toThrow(cause);
  expect(existsSync(path)).toBe(false);
});
