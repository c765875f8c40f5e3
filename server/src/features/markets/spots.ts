import { MAX_SPOTS, type api, type Received } from '@market/contract';
import { and, asc, eq } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { conflict, found, invalid } from '../../platform/http/refusals';
import { defineSignal } from '../../platform/signals';
import type { Work } from '../../platform/work';
import { placePin, timeZoneAt } from '../places';
import { refuseFlagged } from './flagged';
import { drawOffset, publicPoint, type Offset } from './public-point';
import { spots } from './tables';

export type Spot = typeof spots.$inferSelect;
type SpotFields = Received<typeof api.createSpot>['body'];

export const spotMoved = defineSignal<Spot>();
/** A listener refuses it by throwing. */
export const spotRemoving = defineSignal<Spot>();

function placeColumns(pin: Pick<SpotFields, 'zip' | 'lat' | 'lng'>, offset: Offset) {
  const { place, point, estimated } = placePin(pin);
  const shown = publicPoint(point, offset);
  return {
    zip: place.zip,
    area: place.area,
    estimated,
    approxLat: shown.lat,
    approxLng: shown.lng,
    timeZone: timeZoneAt(shown),
  };
}

const selectSpots = (work: Work, marketId: string, id?: string) =>
  work.db
    .select()
    .from(spots)
    .where(and(eq(spots.marketId, marketId), id ? eq(spots.id, id) : undefined))
    .orderBy(asc(spots.createdAt), asc(spots.id));

export const spotsOf = async (work: Work, marketId: string): Promise<Spot[]> => selectSpots(work, marketId);

/** The named spot of this Market, or else its first. It cannot move or go before the commit. */
export async function chooseSpot(work: Work, marketId: string, id?: string) {
  const [spot] = await selectSpots(work, marketId, id).limit(1).for('share');
  if (!spot)
    throw invalid({ pickupSpotId: id ? 'Choose one of your pickup spots' : 'Add a pickup spot first' });
  return spot;
}

export async function createSpot(
  work: Work,
  marketId: string,
  { label, hours, directions, ...pin }: SpotFields,
) {
  if ((await work.db.$count(spots, eq(spots.marketId, marketId))) >= MAX_SPOTS) {
    throw conflict('too_many_spots', `A Market can have ${MAX_SPOTS} pickup spots at most.`);
  }
  refuseFlagged('label', label);
  const offset = drawOffset();
  const spot = {
    marketId,
    label,
    hours,
    directions,
    ...offset,
    ...placeColumns(pin, offset),
    createdAt: work.now,
  };
  return onlyRow(await work.db.insert(spots).values(spot).returning());
}

const lockSpot = async (work: Work, marketId: string, id: string) =>
  found((await selectSpots(work, marketId, id).for('update'))[0], 'pickup spot');

export async function updateSpot(work: Work, marketId: string, id: string, fields: Partial<SpotFields>) {
  const before = await lockSpot(work, marketId, id);
  const { label = before.label, hours, directions, zip = before.zip, lat, lng } = fields;
  if (label !== before.label) refuseFlagged('label', label);
  const moves = zip !== before.zip || lat !== undefined || lng !== undefined;
  const changes = { label, hours, directions, ...(moves && placeColumns({ zip, lat, lng }, before)) };
  const spot = onlyRow(await work.db.update(spots).set(changes).where(eq(spots.id, id)).returning());
  if (moves) await spotMoved.raise(work, spot);
  return spot;
}

export async function deleteSpot(work: Work, marketId: string, id: string) {
  await spotRemoving.raise(work, await lockSpot(work, marketId, id));
  await work.db.delete(spots).where(eq(spots.id, id));
}
