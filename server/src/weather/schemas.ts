import { z } from 'zod';

import { instantSchema } from '../sync/fieldSchemas.js';

const MAX_FORECAST_DAY_COUNT = 7;

/** Unlike `z.coerce.number()`, leaves an empty parameter invalid instead of reading it as 0. */
function convertToNumber(input: unknown): unknown {
  return typeof input === 'string' && input.trim() !== '' ? Number(input) : input;
}

const positionFields = {
  lat: z.preprocess(convertToNumber, z.number().min(-90).max(90)),
  lon: z.preprocess(convertToNumber, z.number().min(-180).max(180)),
};

export const weatherQuerySchema = z.object({ ...positionFields, at: instantSchema });

export const forecastQuerySchema = z.object({
  ...positionFields,
  days: z
    .preprocess(convertToNumber, z.int().min(1).max(MAX_FORECAST_DAY_COUNT))
    .default(MAX_FORECAST_DAY_COUNT),
});

const readingsSchema = z.object({
  tempC: z.number().nullable(),
  windKph: z.number().nullable(),
  windDirDeg: z.number().nullable().describe('The direction that the wind blows from.'),
  cloudPct: z.number().nullable(),
  precipMm: z.number().nullable().describe('The total for the clock hour that contains `at`.'),
  pressureHpa: z.number().nullable(),
});

const hourFields = {
  at: z.iso.datetime(),
  utcOffsetMinutes: z.int().describe('The offset at the position at `at`, positive east.'),
  ...readingsSchema.shape,
};

const sunEventSchema = z.iso.datetime().nullable().describe('Null in polar day and polar night.');
const sunFields = { sunrise: sunEventSchema, sunset: sunEventSchema };

export const weatherResponseSchema = z
  .object({ ...hourFields, ...sunFields, credit: z.string().nullable() })
  .meta({
    id: 'WeatherResponse',
    description: 'Every reading and the credit are null when `at` is outside the available range.',
  });

const forecastDaySchema = z
  .object({
    date: z.iso.date().describe('The local date.'),
    ...sunFields,
    moonPhase: z.number().describe('0 is new, 0.25 first quarter, 0.5 full, 0.75 last quarter.'),
  })
  .meta({ id: 'ForecastDay' });

export const forecastResponseSchema = z
  .object({
    timeZone: z.string().describe('The IANA time zone of the position.'),
    hours: z
      .array(z.object(hourFields).meta({ id: 'ForecastHour' }))
      .describe('Every hour of `days`, from local midnight today.'),
    days: z.array(forecastDaySchema),
    sunEventTimes: z
      .array(z.iso.datetime())
      .describe('Every sunrise and sunset of `days` and of the day before and after, ascending.'),
    credit: z.string().describe('The attribution to show with the data.'),
  })
  .meta({ id: 'ForecastResponse' });

export type Readings = z.infer<typeof readingsSchema>;
export type WeatherResponse = z.infer<typeof weatherResponseSchema>;
export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type ForecastResponse = z.infer<typeof forecastResponseSchema>;
