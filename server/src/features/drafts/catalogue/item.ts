import { type CategoryId, plainWords, readDollars, typedLine } from '@market/contract';
import { z } from 'zod';

export interface CatalogueItem {
  id: string;
  title: string;
  otherNames: string[];
  categoryId: CategoryId;
  /** The item that this one is a variety of. It is in the same category, and has no parent itself. */
  parentId: string | null;
  common: boolean;
  /** Phrases that complete "a photo of …". */
  looks: string[];
  /** The usual one first. */
  units: string[];
  /** `source` is the publisher, or null for an estimate. */
  guidePrice: { cents: number; unit: string; source: string | null };
  /** A jar or package, whose label may show the seller's address. */
  packaged: boolean;
  description: string;
}

const ItemId = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]{1,80}$/, 'Use letters, digits and hyphens, such as cherry-tomatoes');

const YesOrNo = z
  .string()
  .trim()
  .pipe(
    z.stringbool({ truthy: ['yes', 'y', 'true'], falsy: ['no', 'n', 'false'], error: 'Enter yes or no' }),
  );

const listOf = (entry: z.ZodString) =>
  z
    .string()
    .transform((cell) => cell.split(';').filter((part) => part.trim()))
    .pipe(z.array(entry));

const PriceCell = z.string().transform((cell, context) => {
  const amount = readDollars(cell);
  if ('cents' in amount && amount.cents > 0) return amount.cents;
  context.addIssue('problem' in amount ? amount.problem : 'Enter a price above zero');
  return z.NEVER;
});

/** One row of a sheet, by column heading. */
export const CatalogueRow = z.object({
  id: ItemId,
  title: typedLine('The title', 80, 3),
  'other names': listOf(typedLine('A name', 80)),
  parent: z.string().trim().toLowerCase(),
  common: YesOrNo,
  'looks like': listOf(typedLine('A phrase', 120)),
  units: listOf(typedLine('A unit', 30)).refine((units) => units.length > 0, 'Enter at least one unit'),
  price: PriceCell,
  'price source': typedLine('A publisher, or the word "estimate",', 120, 1),
  packaged: YesOrNo,
  description: typedLine('The description', 2000, 1),
});

export const itemFromRow = (row: z.infer<typeof CatalogueRow>, categoryId: CategoryId): CatalogueItem => ({
  id: row.id,
  title: row.title,
  otherNames: row['other names'],
  categoryId,
  parentId: row.parent || null,
  common: row.common,
  looks: row['looks like'],
  units: row.units,
  guidePrice: {
    cents: row.price,
    unit: row.units[0] ?? '',
    source: /^estimated?$/.test(plainWords(row['price source']).join(' ')) ? null : row['price source'],
  },
  packaged: row.packaged,
  description: row.description,
});
