import type { LedgerFields } from '@market/contract';
import { and, eq } from 'drizzle-orm';
import { latestDayFirst } from '../../platform/db/by-day';
import { onlyRow } from '../../platform/db/database';
import { found, invalid } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { userById } from '../accounts';
import { localDay } from '../places';
import { ledgerEntries } from './tables';
import { daysOfMonth, within } from './totals';

const own = (ownerId: string, id: string) =>
  and(eq(ledgerEntries.ownerId, ownerId), eq(ledgerEntries.id, id));

/** Drops what does not belong to the entry's kind, such as a category left from before it became a sale. */
function consistent({ kind, source = 'offapp', amountCents, date, note = '', ...rest }: LedgerFields) {
  const expenseCategory =
    kind === 'expense' ? (rest.expenseCategory ?? (rest.miles ? 'mileage' : 'other')) : null;
  return {
    kind,
    source: kind === 'sale' ? source : 'offapp',
    amountCents,
    date,
    note,
    expenseCategory,
    miles: expenseCategory === 'mileage' ? (rest.miles ?? null) : null,
  } as const;
}

export async function listEntries(work: Work, ownerId: string, query: { month?: string; cursor?: string }) {
  const page = latestDayFirst(ledgerEntries, query.cursor);
  const rows = await work.db
    .select()
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.ownerId, ownerId),
        query.month ? within(daysOfMonth(query.month)) : undefined,
        page.where,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows);
}

export const addEntry = async (work: Work, ownerId: string, fields: LedgerFields) =>
  onlyRow(
    await work.db
      .insert(ledgerEntries)
      .values({ ...consistent(fields), ownerId, createdAt: work.now })
      .returning(),
  );

export async function updateEntry(work: Work, ownerId: string, id: string, edit: Partial<LedgerFields>) {
  const [row] = await work.db.select().from(ledgerEntries).where(own(ownerId, id)).for('update');
  const before = found(row, 'entry');
  const after = consistent({ ...before, ...edit });
  if (before.orderId && after.source !== 'app')
    throw invalid({ kind: "An order's entry is always an in-app sale" });
  return onlyRow(await work.db.update(ledgerEntries).set(after).where(own(ownerId, id)).returning());
}

export async function deleteEntry(work: Work, ownerId: string, id: string) {
  const [row] = await work.db.delete(ledgerEntries).where(own(ownerId, id)).returning();
  found(row, 'entry');
}

interface OrderSale {
  orderId: string;
  sellerId: string;
  amountCents: number;
  /** What was sold. Nothing of the buyer's belongs here, since it outlives their account. */
  note: string;
}

/** Writes a completed order's one entry, dated today where the seller lives. */
export async function recordOrderSale(work: Work, { orderId, sellerId, amountCents, note }: OrderSale) {
  const { zip } = await userById(work, sellerId);
  const sale = consistent({
    kind: 'sale',
    source: 'app',
    amountCents,
    date: localDay(zip, work.now),
    note: [...note].slice(0, 250).join(''),
  });
  await work.db
    .insert(ledgerEntries)
    .values({ ...sale, orderId, ownerId: sellerId, createdAt: work.now })
    .onConflictDoNothing({ target: ledgerEntries.orderId });
}
