import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FairQueue, QueueFull, TookTooLong } from './fair-queue';

const LIMITS = { waiting: 100, waitingPerOwner: 100, timeoutMs: 60_000 };
const never = () => new Promise(() => undefined);

test("every job runs, in its owner's order, and nobody's second runs before another's first", () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom('ann', 'bo', 'cy'), { maxLength: 30 }), async (owners) => {
      const queue = new FairQueue(LIMITS);
      const ran = [];
      await Promise.all(
        owners.map((owner, index) => queue.run(owner, async () => ran.push({ owner, index }))),
      );

      const everyone = [...new Set(owners)];
      expect(ran.slice(0, everyone.length).map(({ owner }) => owner)).toEqual(everyone);
      for (const name of everyone) {
        const asked = owners.flatMap((owner, index) => (owner === name ? index : []));
        expect(ran.filter(({ owner }) => owner === name).map(({ index }) => index)).toEqual(asked);
      }
    }),
  ));

test("one owner's full line leaves room for others, up to the whole queue's bound", async () => {
  const queue = new FairQueue({ ...LIMITS, waiting: 3, waitingPerOwner: 2 });
  const job = async () => 'done';
  const outcomes = await Promise.allSettled(
    ['ann', 'ann', 'ann', 'ann', 'bo', 'cy'].map((owner) => queue.run(owner, job)),
  );
  expect(outcomes.map(({ reason }) => reason instanceof QueueFull)).toEqual([
    false,
    false,
    false,
    true,
    false,
    true,
  ]);
  expect(await queue.run('ann', job)).toBe('done');
});

test('a job that hangs or fails does not stop the next', async () => {
  const queue = new FairQueue({ ...LIMITS, timeoutMs: 10 });
  const jobs = [never, () => Promise.reject(new Error('broken')), async () => 'done'];
  expect(await Promise.allSettled(jobs.map((job) => queue.run('ann', job)))).toMatchObject([
    { reason: expect.any(TookTooLong) },
    { reason: { message: 'broken' } },
    { value: 'done' },
  ]);
});
