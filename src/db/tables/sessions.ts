import type { Session } from '../../domain/records';
import { createGroupingKey } from '../../domain/text';
import type { SqlExecutor } from '../database';

type SessionRow = Omit<Session, 'overnight'> & { overnight: number };

const SELECT_SESSIONS = `
  SELECT
    id, spot_id AS spotId, sector, fishing_type AS fishingType, title, overnight,
    started_at AS startedAt, ended_at AS endedAt, utc_offset_minutes AS utcOffsetMinutes, state,
    rating, cloned_from_id AS clonedFromId
  FROM sessions`;

export function upsertSessions(executor: SqlExecutor, sessions: readonly Session[]): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO sessions (
       id, spot_id, sector, fishing_type, title, overnight, started_at, ended_at,
       utc_offset_minutes, state, rating, cloned_from_id, sector_key
     ) VALUES (
       :id, :spotId, :sector, :fishingType, :title, :overnight, :startedAt, :endedAt,
       :utcOffsetMinutes, :state, :rating, :clonedFromId, :sectorKey
     )`,
    sessions.map((session) => ({
      ...session,
      overnight: Number(session.overnight),
      sectorKey: createGroupingKey(session.sector),
    })),
  );
}

export async function listSessionsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Session[]> {
  const rows = await executor.getAll<SessionRow>(
    `${SELECT_SESSIONS} WHERE id IN (SELECT value FROM json_each(:ids))`,
    { ids: JSON.stringify(ids) },
  );
  return rows.map(parseSessionRow);
}

/** Newest first. There are several only after two offline devices have each started one. */
export async function listRunningSessions(executor: SqlExecutor): Promise<Session[]> {
  const rows = await executor.getAll<SessionRow>(
    `${SELECT_SESSIONS} WHERE state = 'running' ORDER BY started_at DESC, id DESC`,
  );
  return rows.map(parseSessionRow);
}

export async function findLastEndedSession(executor: SqlExecutor): Promise<Session | null> {
  const row = await executor.getFirst<SessionRow>(
    `${SELECT_SESSIONS} WHERE state = 'ended' ORDER BY started_at DESC, id DESC LIMIT 1`,
  );
  return row && parseSessionRow(row);
}

export async function listSessionsInSectors(
  executor: SqlExecutor,
  spotId: string,
  sectors: readonly string[],
): Promise<Session[]> {
  const rows = await executor.getAll<SessionRow>(
    `${SELECT_SESSIONS}
     WHERE spot_id = :spotId AND sector_key IN (SELECT value FROM json_each(:sectorKeys))`,
    { spotId, sectorKeys: JSON.stringify(sectors.map(createGroupingKey)) },
  );
  return rows.map(parseSessionRow);
}

function parseSessionRow(row: SessionRow): Session {
  return { ...row, overnight: row.overnight === 1 };
}
