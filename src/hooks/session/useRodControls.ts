import type { Bite, Rod } from '../../domain/records';
import type { TimerCommandType } from '../../domain/session/timerCommands';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { applyRodCommand, type RodCommandResult } from '../../lib/session/applyRodCommand';
import type { TimerChange } from '../../lib/session/timerChanges';
import { useServices } from '../../services/ServicesContext';
import { useDoubleTapFilter } from '../common/useDoubleTapFilter';
import { useExpiringState } from '../common/useExpiringState';
import { useLogMutation } from '../log/useLogMutation';

export type CardCommandType = TimerCommandType | 'bite';

export interface RecentBite {
  rod: Rod;
  bite: Bite;
}

export interface RecentTimerChange {
  type: Exclude<TimerCommandType, 'pause'>;
  change: TimerChange;
}

interface RodControls {
  sendCommand: (rod: Rod, type: CardCommandType) => void;
  /** The last bite, for as long as it waits for its outcome. */
  recentBite: RecentBite | null;
  /** The last timer change, for as long as it can be undone. */
  recentTimerChange: RecentTimerChange | null;
  /** Keeps the bite of any other rod, whose outcome can still be unknown. */
  clearResults: (rod: Rod) => void;
}

const UNDO_TIMEOUT_MS = 8 * SECOND_MS;

/** Long enough to play a fish before the outcome is known. */
const BITE_OUTCOME_TIMEOUT_MS = 10 * MINUTE_MS;

export function useRodControls(): RodControls {
  const { playHaptic } = useServices();
  const commandMutation = useLogMutation(applyRodCommand);
  const isDoubleTap = useDoubleTapFilter();
  const [recentBite, setRecentBite] = useExpiringState<RecentBite>(BITE_OUTCOME_TIMEOUT_MS);
  const [recentTimerChange, setRecentTimerChange] =
    useExpiringState<RecentTimerChange>(UNDO_TIMEOUT_MS);

  function clearResults(rod: Rod): void {
    if (recentBite?.rod.id === rod.id) setRecentBite(null);
    setRecentTimerChange(null);
  }

  function showResult(rod: Rod, type: CardCommandType, result: RodCommandResult): void {
    setRecentTimerChange(null);
    playHaptic(type === 'bite' ? 'success' : 'selection');
    if (result.status === 'biteSaved') setRecentBite({ rod, bite: result.bite });
    if (result.status !== 'timerChanged' || type === 'bite' || type === 'pause') return;
    // Pause and resume undo each other.
    const isResume = type === 'start' && result.change.openedCastId === null;
    if (isResume) return;

    clearResults(rod);
    setRecentTimerChange({ type, change: result.change });
  }

  function sendCommand(rod: Rod, type: CardCommandType): void {
    // Start and Pause are one button, so a double tap on it would send both.
    const controlName = type === 'pause' ? 'start' : type;
    if (isDoubleTap(`${rod.id}/${controlName}`)) return;
    commandMutation.mutate(
      { type, rodId: rod.id },
      { onSuccess: (result) => showResult(rod, type, result) },
    );
  }

  return { sendCommand, recentBite, recentTimerChange, clearResults };
}
