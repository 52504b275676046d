import type { Dependencies } from '../dependencies.js';
import { findCachedSeries, upsertCachedSeries } from './queries.js';
import type { Readings } from './schemas.js';
import { DAY_MS, floorTime, HOUR_MS } from './time.js';
import type { SeriesRequest, WeatherSeries } from './weatherProvider.js';

/** Positions are rounded to 0.05°, about 5 km, so the provider never learns an exact spot. */
const GRID_STEPS_PER_DEGREE = 20;
const FORECAST_TTL_MS = HOUR_MS / 2;
const HISTORY_TTL_MS = DAY_MS;

export const NULL_READINGS: Readings = {
  tempC: null,
  windKph: null,
  windDirDeg: null,
  cloudPct: null,
  precipMm: null,
  pressureHpa: null,
};

/** Returns a series that covers `request`. It is widened to whole UTC days to share the cache. */
export async function loadSeries(
  { pool, weatherProvider }: Dependencies,
  request: SeriesRequest,
  now: number,
): Promise<WeatherSeries> {
  const roundedRequest = {
    lat: roundToGrid(request.lat),
    lon: roundToGrid(request.lon),
    startTime: floorTime(request.startTime, DAY_MS),
    endTime: floorTime(request.endTime, DAY_MS) + DAY_MS,
  };
  const cachedSeries = await findCachedSeries(pool, roundedRequest);
  if (cachedSeries) {
    return cachedSeries;
  }

  const series = await weatherProvider.fetchSeries(roundedRequest);
  const ttlMs = roundedRequest.endTime < now ? HISTORY_TTL_MS : FORECAST_TTL_MS;
  await upsertCachedSeries(pool, roundedRequest, series, new Date(now + ttlMs));
  return series;
}

function roundToGrid(degrees: number): number {
  return Math.round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE;
}

/** Takes rain from the hour that contains `time`, and the other readings from the nearest hour. */
export function getReadings(series: WeatherSeries, time: number): Readings {
  const nearestReadings = getHourReadings(series, time + HOUR_MS / 2);
  return { ...nearestReadings, precipMm: getHourReadings(series, time).precipMm };
}

function getHourReadings(series: WeatherSeries, time: number): Readings {
  const hourTime = floorTime(time, HOUR_MS);
  return series.hours.find((hour) => hour.time === hourTime)?.readings ?? NULL_READINGS;
}
