import moment from 'moment';
import { createDateRange, type DateRange } from '../dateRange';

export const HISTORY_PRESETS = [
  'allTime',
  'last7Days',
  'last30Days',
  'thisYear',
  'lastYear',
] as const;
type HistoryPreset = (typeof HISTORY_PRESETS)[number];

/** A preset follows the current date, while a custom range is fixed. */
export type HistoryPeriod = HistoryPreset | DateRange;

/** A null field matches every session. */
export interface HistoryFilter {
  spotId: string | null;
  range: DateRange | null;
}

export function getHistoryRange(period: HistoryPeriod, now: number): DateRange | null {
  switch (period) {
    case 'allTime':
      return null;
    case 'last7Days':
      return createRecentRange(7, now);
    case 'last30Days':
      return createRecentRange(30, now);
    case 'thisYear':
      return createYearRange(moment(now).year());
    case 'lastYear':
      return createYearRange(moment(now).year() - 1);
    default:
      return period;
  }
}

/** Returns the `dayCount` days that end with the day of `now`. */
export function createRecentRange(dayCount: number, now: number): DateRange {
  return createDateRange(moment(now).subtract(dayCount - 1, 'days'), now);
}

function createYearRange(year: number): DateRange {
  return { firstDay: `${year}-01-01`, lastDay: `${year}-12-31` };
}
