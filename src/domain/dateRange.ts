import moment, { type MomentInput } from 'moment';
import { DAY_MS } from './time';

/** Calendar days as YYYY-MM-DD, in no time zone. Both days are included. */
export interface DateRange {
  firstDay: string;
  lastDay: string;
}

/**
 * Bounds for a record's local time, which is `at + utcOffsetMinutes * MINUTE_MS`.
 * `localStart` is inclusive and `localEnd` is exclusive.
 */
export interface LocalBounds {
  localStart: number;
  localEnd: number;
}

const DAY_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar day of `date` in the device's time zone. */
export function getCalendarDay(date: MomentInput): string {
  return moment(date).format(DAY_FORMAT);
}

/** Returns the calendar day of the instant `at` in a record's own local time. */
export function getLocalDay(at: number, utcOffsetMinutes: number): string {
  return moment(at).utcOffset(utcOffsetMinutes).format(DAY_FORMAT);
}

/** Returns the instant at which `day` starts in the device's time zone. */
export function getDayStart(day: string): number {
  return moment(day).valueOf();
}

export function createDateRange(firstDate: MomentInput, lastDate: MomentInput): DateRange {
  return { firstDay: getCalendarDay(firstDate), lastDay: getCalendarDay(lastDate) };
}

export function getLocalBounds({ firstDay, lastDay }: DateRange): LocalBounds {
  return {
    localStart: moment.utc(firstDay).valueOf(),
    localEnd: moment.utc(lastDay).valueOf() + DAY_MS,
  };
}

/** Sets one end of `range`. If `day` is beyond the other end, that end moves with it. */
export function setRangeDay(range: DateRange, end: keyof DateRange, day: string): DateRange {
  const changedRange = { ...range, [end]: day };
  return changedRange.firstDay <= changedRange.lastDay
    ? changedRange
    : { firstDay: day, lastDay: day };
}
