import { useMemo } from 'react';

import { listSpotsWithTotals } from '../db/spotSummaries';
import { type SpotSummary, summarizeSpots } from '../domain/spotSummary';
import { useLogQuery } from './useLogQuery';
import { usePosition } from './usePosition';

interface DerivedQuery<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Returns the undeleted spots at once, and sorts them nearest first when the position is known. */
export function useSpotSummaries(): DerivedQuery<SpotSummary[]> {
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
export function useSpotSummary(spotId: string): DerivedQuery<SpotSummary | null> {
  const { data: spots, ...queryState } = useSpotSummaries();
  return { ...queryState, data: spots && (spots.find(({ id }) => id === spotId) ?? null) };
}
