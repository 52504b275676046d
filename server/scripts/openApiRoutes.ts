import type { ResponseConfig, RouteConfig, ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import {
  codeRequestSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from '../src/auth/schemas.js';
import { type ErrorCode, errorResponseSchema, STATUS_BY_ERROR_CODE } from '../src/http/apiError.js';
import {
  photoParamsSchema,
  uploadFieldsSchema,
  uploadResponseSchema,
} from '../src/photos/schemas.js';
import { syncRecordSchema } from '../src/sync/recordSchema.js';
import {
  MAX_BATCH_SIZE,
  pullQuerySchema,
  pullResponseSchema,
  pushResponseSchema,
} from '../src/sync/schemas.js';
import {
  forecastQuerySchema,
  forecastResponseSchema,
  weatherQuerySchema,
  weatherResponseSchema,
} from '../src/weather/schemas.js';

const SIGNED_IN_ERRORS: ErrorCode[] = ['invalid_request', 'unauthorized'];
const WEATHER_ERRORS: ErrorCode[] = [...SIGNED_IN_ERRORS, 'weather_unavailable', 'weather_timeout'];

const binarySchema = z.string().meta({ format: 'binary' });
const uploadRequestSchema = uploadFieldsSchema.extend({ photo: binarySchema });
const validPushRequestSchema = z
  .object({ records: z.array(syncRecordSchema).max(MAX_BATCH_SIZE) })
  .meta({ id: 'PushRequest' });

function describeJsonBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { 'application/json': { schema } } };
}

function describeJsonResponse(schema: z.ZodType, description = 'OK'): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

/** Groups `routeCodes` by HTTP status. Every route can also fail with `database_unavailable`. */
function describeErrors(routeCodes: ErrorCode[]): Record<number, ResponseConfig> {
  const codes: ErrorCode[] = [...routeCodes, 'database_unavailable'];
  const responses: Record<number, ResponseConfig> = {};
  for (const status of new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    const description = codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(', ');
    responses[status] = describeJsonResponse(errorResponseSchema, description);
  }
  return responses;
}

export const OPEN_API_ROUTES: RouteConfig[] = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can reach its database',
    security: [],
    responses: {
      200: describeJsonResponse(z.object({ status: z.literal('ok') })),
      ...describeErrors([]),
    },
  },
  {
    method: 'post',
    path: '/auth/code',
    operationId: 'requestCode',
    summary: 'Send a six-digit sign-in code by mail',
    security: [],
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: {
      204: { description: 'Sent' },
      ...describeErrors(['invalid_request', 'rate_limited', 'mail_unavailable']),
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for a token',
    security: [],
    request: { body: describeJsonBody(verifyRequestSchema) },
    responses: {
      200: describeJsonResponse(verifyResponseSchema),
      ...describeErrors(['invalid_request', 'code_incorrect', 'code_expired', 'code_exhausted']),
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the token',
    responses: { 204: { description: 'Revoked' }, ...describeErrors(['unauthorized']) },
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the user with all tokens, records and photos',
    responses: { 204: { description: 'Deleted' }, ...describeErrors(['unauthorized']) },
  },
  {
    method: 'post',
    path: '/sync/push',
    operationId: 'pushRecords',
    summary: 'Store changed records',
    request: { body: describeJsonBody(validPushRequestSchema) },
    responses: {
      200: describeJsonResponse(pushResponseSchema),
      ...describeErrors([...SIGNED_IN_ERRORS, 'payload_too_large']),
    },
  },
  {
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullRecords',
    summary: 'List one page of the records that changed after a cursor',
    request: { query: pullQuerySchema },
    responses: {
      200: describeJsonResponse(pullResponseSchema),
      ...describeErrors([...SIGNED_IN_ERRORS, 'stale_cursor']),
    },
  },
  {
    method: 'post',
    path: '/photos',
    operationId: 'uploadPhoto',
    summary: 'Store a JPEG, PNG or WebP image of up to 10 MiB and 50 megapixels',
    request: {
      body: { required: true, content: { 'multipart/form-data': { schema: uploadRequestSchema } } },
    },
    responses: {
      200: describeJsonResponse(uploadResponseSchema),
      ...describeErrors([
        ...SIGNED_IN_ERRORS,
        'photo_deleted',
        'payload_too_large',
        'invalid_image',
        'storage_unavailable',
      ]),
    },
  },
  {
    method: 'get',
    path: '/photos/{key}',
    operationId: 'downloadPhoto',
    summary: 'Download a photo of the signed-in user',
    request: { params: photoParamsSchema },
    responses: {
      200: { description: 'OK', content: { 'image/jpeg': { schema: binarySchema } } },
      ...describeErrors([...SIGNED_IN_ERRORS, 'not_found', 'storage_unavailable']),
    },
  },
  {
    method: 'get',
    path: '/weather',
    operationId: 'getWeather',
    summary: 'Get the weather at one position and time',
    request: { query: weatherQuerySchema },
    responses: {
      200: describeJsonResponse(weatherResponseSchema),
      ...describeErrors(WEATHER_ERRORS),
    },
  },
  {
    method: 'get',
    path: '/forecast',
    operationId: 'getForecast',
    summary: 'Get the hourly forecast for whole local days, starting today',
    request: { query: forecastQuerySchema },
    responses: {
      200: describeJsonResponse(forecastResponseSchema),
      ...describeErrors(WEATHER_ERRORS),
    },
  },
];
