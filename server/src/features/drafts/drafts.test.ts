import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { api, DRAFT_REFUSALS, UNREADABLE_PHOTO } from '@market/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { fixedDrafts, photoOf } from '../../../test/fixed-drafts';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp({ standIns: [fixedDrafts] });
const byId = ({ id }) => ({ params: { id } });

async function newSeller(options?) {
  const seller = await town.signUp(options);
  await seller.spot();
  const on = (endpoint) => (draft, body?) => seller.call(endpoint, { ...byId(draft), body });
  return {
    ...seller,
    draft: async (scene = 'tomatoes') =>
      seller.call(api.draftFromPhoto, { body: { photoKey: await seller.upload(await photoOf(scene)) } }),
    write: (body) => seller.call(api.writeDraft, { body }),
    publish: on(api.publishDraft),
    revise: on(api.reviseDraft),
    merge: on(api.mergeDrafts),
    crop: on(api.cropDraft),
    openIds: async () => (await seller.call(api.listDrafts)).items.map(({ id }) => id),
    listings: async () => (await seller.call(api.listOwnListings)).items,
  };
}

describe('a draft', () => {
  test('is filled in from the catalogue, and nothing is listed until Publish', async () => {
    const seller = await newSeller();
    const draft = await seller.draft();
    expect(draft).toMatchObject({
      title: 'Tomatoes',
      categoryId: 'vegetables',
      unit: 'lb',
      confidence: 'sure',
      question: null,
      regulated: false,
      status: 'open',
    });
    expect(await seller.listings()).toEqual([]);
    const listing = await seller.publish(draft, { quantity: 6 });
    expect(listing).toMatchObject({
      status: 'active',
      type: 'sell',
      title: 'Tomatoes',
      description: draft.description,
      priceCents: draft.suggestedPriceCents,
      quantity: 6,
      photos: [draft.sourcePhotoKey],
    });
    expect(await seller.openIds()).toEqual([]);
    await seller.call(api.deleteListing, byId(listing));
  });

  test('makes one listing from three taps on Publish', async () => {
    const seller = await newSeller();
    const draft = await seller.draft('zucchini');
    const replies = await Promise.all([1, 2, 3].map(() => seller.publish(draft)));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await seller.listings()).toHaveLength(1);
  });

  test('stays open when Publish is refused', async () => {
    const seller = await newSeller();
    const draft = await seller.write({});
    await expect(seller.publish(draft)).rejects.toThrow('Enter a title');
    await expect(seller.publish(draft, { title: 'Pawpaws' })).rejects.toThrow('Enter a price');
    expect(await seller.publish(draft, { title: 'Pawpaws', type: 'free' })).toMatchObject({
      status: 'active',
      priceCents: null,
    });
  });

  test('and its photo are hidden from everyone else', async () => {
    const [seller, other] = [await newSeller(), await newSeller()];
    const draft = await seller.draft();
    for (const endpoint of [api.getDraft, api.publishDraft, api.discardDraft]) {
      expect((await other.attempt(endpoint, byId(draft))).status).toBe(404);
    }
    expect((await other.attempt(api.getPhoto, { params: { key: draft.sourcePhotoKey } })).status).toBe(404);
    await expect(
      other.call(api.draftFromPhoto, { body: { photoKey: draft.sourcePhotoKey } }),
    ).rejects.toThrow('gave 422');
    await expect(other.merge(await other.draft(), { draftIds: [draft.id] })).rejects.toThrow('gave 404');
  });

  test('is refused for a photo with no goods, which can still be written by hand', async () => {
    const seller = await newSeller();
    const photoKey = await seller.upload(await photoOf('dog'));
    const { status, body } = await seller.attempt(api.draftFromPhoto, { body: { photoKey } });
    expect([status, body.error.code, body.error.message]).toEqual([
      422,
      DRAFT_REFUSALS.noGoods,
      UNREADABLE_PHOTO,
    ]);
    expect(await seller.write({ photoKey })).toMatchObject({
      title: '',
      photos: [photoKey],
      suggestedPriceCents: null,
    });
  });

  test('asks when unsure, and one tap rewrites it', async () => {
    const seller = await newSeller();
    const draft = await seller.draft('zucchini');
    expect(draft).toMatchObject({ confidence: 'unsure', question: 'Zucchini or cucumbers?' });
    const chosen = await seller.revise(draft, { itemId: draft.alternatives[0].itemId });
    expect(chosen).toMatchObject({ title: 'Cucumbers', confidence: 'sure', question: null });
    expect(chosen.description).not.toBe(draft.description);
    expect(chosen.alternatives.map(({ title }) => title)).toEqual(['Zucchini', 'Okra', 'Green beans']);
  });

  test('takes a typed title, and fills in only what that title names', async () => {
    const seller = await newSeller();
    const draft = await seller.draft();
    expect(await seller.revise(draft, { title: 'Lavender honey soap' })).toMatchObject({
      title: 'Lavender honey soap',
      itemId: 'soap',
      categoryId: 'body-care',
    });
    expect(await seller.revise(draft, { title: 'Thingamajig' })).toMatchObject({
      itemId: null,
      description: '',
      suggestedPriceCents: null,
    });
  });

  test('publishes as an item that was chosen offline', async () => {
    const seller = await newSeller();
    expect(
      await seller.publish(await seller.draft(), { itemId: 'persimmons', priceCents: 125 }),
    ).toMatchObject({ title: 'Persimmons', categoryId: 'fruit', priceCents: 125 });
  });

  test('for a jar asks for ingredients, warns of the label, and says that it will be reviewed', async () => {
    const seller = await newSeller();
    const draft = await seller.draft('jam');
    expect(draft).toMatchObject({ asksIngredients: true, labelWarning: true, regulated: true });
    expect(await seller.publish(draft)).toMatchObject({
      status: 'pending_review',
      ingredients: null,
      allergens: null,
    });
  });

  test('can be discarded and brought back, but not published while discarded', async () => {
    const seller = await newSeller();
    const draft = await seller.draft();
    await seller.call(api.discardDraft, byId(draft));
    await expect(seller.publish(draft)).rejects.toThrow('already discarded');
    await seller.call(api.restoreDraft, byId(draft));
    expect(await seller.openIds()).toEqual([draft.id]);
  });

  test('suggests merging like photos, and merges up to eight', async () => {
    const seller = await newSeller();
    const [first, other, second] = [
      await seller.draft(),
      await seller.draft('harvest'),
      await seller.draft(),
    ];
    expect([other.mixedHarvest, other.likeDraftIds, second.likeDraftIds]).toEqual([true, [], [first.id]]);
    await seller.merge(first, { draftIds: [second.id] });
    expect((await seller.merge(first, { draftIds: [second.id] })).photos).toEqual([
      ...first.photos,
      ...second.photos,
    ]);
    expect(await seller.openIds()).toEqual([other.id, first.id]);

    const seven = await Promise.all(Array.from({ length: 7 }, () => seller.draft()));
    await expect(seller.merge(first, { draftIds: seven.map(({ id }) => id) })).rejects.toThrow(
      '8 photos at most',
    );
    expect(await seller.openIds()).toHaveLength(9);
  });

  test('publishes its crop, and keeps the whole photo private', async () => {
    const [seller, buyer] = [await newSeller(), await town.signUp()];
    const draft = await seller.draft('jam');
    await seller.crop(draft, {
      photoKey: draft.sourcePhotoKey,
      box: { left: 0.5, top: 0, width: 0.5, height: 0.25 },
    });
    const { photos } = await seller.publish(draft, { itemId: 'plums' });
    expect(
      await sharp(await buyer.call(api.getPhoto, { params: { key: photos[0] } })).metadata(),
    ).toMatchObject({ width: 32, height: 12 });
    expect((await buyer.attempt(api.getPhoto, { params: { key: draft.sourcePhotoKey } })).status).toBe(404);
  });

  test('from a price list never publishes that picture whole', async () => {
    const seller = await newSeller();
    const photoKey = await seller.upload(await photoOf('screenshot'));
    const draft = await seller.write({
      photoKey,
      fromPriceList: true,
      title: 'Kale',
      priceCents: 300,
      unit: 'bag',
    });
    await expect(seller.publish(draft, { photos: [photoKey] })).rejects.toThrow('never published');
    await expect(
      seller.crop(draft, { photoKey, box: { left: 0, top: 0, width: 1, height: 1 } }),
    ).rejects.toThrow('never published');
    expect(await seller.publish(draft)).toMatchObject({
      title: 'Kale',
      priceCents: 300,
      unit: 'bag',
      photos: [],
    });
  });
});

describe('a shop screenshot', () => {
  test('becomes a draft for each product, in place of the card that was switched', async () => {
    const seller = await newSeller();
    const photoKey = await seller.upload(
      await readFile(join(import.meta.dirname, '../../../test/shop-screenshot.png')),
    );
    const card = await seller.write({ photoKey });
    const { drafts, unreadable } = await seller.call(api.readPriceList, {
      body: { photoKey, replacesDraftId: card.id },
    });
    expect(unreadable).toBe(false);
    expect(drafts).toMatchObject([
      { title: 'Heirloom Tomatoes', suggestedPriceCents: 450, unit: 'lb', categoryId: 'vegetables' },
      { title: 'Peach Jam', suggestedPriceCents: 700, unit: 'jar', regulated: true },
    ]);
    expect(drafts.flatMap(({ photos }) => photos)).not.toContain(photoKey);
    expect(await seller.openIds()).not.toContain(card.id);
  });

  test('with no legible writing says so', async () => {
    const seller = await newSeller();
    const body = { photoKey: await seller.upload(await photoOf('screenshot')) };
    expect((await seller.attempt(api.draftFromPhoto, { body })).body.error.code).toBe(
      DRAFT_REFUSALS.priceList,
    );
    expect(await seller.call(api.readPriceList, { body })).toEqual({ drafts: [], unreadable: true });
  });
});

describe('the price', () => {
  const at = { zip: '97201', lat: 45.5, lng: -122.69 };
  const okra = (priceCents, fields?) => ({ title: 'Okra', priceCents, unit: 'lb', ...fields });
  const post = async (fields) => (await town.signUp({ at })).post(fields);

  test("is the guide's, then the median of three neighbors, then the seller's own", async () => {
    const seller = await newSeller({ at });
    const suggestion = () => seller.write({ itemId: 'okra' });
    await post(okra(300));
    await post(okra(400, { title: 'Tender red okra, just picked', unit: 'per pound' }));
    await post(okra(9000, { unit: 'bushel' }));
    await post(okra(9000, { title: 'Collard greens', description: 'Good with okra' }));
    await (await town.signUp()).post(okra(9000));
    expect((await suggestion()).priceBasis.source).toMatch(/guide|estimate/);

    await post(okra(325));
    expect(await suggestion()).toMatchObject({
      suggestedPriceCents: 325,
      unit: 'lb',
      priceBasis: { source: 'nearby', label: '3 neighbors ask $3–4' },
    });

    await seller.post(okra(550, { unit: 'quart' }));
    expect(await suggestion()).toMatchObject({
      suggestedPriceCents: 550,
      unit: 'quart',
      priceBasis: { source: 'own' },
    });
  });
});

describe("a seller's memory", () => {
  test("proposes a like photo's words and price to her alone", async () => {
    const [seller, other] = [await newSeller(), await newSeller()];
    const words = { title: 'Armenian cucumbers', description: 'Long and mild.', unit: 'each' };
    const listing = await seller.publish(await seller.draft('zucchini'), { ...words, priceCents: 175 });
    expect(await seller.draft('zucchini')).toMatchObject({
      ...words,
      suggestedPriceCents: 175,
      confidence: 'sure',
      remembered: { listingId: listing.id, canRestock: true },
    });
    expect(await seller.draft('jam')).toMatchObject({ title: 'Jam', remembered: null });
    expect(await other.draft('zucchini')).toMatchObject({
      title: 'Zucchini',
      confidence: 'unsure',
      remembered: null,
    });
  });

  test('also knows the photo of a listing from the Post form', async () => {
    const seller = await newSeller();
    const photos = [await seller.upload(await photoOf('tomatoes'))];
    const listing = await seller.post({ title: 'Ugly but tasty tomatoes', priceCents: 150, photos });
    expect(await seller.draft()).toMatchObject({
      title: listing.title,
      suggestedPriceCents: 150,
      remembered: { listingId: listing.id },
    });
  });

  test("never lends a mushroom's species to another photo", async () => {
    const seller = await newSeller();
    await seller.publish(await seller.draft(), { itemId: 'mushrooms', title: 'Chanterelles' });
    expect(await seller.draft()).toMatchObject({ title: 'Tomatoes', remembered: null });
  });

  test('keeps her varieties, each with its own price, after their listings are gone', async () => {
    const [seller, other] = [await newSeller(), await newSeller()];
    const first = await seller.publish(await seller.draft(), { variety: 'Cherokee Purple', priceCents: 600 });
    const second = await seller.publish(await seller.draft(), { variety: 'Early Girl', priceCents: 300 });
    expect([first.title, second.title]).toEqual(['Cherokee Purple tomatoes', 'Early Girl tomatoes']);
    await seller.call(api.deleteListing, byId(first));

    const draft = await seller.draft();
    expect(draft.varieties.map(({ name, priceCents }) => [name, priceCents])).toEqual([
      ['Early Girl', 300],
      ['Cherokee Purple', 600],
    ]);
    expect(await seller.revise(draft, { variety: 'cherokee purple' })).toMatchObject({
      variety: 'Cherokee Purple',
      suggestedPriceCents: 600,
    });
    expect((await other.draft()).varieties).toEqual([]);
  });

  test('carries a recipe over only when she confirms it', async () => {
    const seller = await newSeller();
    const recipe = { ingredients: 'Plums, sugar', allergens: 'None' };
    await seller.publish(await seller.draft('jam'), recipe);
    const draft = await seller.draft('jam');
    expect(draft.remembered).toMatchObject({ recipe, canRestock: false });
    await expect(seller.publish(draft, { restock: true })).rejects.toThrow('Same recipe as last time?');
    expect(await seller.publish(draft)).toMatchObject({ ingredients: null, allergens: null });
  });

  test('restocks a sold-out, expired listing in place, and an open draft keeps its photo that long', async () => {
    const seller = await newSeller();
    const listing = await seller.publish(await seller.draft(), { quantity: 0 });
    const draft = await seller.draft();
    town.advance({ days: 31 });
    await town.sweep();
    expect((await seller.attempt(api.getPhoto, { params: { key: draft.sourcePhotoKey } })).status).toBe(200);
    expect(await seller.publish(draft, { restock: true, quantity: 9 })).toMatchObject({
      id: listing.id,
      status: 'active',
      quantity: 9,
      photos: listing.photos,
    });
    expect(await seller.listings()).toHaveLength(1);
  });
});
