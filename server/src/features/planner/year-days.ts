import { addDays, format, getDayOfYear, parseISO } from 'date-fns';

// The planner counts days from January 1 of a common year. A count may run into the years on either side.
const COMMON_YEAR = 2002;
export const YEAR_DAYS = 365;

/** From "MM-DD". */
export const yearDay = (monthDay: string) => getDayOfYear(parseISO(`${COMMON_YEAR}-${monthDay}`)) - 1;

export function dateOf(day: number, year: number): string {
  const date = addDays(new Date(COMMON_YEAR, 0, 1), day);
  return `${year + date.getFullYear() - COMMON_YEAR}-${format(date, 'MM-dd')}`;
}

/** A spring frost in December belongs to the year before, and a fall frost in January to the year after. */
export const springDay = (monthDay: string) => yearDay(monthDay) - (monthDay >= '10' ? YEAR_DAYS : 0);
export const fallDay = (monthDay: string) => yearDay(monthDay) + (monthDay < '05' ? YEAR_DAYS : 0);
