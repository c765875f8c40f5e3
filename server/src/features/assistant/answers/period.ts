import {
  addMonths,
  endOfMonth,
  endOfWeek,
  endOfYear,
  format,
  parseISO,
  startOfMonth,
  startOfWeek,
  startOfYear,
  subDays,
  subMonths,
  subWeeks,
  subYears,
} from 'date-fns';
import type { Days } from '../../notebook';
import { MONTH_NAMES } from '../understanding/vocabulary';

export interface Period extends Days {
  /** Such as "May 2027" or "Last week". */
  name: string;
}

const dayOf = (date: Date) => format(date, 'yyyy-MM-dd');
const span = (name: string, from: Date, to: Date): Period => ({ name, from: dayOf(from), to: dayOf(to) });
const monthOf = (date: Date) => span(format(date, 'MMMM yyyy'), startOfMonth(date), endOfMonth(date));
const yearOf = (date: Date) => span(format(date, 'yyyy'), startOfYear(date), endOfYear(date));
const weekOf = (name: string, date: Date) => span(name, startOfWeek(date), endOfWeek(date));

/** January is 0. "May I…" names no month. */
function monthNamedIn(wording: string): number | undefined {
  const words = wording.replace(/\bmay (?:i|we|be)\b/g, '').split(' ');
  const at = MONTH_NAMES.findIndex((name) => words.some((word) => word.length >= 3 && name.startsWith(word)));
  return at < 0 ? undefined : at;
}

/** The past days that a question is about. None means this month. */
export function pastPeriodIn(wording: string, todayText: string): Period | undefined {
  const today = parseISO(todayText);
  const says = (pattern: string) => new RegExp(`\\b(?:${pattern})\\b`).test(wording);
  const year =
    Number(/\b20\d\d\b/.exec(wording)?.[0]) || (says('last year') ? today.getFullYear() - 1 : undefined);
  const month = monthNamedIn(wording);
  if (month !== undefined) {
    return monthOf(new Date(year ?? today.getFullYear() - Number(month > today.getMonth()), month));
  }
  if (says('this month')) return undefined;
  if (says('this year|this season|year to date|ytd|the year')) return yearOf(today);
  if (year) return yearOf(new Date(year, 0));

  const [, count, unit] = /\b(?:last|past) ([1-9]\d{0,2}) (day|week|month|year)s?\b/.exec(wording) ?? [];
  if (count && unit) {
    const goBack = { day: subDays, week: subWeeks, month: subMonths }[unit] ?? subYears;
    return span(`The last ${count} ${unit}s`, subDays(goBack(today, Number(count)), -1), today);
  }
  if (says('last month|previous month')) return monthOf(subMonths(today, 1));
  if (says('last week')) return weekOf('Last week', subWeeks(today, 1));
  if (says('week')) return weekOf('This week', today);
  if (says('yesterday')) return span('Yesterday', subDays(today, 1), subDays(today, 1));
  if (says('today')) return span('Today', today, today);
  return says('ever|all time|overall') ? span('All time', new Date(2000, 0), today) : undefined;
}

export const monthsFrom = (today: string, months: number) => monthOf(addMonths(parseISO(today), months));

/** How many months ahead a question looks. */
export function monthsAheadIn(wording: string, today: string): number {
  const month = monthNamedIn(wording);
  if (month === undefined) return Number(/\bnext month\b/.test(wording));
  return (month - parseISO(today).getMonth() + 12) % 12;
}
