import type { CatchDraft } from '../../domain/catches/catchForm';
import type { SqlExecutor } from '../database';
import { deleteDeviceState, readDeviceState, writeDeviceState } from '../deviceState';

/** Followed by the target's id. Each target has its own draft, as two rods can have fish at once. */
const KEY_PREFIX = 'catchDraft:';

export function readCatchDraft(
  executor: SqlExecutor,
  targetId: string,
): Promise<CatchDraft | null> {
  return readDeviceState(executor, KEY_PREFIX + targetId);
}

export async function listCatchDrafts(executor: SqlExecutor): Promise<CatchDraft[]> {
  const rows = await executor.getAll<{ value: string }>(
    'SELECT value FROM device_state WHERE key GLOB :pattern ORDER BY key',
    { pattern: `${KEY_PREFIX}*` },
  );
  return rows.map(({ value }) => JSON.parse(value) as CatchDraft);
}

export function writeCatchDraft(executor: SqlExecutor, draft: CatchDraft): Promise<void> {
  return writeDeviceState(executor, KEY_PREFIX + draft.target.id, draft);
}

export function deleteCatchDraft(executor: SqlExecutor, targetId: string): Promise<void> {
  return deleteDeviceState(executor, KEY_PREFIX + targetId);
}
