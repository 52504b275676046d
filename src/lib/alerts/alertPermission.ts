import type { AccountContext } from '../account/accountContext';

/** Shows the system prompt unless the angler has already answered it. */
export async function requestAlertPermission({ services, events }: AccountContext): Promise<void> {
  if ((await services.notifier.getPermission()) !== 'undetermined') return;
  await services.notifier.requestPermission();
  events.emit('permissionChanged');
}
