import { EARTH_RADIUS_MI, toRadians, type MapPin, type Point } from '@market/contract';
import type { IconName } from '@/ui';

export type Bounds = MapPin['bounds'];

export interface MapMarker extends Point {
  id: string;
  label: string;
  color: string;
  icon: IconName;
  count?: number;
}

export interface MapCanvasProps {
  label: string;
  /** The map moves here whenever this object changes. */
  frame: Bounds;
  markers: MapMarker[];
  onMarkerPress?: (id: string) => void;
  onViewChange?: (view: Bounds) => void;
  /** Makes the marker movable, by dragging it or tapping the map. */
  onPlace?: (point: Point) => void;
  /** Points covered by the dock, which credits and controls must clear. */
  footInset?: number;
}

const MILES_PER_DEGREE = toRadians(1) * EARTH_RADIUS_MI;

export function boundsAround({ lat, lng }: Point, miles: number): Bounds {
  const rise = miles / MILES_PER_DEGREE;
  const run = rise / Math.cos(toRadians(lat));
  return { south: lat - rise, north: lat + rise, west: lng - run, east: lng + run };
}

export const centerOf = ({ south, north, west, east }: Bounds): Point => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

/** Within the globe, and rounded outward so that tiny moves ask for the same pins. */
export function askableBounds({ south, north, west, east }: Bounds): Bounds {
  const edge = (degrees: number, limit: number, round: (value: number) => number) =>
    Math.max(-limit, Math.min(limit, round(degrees * 10_000) / 10_000));
  return {
    south: edge(south, 90, Math.floor),
    west: edge(west, 180, Math.floor),
    north: edge(north, 90, Math.ceil),
    east: edge(east, 180, Math.ceil),
  };
}

export const spanOf = ({ south, north, west, east }: Bounds) => Math.max(north - south, east - west);

/** A cluster's bounds with room around them, so that no pin lands on the map's edge. */
export function zoomTarget({ south, north, west, east }: Bounds): Bounds {
  const margin = spanOf({ south, north, west, east }) * 0.3;
  return { south: south - margin, north: north + margin, west: west - margin, east: east + margin };
}
