import { z } from 'zod';
import { endpoint, pageOf } from '../endpoint';
import { Email, Id, IdParam, MediaKey, PageQuery, typedLine, typedText } from '../fields';
import {
  CaseFile,
  CaseLogEntry,
  CaseSummary,
  PersonFile,
  QUEUE_FILTERS,
  QUEUE_LANES,
  QueueCounts,
  StaffListing,
  StaffPerson,
} from './cases';
import {
  BATCH_LIMIT,
  BatchVerdict,
  DecisionReason,
  OutcomeChoice,
  OwnDecision,
  StockReason,
  Verdict,
} from './decisions';

const staffRead = { method: 'GET', access: 'staff' } as const;
const staffWrite = { method: 'POST', access: 'staff' } as const;
const onCase = { ...staffWrite, params: IdParam, reply: CaseSummary } as const;
const Decided = CaseSummary.extend({ decisionId: Id });
const StockReasonFields = z.object({ outcome: OutcomeChoice, text: DecisionReason });
const StaffProfile = z.object({ personalAccount: StaffPerson.nullable() });

const queueApi = {
  listCases: endpoint({
    ...staffRead,
    path: '/staff/cases',
    summary:
      'List open cases, most urgent first. `aging` is by longest wait, and `decided` lists closed ones',
    query: PageQuery.extend({ filter: z.enum(QUEUE_FILTERS).default('all') }),
    reply: pageOf(CaseSummary),
  }),
  countCases: endpoint({
    ...staffRead,
    path: '/staff/counts',
    summary: 'Count the open cases, and find the oldest',
    reply: QueueCounts,
  }),
  leaseNextCase: endpoint({
    ...staffWrite,
    path: '/staff/cases/next',
    summary:
      'Lease the most urgent free case; 204 when there is none. `swap` first gives back those you hold',
    body: z.object({
      lane: z.enum(QUEUE_LANES).default('all'),
      skip: z.array(Id).max(200).default([]),
      swap: z.boolean().default(false),
    }),
    reply: CaseSummary.optional(),
  }),
  openCase: endpoint({
    ...staffWrite,
    path: '/staff/cases',
    summary: 'Open a case on a listing, Market or user, or return the one that is open',
    body: z.object({ targetType: z.enum(['listing', 'market', 'user']), targetId: Id }),
    reply: CaseSummary,
  }),
  getCase: endpoint({
    ...staffRead,
    path: '/staff/cases/:id',
    summary: 'Read a case with its evidence. Reading a thread is logged',
    params: IdParam,
    reply: CaseFile,
  }),
  listCaseLog: endpoint({
    ...staffRead,
    path: '/staff/cases/:id/log',
    summary: 'List every step of a case, newest first',
    params: IdParam,
    query: PageQuery,
    reply: pageOf(CaseLogEntry),
  }),
  leaseCase: endpoint({
    ...onCase,
    method: 'PUT',
    path: '/staff/cases/:id/lease',
    summary: 'Take or renew the lease on a case',
  }),
  releaseCase: endpoint({
    ...onCase,
    method: 'DELETE',
    path: '/staff/cases/:id/lease',
    summary: 'Give back your lease on a case',
  }),
  addCaseNote: endpoint({
    ...onCase,
    path: '/staff/cases/:id/notes',
    summary: 'Add a note that only staff can read',
    body: z.object({ text: typedText('The note', 2000, 1) }),
  }),
  sealPhoto: endpoint({
    ...onCase,
    path: '/staff/cases/:id/seal',
    summary: "Hide one of a case's pictures from everyone, staff included, or undo that",
    body: z.object({ key: MediaKey, sealed: z.boolean().default(true) }),
  }),
};

const decidingApi = {
  decideCase: endpoint({
    ...onCase,
    path: '/staff/cases/:id/decide',
    summary: 'Decide a case; 409 when the version is stale or a colleague holds it',
    body: Verdict,
    reply: Decided,
  }),
  decideBatch: endpoint({
    ...staffWrite,
    path: '/staff/batches',
    summary: "Approve or reject several of one seller's waiting listings: all, or none",
    body: BatchVerdict,
    reply: pageOf(Decided),
  }),
  dismissReporter: endpoint({
    ...staffWrite,
    path: '/staff/people/:id/dismiss-reports',
    summary: "Dismiss several of one person's reports, leaving others' reports on the same cases open",
    params: IdParam,
    body: z.object({
      reportIds: z.array(Id).min(1, 'Choose at least one report').max(BATCH_LIMIT),
      reason: DecisionReason,
    }),
    reply: pageOf(Decided),
  }),
  reverseDecision: endpoint({
    ...onCase,
    path: '/staff/decisions/:id/reverse',
    summary: 'Undo a decision, restore what it took, and reopen its case',
    body: z.object({ reason: DecisionReason }),
  }),
};

const deskApi = {
  staffLookUp: endpoint({
    ...staffRead,
    path: '/staff/look-up',
    summary: 'Find people and listings by name, email, words, id or link',
    query: z.object({ q: typedLine('The search', 300, 2) }),
    reply: z.object({ people: z.array(StaffPerson), listings: z.array(StaffListing) }),
  }),
  getPersonFile: endpoint({
    ...staffRead,
    path: '/staff/people/:id',
    summary: "Read a person's history, cases, listings and open reports",
    params: IdParam,
    reply: PersonFile,
  }),
  getStaffProfile: endpoint({
    ...staffRead,
    path: '/staff/me',
    summary: 'Read which personal account you have named',
    reply: StaffProfile,
  }),
  namePersonalAccount: endpoint({
    ...staffWrite,
    method: 'PUT',
    path: '/staff/me',
    summary: 'Name your personal account, so that its cases go to a colleague',
    body: z.object({ personalEmail: Email }),
    reply: StaffProfile,
  }),
  listStockReasons: endpoint({
    ...staffRead,
    path: '/staff/reasons',
    summary: 'List the stock reasons',
    reply: pageOf(StockReason),
  }),
  addStockReason: endpoint({
    ...staffWrite,
    path: '/staff/reasons',
    summary: 'Add a stock reason',
    body: StockReasonFields,
    reply: StockReason,
  }),
  updateStockReason: endpoint({
    ...staffWrite,
    method: 'PUT',
    path: '/staff/reasons/:id',
    summary: 'Reword a stock reason. Past decisions keep their words',
    params: IdParam,
    body: StockReasonFields,
    reply: StockReason,
  }),
  deleteStockReason: endpoint({
    ...staffWrite,
    method: 'DELETE',
    path: '/staff/reasons/:id',
    summary: 'Delete a stock reason',
    params: IdParam,
  }),
};

const ownerApi = {
  getOperatorContact: endpoint({
    method: 'GET',
    path: '/contact',
    summary: 'Read how to reach the people who run this server',
    access: 'public',
    reply: z.object({ contact: z.string().nullable() }),
  }),
  listOwnDecisions: endpoint({
    method: 'GET',
    path: '/me/decisions',
    summary: 'List the decisions against you, newest first',
    access: 'account',
    query: PageQuery.extend({ listingId: Id.optional() }),
    reply: pageOf(OwnDecision),
  }),
  appealDecision: endpoint({
    method: 'POST',
    path: '/me/decisions/:id/appeal',
    summary: 'Appeal a decision, once',
    access: 'account',
    rate: 'outreach',
    params: IdParam,
    body: z.object({ text: typedText('Your appeal', 2000, 1) }),
    reply: OwnDecision,
  }),
};

export const moderationApi = { ...queueApi, ...decidingApi, ...deskApi, ...ownerApi };

export interface ModerationEvents {
  /** A decision about the account was made or undone. It may now be suspended, or restored. */
  'account.changed': Record<string, never>;
  /** To staff only. */
  'case.changed': { id: string };
}
