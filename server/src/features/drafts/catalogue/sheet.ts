import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { CATEGORY_IDS, plainWords } from '@market/contract';
import { type Info, parse } from 'csv-parse/sync';
import { type CatalogueItem, CatalogueRow, itemFromRow } from './item';

export interface PlacedItem {
  item: CatalogueItem;
  /** "fruit.csv, line 12". */
  place: string;
}

const COLUMNS = Object.keys(CatalogueRow.shape);
const headingOf = (cell: string) => plainWords(cell).join(' ');
const isHeader = (cells: string[]) => ['id', 'title'].every((name) => cells.map(headingOf).includes(name));

function rowsOf(path: string) {
  const rows = parse(readFileSync(path), {
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  });
  return rows as unknown as { record: string[]; info: Info }[];
}

/** Reads one category's sheet. Whatever is wrong with it goes to `problems`, so that all can be mended at once. */
export function readSheet(path: string): { items: PlacedItem[]; problems: string[] } {
  const file = basename(path);
  const refused = (cause: string) => ({ items: [], problems: [`${file}: ${cause}`] });

  const categoryId = CATEGORY_IDS.find((id) => `${id}.csv` === file.toLowerCase());
  if (!categoryId) return refused(`Name the file after a category: ${CATEGORY_IDS.join(', ')}`);

  let rows;
  try {
    rows = rowsOf(path);
  } catch (error) {
    return refused((error as Error).message);
  }
  const headerAt = rows.findIndex(({ record }) => isHeader(record));
  const headings = rows[headerAt]?.record.map(headingOf);
  if (!headings)
    return refused(`Save it as "CSV UTF-8 (comma delimited)", under the headings ${COLUMNS.join(', ')}`);
  const unclear = COLUMNS.find((column) => headings.filter((heading) => heading === column).length !== 1);
  if (unclear) return refused(`It needs exactly one column headed "${unclear}"`);

  const items: PlacedItem[] = [];
  const problems: string[] = [];
  for (const { record, info } of rows.slice(headerAt + 1)) {
    const place = `${file}, line ${info.lines}`;
    const cells = Object.fromEntries(headings.map((heading, index) => [heading, record[index] ?? '']));
    const row = CatalogueRow.safeParse(cells);
    if (record.some((cell) => cell.includes('\uFFFD'))) {
      problems.push(`${place}: A letter is unreadable. Save the file as "CSV UTF-8"`);
    } else if (record.some((cell, index) => cell && index >= headings.length)) {
      problems.push(`${place}: It has more cells than headings. Put quotes around text that holds a comma`);
    } else if (row.success) {
      items.push({ item: itemFromRow(row.data, categoryId), place });
    } else {
      problems.push(
        ...row.error.issues.map(({ path, message }) => `${place}, "${String(path[0])}": ${message}`),
      );
    }
  }
  return { items, problems };
}
