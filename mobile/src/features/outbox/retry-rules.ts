import type { Problem } from '@/api';

const BACKOFF_MS = { first: 1000, longest: 30_000 };

export const backoffMs = (failures: number) =>
  Math.min(BACKOFF_MS.first * 2 ** (failures - 1), BACKOFF_MS.longest);

/** Whether the same request should be sent again. After a 401, that is once its owner has signed in. */
export const worthRetrying = (problem: Problem) => problem.retryable || problem.status === 401;
