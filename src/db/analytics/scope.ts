import type { AnalyticsFilter } from '../../domain/analytics/report';
import { getLocalBounds } from '../../domain/dateRange';
import type { FishingType } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import {
  MAX_DURATION_SQL,
  MAX_UTC_OFFSET_MS,
  SESSION_OVERLAP_SQL,
} from '../session/sessionTimeSql';

/** The parameters that the SQL fragments of this module bind. */
export type ReportScope = {
  localStart: number;
  localEnd: number;
  spotId: string | null;
  fishingType: FishingType | null;
  now: number;
};

export function createReportScope(
  { range, spotId, fishingType }: AnalyticsFilter,
  now: number,
): ReportScope {
  return { ...getLocalBounds(range), spotId, fishingType, now };
}

export const SPOT_AND_TYPE_SQL = `
  (:spotId IS NULL OR sessions.spot_id = :spotId)
  AND (:fishingType IS NULL OR sessions.fishing_type = :fishingType)`;

/**
 * The sessions that can have a record in the range. Local times have no index, so this bounds a
 * scan of `sessions_by_start`. Reports join with CROSS JOIN, which keeps that scan the outer loop.
 */
export const CANDIDATE_SESSION_SQL = `
  sessions.started_at >= :localStart - ${MAX_UTC_OFFSET_MS} - ${MAX_DURATION_SQL}
  AND sessions.started_at < :localEnd + ${MAX_UTC_OFFSET_MS}
  AND ${SPOT_AND_TYPE_SQL}`;

export const SESSION_IN_SCOPE_SQL = `${CANDIDATE_SESSION_SQL} AND ${SESSION_OVERLAP_SQL}`;

export const BITE_LOCAL_TIME_SQL = `(bites.at + bites.utc_offset_minutes * ${MINUTE_MS})`;

export const BITE_IN_SCOPE_SQL = `${CANDIDATE_SESSION_SQL}
  AND ${BITE_LOCAL_TIME_SQL} BETWEEN :localStart AND :localEnd - 1`;

export const CATCH_IN_SCOPE_SQL = `${CANDIDATE_SESSION_SQL}
  AND catches.at + catches.utc_offset_minutes * ${MINUTE_MS} BETWEEN :localStart AND :localEnd - 1`;
