import type { Notifier, TimerAlert } from '../../services/notifier';
import type { AccountContext } from '../account/accountContext';
import { startEventTask, type StopTask } from '../account/startEventTask';
import { loadFormatter } from '../settings/loadFormatter';
import { listTimerAlerts } from './timerAlerts';

/** Keeps the system's notifications equal to the timers in the database. */
export function startAlertScheduling(context: AccountContext): StopTask {
  return startEventTask(
    context,
    ['recordsWritten', 'recordsPulled', 'foregrounded', 'permissionChanged'],
    reconcileAlerts,
  );
}

export function cancelAllAlerts({ services }: AccountContext): Promise<void> {
  return cancelObsoleteAlerts(services.notifier, []);
}

export async function reconcileAlerts(context: AccountContext): Promise<void> {
  const { notifier, getCurrentTime } = context.services;
  const { t } = await loadFormatter(context);
  const alerts = await listTimerAlerts(context);

  await notifier.configure({
    channelName: t('alerts.channelName'),
    recastAction: t('alerts.recast'),
  });
  await cancelObsoleteAlerts(notifier, alerts);
  if ((await notifier.getPermission()) !== 'granted') return;

  // Unchanged alerts are scheduled again, which makes them exact once Android allows that.
  for (const alert of alerts) {
    if (alert.firesAt > getCurrentTime()) await notifier.schedule(alert);
  }
}

async function cancelObsoleteAlerts(
  notifier: Notifier,
  currentAlerts: readonly TimerAlert[],
): Promise<void> {
  for (const { id, firesAt } of await notifier.listAlerts()) {
    const isCurrent = currentAlerts.some((alert) => alert.id === id && alert.firesAt === firesAt);
    if (!isCurrent) await notifier.cancel(id);
  }
}
