import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'code_incorrect',
    'code_expired',
    'code_exhausted',
    'unauthorized',
    'not_found',
    'stale_cursor',
    'photo_deleted',
    'payload_too_large',
    'invalid_image',
    'rate_limited',
    'internal_error',
    'weather_unavailable',
    'database_unavailable',
    'mail_unavailable',
    'storage_unavailable',
    'weather_timeout',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_exhausted: 400,
  unauthorized: 401,
  not_found: 404,
  stale_cursor: 409,
  photo_deleted: 410,
  payload_too_large: 413,
  invalid_image: 415,
  rate_limited: 429,
  internal_error: 500,
  weather_unavailable: 502,
  database_unavailable: 503,
  mail_unavailable: 503,
  storage_unavailable: 503,
  weather_timeout: 504,
};

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error whose `code` and `message` are sent to the caller. Its `cause` is only logged. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
