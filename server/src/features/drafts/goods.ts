import { invalid } from '../../platform/http/refusals';
import { defineResource } from '../../platform/resources';
import { itemNamedIn, loadCatalogue, type CatalogueItem } from './catalogue';

/** An item and its varieties share one. */
export const familyOf = (item: CatalogueItem) => item.parentId ?? item.id;

/** The catalogue, as a running server looks things up in it. */
export const goods = defineResource(() => {
  const items = loadCatalogue();
  const byId = new Map(items.map((item) => [item.id, item]));
  /** A stored id may have left the catalogue since. */
  const find = (id: string | null | undefined) => byId.get(id ?? '');
  return {
    items,
    find,
    namedIn: (title: string) => itemNamedIn(items, title) ?? undefined,
    idsInFamilyOf: (item: CatalogueItem) =>
      items.filter((other) => familyOf(other) === familyOf(item)).map(({ id }) => id),
    chosen(id: string) {
      const item = find(id);
      if (!item) throw invalid({ itemId: 'That item is not in the catalogue. Type its name instead' });
      return item;
    },
  };
});
