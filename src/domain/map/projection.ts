import { clampValue } from '../limits';
import type { Coordinates } from '../records';

/** The side of a tile on screen, in points, at a whole zoom level. */
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85.0511;
const EQUATOR_METRES = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Point {
  x: number;
  y: number;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the Web Mercator position in points, from the north-west corner of the world. */
export function projectCoordinates({ lat, lon }: Coordinates, zoom: number): Point {
  const latRadians = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: (0.5 + lon / 360) * getWorldSize(zoom),
    y: (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * getWorldSize(zoom),
  };
}

/** Inverts `projectCoordinates`. Outside the world, `x` wraps and `y` is clamped. */
export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const xFraction = x / getWorldSize(zoom);
  const yFraction = clampValue(y / getWorldSize(zoom), 0, 1);
  return {
    lat: Math.atan(Math.sinh((0.5 - yFraction) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (xFraction - Math.floor(xFraction)) * 360 - 180,
  };
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  const latRadians = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return (EQUATOR_METRES * Math.cos(latRadians)) / getWorldSize(zoom);
}
