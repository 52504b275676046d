import { useImperativeHandle } from 'react';

import type { MapService, TileMapProps } from '../../src/services/maps';

/** A screen test finds this component by type and calls `onCameraChange` to move the map. */
export function FakeTileMap({ ref, onCameraChange }: TileMapProps): null {
  useImperativeHandle(ref, () => ({ moveCamera: onCameraChange }));
  return null;
}

export function createFakeMaps(): MapService {
  return {
    TileMap: FakeTileMap,
    openArchive: async () => ({ getUri: (path) => path, readText: async () => null }),
  };
}
