import type { CaseSummary, Outcome, QueueFilter, ReportReason, TargetType } from '@market/contract';
import { differenceInMinutes, format } from 'date-fns';
import type { IconName } from '@/ui';

export const OUTCOME_WORDS: Record<Outcome, { label: string; done: string; key: string }> = {
  approve: { label: 'Approve', done: 'Approved', key: 'a' },
  reject: { label: 'Reject', done: 'Rejected', key: 'r' },
  dismiss: { label: 'Dismiss', done: 'Dismissed', key: 'd' },
  remove: { label: 'Remove', done: 'Removed', key: 'x' },
  warn: { label: 'Warn', done: 'Warned', key: 'w' },
  suspend: { label: 'Suspend', done: 'Suspended', key: 's' },
  uphold: { label: 'Uphold', done: 'Upheld', key: 'u' },
  overturn: { label: 'Overturn', done: 'Overturned', key: 'o' },
};

export const FILTER_WORDS: Record<QueueFilter, { label: string; icon: IconName; empty: string }> = {
  all: { label: 'All open', icon: 'file-tray-full-outline', empty: 'The queue is clear' },
  urgent: { label: 'Urgent', icon: 'alert-circle-outline', empty: 'No threats or unsafe food' },
  reports: { label: 'Reports', icon: 'flag-outline', empty: 'No open reports' },
  screenings: { label: 'Screenings', icon: 'shield-checkmark-outline', empty: 'Nothing waits for screening' },
  appeals: { label: 'Appeals', icon: 'arrow-undo-outline', empty: 'No appeals' },
  aging: { label: 'Near 24 hours', icon: 'time-outline', empty: 'Nothing is near 24 hours' },
  decided: { label: 'Closed', icon: 'checkmark-done-outline', empty: 'No closed cases yet' },
};

export const TARGET_WORDS: Record<TargetType, { label: string; icon: IconName }> = {
  listing: { label: 'Listing', icon: 'pricetag-outline' },
  market: { label: 'Market', icon: 'storefront-outline' },
  thread: { label: 'Conversation', icon: 'chatbubbles-outline' },
  user: { label: 'User', icon: 'person-outline' },
};

export const REASON_TAGS: Record<ReportReason, string> = {
  threat: 'Threat',
  unsafe_food: 'Unsafe food',
  harassment: 'Harassment',
  blocked_user_back: 'Block evasion',
  scam: 'Scam',
  prohibited_item: 'Prohibited',
  offensive: 'Offensive',
  spam: 'Spam',
  other: 'Other',
};

export const subjectOf = ({ targetType, owner }: CaseSummary) =>
  `${TARGET_WORDS[targetType].label} · ${owner?.displayName ?? 'Deleted user'}`;

/** "12 min", "21 h", "3 days". Hours run to 48, since the queue's aim is 24. */
export function showWait(since: string, now: number) {
  const minutes = Math.max(0, differenceInMinutes(now, since));
  if (minutes < 60) return `${minutes || '<1'} min`;
  return minutes < 48 * 60 ? `${Math.floor(minutes / 60)} h` : `${Math.floor(minutes / (24 * 60))} days`;
}

export const showMoment = (instant: string) => format(instant, 'MMM d, h:mm a');
