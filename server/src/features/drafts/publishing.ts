import { ListingFields, titleWithVariety, type DraftOverrides } from '@market/contract';
import { found, invalid } from '../../platform/http/refusals';
import type { Trader, Work } from '../../platform/work';
import { editListing, lockListing, postListing, stepListing, type ListingRow } from '../listings';
import { goods } from './goods';
import { renamed } from './revising';
import { lockDraft, requireOpen, updateDraft } from './store';
import { sellerMemories, type DraftRow } from './tables';

type Edits = Partial<ListingFields>;

function post(work: Work, seller: Trader, draft: DraftRow, edits: Edits) {
  const { description, categoryId, unit, photos, suggestedPriceCents: priceCents } = draft;
  const title = ListingFields.shape.title.safeParse(edits.title);
  if (title.error) throw invalid({ title: 'Enter a title of at least 3 characters' });
  return postListing(work, seller, {
    type: 'sell',
    description,
    categoryId,
    priceCents,
    unit,
    photos,
    ...edits,
    title: title.data,
  });
}

/** It keeps its photos unless she replaces them, since new ones would send an approved listing back to review. */
async function restock(work: Work, seller: Trader, listingId: string, draft: DraftRow, edits: Edits) {
  const before = await lockListing(work, listingId, seller.id);
  if (
    (before.ingredients || before.allergens) &&
    edits.ingredients === undefined &&
    edits.allergens === undefined
  ) {
    throw invalid({
      ingredients: 'Same recipe as last time? Confirm or change the ingredients and allergens',
    });
  }
  await stepListing(work, listingId, { kind: 'renew' }, seller.id);
  return editListing(work, seller, listingId, {
    type: 'sell',
    priceCents: draft.suggestedPriceCents,
    unit: draft.unit,
    ...edits,
    status: 'active',
  });
}

function remember(work: Work, draft: DraftRow, title: string, variety: string | null, listing: ListingRow) {
  const { ownerId, look, seenAs } = draft;
  // A retitled draft is what its new title names. One that names nothing is its item only if she said so.
  const named = title === draft.title ? undefined : goods.of(work).namedIn(title);
  const itemId = named?.id ?? (title === draft.title || variety ? draft.itemId : null);
  const { id: listingId, priceCents, unit } = listing;
  return work.db.insert(sellerMemories).values({
    ownerId,
    listingId,
    itemId,
    title,
    variety,
    priceCents,
    unit,
    look,
    seenAs,
    createdAt: work.now,
  });
}

/** Returns the listing's id. The draft's lock makes repeated taps wait for the first, and find its listing. */
export async function publishDraft(
  work: Work,
  seller: Trader,
  id: string,
  overrides: DraftOverrides,
): Promise<string> {
  const stored = await lockDraft(work, seller.id, id);
  if (stored.status === 'published') return found(stored.listingId, 'listing');

  const { itemId, variety: chosenVariety, restock: inPlace, ...given } = overrides;
  const draft = await renamed(work, seller, requireOpen(stored), {
    itemId: itemId === stored.itemId ? undefined : itemId,
  });
  if (draft.origin === 'screenshot' && given.photos?.some((key) => key === draft.sourcePhotoKey)) {
    throw invalid({ photos: 'A whole screenshot is never published. Crop it, or add a photo' });
  }
  const title = given.title ?? draft.title;
  const variety = chosenVariety === undefined ? draft.variety : chosenVariety || null;
  const edits = { ...given, title: titleWithVariety(title, variety) };

  const listing =
    inPlace && draft.rememberedListingId
      ? await restock(work, seller, draft.rememberedListingId, draft, edits)
      : await post(work, seller, draft, edits);
  await remember(work, draft, title, variety, listing);
  await updateDraft(work, id, { status: 'published', listingId: listing.id });
  return listing.id;
}
