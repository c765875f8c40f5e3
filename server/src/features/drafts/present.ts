import { hasRecipe, midSentence, type AIDraft } from '@market/contract';
import { onlyRow } from '../../platform/db/database';
import type { Viewer, Work } from '../../platform/work';
import { listingsByIds, type ShownListing } from '../listings';
import { flagInListing } from '../screening';
import { goods } from './goods';
import { pricesPublished, varietiesIn } from './memory';
import type { DraftRow } from './tables';

function rememberedAs({ id, title, status, ingredients, allergens }: ShownListing): AIDraft['remembered'] {
  return {
    listingId: id,
    title,
    status,
    canRestock: status === 'active' || status === 'sold_out' || status === 'expired',
    recipe: ingredients || allergens ? { ingredients, allergens } : null,
  };
}

/** One seller's drafts as replies show them. */
export async function presentDrafts(work: Work, seller: Viewer, rows: DraftRow[]): Promise<AIDraft[]> {
  const { find, idsInFamilyOf } = goods.of(work);
  const familyIds = ({ itemId }: DraftRow) => {
    const item = find(itemId);
    return item ? idsInFamilyOf(item) : [];
  };
  const published = await pricesPublished(work, seller.id, [...new Set(rows.flatMap(familyIds))]);
  const remembered = await listingsByIds(
    work,
    seller,
    rows.flatMap((row) => row.rememberedListingId ?? []),
  );

  return rows.map((draft) => {
    const { look, seenAs, alternativeIds, rememberedListingId, ...row } = draft;
    const item = find(row.itemId);
    const family = familyIds(draft);
    const alternatives = alternativeIds.flatMap((id) => find(id) ?? []);
    const listing = remembered.find(({ id }) => id === rememberedListingId);
    return {
      ...row,
      units: [...new Set([...(row.unit ? [row.unit] : []), ...(item?.units ?? [])])],
      question:
        row.confidence === 'unsure' && alternatives[0]
          ? `${row.title} or ${midSentence(alternatives[0].title)}?`
          : null,
      alternatives: alternatives.map(({ id, title, categoryId }) => ({ itemId: id, title, categoryId })),
      varieties: varietiesIn(published.filter(({ itemId }) => family.includes(itemId ?? ''))),
      remembered: listing ? rememberedAs(listing) : null,
      asksIngredients: hasRecipe(row.categoryId),
      labelWarning: item?.packaged ?? ['preserves', 'honey'].includes(row.categoryId),
      regulated: Boolean(flagInListing(row, [row.description])),
      createdAt: row.createdAt.toISOString(),
    };
  });
}

export const presentDraft = async (work: Work, seller: Viewer, row: DraftRow) =>
  onlyRow(await presentDrafts(work, seller, [row]));
