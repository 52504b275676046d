import type { Coordinates, Spot } from '../records';
import { formatCoordinates } from './coordinates';
import type { SectorEdit } from './sectors';

export interface SpotFormValues {
  name: string;
  coordinates: string;
  sectors: SectorEdit[];
}

export type SpotInput = Omit<SpotFormValues, 'coordinates'> & { coordinates: Coordinates };

export const BLANK_SECTOR: SectorEdit = { originalName: null, name: '' };

export function getSpotFormValues(spot: Spot): SpotFormValues {
  return {
    name: spot.name,
    coordinates: formatCoordinates(spot),
    sectors: spot.sectors.map((name) => ({ originalName: name, name })),
  };
}
