import type { Forecast } from '../../domain/forecast/forecast';
import type { Coordinates } from '../../domain/records';
import type { SqlExecutor } from '../database';

export async function findStoredForecast(
  executor: SqlExecutor,
  { lat, lon }: Coordinates,
): Promise<Forecast | null> {
  const row = await executor.getFirst<{ data: string }>(
    'SELECT data FROM forecasts WHERE lat = :lat AND lon = :lon',
    { lat, lon },
  );
  return row && (JSON.parse(row.data) as Forecast);
}

export function upsertForecast(executor: SqlExecutor, forecast: Forecast): Promise<void> {
  return executor.runStatement(
    `INSERT OR REPLACE INTO forecasts (lat, lon, fetched_at, data)
     VALUES (:lat, :lon, :fetchedAt, :data)`,
    { ...forecast.position, fetchedAt: forecast.fetchedAt, data: JSON.stringify(forecast) },
  );
}

export function deleteForecastsFetchedBefore(executor: SqlExecutor, time: number): Promise<void> {
  return executor.runStatement('DELETE FROM forecasts WHERE fetched_at < :time', { time });
}
