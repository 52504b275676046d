import type { Dependencies } from '../dependencies.js';
import { describeLocalDay, getLocalTime } from './localDay.js';
import type { ForecastResponse, WeatherResponse } from './schemas.js';
import { getReadings, loadSeries, NULL_READINGS } from './series.js';
import { DAY_MS, listHourTimes } from './time.js';
import type { Position } from './weatherProvider.js';

/** Open-Meteo serves 92 past days and 15 future days, and a series extends into the next day. */
const MAX_PAST_MS = 92 * DAY_MS;
const MAX_FUTURE_MS = 14 * DAY_MS;

export async function getWeather(
  dependencies: Dependencies,
  position: Position,
  time: number,
  now: number,
): Promise<WeatherResponse> {
  const isAvailable = time >= now - MAX_PAST_MS && time <= now + MAX_FUTURE_MS;
  const series = isAvailable
    ? await loadSeries(dependencies, { ...position, startTime: time, endTime: time }, now)
    : null;
  const localTime = getLocalTime(position, time);
  const { sunrise, sunset } = describeLocalDay(position, localTime);

  return {
    at: new Date(time).toISOString(),
    utcOffsetMinutes: Math.round(localTime.offset),
    ...(series ? getReadings(series, time) : NULL_READINGS),
    sunrise,
    sunset,
    credit: series?.credit ?? null,
  };
}

export async function getForecast(
  dependencies: Dependencies,
  position: Position,
  dayCount: number,
  now: number,
): Promise<ForecastResponse> {
  const localNow = getLocalTime(position, now);
  const startTime = localNow.startOf('day').toMillis();
  const endTime = localNow.plus({ days: dayCount }).startOf('day').toMillis();
  const series = await loadSeries(dependencies, { ...position, startTime, endTime }, now);
  const daysWithNeighbours = Array.from({ length: dayCount + 2 }, (_, index) =>
    describeLocalDay(position, localNow.plus({ days: index - 1 })),
  );

  return {
    timeZone: localNow.zoneName,
    hours: listHourTimes(startTime, endTime).map((time) => ({
      at: new Date(time).toISOString(),
      utcOffsetMinutes: localNow.zone.offset(time),
      ...getReadings(series, time),
    })),
    days: daysWithNeighbours.slice(1, -1),
    sunEventTimes: daysWithNeighbours
      .flatMap((day) => [day.sunrise, day.sunset])
      .filter((eventTime) => eventTime !== null)
      .sort(),
    credit: series.credit,
  };
}
