import { HOUR_MS, MINUTE_MS } from '../../domain/time';

export const MAX_UTC_OFFSET_MS = 18 * HOUR_MS;

export const LOCAL_START_SQL = `sessions.started_at + sessions.utc_offset_minutes * ${MINUTE_MS}`;
const LOCAL_END_SQL = `COALESCE(sessions.ended_at, :now) + sessions.utc_offset_minutes * ${MINUTE_MS}`;

/** The statement must bind `:now` and the `LocalBounds` of a range. */
export const SESSION_OVERLAP_SQL = `${LOCAL_START_SQL} < :localEnd AND ${LOCAL_END_SQL} >= :localStart`;

/** The duration of the longest session, ended or running. Each subquery is one index lookup. */
export const MAX_DURATION_SQL = `MAX(
  COALESCE((SELECT MAX(ended_at - started_at) FROM sessions), 0),
  COALESCE((SELECT :now - MIN(started_at) FROM sessions WHERE state = 'running'), 0)
)`;
