import type { CaseSummary } from '@market/contract';
import { View } from 'react-native';
import { countOf } from '@/lib';
import { Tag } from '@/ui';
import { OUTCOME_WORDS, REASON_TAGS } from '../wording';

/** What a case holds, most pressing first. */
export function CaseTags({ row }: { row: CaseSummary }) {
  const { reasons, reporterCount, screening, appealed, openedByStaff, status, lastOutcome, aging } = row;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {reasons.map((reason) =>
        reason === 'threat' || reason === 'unsafe_food' ? (
          <Tag key={reason} tone="danger" icon="alert-circle" label={REASON_TAGS[reason]} />
        ) : (
          <Tag key={reason} icon="flag" label={REASON_TAGS[reason]} />
        ),
      )}
      {reporterCount > 1 && <Tag icon="people" label={countOf(reporterCount, 'reporter')} />}
      {screening && <Tag tone="action" label="Screening" />}
      {screening?.perishable && <Tag tone="success" icon="leaf" label="Perishable" />}
      {appealed && <Tag tone="action" icon="arrow-undo" label="Appeal" />}
      {openedByStaff && <Tag label="Opened by staff" />}
      {aging && <Tag tone="warning" icon="time" label="Near 24 hours" />}
      {status === 'closed' && <Tag label={lastOutcome ? OUTCOME_WORDS[lastOutcome].done : 'Closed'} />}
    </View>
  );
}
