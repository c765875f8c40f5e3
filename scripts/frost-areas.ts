// Works data/planner/frost-areas.csv out of a table of weather stations: see docs/garden-planner.md.
import { readFileSync, writeFileSync } from 'node:fs';
import { milesBetween, type Point } from '@market/contract';
import { parse } from 'csv-parse/sync';
import { dataFile } from '../server/packaged-files';
import { allPlaces } from '../server/src/features/places';
import { dateOf, fallDay, springDay, yearDay } from '../server/src/features/planner/year-days';

const NEAREST = 5;
/** ZIPs share a row when no date is further than this from the row's. */
const SAME_AREA_DAYS = 5;
/** The middle of the shortest dated seasons. */
const MIDSUMMER = yearDay('07-24');

function stationFrom(row: Record<string, string>) {
  const { status, last_spring_median = '', last_spring_cautious = '', first_fall_median = '' } = row;
  const half = Number(row.season_days) / 2;
  const dates =
    status === 'dated'
      ? {
          last: springDay(last_spring_median),
          safe: springDay(last_spring_cautious),
          first: fallDay(first_fall_median),
        }
      : status === 'freeze_rare'
        ? { last: springDay('01-05'), safe: springDay('01-05'), first: fallDay('01-05') }
        : { last: MIDSUMMER - half, safe: MIDSUMMER - half, first: MIDSUMMER + half };
  const shares = {
    freezes: Number(row.pct_years_with_freeze) / 100,
    anyMonth: Number(status === 'freeze_any_month'),
  };
  return { lat: Number(row.lat), lng: Number(row.lng), ...dates, ...shares };
}
type Station = ReturnType<typeof stationFrom>;

function estimateAt(point: Point, stations: Station[]) {
  const nearest = stations
    .filter(({ lat }) => Math.abs(lat - point.lat) < 4)
    .map((station) => ({ station, weight: (milesBetween(point, station) + 1) ** -2 }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, NEAREST);
  const total = nearest.reduce((sum, { weight }) => sum + weight, 0);
  const mean = (key: keyof Station) =>
    nearest.reduce((sum, { station, weight }) => sum + station[key] * weight, 0) / total;
  return {
    frost: mean('freezes') < 0.5 ? 'rare' : mean('anyMonth') > 0.5 ? 'any_month' : 'yearly',
    days: [mean('last'), mean('safe'), mean('first')].map(Math.round),
  };
}
type Estimate = ReturnType<typeof estimateAt> & { zip: string };

const isLike = (a: Estimate, b: Estimate) =>
  a.frost === b.frost && a.days.every((day, at) => Math.abs(day - (b.days[at] ?? 0)) <= SAME_AREA_DAYS);

/** Takes out the largest group of like ZIPs, again and again. The first needs no list of endings. */
function rowsFor(prefix: string, zips: Estimate[], isFirst = true): string[] {
  const [area] = zips
    .map((model) => ({ model, members: zips.filter((zip) => isLike(model, zip)) }))
    .sort((a, b) => b.members.length - a.members.length);
  if (!area) return [];
  const { model, members } = area;
  const endings = isFirst ? [] : members.map(({ zip }) => zip.slice(3)).sort();
  const row = [
    prefix,
    endings.join(' '),
    model.frost,
    ...model.days.map((day) => dateOf(day, 2002).slice(5)),
  ];
  return [
    row.join(),
    ...rowsFor(
      prefix,
      zips.filter((zip) => !members.includes(zip)),
      false,
    ),
  ];
}

const [stationFile] = process.argv.slice(2);
if (!stationFile) throw new Error('Usage: npx tsx scripts/frost-areas.ts STATIONS.csv');
const stations = parse<Record<string, string>>(readFileSync(stationFile), { columns: true, bom: true })
  // Nobody gardens on Hawaii's summits.
  .filter(({ state, status }) => state !== 'HI' || status === 'freeze_rare')
  .map(stationFrom);

const estimates = [...allPlaces().values()].map(({ zip, center }) => ({
  zip,
  ...estimateAt(center, stations),
}));
const rows = [...new Set(estimates.map(({ zip }) => zip.slice(0, 3)))].sort().flatMap((prefix) =>
  rowsFor(
    prefix,
    estimates.filter(({ zip }) => zip.startsWith(prefix)),
  ),
);
writeFileSync(
  dataFile('planner', 'frost-areas.csv'),
  ['prefix,endings,frost,last,safe,first', ...rows, ''].join('\n'),
);

const dated = stations.filter(({ freezes, anyMonth }) => freezes >= 0.5 && !anyMonth);
const errors = dated
  .map((station) =>
    Math.abs(
      (estimateAt(
        station,
        stations.filter((other) => other !== station),
      ).days[0] ?? 0) - station.last,
    ),
  )
  .sort((a, b) => a - b);
const errorAt = (share: number) => errors[Math.floor(errors.length * share)];
console.log(`${rows.length} areas for ${estimates.length} ZIPs.`);
console.log(
  `The last frost at each of ${dated.length} stations, from the others: median error ${errorAt(0.5)} days, 90% within ${errorAt(0.9)}.`,
);
