export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_MI = 3958.8;
export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function milesBetween(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The nearest point of the 0.01° grid, about 0.7 mi apart. */
export const snapToGrid = ({ lat, lng }: Coordinates): Coordinates => ({
  lat: Math.round(lat * 100) / 100,
  lng: Math.round(lng * 100) / 100,
});
