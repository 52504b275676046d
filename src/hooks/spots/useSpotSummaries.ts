import { useMemo } from 'react';
import { listSpotsWithLastVisit, listSpotsWithTotals } from '../../db/spots/spotSummaries';
import { findDefaultForecastSpot } from '../../domain/forecast/forecastSpot';
import type { Spot } from '../../domain/records';
import { type SpotSummary, summarizeSpots } from '../../domain/spots/spotSummary';
import type { QueryState } from '../log/queryClient';
import { useLogQuery } from '../log/useLogQuery';
import { usePosition } from './usePosition';

/** Returns the undeleted spots at once, and sorts them nearest first when the position is known. */
export function useSpotSummaries(): QueryState<SpotSummary[]> {
  const position = usePosition();
  const {
    data: spots,
    isError,
    refetch,
  } = useLogQuery(['spotsWithTotals'], ({ database }) => listSpotsWithTotals(database));
  const summaries = useMemo(() => spots && summarizeSpots(spots, position), [spots, position]);
  return { data: summaries, isError, refetch };
}

/** `data` is null if the spot does not exist or has been deleted. */
export function useSpotSummary(spotId: string): QueryState<SpotSummary | null> {
  const { data: spots, ...queryState } = useSpotSummaries();
  return { ...queryState, data: spots && (spots.find(({ id }) => id === spotId) ?? null) };
}

/** Undefined while loading, and when there is no spot. */
export function useDefaultForecastSpot(): Spot | undefined {
  const position = usePosition();
  const { data: spots = [] } = useLogQuery(['spotsWithLastVisit'], ({ database }) =>
    listSpotsWithLastVisit(database),
  );
  return findDefaultForecastSpot(summarizeSpots(spots, position));
}
