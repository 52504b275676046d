import type { SqlExecutor } from './database';
import { readDeviceState, writeDeviceState } from './deviceState';

const CURSOR_KEY = 'syncCursor';
const LAST_SYNCED_AT_KEY = 'lastSyncedAt';

export const INITIAL_CURSOR = '0';

export async function readSyncCursor(executor: SqlExecutor): Promise<string> {
  return (await readDeviceState<string>(executor, CURSOR_KEY)) ?? INITIAL_CURSOR;
}

export function writeSyncCursor(executor: SqlExecutor, cursor: string): Promise<void> {
  return writeDeviceState(executor, CURSOR_KEY, cursor);
}

export function readLastSyncedAt(executor: SqlExecutor): Promise<number | null> {
  return readDeviceState(executor, LAST_SYNCED_AT_KEY);
}

export function writeLastSyncedAt(executor: SqlExecutor, lastSyncedAt: number): Promise<void> {
  return writeDeviceState(executor, LAST_SYNCED_AT_KEY, lastSyncedAt);
}
