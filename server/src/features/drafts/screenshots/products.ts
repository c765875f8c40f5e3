import {
  areaOf,
  type Box,
  gapAcross,
  gapDown,
  heightOf,
  inReadingOrder,
  leastBy,
  medianOf,
  middleOf,
  shareRow,
} from './boxes';
import type { Phrase } from './phrases';

export interface PlacedProduct {
  title: string;
  priceCents: number | null;
  unit: string | null;
  picture: Box | null;
  place: Box;
}

const isWording = (phrase: Phrase) => phrase.title !== null && !phrase.price;

/** Whether `next` is the same title, wrapped. */
const wrapsTo = (line: Phrase, next: Phrase) =>
  next.top > middleOf(line) &&
  gapAcross(line, next) < 0 &&
  gapDown(line, next) < 0.85 * Math.max(heightOf(line), heightOf(next)) &&
  Math.abs(line.contrast - next.contrast) < 0.12 * line.contrast &&
  Math.abs(line.weight - next.weight) < 0.25 * line.weight;

/** A title is the first of the heaviest lines: descriptions and sellers' names are smaller or grayer. */
function titleAmong(phrases: Phrase[]): string | undefined {
  const wording = phrases.filter(isWording).sort(inReadingOrder);
  const heaviest = Math.max(...wording.map(({ weight }) => weight));
  const parts = [];
  for (let line = wording.find(({ weight }) => weight > 0.78 * heaviest); line;) {
    const above: Phrase = line;
    parts.push(above.title);
    line = wording.find((next) => wrapsTo(above, next));
  }
  return parts.join(' ') || undefined;
}

/** The price that the phrases agree on, with its unit even where that stands apart. */
function priceAmong(phrases: Phrase[]) {
  const priced = phrases.filter(({ price }) => price).sort(inReadingOrder);
  const [first] = priced;
  const agreed = priced.every(({ price }) => price?.cents === first?.price?.cents);
  return {
    priceCents: (agreed ? first?.price?.cents : null) ?? null,
    unit: first?.price?.unit ?? phrases.find(({ unit }) => unit)?.unit ?? null,
  };
}

const pictureAbove = (phrase: Box, pictures: Box[]) =>
  leastBy(
    pictures.filter((box) => gapAcross(box, phrase) < 0 && box.bottom < middleOf(phrase)),
    (box) => gapDown(box, phrase),
  );

function pictureBeside(phrase: Box, pictures: Box[], side: 'left' | 'right') {
  const level = pictures.filter((box) => gapDown(box, phrase) < 0.6 * heightOf(phrase));
  const onSide = level.filter((box) => (side === 'left' ? box.left < phrase.left : box.left > phrase.left));
  return leastBy(onSide, (box) => gapAcross(box, phrase) + Math.abs(middleOf(box) - middleOf(phrase)));
}

/** The lines that run on from `start` in one column, up to a blank stretch. */
function runFrom(start: Box, phrases: Phrase[], reach: number): Phrase[] {
  const run = [];
  let reached = start;
  for (const phrase of phrases.toSorted((a, b) => gapDown(a, start) - gapDown(b, start))) {
    if (gapDown(phrase, reached) > reach * Math.max(heightOf(phrase), run.length ? heightOf(reached) : 0))
      break;
    run.push(phrase);
    reached = phrase;
  }
  return run;
}

/** Shares the phrases out among the pictures, in whichever arrangement gives the most pictures one price. */
function cardsOf(phrases: Phrase[], pictures: Box[]) {
  const cardsBy = (pictureOf: (phrase: Phrase) => Box | undefined) => {
    const owners = phrases.map(pictureOf);
    return pictures.map((picture) => ({ picture, lines: phrases.filter((_, at) => owners[at] === picture) }));
  };
  const arrangements = [
    cardsBy((phrase) => pictureAbove(phrase, pictures)).map(({ picture, lines }) => ({
      picture,
      lines: runFrom(picture, lines, 4),
    })),
    cardsBy((phrase) => pictureBeside(phrase, pictures, 'left')),
    cardsBy((phrase) => pictureBeside(phrase, pictures, 'right')),
  ].map((cards) => cards.filter(({ lines }) => lines.filter(({ price }) => price).length <= 2));

  const pricedOf = (cards: (typeof arrangements)[number]) =>
    cards.filter(({ lines }) => lines.some(({ price }) => price));
  const cards = leastBy(arrangements, (arrangement) => -pricedOf(arrangement).length) ?? [];
  const priced = pricedOf(cards);
  // A picture with no price is a product only if it is the size of those that have one, unlike a logo.
  const usualArea = medianOf(priced.map(({ picture }) => areaOf(picture)));
  return cards.filter(
    (card) => priced.includes(card) || Math.abs(areaOf(card.picture) / usualArea - 1) < 0.2,
  );
}

/** For a price with no picture: the title on its own line, to its left, or in the lines above or below. */
function titleNear(price: Phrase, phrases: Phrase[]) {
  if (price.title) return price.title;
  const others = phrases.filter((phrase) => phrase !== price);
  const previous = others.filter((other) => other.price && shareRow(other, price) && other.left < price.left);
  const from = Math.max(0, ...previous.map(({ right }) => right));
  const toLeft = others.filter(
    (other) => isWording(other) && other.left >= from && other.right <= price.left,
  );

  const level = toLeft.filter((other) => shareRow(other, price)).sort(inReadingOrder);
  if (level[0]) return level[0].title;
  const straddling = titleAmong(toLeft.filter((other) => gapDown(other, price) < 0.5 * heightOf(price)));
  if (straddling) return straddling;

  const column = others.filter((other) => gapAcross(other, price) < 0);
  const blocks = [true, false].map((above) => {
    const run = runFrom(
      price,
      column.filter((other) => other.top < price.top === above),
      1.5,
    );
    const nextPrice = run.findIndex((other) => other.price);
    return nextPrice < 0 ? run : run.slice(0, nextPrice);
  });
  const nearest = leastBy(blocks, ([line]) => (line ? gapDown(line, price) : Infinity));
  return titleAmong(nearest ?? []);
}

/** Pairs each price with its title and picture, in reading order. */
export function findProducts(phrases: Phrase[], pictures: Box[]): PlacedProduct[] {
  const cards = cardsOf(phrases, pictures);
  const pictured = cards.flatMap(({ picture, lines }) => {
    const title = lines.find((line) => line.price && line.title)?.title ?? titleAmong(lines);
    return title ? { title, ...priceAmong(lines), picture, place: picture } : [];
  });

  const loose = phrases.filter((phrase) => !cards.some(({ lines }) => lines.includes(phrase)));
  const touching = (a: Phrase, b: Phrase) => shareRow(a, b) && gapAcross(a, b) < 3 * heightOf(a) && !b.title;
  const listed = loose
    .filter((phrase) => phrase.price)
    .filter((phrase, _, all) => !all.some((other) => other.left < phrase.left && touching(other, phrase)))
    .flatMap((phrase) => {
      const title = titleNear(phrase, loose);
      const onRow = loose.filter(
        (other) => touching(phrase, other) || (other.unit && shareRow(phrase, other)),
      );
      return title ? { title, ...priceAmong([phrase, ...onRow]), picture: null, place: phrase } : [];
    });

  return [...pictured, ...listed].sort((a, b) => inReadingOrder(a.place, b.place));
}
