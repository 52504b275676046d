import type { UseQueryResult } from '@tanstack/react-query';
import { listFishedSpots, type FishedSpot } from '../../db/spots/fishedSpots';
import { useLogQuery } from '../log/useLogQuery';

export function useFishedSpots(): UseQueryResult<FishedSpot[]> {
  return useLogQuery(['fishedSpots'], ({ database }) => listFishedSpots(database));
}
