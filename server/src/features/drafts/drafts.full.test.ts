import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, DRAFT_REFUSALS, showDollars } from '@market/contract';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { signUp } from '../../../test/client';
import { isRight, labelledPhotos } from '../../../test/labelled-photos';
import { samplePhoto } from '../../../test/photo-folder';
import { startServer } from '../../../test/server-process';
import { startTestApp } from '../../../test/test-app';
import { recognizer } from './recognition/recognizer';

async function townWith(environment = {}) {
  const town = await startTestApp({ environment });
  onTestFinished(town.close);
  const seller = await town.signUp();
  const status = async () => (await town.stranger.call(api.health)).ai;
  const draftKey = (photoKey) => seller.attempt(api.draftFromPhoto, { body: { photoKey } });
  return {
    seller,
    status,
    draftKey,
    draft: async (photo?) => draftKey(await seller.upload(photo)),
    async loadModels() {
      recognizer.of(town.app.services).start();
      await vi.waitUntil(async () => (await status()) !== 'loading', { timeout: 500_000, interval: 200 });
    },
  };
}

const photos = labelledPhotos(samplePhoto('labelled'));
const goods = photos.filter(({ accept }) => accept.length > 0);
const spreadOf = (list, count) =>
  Array.from({ length: count }, (_, index) => list[Math.floor((index * list.length) / count)]);

test('the real models name goods, refuse what is not, and know a screenshot', async () => {
  const { draft, loadModels } = await townWith();
  await loadModels();
  let [named, refused] = [0, 0];
  for (const photo of spreadOf(goods, 40))
    named += Number(isRight(photo, (await draft(await readFile(photo.path))).body.title));
  for (const { path } of spreadOf(
    photos.filter(({ accept }) => accept.length === 0),
    10,
  )) {
    refused += Number((await draft(await readFile(path))).body.error?.code === DRAFT_REFUSALS.noGoods);
  }
  expect(named).toBeGreaterThanOrEqual(35);
  expect(refused).toBeGreaterThanOrEqual(9);
  const screenshot = await readFile(join(import.meta.dirname, '../../../test/shop-screenshot.png'));
  expect((await draft(screenshot)).body.error.code).toBe(DRAFT_REFUSALS.priceList);
});

test("a shop's page full of one kind of goods is read as a shop, not as those goods", async () => {
  const { seller, draftKey, loadModels } = await townWith();
  await loadModels();
  const tile = await sharp(goods[0].path).resize(380, 380).toBuffer();
  const products = ['Small Bunch', 'Large Bunch', 'Gift Bunch', 'Party Bunch'].map((title, index) => ({
    title,
    suggestedPriceCents: 350 + 100 * index,
    left: 16 + (index % 2) * 396,
    top: 16 + Math.floor(index / 2) * 460,
  }));
  const captions = products.map(
    ({ title, suggestedPriceCents, left, top }) =>
      `<text x="${left}" y="${top + 408}">${title}</text><text x="${left}" y="${top + 436}">${showDollars(suggestedPriceCents)}</text>`,
  );
  const page = `<svg width="808" height="936" font-size="22" font-family="sans-serif"><rect width="808" height="936" fill="white"/>${captions.join('')}</svg>`;
  const tiles = products.map(({ left, top }) => ({ input: tile, left, top }));
  const photoKey = await seller.upload(await sharp(Buffer.from(page)).composite(tiles).png().toBuffer());

  expect((await draftKey(photoKey)).body.error?.code).toBe(DRAFT_REFUSALS.priceList);
  const { drafts } = await seller.call(api.askAssistant, { body: { photoKeys: [photoKey] } });
  expect(drafts).toMatchObject(
    products.map(({ title, suggestedPriceCents }) => ({
      title,
      suggestedPriceCents,
      photos: [expect.any(String)],
    })),
  );
});

test('with the small model alone, a second shot of published goods recalls them, and other goods do not', async () => {
  const { seller, draft, loadModels } = await townWith({ LARGE_MODEL: 'off' });
  await Promise.all([loadModels(), seller.spot()]);
  const [first] = goods;
  const other = goods.find(({ accept }) => accept[0] !== first.accept[0]);
  const { body } = await draft(await readFile(first.path));
  await seller.call(api.publishDraft, { params: { id: body.id }, body: { title: 'My own name for these' } });

  const secondShot = await sharp(first.path).flop().modulate({ brightness: 1.1 }).resize(400, 360).toBuffer();
  expect((await draft(secondShot)).body.title).toBe('My own name for these');
  expect((await draft(await readFile(other.path))).body.remembered).toBeNull();
});

test('past its bounded queue a seller gets a 429 to retry', async () => {
  const { seller, draftKey, loadModels } = await townWith({ LARGE_MODEL: 'off' });
  await loadModels();
  const photoKey = await seller.upload(await readFile(goods[0].path));
  const replies = await Promise.all(Array.from({ length: 70 }, () => draftKey(photoKey)));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 429]));
  expect(replies.find(({ status }) => status === 429).headers.get('retry-after')).toBe('3');
});

test('a server that is stopped while drafting replies first, then exits cleanly', async () => {
  const server = await startServer({ LARGE_MODEL: 'off' });
  onTestFinished(() => server.stop());
  await server.modelsReady();
  const seller = await signUp(server.address);
  const body = { photoKey: await seller.upload(await readFile(goods[0].path)) };
  const drafts = Array.from({ length: 8 }, () => seller.call(api.draftFromPhoto, { body }));
  await Promise.race(drafts);
  expect(await server.stop()).toBe(0);
  expect(await Promise.all(drafts)).toHaveLength(8);
});

test('while the model loads or cannot be had, drafting says so and the rest works', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'market-models-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'a-file'), '');
  const { seller, status, draft, loadModels } = await townWith({
    MODEL_DIR: join(folder, 'a-file'),
    LOG_LEVEL: 'silent',
  });
  expect([await status(), (await draft()).body.error.code]).toEqual(['loading', DRAFT_REFUSALS.loading]);
  await loadModels();
  expect([await status(), (await draft()).body.error.code]).toEqual([
    'unavailable',
    DRAFT_REFUSALS.unavailable,
  ]);
  expect(await seller.call(api.writeDraft, { body: { itemId: 'kale' } })).toMatchObject({ title: 'Kale' });
});
