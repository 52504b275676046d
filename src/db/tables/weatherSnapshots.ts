import type { WeatherSnapshot } from '../../domain/records';
import type { SqlExecutor } from '../database';

const SELECT_WEATHER_SNAPSHOTS = `
  SELECT
    id, session_id AS sessionId, catch_id AS catchId, at, temp_c AS tempC, wind_kph AS windKph,
    wind_dir_deg AS windDirDeg, cloud_pct AS cloudPct, precip_mm AS precipMm,
    pressure_hpa AS pressureHpa, credit
  FROM weather_snapshots`;

export function upsertWeatherSnapshots(
  executor: SqlExecutor,
  weatherSnapshots: readonly WeatherSnapshot[],
): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO weather_snapshots (
       id, session_id, catch_id, at, temp_c, wind_kph, wind_dir_deg, cloud_pct, precip_mm,
       pressure_hpa, credit
     ) VALUES (
       :id, :sessionId, :catchId, :at, :tempC, :windKph, :windDirDeg, :cloudPct, :precipMm,
       :pressureHpa, :credit
     )`,
    weatherSnapshots,
  );
}

export function listWeatherSnapshotsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<WeatherSnapshot[]> {
  return executor.getAll(
    `${SELECT_WEATHER_SNAPSHOTS} WHERE id IN (SELECT value FROM json_each(:ids))`,
    { ids: JSON.stringify(ids) },
  );
}

export function listSessionWeatherSnapshots(
  executor: SqlExecutor,
  sessionId: string,
): Promise<WeatherSnapshot[]> {
  return executor.getAll(
    `${SELECT_WEATHER_SNAPSHOTS} WHERE session_id = :sessionId ORDER BY at, id`,
    { sessionId },
  );
}
