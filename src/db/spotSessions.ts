import type { Session } from '../domain/records';
import type { SessionSummary } from '../domain/sessionSummary';
import { createGroupingKey } from '../domain/text';
import type { SqlExecutor } from './database';
import { listSessionSummaries } from './sessionSummaries';
import { listSessionsByIds } from './tables/sessions';

export const SPOT_SESSION_PAGE_SIZE = 30;

/** Newest first. */
export async function listSpotSessionPage(
  executor: SqlExecutor,
  spotId: string,
  pageIndex: number,
): Promise<SessionSummary[]> {
  const rows = await executor.getAll<{ id: string }>(
    `SELECT id
     FROM sessions
     WHERE spot_id = :spotId
     ORDER BY started_at DESC, id DESC
     LIMIT :limit OFFSET :offset`,
    { spotId, limit: SPOT_SESSION_PAGE_SIZE, offset: pageIndex * SPOT_SESSION_PAGE_SIZE },
  );
  const sessionIds = rows.map(({ id }) => id);
  return listSessionSummaries(executor, sessionIds);
}

export async function listSessionsInSectors(
  executor: SqlExecutor,
  spotId: string,
  sectors: string[],
): Promise<Session[]> {
  const rows = await executor.getAll<{ id: string }>(
    `SELECT id
     FROM sessions
     WHERE spot_id = :spotId AND sector_key IN (SELECT value FROM json_each(:sectorKeys))`,
    { spotId, sectorKeys: JSON.stringify(sectors.map(createGroupingKey)) },
  );
  const sessionIds = rows.map(({ id }) => id);
  return listSessionsByIds(executor, sessionIds);
}
