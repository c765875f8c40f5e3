import { z } from 'zod';
import { MAX_PRICE_CENTS } from './rules/money';
import { cleanText } from './rules/text';

export const Id = z.uuid('That is not a valid id').toLowerCase();
export const IdParam = z.object({ id: Id });
export const PageQuery = z.object({ cursor: z.string().max(500).optional() });

/** A moment in a reply, which the server may give as a Date. */
export const Instant = z
  .union([z.string(), z.date().transform((date) => date.toISOString())])
  .pipe(z.string().meta({ format: 'date-time' }));
const inLivingYears = (value: string) => value >= '2000' && value < '2200';
/** A moment in a request. */
export const InstantInput = z.iso
  .datetime({ offset: true, error: 'Enter a date and time' })
  .refine(inLivingYears, 'Check the year');
/** A calendar day, with no time zone. */
export const Day = z.iso.date('Enter a date as YYYY-MM-DD').refine(inLivingYears, 'Check the year');

export const Cents = z
  .int('Enter an amount')
  .min(0, 'An amount cannot be negative')
  .max(MAX_PRICE_CENTS, 'An amount can be $100,000 at most');

/** Text that a person types: cleaned and trimmed, then measured. */
export const typedText = (label: string, max: number, min = 0) =>
  z
    .string(`${label} is required`)
    .overwrite(cleanText)
    .min(min, min > 1 ? `${label} needs at least ${min} characters` : `${label} is required`)
    .max(max, `${label} can have ${max} characters at most`);

/** As `typedText`, on one line. */
export const typedLine = (label: string, max: number, min = 0) =>
  z
    .string(`${label} is required`)
    .overwrite((value) => cleanText(value).replace(/\s+/g, ' '))
    .check(...(typedText(label, max, min).def.checks ?? []).slice(1));

export const Email = z
  .string('Enter your email address')
  .overwrite((value) => cleanText(value).toLowerCase())
  .max(254, 'That email address is too long')
  .check(z.email('Enter an email address like name@example.com'));

/** Five digits, from a ZIP typed with spaces or as ZIP+4. */
export const Zip = z
  .string('Enter a ZIP code')
  .overwrite((value) =>
    cleanText(value)
      .replace(/\s/g, '')
      .replace(/^(\d{5})[-–]?\d{4}$/, '$1'),
  )
  .regex(/^\d{5}$/, 'Enter a five-digit US ZIP code');

export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);
export const Point = z.object({ lat: Latitude, lng: Longitude });
export type Point = z.infer<typeof Point>;

export const MediaKey = z.uuid('That is not an uploaded photo').toLowerCase();
