import { isAxiosError } from 'axios';
import type { components } from './schema.generated';

type ErrorResponse = components['schemas']['ErrorResponse'];

export type ApiErrorCode = components['schemas']['ErrorCode'];

/** Returns null if the API did not answer: no network, a timeout, or a proxy's error page. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return null;
  return error.response?.data?.error?.code ?? null;
}
