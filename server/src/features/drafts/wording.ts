import type { CategoryId } from '@market/contract';
import type { Viewer, Work } from '../../platform/work';
import type { CatalogueItem } from './catalogue';
import { goods } from './goods';
import { blankPrice, type Price } from './price-rules';
import { priceFor } from './prices';
import type { DraftRow } from './tables';

export type Words = Pick<DraftRow, 'itemId' | 'title' | 'description' | 'categoryId'>;

export const wordsForItem = ({ id, title, description, categoryId }: CatalogueItem): Words => ({
  itemId: id,
  title,
  description,
  categoryId,
});

/** A title that the catalogue did not write. The item that it names, if any, gives the rest. */
export function wordsForTitle(work: Work, title: string, otherwise: CategoryId = 'other'): Words {
  const item = goods.of(work).namedIn(title);
  return item
    ? { ...wordsForItem(item), title }
    : { itemId: null, title, description: '', categoryId: otherwise };
}

export async function withPrice(work: Work, seller: Viewer, words: Words): Promise<Words & Price> {
  const item = goods.of(work).find(words.itemId);
  return { ...words, ...(item ? await priceFor(work, seller, item) : blankPrice('each')) };
}
