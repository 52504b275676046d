import type { AccountContext } from '../account/accountContext';

/** Shows the system prompt unless the angler has already answered it. */
export async function requestAlertPermission({ services, events }: AccountContext): Promise<void> {
  if ((await services.notifier.getPermission()) !== 'undetermined') return;
  await services.notifier.requestPermission();
  events.emit('permissionChanged');
}

/** Shows the system prompt while that is possible, and the system settings afterwards. */
export async function enableAlerts(context: AccountContext): Promise<void> {
  const { notifier, openSystemSettings } = context.services;
  if ((await notifier.getPermission()) === 'denied') openSystemSettings();
  else await requestAlertPermission(context);
}
