import type { UseQueryResult } from '@tanstack/react-query';
import { getRecord } from '../../db/records';
import {
  findSpotCatchTotals,
  listRatedSessions,
  listSectorTotals,
  type SpotCatchTotals,
} from '../../db/spots/spotStatistics';
import { buildRatingHistory, type RatingHistory } from '../../domain/spots/ratingHistory';
import { rankSectors, type SectorTotals } from '../../domain/spots/sectors';
import { useLogQuery } from '../log/useLogQuery';

export function useSpotCatchTotals(spotId: string): UseQueryResult<SpotCatchTotals | null> {
  return useLogQuery(['spotCatchTotals', spotId], ({ database }) =>
    findSpotCatchTotals(database, spotId),
  );
}

export function useRatingHistory(spotId: string): UseQueryResult<RatingHistory | null> {
  return useLogQuery(['ratingHistory', spotId], async ({ database }) =>
    buildRatingHistory(await listRatedSessions(database, spotId)),
  );
}

export function useSectorRanking(spotId: string): UseQueryResult<SectorTotals[]> {
  return useLogQuery(['sectorRanking', spotId], async ({ database, services }) => {
    const { sectors } = await getRecord(database, 'spot', spotId);
    return rankSectors(
      sectors,
      await listSectorTotals(database, spotId, services.getCurrentTime()),
    );
  });
}
