import { Day, daysAfter, DropFields, momentOf, wallClockAt, type Drop } from '@market/contract';
import { z } from 'zod';

export const DropForm = z.object({
  title: DropFields.shape.title,
  startsNow: z.boolean(),
  day: Day,
  opens: z.string(),
  closes: z.string(),
  listingIds: DropFields.shape.listingIds,
});
type DropValues = z.infer<typeof DropForm>;

export function dropFormOf(drop: Drop | undefined, today: string): DropValues {
  if (!drop)
    return {
      title: '',
      startsNow: false,
      day: daysAfter(today, 1),
      opens: '09:00',
      closes: '12:00',
      listingIds: [],
    };
  const { title, listingIds, startsAt, endsAt, timeZone } = drop;
  const { day, time: opens } = wallClockAt(startsAt, timeZone);
  return { title, listingIds, startsNow: false, day, opens, closes: wallClockAt(endsAt, timeZone).time };
}

/** It ends the next time that the clocks show the closing time, which may be the day after. */
export function dropWindowOf(
  form: Pick<DropValues, 'startsNow' | 'day' | 'opens' | 'closes'>,
  timeZone: string,
  now: Date,
) {
  const opening = form.startsNow ? wallClockAt(now, timeZone) : { day: form.day, time: form.opens };
  const closing = { day: daysAfter(opening.day, form.closes > opening.time ? 0 : 1), time: form.closes };
  return { start: momentOf(opening, timeZone), end: momentOf(closing, timeZone), timeZone };
}
