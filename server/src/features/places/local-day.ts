import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { placeOfZip, timeZoneAt } from './placing';

/** The calendar day (YYYY-MM-DD) that a moment falls on in this ZIP. */
export const localDay = (zip: string, moment: Date) =>
  format(moment, 'yyyy-MM-dd', { in: tz(timeZoneAt(placeOfZip(zip).center)) });
