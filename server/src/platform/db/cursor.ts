import { z } from 'zod';
import { Refused } from '../http/refusals';

/** Reads a cursor that `pageFrom` wrote, refusing one that it did not. */
export function readCursor<Shape extends z.ZodType>(
  cursor: string | undefined,
  shape: Shape,
): z.output<Shape> | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refused(400, 'bad_cursor', 'This list has changed. Load it again from the top.');
  }
}

export const CursorTime = z.iso
  .datetime()
  .refine((time) => time > '1970')
  .transform((time) => new Date(time));
export const TimeAndId = z.tuple([CursorTime, z.uuid()]);

/** Makes a page from up to `size + 1` rows. The extra row only shows that there is more. */
export function pageFrom<Row>(rows: Row[], size: number, positionOf: (row: Row) => unknown[]) {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null,
  };
}

/** A list that is short by rule. */
export const wholeList = <Row>(items: Row[]) => ({ items, nextCursor: null });
