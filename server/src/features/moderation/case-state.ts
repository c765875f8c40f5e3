import { LEASE_MINUTES, type Outcome, type QueueLane, type ReportReason } from '@market/contract';
import { addMinutes } from 'date-fns';

/** One person's open reports on a case. `voice` stands for them, so that the log needs no user's id to replay. */
export interface Complaint {
  voice: string;
  reasons: ReportReason[];
}

export interface Screening {
  flag: string;
  perishable: boolean;
}

export interface Appeal {
  decisionId: string;
  deciderId: string;
}

/** All that waits for a decision. The case is open while there is any. */
interface Matters {
  complaints: Complaint[];
  screening: Screening | null;
  appeals: Appeal[];
  openedByStaff: boolean;
}

export interface CaseState extends Matters {
  version: number;
  open: boolean;
  urgent: boolean;
  openedAt: Date;
  dueAt: Date;
  closedAt: Date | null;
  lastOutcome: Outcome | null;
  heldBy: string | null;
  heldUntil: Date | null;
}

/** Which of those a decision answers. */
export interface Settled {
  voices: string[];
  screening: boolean;
  appealOf: string | null;
  openedByStaff: boolean;
}

/** Stored in the log for good: add kinds and fields, and change none. */
export type CaseEvent =
  | { kind: 'reported'; voice: string; reason: ReportReason }
  | { kind: 'report_withdrawn'; voice: string }
  | ({ kind: 'screened' } & Screening)
  /** Its owner took out the flagged words. */
  | { kind: 'cleared' }
  | { kind: 'edited' }
  | { kind: 'deleted' }
  | { kind: 'opened' }
  | ({ kind: 'appealed' } & Appeal)
  | { kind: 'leased'; moderatorId: string }
  | { kind: 'released' }
  | {
      kind: 'decided';
      decisionId: string;
      outcome: Outcome;
      summary: string;
      settles: Settled;
    }
  | { kind: 'reversed'; decisionId: string; reopens: Complaint[]; openedByStaff: boolean }
  | { kind: 'noted' }
  | { kind: 'read' }
  | { kind: 'sealed' | 'unsealed'; key: string }
  /** The account that it is about was deleted. In a thread, the other side's appeals still wait. */
  | { kind: 'erased'; appeals: Appeal[] };

const NOTHING_WAITS: Matters = { complaints: [], screening: null, appeals: [], openedByStaff: false };
const NO_LEASE = { heldBy: null, heldUntil: null };
const URGENT_REASONS: ReportReason[] = ['threat', 'unsafe_food'];

/** Minutes to answer in: `least`, plus `slack` shared out among the distinct reporters. */
const ALLOWANCE = {
  urgent: { least: 0, slack: 60 },
  perishable: { least: 60, slack: 3 * 60 },
  routine: { least: 4 * 60, slack: 20 * 60 },
};

export const blankCase = (at: Date): CaseState => ({
  ...NOTHING_WAITS,
  ...NO_LEASE,
  version: 0,
  open: false,
  urgent: false,
  openedAt: at,
  dueAt: at,
  closedAt: null,
  lastOutcome: null,
});

export function withComplaint(complaints: Complaint[], { voice, reasons }: Complaint): Complaint[] {
  if (!complaints.some((known) => known.voice === voice)) return [...complaints, { voice, reasons }];
  return complaints.map((known) =>
    known.voice === voice ? { voice, reasons: [...new Set([...known.reasons, ...reasons])] } : known,
  );
}

const without = (complaints: Complaint[], voices: string[]) =>
  complaints.filter(({ voice }) => !voices.includes(voice));
const otherAppeals = (appeals: Appeal[], answered: string | null) =>
  appeals.filter(({ decisionId }) => decisionId !== answered);

/** What an event changes in what there is to weigh, or null when it leaves a reviewer's view as good as before. */
function weighed(state: CaseState, event: CaseEvent): Partial<CaseState> | null {
  switch (event.kind) {
    case 'reported':
      return { complaints: withComplaint(state.complaints, { voice: event.voice, reasons: [event.reason] }) };
    case 'report_withdrawn':
      return { complaints: without(state.complaints, [event.voice]) };
    case 'screened':
      return { screening: { flag: event.flag, perishable: event.perishable } };
    case 'cleared':
    case 'deleted':
      return { screening: null };
    case 'edited':
      return {};
    case 'opened':
      return { openedByStaff: true };
    case 'appealed':
      return { appeals: [...state.appeals, { decisionId: event.decisionId, deciderId: event.deciderId }] };
    case 'decided':
      return {
        ...NO_LEASE,
        lastOutcome: event.outcome,
        complaints: without(state.complaints, event.settles.voices),
        screening: event.settles.screening ? null : state.screening,
        appeals: otherAppeals(state.appeals, event.settles.appealOf),
        openedByStaff: state.openedByStaff && !event.settles.openedByStaff,
      };
    case 'reversed':
      return {
        lastOutcome: null,
        complaints: event.reopens.reduce(withComplaint, state.complaints),
        appeals: otherAppeals(state.appeals, event.decisionId),
        openedByStaff: state.openedByStaff || event.openedByStaff,
      };
    case 'erased':
      return { ...NOTHING_WAITS, appeals: event.appeals };
    default:
      return null;
  }
}

function placeInQueue(state: CaseState, at: Date): Partial<CaseState> {
  const { complaints, screening, appeals, openedByStaff } = state;
  if (complaints.length === 0 && !screening && appeals.length === 0 && !openedByStaff)
    return { ...NO_LEASE, open: false, urgent: false, closedAt: state.closedAt ?? at };

  const urgent = complaints.some(({ reasons }) => reasons.some((reason) => URGENT_REASONS.includes(reason)));
  const { least, slack } = ALLOWANCE[urgent ? 'urgent' : screening?.perishable ? 'perishable' : 'routine'];
  const openedAt = state.open ? state.openedAt : at;
  const dueAt = addMinutes(openedAt, least + slack / Math.max(1, complaints.length));
  return { open: true, urgent, openedAt, dueAt, closedAt: null };
}

/** The one place where a case's state is decided. Folding its log through this gives the stored state. */
export function afterEvent<State extends CaseState>(state: State, event: CaseEvent, at: Date): State {
  if (event.kind === 'released') return { ...state, ...NO_LEASE };
  if (event.kind === 'leased')
    return state.open
      ? { ...state, heldBy: event.moderatorId, heldUntil: addMinutes(at, LEASE_MINUTES) }
      : state;

  const changes = weighed(state, event);
  if (!changes) return state;
  const next = { ...state, ...changes, version: state.version + 1 };
  return { ...next, ...placeInQueue(next, at) };
}

export const holderAt = ({ heldBy, heldUntil }: CaseState, now: Date) =>
  heldUntil && heldUntil > now ? heldBy : null;

export const lanesOf = (state: CaseState): Record<QueueLane, boolean> => ({
  all: state.open,
  urgent: state.urgent,
  reports: state.complaints.length > 0,
  screenings: state.screening !== null,
  appeals: state.appeals.length > 0,
});
