import { type TownEntry, WORLD_MAX_ZOOM } from '../../constants/mapTiles';
import { getTownsPath, listVisibleTiles, WORLD_TILE } from '../../domain/map/tiles';
import { getCoordinatesAtOffset, type Viewport } from '../../domain/map/viewport';
import type { Coordinates } from '../../domain/records';
import type { TileArchive } from '../../services/maps';

/** A town is shown this many zoom levels before its `minZoom`, which its margins allow. */
const ZOOM_TOLERANCE = 0.4;

export type Town = Coordinates & { name: string; minZoom: number };

/** Returns the archive paths that hold every town shown in `viewport`. */
export function listTownsPaths(viewport: Viewport): string[] {
  const isWorldView = Math.floor(viewport.zoom) <= WORLD_MAX_ZOOM;
  const tiles = isWorldView ? [WORLD_TILE] : listVisibleTiles(viewport, WORLD_MAX_ZOOM);
  return tiles.map(getTownsPath);
}

export async function readTowns(archive: TileArchive, paths: string[]): Promise<Town[]> {
  const texts = await Promise.all(paths.map((path) => archive.readText(path)));
  return texts
    .filter((text) => text !== null)
    .flatMap((text) => JSON.parse(text) as TownEntry[])
    .map(([name, lat, lon, minZoom]) => ({ name, lat, lon, minZoom }));
}

/** Runs on every frame over thousands of towns, so it compares degrees instead of projecting. */
export function selectVisibleTowns(towns: Town[], viewport: Viewport): Town[] {
  const x = viewport.width / 2;
  const y = viewport.height / 2;
  const { lat: north, lon: west } = getCoordinatesAtOffset(viewport, { x: -x, y: -y });
  const { lat: south, lon: east } = getCoordinatesAtOffset(viewport, { x, y });
  const crossesAntimeridian = west > east;
  return towns.filter(
    ({ lat, lon, minZoom }) =>
      minZoom <= viewport.zoom + ZOOM_TOLERANCE &&
      lat >= south &&
      lat <= north &&
      (crossesAntimeridian ? lon >= west || lon <= east : lon >= west && lon <= east),
  );
}
