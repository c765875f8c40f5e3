import type { GardenPlan, GardenWindow, PlannedCrop } from '@market/contract';
import { localDay, placeOfZip } from '../places';
import { type Climate, climateOf, type Planting } from './climates';
import { type Crop, CROPS, type Frost, frostAt } from './reference';
import { dateOf, YEAR_DAYS } from './year-days';

const SOURCES = [
  'Frost dates: NOAA NCEI U.S. Climate Normals, 2006–2020, at 32°F, averaged over the nearest weather stations.',
  'Spring timing: the extension services of Colorado State, Illinois, Iowa State, Minnesota and Oklahoma State, and Encyclopaedia Britannica.',
  'Fall, mild-winter and tropical timing, and most herbs and flowers, are our own estimates.',
];

/** A crop that has overwintered ripens about this many days after the last frost. */
const OVERWINTERED_DAYS = 65;

type Span = [task: GardenWindow['task'], from: number, to: number];

function spansOf(crop: Crop, { season, from, to: latest, ends }: Planting, frost: Frost): Span[] {
  const to = Math.min(latest, ends - crop.daysToHarvest);
  if (to < from) return [];

  const [indoors, picking] = [crop.indoorWeeks * 7, crop.pickingWeeks * 7];
  const afterWinter = crop.autumn === 'overwinters' ? YEAR_DAYS + frost.last + OVERWINTERED_DAYS : -Infinity;
  const ripe = Math.max(from + crop.daysToHarvest, afterWinter);
  const spans: Span[] = [
    ['start_indoors', from - indoors, to - indoors],
    ['plant_out', from, to],
    ['harvest', ripe, Math.min(ripe + (to - from) + picking, ends)],
  ];
  return spans
    .filter(([task]) => indoors > 0 || task !== 'start_indoors')
    .map((span) => (season === 'all_year' ? [span[0], from, to] : span));
}

function planCrop(crop: Crop, climate: Climate, frost: Frost, year: number): PlannedCrop {
  const windows = climate.plantings(crop).flatMap((planting) =>
    spansOf(crop, planting, frost).map(([task, from, to]) => ({
      task,
      season: planting.season,
      from: dateOf(from, year),
      to: dateOf(to, year),
    })),
  );
  const tenderNote = crop.warmth === 'cool' ? null : (climate.tenderNote ?? null);
  return { name: crop.name, windows, note: windows.length ? tenderNote : climate.unsuited };
}

export function gardenPlan(zip: string, now: Date): GardenPlan {
  const { area, center } = placeOfZip(zip);
  const year = Number(localDay(zip, now).slice(0, 4));
  const frost = frostAt(zip);
  if (!frost) throw new Error(`data/planner/frost-areas.csv lacks ZIP ${zip}`);
  const climate = climateOf(frost, center);
  const frostDate = (day: number) => (frost.frost === 'rare' ? null : dateOf(day, year));
  return {
    zip,
    area,
    lastFrost: frostDate(frost.last),
    firstFrost: frostDate(frost.first),
    advice: climate.advice,
    crops: CROPS.map((crop) => planCrop(crop, climate, frost, year)),
    sources: SOURCES,
  };
}
