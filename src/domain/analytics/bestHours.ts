import { greatest, range, sum } from 'd3-array';
import { calculateRatePerRodHour, isSmallSample } from '../setup/setupRanking';
import type { BiteSample } from './report';

export const HOURS_PER_DAY = 24;
const WINDOW_HOUR_COUNT = 3;

/** `count` is the number of bites, and `rate` is bites per rod-hour. */
export type BiteMetric = 'count' | 'rate';

export interface HourWindow extends BiteSample {
  startHour: number;
  /** Exclusive. It is less than `startHour` if the window crosses midnight. */
  endHour: number;
  hourIndexes: number[];
}

export function calculateBiteMetric(
  { biteCount, rodHours }: BiteSample,
  metric: BiteMetric,
): number {
  return metric === 'count' ? biteCount : calculateRatePerRodHour(biteCount, rodHours);
}

/**
 * Returns the three consecutive hours that score highest in `metric`, or null if none has a bite.
 * A small sample cannot win by rate. A tie goes to the window with more bites in its middle hour.
 */
export function findBestHours(hours: readonly BiteSample[], metric: BiteMetric): HourWindow | null {
  const countMiddleBites = ({ startHour }: HourWindow): number =>
    hours[(startHour + 1) % HOURS_PER_DAY]?.biteCount ?? 0;
  const candidates = range(HOURS_PER_DAY)
    .map((startHour) => createWindow(hours, startHour))
    .filter(({ biteCount }) => biteCount > 0)
    .filter(({ rodHours }) => metric === 'count' || !isSmallSample(rodHours));
  const bestWindow = greatest(
    candidates,
    (first, second) =>
      calculateBiteMetric(first, metric) - calculateBiteMetric(second, metric) ||
      countMiddleBites(first) - countMiddleBites(second),
  );
  return bestWindow ?? null;
}

function createWindow(hours: readonly BiteSample[], startHour: number): HourWindow {
  const hourIndexes = range(WINDOW_HOUR_COUNT).map(
    (offset) => (startHour + offset) % HOURS_PER_DAY,
  );
  return {
    startHour,
    endHour: (startHour + WINDOW_HOUR_COUNT) % HOURS_PER_DAY,
    hourIndexes,
    biteCount: sum(hourIndexes, (hourIndex) => hours[hourIndex]?.biteCount),
    rodHours: sum(hourIndexes, (hourIndex) => hours[hourIndex]?.rodHours),
  };
}
