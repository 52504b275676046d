import type { CountedCast } from '../../domain/session/sessionDetail';
import type { SqlExecutor } from '../database';
import { listSessionCasts } from '../tables/casts';
import { CAST_END_SQL } from './castDuration';

export async function listCountedCasts(
  executor: SqlExecutor,
  sessionId: string,
  now: number,
): Promise<CountedCast[]> {
  const casts = await listSessionCasts(executor, sessionId);
  const rows = await executor.getAll<{ id: string; countedUntil: number }>(
    `SELECT casts.id, ${CAST_END_SQL} AS countedUntil
     FROM sessions
     JOIN casts ON casts.session_id = sessions.id
     WHERE sessions.id = :sessionId`,
    { sessionId, now },
  );
  const endsById = new Map(rows.map(({ id, countedUntil }) => [id, countedUntil]));
  return casts.map((cast) => ({ ...cast, countedUntil: endsById.get(cast.id) ?? cast.startedAt }));
}
