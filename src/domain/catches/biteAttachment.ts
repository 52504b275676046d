import type { Bite } from '../records';
import { HOUR_MS } from '../time';

const MAX_BITE_AGE_MS = HOUR_MS;

/**
 * Returns whether a catch logged at `now` belongs to `bite`, the rod's latest.
 * `recentCastIds` holds the rod's current and previous cast.
 */
export function canAttachCatch(bite: Bite, recentCastIds: readonly string[], now: number): boolean {
  return (
    bite.outcome === null &&
    now - bite.at < MAX_BITE_AGE_MS &&
    bite.castId !== null &&
    recentCastIds.includes(bite.castId)
  );
}
