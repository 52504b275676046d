import { z } from 'zod';

import { ApiError } from '../http/apiError.js';
import { HOUR_MS } from './time.js';
import type { SeriesRequest, WeatherHour, WeatherProvider } from './weatherProvider.js';

const CREDIT = 'Weather data by Open-Meteo.com (CC BY 4.0)';
const DEFAULT_TIMEOUT_MS = 5_000;

const valuesSchema = z.array(z.number().nullable());
const variableFields = {
  temperature_2m: valuesSchema,
  wind_speed_10m: valuesSchema,
  wind_direction_10m: valuesSchema,
  cloud_cover: valuesSchema,
  precipitation: valuesSchema,
  pressure_msl: valuesSchema,
};
const responseSchema = z.object({
  hourly: z.object({ time: z.array(z.int()), ...variableFields }),
});

interface OpenMeteoOptions {
  baseUrl: string;
  apiKey?: string;
  timeoutMs?: number;
}

export function createOpenMeteoProvider({
  baseUrl,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: OpenMeteoOptions): WeatherProvider {
  const headers = apiKey === undefined ? undefined : { 'x-api-key': apiKey };
  return {
    async fetchSeries(request) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const response = await fetch(buildUrl(baseUrl, request), { headers, signal });
        return { hours: parseHours(await readBody(response)), credit: CREDIT };
      } catch (cause) {
        if (cause instanceof ApiError) {
          throw cause;
        }
        throw signal.aborted
          ? new ApiError('weather_timeout', `The weather service took over ${timeoutMs} ms`)
          : new ApiError('weather_unavailable', 'The weather service sent no valid response', {
              cause,
            });
      }
    },
  };
}

function buildUrl(baseUrl: string, { lat, lon, startTime, endTime }: SeriesRequest): string {
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    timeformat: 'unixtime',
    timezone: 'GMT',
    start_date: formatUtcDate(startTime),
    end_date: formatUtcDate(endTime + HOUR_MS),
    hourly: Object.keys(variableFields).join(','),
  });
  return `${baseUrl.replace(/\/$/, '')}/v1/forecast?${query.toString()}`;
}

function formatUtcDate(time: number): string {
  return new Date(time).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

async function readBody(response: Response): Promise<unknown> {
  if (response.ok) {
    return response.json();
  }
  const retryAfter = response.headers.get('retry-after') ?? '';
  throw new ApiError('weather_unavailable', `The weather service returned ${response.status}`, {
    cause: new Error(await response.text()),
    retryAfterSeconds: /^\d+$/.test(retryAfter) ? Number(retryAfter) : undefined,
  });
}

function parseHours(body: unknown): WeatherHour[] {
  const { hourly } = responseSchema.parse(body);
  return hourly.time.map((epochSeconds, index) => ({
    time: epochSeconds * 1000,
    readings: {
      tempC: hourly.temperature_2m[index] ?? null,
      windKph: hourly.wind_speed_10m[index] ?? null,
      windDirDeg: hourly.wind_direction_10m[index] ?? null,
      cloudPct: hourly.cloud_cover[index] ?? null,
      // Open-Meteo reports the total of the preceding hour.
      precipMm: hourly.precipitation[index + 1] ?? null,
      pressureHpa: hourly.pressure_msl[index] ?? null,
    },
  }));
}
