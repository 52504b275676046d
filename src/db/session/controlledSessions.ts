import type { Session } from '../../domain/records';
import type { SqlExecutor } from '../database';
import { listRunningSessions } from '../tables/sessions';

/** Records that this device started the session or sent a rod command in it. */
export function markSessionControlled(executor: SqlExecutor, sessionId: string): Promise<void> {
  return executor.runStatement(
    'INSERT OR IGNORE INTO controlled_sessions (session_id) VALUES (:sessionId)',
    { sessionId },
  );
}

/** Returns the running sessions that this device sounds alerts for, newest first. */
export async function listControlledSessions(executor: SqlExecutor): Promise<Session[]> {
  const sessions = await listRunningSessions(executor);
  const rows = await executor.getAll<{ sessionId: string }>(
    `SELECT session_id AS sessionId
     FROM controlled_sessions
     WHERE session_id IN (SELECT value FROM json_each(:sessionIds))`,
    { sessionIds: JSON.stringify(sessions.map(({ id }) => id)) },
  );
  return sessions.filter(({ id }) => rows.some(({ sessionId }) => sessionId === id));
}
