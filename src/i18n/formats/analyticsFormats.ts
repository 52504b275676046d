import type { HourWindow } from '../../domain/analytics/bestHours';
import { isCalendarRange } from '../../domain/analytics/period';
import { getDayStart, type DateRange } from '../../domain/dateRange';
import type { RodSetup } from '../../domain/records';
import { isSmallSample } from '../../domain/setupRanking';
import { HOUR_MS } from '../../domain/time';
import type { Formatter } from '../formatter';
import { formatDateRange } from './formatDateRange';
import { joinParts } from './joinParts';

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

/** "0.15". A third decimal keeps a slow water's rate from reading as zero. */
export function formatRate(rate: number, { formatNumber }: Formatter): string {
  return formatNumber(rate, rate < 0.01 ? 3 : 2, 2);
}

/** "21 fish in 140 rod-hours", where `tally` is "21 fish". */
export function formatSample(
  tally: string,
  rodHours: number,
  { t, formatNumber }: Formatter,
): string {
  const roundedRodHours = roundRodHours(rodHours);
  const evidence = t('analytics.sample', {
    tally,
    count: roundedRodHours,
    rodHours: formatNumber(roundedRodHours, 1),
  });
  return isSmallSample(rodHours) ? t('setup.suggestion.smallSample', { evidence }) : evidence;
}

/** Keeps one decimal below 10. */
export function roundRodHours(rodHours: number): number {
  return rodHours < 10 ? Math.round(rodHours * 10) / 10 : Math.round(rodHours);
}

/** "Solid bag · Wafter · Micro pellet", or '' if none of them was noted. */
export function formatTackle({
  rig,
  hookBait,
  stickMix,
}: Pick<RodSetup, 'rig' | 'hookBait' | 'stickMix'>): string {
  return joinParts(rig, hookBait, stickMix);
}
