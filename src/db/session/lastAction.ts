import type { Session } from '../../domain/records';
import type { SqlExecutor } from '../database';

/** Returns the time of the session's last timer command or bite. Every catch has a bite. */
export async function getLastActionTime(executor: SqlExecutor, session: Session): Promise<number> {
  const row = await executor.getFirst<{ lastActionAt: number | null }>(
    `SELECT MAX(at) AS lastActionAt
     FROM (
       SELECT timer_changed_at AS at FROM rods WHERE session_id = :sessionId
       UNION ALL
       SELECT MAX(at) FROM bites WHERE session_id = :sessionId
     )`,
    { sessionId: session.id },
  );
  return Math.max(session.startedAt, row?.lastActionAt ?? 0);
}
