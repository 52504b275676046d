import mitt from 'mitt';
import type { AlertResponse, Notifier, TimerAlert } from '../../src/services/notifier';
import type { PermissionStatus } from '../../src/services/permissions';

/** Shows web notifications, for as long as the page is open. */
export function createBrowserNotifier(): Notifier {
  const scheduledAlerts = new Map<string, TimerAlert & { timeoutId: number }>();
  const events = mitt<{ response: AlertResponse }>();

  function showAlert({ id, rodId, title, body }: TimerAlert): void {
    new Notification(title, { body, tag: id }).addEventListener('click', () => {
      events.emit('response', { responseId: id, rodId, action: 'open' });
    });
  }

  return {
    getPermission: () => Promise.resolve(getPermissionStatus(Notification.permission)),
    requestPermission: async () => getPermissionStatus(await Notification.requestPermission()),
    configure: () => Promise.resolve(),
    schedule(alert) {
      clearTimeout(scheduledAlerts.get(alert.id)?.timeoutId);
      const timeoutId = window.setTimeout(showAlert, alert.firesAt - Date.now(), alert);
      scheduledAlerts.set(alert.id, { ...alert, timeoutId });
      return Promise.resolve();
    },
    cancel(alertId) {
      clearTimeout(scheduledAlerts.get(alertId)?.timeoutId);
      scheduledAlerts.delete(alertId);
      return Promise.resolve();
    },
    listAlerts: () => Promise.resolve([...scheduledAlerts.values()]),
    subscribeToResponses(listener) {
      events.on('response', listener);
      return () => {
        events.off('response', listener);
      };
    },
  };
}

function getPermissionStatus(permission: NotificationPermission): PermissionStatus {
  return permission === 'default' ? 'undetermined' : permission;
}
