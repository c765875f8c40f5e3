import * as L from 'leaflet';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import counties from 'us-atlas/counties-10m.json';
import type { palettes } from '@/theme';
import townsByState from '../../../../../assets/towns.json';

const atlas = counties as unknown as Topology<Record<'counties' | 'states' | 'nation', GeometryCollection>>;
const inner = (a: unknown, b: unknown) => a !== b;
const land = feature(atlas, atlas.objects.nation);
const countyLines = mesh(atlas, atlas.objects.counties, inner);
const stateLines = mesh(atlas, atlas.objects.states, inner);

export const outlines = (palette: (typeof palettes)['dark']) =>
  L.layerGroup([
    L.geoJSON(land, {
      interactive: false,
      style: { stroke: false, fillColor: palette.recessed, fillOpacity: 1 },
    }),
    L.geoJSON(countyLines, { interactive: false, style: { color: palette['line-strong'], weight: 1 } }),
    L.geoJSON(stateLines, { interactive: false, style: { color: palette.faint, weight: 1 } }),
  ]);

/** Largest first, by the number of ZIP codes. */
const towns = townsByState
  .flatMap((state) => state.split(';'))
  .map((entry) => {
    const [name = '', lat, lng, zips] = entry.split('|');
    return { name, at: L.latLng(Number(lat), Number(lng)), zips: Number(zips) };
  })
  .sort((a, b) => b.zips - a.zips);

const NAME_ROOM = { x: 110, y: 44 };
const CITY_ZIPS = 8;

/** Names for the largest towns in view that fit without touching. */
export function townNames(map: L.Map) {
  const view = map.getBounds();
  const taken: L.Point[] = [];
  const names = L.layerGroup();
  for (const { name, at, zips } of towns) {
    if (!view.contains(at)) continue;
    const point = map.latLngToContainerPoint(at);
    if (taken.some(({ x, y }) => Math.abs(x - point.x) < NAME_ROOM.x && Math.abs(y - point.y) < NAME_ROOM.y))
      continue;
    taken.push(point);
    const html = Object.assign(document.createElement('span'), {
      textContent: name,
      className: zips >= CITY_ZIPS ? 'city' : '',
      ariaHidden: 'true',
    });
    const icon = L.divIcon({ html, className: 'town-name', iconSize: [0, 0] });
    names.addLayer(L.marker(at, { icon, interactive: false, keyboard: false, pane: 'shadowPane' }));
  }
  return names;
}
