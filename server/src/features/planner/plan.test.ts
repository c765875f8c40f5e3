import { gardenWorkIn } from '@market/contract';
import { differenceInDays } from 'date-fns';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allPlaces } from '../places';
import { gardenPlan } from './plan';
import { frostAt } from './reference';

const planOf = (zip) => gardenPlan(zip, new Date('2027-03-01T12:00:00Z'));
const plantsIn = (zip, month) =>
  gardenWorkIn(planOf(zip).crops, `2027-${month}`)
    .filter(({ task }) => task === 'plant_out')
    .map(({ name }) => name);

it('has frost dates for every ZIP', () => {
  expect([...allPlaces().keys()].filter((zip) => !frostAt(zip))).toEqual([]);
});

it('gives Madison its frost dates, their source, and 40 or more crops', () => {
  const plan = planOf('53703');
  expect(plan).toMatchObject({ lastFrost: '2027-04-30', firstFrost: '2027-10-15' });
  expect(plan.sources[0]).toContain('NOAA');
  expect(plan.crops.filter(({ windows }) => windows.length).length).toBeGreaterThan(40);
});

it.each([
  ['Madison', '53703', 'Tomatoes', '05', '04'],
  ['Madison', '53703', 'Spinach', '08', '06'],
  ['Madison', '53703', 'Garlic', '10', '04'],
  ['Seattle', '98103', 'Tomatoes', '05', '03'],
  ['Los Angeles', '90012', 'Lettuce', '10', '07'],
  ['Phoenix', '85004', 'Tomatoes', '03', '06'],
  ['Phoenix', '85004', 'Broccoli', '10', '05'],
  ['Miami', '33130', 'Tomatoes', '10', '06'],
  ['Honolulu', '96813', 'Lettuce', '01', '07'],
  ['Anchorage', '99501', 'Kale', '05', '04'],
  ['Pago Pago', '96799', 'Lettuce', '07', '01'],
])('%s (%s) plants %s in month %s, and not in %s', (_town, zip, crop, right, wrong) => {
  expect(plantsIn(zip, right)).toContain(crop);
  expect(plantsIn(zip, wrong)).not.toContain(crop);
});

it('gives a frost-free place no frost dates, and warm crops all year', () => {
  expect(planOf('96813')).toMatchObject({ lastFrost: null, firstFrost: null });
  for (const month of ['01', '07', '12']) expect(plantsIn('96813', month)).toContain('Okra');
});

it('says why a crop does not suit Alaska', () => {
  const okra = planOf('99701').crops.find(({ name }) => name === 'Okra');
  expect(okra).toMatchObject({ windows: [], note: expect.stringContaining('greenhouse') });
});

it('anywhere, has something to grow, windows under a year, and tomatoes only between the frosts', () => {
  const zips = [...allPlaces().keys()];
  fc.assert(
    fc.property(fc.nat(zips.length - 1), (at) => {
      const { crops, lastFrost, firstFrost } = planOf(zips[at]);
      const lengths = crops
        .flatMap(({ windows }) => windows)
        .map(({ from, to }) => differenceInDays(to, from));
      expect(lengths.length).toBeGreaterThan(10);
      expect(lengths.filter((days) => days < 0 || days > 364)).toEqual([]);

      const outdoors = crops
        .find(({ name }) => name === 'Tomatoes')
        .windows.filter(({ task }) => task !== 'start_indoors');
      if (lastFrost)
        expect(outdoors.filter(({ from, to }) => from < lastFrost || to > firstFrost)).toEqual([]);
    }),
  );
});
