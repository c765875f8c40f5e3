import { showHour, type SpotHours } from '@market/contract';

export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Hours as people say them: these days, from then until then. */
export interface HoursGroup {
  weekdays: number[];
  open: string;
  close: string;
}

export function groupHours(hours: SpotHours[]): HoursGroup[] {
  const groups = new Map<string, HoursGroup>();
  const inOrder = [...hours].sort((a, b) => a.weekday - b.weekday || a.open.localeCompare(b.open));
  for (const { weekday, open, close } of inOrder) {
    const earlier = groups.get(open + close)?.weekdays ?? [];
    groups.set(open + close, { open, close, weekdays: [...new Set([...earlier, weekday])] });
  }
  return [...groups.values()];
}

export const spreadHours = (groups: HoursGroup[]): SpotHours[] =>
  groups.flatMap(({ weekdays, open, close }) => weekdays.map((weekday) => ({ weekday, open, close })));

/** "Every day", "Mon–Fri", "Tue, Sat". */
export function showWeekdays(weekdays: number[]) {
  const names = weekdays.map((weekday) => WEEKDAYS[weekday]);
  if (names.length === 7) return 'Every day';
  const inARow = weekdays.every((weekday, at) => weekday - at === weekdays[0]);
  return inARow && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export const showHours = (hours: SpotHours[]) =>
  groupHours(hours).map(
    ({ weekdays, open, close }) => `${showWeekdays(weekdays)}, ${showHour(open)} – ${showHour(close)}`,
  );
