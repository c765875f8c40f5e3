import { cleanText } from '@market/contract';
import type { TextLine } from './ocr';
import { type PriceReading, readPrice, unitAlone } from './prices';

/** A line, with what it could be to a product. */
export interface Phrase extends TextLine {
  title: string | null;
  price: PriceReading | null;
  /** Set when the line is a unit and nothing else. */
  unit: string | null;
}

const SURE_OF_FIGURES = 90;
const SURE_OF_WORDS = 55;

const SHOP_CONTROLS =
  /^(?:add|buy|buy now|order|order now|shop|shop all|shop now|view|details|more|edit|share|save|sale|on sale|new|popular|bestseller|featured|active|available|home|menu|search|filters?|sort|all|items?|products?|price|qty|quantity|unit|each|or|only|obo)$/i;
const SHOP_REMARKS =
  /\b(?:add to|sold out|(?:in|out of|low) stock|free (?:shipping|delivery)|quick (?:view|add)|see (?:all|more)|sort by|star seller|in \d+ carts?|just listed|listed (?:on|in)|reviews?|(?:miles?|mi) away|\d+ (?:left|sold|available|mi|miles|views)|(?:hours?|days?|weeks?) ago)\b|^(?:ad )?by |^(?:local )?pickup\b/i;
const TOWN = /^[\p{L} .]+, ?[A-Z]{2}\b/u;
const CONTACT = /@\w|www\.|\.com\b|\d{3}[-. ]\d{4}|\b(?:venmo|paypal|zelle|cash app)\b/i;

/** Without bullets, list numbers, leader dots and the dash before a price. */
const trimmed = (text: string) =>
  cleanText(text)
    .replace(/^(?:\d{1,2}[.)] |[eoO] |[^\p{L}\p{N}]+)+/u, '')
    .replace(/ ?\.{2,}.*$/, '')
    .replace(/(?: (?:for|at|only|just)|[^\p{L}\p{N})%"&,])+$/u, '');

function titleIn(text: string, { words }: TextLine) {
  const title = trimmed(text);
  const own = words.filter((word) => /\p{L}{2}/u.test(word.text) && text.includes(word.text.slice(0, 2)));
  const confidence = own.reduce((sum, word) => sum + word.confidence, 0) / own.length;
  const foreign = [SHOP_CONTROLS, SHOP_REMARKS, TOWN, CONTACT].some((pattern) => pattern.test(title));
  return /\p{L}{2}/u.test(title) && title.length >= 3 && confidence >= SURE_OF_WORDS && !foreign
    ? title
    : null;
}

const textOf = (line: TextLine) => {
  const text = line.words.map((word) => word.text).join(' ');
  return line.raisedCents ? text.replace(/^\$ ?(\d+) ?(\d\d)(?![\d.,])/, '$$$1.$2') : text;
};

export function phrasesOf(lines: TextLine[]): Phrase[] {
  const texts = lines.map(textOf);
  const showsCents = texts.some((text) => /\$\d+\.00/.test(text));
  const showsSigns = texts.filter((text) => text.includes('$')).length > 1;

  return lines.map((line) => {
    const text = textOf(line);
    const price = readPrice(text);
    const blurred = line.figureConfidence < SURE_OF_FIGURES;
    // Where other prices end in ".00", "$450" is likelier $4.50 with its point missed.
    const lostItsPoint = showsCents && /\$\d{3,}(?![\d.,])/.test(text);
    // Likewise "918.25" among dollar signs is likelier $18.25.
    const lostItsSign = showsSigns && !text.includes('$') && /\b[3589]\d+[./]/.test(text);
    const unit = unitAlone(text);
    return {
      ...line,
      unit,
      title: unit || (!price && text.includes('$')) ? null : titleIn(price?.rest ?? text, line),
      price: price && (blurred || lostItsPoint || lostItsSign) ? { ...price, cents: null } : price,
    };
  });
}
