import type { CaseFile } from '@market/contract';
import { differenceInMinutes } from 'date-fns';
import { View } from 'react-native';
import { useAccount } from '@/auth';
import { countOf, showDay } from '@/lib';
import { Callout, Fact } from '@/ui';
import { useNow } from '../console/use-now';
import { KeyButton } from '../keys/KeyCap';
import { useKeys } from '../keys/use-keys';
import { Panel, Quote } from './Panel';
import type { useLease } from './use-review';

/** Who holds the case, with the way to take or renew its lease. */
export function LeaseLine({ file, renew, renewing }: { file: CaseFile } & ReturnType<typeof useLease>) {
  const { id: myId } = useAccount();
  const now = useNow();
  const { lease, recusal, status } = file;
  const minutes = lease ? differenceInMinutes(lease.until, now, { roundingMethod: 'round' }) : 0;
  const colleague = lease && lease.holder.id !== myId ? lease.holder.displayName : null;
  const mayTake = status === 'open' && !recusal && !(colleague && minutes > 0);
  useKeys({ l: mayTake && renew });

  if (status === 'closed') return null;
  if (recusal) return <Callout tone="neutral" icon="people" message={recusal} />;
  if (!mayTake)
    return (
      <Callout
        tone="neutral"
        icon="lock-closed"
        message={`${colleague} holds this case for ${countOf(minutes, 'more minute')}.`}
      />
    );
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Fact icon={minutes > 0 ? 'lock-closed-outline' : 'lock-open-outline'}>
        {minutes > 0 ? `Yours for ${countOf(minutes, 'more minute')}` : 'Nobody holds this case'}
      </Fact>
      <KeyButton
        small
        variant="plain"
        shortcut="l"
        label={minutes > 0 ? 'Renew' : 'Take it'}
        disabled={renewing}
        onPress={renew}
      />
    </View>
  );
}

/** Why the case is in the queue, apart from its reports. */
export function Grounds({ file: { screening, decisions } }: { file: CaseFile }) {
  const appealed = decisions.find(({ underAppeal }) => underAppeal);
  return (
    <>
      {appealed && (
        <Panel
          title={`Appeal against: ${appealed.summary}`}
          note={`${appealed.moderatorName} · ${showDay(appealed.createdAt)} · ${appealed.reason}`}
        >
          <Quote>{appealed.appealText ?? ''}</Quote>
        </Panel>
      )}
      {screening && (
        <Callout icon="shield-checkmark" title="Why screening held it" message={screening.flag} />
      )}
    </>
  );
}
