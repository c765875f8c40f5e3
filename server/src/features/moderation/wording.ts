import { REPORT_REASON_LABELS, type Outcome, type TargetType } from '@market/contract';
import { differenceInHours } from 'date-fns';
import type { CaseEvent } from './case-state';
import { endShown } from './outcomes';
import type { caseLog, DecisionRow } from './tables';

const inWords = new Intl.ListFormat('en-US');
const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const DONE: Record<Outcome, string> = {
  approve: 'approved',
  reject: 'rejected',
  dismiss: 'dismissed',
  remove: 'removed',
  warn: 'warned',
  suspend: 'suspended',
  uphold: 'upheld on appeal',
  overturn: 'overturned on appeal',
};

function termOf({ suspendedUntil, createdAt }: DecisionRow) {
  const end = endShown(suspendedUntil);
  if (!end) return 'for good';
  const days = differenceInHours(end, createdAt) / 24;
  return `for ${days} ${days === 1 ? 'day' : 'days'}`;
}

/** For staff: "Removed and warned". */
export function summaryOf(decision: DecisionRow) {
  const { outcome, removed, warned, warnedBuyers } = decision;
  const deeds = [
    outcome === 'suspend' ? `suspended ${termOf(decision)}` : DONE[outcome],
    removed && DONE.remove,
    warned && DONE.warn,
    warnedBuyers && 'told its buyers',
  ];
  return capitalized(inWords.format(new Set(deeds.filter((deed) => deed !== false))));
}

/** For the owner. It never names a thread or a request, since that would name the reporter. */
export function headlineOf(decision: DecisionRow, target: { targetType: TargetType; title: string }) {
  const { outcome, removed, warned } = decision;
  const thing = target.targetType === 'listing' ? `“${target.title}”` : 'your Market’s wording';
  if (outcome === 'suspend')
    return `Your account was suspended ${termOf(decision)}${removed ? `, and ${thing} was removed` : ''}`;
  if (outcome === 'warn')
    return `You have a warning${['listing', 'market'].includes(target.targetType) ? ` about ${thing}` : ''}`;
  return capitalized(`${thing} was ${DONE[outcome]}${warned ? ', with a warning' : ''}`);
}

function stepOf(event: CaseEvent): string {
  switch (event.kind) {
    case 'reported':
      return `Reported: ${REPORT_REASON_LABELS[event.reason]}`;
    case 'screened':
      return 'Sent to review';
    case 'decided':
      return event.summary;
    default:
      return {
        report_withdrawn: 'A reporter deleted their account',
        cleared: 'Edited by its owner, and no longer flagged',
        edited: 'Edited by its owner',
        deleted: 'Deleted by its owner',
        opened: 'Opened by staff',
        appealed: 'Appealed',
        leased: 'Leased',
        released: 'Given back',
        reversed: 'Decision reversed',
        noted: 'Note',
        read: 'Read the conversation',
        sealed: 'Picture sealed',
        unsealed: 'Picture unsealed',
        erased: 'Its owner deleted their account',
      }[event.kind];
  }
}

type LogRow = typeof caseLog.$inferSelect;

export const presentEntry = (entry: LogRow) => ({
  ...entry,
  kind: entry.event.kind,
  summary: stepOf(entry.event),
  text: entry.event.kind === 'screened' ? entry.event.flag : entry.text,
});

/** Tells a moderator what came after the version that they reviewed. */
export function changesIn(entries: LogRow[]) {
  const lines = entries.map(({ event, authorName }) => {
    if (event.kind === 'screened') return 'Changed, and sent to review again';
    return ['decided', 'reversed'].includes(event.kind) ? `${stepOf(event)} by ${authorName}` : stepOf(event);
  });
  return [...new Set(lines)].map((line) => `${line}.`).join(' ');
}
