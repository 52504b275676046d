import { startAlertScheduling } from '../alerts/alertScheduling';
import type { AccountContext } from './accountContext';
import type { StopTask } from './startEventTask';

/** Starts the work that runs for as long as the account is signed in. */
export function startBackgroundTasks(context: AccountContext): () => Promise<void> {
  const { events, services } = context;
  const stopFunctions: StopTask[] = [
    services.deviceStatus.subscribeToForeground(() => {
      events.emit('foregrounded');
    }),
    services.deviceStatus.subscribeToConnectivity((isOnline) => {
      if (isOnline) events.emit('reconnected');
    }),
    startAlertScheduling(context),
  ];

  return async () => {
    for (const stopTask of stopFunctions) await stopTask();
  };
}
