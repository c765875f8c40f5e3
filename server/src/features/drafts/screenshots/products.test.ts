import { expect, test } from 'vitest';
import { phrasesOf } from './phrases';
import { findProducts } from './products';

const line = (text, left, top, changes = {}) => ({
  left,
  top,
  right: left + text.length * 10,
  bottom: top + 20,
  words: text.split(' ').map((word) => ({ text: word, confidence: 95 })),
  figureConfidence: 99,
  contrast: 220,
  weight: 1000,
  raisedCents: false,
  ...changes,
});
const GRAY = { contrast: 140, weight: 500 };
const picture = (left, top, side = 200) => ({ left, top, right: left + side, bottom: top + side });
const read = (lines, pictures = []) =>
  findProducts(phrasesOf(lines), pictures).map(({ title, priceCents, picture }) => [
    title,
    priceCents,
    picture,
  ]);

test('a card keeps its wrapped title, and its picture, but not its town or button', () => {
  const [first, second, logo] = [picture(0, 100), picture(220, 100), picture(500, 0, 50)];
  const lines = [
    ...[
      line('$7', 0, 310),
      line('Strawberry', 0, 340),
      line('rhubarb jam', 0, 365),
      line('Dayton, OH', 0, 395),
    ],
    ...[line('Duck eggs', 220, 310), line('Add to cart', 220, 340), line('Hill Farm', 500, 60)],
  ];
  expect(read(lines, [first, second, logo])).toEqual([
    ['Strawberry rhubarb jam', 700, first],
    ['Duck eggs', null, second],
  ]);
});

test('a list pairs each price with the title in its own row and column', () => {
  const lines = [line('Kale', 0, 0), line('$3', 200, 0), line('Beets', 400, 0), line('$4', 600, 0)];
  expect(read(lines)).toEqual([
    ['Kale', 300, null],
    ['Beets', 400, null],
  ]);
});

test('a description between a title and its price is passed over', () => {
  const lines = [line('Sourdough', 0, 0), line('Ready on Friday', 0, 30, GRAY), line('$9', 0, 60)];
  expect(read(lines)).toEqual([['Sourdough', 900, null]]);
});

test('raised cents are cents', () => {
  expect(read([line('Kale', 0, 0), line('$450', 200, 0, { raisedCents: true })])).toEqual([
    ['Kale', 450, null],
  ]);
});

test('a blurred price, or one that seems to have lost its point, stays blank', () => {
  const lines = [
    line('Kale $3.00', 0, 0),
    line('Leeks $450', 0, 40),
    line('Okra $8', 0, 80, { figureConfidence: 60 }),
  ];
  expect(read(lines).map(([, cents]) => cents)).toEqual([300, null, null]);
});
