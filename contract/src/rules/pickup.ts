import { format, parseISO } from 'date-fns';
import type { PickupSpot, SpotHours } from '../spots';
import { daysAfter, momentOf, wallClockAt, weekdayOf } from './wall-clock';

type Timetable = Pick<PickupSpot, 'hours' | 'timeZone'>;

export interface PickupWindow {
  start: Date;
  end: Date;
}

/** One weekday's openings in order, with those that overlap or touch joined. */
export function openingsOn(hours: SpotHours[], weekday: number): SpotHours[] {
  const openings: SpotHours[] = [];
  const ofTheDay = hours.filter((opening) => opening.weekday === weekday);
  for (const opening of ofTheDay.sort((a, b) => a.open.localeCompare(b.open))) {
    const last = openings.at(-1);
    if (!last || last.close < opening.open) openings.push({ ...opening });
    else if (last.close < opening.close) last.close = opening.close;
  }
  return openings;
}

const windowsOn = ({ hours, timeZone }: Timetable, day: string): PickupWindow[] =>
  openingsOn(hours, weekdayOf(day))
    .map(({ open, close }) => ({
      start: momentOf({ day, time: open }, timeZone),
      end: momentOf({ day, time: close }, timeZone),
    }))
    .filter(({ start, end }) => start < end);

/** A spot's next windows, soonest first. One that is under way at `from` counts, with its true start. */
export function nextPickupWindows(spot: Timetable, from: Date, count: number): PickupWindow[] {
  const today = wallClockAt(from, spot.timeZone).day;
  const windows: PickupWindow[] = [];
  for (let ahead = 0; windows.length < count && ahead <= 7 * (count + 1); ahead++) {
    windows.push(...windowsOn(spot, daysAfter(today, ahead)).filter(({ end }) => end > from));
  }
  return windows.slice(0, count);
}

export const windowFitsIn = (inner: PickupWindow, outer: PickupWindow) =>
  outer.start <= inner.start && inner.start < inner.end && inner.end <= outer.end;

/** Whether the spot is open for the whole of this window. */
export const isWithinHours = (spot: Timetable, window: PickupWindow) =>
  windowsOn(spot, wallClockAt(window.start, spot.timeZone).day).some((open) => windowFitsIn(window, open));

/** "9 AM", "5:30 PM". */
export const showHour = (time: string) =>
  format(parseISO(`2001-01-01T${time}`), time.endsWith(':00') ? 'h a' : 'h:mm a');

interface ZonedWindow {
  start: Date | string;
  end: Date | string;
  timeZone: string;
}

/** "Today", "Tomorrow" or "Sat, May 8" in that zone. Without `now` it is always the date. */
export function showPickupDay(moment: Date | string, timeZone: string, now?: Date) {
  const { day } = wallClockAt(moment, timeZone);
  const today = now && wallClockAt(now, timeZone).day;
  if (day === today) return 'Today';
  return today && day === daysAfter(today, 1) ? 'Tomorrow' : format(parseISO(day), 'EEE, MMM d');
}

/** "CDT". */
export const showZone = (timeZone: string, moment: Date | string) =>
  new Date(moment).toLocaleTimeString('en-US', { timeZone, timeZoneName: 'short' }).split(/\s/).at(-1) ?? '';

/** "Tomorrow, 9 AM – 5:30 PM CDT", by the clocks at the spot. Leave out `now` for text that is kept or mailed. */
export function showPickupWindow({ start, end, timeZone }: ZonedWindow, now?: Date) {
  const [from, until] = [wallClockAt(start, timeZone), wallClockAt(end, timeZone)];
  const endDay = from.day === until.day ? '' : `${showPickupDay(end, timeZone, now)}, `;
  return `${showPickupDay(start, timeZone, now)}, ${showHour(from.time)} – ${endDay}${showHour(until.time)} ${showZone(timeZone, end)}`;
}
