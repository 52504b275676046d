import type { Coordinates } from '../records';
import { getMaxTileZoom } from './tiles';
import { type Camera, fitCamera, type Size } from './viewport';

const EUROPE_CAMERA: Camera = { lat: 50, lon: 10, zoom: 3.5 };

/** Enlarged by this many levels, tiles still show the water and roads around a spot. */
const MAX_EXCESS_LEVELS = 2;

/** Returns the camera at which a map of `positions` opens. */
export function getOverviewCamera(positions: Coordinates[], size: Size): Camera {
  const [firstPosition] = positions;
  if (firstPosition === undefined) return EUROPE_CAMERA;
  return fitCamera(positions, size, getMaxTileZoom(firstPosition) + MAX_EXCESS_LEVELS);
}
