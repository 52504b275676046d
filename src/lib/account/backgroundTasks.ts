import { cancelAllAlerts, startAlertScheduling } from '../alerts/alertScheduling';
import { startEntitlementRefresh } from '../billing/entitlementRefresh';
import { startCatchDraftCleanup } from '../catches/draftCleanup';
import { startPhotoFileCleanup } from '../photos/photoFileCleanup';
import { clearRodSnapshot, startSnapshotPublishing } from '../rodSnapshot/snapshotPublishing';
import { startSyncScheduler } from '../sync/syncScheduler';
import { startWeatherScheduler } from '../weather/weatherScheduler';
import type { AccountContext } from './accountContext';
import type { StopTask } from './startEventTask';

/**
 * Starts the work that runs while the account is open. Stopping it leaves alerts and widgets as
 * they are, because Android unmounts the app while a session is still running.
 */
export function startBackgroundTasks(context: AccountContext): () => Promise<void> {
  const { events, services } = context;
  const stopFunctions: StopTask[] = [
    services.deviceStatus.subscribeToForeground(() => {
      events.emit('foregrounded');
    }),
    services.deviceStatus.subscribeToConnectivity((isOnline) => {
      if (isOnline) events.emit('reconnected');
    }),
    startEntitlementRefresh(context),
    startAlertScheduling(context),
    startSyncScheduler(context),
    startWeatherScheduler(context),
    startPhotoFileCleanup(context),
    startCatchDraftCleanup(context),
    startSnapshotPublishing(context),
  ];

  return async () => {
    for (const stopTask of stopFunctions) await stopTask();
  };
}

/** Removes what the tasks published outside the app. */
export async function clearPublishedState(context: AccountContext): Promise<void> {
  await cancelAllAlerts(context).catch(context.services.reportError);
  await clearRodSnapshot(context).catch(context.services.reportError);
}
