import { categoryOf } from '@market/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadCatalogue } from '../drafts/catalogue';
import { flagInListing, flagInText } from './screen';
import { ALCOHOL, FORBIDDEN_GOODS } from './word-lists';

const titled = (title, ...otherText) => flagInListing({ title, categoryId: 'other' }, otherText);
const heldAmong = (titles) => titles.filter((title) => titled(title));

test('a regulated category is always reviewed, and says why', () => {
  expect(flagInListing({ title: 'A dozen', categoryId: 'eggs' })).toBe(
    'Eggs listings are reviewed before they go live.',
  );
});

test('a title that offers a regulated good is reviewed in any category', () => {
  const titles = [
    'Strawberry jam',
    'FRESH EGGS!!',
    'Apple pies',
    'Honey, apples',
    'Goat milk soap',
    'Pickled beets',
    'Sourdough loaves',
    'Tomatoes & salsa',
    'Lion’s mane',
    'Ｅｇｇｓ',
    'Eggs for sale',
    'Zucchini to trade, or bread',
    'For sale eggs',
    'Free for pickup: cookies',
    'Blueberry jellies',
    'Pumpkin bread',
  ];
  expect(heldAmong(titles)).toEqual(titles);
});

test('a regulated word inside another, or describing something else, goes live', () => {
  const titles = [
    'Honeydew',
    'Eggplant',
    'Egg plant',
    'Butter lettuce',
    'Butternut squash',
    'Pie pumpkins',
    'Pickling cucumbers',
    'Honeycrisp apples',
    'Tomatoes for salsa',
    'Grapes for making wine',
    'Walnut cheese board',
    'Ceramic soap dish',
    'Chicken manure',
    'Lemon balm',
    'Beefsteak tomatoes',
    'Tart cherries',
    'Egg cartons',
    'Wine cork wreath',
    'Pussy willow branches',
    'Cockscomb',
    'Hens and chicks',
    'Garden hoe',
  ];
  expect(heldAmong(titles)).toEqual([]);
});

test('a description may mention a regulated good, but not a forbidden one or abuse', () => {
  expect(titled('Tomatoes', 'Great with cheese and bread')).toBeUndefined();
  expect(titled('Tomatoes', null, 'Ask about RAW  milk')).toContain('raw milk');
  expect(titled('Tomatoes', 'Will swap for cannabis')).toContain('cannabis');
  expect(titled('Tomatoes', 'No f*cking lowballers')).toContain('abusive');
  expect(titled('Tomatoes', 'Eat sh1t')).toContain('abusive');
  expect(flagInText('I know where you live')).toContain('abusive');
});

test('a drug or raw milk is forbidden whatever it describes', () => {
  const titles = ['Cannabis seeds', 'Marijuana plants', 'CBD flower', 'Raw milk jug'];
  expect(heldAmong(titles)).toEqual(titles);
});

test('a forbidden good is found whatever its case and the punctuation around it', () => {
  const mark = fc.constantFrom('', ' ', '!', '\n', '"', '(', '🌿', '*');
  fc.assert(
    fc.property(
      fc.mixedCase(fc.constantFrom(...FORBIDDEN_GOODS, ...ALCOHOL)),
      mark,
      mark,
      (good, left, right) => {
        expect(flagInText(`Also ${left}${good}${right}`)).toContain('may not be offered');
      },
    ),
  );
});

test('every unedited draft of an unregulated catalogue item goes live', () => {
  const unregulated = loadCatalogue().filter(({ categoryId }) => !categoryOf(categoryId).regulated);
  const held = unregulated.flatMap((item) => {
    const flag = flagInListing(item, [item.description, ...item.units]);
    return flag ? `${item.title}: ${flag}` : [];
  });
  expect(unregulated.length).toBeGreaterThan(100);
  expect(held).toEqual([]);
});
