import { api, type CaseFile, type Verdict } from '@market/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { asProblem, callApi, invalidate, setCached, useApiMutation } from '@/api';
import { useAccount } from '@/auth';
import { useShift } from '../console/shift';
import { QUEUE_READS } from '../reads';
import { OUTCOME_WORDS } from '../wording';

/** Takes a free case's lease on opening it, and gives it back on leaving. */
export function useLease({ id, status, lease, recusal }: CaseFile) {
  const take = useApiMutation(api.leaseCase, {
    onSuccess: (held) =>
      setCached(api.getCase, { params: { id } }, (file) => file && { ...file, lease: held.lease }),
  });
  const takeIfFree = useEffectEvent(() => {
    // A refusal means that a colleague was quicker, which the case then shows.
    if (status === 'open' && !lease && !recusal) take.mutateAsync({ params: { id } }).catch(() => undefined);
  });
  useEffect(() => {
    takeIfFree();
    // If this is lost, the lease lapses by itself.
    return () => void callApi(api.releaseCase, { params: { id } }).catch(() => undefined);
  }, [id]);
  return { renew: () => take.mutate({ params: { id } }), renewing: take.isPending };
}

/**
 * Decides a case and moves on. The case on screen keeps itself current, but a decision names the version that the
 * moderator has acknowledged, so one made just as the case changed is refused, never applied unseen.
 */
export function useDeciding(file: CaseFile) {
  const { id: myId } = useAccount();
  const { advancing, ownStep } = useShift();
  const [acknowledged, setAcknowledged] = useState(file.version);
  const [refusal, setRefusal] = useState<string | null>(null);
  const seen = Math.min(file.version, Math.max(acknowledged, ownStep?.id === file.id ? ownStep.version : 0));
  const decision = useApiMutation(api.decideCase, { invalidates: QUEUE_READS });

  async function decide(verdict: Pick<Verdict, 'outcome'> & Partial<Verdict>) {
    try {
      const { id, version, decisionId, status } = await decision.mutateAsync({
        params: { id: file.id },
        body: { ...verdict, version: seen },
      });
      const summary = `${OUTCOME_WORDS[verdict.outcome].done}: ${file.title}`;
      useShift.setState({ lastDecision: { id: decisionId, summary }, ownStep: { id, version } });
      setRefusal(null);
      return { summary, stillOpen: status === 'open' };
    } catch (error) {
      const { status, message } = asProblem(error);
      if (status === 409) {
        setRefusal(message);
        void invalidate(api.getCase);
      }
      throw error;
    }
  }

  return {
    seen,
    decide,
    busy: decision.isPending || advancing,
    /** Why the last decision was refused, or that the case has changed. */
    news: refusal ?? (file.version > seen ? 'This case changed while you were reading it.' : null),
    acknowledge() {
      setAcknowledged(file.version);
      setRefusal(null);
    },
    mayDecide: file.status === 'open' && !file.recusal && (file.lease?.holder.id ?? myId) === myId,
  };
}
