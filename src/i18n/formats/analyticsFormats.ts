import type { HourWindow } from '../../domain/analytics/bestHours';
import { isCalendarRange } from '../../domain/analytics/period';
import { getDayStart, type DateRange } from '../../domain/dateRange';
import { HOUR_MS } from '../../domain/time';
import type { Formatter } from '../formatter';
import { formatDateRange } from './formatDateRange';

/** "2026", "October 2026", "5 Oct – 11 Oct 2026" */
export function formatPeriod(range: DateRange, formatter: Formatter): string {
  const startAt = getDayStart(range.firstDay);
  if (isCalendarRange(range, 'year')) return formatter.formatDate(startAt, 'year');
  if (isCalendarRange(range, 'month')) return formatter.formatDate(startAt, 'monthYear');
  return formatDateRange(range, formatter);
}

/** "05:00" */
export function formatHour(hour: number, { formatTime }: Formatter): string {
  return formatTime(hour * HOUR_MS, 0);
}

/** "Best from 05:00 to 08:00" */
export function formatBestHours({ startHour, endHour }: HourWindow, formatter: Formatter): string {
  return formatter.t('analytics.hours.best', {
    start: formatHour(startHour, formatter),
    end: formatHour(endHour, formatter),
  });
}

/** "0.15". A `rate` below 0.01 gets a third decimal, so that it is not shown as zero. */
export function formatRate(rate: number, { formatNumber }: Formatter): string {
  return formatNumber(rate, rate < 0.01 ? 3 : 2, 2);
}
