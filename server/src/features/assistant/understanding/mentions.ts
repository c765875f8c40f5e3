import { COMMON_WORDS } from './vocabulary';
import { nameWords, stem } from './wording';

/** The stems of one run of words that names goods, such as ['cherry', 'tomato']. */
export type Mention = string[];

/** Everyday words that, after goods, name something else: tomato plants are not tomatoes. */
const FORMS = new Set([
  'plant',
  'seed',
  'seedling',
  'start',
  'cutting',
  'bulb',
  'jar',
  'carton',
  'label',
  'lid',
]);

/** The kinds of goods that have a name, whether or not the user lists them. */
export class Goods {
  readonly words = new Set<string>();
  private readonly itemByName = new Map<string, string>();

  constructor(items: { id: string; title: string; otherNames: string[] }[]) {
    for (const { id, title, otherNames } of items) {
      for (const words of [title, ...otherNames].map(nameWords)) {
        if (!this.itemByName.has(words.join(' '))) this.itemByName.set(words.join(' '), id);
        for (const word of words) this.words.add(word);
      }
    }
  }

  itemNamed(words: string[]): string | undefined {
    return this.itemByName.get(words.join(' '));
  }
}

/** Replaces each run of words for goods by X. */
export function maskGoods(message: string, goods: Goods, titleWords: ReadonlySet<string>) {
  const runs: { words: string[]; isGoods: boolean }[] = [];
  for (const word of message.split(' ')) {
    const root = stem(word);
    const last = runs.at(-1);
    const isCommon = COMMON_WORDS.has(word) || COMMON_WORDS.has(root);
    const isGoods =
      (last?.isGoods && FORMS.has(root)) || (!isCommon && (titleWords.has(root) || goods.words.has(root)));
    if (isGoods && last?.isGoods) last.words.push(word);
    else runs.push({ words: [word], isGoods });
  }

  const mentions: Mention[] = [];
  const masked = runs.map(({ words, isGoods }) => {
    const roots = words.map(stem);
    const namesGoods = isGoods && roots.some((root) => titleWords.has(root) || goods.itemNamed([root]));
    if (!namesGoods && !(isGoods && goods.itemNamed(roots))) return words.join(' ');
    mentions.push(roots);
    return 'X';
  });
  return { masked: masked.join(' '), mentions };
}

/** Whether the title goes on to name something made from what was said, as "Strawberry jam" does. */
function namesSomethingElse(mention: Mention, title: string[], goods: Goods): boolean {
  const item = goods.itemNamed(mention) ?? goods.itemNamed(mention.slice(-1));
  const rest = title.slice(title.indexOf(mention.at(-1) ?? '') + 1);
  const [next] = rest;
  if (!item || !next || mention.includes(next)) return false;
  const together = goods.itemNamed([...mention, next]);
  return together ? together !== item : FORMS.has(next) || goods.itemNamed([next]) !== undefined;
}

/** The listings that a mention surely names, and those that only share a word with it. */
export function listingsNamed<L extends { words: string[] }>(mention: Mention, listings: L[], goods: Goods) {
  const related = listings.filter(({ words }) => mention.some((word) => words.includes(word)));
  const named = related.filter(
    ({ words }) =>
      mention.every((word) => words.includes(word)) && !namesSomethingElse(mention, words, goods),
  );
  return { named, related };
}
