// Plain Intl, since @date-fns/tz reads offsets in a way that the phone's engine, Hermes, lacks.

const DAY_MS = 86_400_000;
const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string) {
  const digits = '2-digit';
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
      hourCycle: 'h23',
    });
  formats.set(timeZone, format);
  return format;
}

export interface WallClock {
  /** YYYY-MM-DD. */
  day: string;
  /** HH:MM. */
  time: string;
}

/** What calendars and clocks in this zone read at that moment. */
export function wallClockAt(moment: Date | string | number, timeZone: string): WallClock {
  const [month, day, year, hour, minute] = formatFor(timeZone).format(new Date(moment)).split(/\D+/);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const asIfUtc = ({ day, time }: WallClock) => Date.parse(`${day}T${time}Z`);

/** A time that the clocks show twice is its first showing. One that they skip is read by the clocks before the change. */
export function momentOf(clock: WallClock, timeZone: string): Date {
  const wall = asIfUtc(clock);
  const offsetAt = (moment: number) => asIfUtc(wallClockAt(moment, timeZone)) - moment;
  const early = wall - offsetAt(wall - DAY_MS);
  if (early + offsetAt(early) === wall) return new Date(early);
  const late = wall - offsetAt(wall + DAY_MS);
  return new Date(late + offsetAt(late) === wall ? late : early);
}

export const daysAfter = (day: string, count: number) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** Sunday is 0. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay();

/** The same time on the clocks a week later, which is 167 or 169 hours across a clock change. */
export function aWeekLater(moment: Date, timeZone: string): Date {
  const { day, time } = wallClockAt(moment, timeZone);
  return momentOf({ day: daysAfter(day, 7), time }, timeZone);
}
