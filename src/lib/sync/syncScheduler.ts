import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { AccountContext } from '../account/accountContext';
import { subscribeToEvents, type AccountEventName } from '../account/accountEvents';
import { startEventTask, type StopTask } from '../account/startEventTask';
import { getBackoffMs, getRetryAfterMs } from './retryDelay';
import { runSync } from './runSync';
import { classifySyncError, isRetryableFailure } from './syncFailure';

export const WRITE_DEBOUNCE_MS = 2 * SECOND_MS;
export const POLL_INTERVAL_MS = MINUTE_MS;

const TRIGGER_EVENT_NAMES: AccountEventName[] = [
  'syncRequested',
  'foregrounded',
  'reconnected',
  'entitlementChanged',
];

interface RunTimer {
  restart: (delayMs: number) => void;
  cancel: () => void;
}

/** Syncs at once, after each trigger event, shortly after a write, and periodically. */
export function startSyncScheduler(context: AccountContext): StopTask {
  const debounceTimer = createRunTimer(context);
  const nextRunTimer = createRunTimer(context);
  const unsubscribe = subscribeToEvents(context.events, ['recordsWritten'], () => {
    debounceTimer.restart(WRITE_DEBOUNCE_MS);
  });
  const runAttempt = createSyncAttempt(context, nextRunTimer);
  const stopRuns = startEventTask(context, TRIGGER_EVENT_NAMES, (_, signal) => runAttempt(signal));

  return async () => {
    unsubscribe();
    await stopRuns();
    debounceTimer.cancel();
    nextRunTimer.cancel();
  };
}

/** Returns a function that runs one sync, publishes its outcome and schedules the next run. */
function createSyncAttempt(
  context: AccountContext,
  nextRunTimer: RunTimer,
): (signal: AbortSignal) => Promise<void> {
  const { services, syncStore } = context;
  let failureCount = 0;
  // On the monotonic clock, so that changing the device's time cannot postpone sync.
  let earliestRunAt = 0;

  function handleError(error: unknown): void {
    const failure = classifySyncError(error);
    if (failure === 'unexpected' || failure === 'updateRequired') services.reportError(error);
    syncStore.setState({ failure });

    earliestRunAt = performance.now() + getRetryAfterMs(error, services.getCurrentTime());
    failureCount += 1;
    if (isRetryableFailure(failure))
      nextRunTimer.restart(getBackoffMs(failureCount, Math.random()));
  }

  return async (signal) => {
    nextRunTimer.cancel();
    if (!services.deviceStatus.isOnline()) return;
    const remainingDelayMs = earliestRunAt - performance.now();
    if (remainingDelayMs > 0) {
      nextRunTimer.restart(remainingDelayMs);
      return;
    }

    syncStore.setState({ isRunning: true });
    try {
      await runSync(context, signal);
      failureCount = 0;
      nextRunTimer.restart(POLL_INTERVAL_MS);
    } catch (error) {
      if (!signal.aborted) handleError(error);
    } finally {
      syncStore.setState({ isRunning: false });
    }
  };
}

function createRunTimer({ events }: AccountContext): RunTimer {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return {
    restart(delayMs) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => {
        events.emit('syncRequested');
      }, delayMs);
    },
    cancel() {
      clearTimeout(timeoutId);
    },
  };
}
