import { clampValue } from '../limits';
import { getMetresPerPoint, projectCoordinates, type Point } from './projection';
import { getMaxTileZoom } from './tiles';
import type { Camera, Viewport } from './viewport';

const MAX_SCALE_LENGTH = 110;

/**
 * The zoom levels beyond the last tile level over which enlarged tiles fade out. Android draws no
 * tile more than three levels from an existing one, so the fade ends before a fourth is requested.
 */
const FADE_LEVELS = { start: 2, end: 3.4 };

interface MapScale {
  metres: number;
  /** In points. */
  length: number;
}

/** Returns 0 where the tiles are sharp, rising to 1 where the grid replaces them. */
export function getGridOpacity(camera: Camera): number {
  const excessLevels = camera.zoom - getMaxTileZoom(camera);
  return clampValue(
    (excessLevels - FADE_LEVELS.start) / (FADE_LEVELS.end - FADE_LEVELS.start),
    0,
    1,
  );
}

/**
 * Returns the round distance that the scale bar and a grid cell span. The latitude is rounded to a
 * degree so that the cell length stays constant while the map is panned.
 */
export function getMapScale({ lat, zoom }: Camera): MapScale {
  const metresPerPoint = getMetresPerPoint(Math.round(lat), zoom);
  const maxMetres = MAX_SCALE_LENGTH * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxMetres) ?? 1;
  const metres = multiplier * magnitude;
  return { metres, length: metres / metresPerPoint };
}

/** Returns the screen position of the grid intersection at or before the viewport's top left. */
export function getGridOrigin(viewport: Viewport): Point {
  const cellLength = getMapScale(viewport).length;
  const center = projectCoordinates(viewport, viewport.zoom);
  return {
    x: -((center.x - viewport.width / 2) % cellLength),
    y: -((center.y - viewport.height / 2) % cellLength),
  };
}
