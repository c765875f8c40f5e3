export { placeOfZip, placePin, requireInUs, timeZoneAt } from './placing';
export { allPlaces, type Place } from './zip-table';
