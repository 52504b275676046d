import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { findStoredForecast } from '../../db/weather/forecasts';
import {
  listRemainingDays,
  summarizeDays,
  type DaySummary,
} from '../../domain/forecast/daySummaries';
import type { Forecast } from '../../domain/forecast/forecast';
import type { Coordinates } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import { downloadForecast } from '../../lib/weather/downloadForecast';
import { useAccountContext } from '../account/useAccount';
import { useClockValue } from '../common/useClockValue';
import { useRefresh, type RefreshProps } from '../common/useRefresh';
import { useLogQuery } from '../log/useLogQuery';
import { useIsDeviceOnline } from '../sync/useIsDeviceOnline';

const MAX_FORECAST_AGE_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

/** Why the forecast cannot be downloaded. */
type DownloadFailure = 'offline' | 'failed';

export type MissingForecastStatus = DownloadFailure | 'expired';

export interface ReadyForecast {
  status: 'ready';
  forecast: Forecast;
  today: DaySummary;
  /** Today and the days after it. */
  days: DaySummary[];
  /** The start of the current minute. */
  now: number;
  failure: DownloadFailure | null;
}

type ForecastState = ReadyForecast | { status: 'loading' } | { status: MissingForecastStatus };

export interface ForecastResult extends RefreshProps {
  state: ForecastState;
}

/** Returns the stored forecast at once, and downloads a new one while that is missing or stale. */
export function useForecast({ lat, lon }: Coordinates): ForecastResult {
  const position = { lat, lon };
  const now = useClockValue((time) => time - (time % MINUTE_MS));
  const isOnline = useIsDeviceOnline();
  const { data: forecast, isPending } = useLogQuery(['forecast', position], ({ database }) =>
    findStoredForecast(database, position),
  );
  const storedDays = useMemo(() => (forecast ? summarizeDays(forecast) : []), [forecast]);
  const isStale = !forecast || now - forecast.fetchedAt >= MAX_FORECAST_AGE_MS;
  const download = useForecastDownload(position, isOnline && isStale && !isPending);
  const { isRefreshing, onRefresh } = useRefresh(download.refetch);

  function getState(): ForecastState {
    const failure = getDownloadFailure(isOnline, download);
    const days = listRemainingDays(storedDays, now);
    const [today] = days;
    if (forecast && today) return { status: 'ready', forecast, today, days, now, failure };
    if (isPending || isRefreshing) return { status: 'loading' };
    if (failure !== null) return { status: forecast ? 'expired' : failure };
    // A fresh forecast has no remaining day only if the device's date is wrong.
    return { status: isStale ? 'loading' : 'failed' };
  }

  return { state: getState(), isRefreshing, onRefresh };
}

/** Downloads whenever `isDue` becomes true, and again each minute for as long as it stays true. */
function useForecastDownload(position: Coordinates, isDue: boolean): UseQueryResult<boolean> {
  const context = useAccountContext();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['forecastDownload', position],
    queryFn: ({ signal }) => downloadForecast(context, position, signal),
    enabled: isDue && isFocused,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
  });
}

function getDownloadFailure(
  isOnline: boolean,
  { data: isDownloaded, isError }: UseQueryResult<boolean>,
): DownloadFailure | null {
  if (!isOnline) return 'offline';
  return isError || isDownloaded === false ? 'failed' : null;
}
