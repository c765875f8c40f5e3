/** The IRS standard rate for business miles, newest first. */
const IRS_RATES = [
  { from: '2026-07-01', centsPerMile: 76 }, // Announcement 2026-11
  { from: '2026-01-01', centsPerMile: 72.5 }, // Notice 2026-10
  { from: '2025-01-01', centsPerMile: 70 }, // IR-2024-312
  { from: '2024-01-01', centsPerMile: 67 }, // IR-2024-312
];
const KNOWN_THROUGH = '2026-12-31';

export interface MileageOffer {
  /** Null for a trip before the oldest known rate. */
  centsPerMile: number | null;
  explanation: string;
}

/** The rate to offer for a trip on this day (YYYY-MM-DD). */
export function mileageRateOn(day: string): MileageOffer {
  const centsPerMile = IRS_RATES.find(({ from }) => from <= day)?.centsPerMile;
  const year = day.slice(0, 4);
  if (!centsPerMile) {
    return { centsPerMile: null, explanation: `We have no IRS rate for ${year}. Look it up at irs.gov.` };
  }
  const explanation =
    day > KNOWN_THROUGH
      ? `We have no IRS rate for ${year} yet. ${centsPerMile}¢ is the rate at the end of ${KNOWN_THROUGH.slice(0, 4)}, so check irs.gov.`
      : `The IRS business rate for this date is ${centsPerMile}¢ a mile.`;
  return { centsPerMile, explanation };
}

/** Multiplies in whole hundredths, so that half a cent always rounds up. */
export const mileageCents = (miles: number, centsPerMile: number) =>
  Math.round((Math.round(miles * 100) * Math.round(centsPerMile * 100)) / 10_000);
