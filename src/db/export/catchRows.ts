import type { Catch, RodSetup, Session, WeatherSnapshot } from '../../domain/records';
import type { SqlExecutor } from '../database';

/** The cast's fields are null for a catch that has no cast. */
type CastFields = { [Field in Exclude<keyof RodSetup, 'timerMinutes'>]: RodSetup[Field] | null };

export type CatchExportRow = Pick<
  Catch,
  'utcOffsetMinutes' | 'species' | 'weightKg' | 'lengthCm' | 'note'
> &
  Pick<Session, 'sector' | 'fishingType'> &
  Omit<WeatherSnapshot, 'id' | 'sessionId' | 'catchId' | 'at'> &
  CastFields & {
    localDate: string;
    localTime: string;
    spotName: string | null;
    rodName: string | null;
  };

const LOCAL_SECONDS_SQL = 'catches.at / 1000 + catches.utc_offset_minutes * 60';

/** Ordered by session, then by time. */
export function listCatchExportRows(
  executor: SqlExecutor,
  sessionIds: readonly string[],
): Promise<CatchExportRow[]> {
  return executor.getAll(
    `SELECT
       date(${LOCAL_SECONDS_SQL}, 'unixepoch') AS localDate,
       strftime('%H:%M', ${LOCAL_SECONDS_SQL}, 'unixepoch') AS localTime,
       catches.utc_offset_minutes AS utcOffsetMinutes, catches.species,
       catches.weight_kg AS weightKg, catches.length_cm AS lengthCm, catches.note,
       spots.name AS spotName, sessions.sector, sessions.fishing_type AS fishingType,
       rods.name AS rodName, casts.rig, casts.hook_bait AS hookBait, casts.stick_mix AS stickMix,
       casts.groundbait, casts.distance, casts.distance_unit AS distanceUnit,
       weather.temp_c AS tempC, weather.wind_kph AS windKph, weather.wind_dir_deg AS windDirDeg,
       weather.cloud_pct AS cloudPct, weather.precip_mm AS precipMm,
       weather.pressure_hpa AS pressureHpa, weather.credit
     FROM sessions
     JOIN catches ON catches.session_id = sessions.id
     LEFT JOIN spots ON spots.id = sessions.spot_id
     LEFT JOIN rods ON rods.id = catches.rod_id
     LEFT JOIN casts ON casts.id = catches.cast_id
     LEFT JOIN weather_snapshots AS weather ON weather.id = catches.weather_snapshot_id
     WHERE sessions.id IN (SELECT value FROM json_each(:sessionIds))
     ORDER BY sessions.started_at, sessions.id, catches.at, catches.id`,
    { sessionIds: JSON.stringify(sessionIds) },
  );
}
