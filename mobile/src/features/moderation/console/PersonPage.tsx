import { api, REPORT_REASON_LABELS, type PersonFile } from '@market/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useApiMutation, useApiQuery } from '@/api';
import { countOf } from '@/lib';
import {
  Button,
  Checkbox,
  FormProblem,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  Sheet,
  useSchemaForm,
} from '@/ui';
import { CaseLine } from '../queue/CaseLine';
import { STAFF_READS } from '../reads';
import { DecisionList } from '../review/DecisionList';
import { Panel } from '../review/Panel';
import { PersonFacts } from '../review/PersonPanel';
import { ReasonPicker } from '../review/ReasonPicker';
import { caseHref } from './shift';
import { StaffListings, useOpenCase } from './StaffListings';
import { useNow } from './use-now';

function DismissReportsSheet({ person, onClose }: { person: PersonFile; onClose: () => void }) {
  const dismiss = useApiMutation(api.dismissReporter, {
    invalidates: STAFF_READS,
    success: 'Reports dismissed',
  });
  const { control, submit, setValue, formState } = useSchemaForm(api.dismissReporter.body, {
    reportIds: person.openReports.map(({ id }) => id),
    reason: '',
  });
  const [chosen, reason] = useWatch({ control, name: ['reportIds', 'reason'] });
  const save = submit(async (body) => {
    await dismiss.mutateAsync({ params: { id: person.id }, body });
    onClose();
  });

  return (
    <Sheet
      open
      title={`Dismiss ${person.displayName}’s reports`}
      onClose={onClose}
      footer={
        <>
          <FormProblem control={control} />
          <Button
            label={`Dismiss ${countOf(chosen.length, 'report')}`}
            disabled={chosen.length === 0}
            busy={formState.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <ReasonPicker
        outcome="dismiss"
        hint="The reporter reads this. Other people’s reports stay open."
        value={reason}
        error={formState.errors.reason?.message}
        onChange={(text) => setValue('reason', text, { shouldValidate: true })}
      />
      <View>
        {person.openReports.map((report) => (
          <Checkbox
            key={report.id}
            label={report.title}
            detail={[REPORT_REASON_LABELS[report.reason], report.text].filter(Boolean).join(': ')}
            value={chosen.includes(report.id)}
            onChange={(on) =>
              setValue('reportIds', on ? [...chosen, report.id] : chosen.filter((id) => id !== report.id))
            }
          />
        ))}
      </View>
    </Sheet>
  );
}

function PersonDetails({ person }: { person: PersonFile }) {
  const now = useNow();
  const openCase = useOpenCase();
  const [dismissing, setDismissing] = useState(false);
  const { id, marketId, history, cases, openReports } = person;
  const caseButton = (label: string, targetType: 'user' | 'market', targetId: string) => (
    <Button
      small
      variant="secondary"
      label={label}
      className="grow"
      disabled={openCase.isPending}
      onPress={() => openCase.mutate({ body: { targetType, targetId } })}
    />
  );

  return (
    <>
      <Panel title="Account" note={person.email}>
        <PersonFacts person={person} />
        <View className="flex-row flex-wrap gap-2">
          {caseButton('Open case on this user', 'user', id)}
          {marketId && caseButton('Open case on their Market', 'market', marketId)}
        </View>
      </Panel>
      {history.length > 0 && (
        <Panel title="Decisions against them">
          <DecisionList decisions={history} />
        </Panel>
      )}
      {cases.length > 0 && (
        <Section title="Cases about them">
          {cases.map((row) => (
            <CaseLine key={row.id} row={row} now={now} />
          ))}
        </Section>
      )}
      {openReports.length > 0 && (
        <RowGroup title="Open reports that they sent">
          {openReports.map((report) => (
            <Row
              key={report.id}
              label={report.title}
              detail={REPORT_REASON_LABELS[report.reason]}
              href={caseHref(report.caseId)}
            />
          ))}
          <Row
            destructive
            icon="close-circle-outline"
            label="Dismiss as bad faith"
            onPress={() => setDismissing(true)}
          />
        </RowGroup>
      )}
      <StaffListings listings={person.listings} />
      {dismissing && <DismissReportsSheet person={person} onClose={() => setDismissing(false)} />}
    </>
  );
}

export function PersonPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(api.getPersonFile, { params: { id } }, { staleTime: 0 });
  return (
    <Screen title={query.data?.displayName ?? 'Person'} back="/staff" onRefresh={query.refetch}>
      <QueryView query={query}>{(person) => <PersonDetails person={person} />}</QueryView>
    </Screen>
  );
}
