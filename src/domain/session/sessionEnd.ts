import { HOUR_MS } from '../time';

const MAX_INACTIVITY_MS = 12 * HOUR_MS;

/** After a long inactivity, the angler has probably left the water without pressing End. */
export function shouldAskForEndTime(lastActionAt: number, now: number): boolean {
  return now - lastActionAt > MAX_INACTIVITY_MS;
}
