import type { ExpenseCategory, LedgerEntry } from '@market/contract';
import { format, parseISO } from 'date-fns';

export const EXPENSE_WORDS: Record<ExpenseCategory, string> = {
  seed: 'Seed',
  soil: 'Soil',
  mileage: 'Mileage',
  other: 'Other',
};

export const showMonth = (month: string, pattern = 'MMMM yyyy') => format(parseISO(month), pattern);

/** "In-app sale", "Seed", "Mileage, 12 mi". */
export function kindOf({ kind, source, expenseCategory, miles }: LedgerEntry) {
  if (kind === 'sale') return source === 'app' ? 'In-app sale' : 'Off-app sale';
  if (!expenseCategory || expenseCategory === 'other') return 'Expense';
  return EXPENSE_WORDS[expenseCategory] + (miles ? `, ${miles} mi` : '');
}
