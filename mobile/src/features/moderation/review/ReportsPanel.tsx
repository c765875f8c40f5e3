import { REPORT_REASON_LABELS, type StaffReport } from '@market/contract';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';
import { timeAgo } from '@/lib';
import { Divider, Tag, Text, Touchable } from '@/ui';
import { personHref } from '../console/shift';
import { Panel, Quote } from './Panel';

function recordOf({ open, actioned, dismissed }: StaffReport['record']) {
  if (open + actioned + dismissed === 1) return 'first report';
  return `${open + actioned + dismissed} reports, ${actioned} acted on, ${dismissed} dismissed`;
}

export function ReportsPanel({ reports }: { reports: StaffReport[] }) {
  if (reports.length === 0) return null;
  return (
    <Panel title={reports.length === 1 ? 'Report' : `Reports (${reports.length})`}>
      {reports.map(({ id, reason, reporter, record, status, text, createdAt }, at) => (
        <Fragment key={id}>
          {at > 0 && <Divider />}
          <View className="gap-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text strong variant="callout">
                {REPORT_REASON_LABELS[reason]}
              </Text>
              <Text variant="note" tone="second">
                {timeAgo(createdAt)}
              </Text>
              {status !== 'open' && <Tag label={status === 'actioned' ? 'Acted on' : 'Dismissed'} />}
            </View>
            {text ? <Quote>{text}</Quote> : null}
            <Touchable
              role="link"
              shrink={1}
              className="-my-2 min-h-11 justify-center self-start"
              onPress={() => router.push(personHref(reporter.id))}
            >
              <Text variant="note" tone="second">
                <Text strong variant="note" tone="action">
                  {reporter.displayName}
                </Text>
                {` · ${recordOf(record)}`}
              </Text>
            </Touchable>
          </View>
        </Fragment>
      ))}
    </Panel>
  );
}
