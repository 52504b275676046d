import type { ApiClient } from './client';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type WireRecord = Schemas['SyncRecord'];
export type PullPage = Schemas['PullResponse'];
export type PushResult = Schemas['PushResult'];

/** The largest number of records that the server accepts in one push. */
export const MAX_PUSH_SIZE = 1000;

/** Long enough to transfer a full batch, about 400 KB, over a weak mobile connection. */
const SYNC_TIMEOUT_MS = 60_000;

/** Returns one result for each of `records`, in the same order. */
export async function pushRecords(
  api: ApiClient,
  records: WireRecord[],
  signal?: AbortSignal,
): Promise<PushResult[]> {
  const body: Schemas['PushRequest'] = { records };
  const response = await api.post<Schemas['PushResponse']>('/sync/push', body, {
    timeout: SYNC_TIMEOUT_MS,
    signal,
  });
  return response.data.results;
}

export async function pullRecords(
  api: ApiClient,
  cursor: string,
  signal?: AbortSignal,
): Promise<PullPage> {
  const response = await api.get<PullPage>('/sync/pull', {
    params: { since: cursor },
    timeout: SYNC_TIMEOUT_MS,
    signal,
  });
  return response.data;
}
