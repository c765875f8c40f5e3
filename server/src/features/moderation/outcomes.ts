import { PENALTIES, type Outcome, type TargetType, type Verdict } from '@market/contract';
import { addHours } from 'date-fns';
import type { CaseState, Settled } from './case-state';

type Case = CaseState & { targetType: TargetType };

/** The end of a suspension for good. */
export const FOREVER = new Date('2999-01-01T00:00:00Z');
export const endShown = (until: Date | null) => (until && until < FOREVER ? until : null);

const hasContent = ({ targetType }: Case) => targetType === 'listing' || targetType === 'market';

/** The outcomes that answer something in this case. What is already down cannot be removed again. */
export function outcomesFor(state: Case, { alreadyRemoved }: { alreadyRemoved: boolean }): Outcome[] {
  const accused = state.complaints.length > 0 || state.openedByStaff;
  const screened = state.screening !== null;
  const appealed = state.appeals.length > 0;
  const fits: Record<Outcome, boolean> = {
    uphold: appealed,
    overturn: appealed,
    approve: screened,
    reject: screened,
    dismiss: accused,
    remove: (accused || screened) && hasContent(state) && !alreadyRemoved,
    warn: accused,
    suspend: accused || screened,
  };
  return (Object.keys(fits) as Outcome[]).filter((outcome) => fits[outcome]);
}

/** An approval says nothing of a report, nor a dismissal of a screening, so each leaves the other waiting. */
export function settledBy(state: Case, outcome: Outcome, voices: string[]): Settled {
  const onAppeal = outcome === 'uphold' || outcome === 'overturn';
  // A Market's reports are about its public words, and its screening about other ones.
  const onReports =
    outcome === 'reject' ? state.targetType === 'listing' : !onAppeal && outcome !== 'approve';
  return {
    voices: onReports ? voices : [],
    openedByStaff: onReports,
    screening: state.screening !== null && ['approve', 'reject', 'remove', 'suspend'].includes(outcome),
    appealOf: (onAppeal && state.appeals[0]?.decisionId) || null,
  };
}

export type Ruling = Pick<Verdict, 'outcome' | 'reason'> & Partial<Verdict>;

/** What a verdict does. Options that do not go with its outcome do nothing. */
export function effectsOf(state: Case, ruling: Ruling, canRemove: boolean, now: Date) {
  const { outcome, alsoRemove = false, alsoWarn = false, warnBuyers = false, suspendDays } = ruling;
  const suspends = outcome === 'suspend';
  const removed = outcome === 'remove' || (suspends && alsoRemove && canRemove);
  return {
    removed,
    warned: outcome === 'warn' || (alsoWarn && !suspends && PENALTIES.includes(outcome)),
    warnedBuyers: warnBuyers && removed && state.targetType === 'listing',
    suspendedUntil: suspends ? (suspendDays ? addHours(now, suspendDays * 24) : FOREVER) : null,
  };
}
