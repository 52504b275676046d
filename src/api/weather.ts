import { isAxiosError } from 'axios';
import { z } from 'zod';
import type { Forecast } from '../domain/forecast/forecast';
import type { Coordinates, WeatherSnapshot } from '../domain/records';
import type { WeatherReadings } from '../domain/weather/weather';
import type { ApiClient } from './client';
import type { components } from './schema.generated';

type Schemas = components['schemas'];
type CreditedReadings = WeatherReadings & Pick<WeatherSnapshot, 'credit'>;
type ForecastData = Omit<Forecast, 'position' | 'fetchedAt'>;

/** The server gives its weather provider 5 seconds. */
export const WEATHER_TIMEOUT_MS = 10_000;
const FORECAST_DAY_COUNT = 7;

const instantSchema = z.iso.datetime().transform((text) => Date.parse(text));
const readingSchema = z.number().nullable();
const readingsSchema = z.object({
  tempC: readingSchema,
  windKph: readingSchema,
  windDirDeg: readingSchema,
  cloudPct: readingSchema,
  precipMm: readingSchema,
  pressureHpa: readingSchema,
});

// Responses are stored, so they are validated: a Wi-Fi login page also answers with status 200.
const weatherSchema = readingsSchema.extend({
  credit: z.string().nullable(),
}) satisfies z.ZodType<CreditedReadings, Pick<Schemas['WeatherResponse'], keyof CreditedReadings>>;

const forecastSchema = z.object({
  hours: z.array(readingsSchema.extend({ at: instantSchema, utcOffsetMinutes: z.number() })),
  days: z.array(
    z.object({
      date: z.iso.date(),
      sunrise: instantSchema.nullable(),
      sunset: instantSchema.nullable(),
      moonPhase: z.number(),
    }),
  ),
  sunEventTimes: z.array(instantSchema),
  credit: z.string(),
}) satisfies z.ZodType<ForecastData, Pick<Schemas['ForecastResponse'], keyof ForecastData>>;

/** Every reading is null if the provider has no data for `at`. */
export async function fetchWeather(
  api: ApiClient,
  { lat, lon, at }: Coordinates & { at: number },
  signal?: AbortSignal,
): Promise<CreditedReadings> {
  const response = await api.get('/weather', {
    params: { lat, lon, at: new Date(at).toISOString() },
    timeout: WEATHER_TIMEOUT_MS,
    signal,
  });
  return weatherSchema.parse(response.data);
}

export async function fetchForecast(
  api: ApiClient,
  { lat, lon }: Coordinates,
  signal?: AbortSignal,
): Promise<ForecastData> {
  const response = await api.get('/forecast', {
    params: { lat, lon, days: FORECAST_DAY_COUNT },
    timeout: WEATHER_TIMEOUT_MS,
    signal,
  });
  return forecastSchema.parse(response.data);
}

/** Whether `error` means that a request of this module got no usable response. */
export function isWeatherRequestError(error: unknown): boolean {
  return isAxiosError(error) || error instanceof z.ZodError;
}
