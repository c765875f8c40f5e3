import { z } from 'zod';
import { endpoint } from './endpoint';
import { Zip } from './fields';

export const GARDEN_TASKS = ['start_indoors', 'plant_out', 'harvest'] as const;
export type GardenTask = (typeof GARDEN_TASKS)[number];

/** Days (YYYY-MM-DD) that come round every year. They can run across New Year. */
export const GardenWindow = z.object({
  task: z.enum(GARDEN_TASKS),
  season: z.enum(['spring', 'fall', 'all_year']),
  from: z.string(),
  to: z.string(),
});
export type GardenWindow = z.infer<typeof GardenWindow>;

export const PlannedCrop = z.object({
  name: z.string(),
  /** Empty when the crop does not suit the climate; `note` then says why. */
  windows: z.array(GardenWindow),
  note: z.string().nullable(),
});
export type PlannedCrop = z.infer<typeof PlannedCrop>;

export const GardenPlan = z.object({
  zip: z.string(),
  area: z.string(),
  /** The typical last spring frost and first fall frost. Null where most winters have none. */
  lastFrost: z.string().nullable(),
  firstFrost: z.string().nullable(),
  advice: z.string(),
  crops: z.array(PlannedCrop),
  sources: z.array(z.string()),
});
export type GardenPlan = z.infer<typeof GardenPlan>;

/** Compares the days' first `length` characters after the year: 2 for a month, 5 for a day. */
function recursOn({ from, to }: GardenWindow, day: string, length: number) {
  const [start, end, asked] = [from, to, day].map((date) => date.slice(5, 5 + length)) as [
    string,
    string,
    string,
  ];
  const crossesNewYear = from.slice(0, 4) !== to.slice(0, 4);
  return crossesNewYear ? asked >= start || asked <= end : asked >= start && asked <= end;
}

/** What there is to do in a month (YYYY-MM) or on a day (YYYY-MM-DD) of any year. */
export const gardenWorkIn = (crops: PlannedCrop[], monthOrDay: string) =>
  crops.flatMap(({ name, note, windows }) =>
    windows
      .filter((window) => recursOn(window, monthOrDay, monthOrDay.length - 5))
      .map((window) => ({ name, note, ...window })),
  );

export const plannerApi = {
  planGarden: endpoint({
    method: 'POST',
    path: '/ai/plan',
    summary: 'Frost dates and a planting calendar for a ZIP, yours by default',
    access: 'neighbor',
    rate: 'read',
    body: z.object({ zip: Zip.optional() }).nullish(),
    reply: GardenPlan,
  }),
};
