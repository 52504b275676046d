import type { RodTimer } from '../domain/records';
import { getTimerStatus, type TimerStatus } from '../domain/timer';
import { useClockValue } from './useClockValue';

/** Re-renders when the timer expires, and not on the ticks before. */
export function useTimerStatus(timer: RodTimer): TimerStatus {
  return useClockValue((now) => getTimerStatus(timer, now));
}
