import { needsReason, type CaseFile, type Outcome, type Verdict } from '@market/contract';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { asProblem, invalidate, notifyProblem } from '@/api';
import { countOf, notify } from '@/lib';
import { Button, Callout, Screen } from '@/ui';
import { takeNext, useShift } from '../console/shift';
import { useNow } from '../console/use-now';
import { useWide } from '../console/use-wide';
import { KeyButton } from '../keys/KeyCap';
import { takeFocus, useKeys } from '../keys/use-keys';
import { CaseTags } from '../queue/CaseTags';
import { STAFF_READS } from '../reads';
import { OUTCOME_WORDS, showWait, subjectOf } from '../wording';
import { BatchSheet } from './BatchSheet';
import { Grounds, LeaseLine } from './CaseAlerts';
import { DecisionList } from './DecisionList';
import { EvidenceView } from './EvidenceView';
import { LogPanel, NotesPanel } from './NotesPanel';
import { Panel } from './Panel';
import { PermitsPanel } from './PermitsPanel';
import { LinksPanel, PersonPanel } from './PersonPanel';
import { useStockReasons } from './ReasonPicker';
import { ReportsPanel } from './ReportsPanel';
import { useDeciding, useLease } from './use-review';
import { VerdictSheet } from './VerdictSheet';

const SCROLLS_BY_KEYS = { tabIndex: 0 } as const;

export function CaseReview({ file }: { file: CaseFile }) {
  const wide = useWide();
  const now = useNow();
  const { decide, seen, busy, news, acknowledge, mayDecide } = useDeciding(file);
  const leasing = useLease(file);
  const [sheet, setSheet] = useState<Outcome | 'batch' | null>(null);
  const close = () => setSheet(null);
  const stock = useStockReasons().data?.items;

  async function decideAndGoOn(verdict: Pick<Verdict, 'outcome'> & Partial<Verdict>) {
    const { summary, stillOpen } = await decide(verdict);
    close();
    // A desktop's sidebar shows it, without covering the next case.
    if (!wide || stillOpen)
      notify(summary, { detail: stillOpen ? 'This case has more to decide.' : undefined });
    await (stillOpen ? invalidate(...STAFF_READS) : takeNext({ inPlace: true }));
  }

  function choose(outcome: Outcome) {
    if (busy) return;
    if (needsReason(outcome)) return setSheet(outcome);
    const reason = stock?.find((known) => known.outcome === outcome)?.text;
    decideAndGoOn({ outcome, reason }).catch(
      (error) => asProblem(error).status === 409 || notifyProblem(error),
    );
  }

  const outcomes = mayDecide ? file.outcomes : [];
  const batched = mayDecide && file.batch.length > 0;
  const skip = () => takeNext({ inPlace: true, skipping: file.status === 'open' ? file.id : undefined });
  useKeys({
    ...Object.fromEntries(outcomes.map((outcome) => [OUTCOME_WORDS[outcome].key, () => choose(outcome)])),
    n: skip,
    t: batched && (() => setSheet('batch')),
    enter: news !== null && acknowledge,
  });

  const outcomeButtons = outcomes.length > 0 && (
    <View className="flex-row flex-wrap gap-2">
      {outcomes.map((outcome) => (
        <KeyButton
          key={outcome}
          small={!wide}
          label={OUTCOME_WORDS[outcome].label}
          shortcut={OUTCOME_WORDS[outcome].key}
          variant={outcome === 'approve' ? 'primary' : 'secondary'}
          disabled={busy}
          className={wide ? 'grow basis-[45%]' : 'grow'}
          onPress={() => choose(outcome)}
        />
      ))}
    </View>
  );
  const batchButton = batched && (
    <KeyButton
      small
      variant="tinted"
      shortcut="t"
      label={`Decide with ${countOf(file.batch.length, 'other')} from this seller`}
      onPress={() => setSheet('batch')}
    />
  );
  const newsNote = news && (
    <Callout tone="danger" message={news}>
      <Button
        small
        variant="secondary"
        label="I’ve looked again"
        className="mt-1 self-start"
        onPress={acknowledge}
      />
    </Callout>
  );
  const matter = (
    <>
      <Grounds file={file} />
      <ReportsPanel reports={file.reports} />
      <EvidenceView file={file} />
    </>
  );
  const background = (
    <>
      <PermitsPanel file={file} />
      {file.decisions.length > 0 && (
        <Panel title="Decisions on this case">
          <DecisionList decisions={file.decisions} caseId={file.id} />
        </Panel>
      )}
      {file.people.map((person) => (
        <PersonPanel key={person.id} person={person} caseId={file.id} />
      ))}
      <LinksPanel links={file.links} />
      <NotesPanel file={file} />
      <LogPanel id={file.id} />
    </>
  );

  return (
    <>
      <Screen
        wide
        back="/staff"
        title={file.title}
        subtitle={`${subjectOf(file)}${file.status === 'open' ? ` · waiting ${showWait(file.openedAt, now)}` : ''}`}
        scroll={!wide}
        actions={
          <KeyButton
            small
            variant="plain"
            shortcut="n"
            label={mayDecide ? 'Skip' : 'Next case'}
            onPress={skip}
          />
        }
        footer={
          !wide &&
          (newsNote || outcomeButtons) && (
            <>
              {newsNote}
              {outcomeButtons}
            </>
          )
        }
      >
        {wide ? (
          <View className="flex-1 flex-row">
            <ScrollView
              {...SCROLLS_BY_KEYS}
              className="flex-1"
              contentContainerClassName="gap-4 px-4 pb-6 pt-1"
            >
              {/* Focused, so that the arrow keys scroll the evidence at once. */}
              <View ref={takeFocus} tabIndex={-1} className="web:outline-none">
                <CaseTags row={file} />
              </View>
              {matter}
            </ScrollView>
            <View className="w-[380px]">
              <ScrollView contentContainerClassName="gap-4 pb-6 pl-1 pr-4 pt-1">
                {newsNote}
                {file.status === 'open' && (
                  <Panel title="Decide">
                    {outcomeButtons}
                    {batchButton}
                    <LeaseLine file={file} {...leasing} />
                  </Panel>
                )}
                {background}
              </ScrollView>
            </View>
          </View>
        ) : (
          <>
            <View className="gap-1">
              <CaseTags row={file} />
              <LeaseLine file={file} {...leasing} />
            </View>
            {matter}
            {batchButton}
            {background}
          </>
        )}
      </Screen>
      {sheet === 'batch' ? (
        <BatchSheet
          file={file}
          version={seen}
          onClose={close}
          onDecided={() => {
            close();
            useShift.setState({ lastDecision: null });
            notify('Batch decided');
            void takeNext({ inPlace: true });
          }}
        />
      ) : (
        sheet && <VerdictSheet file={file} outcome={sheet} onDecide={decideAndGoOn} onClose={close} />
      )}
    </>
  );
}
