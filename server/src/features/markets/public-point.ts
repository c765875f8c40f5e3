import { randomInt } from 'node:crypto';
import { EARTH_RADIUS_MI, snapToGrid, toRadians, type Point } from '@market/contract';

// Just under 0.2, so that rounding cannot carry a point past it.
const MAX_OFFSET_MI = 0.199;
const MILES_PER_DEGREE = toRadians(EARTH_RADIUS_MI);

export interface Offset {
  offsetNorthMi: number;
  offsetEastMi: number;
}

const chance = () => randomInt(2 ** 32) / 2 ** 32;

/** Drawn once for a spot, evenly over a disc, knowing nothing of where the spot is. */
export function drawOffset(): Offset {
  const miles = MAX_OFFSET_MI * Math.sqrt(chance());
  const bearing = 2 * Math.PI * chance();
  return { offsetNorthMi: miles * Math.cos(bearing), offsetEastMi: miles * Math.sin(bearing) };
}

export function publicPoint(exact: Point, { offsetNorthMi, offsetEastMi }: Offset): Point {
  const { lat, lng } = snapToGrid(exact);
  return {
    lat: Number((lat + offsetNorthMi / MILES_PER_DEGREE).toFixed(5)),
    lng: Number((lng + offsetEastMi / (MILES_PER_DEGREE * Math.cos(toRadians(lat)))).toFixed(5)),
  };
}
