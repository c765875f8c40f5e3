import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CATEGORY_IDS, categoryOf, MIXED_BOX_ITEM_ID } from '@market/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { flagInListing, flagInText } from '../../screening';
import { makesClaim } from '../no-claims';
import { itemNamedIn, loadCatalogue } from '.';

const items = loadCatalogue();
const idsWhere = (rule) => items.filter(rule).map(({ id }) => id);

describe('the shipped catalogue', () => {
  test('covers every category, and has a mixed box', () => {
    expect(items.length).toBeGreaterThan(450);
    expect(new Set(items.map(({ categoryId }) => categoryId))).toEqual(new Set(CATEGORY_IDS));
    expect(idsWhere(({ id }) => id === MIXED_BOX_ITEM_ID)).toHaveLength(1);
  });

  test('claims nothing that a photo cannot show', () => {
    expect(idsWhere(({ title, description }) => makesClaim(`${title}\n${description}`))).toEqual([]);
  });

  test('lets every unedited draft in an unregulated category go live', () => {
    const flagged = (item) =>
      categoryOf(item.categoryId).regulated
        ? flagInText(item.description)
        : flagInListing(item, [item.description]);
    expect(idsWhere(flagged)).toEqual([]);
  });

  test('finds each item by its title and by each of its other names', () => {
    const missed = (item) =>
      [item.title, ...item.otherNames].some((name) => itemNamedIn(items, name) !== item);
    expect(idsWhere(missed)).toEqual([]);
  });

  test.each([
    ['JALAPENO', 'jalapenos'],
    ['Sungold cherry tomato', 'cherry-tomatoes'],
    ['Lavender honey soap', 'soap'],
    ['Soap with lavender', 'soap'],
    ['Wildflower Honey 12 oz', 'honey'],
    ['Tomatoes for salsa', 'tomatoes'],
    ['Fresh, ripe peach', 'peaches'],
    ['Sourdough loaves', 'sourdough-bread'],
    ['Mountain bike', undefined],
  ])('"%s" names %s', (title, id) => expect(itemNamedIn(items, title)?.id).toBe(id));
});

describe('an edited sheet', () => {
  const HEADER =
    'id,title,other names,parent,common,looks like,units,price,price source,packaged,description';
  const FIGS = 'figs,Figs,fig; higos,,yes,soft figs,pint; lb,6.00,estimate,no,"Soft, sweet."';

  function load(text, file = 'fruit.csv') {
    const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, file), text);
    return loadCatalogue(folder);
  }

  test('reads the same as a spreadsheet saves it', () => {
    const saved = `\uFEFFOur fruit,,\r\n${HEADER.toUpperCase()},notes\r\n,,,\r\n${FIGS.replace('6.00', ' $6 ').replace('yes', 'TRUE')},ask Sam\r\n`;
    expect(load(saved, 'Fruit.CSV')).toEqual(load(`${HEADER}\n${FIGS}`));
    expect(load(saved)).toMatchObject([
      { otherNames: ['fig', 'higos'], common: true, guidePrice: { cents: 600, unit: 'pint', source: null } },
    ]);
  });

  test.each([
    [FIGS.replace('6.00', '1.234'), /fruit.csv, line 2, "price": .*two decimals/],
    [FIGS.replace('yes', 'often'), /line 2, "common": Enter yes or no/],
    [FIGS.replace(',,', ',berries,'), /line 2, "parent": No item .* "berries"/],
    [FIGS.replaceAll('"', ''), /line 2: It has more cells than headings/],
    [`${FIGS}\n${FIGS}`, /line 3: Its id is already used at fruit.csv, line 2/],
    [FIGS.slice(0, -1), /fruit.csv: Quote Not Closed/],
  ])('is refused with the place and the cause, case %#', (rows, message) => {
    expect(() => load(`${HEADER}\n${rows}`)).toThrow(message);
  });

  test('is refused when it is misnamed, lacks a column or is not UTF-8', () => {
    expect(() => load(HEADER, 'fruits.csv')).toThrow(/fruits.csv: Name the file after a category/);
    expect(() => load(HEADER.replace('units,', ''))).toThrow(/column headed "units"/);
    expect(() => load(Buffer.from(`${HEADER}\n${FIGS.replace('Soft', 'Sauté')}`, 'latin1'))).toThrow(
      /line 2.*UTF-8/,
    );
  });
});
