import { readDollars } from '@market/contract';

export interface PriceReading {
  /** Null when the line gives a price that cannot be told for sure. */
  cents: number | null;
  unit: string | null;
  /** The line without its prices. */
  rest: string;
}

/** Each unit with the ways it is written or misread. */
const SPELLINGS = Object.entries({
  lb: '[l1i|]bs?|pounds?',
  oz: '[o0]z|ounces?',
  each: 'ea|each|apiece|pieces?|pc|item',
  'half dozen': '(?:half|1/2|½)[ -]?(?:dozen|doz)',
  dozen: 'dozen|doz|dz',
  'half pint': '(?:half|1/2|½)[ -]?(?:pint|pt)',
  pint: 'pints?|pt',
  quart: 'quarts?|qt',
  'half gallon': '(?:half|1/2|½)[ -]?(?:gallon|gal)',
  gallon: 'gallons?|gal',
  loaf: 'loaf|loaves',
  pack: 'packs?|pk|pkg',
  ...Object.fromEntries(
    'bag bale bar basket bottle bouquet box bunch bundle bushel carton cord ear flat head jar kg packet pair pan peck plant pot set skein slice stem tin tray'
      .split(' ')
      .map((unit) => [unit, `${unit}(?:e?s)?`]),
  ),
});
const UNIT = `(?:${SPELLINGS.map(([, spelling]) => spelling).join('|')})(?![a-z])`;
const UNIT_PATTERNS = SPELLINGS.map(
  ([unit, spelling]) => [unit, new RegExp(`^(?:${spelling})$`, 'i')] as const,
);
const unitNamed = (written = '') => UNIT_PATTERNS.find(([, pattern]) => pattern.test(written))?.[0] ?? null;

const PER = String.raw`(?:/|per\b|an?\b|for\b)`;
const AMOUNT = [
  String.raw`\$ ?[.,]?\d(?:[\d.,]*\d)?`,
  String.raw`(?<![\w.,])\d{1,2} ?(?:¢|cents\b)`,
  String.raw`(?<![\w.,])\d+(?:\.\d\d)? ?(?:\$(?! ?\d)|dollars?\b)`,
  // Without a sign, only cents or a following "/lb" tell a price from a weight, a count or a rating.
  String.raw`(?<![\w.,])\d*\.\d\d(?![\d.%]| ?\(\d+k?\)| ?(?:[l1i]bs?|oz|kg|mi|miles|am|pm|stars?)\b)`,
  String.raw`(?<![\w.,/])\d+(?= ?(?:/|per\b) ?${UNIT})`,
].join('|');
const OFFER = new RegExp(
  String.raw`(?:(?<![\w$.,])(?<count>\d{1,2}) ?(?<counted>${UNIT})? ?(?:for|/) ?)?(?:\bUSD? ?)?(?<amount>${AMOUNT})(?: ?USD\b)?` +
    String.raw`(?:(?: ?${PER} ?| ?)(?<unit>${UNIT})\.?| ?${PER} ?(?<size>\d{1,3})(?![\d.,])[ -]?(?<sized>${UNIT})?)?`,
  'gi',
);

const MISREAD_SLASH = new RegExp(String.raw`(?<=\d) ?(?:\| ?|[lI])(?=${UNIT})`, 'gi');
const NOT_FOR_GOODS =
  /\b(?:shipping|delivery|subtotal|total|orders? over|minimum|coupon|balance|under \$)|\b(?:cart|checkout)\b.*\$/i;
const NOT_TODAYS_PRICE =
  /\b(?:was|reg(?:ular)?\.?(?: price)?|originally|save|compare at):? ?\$ ?[\d.,]+|\$[\d.,]+ off\b|\(?\d+ ?% off\)?|\b(?:now|sale price|price)\b:?(?= ?\$)/gi;
const OPEN_ENDED = /\b(?:from|starting at|up to):? ?\$|\$[\d.,]+ ?(?:\+|and up\b|(?:[-–—]|to) ?\$?\d)/i;
const FOREIGN = /[€£¥] ?\d|\d ?[€£]|\b(?:CA|AU|NZ|MX)\$/;

function offerIn(match: RegExpExecArray): Omit<PriceReading, 'rest'> {
  const { count, counted, amount = '', unit, size, sized } = match.groups ?? {};
  const read = readDollars(amount);
  // "$4.5" has lost a digit, and "$4.5O" or "$1l" has a misread one.
  const garbled =
    /\.\d$|^\$ ?0\d/.test(amount) || /^[a-z\d]/i.test(match.input.slice(match.index + match[0].length));
  // "$31lb" may be "$3/lb".
  const slashAsOne = /^\$\d+1[a-z]/i.test(match[0]);
  const cents = 'cents' in read && !garbled && !slashAsOne ? read.cents : null;

  const quantity = Number(count ?? size ?? 1);
  const measure = unitNamed(counted ?? sized ?? unit);
  if (quantity <= 1)
    return { cents: quantity === 1 ? cents : null, unit: measure ?? (count ? 'each' : null) };
  // Ounces give the size of one jar, where pounds give a deal.
  if (count && measure !== 'oz' && cents !== null && cents % quantity === 0)
    return { cents: cents / quantity, unit: measure ?? 'each' };
  return { cents, unit: measure && measure !== 'each' ? `${quantity} ${measure}` : `set of ${quantity}` };
}

/** The unit, when it is all that the text says: "per lb", "/ dozen". */
export const unitAlone = (text: string) => unitNamed(text.replace(new RegExp(`^${PER} ?|\\.$`, 'gi'), ''));

/** Reads the price in one line of a shop or price list. Null when the line prices no goods. */
export function readPrice(line: string): PriceReading | null {
  if (NOT_FOR_GOODS.test(line.replace(/\+? ?free (?:shipping|delivery)$|add to cart/i, ''))) return null;
  const text = line
    .replace(/(?<![a-z])[S§](?=\d+\.\d\d)/g, '$')
    .replace(MISREAD_SLASH, '/')
    .replace(NOT_TODAYS_PRICE, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  if (/^free!?$/i.test(text)) return { cents: 0, unit: null, rest: '' };

  const matches = [...text.matchAll(OFFER)];
  const [first, second] = matches;
  if (!first) return null;

  const before = text.slice(0, first.index).replace(/\b(?:from|starting at|up to):? ?$/i, '');
  const rest = /\p{L}{3}/u.test(before) ? before : text.replace(OFFER, ' ');
  // A second figure is harmless only as a bulk deal or a price by weight: "$3 or 2 for $5", "$8 ($0.50/oz)".
  const rivaled = second && !second.groups?.count && text[second.index - 1] !== '(';
  const { cents, unit } = offerIn(first);
  const doubtful = rivaled || OPEN_ENDED.test(text) || FOREIGN.test(text);
  return { cents: doubtful ? null : cents, unit, rest: rest.trim() };
}
