import { createContext, use } from 'react';
import type { Viewport } from '../../domain/map/viewport';
import type { TileMapHandle } from '../../services/maps';
import { useServices } from '../../services/ServicesContext';

type MapState = TileMapHandle & { viewport: Viewport };

export const MapContext = createContext<MapState | null>(null);

/** The calling component renders on every frame while the map moves. */
export function useMap(): MapState {
  const map = use(MapContext);
  if (map === null) throw new Error('useMap must be called inside MapContext');
  return map;
}

/** Returns false in an Android build that has no Google Maps key. */
export function useHasMap(): boolean {
  return useServices().maps.TileMap !== null;
}
