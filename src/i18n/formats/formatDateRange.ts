import moment from 'moment';
import { getDayStart, type DateRange } from '../../domain/dateRange';
import type { TimeFormats } from './timeFormats';

/** "5 Sep 2026", "5 Sep – 4 Oct 2026", "20 Dec 2025 – 4 Jan 2026" */
export function formatDateRange(
  { firstDay, lastDay }: DateRange,
  { formatDate }: TimeFormats,
): string {
  const lastDayText = formatDate(getDayStart(lastDay), 'dayWithYear');
  if (firstDay === lastDay) return lastDayText;
  const firstDayPattern = moment(firstDay).isSame(lastDay, 'year') ? 'dayMonth' : 'dayWithYear';
  return `${formatDate(getDayStart(firstDay), firstDayPattern)} – ${lastDayText}`;
}
