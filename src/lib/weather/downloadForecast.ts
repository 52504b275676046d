import { fetchForecast, isWeatherRequestError } from '../../api/weather';
import { deleteForecastsFetchedBefore, upsertForecast } from '../../db/weather/forecasts';
import type { Coordinates } from '../../domain/records';
import { DAY_MS } from '../../domain/time';
import type { AccountContext } from '../account/accountContext';

/** Every day of an older forecast has ended. */
const FORECAST_RETENTION_MS = 8 * DAY_MS;

/** Replaces the stored forecast for `position`. Resolves to false if the request fails. */
export async function downloadForecast(
  { api, database, events, services }: AccountContext,
  position: Coordinates,
  signal?: AbortSignal,
): Promise<boolean> {
  try {
    const forecastData = await fetchForecast(api, position, signal);
    const fetchedAt = services.getCurrentTime();
    await upsertForecast(database, { ...forecastData, position, fetchedAt });
    await deleteForecastsFetchedBefore(database, fetchedAt - FORECAST_RETENTION_MS);
    events.emit('deviceStateChanged');
    return true;
  } catch (error) {
    if (isWeatherRequestError(error)) return false;
    throw error;
  }
}
