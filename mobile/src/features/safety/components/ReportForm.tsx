import {
  api,
  REASONS_BY_TARGET,
  REPORT_REASON_LABELS,
  type FiledReport,
  type ReportableType,
} from '@market/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Linking } from 'react-native';
import { notifyProblem, useApiMutation, useApiPages } from '@/api';
import { useAccount } from '@/auth';
import { showDay } from '@/lib';
import {
  Button,
  Callout,
  ChipsField,
  FormProblem,
  SelectField,
  Sheet,
  Text,
  TextField,
  Toggle,
  useSchemaForm,
} from '@/ui';
import { useHasBlocked } from '../hooks';
import { closeSafetySheet, type SafetySubject } from '../sheets';
import { BlockEndings } from './BlockEndings';

const NOUNS: Record<ReportableType, string> = {
  listing: 'listing',
  market: 'Market',
  thread: 'conversation',
  user: 'account',
  claim: 'request',
  order: 'order',
};

export function DangerNote() {
  return (
    <Callout tone="danger" title="If anyone is in danger, call 911" message="Moderators can’t send help.">
      <Button
        small
        variant="danger"
        icon="call"
        label="Call 911"
        className="mt-1 self-start"
        onPress={() => Linking.openURL('tel:911').catch(notifyProblem)}
      />
    </Callout>
  );
}

interface Props {
  subject: SafetySubject;
  onFiled: (report: FiledReport, alsoBlock: boolean) => Promise<void>;
}

export function ReportForm({ subject: { targetType, targetId, userId, userName }, onFiled }: Props) {
  const { control, submit, formState } = useSchemaForm(api.createReport.body, {
    targetType,
    targetId,
    text: '',
  });
  const [reason, text] = useWatch({ control, name: ['reason', 'text'] });
  const [alsoBlock, setAlsoBlock] = useState(false);
  const blocked = useHasBlocked(userId);
  const returning = reason === 'blocked_user_back';
  const hasBlocks = useAccount().blockedIds.length > 0;
  const earlier = useApiPages(api.listBlocks, {}, { enabled: returning && hasBlocks })
    .items.filter(({ id }) => id !== userId)
    .map(({ id, displayName, blockedAt }) => ({
      value: id,
      label: displayName,
      detail: `Blocked ${showDay(blockedAt)}`,
    }));
  const reasons = REASONS_BY_TARGET[targetType === 'claim' || targetType === 'order' ? 'user' : targetType];

  const reporting = useApiMutation(api.createReport, { invalidates: [api.listOwnReports] });
  const send = submit(async (body) => {
    const earlierUserId = returning ? body.earlierUserId : undefined;
    await onFiled(await reporting.mutateAsync({ body: { ...body, earlierUserId } }), alsoBlock);
  });

  return (
    <Sheet
      open
      title={`Report this ${NOUNS[targetType]}`}
      dirty={Boolean(text)}
      onClose={closeSafetySheet}
      footer={
        <>
          <FormProblem control={control} />
          <Button
            label={alsoBlock ? 'Send report and block' : 'Send report'}
            busy={formState.isSubmitting}
            onPress={send}
          />
        </>
      }
    >
      <Text variant="callout" tone="second">
        Moderators will see this {NOUNS[targetType]}, even if it changes later. {userName} is never told who
        reported it.
      </Text>
      {reason === 'threat' && <DangerNote />}
      <ChipsField
        control={control}
        name="reason"
        label="What’s wrong?"
        options={reasons.map((value) => ({ value, label: REPORT_REASON_LABELS[value] }))}
      />
      {returning && earlier.length > 0 && (
        <SelectField
          control={control}
          name="earlierUserId"
          label="Who is back?"
          placeholder="I’m not sure"
          options={earlier}
        />
      )}
      <TextField multiline control={control} name="text" label="Details (optional)" />
      {!blocked && (
        <Toggle
          label={`Also block ${userName}`}
          detail="Hides you from each other, and cancels open requests and orders"
          value={alsoBlock}
          onChange={setAlsoBlock}
        />
      )}
      {alsoBlock && <BlockEndings userId={userId} />}
    </Sheet>
  );
}
