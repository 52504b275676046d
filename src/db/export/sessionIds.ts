import type { SqlExecutor } from '../database';

/** Oldest first. */
export async function listAllSessionIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ id: string }>(
    'SELECT id FROM sessions ORDER BY started_at, id',
  );
  return rows.map(({ id }) => id);
}
