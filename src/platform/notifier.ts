import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { SECOND_MS } from '../domain/time';
import {
  TIMER_ALERT_ID_PREFIX,
  type AlertLabels,
  type AlertResponse,
  type Notifier,
  type TimerAlert,
} from '../services/notifier';
import type { PermissionStatus } from '../services/permissions';

// Android fixes a channel's sound and importance at creation. Changing either needs a new id.
const CHANNEL_ID = 'rod-timers-v1';
const CATEGORY_ID = 'rodTimer';
const RECAST_ACTION_ID = 'recast';
const SOUND_FILE_NAME = 'bite_alarm.wav';

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return {
    getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      getPermissionStatus(await Notifications.requestPermissionsAsync()),
    configure: configureAlerts,
    schedule: scheduleAlert,
    cancel: cancelAlert,
    listAlerts,
    subscribeToResponses,
  };
}

/** Ignores `status`, which Android 13 reports as denied before the first prompt. */
function getPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function configureAlerts({ channelName, recastAction }: AlertLabels): Promise<void> {
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    // A killed app receives an action only if the action opens the app.
    {
      identifier: RECAST_ACTION_ID,
      buttonTitle: recastAction,
      options: { opensAppToForeground: true },
    },
  ]);
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
    sound: SOUND_FILE_NAME,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
}

async function scheduleAlert({ id, rodId, firesAt, title, body }: TimerAlert): Promise<void> {
  await Notifications.dismissNotificationAsync(id);
  // iOS truncates a trigger date to whole seconds, and rejects one that has passed.
  const triggerSeconds = Math.ceil(Math.max(firesAt, Date.now() + SECOND_MS) / SECOND_MS);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { rodId, firesAt },
      sound: SOUND_FILE_NAME,
      categoryIdentifier: CATEGORY_ID,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerSeconds * SECOND_MS,
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelAlert(alertId: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(alertId);
  await Notifications.dismissNotificationAsync(alertId);
}

async function listAlerts(): ReturnType<Notifier['listAlerts']> {
  const scheduledRequests = await Notifications.getAllScheduledNotificationsAsync();
  const presentedNotifications = await Notifications.getPresentedNotificationsAsync();
  return (
    [...scheduledRequests, ...presentedNotifications.map(({ request }) => request)]
      // Android also lists the ongoing lock-screen notification.
      .filter(({ identifier }) => identifier.startsWith(TIMER_ALERT_ID_PREFIX))
      .map(({ identifier, content: { data } }) => ({
        id: identifier,
        firesAt: typeof data?.firesAt === 'number' ? data.firesAt : null,
      }))
  );
}

function subscribeToResponses(listener: (response: AlertResponse) => void): () => void {
  function handleResponse({
    notification,
    actionIdentifier,
  }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = notification.request;
    const rodId = content.data?.rodId;
    if (typeof rodId !== 'string') return;
    listener({
      responseId: `${identifier}-${notification.date}`,
      rodId,
      action: actionIdentifier === RECAST_ACTION_ID ? 'recast' : 'open',
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse !== null) handleResponse(launchResponse);
  return () => {
    subscription.remove();
  };
}
