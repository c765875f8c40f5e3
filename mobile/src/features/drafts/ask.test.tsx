import { DRAFT_REFUSALS, UNREADABLE_PHOTO } from '@market/contract';
import { act } from '@testing-library/react-native';
import { newId } from '@/lib';
import { aListing, aSpot, fill, openApp, pageWith, refusal, screen, setOnline, tap, within } from '@/testing';
import { aDraft, CUCUMBERS } from '@/testing/draft-samples';

const pass = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));
const refusing = (status, code, message?) => () => Promise.reject(refusal(status, message, { code }));

/** Opens the tab over a server that remembers its open drafts. */
async function openAsk(drafts = [], handlers = {}) {
  const open = new Map(drafts.map((draft) => [draft.id, draft]));
  const keep = (draft) => open.set(draft.id, draft).get(draft.id);
  const app = await openApp('/ask', {
    listSpots: pageWith(aSpot()),
    listCatalogue: pageWith(CUCUMBERS),
    listDrafts: () => pageWith(...open.values()),
    uploadPhoto: () => ({ key: newId() }),
    draftFromPhoto: ({ body }) => keep(aDraft({ sourcePhotoKey: body.photoKey })),
    writeDraft: ({ body }) => keep(aDraft({ sourcePhotoKey: body.photoKey, title: body.title })),
    discardDraft: ({ params }) => open.get(params.id),
    restoreDraft: ({ params }) => open.get(params.id),
    publishDraft: ({ body }) => aListing(body),
    ...handlers,
  });
  await pass();
  return { ...app, keep, open, published: () => app.callsTo('publishDraft').map(({ body }) => body) };
}

async function tapAndWait(name, role?) {
  await tap(name, role);
  await pass();
}

test('a photo becomes a card, and the first Publish asks for a pickup spot', async () => {
  const app = await openAsk([], { listSpots: pageWith(), createSpot: aSpot() });
  await tapAndWait('Choose photos');
  expect(screen.getByText('5 neighbors ask $3–4')).toBeTruthy();

  await tapAndWait('Publish');
  expect(app.published()).toEqual([]);
  await tapAndWait('Save pickup spot');
  expect(app.published()).toMatchObject([{ title: 'Zucchini', priceCents: 300, unit: 'lb' }]);
  expect(await screen.findByText('Live')).toBeTruthy();
});

test('offline, an alternative rewrites the card but for her price, and a refused post comes back to be fixed', async () => {
  const app = await openAsk([aDraft({ confidence: 'unsure', question: 'Zucchini or cucumbers?' })], {
    publishDraft: refusing(422, 'invalid', 'That spot is gone'),
    reviseDraft: refusing(0),
  });
  await setOnline(false);
  await fill('Price', '2.50');
  await tap('Cucumbers');
  await tapAndWait('Publish');
  expect(await screen.findByText('Queued')).toBeTruthy();

  await setOnline(true);
  await pass();
  expect(within(screen.getByLabelText('Cucumbers')).getByText('That spot is gone')).toBeTruthy();
  app.handlers.publishDraft = ({ body }) => aListing({ ...body, status: 'pending_review' });
  app.handlers.getListing = refusing(0);
  await tapAndWait('Publish');
  expect(await screen.findByText('In review')).toBeTruthy();
  expect(app.published()[1]).toMatchObject({
    itemId: 'cucumbers',
    title: 'Cucumbers',
    description: 'Crisp in salads.',
    unit: 'each',
    priceCents: 250,
  });
});

test('a photo with no goods is kept, for Retry or her own words', async () => {
  const app = await openAsk([], { draftFromPhoto: refusing(422, DRAFT_REFUSALS.noGoods, UNREADABLE_PHOTO) });
  await tapAndWait('Add photos');
  await tapAndWait('Retry');
  expect(screen.getByText(UNREADABLE_PHOTO)).toBeTruthy();

  await tap('Write it myself');
  await fill('Item name', 'Willow wreath');
  await tapAndWait('Use “Willow wreath”');
  const [{ body }] = app.callsTo('draftFromPhoto');
  expect(app.callsTo('uploadPhoto')).toHaveLength(1);
  expect(app.callsTo('writeDraft')[0].body).toMatchObject({ ...body, title: 'Willow wreath' });
});

test('a busy model is asked again, and writing that it cannot read opens quick-entry rows', async () => {
  const app = await openAsk([], {
    draftFromPhoto: refusing(429, DRAFT_REFUSALS.busy),
    readPriceList: { drafts: [], unreadable: true },
  });
  await tapAndWait('Add photos');
  expect(screen.getByText('Waiting its turn')).toBeTruthy();
  app.handlers.draftFromPhoto = refusing(422, DRAFT_REFUSALS.priceList);
  await pass(5000);

  await fill('Item 1', 'Rhubarb');
  await fill('Price 1', '5');
  await fill('Item 2', 'Sorrel');
  await tapAndWait('Make 2 drafts');
  expect(app.callsTo('writeDraft').map(({ body }) => [body.title, body.fromPriceList])).toEqual([
    ['Rhubarb', true],
    ['Sorrel', true],
  ]);
  expect(screen.getAllByLabelText('Price').map(({ props }) => props.value)).toEqual(['5', '3']);
});

test('Undo brings a discarded card back with its edits, and selecting leaves out an unsure card', async () => {
  const app = await openAsk([aDraft()]);
  await fill('Quantity', '6');
  await tapAndWait('Discard');
  app.keep(aDraft({ title: 'Kale', confidence: 'unsure', question: 'Kale or cucumbers?' }));
  await tapAndWait('Undo');
  expect(app.callsTo('restoreDraft')).toHaveLength(1);

  await tap('Select ready');
  expect(app.published()).toEqual([]);
  await tapAndWait('Publish 1 listing');
  expect(app.published()).toMatchObject([{ title: 'Zucchini', quantity: 6 }]);
});

test('like photos merge, and a restock takes the old recipe only on a yes', async () => {
  const remembered = {
    listingId: newId(),
    title: 'Sourdough',
    status: 'sold_out',
    canRestock: true,
    recipe: { ingredients: 'Flour, salt', allergens: 'Wheat' },
  };
  const first = aDraft({
    title: 'Sourdough',
    categoryId: 'baked-goods',
    remembered,
    createdAt: '2027-01-01T00:00:00Z',
  });
  const second = aDraft({ likeDraftIds: [first.id] });
  const app = await openAsk([first, second]);
  app.handlers.mergeDrafts = () =>
    app.open.delete(second.id) && app.keep({ ...first, photos: [...first.photos, ...second.photos] });

  await tapAndWait('Merge');
  expect(screen.getByLabelText('2 photos')).toBeTruthy();
  expect(screen.getByText('Will be reviewed before it goes live')).toBeTruthy();
  await tap('Restock it', 'radio');
  await tapAndWait('Restock');
  expect(app.published()).toEqual([]);

  await tap('Yes, the same');
  await tapAndWait('Restock');
  expect(app.published()).toMatchObject([{ restock: true, ingredients: 'Flour, salt', allergens: 'Wheat' }]);
});
