import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Viewport } from '../../domain/map/viewport';
import { listTownsPaths, readTowns, selectVisibleTowns, type Town } from '../../lib/map/towns';
import type { TileArchive } from '../../services/maps';
import { useServices } from '../../services/ServicesContext';

export function useTileArchive(): UseQueryResult<TileArchive> {
  const { maps } = useServices();
  return useQuery({ queryKey: ['tileArchive'], queryFn: maps.openArchive, gcTime: Infinity });
}

export function useVisibleTowns(archive: TileArchive, viewport: Viewport): Town[] {
  const paths = listTownsPaths(viewport);
  const { data: towns = [] } = useQuery({
    queryKey: ['towns', paths],
    queryFn: () => readTowns(archive, paths),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return selectVisibleTowns(towns, viewport);
}
