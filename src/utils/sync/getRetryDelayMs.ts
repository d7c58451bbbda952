import type { CloudFailure } from '../../types/sync';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const QUOTA_RETRY_DELAY_MS = 15 * 60_000;

/** `failureCount` is the number of consecutive failures, from 1. */
export function getRetryDelayMs(failureCount: number, failure?: CloudFailure): number {
  const backoffMs =
    failure?.code === 'quotaExceeded'
      ? QUOTA_RETRY_DELAY_MS
      : Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs, failure?.retryAfterMs ?? 0);
}
