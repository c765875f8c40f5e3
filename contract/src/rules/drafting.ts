import type { CategoryId } from '../categories';
import { plainWords } from './text';

const MADE_FROM_A_RECIPE: CategoryId[] = ['baked-goods', 'preserves', 'prepared-food', 'body-care'];

/** Whether a listing in this category should state its ingredients and allergens. */
export const hasRecipe = (categoryId: CategoryId) => MADE_FROM_A_RECIPE.includes(categoryId);

const KEEPS_ITS_CAPITAL = /^(?:African|Asian|Brussels|Christmas|English|Roma|Swiss|Thai)\b|^.+\p{Lu}/u;

/** A title as it reads after other words. One that has capitals of its own is left alone. */
export const midSentence = (title: string) =>
  KEEPS_ITS_CAPITAL.test(title) ? title : title.charAt(0).toLowerCase() + title.slice(1);

/** "Cherokee Purple" and "Tomatoes" give "Cherokee Purple tomatoes". */
export function titleWithVariety(title: string, variety?: string | null): string {
  const spaced = (text: string) => ` ${plainWords(text).join(' ')} `;
  if (!variety || spaced(title).includes(spaced(variety))) return title;
  if (spaced(variety).includes(spaced(title))) return variety;
  return `${variety} ${midSentence(title)}`.slice(0, 80).trim();
}

/** The items that a few typed letters may mean: titles that start so come first, and shorter before longer. */
export function findByLetters<Item extends { title: string; otherNames: string[] }>(
  items: Item[],
  typed: string,
): Item[] {
  const wanted = plainWords(typed);
  if (wanted.length === 0) return [];
  const fits = (name: string) => {
    const words = plainWords(name);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  };
  const rankOf = ({ title, otherNames }: Item) =>
    [plainWords(title).join(' ').startsWith(wanted.join(' ')), fits(title), otherNames.some(fits)].indexOf(
      true,
    );
  return items
    .map((item) => ({ item, rank: rankOf(item) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.item.title.length - b.item.title.length)
    .map(({ item }) => item);
}
