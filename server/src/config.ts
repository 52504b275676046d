import { z } from 'zod';

import { formatIssues } from './http/validation.js';

const requiredSchema = z.string('is required');
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

export const portSchema = requiredSchema.transform(Number).pipe(z.int().min(0).max(65_535));

export const databaseConfigSchema = z.object({ DATABASE_URL: requiredSchema });

export const serverConfigSchema = databaseConfigSchema.extend({
  PORT: portSchema,
  SMTP_URL: requiredSchema.pipe(z.url({ protocol: /^smtps?$/ })),
  MAIL_FROM: requiredSchema,
  PHOTO_DIRECTORY: requiredSchema,
  WEATHER_API_URL: requiredSchema.pipe(z.url({ protocol: /^https?$/ })),
  WEATHER_API_KEY: z.string().optional(),
  TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
  CORS_ORIGINS: listSchema.default([]),
});

/** Validates `environment`, in which an empty variable counts as missing. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid environment variables. ${formatIssues(result.error)}`);
  }
  return result.data;
}
