import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { LISTING_LIMITS, missingForType, REVIEWED_FIELDS, type ListingFields } from '@market/contract';
import { eq } from 'drizzle-orm';
import { conflict, invalid } from '../../platform/http/refusals';
import type { Trader, Work } from '../../platform/work';
import { chooseSpot, type Spot } from '../markets';
import { requireOwnPhotos } from '../media';
import { flagInListing } from '../screening';
import { lockListing, saveListing } from './changes';
import { afterStep, type LifeStep } from './life-cycle';
import { requireOwnPermits } from './permits';
import type { ListingRow } from './row';
import { listings } from './tables';

type Seller = Pick<Trader, 'id' | 'marketId'>;
export type ListingEdit = Partial<ListingFields> & { status?: 'active' | 'sold_out' };

export const placeAt = ({ id, area, approxLat, approxLng }: Spot) => ({
  pickupSpotId: id,
  area,
  approxLat,
  approxLng,
});

/** The fields as stored: checked against the type, with blanks as null and those of other types cleared. */
function contentOf(fields: ListingFields) {
  const problems = missingForType(fields);
  if (Object.keys(problems).length > 0) throw invalid(problems);
  const onlyFor = <Value>(type: ListingFields['type'], value: Value | undefined) =>
    (fields.type === type && value) || null;
  return {
    type: fields.type,
    title: fields.title,
    description: fields.description ?? '',
    categoryId: fields.categoryId,
    priceCents: onlyFor('sell', fields.priceCents),
    unit: fields.unit || null,
    photos: [...new Set(fields.photos)],
    ingredients: fields.ingredients || null,
    allergens: fields.allergens || null,
    plotSizeSqft: onlyFor('plot', fields.plotSizeSqft),
    availableFrom: onlyFor('plot', fields.availableFrom),
    availableUntil: onlyFor('plot', fields.availableUntil),
    plotTerms: onlyFor('plot', fields.plotTerms),
    permitIds: [...new Set(fields.permitIds)],
  };
}
type Content = ReturnType<typeof contentOf>;

/** Only what is newly attached, so that a sealed photo or a lapsed permit never stops another edit. */
async function requireOwnAttachments(work: Work, ownerId: string, content: Content, before?: Content) {
  await requireOwnPhotos(
    work,
    ownerId,
    content.photos.filter((key) => !before?.photos.includes(key)),
  );
  await requireOwnPermits(
    work,
    ownerId,
    content.permitIds.filter((id) => !before?.permitIds.includes(id)),
  );
}

const submission = (content: Content): LifeStep => ({
  kind: 'submit',
  flag: flagInListing(content, [
    content.description,
    content.unit,
    content.ingredients,
    content.allergens,
    content.plotTerms,
  ]),
});

/** Publishes at once, unless screening holds it for review. */
export async function postListing(work: Work, seller: Seller, fields: ListingFields): Promise<ListingRow> {
  const content = contentOf(fields);
  if ((await work.db.$count(listings, eq(listings.ownerId, seller.id))) >= LISTING_LIMITS.perAccount) {
    throw conflict(
      'too_many_listings',
      `An account can hold ${LISTING_LIMITS.perAccount} listings. Delete some old ones first.`,
    );
  }
  await requireOwnAttachments(work, seller.id, content);
  const unpublished: ListingRow = {
    ...content,
    ...placeAt(await chooseSpot(work, seller.marketId, fields.pickupSpotId)),
    id: randomUUID(),
    ownerId: seller.id,
    marketId: seller.marketId,
    quantity: fields.quantity ?? null,
    soldOut: fields.quantity === 0,
    status: 'draft',
    statusReason: null,
    needsApproval: false,
    version: 0,
    contentVersion: 1,
    publishedAt: null,
    expiresAt: null,
    createdAt: work.now,
  };
  return saveListing(work, null, afterStep(unpublished, submission(content), work.now), 'post');
}

function stockStep({ status, quantity }: ListingEdit): LifeStep | undefined {
  if (status === 'sold_out') return { kind: 'sell_out' };
  if (status === 'active') return { kind: 'restock', quantity };
  return quantity === undefined ? undefined : { kind: 'count', quantity };
}

export async function editListing(
  work: Work,
  seller: Seller,
  id: string,
  edit: ListingEdit,
): Promise<ListingRow> {
  const before = await lockListing(work, id, seller.id);
  if (before.status === 'removed') throw conflict('taken_down', 'This listing was removed by a moderator.');
  const given = Object.fromEntries(Object.entries(edit).filter(([, value]) => value !== undefined));
  const content = contentOf({ ...before, ...given });
  await requireOwnAttachments(work, seller.id, content, before);

  let next: ListingRow = { ...before, ...content };
  if (edit.pickupSpotId)
    next = { ...next, ...placeAt(await chooseSpot(work, seller.marketId, edit.pickupSpotId)) };
  const restocking = stockStep(edit);
  if (restocking) next = afterStep(next, restocking, work.now);
  if (
    before.status === 'rejected' ||
    REVIEWED_FIELDS.some((field) => !isDeepStrictEqual(before[field], content[field]))
  ) {
    next = afterStep({ ...next, contentVersion: before.contentVersion + 1 }, submission(content), work.now);
  }
  return saveListing(work, before, next, 'edit');
}
