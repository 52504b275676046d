import type { Session } from '../../domain/records';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import { HOUR_MS } from '../../domain/time';
import type { SqlExecutor } from '../database';
import { CAST_END_SQL } from '../session/castDuration';

export type SessionExportRow = Omit<SessionSummary, 'id' | 'coverPhotoId'> &
  Pick<Session, 'fishingType'> & {
    overnight: 0 | 1;
    lat: number | null;
    lon: number | null;
    rodCount: number;
    rodHours: number;
  };

/** Oldest first. */
export function listSessionExportRows(
  executor: SqlExecutor,
  sessionIds: readonly string[],
  now: number,
): Promise<SessionExportRow[]> {
  return executor.getAll(
    `SELECT
       sessions.started_at AS startedAt, sessions.ended_at AS endedAt,
       sessions.utc_offset_minutes AS utcOffsetMinutes, sessions.title, sessions.sector,
       sessions.fishing_type AS fishingType, sessions.overnight, sessions.rating,
       spots.name AS spotName, spots.lat, spots.lon,
       (SELECT COUNT(*) FROM rods WHERE session_id = sessions.id) AS rodCount,
       (SELECT COUNT(*) FROM bites WHERE session_id = sessions.id) AS biteCount,
       (SELECT COUNT(*) FROM catches WHERE session_id = sessions.id) AS catchCount,
       (SELECT TOTAL(weight_kg) FROM catches WHERE session_id = sessions.id) AS totalWeightKg,
       (SELECT MAX(weight_kg) FROM catches WHERE session_id = sessions.id) AS bestWeightKg,
       (
         SELECT TOTAL(${CAST_END_SQL} - casts.started_at) / ${HOUR_MS}
         FROM casts
         WHERE casts.session_id = sessions.id
       ) AS rodHours
     FROM sessions
     LEFT JOIN spots ON spots.id = sessions.spot_id
     WHERE sessions.id IN (SELECT value FROM json_each(:sessionIds))
     ORDER BY sessions.started_at, sessions.id`,
    { sessionIds: JSON.stringify(sessionIds), now },
  );
}
