import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dataFile } from '../../../../packaged-files';
import type { CatalogueItem } from './item';
import { nameKey } from './names';
import { type PlacedItem, readSheet } from './sheet';

// Spreadsheet programs leave lock files such as "~$fruit.csv" beside an open sheet.
const SHEET_NAME = /^[^.~].*\.csv$/i;

function repeats(placed: PlacedItem[], what: string, keyOf: (item: CatalogueItem) => string): string[] {
  const firstPlace = new Map<string, string>();
  return placed.flatMap(({ item, place }) => {
    const earlier = firstPlace.get(keyOf(item));
    if (earlier) return `${place}: Its ${what} is already used at ${earlier}`;
    firstPlace.set(keyOf(item), place);
    return [];
  });
}

function parentProblems(sheet: PlacedItem[]): string[] {
  return sheet.flatMap(({ item: { parentId }, place }) => {
    if (!parentId) return [];
    const parent = sheet.find(({ item }) => item.id === parentId)?.item;
    if (!parent) return `${place}, "parent": No item in this file has the id "${parentId}"`;
    return parent.parentId
      ? `${place}, "parent": "${parentId}" is itself a variety of "${parent.parentId}"`
      : [];
  });
}

/** Reads every sheet in the folder, or throws with each problem's file, line and cause. */
export function loadCatalogue(folder = dataFile('catalogue')): CatalogueItem[] {
  const sheets = readdirSync(folder)
    .filter((file) => SHEET_NAME.test(file))
    .sort()
    .map((file) => readSheet(join(folder, file)));
  const placed = sheets.flatMap(({ items }) => items);

  const problems = [
    // A row that could not be read would also be reported as each of its varieties' missing parent.
    ...sheets.flatMap(({ items, problems }) => (problems.length > 0 ? problems : parentProblems(items))),
    ...repeats(placed, 'id', ({ id }) => id),
    ...repeats(placed, 'title', ({ title }) => nameKey(title)),
  ];
  if (problems.length > 0)
    throw new Error(`The catalogue in ${folder} needs mending:\n${problems.join('\n')}`);
  if (placed.length === 0) throw new Error(`The catalogue in ${folder} holds no items`);
  return placed.map(({ item }) => item);
}
