import { greatest } from 'd3-array';
import { HOUR_MS } from '../time';
import { isBeforeSolarNoon, isSunUp } from '../weather/astronomy';
import {
  classifySky,
  getPressureTrend,
  hasReadings,
  type HourlyWeather,
  type PressureTrend,
  type Sky,
} from '../weather/weather';
import { calculateActivityScore, isDawnOrDusk, type Activity } from './activityScore';
import type { Forecast, SpotTime } from './forecast';

type DayPart = 'dawn' | 'day' | 'dusk' | 'night';

export interface ScoredHour extends HourlyWeather, SpotTime {
  /** Its offset differs from the hour's own when the clocks change. */
  end: SpotTime;
  /** Null for an hour with no readings, whose score would be only the base score. */
  activity: Activity | null;
  sky: Sky | null;
  dayPart: DayPart;
  pressureTrend: PressureTrend | null;
}

export function scoreHours(forecast: Forecast): ScoredHour[] {
  const { hours, position, sunEventTimes } = forecast;
  return hours.map((hour, hourIndex) => ({
    ...hour,
    end: {
      at: hour.at + HOUR_MS,
      utcOffsetMinutes: (hours[hourIndex + 1] ?? hour).utcOffsetMinutes,
    },
    activity: hasReadings(hour) ? calculateActivityScore(hour, sunEventTimes) : null,
    sky: classifySky(hour, isSunUp(hour.at, position)),
    dayPart: getDayPart(hour.at, forecast),
    pressureTrend: getPressureTrend(hours, hourIndex),
  }));
}

/** An hour with no readings ranks below every other. */
export function getHourScore(hour: ScoredHour): number {
  return hour.activity?.score ?? 0;
}

/** Returns the earliest of the hours with the highest score. */
export function findBestHour(hours: readonly ScoredHour[]): ScoredHour | undefined {
  return greatest(hours, getHourScore);
}

export function isGoodHour(hour: ScoredHour): boolean {
  return hour.activity?.label === 'Good';
}

export function containsTime(hour: ScoredHour, time: number): boolean {
  return hour.at <= time && time < hour.end.at;
}

/** Returns the hour that contains `now` and the hours after it. */
export function listRemainingHours(hours: readonly ScoredHour[], now: number): ScoredHour[] {
  return hours.filter((hour) => hour.end.at > now);
}

function getDayPart(at: number, { position, sunEventTimes }: Forecast): DayPart {
  if (isDawnOrDusk(at, sunEventTimes)) return isBeforeSolarNoon(at, position) ? 'dawn' : 'dusk';
  return isSunUp(at, position) ? 'day' : 'night';
}
