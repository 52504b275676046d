import moment from 'moment';
import { createDateRange, type DateRange } from '../dateRange';

export const PERIOD_UNITS = ['week', 'month', 'year', 'custom'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];
export type CalendarUnit = Exclude<PeriodUnit, 'custom'>;

export interface Period {
  unit: PeriodUnit;
  range: DateRange;
}

/** Returns the period that contains `day`. A week starts on Monday, as in all six locales. */
export function createPeriod(unit: CalendarUnit, day: string): Period {
  const momentUnit = unit === 'week' ? 'isoWeek' : unit;
  const range = createDateRange(moment(day).startOf(momentUnit), moment(day).endOf(momentUnit));
  return { unit, range };
}

/** Returns the adjacent period. A custom period moves by its own length. */
export function shiftPeriod({ unit, range }: Period, direction: -1 | 1): Period {
  const offsetDays =
    direction * (moment.utc(range.lastDay).diff(moment.utc(range.firstDay), 'days') + 1);
  const shiftedRange = createDateRange(
    moment(range.firstDay).add(offsetDays, 'days'),
    moment(range.lastDay).add(offsetDays, 'days'),
  );
  if (unit === 'custom') return { unit, range: shiftedRange };
  const adjacentDay = direction === 1 ? shiftedRange.firstDay : shiftedRange.lastDay;
  return createPeriod(unit, adjacentDay);
}

/** Whether `range` is exactly one `unit`. */
export function isCalendarRange(range: DateRange, unit: CalendarUnit): boolean {
  const { firstDay, lastDay } = createPeriod(unit, range.firstDay).range;
  return firstDay === range.firstDay && lastDay === range.lastDay;
}

/** Returns the `unit` at the end of `period`, but none after the one with `lastSessionDay`. */
export function changePeriodUnit(
  period: Period,
  unit: CalendarUnit,
  lastSessionDay: string,
): Period {
  const { lastDay } = period.range;
  return createPeriod(unit, lastDay < lastSessionDay ? lastDay : lastSessionDay);
}
