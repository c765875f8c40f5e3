import { z } from 'zod';
import { Neighbor } from './accounts';
import { endpoint, pageOf } from './endpoint';
import { Id, IdParam, Instant, PageQuery, typedText } from './fields';
import { FiledReport, REPORT_REASONS, TARGET_TYPES } from './moderation';

export const SAFETY_LIMITS = {
  blocks: 5000,
  deletedListingDays: 7,
  evidenceRequests: 50,
} as const;

/** A claim or an order is filed as a report on the other person, with their requests as its evidence. */
export const REPORTABLE_TYPES = [...TARGET_TYPES, 'claim', 'order'] as const;
export type ReportableType = (typeof REPORTABLE_TYPES)[number];

/** Named as they were when the block began. */
export const BlockedNeighbor = Neighbor.extend({ blockedAt: Instant });
export type BlockedNeighbor = z.infer<typeof BlockedNeighbor>;

const onBlock = { path: '/blocks/:userId', access: 'neighbor', params: z.object({ userId: Id }) } as const;

export const safetyApi = {
  listBlocks: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'List the people whom you blocked, latest first',
    access: 'neighbor',
    query: PageQuery,
    reply: pageOf(BlockedNeighbor),
  }),
  previewBlock: endpoint({
    ...onBlock,
    method: 'GET',
    summary: 'List what blocking this person would end',
    reply: z.object({ ends: z.array(z.string()) }),
  }),
  blockUser: endpoint({
    ...onBlock,
    method: 'PUT',
    summary: 'Block a person, silently and both ways, and end what you share',
  }),
  unblockUser: endpoint({
    ...onBlock,
    method: 'DELETE',
    summary: 'Unblock a person. What the block ended stays ended',
  }),
  createReport: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report something to the moderators, and freeze it as evidence',
    access: 'neighbor',
    rate: 'outreach',
    body: z.object({
      targetType: z.enum(REPORTABLE_TYPES, 'Choose what to report'),
      targetId: Id,
      reason: z.enum(REPORT_REASONS, 'Choose a reason'),
      text: typedText('The details', 2000).nullish(),
      /** With `blocked_user_back`: which person you blocked. With none, your latest blocks are linked. */
      earlierUserId: Id.nullish(),
    }),
    // The id lets that person's deletion find this reply, which names them, among those stored for replay.
    reply: FiledReport.extend({ accusedId: Id.nullable() }),
  }),
  listOwnReports: endpoint({
    method: 'GET',
    path: '/reports',
    summary: 'List your reports and their outcomes, newest first',
    access: 'neighbor',
    query: PageQuery,
    reply: pageOf(FiledReport),
  }),
  getReportCopy: endpoint({
    method: 'GET',
    path: '/reports/:id/copy',
    summary: 'Download one of your reports with its evidence, as one HTML file',
    access: 'neighbor',
    rate: 'outreach',
    params: IdParam,
    download: true,
  }),
};

export interface SafetyEvents {
  /** What this user may see has changed, so cached reads are stale. */
  'visibility.changed': Record<string, never>;
}
