import { endOfMonth, format, parseISO, subMonths } from 'date-fns';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { ledgerEntries } from './tables';

/** Calendar days (YYYY-MM-DD), both included. */
export interface Days {
  from: string;
  to: string;
}

const TREND_MONTHS = 6;

export const daysOfMonth = (month: string): Days => ({
  from: `${month}-01`,
  to: format(endOfMonth(parseISO(month)), 'yyyy-MM-dd'),
});

export const within = ({ from, to }: Days) => between(ledgerEntries.date, from, to);

const sumOf = (kind: 'sale' | 'expense') =>
  sql`coalesce(sum(${ledgerEntries.amountCents}) filter (where ${ledgerEntries.kind} = ${kind}), 0)`.mapWith(
    Number,
  );
const sums = { salesCents: sumOf('sale'), expensesCents: sumOf('expense') };

const withNet = ({ salesCents = 0, expensesCents = 0 } = {}) => ({
  salesCents,
  expensesCents,
  netCents: salesCents - expensesCents,
});

export async function ledgerTotals(work: Work, ownerId: string, days: Days) {
  const [totals] = await work.db
    .select(sums)
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.ownerId, ownerId), within(days)));
  return withNet(totals);
}

export async function monthlySummary(work: Work, ownerId: string, month: string) {
  const months = Array.from({ length: TREND_MONTHS }, (_, at) =>
    format(subMonths(parseISO(month), TREND_MONTHS - 1 - at), 'yyyy-MM'),
  );
  const monthOf = sql<string>`to_char(${ledgerEntries.date}, 'YYYY-MM')`;
  const rows = await work.db
    .select({ month: monthOf, ...sums })
    .from(ledgerEntries)
    .where(
      and(eq(ledgerEntries.ownerId, ownerId), within({ ...daysOfMonth(month), from: `${months[0]}-01` })),
    )
    .groupBy(monthOf);
  const totalsIn = (month: string) => ({ month, ...withNet(rows.find((row) => row.month === month)) });
  return { ...totalsIn(month), trend: months.map(totalsIn) };
}
