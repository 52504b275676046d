import type { PermissionService } from './permissions';

/** An alert's id is this prefix and its rod's id, also in the iOS watch module. */
export const TIMER_ALERT_ID_PREFIX = 'rod-timer-';

export interface TimerAlert {
  id: string;
  rodId: string;
  firesAt: number;
  title: string;
  body: string;
}

export interface AlertLabels {
  channelName: string;
  recastAction: string;
}

export interface AlertResponse {
  /** Equal for each delivery of one response: the system can deliver it twice. */
  responseId: string;
  rodId: string;
  action: 'open' | 'recast';
}

export interface Notifier extends PermissionService {
  /** Registers the channel and the Recast action. Call it before `schedule`. */
  configure: (labels: AlertLabels) => Promise<void>;
  /** Replaces any scheduled or displayed alert with the same id. */
  schedule: (alert: TimerAlert) => Promise<void>;
  /** Removes the alert, whether scheduled or displayed. */
  cancel: (alertId: string) => Promise<void>;
  /** Returns the scheduled and displayed alerts. `firesAt` is null if native code scheduled one. */
  listAlerts: () => Promise<{ id: string; firesAt: number | null }[]>;
  /** Also delivers the response that launched the app. Returns a function that unsubscribes. */
  subscribeToResponses: (listener: (response: AlertResponse) => void) => () => void;
}
