import type { Endpoint } from '@market/contract';
import { onlineManager } from '@tanstack/react-query';
import { callApi, Problem } from '@/api';
import { currentAccount } from '@/auth';
import { watchRecords } from './device/records';
import { backoffMs } from './retry-rules';

export interface Job {
  id: string;
  /** Rejecting has it tried again after a backoff. */
  run: (earlierFailures: number) => Promise<unknown>;
}

export interface WorkerState {
  online: boolean;
  running: ReadonlySet<string>;
  /** Jobs that are waiting out a backoff. */
  resting: ReadonlySet<string>;
}

/** Runs the jobs that are due whenever a record, a job or the connection changes. Returns how to stop. */
export function startWorker(dueJobs: (state: WorkerState) => Job[]) {
  const running = new Set<string>();
  const failures = new Map<string, number>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let stopped = false;

  function rest(id: string) {
    const count = (failures.get(id) ?? 0) + 1;
    failures.set(id, count);
    timers.set(
      id,
      setTimeout(() => timers.delete(id) && pump(), backoffMs(count)),
    );
  }

  async function pump() {
    // Lets a change of several records finish first.
    await null;
    if (stopped) return;
    const state = { online: onlineManager.isOnline(), running, resting: new Set(timers.keys()) };
    for (const { id, run } of dueJobs(state)) {
      running.add(id);
      void run(failures.get(id) ?? 0)
        .then(() => failures.delete(id))
        .catch(() => stopped || rest(id))
        .finally(() => running.delete(id) && pump());
    }
  }

  function endRests() {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
    failures.clear();
    void pump();
  }

  const subscriptions = [watchRecords(pump), onlineManager.subscribe(endRests)];
  void pump();
  return () => {
    stopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    endRests();
  };
}

/** `callApi` for one account's work, which must never go out under the next account's session. */
export const callerFor =
  (accountId: string) =>
  async <E extends Endpoint>(...call: Parameters<typeof callApi<E>>) => {
    if (currentAccount()?.id !== accountId) {
      throw new Problem(401, { code: 'signed_out', message: 'Sign in again to send this.' });
    }
    return callApi<E>(...call);
  };
