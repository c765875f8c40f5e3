export { localDay } from './local-day';
export { placeOfZip, placePin, requireInUs, timeZoneAt } from './placing';
export { allPlaces, type Place } from './zip-table';
