import { z } from 'zod';
import { Neighbor } from './accounts';
import { endpoint, pageOf } from './endpoint';
import { Day, Id, IdParam, Instant, MediaKey, PageQuery, typedLine, typedText } from './fields';
import { CategoryChoice } from './listings';

export const GROW_STAGES = ['planted', 'sprouted', 'growing', 'flowering', 'harvest_ready'] as const;
export type GrowStage = (typeof GROW_STAGES)[number];
export const GROW_ENTRY_PHOTOS = 8;

export const GrowEntry = z.object({
  id: Id,
  logId: Id,
  stage: z.enum(GROW_STAGES),
  crop: z.string(),
  note: z.string(),
  photos: z.array(MediaKey),
  /** A calendar day, with no time zone. */
  date: z.string(),
});
export type GrowEntry = z.infer<typeof GrowEntry>;

export const GrowLog = z.object({
  id: Id,
  /** Null once the plot's listing is deleted. */
  plotListingId: Id.nullable(),
  plotTitle: z.string(),
  growerId: Id,
  grower: Neighbor,
  /** Null once the plot's owner has deleted their account. */
  ownerId: Id.nullable(),
  owner: Neighbor.nullable(),
  latest: GrowEntry.nullable(),
  createdAt: Instant,
});
export type GrowLog = z.infer<typeof GrowLog>;

export const GrowLogDetail = GrowLog.extend({
  /** What "List harvest" fills in, from the latest entries. */
  harvest: z.object({
    title: z.string(),
    description: z.string(),
    categoryId: CategoryChoice,
    photos: z.array(MediaKey),
  }),
});
export type GrowLogDetail = z.infer<typeof GrowLogDetail>;

export const NewGrowEntry = z.object({
  stage: z.enum(GROW_STAGES, 'Choose a stage'),
  crop: typedLine('The crop', 80).optional(),
  note: typedText('The note', 1000).optional(),
  photos: z.array(MediaKey).max(GROW_ENTRY_PHOTOS, 'An entry can have 8 photos at most').optional(),
  /** Defaults to today where you live. */
  date: Day.optional(),
});
export type NewGrowEntry = z.infer<typeof NewGrowEntry>;

export const growLogsApi = {
  listGrowLogs: endpoint({
    method: 'GET',
    path: '/grow-logs',
    summary: 'List the logs of plots that you grow on or own, newest first',
    access: 'neighbor',
    query: PageQuery,
    reply: pageOf(GrowLog),
  }),
  getGrowLog: endpoint({
    method: 'GET',
    path: '/grow-logs/:id',
    summary: 'Read a Grow Log',
    access: 'neighbor',
    params: IdParam,
    reply: GrowLogDetail,
  }),
  listGrowEntries: endpoint({
    method: 'GET',
    path: '/grow-logs/:id/entries',
    summary: "List a log's entries, latest day first",
    access: 'neighbor',
    params: IdParam,
    query: PageQuery,
    reply: pageOf(GrowEntry),
  }),
  addGrowEntry: endpoint({
    method: 'POST',
    path: '/grow-logs/:id/entries',
    summary: 'Log a stage, as the grower',
    access: 'neighbor',
    params: IdParam,
    body: NewGrowEntry,
    reply: GrowEntry,
  }),
  deleteGrowEntry: endpoint({
    method: 'DELETE',
    path: '/grow-logs/:id/entries/:entryId',
    summary: 'Delete an entry, as the grower',
    access: 'neighbor',
    params: IdParam.extend({ entryId: Id }),
  }),
};
