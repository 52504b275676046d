import { range } from 'd3-array';
import { EUROPE_MAX_ZOOM, EUROPE_TILE_RANGE, WORLD_MAX_ZOOM } from '../../constants/mapTiles';
import { isInRange } from '../limits';
import type { Coordinates } from '../records';
import { projectCoordinates, TILE_SIZE } from './projection';
import type { Viewport } from './viewport';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const IMAGE_DIRECTORY = 'images';
export const WORLD_TILE: Tile = { z: 0, x: 0, y: 0 };

export function getTileAt(coordinates: Coordinates, z: number): Tile {
  const { x, y } = projectCoordinates(coordinates, z);
  return { z, x: Math.floor(x / TILE_SIZE), y: Math.floor(y / TILE_SIZE) };
}

/** `tile.z` must be at least `WORLD_MAX_ZOOM`. */
export function isEuropeTile({ z, x, y }: Tile): boolean {
  const scale = 2 ** (z - WORLD_MAX_ZOOM);
  return (
    isInRange(Math.floor(x / scale), EUROPE_TILE_RANGE.x) &&
    isInRange(Math.floor(y / scale), EUROPE_TILE_RANGE.y)
  );
}

export function getMaxTileZoom(position: Coordinates): number {
  return isEuropeTile(getTileAt(position, WORLD_MAX_ZOOM)) ? EUROPE_MAX_ZOOM : WORLD_MAX_ZOOM;
}

/** Returns the tiles of level `z` that `viewport` shows. */
export function listVisibleTiles(viewport: Viewport, z: number): Tile[] {
  const center = projectCoordinates(viewport, viewport.zoom);
  const tileLength = TILE_SIZE * 2 ** (viewport.zoom - z);

  function listIndexes(position: number, length: number): number[] {
    const firstIndex = Math.max(0, Math.floor((position - length / 2) / tileLength));
    const lastIndex = Math.min(2 ** z - 1, Math.floor((position + length / 2) / tileLength));
    return range(firstIndex, lastIndex + 1);
  }

  return listIndexes(center.x, viewport.width).flatMap((x) =>
    listIndexes(center.y, viewport.height).map((y) => ({ z, x, y })),
  );
}

/** The archive path of a tile's PNG. react-native-maps requires that it has no extension. */
export function getImagePath({ z, x, y }: Tile): string {
  return `${IMAGE_DIRECTORY}/${z}/${x}/${y}`;
}

/**
 * The archive path of a tile's towns. `WORLD_TILE` lists the towns shown up to `WORLD_MAX_ZOOM`,
 * and each inhabited tile at that zoom lists all of its own.
 */
export function getTownsPath({ z, x, y }: Tile): string {
  return `towns/${z}-${x}-${y}.json`;
}
