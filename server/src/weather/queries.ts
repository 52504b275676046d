import type { Pool } from 'pg';

import type { SeriesRequest, WeatherSeries } from './weatherProvider.js';

export async function findCachedSeries(
  pool: Pool,
  { lat, lon, startTime, endTime }: SeriesRequest,
): Promise<WeatherSeries | undefined> {
  const { rows } = await pool.query<{ series: WeatherSeries }>(
    `SELECT series
     FROM weather_cache
     WHERE lat = $1 AND lon = $2 AND start_time = $3 AND end_time = $4 AND expires_at > now()`,
    [lat, lon, new Date(startTime), new Date(endTime)],
  );
  return rows[0]?.series;
}

export async function upsertCachedSeries(
  pool: Pool,
  { lat, lon, startTime, endTime }: SeriesRequest,
  series: WeatherSeries,
  expiresAt: Date,
): Promise<void> {
  await pool.query(
    `INSERT INTO weather_cache (lat, lon, start_time, end_time, series, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (lat, lon, start_time, end_time) DO UPDATE
     SET series = excluded.series, expires_at = excluded.expires_at`,
    [lat, lon, new Date(startTime), new Date(endTime), series, expiresAt],
  );
}

export async function deleteExpiredSeries(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM weather_cache WHERE expires_at <= now()');
}
