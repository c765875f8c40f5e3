import { differenceInMinutes, format, formatDistanceToNowStrict, parseISO } from 'date-fns';

/** "1 photo", "1,200 photos". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

/** "just now", "5 minutes ago". */
export const timeAgo = (instant: string) =>
  differenceInMinutes(Date.now(), instant) < 1
    ? 'just now'
    : formatDistanceToNowStrict(instant, { addSuffix: true });

/** "May 4, 2027", from a calendar day or, in the phone's zone, a moment. */
export const showDay = (dayOrInstant: string) => format(parseISO(dayOrInstant), 'MMM d, yyyy');

/** "9:30 AM", from "09:30". */
export const showClock = (time: string) => format(parseISO(`2001-01-01T${time}`), 'h:mm a');

/** The phone's calendar day, as YYYY-MM-DD. */
export const dayOf = (date = new Date()) => format(date, 'yyyy-MM-dd');

export function showMiles(miles: number | null) {
  if (miles === null) return '—';
  return `${miles.toLocaleString('en-US', { maximumFractionDigits: miles < 10 ? 1 : 0 })} mi`;
}
