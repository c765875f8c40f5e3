import { Cron } from 'croner';
import { beginWork, transact, type Services, type Work } from './work';

/** Timed work. Several servers may run it at once, so claim rows with `FOR UPDATE SKIP LOCKED`. */
export interface Sweep {
  name: string;
  /** A cron pattern; a sixth field in front counts seconds. */
  schedule: string;
  run(work: Work): Promise<unknown>;
}

export const EVERY_MINUTE = '* * * * *';
export const HOURLY = '17 * * * *';
export const SWEEP_BATCH = 100;

/** Repeats a transaction, which returns how many rows it took, until it takes less than a full batch. */
export const inBatches = (step: (work: Work) => Promise<number>) => async (work: Work) => {
  while ((await transact(work, step)) >= SWEEP_BATCH);
};

/** Returns a function that stops them and waits for those under way. */
export function scheduleSweeps(services: Services, sweeps: Sweep[]) {
  const underWay = new Map<Sweep, Promise<unknown>>();
  const jobs = sweeps.map(
    (sweep) =>
      new Cron(sweep.schedule, { protect: true }, async () => {
        const run = sweep
          .run(beginWork(services))
          .catch((err: unknown) => services.log.error({ err, sweep: sweep.name }, 'A sweep failed'));
        underWay.set(sweep, run);
        await run;
      }),
  );
  return async () => {
    jobs.forEach((job) => job.stop());
    await Promise.all(underWay.values());
  };
}
