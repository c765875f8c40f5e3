import { z } from 'zod';
import { endpoint, pageOf } from './endpoint';
import { Cents, Day, Id, IdParam, Instant, PageQuery, typedText } from './fields';

export * from './rules/mileage';

export const LEDGER_KINDS = ['sale', 'expense'] as const;
export const LEDGER_SOURCES = ['app', 'offapp'] as const;
export const EXPENSE_CATEGORIES = ['seed', 'soil', 'mileage', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const LedgerEntry = z.object({
  id: Id,
  ownerId: Id,
  kind: z.enum(LEDGER_KINDS),
  source: z.enum(LEDGER_SOURCES),
  amountCents: z.int(),
  /** A calendar day, with no time zone. */
  date: z.string(),
  note: z.string(),
  expenseCategory: z.enum(EXPENSE_CATEGORIES).nullable(),
  miles: z.number().nullable(),
  /** Set on the entry that a completed order wrote. */
  orderId: Id.nullable(),
  createdAt: Instant,
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

/** A date and time counts as the day written in it, so no zone can move it. */
const WrittenDay = z
  .string('Choose a date')
  .overwrite((value) => value.trim().replace(/T\d\d:\d\d.*$/, ''))
  .pipe(Day);

export const LedgerFields = z.object({
  kind: z.enum(LEDGER_KINDS, 'Choose sale or expense'),
  source: z.enum(LEDGER_SOURCES).optional(),
  amountCents: Cents.min(1, 'Enter an amount above $0'),
  date: WrittenDay,
  note: typedText('The note', 500).optional(),
  /** Defaults to `other` on an expense. */
  expenseCategory: z.enum(EXPENSE_CATEGORIES, 'Choose seed, soil, mileage or other').nullish(),
  miles: z
    .number('Enter the miles, such as 12.5')
    .positive('Enter miles above 0')
    .max(100_000, 'An entry can have 100,000 miles at most')
    .nullish(),
});
export type LedgerFields = z.infer<typeof LedgerFields>;

const Month = z
  .string('Enter a month as YYYY-MM')
  .regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Enter a month as YYYY-MM');

const MonthTotals = z.object({
  month: z.string(),
  salesCents: z.int(),
  expensesCents: z.int(),
  netCents: z.int(),
});
export type MonthTotals = z.infer<typeof MonthTotals>;

export const LedgerSummary = MonthTotals.extend({
  /** This month and the five before it, oldest first. */
  trend: z.array(MonthTotals),
});
export type LedgerSummary = z.infer<typeof LedgerSummary>;

export const notebookApi = {
  listLedgerEntries: endpoint({
    method: 'GET',
    path: '/ledger',
    summary: 'List your sales and expenses, latest day first',
    access: 'neighbor',
    query: PageQuery.extend({ month: Month.optional() }),
    reply: pageOf(LedgerEntry),
  }),
  getLedgerSummary: endpoint({
    method: 'GET',
    path: '/ledger/summary',
    summary: "Total a month's sales and expenses",
    access: 'neighbor',
    query: z.object({ month: Month }),
    reply: LedgerSummary,
  }),
  addLedgerEntry: endpoint({
    method: 'POST',
    path: '/ledger',
    summary: 'Record a sale or an expense',
    access: 'neighbor',
    body: LedgerFields,
    reply: LedgerEntry,
  }),
  updateLedgerEntry: endpoint({
    method: 'PATCH',
    path: '/ledger/:id',
    summary: 'Edit an entry',
    access: 'neighbor',
    params: IdParam,
    body: LedgerFields.partial(),
    reply: LedgerEntry,
  }),
  deleteLedgerEntry: endpoint({
    method: 'DELETE',
    path: '/ledger/:id',
    summary: 'Delete an entry',
    access: 'neighbor',
    params: IdParam,
  }),
};
