import type { RodTimer } from '../../domain/records';
import { getTimerStatus, type TimerStatus } from '../../domain/session/timer';
import { useClockValue } from '../common/useClockValue';

/** Re-renders when the timer expires, and not on the ticks before. */
export function useTimerStatus(timer: RodTimer): TimerStatus {
  return useClockValue((now) => getTimerStatus(timer, now));
}
