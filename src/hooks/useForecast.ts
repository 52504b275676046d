import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { findStoredForecast } from '../db/forecasts';
import { listRemainingDays, summarizeDays, type DaySummary } from '../domain/forecast/daySummaries';
import type { Forecast } from '../domain/forecast/forecast';
import type { Coordinates } from '../domain/records';
import { MINUTE_MS } from '../domain/time';
import { downloadForecast } from '../lib/weather/downloadForecast';
import { useAccountContext } from './useAccount';
import { useClockValue } from './useClockValue';
import { useIsOnline } from './useIsOnline';
import { useLogQuery } from './useLogQuery';

const MAX_FORECAST_AGE_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

/** Why the forecast cannot be downloaded. */
type DownloadProblem = 'offline' | 'failed';

export type MissingForecastStatus = DownloadProblem | 'expired';

export interface ReadyForecast {
  status: 'ready';
  forecast: Forecast;
  today: DaySummary;
  /** Today and the days after it. */
  days: DaySummary[];
  /** The start of the current minute. */
  now: number;
  problem: DownloadProblem | null;
}

type ForecastState = ReadyForecast | { status: 'loading' } | { status: MissingForecastStatus };

export interface ForecastResult {
  state: ForecastState;
  /** True only during a download that `onRefresh` started. */
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Returns the stored forecast at once, and downloads a new one while that is missing or stale. */
export function useForecast({ lat, lon }: Coordinates): ForecastResult {
  const position = { lat, lon };
  const now = useClockValue((time) => time - (time % MINUTE_MS));
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data: forecast, isPending } = useLogQuery(['forecast', position], ({ database }) =>
    findStoredForecast(database, position),
  );
  const storedDays = useMemo(() => (forecast ? summarizeDays(forecast) : []), [forecast]);
  const isStale = !forecast || now - forecast.fetchedAt >= MAX_FORECAST_AGE_MS;
  const download = useForecastDownload(position, isOnline && isStale && !isPending);

  function getState(): ForecastState {
    const problem = getDownloadProblem(isOnline, download);
    const days = listRemainingDays(storedDays, now);
    const [today] = days;
    if (forecast && today) return { status: 'ready', forecast, today, days, now, problem };
    if (isPending || isRefreshing) return { status: 'loading' };
    if (problem !== null) return { status: forecast ? 'expired' : problem };
    // A fresh forecast has no remaining day only if the device's date is wrong.
    return { status: isStale ? 'loading' : 'failed' };
  }

  async function refreshForecast(): Promise<void> {
    setIsRefreshing(true);
    await download.refetch();
    setIsRefreshing(false);
  }

  return { state: getState(), isRefreshing, onRefresh: () => void refreshForecast() };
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

function getDownloadProblem(
  isOnline: boolean,
  { data: isDownloaded, isError }: UseQueryResult<boolean>,
): DownloadProblem | null {
  if (!isOnline) return 'offline';
  return isError || isDownloaded === false ? 'failed' : null;
}
