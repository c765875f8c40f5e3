import { DRAFT_LIMITS, DRAFT_REFUSALS, UNREADABLE_PHOTO } from '@market/contract';
import { subHours } from 'date-fns';
import { and, desc, gt } from 'drizzle-orm';
import { Refused } from '../../platform/http/refusals';
import { defineResource } from '../../platform/resources';
import type { Viewer, Work } from '../../platform/work';
import { readStoredFile, requireOwnPhotos } from '../media';
import { productsIfShop } from './from-price-list';
import { goods } from './goods';
import { createLanguageModel } from './language-model';
import { muchLike, type Seen } from './likeness';
import { learnFromFormPost, recallListing } from './memory';
import { ownPrice } from './price-rules';
import { recognizer, type GoodsSighting } from './recognition/recognizer';
import { insertDraft, isOpenDraftOf } from './store';
import { drafts, type NewDraft } from './tables';
import { withPrice, wordsForItem } from './wording';

const BATCH_HOURS = 6;

const languageModel = defineResource(
  ({ settings: { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey }, log }) => {
    const onFallback = (cause: string) => log.warn({ cause }, 'A draft kept its built-in wording');
    return baseUrl && model ? createLanguageModel({ baseUrl, model, apiKey, onFallback }) : undefined;
  },
);

export async function lookAtPhoto(work: Work, seller: Viewer, photoKey: string) {
  await requireOwnPhotos(work, seller.id, [photoKey], 'photoKey');
  const photo = await readStoredFile(work, photoKey, 'feed');
  return { photo, sighting: await recognizer.of(work).recognize(seller.id, photo) };
}

/** The slow half of drafting, which holds no transaction. */
export async function proposeFromPhoto(work: Work, seller: Viewer, photoKey: string): Promise<NewDraft> {
  const { photo, sighting } = await lookAtPhoto(work, seller, photoKey);
  if (sighting.kind === 'other') throw new Refused(422, DRAFT_REFUSALS.noGoods, UNREADABLE_PHOTO);
  if (sighting.kind !== 'goods' || (sighting.mayBeWriting && (await productsIfShop(work, photoKey, photo)))) {
    throw new Refused(422, DRAFT_REFUSALS.priceList, UNREADABLE_PHOTO);
  }
  return proposeFromSighting(work, seller, photoKey, photo, sighting);
}

export async function proposeFromSighting(
  work: Work,
  seller: Viewer,
  photoKey: string,
  photo: Buffer,
  sighting: GoodsSighting,
): Promise<NewDraft> {
  const { item, alternatives, look, mixedHarvest } = sighting;
  const seen = { look, seenAs: item.id };
  const { sure, ...fields } =
    (await fromMemory(work, seller, seen, sighting)) ?? (await fromModels(work, seller, photo, sighting));
  return {
    ...fields,
    ...seen,
    ownerId: seller.id,
    origin: 'photo',
    sourcePhotoKey: photoKey,
    photos: [photoKey],
    confidence: sure ? 'sure' : 'unsure',
    alternativeIds: [item, ...alternatives]
      .map(({ id }) => id)
      .filter((id) => id !== fields.itemId)
      .slice(0, DRAFT_LIMITS.alternatives),
    mixedHarvest,
  };
}

async function fromMemory(work: Work, seller: Viewer, seen: Seen, sighting: GoodsSighting) {
  await learnFromFormPost(work, seller.id, sighting.item);
  const earlier = await recallListing(work, seller.id, seen);
  // Her words may name a species, which no likeness between two photos can vouch for.
  if (!earlier || earlier.categoryId === 'mushrooms' || sighting.item.categoryId === 'mushrooms')
    return undefined;
  const { title, variety, description, categoryId, priceCents, unit } = earlier;
  const words = {
    itemId: earlier.itemId ?? goods.of(work).namedIn(title)?.id ?? null,
    title,
    description,
    categoryId,
  };
  return {
    ...(priceCents ? { ...words, ...ownPrice(priceCents, unit) } : await withPrice(work, seller, words)),
    variety,
    rememberedListingId: earlier.id,
    sure: earlier.sameScene || (sighting.sure && words.itemId === sighting.item.id),
  };
}

async function fromModels(work: Work, seller: Viewer, photo: Buffer, { item, sure }: GoodsSighting) {
  const { itemId, ...builtIn } = wordsForItem(item);
  const wording = (await languageModel.of(work)?.reword(photo, { ...builtIn, sure })) ?? builtIn;
  const named =
    wording.title === builtIn.title ? itemId : (goods.of(work).namedIn(wording.title)?.id ?? null);
  return { ...(await withPrice(work, seller, { ...wording, itemId: named })), sure };
}

export async function saveProposal(work: Work, proposal: NewDraft) {
  const batch = await work.db
    .select({ id: drafts.id, look: drafts.look, seenAs: drafts.seenAs })
    .from(drafts)
    .where(and(isOpenDraftOf(proposal.ownerId), gt(drafts.createdAt, subHours(work.now, BATCH_HOURS))))
    .orderBy(desc(drafts.createdAt))
    .limit(DRAFT_LIMITS.batch);
  const alike = muchLike({ look: proposal.look ?? null, seenAs: proposal.seenAs ?? null }, batch);
  return insertDraft(work, {
    ...proposal,
    likeDraftIds: alike.slice(0, DRAFT_LIMITS.merged - 1).map(({ id }) => id),
  });
}
