import { TZDate } from '@date-fns/tz';
import { addMinutes, format } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWithinHours, nextPickupWindows, showPickupWindow } from './pickup';
import { momentOf, wallClockAt } from './wall-clock';

const timeZone = 'America/Chicago';
const sundays = (...openings) => ({
  timeZone,
  hours: openings.map(([open, close]) => ({ weekday: 0, open, close })),
});
const windowsOf = (spot, from, count) =>
  nextPickupWindows(spot, new Date(from), count).map((window) => showPickupWindow({ ...window, timeZone }));

test('hours keep their time on the clocks across both changes', () => {
  const spot = sundays(['09:00', '11:30']);
  expect(windowsOf(spot, '2027-03-06', 2)).toEqual([
    'Sun, Mar 7, 9 AM – 11:30 AM CST',
    'Sun, Mar 14, 9 AM – 11:30 AM CDT',
  ]);
  expect(windowsOf(spot, '2027-10-30', 2)).toEqual([
    'Sun, Oct 31, 9 AM – 11:30 AM CDT',
    'Sun, Nov 7, 9 AM – 11:30 AM CST',
  ]);
});

test('hours that the clocks skip give no window that day', () => {
  expect(windowsOf(sundays(['02:15', '03:00']), '2027-03-13', 1)).toEqual([
    'Sun, Mar 21, 2:15 AM – 3 AM CDT',
  ]);
});

test('openings that touch or overlap are one window, and one under way comes first', () => {
  const spot = sundays(['12:00', '14:00'], ['09:00', '12:00'], ['10:00', '11:00']);
  expect(windowsOf(spot, '2027-05-02T13:59-05:00', 1)).toEqual(['Sun, May 2, 9 AM – 2 PM CDT']);
  expect(windowsOf(sundays(), '2027-05-02', 3)).toEqual([]);
});

test('"Today" and "Tomorrow" are by the calendar at the spot', () => {
  const window = { start: '2027-05-03T03:00Z', end: '2027-05-03T06:00Z', timeZone };
  expect(showPickupWindow(window, new Date('2027-05-03T01:00Z'))).toBe('Today, 10 PM – Tomorrow, 1 AM CDT');
});

const zones = fc.constantFrom(
  timeZone,
  'America/Phoenix',
  'America/Adak',
  'Pacific/Guam',
  'Pacific/Pago_Pago',
);
const moments = fc
  .tuple(fc.constantFrom('2027-03-13', '2027-11-06', '2027-12-31'), fc.nat(3 * 24 * 60))
  .map(([day, minutes]) => addMinutes(new Date(day), minutes));
const times = fc.nat(47).map((half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? '30' : '00'}`);
const openings = fc
  .record({ weekday: fc.nat(6), open: times, close: times })
  .filter(({ open, close }) => open < close);

test('the wall clock agrees with a time zone library, and reads back to the same time', () => {
  fc.assert(
    fc.property(moments, zones, (moment, zone) => {
      const clock = wallClockAt(moment, zone);
      expect(`${clock.day} ${clock.time}`).toBe(format(new TZDate(moment, zone), 'yyyy-MM-dd HH:mm'));
      expect(wallClockAt(momentOf(clock, zone), zone)).toEqual(clock);
    }),
  );
});

test('every window offered is within the hours, and none can be stretched by a minute', () => {
  const spots = fc.record({ timeZone: zones, hours: fc.array(openings, { minLength: 1, maxLength: 8 }) });
  fc.assert(
    fc.property(spots, moments, (spot, from) => {
      const windows = nextPickupWindows(spot, from, 4);
      expect(windows).toHaveLength(4);
      for (const { start, end } of windows) {
        expect(end > from && isWithinHours(spot, { start, end })).toBe(true);
        expect(isWithinHours(spot, { start, end: addMinutes(end, 1) })).toBe(false);
      }
    }),
  );
});
