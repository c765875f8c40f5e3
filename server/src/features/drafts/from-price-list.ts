import { DRAFT_REFUSALS } from '@market/contract';
import { addMilliseconds } from 'date-fns';
import { Refused } from '../../platform/http/refusals';
import { defineResource } from '../../platform/resources';
import type { Viewer, Work } from '../../platform/work';
import { keepFile, readStoredFile, requireOwnPhotos, type StagedFile } from '../media';
import { stagePart } from './cropping';
import { hasFlatGround } from './flat-ground';
import { goods } from './goods';
import { blankPrice, type Price } from './price-rules';
import { createScreenshotReader, ReaderBusy, type Product } from './screenshots';
import { insertDraft } from './store';
import type { DraftRow } from './tables';
import { wordsForTitle } from './wording';

const screenshotReader = defineResource(
  () => createScreenshotReader(),
  (reader) => reader.close(),
);

export interface PriceList {
  photoKey: string;
  products: (Product & { picture: StagedFile | null })[];
}

/** No products means that the writing could not be read. */
export async function productsIn(work: Work, photoKey: string): Promise<Product[]> {
  try {
    return await screenshotReader.of(work).read(await readStoredFile(work, photoKey, 'detail'));
  } catch (err) {
    if (err instanceof ReaderBusy) {
      throw new Refused(429, DRAFT_REFUSALS.busy, 'Many price lists are being read. Try again in a moment.', {
        retryAfterSeconds: 5,
      });
    }
    work.log.error({ err }, 'A price list could not be read');
    return [];
  }
}

/** The products in a picture that passed for goods, if it is really a shop's page. A lone price tag does not make it one. */
export async function productsIfShop(work: Work, photoKey: string, photo: Buffer) {
  const products = (await hasFlatGround(photo)) ? await productsIn(work, photoKey) : [];
  const priced = products.filter(({ priceCents }) => priceCents);
  return priced.length > 1 || priced[0]?.box ? products : undefined;
}

export async function withPictures(work: Work, photoKey: string, read: Product[]): Promise<PriceList> {
  const screenshot = await readStoredFile(work, photoKey, 'detail');
  const products = [];
  for (const product of read)
    products.push({ ...product, picture: product.box && (await stagePart(work, screenshot, product.box)) });
  return { photoKey, products };
}

/** The slow half, which holds no transaction. */
export async function readPriceList(work: Work, seller: Viewer, photoKey: string) {
  await requireOwnPhotos(work, seller.id, [photoKey], 'photoKey');
  return withPictures(work, photoKey, await productsIn(work, photoKey));
}

function priceOf({ priceCents }: Product, unit: string): Price {
  if (priceCents)
    return {
      suggestedPriceCents: priceCents,
      unit,
      priceBasis: { source: 'screenshot', label: 'From your price list' },
    };
  return blankPrice(unit, priceCents === 0 ? 'Your price list says free' : 'Its price could not be read');
}

export async function savePriceList(work: Work, seller: Viewer, { photoKey, products }: PriceList) {
  const saved: DraftRow[] = [];
  for (const product of products) {
    const words = wordsForTitle(work, product.title);
    const picture = product.picture && (await keepFile(work, seller.id, product.picture));
    const draft = await insertDraft(work, {
      ...words,
      ...priceOf(product, product.unit ?? goods.of(work).find(words.itemId)?.units[0] ?? 'each'),
      ownerId: seller.id,
      origin: 'screenshot',
      // Keeps them in the list's order.
      createdAt: addMilliseconds(work.now, saved.length),
      sourcePhotoKey: photoKey,
      photos: picture ? [picture.key] : [],
      confidence: product.priceCents === null ? 'unsure' : 'sure',
    });
    saved.push(draft);
  }
  return saved;
}
