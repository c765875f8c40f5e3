import { RATE_LIMITS } from '@market/contract';
import { eq, sql } from 'drizzle-orm';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { onlyRow } from '../db/database';
import { defineResource } from '../resources';
import { sha256 } from '../secrets';
import { attemptCounts } from '../tables';
import type { Services, Work } from '../work';
import { tooMany } from './refusals';

export type Rate = keyof typeof RATE_LIMITS;

const scaled = ({ settings }: Services, limit: number) => Math.ceil(limit * settings.RATE_LIMIT_FACTOR);

const limiters = defineResource(
  (services) =>
    Object.fromEntries(
      Object.entries(RATE_LIMITS).map(([rate, limit]) => [
        rate,
        new RateLimiterMemory({ points: scaled(services, limit), duration: 60 }),
      ]),
    ) as Record<Rate, RateLimiterMemory>,
);

function slowDown(waitMs: number) {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  return tooMany(`Too many tries. Wait ${wait} and try again.`, seconds);
}

/** Counts in this process alone, so that a refusal costs no query. */
export async function limitRate(services: Services, rate: Rate, key: string) {
  const limiter = limiters.of(services)[rate];
  await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
    throw slowDown(msBeforeNext);
  });
}

/** Counts across all servers. Call it outside a transaction when a refused attempt must still count. */
export async function limitAttempts(
  work: Work,
  key: string,
  { limit, minutes }: { limit: number; minutes: number },
) {
  const resetsAt = new Date(work.now.getTime() + minutes * 60_000);
  const lapsed = sql`${attemptCounts.resetsAt} <= ${work.now}`;
  const attempts = await work.db
    .insert(attemptCounts)
    .values({ keyHash: sha256(key), count: 1, resetsAt })
    .onConflictDoUpdate({
      target: attemptCounts.keyHash,
      set: {
        count: sql`case when ${lapsed} then 1 else ${attemptCounts.count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${attemptCounts.resetsAt} end`,
      },
    })
    .returning()
    .then(onlyRow);
  if (attempts.count > scaled(work, limit)) throw slowDown(attempts.resetsAt.getTime() - work.now.getTime());
}

export const forgetAttempts = (work: Work, key: string) =>
  work.db.delete(attemptCounts).where(eq(attemptCounts.keyHash, sha256(key)));
