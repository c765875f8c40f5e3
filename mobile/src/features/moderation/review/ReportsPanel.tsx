import { REPORT_REASON_LABELS, type StaffReport } from '@market/contract';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';
import { timeAgo } from '@/lib';
import { Button, Divider, Tag, Text } from '@/ui';
import { personHref } from '../console/shift';
import { Panel, Quote } from './Panel';

function recordOf({ open, actioned, dismissed }: StaffReport['record']) {
  if (open + actioned + dismissed === 1) return 'their first report';
  return `their reports: ${actioned} acted on, ${dismissed} dismissed, ${open} open`;
}

export function ReportsPanel({ reports }: { reports: StaffReport[] }) {
  if (reports.length === 0) return null;
  return (
    <Panel title={reports.length === 1 ? 'Report' : `Reports (${reports.length})`}>
      {reports.map(({ id, reason, reporter, record, status, text, createdAt }, at) => (
        <Fragment key={id}>
          {at > 0 && <Divider />}
          <View className="gap-1">
            <View className="flex-row items-center justify-between gap-2">
              <View className="flex-1 gap-0.5">
                <Text strong variant="callout">
                  {REPORT_REASON_LABELS[reason]}
                </Text>
                <Text variant="note" tone="second">
                  {`${timeAgo(createdAt)} · ${recordOf(record)}`}
                </Text>
                {status !== 'open' && <Tag label={status === 'actioned' ? 'Acted on' : 'Dismissed'} />}
              </View>
              <Button
                small
                role="link"
                variant="plain"
                icon="person-outline"
                label={reporter.displayName}
                className="-mr-2 max-w-[45%]"
                onPress={() => router.push(personHref(reporter.id))}
              />
            </View>
            {text ? <Quote>{text}</Quote> : null}
          </View>
        </Fragment>
      ))}
    </Panel>
  );
}
