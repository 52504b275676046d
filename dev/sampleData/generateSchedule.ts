import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { Session } from '../../src/domain/records';
import type { FishingStyle } from './fishingStyles';
import { getBritishOffsetMinutes } from './localTime';
import type { Random } from './random';

const SEASON_DAY_COUNT = 260;
/** Leaves room for an overnight session. A long log therefore spans many years. */
const MIN_INTERVAL_DAYS = 2;
/** The latest sessions are close together, so that a report on the last week has data. */
const RECENT_SESSION_COUNT = 3;
const RECENT_INTERVAL_DAYS = 2;

export type Schedule = Pick<Session, 'startedAt' | 'overnight' | 'utcOffsetMinutes'> & {
  endedAt: number;
};

/** Returns the UTC midnight of the day on which each session ends, oldest first. */
export function listEndDays(sessionCount: number, endDate: number): number[] {
  const lastDay = Math.floor(endDate / DAY_MS) * DAY_MS;
  const intervalDays = Math.max(MIN_INTERVAL_DAYS, SEASON_DAY_COUNT / sessionCount);

  return Array.from({ length: sessionCount }, (_, laterSessionCount) => {
    const recentIntervalCount = Math.min(laterSessionCount, RECENT_SESSION_COUNT);
    const earlierIntervalCount = laterSessionCount - recentIntervalCount;
    const dayCount =
      recentIntervalCount * RECENT_INTERVAL_DAYS + Math.floor(earlierIntervalCount * intervalDays);
    return lastDay - dayCount * DAY_MS;
  }).reverse();
}

export function generateSchedule(endDay: number, style: FishingStyle, random: Random): Schedule {
  const utcOffsetMinutes = getBritishOffsetMinutes(endDay);
  const localMidnight = endDay - utcOffsetMinutes * MINUTE_MS;
  const overnight = random.getBoolean(style.overnightProbability);
  const startHour = overnight ? random.getFloat(-10, -6) : random.getFloat(4.5, 7);
  const endHour = overnight ? random.getFloat(9, 13) : random.getFloat(12, 19);

  return {
    overnight,
    utcOffsetMinutes,
    startedAt: localMidnight + Math.round(startHour * HOUR_MS),
    endedAt: localMidnight + Math.round(endHour * HOUR_MS),
  };
}
