import type { Rod } from '../records';
import { pauseTimer, resetTimer, restartTimer, startTimer, stopTimer } from './timer';

export type TimerCommandType = 'start' | 'pause' | 'stop' | 'recast' | 'reelIn';

export interface TimerTransition {
  rod: Rod;
  /** What happens to the rod's open cast. 'replace' closes it and opens a new one. */
  castEffect: 'keep' | 'close' | 'replace';
}

/** Returns null when the command does not change the timer in its state at `now`. */
export function getTimerTransition(
  rod: Rod,
  commandType: TimerCommandType,
  now: number,
): TimerTransition | null {
  const transition = calculateTransition(rod, commandType, now);
  if (transition.rod === rod) return null;
  return { ...transition, rod: { ...transition.rod, timerChangedAt: now } };
}

function calculateTransition(
  rod: Rod,
  commandType: TimerCommandType,
  now: number,
): TimerTransition {
  switch (commandType) {
    case 'start':
      return {
        rod: startTimer(rod, now),
        castEffect: rod.timerState === 'paused' ? 'keep' : 'replace',
      };
    case 'pause':
      return { rod: pauseTimer(rod, now), castEffect: 'keep' };
    case 'stop':
      return { rod: stopTimer(rod), castEffect: 'close' };
    case 'recast':
      return { rod: restartTimer(rod, now), castEffect: 'replace' };
    case 'reelIn':
      return { rod: resetTimer(rod), castEffect: 'close' };
  }
}
