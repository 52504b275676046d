import axios, {
  AxiosError,
  CanceledError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { ApiClient } from '../../src/api/client';
import type { ApiErrorCode } from '../../src/api/errors';

type Request = InternalAxiosRequestConfig;

export type RequestHandler = (request: Request) => Promise<AxiosResponse>;

/** Sends `request` to the server, as axios does by default. */
export const sendRequest: RequestHandler = (request) => axios.getAdapter('http')(request);

export function interceptRequests({ api }: { api: ApiClient }, handler: RequestHandler): void {
  api.defaults.adapter = handler;
}

/** Passes the next request for `url` to `handler`, and sends every other one. */
export function interceptNextRequest(
  context: { api: ApiClient },
  url: string,
  handler: RequestHandler,
): void {
  interceptRequests(context, (request) => {
    if (request.url !== url) return sendRequest(request);
    interceptRequests(context, sendRequest);
    return handler(request);
  });
}

export const dropRequest: RequestHandler = (request) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));

export const dropResponse: RequestHandler = async (request) => {
  await sendRequest(request);
  return dropRequest(request);
};

/** Settles only when the request is aborted. */
export const neverRespond: RequestHandler = ({ signal }) =>
  new Promise((_, reject) =>
    signal?.addEventListener?.('abort', () => reject(new CanceledError())),
  );

export function respondWithPage(records: object[]): RequestHandler {
  return respondWith({ records, cursor: 'epoch.1', hasMore: false });
}

export function respondWith(data: unknown): RequestHandler {
  return async (config) => ({ config, data, status: 200, statusText: '', headers: {} });
}

export function respondWithError(status: number, code: ApiErrorCode, headers = {}): RequestHandler {
  return (config) => {
    const response = { config, data: { error: { code } }, status, statusText: '', headers };
    return Promise.reject(new AxiosError(code, undefined, config, undefined, response));
  };
}
