import type { AlertResponse, TimerAlert } from '../../src/services/notifier';
import { createListeners } from './createListeners';
import { createFakePermission } from './fakePermission';

/** Records what the app schedules, as the system's notification centre would hold it. */
export function createFakeNotifier() {
  const alerts = new Map<string, TimerAlert>();
  const responses = createListeners<AlertResponse>();
  return {
    ...createFakePermission('granted'),
    configure: () => Promise.resolve(),
    schedule: async (alert: TimerAlert) => void alerts.set(alert.id, alert),
    cancel: async (alertId: string) => void alerts.delete(alertId),
    listAlerts: async () => [...alerts.values()],
    subscribeToResponses: responses.addListener,
    sendResponse: responses.notifyListeners,
  };
}
