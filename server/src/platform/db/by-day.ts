import { Day } from '@market/contract';
import { desc, sql, type Column } from 'drizzle-orm';
import { z } from 'zod';
import { CursorTime, pageFrom, readCursor } from './cursor';

const PAGE_SIZE = 30;

/** Pages through dated rows, latest day first and then latest written. */
export function latestDayFirst(
  { date, createdAt, id }: Record<'date' | 'createdAt' | 'id', Column>,
  cursor?: string,
) {
  const after = readCursor(cursor, z.tuple([Day, CursorTime, z.uuid()]));
  return {
    where: after && sql`(${date}, ${createdAt}, ${id}) < (${after[0]}, ${after[1]}, ${after[2]})`,
    order: [desc(date), desc(createdAt), desc(id)],
    limit: PAGE_SIZE + 1,
    pageOf: <Row extends { date: string; createdAt: Date; id: string }>(rows: Row[]) =>
      pageFrom(rows, PAGE_SIZE, (row) => [row.date, row.createdAt, row.id]),
  };
}
