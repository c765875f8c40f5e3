import type { Problem } from '@/api';

const BACKOFF_MS = { first: 1000, longest: 30_000 };
const TRIES_ON_A_DEVICE_FAULT = 3;

export const backoffMs = (failures: number) =>
  Math.min(BACKOFF_MS.first * 2 ** (failures - 1), BACKOFF_MS.longest);

/**
 * Whether the same request should be sent again. After a 401, that is once its owner has signed in.
 * A fault of the device's gets a few tries, since a closing page cuts its file reads short.
 */
export const worthRetrying = (problem: Problem, failures: number) =>
  problem.code === 'device'
    ? failures < TRIES_ON_A_DEVICE_FAULT
    : problem.retryable || problem.status === 401;
