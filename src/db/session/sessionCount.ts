import type { SqlExecutor } from '../database';

export async function countSessions(executor: SqlExecutor): Promise<number> {
  const row = await executor.getFirst<{ sessionCount: number }>(
    'SELECT COUNT(*) AS sessionCount FROM sessions',
  );
  return row?.sessionCount ?? 0;
}
