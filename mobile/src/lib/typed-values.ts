import { readDollars } from '@market/contract';
import { format, isValid, parse, parseISO } from 'date-fns';
import { dayOf } from './wording';

export type Reading<Value> = { value: Value } | { problem: string };

/** How a value is read from what a person types, and shown back to them. */
export interface Notation<Value> {
  read: (typed: string) => Reading<Value>;
  show: (value: Value) => string;
}

export const dollarNotation: Notation<number> = {
  read(typed) {
    const amount = readDollars(typed);
    return 'cents' in amount ? { value: amount.cents } : amount;
  },
  show: (cents) => (cents / 100).toFixed(cents % 100 ? 2 : 0),
};

const NUMBER = /^(?=.*\d)(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/;

const numberNotation = (problem: string, accepts: (value: number) => boolean): Notation<number> => ({
  read(typed) {
    const text = typed.normalize('NFKC').trim();
    const value = Number(text.replaceAll(',', ''));
    return NUMBER.test(text) && accepts(value) ? { value } : { problem };
  },
  show: String,
});

export const wholeNotation = numberNotation('Enter a whole number, like 12', Number.isSafeInteger);
export const decimalNotation = numberNotation('Enter a number, like 12 or 12.5', Number.isFinite);

const DAY_PATTERNS = ['M/d/yy', 'M/d/yyyy', 'yyyy/M/d', 'MMM/d/yyyy', 'MMMM/d/yyyy'];

export const dayNotation: Notation<string> = {
  read(typed) {
    const text = typed.trim().replace(/[\s,./-]+/g, '/');
    const date = DAY_PATTERNS.map((pattern) => parse(text, pattern, new Date())).find(
      (parsed) => isValid(parsed) && parsed.getFullYear() >= 1900,
    );
    return date ? { value: dayOf(date) } : { problem: 'Enter a date as MM/DD/YYYY' };
  },
  show: (day) => format(parseISO(day), 'MM/dd/yyyy'),
};
