import { milesBetween, type Point } from '@market/contract';
import timeZoneLookup from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';
import { invalid } from '../../platform/http/refusals';
import { allPlaces, type Place } from './zip-table';

export function placeOfZip(zip: string): Place {
  const place = allPlaces().get(zip);
  if (!place) throw invalid({ zip: `${zip} is not a US ZIP code` });
  return place;
}

export const timeZoneAt = ({ lat, lng }: Point): string => timeZoneLookup(lat, lng);

export function requireInUs({ lat, lng }: Point, field: string) {
  if (iso1A2Code([lng, lat]) !== 'US')
    throw invalid({ [field]: 'That location is outside the United States' });
}

/** Where a spot or a delivery is: at its pin, which must lie by its ZIP, or else at the ZIP's centroid. */
export function placePin({ zip, lat, lng }: { zip: string; lat?: number; lng?: number }) {
  const place = placeOfZip(zip);
  if (lat === undefined && lng === undefined) return { place, point: place.center, estimated: true };
  if (lat === undefined || lng === undefined)
    throw invalid({ lat: 'A pin needs both a latitude and a longitude' });

  const point = { lat, lng };
  requireInUs(point, 'lat');
  const reachMi = place.state === 'AK' ? 100 : 25;
  if (milesBetween(point, place.center) > reachMi) {
    throw invalid({
      zip: `The pin is more than ${reachMi} miles from ZIP ${zip}. Move the pin or check the ZIP`,
    });
  }
  return { place, point, estimated: false };
}
