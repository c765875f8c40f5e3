import { expect, test } from 'vitest';
import { findByLetters, titleWithVariety } from './drafting';

test.each([
  ['Tomatoes', 'Cherokee Purple', 'Cherokee Purple tomatoes'],
  ['Swiss chard', 'Bright Lights', 'Bright Lights Swiss chard'],
  ['Heirloom Tomatoes', 'Brandywine', 'Brandywine Heirloom Tomatoes'],
  ['Sungold tomatoes', 'sungold', 'Sungold tomatoes'],
  ['Apples', 'Gala apples', 'Gala apples'],
  ['Apples', '', 'Apples'],
])('"%s" with the variety "%s" is "%s"', (title, variety, expected) => {
  expect(titleWithVariety(title, variety)).toBe(expected);
});

test('a few letters find titles that start so, then other words, then other names', () => {
  const items = [
    { title: 'Hot peppers', otherNames: [] },
    { title: 'Mint', otherNames: ['peppermint'] },
    { title: 'Pepper seedlings', otherNames: [] },
    { title: 'Jalapeños', otherNames: [] },
  ];
  const found = (typed) => findByLetters(items, typed).map(({ title }) => title);
  expect(found(' PEP')).toEqual(['Pepper seedlings', 'Hot peppers', 'Mint']);
  expect([found('jalapeno'), found('pep ho'), found('?')]).toEqual([['Jalapeños'], ['Hot peppers'], []]);
});
