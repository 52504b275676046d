import type { SqlExecutor } from '../database';
import { readDeviceState, writeDeviceState } from '../deviceState';

const CURSOR_KEY = 'syncCursor';
const LAST_SYNCED_AT_KEY = 'lastSyncedAt';
const USER_ID_KEY = 'syncUserId';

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

/** Returns the id of the server account that the cursor and the `dirty` flags refer to. */
export function readSyncUserId(executor: SqlExecutor): Promise<string | null> {
  return readDeviceState(executor, USER_ID_KEY);
}

export function writeSyncUserId(executor: SqlExecutor, userId: string): Promise<void> {
  return writeDeviceState(executor, USER_ID_KEY, userId);
}
