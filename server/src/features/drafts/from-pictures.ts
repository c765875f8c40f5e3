import { UNREADABLE_PHOTO } from '@market/contract';
import { Refused } from '../../platform/http/refusals';
import type { Viewer, Work } from '../../platform/work';
import { lookAtPhoto, proposeFromSighting, saveProposal } from './from-photo';
import {
  productsIfShop,
  readPriceList,
  savePriceList,
  withPictures,
  type PriceList,
} from './from-price-list';
import { presentDrafts } from './present';
import type { DraftRow, NewDraft } from './tables';

type ReadPicture = { proposal: NewDraft } | { priceList: PriceList } | { photoKey: string; failure: string };

async function readPicture(work: Work, seller: Viewer, photoKey: string): Promise<ReadPicture> {
  let failure = UNREADABLE_PHOTO;
  try {
    const { photo, sighting } = await lookAtPhoto(work, seller, photoKey);
    if (sighting.kind === 'goods') {
      const products = await productsIfShop(work, photoKey, photo);
      if (products) return { priceList: await withPictures(work, photoKey, products) };
      return { proposal: await proposeFromSighting(work, seller, photoKey, photo, sighting) };
    }
    if (sighting.kind === 'writing') return { priceList: await readPriceList(work, seller, photoKey) };
  } catch (error) {
    if (!(error instanceof Refused) || error.code === 'invalid' || error.status === 429) throw error;
    failure = error.message;
  }
  // Reading needs no vision model, so a price list still works when that is absent or mistaken.
  const priceList = await readPriceList(work, seller, photoKey);
  return priceList.products.some(({ priceCents }) => priceCents) ? { priceList } : { photoKey, failure };
}

/** The slow half of drafting from any mix of photos and screenshots. It holds no transaction. */
export async function readPictures(work: Work, seller: Viewer, photoKeys: string[]) {
  const read: ReadPicture[] = [];
  for (const photoKey of new Set(photoKeys)) read.push(await readPicture(work, seller, photoKey));
  return read;
}

export async function savePictures(work: Work, seller: Viewer, pictures: ReadPicture[]) {
  const rows: DraftRow[] = [];
  const failures = new Set<string>();
  const unreadablePhotoKeys: string[] = [];
  for (const picture of pictures) {
    if ('proposal' in picture) rows.push(await saveProposal(work, picture.proposal));
    else if ('failure' in picture) failures.add(picture.failure);
    else if (picture.priceList.products.length > 0)
      rows.push(...(await savePriceList(work, seller, picture.priceList)));
    else unreadablePhotoKeys.push(picture.priceList.photoKey);
  }
  const lines = [
    rows.length > 0 &&
      `${rows.length === 1 ? 'Here is a draft' : `Here are ${rows.length} drafts`}. Nothing is listed until you tap Publish.`,
    unreadablePhotoKeys.length > 0 && "I couldn't read that writing. You can type its items in.",
    ...failures,
  ];
  return {
    text: lines.filter(Boolean).join('\n'),
    drafts: await presentDrafts(work, seller, rows),
    unreadablePhotoKeys,
  };
}
