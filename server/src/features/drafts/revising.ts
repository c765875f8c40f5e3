import { DRAFT_LIMITS, type api, type Received } from '@market/contract';
import { invalid } from '../../platform/http/refusals';
import type { Viewer, Work } from '../../platform/work';
import { requireOwnPhotos } from '../media';
import { goods } from './goods';
import { pricesPublished, varietiesIn, varietyKey } from './memory';
import { blankPrice, ownPrice } from './price-rules';
import { insertDraft, lockDraft, lockDrafts, requireOpen, updateDraft } from './store';
import type { DraftRow } from './tables';
import { withPrice, wordsForItem, wordsForTitle, type Words } from './wording';

type Revision = Received<typeof api.reviseDraft>['body'];

/** The draft as the seller now names it. The item that it was stays one tap away. */
export async function renamed(
  work: Work,
  seller: Viewer,
  draft: DraftRow,
  { itemId, title }: Revision,
): Promise<DraftRow> {
  const words = wordsFor(work, { itemId, title }, draft.categoryId);
  if (!words) return draft;
  const others = new Set([...(draft.itemId ? [draft.itemId] : []), ...draft.alternativeIds]);
  return {
    ...draft,
    // A price read from her own list holds whatever the item is called.
    ...(draft.priceBasis.source === 'screenshot' ? words : await withPrice(work, seller, words)),
    ...(words.itemId !== draft.itemId && { variety: null, rememberedListingId: null }),
    confidence: 'sure',
    alternativeIds: [...others].filter((id) => id !== words.itemId).slice(0, DRAFT_LIMITS.alternatives),
  };
}

function wordsFor(
  work: Work,
  { itemId, title }: Revision,
  otherwise?: Words['categoryId'],
): Words | undefined {
  if (itemId) return { ...wordsForItem(goods.of(work).chosen(itemId)), ...(title && { title }) };
  return title ? wordsForTitle(work, title, otherwise) : undefined;
}

async function withVariety(
  work: Work,
  seller: Viewer,
  draft: DraftRow,
  variety: string | null,
): Promise<DraftRow> {
  const item = goods.of(work).find(draft.itemId);
  const known = varietiesIn(
    await pricesPublished(work, seller.id, item ? goods.of(work).idsInFamilyOf(item) : []),
  );
  const own = known.find(({ name }) => varietyKey(name) === varietyKey(variety ?? ''));
  return {
    ...draft,
    ...(own?.priceCents && ownPrice(own.priceCents, own.unit, `Your last price for ${own.name}`)),
    variety: own?.name ?? (variety || null),
  };
}

export async function reviseDraft(work: Work, seller: Viewer, id: string, revision: Revision) {
  const named = await renamed(work, seller, requireOpen(await lockDraft(work, seller.id, id)), revision);
  return updateDraft(
    work,
    id,
    revision.variety === undefined ? named : await withVariety(work, seller, named, revision.variety),
  );
}

export async function writeDraft(
  work: Work,
  seller: Viewer,
  written: Received<typeof api.writeDraft>['body'],
) {
  const { photoKey, fromPriceList, priceCents, unit } = written;
  const photos = photoKey ? [photoKey] : [];
  await requireOwnPhotos(work, seller.id, photos, 'photoKey');
  const suggested = await withPrice(work, seller, wordsFor(work, written) ?? wordsForTitle(work, ''));
  const unitChanged = unit && unit !== suggested.unit;
  return insertDraft(work, {
    ...suggested,
    ...(unitChanged && blankPrice(unit)),
    ...(priceCents && ownPrice(priceCents, unit || suggested.unit, 'Your price')),
    ownerId: seller.id,
    origin: fromPriceList ? 'screenshot' : 'written',
    sourcePhotoKey: photoKey,
    photos: fromPriceList ? [] : photos,
    confidence: 'sure',
  });
}

export async function mergeDrafts(work: Work, seller: Viewer, id: string, otherIds: string[]) {
  const ids = [...new Set([id, ...otherIds])];
  const rows = (await lockDrafts(work, seller.id, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  // A discarded one passes, so that a repeated request changes nothing.
  rows.filter((row) => row.id === id || row.status === 'published').forEach(requireOpen);
  const photos = [...new Set(rows.flatMap((row) => row.photos))];
  if (photos.length > DRAFT_LIMITS.merged)
    throw invalid({ draftIds: `A listing can have ${DRAFT_LIMITS.merged} photos at most` });

  for (const otherId of ids.slice(1)) await updateDraft(work, otherId, { status: 'discarded' });
  const likeDraftIds = rows.flatMap((row) => row.likeDraftIds).filter((likeId) => !ids.includes(likeId));
  return updateDraft(work, id, { photos, likeDraftIds: [...new Set(likeDraftIds)] });
}
