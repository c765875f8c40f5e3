import { plainWords } from '@market/contract';
import type { CatalogueItem } from './item';

/** Not always a word: it only has to be the same for "berry" and "berries", or "cookie" and "cookies". */
const stemOf = (word: string) =>
  word
    .replace(/(?<=loa|lea|scar)ves$/, 'f')
    .replace(/(?<=..[^s])s$/, '')
    .replace(/(?<=..)e$/, '')
    .replace(/y$/, 'i');

/** The same for names that differ only in case, accents or number. */
export const nameKey = (name: string) => plainWords(name).map(stemOf).join(' ');

const LONGEST_NAME_WORDS = 5;
/** What follows these describes the item and does not name it: "Soap with lavender", "Honey, 12 oz". */
const ASIDE = /[,(|]| [-–—] | (?:with|in|for|from) /i;

const indexes = new WeakMap<readonly CatalogueItem[], Map<string, CatalogueItem>>();

function indexOf(items: readonly CatalogueItem[]) {
  const index =
    indexes.get(items) ??
    new Map([
      ...items.flatMap((item) => item.otherNames.map((name) => [nameKey(name), item] as const)),
      ...items.map((item) => [nameKey(item.title), item] as const),
    ]);
  indexes.set(items, index);
  return index;
}

function lastNamed(index: Map<string, CatalogueItem>, phrase: string) {
  const words = nameKey(phrase).split(' ');
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - LONGEST_NAME_WORDS); start < end; start++) {
      const item = index.get(words.slice(start, end).join(' '));
      if (item) return item;
    }
  }
  return null;
}

/** The item that a free title names. English puts the thing last, so "Lavender honey soap" is soap. */
export function itemNamedIn(items: readonly CatalogueItem[], title: string): CatalogueItem | null {
  const index = indexOf(items);
  return lastNamed(index, title.split(ASIDE)[0] ?? '') ?? lastNamed(index, title);
}
