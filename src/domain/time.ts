import moment from 'moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the device's UTC offset at the instant `at`, positive east of Greenwich. */
export function getUtcOffsetMinutes(at: number): number {
  // moment returns -0 for UTC, which JSON and SQLite do not preserve.
  return moment(at).utcOffset() + 0;
}
