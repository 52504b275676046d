import axios, { type AxiosInstance } from 'axios';

export type ApiClient = AxiosInstance;

const DEFAULT_TIMEOUT_MS = 15_000;

export function createApiClient(apiUrl: string): ApiClient {
  return axios.create({ baseURL: apiUrl, timeout: DEFAULT_TIMEOUT_MS });
}

export function setBearerToken(client: ApiClient, token: string): void {
  client.defaults.headers.common.Authorization = `Bearer ${token}`;
}
