import { listPendingCatches } from '../../db/weather/pendingWeather';
import { SECOND_MS } from '../../domain/time';
import type { AccountContext } from '../account/accountContext';
import { subscribeToEvents, type AccountEventName } from '../account/accountEvents';
import { startEventTask, type StopTask } from '../account/startEventTask';
import { downloadCatchWeather } from './downloadCatchWeather';

/** Short enough that a request that times out is retried twice within a minute. */
const WEATHER_RETRY_DELAY_MS = 15 * SECOND_MS;
export const WEATHER_BATCH_SIZE = 4;

const TRIGGER_EVENT_NAMES: AccountEventName[] = [
  'recordsWritten',
  'weatherRequested',
  'foregrounded',
  'reconnected',
];

interface PullTracker {
  isPullComplete: () => boolean;
  stop: () => void;
}

/**
 * Fetches the weather of pending catches, one batch a run. Saving a snapshot emits
 * `recordsWritten`, which starts the next batch, so runs stop only when a whole batch fails.
 */
export function startWeatherScheduler(context: AccountContext): StopTask {
  const requestRun = (): void => context.events.emit('weatherRequested');
  const pullTracker = startPullTracker(context, requestRun);
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const stopRuns = startEventTask(context, TRIGGER_EVENT_NAMES, async (_, signal) => {
    clearTimeout(retryTimeoutId);
    if (!canRequestWeather(context)) return;
    const pendingCatches = await listPendingCatches(context.database, {
      // The snapshot of a pulled catch can be on a later page.
      shouldIncludeSynced: pullTracker.isPullComplete(),
      limit: WEATHER_BATCH_SIZE,
    });
    const results = await Promise.all(
      pendingCatches.map((pendingCatch) => downloadCatchWeather(context, pendingCatch, signal)),
    );
    if (results.includes(false)) retryTimeoutId = setTimeout(requestRun, WEATHER_RETRY_DELAY_MS);
  });

  return async () => {
    pullTracker.stop();
    await stopRuns();
    clearTimeout(retryTimeoutId);
  };
}

function canRequestWeather({ services, syncStore }: AccountContext): boolean {
  return services.deviceStatus.isOnline() && syncStore.getState().failure !== 'signInRequired';
}

/** A pull counts as incomplete from launch, and from each pulled page, until a sync succeeds. */
function startPullTracker(
  { events, syncStore }: AccountContext,
  onPullComplete: () => void,
): PullTracker {
  let isPullComplete = false;
  const unsubscribeFromPulls = subscribeToEvents(events, ['recordsPulled'], () => {
    isPullComplete = false;
  });
  const unsubscribeFromSync = syncStore.subscribe((state, previousState) => {
    if (state.lastSyncedAt === previousState.lastSyncedAt) return;
    isPullComplete = true;
    onPullComplete();
  });

  return {
    isPullComplete: () => isPullComplete,
    stop() {
      unsubscribeFromPulls();
      unsubscribeFromSync();
    },
  };
}
