import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { dataFile } from '../../../../packaged-files';
import type { CatalogueItem } from '../catalogue';

/** One thing that a photo may show. Its vector is the mean of its prompts' vectors. */
export type Label = { prompts: string[] } & (
  { kind: 'goods'; item: CatalogueItem } | { kind: 'other' | 'writing' }
);

const NotGoods = z.array(z.object({ name: z.string().min(1), kind: z.enum(['other', 'writing']) }));

const promptsFor = (name: string, looks: string[] = []) =>
  [name, `this is a photo of ${name}.`, ...looks.map((look) => `a photo of ${look}.`)].map((prompt) =>
    prompt.toLowerCase(),
  );

export function labelsFor(
  items: CatalogueItem[],
  notGoodsFile = dataFile('recognition', 'not-goods.csv'),
): Label[] {
  const rows = parse(readFileSync(notGoodsFile), {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  return [
    ...items.map((item) => ({ kind: 'goods' as const, item, prompts: promptsFor(item.title, item.looks) })),
    ...NotGoods.parse(rows).map(({ name, kind }) => ({ kind, prompts: promptsFor(name) })),
  ];
}
