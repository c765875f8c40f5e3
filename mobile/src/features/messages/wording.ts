import type { MessageKind, ThreadMessage } from '@market/contract';
import { differenceInCalendarDays, format } from 'date-fns';
import { showDay } from '@/lib';

export const KIND_LABELS: Record<Exclude<MessageKind, 'text'>, string> = {
  directions: 'Directions',
  address: 'Delivery address',
};

/** For a list or an alert, where an address should not show. */
export const previewOf = ({ kind, text }: ThreadMessage) => (kind === 'text' ? text : KIND_LABELS[kind]);

export const clockOf = (instant: string) => format(instant, 'h:mm a');

export const dayName = (instant: string) =>
  ['Today', 'Yesterday'][differenceInCalendarDays(Date.now(), instant)] ?? showDay(instant);

export function briefTime(instant: string) {
  const daysAgo = differenceInCalendarDays(Date.now(), instant);
  return daysAgo < 1 ? clockOf(instant) : format(instant, daysAgo < 7 ? 'EEE' : 'MMM d');
}
