import type { UseQueryResult } from '@tanstack/react-query';
import { listFishedSpots, type FishedSpot } from '../db/fishedSpots';
import { useLogQuery } from './useLogQuery';

export function useFishedSpots(): UseQueryResult<FishedSpot[]> {
  return useLogQuery(['fishedSpots'], ({ database }) => listFishedSpots(database));
}
