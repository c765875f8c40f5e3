import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { plainWords } from '@market/contract';
import { parse } from 'csv-parse/sync';

export interface LabelledPhoto {
  path: string;
  source: string;
  /** A right title holds one of these. None means that the photo shows no goods. */
  accept: string[];
}

/** The folder that holds labels.tsv, given that folder or its parent. */
export const labelledFolderIn = (folder: string) =>
  existsSync(join(folder, 'labels.tsv')) ? folder : join(folder, 'labelled');

export function labelledPhotos(folder: string): LabelledPhoto[] {
  const rows = parse(readFileSync(join(folder, 'labels.tsv')), {
    columns: true,
    delimiter: '\t',
    quote: false,
    bom: true,
    skip_empty_lines: true,
  });
  return rows.map(({ file, source, accept }) => ({
    path: join(folder, file),
    source,
    accept: accept === 'none' ? [] : accept.split('|'),
  }));
}

const spaced = (text: string) => ` ${plainWords(text).join(' ')} `;
export const isRight = ({ accept }: LabelledPhoto, title = '') =>
  accept.some((phrase) => spaced(title).includes(spaced(phrase)));
