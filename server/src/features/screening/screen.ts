import { categoryOf, plainWords, type CategoryId } from '@market/contract';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import {
  ALCOHOL,
  DESCRIBED_THINGS,
  FORBIDDEN_GOODS,
  HARMLESS_NAMES,
  REGULATED_GOODS,
  THREATS,
} from './word-lists';

const anyOf = (phrases: string[]) => `\\b(?:${phrases.join('|')})s?\\b`;
const namedAsItself = (goods: string[]) => `${anyOf(goods)}(?! ${anyOf(DESCRIBED_THINGS)})`;

const HARMLESS = new RegExp(anyOf(HARMLESS_NAMES), 'g');
// "Tomatoes for salsa" and "grapes for making wine" name a use, not an offer.
const A_USE = /\bfor (?:making |your |homemade )?\w+(?: (?:or|and) \w+)?/g;
const REGULATED = new RegExp(namedAsItself(REGULATED_GOODS));
const FORBIDDEN = new RegExp(`${anyOf(FORBIDDEN_GOODS)}|${namedAsItself(ALCOHOL)}`);
const THREAT = new RegExp(anyOf(THREATS));
const profanity = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Plain words, with a mark wherever punctuation parted them, so that "honey, apples" is not read as one name. */
const phrasesOf = (text: string) =>
  text
    .split(/[,.;:!?&+/|()\n]| [-–—] /)
    .map((part) => plainWords(part).join(' '))
    .join(' | ')
    .replace(HARMLESS, '|');

/** The matcher also finds words inside others, as in "cockscomb", so only whole words and their endings count. */
function profaneWord(text: string) {
  for (const { startIndex, endIndex } of profanity.getAllMatches(text)) {
    const startsWord =
      !/\p{L}$/u.test(text.slice(0, startIndex)) ||
      /(mother|bull|dumb|jack)$/.test(text.slice(0, startIndex));
    const ending = /^\p{L}*/u.exec(text.slice(endIndex + 1))?.[0] ?? '';
    const word = text.slice(startIndex, endIndex + 1) + ending;
    if (startsWord && /^(|s|es|ed|ers?|ing|t?y|holes?|heads?)$/.test(ending)) return word;
  }
  return undefined;
}

/** Why public text needs a moderator's look, if it does. */
export function flagInText(text: string): string | undefined {
  const phrases = phrasesOf(text);
  const forbidden = FORBIDDEN.exec(phrases)?.[0];
  if (forbidden) return `It mentions "${forbidden}", which may not be offered here.`;
  const abuse = THREAT.exec(phrases)?.[0] ?? profaneWord(phrases);
  return abuse && `The wording "${abuse}" may be abusive.`;
}

/** Why a listing must be reviewed before it goes live, if it must. */
export function flagInListing(
  { title, categoryId }: { title: string; categoryId: CategoryId },
  otherText: (string | null | undefined)[] = [],
) {
  const category = categoryOf(categoryId);
  const regulatedGood = REGULATED.exec(phrasesOf(title).replace(A_USE, '|'))?.[0];
  return (
    flagInText([title, ...otherText].join('\n')) ??
    (category.regulated ? `${category.name} listings are reviewed before they go live.` : undefined) ??
    (regulatedGood && `The title offers "${regulatedGood}", which is reviewed before it goes live.`)
  );
}
