import { z } from 'zod';
import { Neighbor } from '../accounts';
import { Id, Instant, MediaKey } from '../fields';
import { LISTING_STATUSES, Permit } from '../listings';
import { OutcomeChoice } from './decisions';
import { Evidence, REPORT_REASONS, REPORT_STATUSES, TARGET_TYPES } from './reports';

export const LEASE_MINUTES = 10;
/** A case that has waited this long is marked as near 24 hours. */
export const AGING_HOURS = 20;

/** The open cases that Next can draw from. A case may be in several. */
export const QUEUE_LANES = ['all', 'urgent', 'reports', 'screenings', 'appeals'] as const;
export type QueueLane = (typeof QUEUE_LANES)[number];
export const QUEUE_FILTERS = [...QUEUE_LANES, 'aging', 'decided'] as const;
export type QueueFilter = (typeof QUEUE_FILTERS)[number];

export const CaseSummary = z.object({
  id: Id,
  /** Rises whenever there is something new to weigh. */
  version: z.int(),
  targetType: z.enum(TARGET_TYPES),
  targetId: Id,
  title: z.string(),
  /** Null once their account is deleted. */
  owner: Neighbor.nullable(),
  status: z.enum(['open', 'closed']),
  reporterCount: z.int(),
  reasons: z.array(z.enum(REPORT_REASONS)),
  /** Why screening holds it, if it does. */
  screening: z.object({ flag: z.string(), perishable: z.boolean() }).nullable(),
  appealed: z.boolean(),
  openedByStaff: z.boolean(),
  urgent: z.boolean(),
  aging: z.boolean(),
  openedAt: Instant,
  dueAt: Instant,
  closedAt: Instant.nullable(),
  lastOutcome: OutcomeChoice.nullable(),
  lease: z.object({ holder: Neighbor, until: Instant }).nullable(),
  /** Why it is for a colleague to decide, if it is. */
  recusal: z.string().nullable(),
});
export type CaseSummary = z.infer<typeof CaseSummary>;

export const QueueCounts = z.object({
  counts: z.record(z.enum(QUEUE_LANES), z.int()),
  /** Counted up to 100. */
  aging: z.int(),
  oldestOpenedAt: Instant.nullable(),
});
export type QueueCounts = z.infer<typeof QueueCounts>;

export const StaffDecision = z.object({
  id: Id,
  caseId: Id,
  title: z.string(),
  outcome: OutcomeChoice,
  /** All that it did, such as "Removed and warned". */
  summary: z.string(),
  reason: z.string(),
  moderatorName: z.string(),
  appealText: z.string().nullable(),
  /** The next `uphold` or `overturn` on its case answers its appeal. */
  underAppeal: z.boolean(),
  reversible: z.boolean(),
  reversedAt: Instant.nullable(),
  createdAt: Instant,
});
export type StaffDecision = z.infer<typeof StaffDecision>;

export const StaffPerson = Neighbor.extend({
  email: z.string(),
  marketId: Id.nullable(),
  /** Their ZIP's town and state. */
  area: z.string(),
  createdAt: Instant,
  suspension: z.object({ until: Instant.nullable() }).nullable(),
});
export type StaffPerson = z.infer<typeof StaffPerson>;

/** A person, with the latest decisions against them. */
const PersonWithHistory = StaffPerson.extend({ history: z.array(StaffDecision) });
export type PersonWithHistory = z.infer<typeof PersonWithHistory>;

export const StaffReport = z.object({
  id: Id,
  caseId: Id,
  title: z.string(),
  reporter: Neighbor,
  accusedId: Id.nullable(),
  reason: z.enum(REPORT_REASONS),
  text: z.string(),
  status: z.enum(REPORT_STATUSES),
  /** All the reports that this person has sent. */
  record: z.object({ open: z.int(), actioned: z.int(), dismissed: z.int() }),
  createdAt: Instant,
});
export type StaffReport = z.infer<typeof StaffReport>;

export const CaseLogEntry = z.object({
  seq: z.int(),
  kind: z.string(),
  /** Null for a step that the server took. */
  authorName: z.string().nullable(),
  summary: z.string(),
  text: z.string(),
  createdAt: Instant,
});
export type CaseLogEntry = z.infer<typeof CaseLogEntry>;

export const CaseFile = CaseSummary.extend({
  /** The outcomes that fit it now. */
  outcomes: z.array(OutcomeChoice),
  /** Newest first. */
  evidence: z.array(z.object({ id: Id, reportId: Id.nullable(), frozenAt: Instant, content: Evidence })),
  /** Null when the target is gone, and for a thread with no open report. */
  current: Evidence.nullable(),
  listingStatus: z.enum(LISTING_STATUSES).nullable(),
  sealedPhotos: z.array(MediaKey),
  permits: z.array(Permit.extend({ expired: z.boolean() })),
  reports: z.array(StaffReport),
  /** Its owner first, then the other side of a thread when each reported the other. */
  people: z.array(PersonWithHistory),
  /** Accounts that a reporter takes to be the same person, with their cases. */
  links: z.array(z.object({ person: Neighbor, cases: z.array(CaseSummary) })),
  /** The same seller's other listings that wait only for screening. */
  batch: z.array(z.object({ id: Id, version: z.int(), flag: z.string(), content: Evidence })),
  decisions: z.array(StaffDecision),
  notes: z.array(CaseLogEntry),
});
export type CaseFile = z.infer<typeof CaseFile>;

export const StaffListing = z.object({
  id: Id,
  title: z.string(),
  status: z.enum(LISTING_STATUSES),
  area: z.string(),
  owner: Neighbor,
});
export type StaffListing = z.infer<typeof StaffListing>;

export const PersonFile = PersonWithHistory.extend({
  cases: z.array(CaseSummary),
  listings: z.array(StaffListing),
  /** Those that they sent and that are still open. */
  openReports: z.array(StaffReport),
});
export type PersonFile = z.infer<typeof PersonFile>;
