import type { SqlExecutor } from './database';

/** Reads a JSON value that never syncs. Each key is read and written by one module. */
export async function readDeviceState<Value>(
  executor: SqlExecutor,
  key: string,
): Promise<Value | null> {
  const row = await executor.getFirst<{ value: string }>(
    'SELECT value FROM device_state WHERE key = :key',
    { key },
  );
  return row && (JSON.parse(row.value) as Value);
}

export function writeDeviceState(
  executor: SqlExecutor,
  key: string,
  value: unknown,
): Promise<void> {
  return executor.runStatement(
    'INSERT OR REPLACE INTO device_state (key, value) VALUES (:key, :value)',
    { key, value: JSON.stringify(value) },
  );
}

export function deleteDeviceState(executor: SqlExecutor, key: string): Promise<void> {
  return executor.runStatement('DELETE FROM device_state WHERE key = :key', { key });
}
