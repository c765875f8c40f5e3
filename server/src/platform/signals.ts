import type { Listener, Work } from './work';

/**
 * Lets a feature tell those above it what happened, without importing them.
 * Listeners run in turn inside the raiser's transaction, so one that throws undoes the whole step.
 */
export function defineSignal<Payload, Answer = unknown>() {
  const signal = {
    on: (respond: (work: Work, payload: Payload) => Answer | Promise<Answer>): Listener => [signal, respond],

    async raise(work: Work, payload: Payload): Promise<Answer[]> {
      const answers: Answer[] = [];
      for (const [heard, respond] of work.listeners) {
        if (heard === signal) answers.push((await respond(work, payload as never)) as Answer);
      }
      return answers;
    },
  };
  return signal;
}
