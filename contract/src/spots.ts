import { z } from 'zod';
import { endpoint, pageOf } from './endpoint';
import { Id, IdParam, Latitude, Longitude, typedLine, typedText, Zip } from './fields';

const ClockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:MM');

/** Wall-clock times in the spot's own zone. Sunday is 0. */
export const SpotHours = z.object({ weekday: z.int().min(0).max(6), open: ClockTime, close: ClockTime });
export type SpotHours = z.infer<typeof SpotHours>;

export const PickupSpot = z.object({
  id: Id,
  marketId: Id,
  label: z.string(),
  area: z.string(),
  approxLat: z.number(),
  approxLng: z.number(),
  /** Placed at its ZIP's centroid, for want of a pin. */
  estimated: z.boolean(),
  timeZone: z.string(),
  hours: z.array(SpotHours),
});
export type PickupSpot = z.infer<typeof PickupSpot>;

export const OwnSpot = PickupSpot.extend({ zip: z.string(), directions: z.string() });
export type OwnSpot = z.infer<typeof OwnSpot>;

export const MAX_SPOTS = 20;

const SpotFields = z.object({
  label: typedLine('The name', 60, 1),
  zip: Zip,
  lat: Latitude.optional(),
  lng: Longitude.optional(),
  hours: z
    .array(SpotHours.refine(({ open, close }) => open < close, 'Closing time must come after opening time'))
    .max(28, 'A spot can have 28 opening times at most')
    .optional(),
  directions: typedText('Directions', 1000).optional(),
});
const ownSpots = { path: '/me/market/spots', access: 'neighbor' } as const;
const ownSpot = { path: '/me/market/spots/:id', access: 'neighbor', params: IdParam } as const;

export const spotsApi = {
  listSpots: endpoint({
    ...ownSpots,
    method: 'GET',
    summary: 'List your pickup spots',
    reply: pageOf(OwnSpot),
  }),
  createSpot: endpoint({
    ...ownSpots,
    method: 'POST',
    summary: 'Add a pickup spot. With no pin it sits at the ZIP centroid',
    body: SpotFields,
    reply: OwnSpot,
  }),
  updateSpot: endpoint({
    ...ownSpot,
    method: 'PATCH',
    summary: 'Change a pickup spot. Its listings move with it',
    body: SpotFields.partial(),
    reply: OwnSpot,
  }),
  deleteSpot: endpoint({
    ...ownSpot,
    method: 'DELETE',
    summary: 'Remove a pickup spot that has no listings',
  }),
};
