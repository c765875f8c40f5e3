import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { dataFile } from '../../../packaged-files';
import { fallDay, springDay } from './year-days';

function readTable<Row>(name: string, row: z.ZodType<Row>): Row[] {
  const text = readFileSync(dataFile('planner', name));
  const rows = parse(text, {
    columns: true,
    bom: true,
    trim: true,
    skip_records_with_empty_values: true,
    skip_empty_lines: true,
  });
  const table = z.array(row).min(1, 'It has no rows').safeParse(rows);
  if (!table.success) throw new Error(`data/planner/${name} is wrong:\n${z.prettifyError(table.error)}`);
  return table.data;
}

const Count = z
  .string()
  .regex(/^-?\d+$/, 'Expected a whole number')
  .transform(Number);

const Crop = z.object({
  name: z.string().min(1),
  /** `cool` takes a frost, `warm` does not, and `hot` also needs a hot summer. */
  warmth: z.enum(['cool', 'warm', 'hot']),
  /** When to plant out, in weeks from the last frost (from the first, for a crop that overwinters). */
  firstWeek: Count,
  lastWeek: Count,
  /** Zero for a crop that is sown outdoors. */
  indoorWeeks: Count,
  daysToHarvest: Count,
  pickingWeeks: Count,
  /** All but `no` are planted for fall too. The last two need a cool winter. */
  autumn: z.enum(['no', 'again', 'needs_cold', 'overwinters']),
});
export type Crop = z.infer<typeof Crop>;

export const CROPS = readTable('crops.csv', Crop);

const MonthDay = z.string().regex(/^\d\d-\d\d$/, 'Expected MM-DD');

const FrostArea = z.object({
  prefix: z.string().regex(/^\d{3}$/, 'Expected three digits'),
  endings: z.string(),
  /** `rare` is fewer than half of winters. */
  frost: z.enum(['yearly', 'rare', 'any_month']),
  last: MonthDay.transform(springDay),
  /** In nine years of ten, the last frost has passed. */
  safe: MonthDay.transform(springDay),
  first: MonthDay.transform(fallDay),
});
export type Frost = Omit<z.infer<typeof FrostArea>, 'prefix' | 'endings'>;

// A row with no endings stands for the rest of its prefix.
const frostByZip = new Map(
  readTable('frost-areas.csv', FrostArea).flatMap(({ prefix, endings, ...frost }) =>
    endings.split(' ').map((ending) => [prefix + ending, frost] as const),
  ),
);

export const frostAt = (zip: string): Frost | undefined =>
  frostByZip.get(zip) ?? frostByZip.get(zip.slice(0, 3));
