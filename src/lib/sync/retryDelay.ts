import { isAxiosError } from 'axios';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';

const INITIAL_BACKOFF_MS = 4 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
const MAX_RETRY_AFTER_MS = HOUR_MS;

/** Doubles with each failure. `jitter`, from 0 to 1, selects between half and all of the delay. */
export function getBackoffMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return (delayMs * (1 + jitter)) / 2;
}

/** Reads `Retry-After`, in seconds or as an HTTP date. Returns 0 if it is absent or invalid. */
export function getRetryAfterMs(error: unknown, now: number): number {
  const header: unknown = isAxiosError(error) ? error.response?.headers['retry-after'] : undefined;
  if (typeof header !== 'string') return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - now;
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}
