import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { isDatabaseUnavailable } from '../database/pool.js';
import { ApiError, type ErrorResponse, STATUS_BY_ERROR_CODE } from './apiError.js';

/** The shape of the errors that Express and its body parser raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { code, message, retryAfterSeconds } = convertToApiError(error);
    const status = STATUS_BY_ERROR_CODE[code];
    if (status >= 500) {
      logger.error({ err: error }, message);
    }
    if (retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', retryAfterSeconds);
    }
    response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
  };
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError) {
    const code = clientError.status === 413 ? 'payload_too_large' : 'invalid_request';
    return new ApiError(code, clientError.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'The request failed unexpectedly');
}
