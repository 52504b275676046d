import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqlExecutor } from '../../db/database';
import { readLastSyncedAt } from '../../db/sync/syncProgress';
import type { SyncFailure } from './syncFailure';

export interface SyncState {
  isRunning: boolean;
  /** Null until this device has completed its first sync. */
  lastSyncedAt: number | null;
  /** The cause of the last failed run. It stays set until records sync again. */
  failure: SyncFailure | null;
}

export type SyncStore = StoreApi<SyncState>;

export async function loadSyncStore(executor: SqlExecutor): Promise<SyncStore> {
  const lastSyncedAt = await readLastSyncedAt(executor);
  return createStore<SyncState>(() => ({ isRunning: false, lastSyncedAt, failure: null }));
}
