/** Android's permission for punctual alarms. Without it, a timer alert can be minutes late. */
export interface ExactAlarms {
  isAllowed: () => Promise<boolean>;
  /** Opens the system screen with the permission's switch. */
  openSettings: () => Promise<void>;
}

/** For a platform that has no exact-alarm permission. */
export const UNRESTRICTED_EXACT_ALARMS: ExactAlarms = {
  isAllowed: () => Promise.resolve(true),
  openSettings: () => Promise.resolve(),
};
