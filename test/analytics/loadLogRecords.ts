import type { SqlExecutor } from '../../src/db/database';
import type { Bite, Cast, Catch, Photo, Session, Spot } from '../../src/domain/records';

export type LogRecords = Awaited<ReturnType<typeof loadLogRecords>>;

/** Loads every row, with only the columns that `recomputeReport` reads. */
export async function loadLogRecords(executor: SqlExecutor) {
  return {
    spots: await executor.getAll<Pick<Spot, 'id' | 'name'>>(
      'SELECT id, name FROM spots WHERE NOT deleted',
    ),
    sessions: await executor.getAll<
      Omit<Session, 'title' | 'overnight' | 'state' | 'clonedFromId'>
    >(
      `SELECT
         id, spot_id AS spotId, sector, fishing_type AS fishingType, started_at AS startedAt,
         ended_at AS endedAt, utc_offset_minutes AS utcOffsetMinutes, rating
       FROM sessions`,
    ),
    casts: await executor.getAll<
      Omit<Cast, 'timerMinutes' | 'distance' | 'distanceUnit' | 'groundbait'>
    >(
      `SELECT
         id, session_id AS sessionId, rod_id AS rodId, started_at AS startedAt, ended_at AS endedAt,
         utc_offset_minutes AS utcOffsetMinutes, rig, hook_bait AS hookBait, stick_mix AS stickMix
       FROM casts`,
    ),
    bites: await executor.getAll<Omit<Bite, 'id' | 'rodId'>>(
      `SELECT
         session_id AS sessionId, cast_id AS castId, at, utc_offset_minutes AS utcOffsetMinutes,
         outcome
       FROM bites`,
    ),
    catches: await executor.getAll<
      Omit<Catch, 'rodId' | 'biteId' | 'lengthCm' | 'note' | 'weatherSnapshotId'>
    >(
      `SELECT
         id, session_id AS sessionId, cast_id AS castId, at, utc_offset_minutes AS utcOffsetMinutes,
         species, weight_kg AS weightKg
       FROM catches`,
    ),
    photos: await executor.getAll<Pick<Photo, 'id' | 'catchId' | 'sortIndex'>>(
      'SELECT id, catch_id AS catchId, sort_index AS sortIndex FROM photos',
    ),
  };
}
