import { fetchWeather, isWeatherRequestError } from '../../api/weather';
import {
  isWeatherPending,
  recordWeatherFailure,
  type PendingCatch,
} from '../../db/weather/pendingWeather';
import type { AccountContext } from '../account/accountContext';
import { writeLog } from '../log/writeLog';

/** Fetches and saves the weather of one catch. Resolves to false if it must be tried again. */
export async function downloadCatchWeather(
  context: AccountContext,
  pendingCatch: PendingCatch,
  signal: AbortSignal,
): Promise<boolean> {
  const { snapshotId: id, sessionId, catchId, at } = pendingCatch;
  try {
    const readings = await fetchWeather(context.api, pendingCatch, signal);
    await writeLog(context, async (writer) => {
      if (!(await isWeatherPending(writer.transaction, pendingCatch))) return;
      await writer.saveRecords('weatherSnapshot', [{ id, sessionId, catchId, at, ...readings }]);
    });
    return true;
  } catch (error) {
    if (!isWeatherRequestError(error)) context.services.reportError(error);
    await recordWeatherFailure(context.database, catchId);
    return false;
  }
}
