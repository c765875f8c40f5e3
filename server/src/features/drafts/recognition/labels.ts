import { readFileSync } from 'node:fs';
import { cleanText } from '@market/contract';
import { dataFile } from '../../../../packaged-files';
import type { CatalogueItem } from '../catalogue';

/** One thing that a photo may show. Its vector is the mean of its prompts' vectors. */
export type Label = { prompts: string[] } & (
  { kind: 'goods'; item: CatalogueItem } | { kind: 'other' | 'writing' }
);

const promptsFor = (name: string, looks: string[] = []) =>
  [name, `this is a photo of ${name}.`, ...looks.map((look) => `a photo of ${look}.`)].map((prompt) =>
    prompt.toLowerCase(),
  );

/** One name a line. */
const namesIn = (file: string) =>
  readFileSync(dataFile('recognition', file), 'utf8')
    .split(/[\r\n]/)
    .map((line) => cleanText(line).replace(/\s+/g, ' '))
    .filter(Boolean);

export const labelsFor = (items: CatalogueItem[]): Label[] => [
  ...items.map((item) => ({ kind: 'goods' as const, item, prompts: promptsFor(item.title, item.looks) })),
  ...namesIn('not-goods.txt').map((name) => ({ kind: 'other' as const, prompts: promptsFor(name) })),
  ...namesIn('writing.txt').map((name) => ({ kind: 'writing' as const, prompts: promptsFor(name) })),
];
