import type { FiledReport } from '@market/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Callout, Icon, Sheet, Text } from '@/ui';
import { useBlocking, useHasBlocked, useSavingCopy } from '../hooks';
import { closeSafetySheet, startBlock, type SafetySubject } from '../sheets';
import { DangerNote, ReportForm } from './ReportForm';

/** The form, then its receipt. The report goes first, since a block hides what it is about. */
export function ReportFlow({ subject }: { subject: SafetySubject }) {
  const [filed, setFiled] = useState<FiledReport>();
  const blocking = useBlocking(subject);

  async function onFiled(report: FiledReport, alsoBlock: boolean) {
    // The receipt shows a failure.
    if (alsoBlock) await blocking.block().catch(() => {});
    setFiled(report);
  }

  return filed ? (
    <Receipt
      report={filed}
      subject={subject}
      justBlocked={blocking.isSuccess}
      blockFailure={blocking.error?.message}
    />
  ) : (
    <ReportForm subject={subject} onFiled={onFiled} />
  );
}

interface ReceiptProps {
  report: FiledReport;
  subject: SafetySubject;
  justBlocked: boolean;
  blockFailure?: string;
}

function Receipt({ report, subject, justBlocked, blockFailure }: ReceiptProps) {
  const copy = useSavingCopy(report.id);
  const blocked = useHasBlocked(subject.userId) || justBlocked;
  return (
    <Sheet
      open
      title="Report sent"
      onClose={closeSafetySheet}
      footer={<Button label="Done" onPress={closeSafetySheet} />}
    >
      <View className="items-center gap-3 px-2 py-2">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-success-tint">
          <Icon name="shield-checkmark" size={30} tone="success" />
        </View>
        <Text variant="callout" tone="second" className="text-center">
          A moderator will look at it, and you’ll hear the outcome in Updates.
          {blocked ? ` ${subject.userName} is blocked.` : ''}
        </Text>
      </View>
      {report.reason === 'threat' && <DangerNote />}
      {blockFailure ? <Callout tone="danger" title="Not blocked yet" message={blockFailure} /> : null}
      {!blocked && (
        <Button
          variant="secondary"
          icon="ban-outline"
          label={`Block ${subject.userName}`}
          onPress={() => startBlock(subject)}
        />
      )}
      <Button
        variant="secondary"
        icon="download-outline"
        label="Save a copy"
        busy={copy.isPending}
        onPress={() => copy.mutate()}
      />
    </Sheet>
  );
}
