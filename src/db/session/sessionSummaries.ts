import { RuleError } from '../../domain/errors';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import type { SqlExecutor } from '../database';

/** Returns the summaries of `sessionIds`, newest first. */
export function listSessionSummaries(
  executor: SqlExecutor,
  sessionIds: readonly string[],
): Promise<SessionSummary[]> {
  return executor.getAll(
    `SELECT
       sessions.id, sessions.sector, sessions.title, sessions.rating,
       sessions.started_at AS startedAt, sessions.ended_at AS endedAt,
       sessions.utc_offset_minutes AS utcOffsetMinutes,
       (SELECT name FROM spots WHERE spots.id = sessions.spot_id) AS spotName,
       (SELECT COUNT(*) FROM bites WHERE bites.session_id = sessions.id) AS biteCount,
       COUNT(catches.weight_kg) AS catchCount,
       TOTAL(catches.weight_kg) AS totalWeightKg,
       MAX(catches.weight_kg) AS bestWeightKg,
       (
         SELECT photos.id
         FROM photos
         JOIN catches AS photographed ON photographed.id = photos.catch_id
         WHERE photos.session_id = sessions.id
         ORDER BY photographed.weight_kg DESC, photos.sort_index, photos.id
         LIMIT 1
       ) AS coverPhotoId
     FROM sessions
     LEFT JOIN catches ON catches.session_id = sessions.id
     WHERE sessions.id IN (SELECT value FROM json_each(:sessionIds))
     GROUP BY sessions.id
     ORDER BY sessions.started_at DESC, sessions.id DESC`,
    { sessionIds: JSON.stringify(sessionIds) },
  );
}

export async function getSessionSummary(
  executor: SqlExecutor,
  sessionId: string,
): Promise<SessionSummary> {
  const [summary] = await listSessionSummaries(executor, [sessionId]);
  if (summary === undefined)
    throw new RuleError('recordNotFound', `No session has id ${sessionId}`);
  return summary;
}
