import type { CaseFile, Evidence } from '@market/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StatusTag } from '@/features/listings';
import { ChipGroup, Tag, Text } from '@/ui';
import { useWide } from '../console/use-wide';
import { useKeys } from '../keys/use-keys';
import { showMoment } from '../wording';
import { CasePhotos } from './CasePhotos';
import { changedBetween, fieldsOf } from './evidence-fields';
import { Panel, Quote } from './Panel';
import { Transcript } from './Transcript';

type Frozen = CaseFile['evidence'][number];

function Field({ label, changed, children }: { label: string; changed: boolean; children: ReactNode }) {
  return (
    <View className={`gap-1 ${changed ? '-mx-2 rounded-md bg-warning-tint px-2 py-1.5' : ''}`}>
      <Text variant="caption" tone={changed ? 'warning' : 'second'}>
        {changed ? `${label} (changed)` : label}
      </Text>
      {children}
    </View>
  );
}

function Fields({ content, changed = [] }: { content: Evidence; changed?: string[] }) {
  return Object.entries(fieldsOf(content)).map(([label, value], at) =>
    value || changed.includes(label) ? (
      <Field key={label} label={label} changed={changed.includes(label)}>
        <Text selectable variant={at === 0 ? 'heading' : 'callout'}>
          {value || 'None'}
        </Text>
      </Field>
    ) : null,
  );
}

/** What the decision is about: the reported version, unless a Market's new words are waiting. */
function firstShown({ evidence, reporterCount, screening, targetType }: CaseFile) {
  const wantsReport = reporterCount > 0 && !(screening && targetType === 'market');
  return evidence.find(({ reportId }) => Boolean(reportId) === wantsReport) ?? evidence[0];
}

const frozenAs = ({ reportId }: Frozen) => (reportId ? 'As reported' : 'As sent to review');

/** The frozen evidence beside the target as it stands now, with what differs marked. */
export function EvidenceView({ file }: { file: CaseFile }) {
  const wide = useWide();
  const [chosenId, setChosenId] = useState<string>();
  const [revealed, setRevealed] = useState(file.reports.length === 0);
  useKeys({ b: () => setRevealed(!revealed) });

  const { current, listingStatus } = file;
  const frozen = file.evidence.find(({ id }) => id === chosenId) ?? firstShown(file);
  if (!frozen) return <Panel title="No evidence" note="It was erased when the account was deleted." />;
  const { content } = frozen;
  const changed = current ? changedBetween(content, current) : [];
  const status = listingStatus && <StatusTag status={listingStatus} />;
  const half = wide ? 'flex-1' : '';

  const photosOf = ({ photos }: Evidence) => (
    <CasePhotos file={file} photos={photos} onReveal={revealed ? undefined : () => setRevealed(true)} />
  );
  const lastSeq = content.kind === 'thread' ? (content.messages.at(-1)?.seq ?? 0) : 0;
  const since = current?.kind === 'thread' ? current.messages.filter(({ seq }) => seq > lastSeq) : [];
  const unchanged = current && changed.length === 0 && since.length === 0;
  const abreast = wide && (unchanged || !current);
  const deleted = !current && content.kind === 'listing';

  return (
    <View className="gap-2">
      {file.evidence.length > 1 && (
        <ChipGroup
          label="Evidence"
          value={frozen.id}
          onChange={setChosenId}
          options={file.evidence.map((one) => ({
            value: one.id,
            label: `${frozenAs(one)}, ${showMoment(one.frozenAt)}`,
          }))}
        />
      )}
      <View className={`gap-4 ${wide ? 'flex-row' : ''}`}>
        <Panel
          title={frozenAs(frozen)}
          note={`${showMoment(frozen.frozenAt)}${unchanged ? ' · unchanged since' : ''}`}
          action={deleted ? <Tag tone="warning" label="Since deleted" /> : unchanged && status}
          className={half}
        >
          {content.kind !== 'thread' && (
            <View className={abreast ? 'flex-row gap-6' : 'gap-3'}>
              {content.photos.length > 0 && (
                <View className={abreast ? 'w-[45%]' : ''}>{photosOf(content)}</View>
              )}
              <View className={abreast ? 'flex-1 gap-3' : 'gap-3'}>
                <Fields content={content} />
              </View>
            </View>
          )}
          {content.kind === 'thread' && <Transcript key={frozen.id} {...content} />}
          {content.kind === 'user' &&
            content.requests.map(({ about, message, sentAt }) => (
              <Field
                key={sentAt + about}
                label={`Request for ${about} · ${showMoment(sentAt)}`}
                changed={false}
              >
                <Quote>{message || 'No message'}</Quote>
              </Field>
            ))}
        </Panel>
        {current && !unchanged && (
          <Panel
            title={{ listing: 'Now', user: 'Now', market: 'Public now', thread: 'Said since' }[current.kind]}
            note={changed.length > 0 ? `Differs in: ${changed.join(', ').toLowerCase()}` : undefined}
            action={status}
            className={half}
          >
            {photosOf(current)}
            <Fields content={current} changed={changed} />
            {current.kind === 'thread' && <Transcript owner={content.owner} messages={since} />}
          </Panel>
        )}
      </View>
    </View>
  );
}
