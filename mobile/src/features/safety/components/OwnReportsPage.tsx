import { api, REPORT_REASON_LABELS, type FiledReport, type TargetType } from '@market/contract';
import { View } from 'react-native';
import { useApiPages } from '@/api';
import { showDay } from '@/lib';
import { Button, Callout, Card, EmptyView, Heading, PagedList, Screen, Tag, Text } from '@/ui';
import { useSavingCopy } from '../hooks';

const STATUS_TAGS = {
  open: { label: 'In review', tone: 'warning' },
  actioned: { label: 'Action taken', tone: 'success' },
  dismissed: { label: 'Closed', tone: 'neutral' },
} as const;

const KINDS: Record<TargetType, string> = {
  listing: 'Listing',
  market: 'Market',
  thread: 'Conversation',
  user: 'Person',
};

export function OwnReportsPage() {
  const reports = useApiPages(api.listOwnReports, {}, { persist: false, staleTime: 0 });
  const note = (
    <Text variant="label" tone="second" className="px-1 pb-3">
      If a reported account is deleted, the evidence goes with it. Save a copy of anything that you may need.
    </Text>
  );
  return (
    <Screen title="My reports" back="/settings" scroll={false}>
      <PagedList
        query={reports}
        header={reports.items.length > 0 ? note : undefined}
        renderItem={(report) => <ReportCard key={report.id} report={report} />}
        empty={
          <EmptyView
            icon="flag-outline"
            title="No reports"
            message="When you report something, you can follow it here and save a copy."
          />
        }
      />
    </Screen>
  );
}

function ReportCard({ report }: { report: FiledReport }) {
  const copy = useSavingCopy(report.id);
  const tag = STATUS_TAGS[report.status];
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="note" tone="faint">
            {KINDS[report.targetType]} · {showDay(report.createdAt)}
          </Text>
          <Tag {...tag} />
        </View>
        <Heading>{report.title}</Heading>
        <Text variant="callout" tone="second">
          {REPORT_REASON_LABELS[report.reason]}
          {report.text ? `: “${report.text}”` : ''}
        </Text>
      </View>
      {report.outcome ? <Callout tone={tag.tone} message={report.outcome} /> : null}
      <Button
        small
        variant="secondary"
        icon="download-outline"
        label="Save a copy"
        busy={copy.isPending}
        onPress={() => copy.mutate()}
      />
    </Card>
  );
}
