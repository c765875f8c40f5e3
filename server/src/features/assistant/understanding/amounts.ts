import { readDollars } from '@market/contract';
import { type OwnListing, priceWithUnit } from '../own-listing';
import { UNIT_WORDS } from './vocabulary';
import { plainMessage, stem } from './wording';

/** A figure, or the question that would settle it. */
export type Reading = { value: number; adds?: boolean } | { ask: string };

type Stock = Pick<OwnListing, 'title' | 'priceCents' | 'unit' | 'quantity'>;

const FIGURES = /-?\$?[\d.,]*\d/g;
/** Units that hold several items or are weighed, so that "each" and "12 eggs" do not count them. */
const MEASURES = ['dozen', 'pound', 'ounce', 'kg', 'kilo', 'bushel'];
const unitsIn = (words: string) =>
  words
    .split(' ')
    .map(stem)
    .filter((word) => UNIT_WORDS.includes(word));
const unitsOf = ({ unit }: Stock) => unitsIn(plainMessage(unit ?? '', new Set()));
const isMeasured = (stock: Stock) => unitsOf(stock).some((unit) => MEASURES.includes(unit));

function fitsUnit(said: string | undefined, stock: Stock): boolean {
  if (!said || !stock.unit || unitsOf(stock).includes(said)) return true;
  return (said === 'each' || said === 'piece') && !isMeasured(stock);
}

const DOWN = /\b(?:off|down|less|cheaper|lower|drop|reduce|decrease|cut|slash|discount|knock)\b/;
const UP = /\b(?:up|more|higher|raise|increase|bump|add)\b/;

function changedBy(cents: number, wording: string, price: number): number | undefined {
  if (DOWN.test(wording) === UP.test(wording)) return undefined;
  return DOWN.test(wording) ? price - cents : price + cents;
}

function priceIn(wording: string, figure: string, price: number): Reading | undefined {
  const typed = readDollars(figure);
  if ('problem' in typed) return { ask: `${typed.problem}. What should the price be?` };

  const [before = '', after = ''] = wording.split(figure);
  const isPercent = after.startsWith(' %');
  const isStep =
    /^up (?:the |my )?X $/.test(before) ||
    isPercent ||
    /\b(?:by|up|down|add) $/.test(before) ||
    /^ (?:off|more|less|cheaper|higher|lower)\b/.test(after);
  if (isStep) {
    const step = isPercent ? Math.round((price * typed.cents) / 10_000) : typed.cents;
    const value = /\bto $/.test(before) ? undefined : changedBy(step, wording, price);
    return value === undefined ? undefined : { value };
  }
  // "Drop the eggs $1" could be by or to, and a bare "to 75" could be cents.
  const couldBeStep =
    (DOWN.test(before) || UP.test(before)) && !/\b(?:to|at|for|be|is|are|it|them) $/.test(before);
  const couldBeCents = /^\d\d+$/.test(figure) && typed.cents > 8 * price;
  return couldBeStep || couldBeCents ? undefined : { value: typed.cents };
}

export function readPrice(wording: string, stock: Stock): Reading {
  const price = stock.priceCents ?? 0;
  const ask = `The price of ${stock.title} is ${priceWithUnit(price, stock.unit)}. What should the new price be?`;
  if (!fitsUnit(unitsIn(wording).at(-1), stock)) {
    return { ask: `${ask} To change the unit, edit the listing.` };
  }

  const [figure, ...others] = wording.match(FIGURES) ?? [];
  let reading: Reading | undefined;
  if (figure) reading = others.length ? undefined : priceIn(wording, figure, price);
  else if (/\bhalf\b/.test(wording)) reading = { value: Math.round(price / 2) };
  else if (/\bdouble\b/.test(wording)) reading = { value: price * 2 };
  return !reading || ('value' in reading && reading.value <= 0) ? { ask } : reading;
}

/** The stock after a restock, or undefined when the wording holds no figure. */
export function readQuantity(spoken: string, stock: Stock): Reading | undefined {
  const wording = spoken.replace(/(?<!half )\b(?:a|(another)) dozen\b/, '$1 1 dozen');
  const [figure, ...others] = wording.match(FIGURES) ?? [];
  if (!figure) return undefined;

  const ask = `How many do you have of ${stock.title}${stock.unit ? `, counted by the ${stock.unit === 'each' ? 'piece' : stock.unit}` : ''}?`;
  const after = wording.slice(wording.indexOf(figure) + figure.length);
  const [said, counted] = unitsIn(after);
  const byTheDozen = said === 'dozen' && unitsOf(stock).includes(counted ?? 'each');
  const countsItems = !said && /^ (?:\w+ )?X/.test(after) && isMeasured(stock);
  if (others.length || !/^[1-9]\d{0,3}$/.test(figure) || countsItems) return { ask };
  if (!byTheDozen && !fitsUnit(said, stock)) return { ask };

  const count = Number(figure) * (byTheDozen ? 12 : 1);
  const adds =
    /\b(?:more|add|plus|another|extra|came|collected|canned|by|with|picked|baked|made|harvested|batch)\b/.test(
      wording,
    ) && !/\b(?:to \d|total)/.test(wording);
  return { value: count + (adds ? (stock.quantity ?? 0) : 0), adds };
}
