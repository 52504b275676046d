import type { components } from '../../src/api/schema.generated';
import { getActivityLabel } from '../../src/domain/forecast/activityScore';
import type { Forecast, ForecastDay } from '../../src/domain/forecast/forecast';
import type { ScoredHour } from '../../src/domain/forecast/scoredHours';
import type { Catch, WeatherSnapshot } from '../../src/domain/records';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import type { WeatherReadings } from '../../src/domain/weather/weather';
import { NOW } from '../builders';

/** The start of the day of `NOW`, in UTC. */
export const MIDNIGHT = NOW - (NOW % DAY_MS);

export const NULL_READINGS: WeatherReadings = {
  tempC: null,
  windKph: null,
  windDirDeg: null,
  cloudPct: null,
  precipMm: null,
  pressureHpa: null,
};

/** By default no factor applies, so the score is 50. */
export function buildReadings(overrides: Partial<WeatherReadings> = {}): WeatherReadings {
  return {
    tempC: 5,
    windKph: 3,
    windDirDeg: 230,
    cloudPct: 10,
    precipMm: 0,
    pressureHpa: 1009,
    ...overrides,
  };
}

/** Consecutive hours from `startAt`. `getOverrides` receives each hour's index. */
export function buildHours(
  hourCount: number,
  getOverrides: (hourIndex: number) => Partial<Forecast['hours'][number]> = () => ({}),
  startAt = MIDNIGHT,
): Forecast['hours'] {
  return Array.from({ length: hourCount }, (_, hourIndex) => ({
    ...buildReadings(),
    at: startAt + hourIndex * HOUR_MS,
    utcOffsetMinutes: 0,
    ...getOverrides(hourIndex),
  }));
}

export function buildForecastDay(overrides: Partial<ForecastDay> = {}): ForecastDay {
  return { date: '2026-10-10', sunrise: null, sunset: null, moonPhase: 0.5, ...overrides };
}

/** By default, the day of `NOW` at the position of `buildSpot`. */
export function buildForecast(overrides: Partial<Forecast> = {}): Forecast {
  return {
    position: { lat: 51.69, lon: -1.69 },
    fetchedAt: NOW,
    hours: buildHours(24),
    days: [buildForecastDay()],
    sunEventTimes: [],
    credit: 'Test weather',
    ...overrides,
  };
}

/** One hour for each of `scores`, from `MIDNIGHT`. */
export function buildScoredHours(scores: readonly number[]): ScoredHour[] {
  return buildHours(scores.length).map((hour, hourIndex) => ({
    ...hour,
    end: { at: hour.at + HOUR_MS, utcOffsetMinutes: 0 },
    activity: { score: scores[hourIndex], label: getActivityLabel(scores[hourIndex]), factors: [] },
    sky: null,
    dayPart: 'day',
    pressureTrend: null,
  }));
}

/** Seven days of breeze, which score 65, and 75 around sunrise at 06:00 and sunset at 18:00. */
export function buildForecastResponse({
  startAt = MIDNIGHT,
  utcOffsetMinutes = 0,
  hasSunEvents = true,
} = {}): components['schemas']['ForecastResponse'] {
  const formatInstant = (at: number) => new Date(at).toISOString();
  const hours = buildHours(7 * 24, () => ({ windKph: 12, utcOffsetMinutes }), startAt);
  const days = Array.from({ length: 7 }, (_, dayIndex) => {
    const dayStartAt = startAt + dayIndex * DAY_MS;
    return {
      date: formatInstant(dayStartAt + 12 * HOUR_MS).slice(0, 10),
      sunrise: hasSunEvents ? formatInstant(dayStartAt + 6 * HOUR_MS) : null,
      sunset: hasSunEvents ? formatInstant(dayStartAt + 18 * HOUR_MS) : null,
      moonPhase: 0.5,
    };
  });
  return {
    timeZone: 'UTC',
    hours: hours.map((hour) => ({ ...hour, at: formatInstant(hour.at) })),
    days,
    sunEventTimes: days.flatMap((day) => [day.sunrise, day.sunset]).filter((time) => time !== null),
    credit: 'Test weather',
  };
}

export function buildWeatherSnapshot(
  catchRecord: Catch,
  readings = buildReadings(),
): WeatherSnapshot {
  const { id: catchId, weatherSnapshotId: id, sessionId, at } = catchRecord;
  return { id, catchId, sessionId, at, ...readings, credit: 'Test weather' };
}
