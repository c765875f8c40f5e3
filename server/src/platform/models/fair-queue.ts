export class QueueFull extends Error {}
export class TookTooLong extends Error {}

export interface QueueLimits {
  waiting: number;
  waitingPerOwner: number;
  /** For one job, from its start. */
  timeoutMs: number;
}

/** Runs one job at a time, with owners taking turns, so that a long batch never holds up another's first job. */
export class FairQueue {
  /** In the order of their turns. */
  private readonly lines = new Map<string, (() => Promise<void>)[]>();
  private waiting = 0;
  private working = false;

  constructor(private readonly limits: QueueLimits) {}

  hasRoomFor(owner: string) {
    const own = this.lines.get(owner)?.length ?? 0;
    return this.waiting < this.limits.waiting && own < this.limits.waitingPerOwner;
  }

  run<Result>(owner: string, job: () => Promise<Result>): Promise<Result> {
    if (!this.hasRoomFor(owner)) return Promise.reject(new QueueFull());
    return new Promise((resolve, reject) => {
      const start = () => this.withinTime(job).then(resolve, reject);
      this.lines.set(owner, [...(this.lines.get(owner) ?? []), start]);
      this.waiting++;
      if (!this.working) void this.work();
    });
  }

  private async work() {
    this.working = true;
    // A Map's iterator also visits what is added on the way.
    for (const [owner, line] of this.lines) {
      this.waiting--;
      await line.shift()?.();
      const rest = this.lines.get(owner) ?? [];
      this.lines.delete(owner);
      if (rest.length > 0) this.lines.set(owner, rest);
    }
    this.working = false;
  }

  private withinTime<Result>(job: () => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      const timer = setTimeout(() => reject(new TookTooLong()), this.limits.timeoutMs);
      void Promise.resolve()
        .then(job)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }
}
