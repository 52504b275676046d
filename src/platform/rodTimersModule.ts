import { requireNativeModule } from 'expo';

/** Implemented in modules/rod-timers, for Android only. */
interface RodTimersModule {
  publishTimeline: (timelineJson: string) => Promise<void>;
  canScheduleExactAlarms: () => Promise<boolean>;
  openExactAlarmSettings: () => Promise<void>;
}

export function getRodTimersModule(): RodTimersModule {
  return requireNativeModule<RodTimersModule>('RodTimers');
}
