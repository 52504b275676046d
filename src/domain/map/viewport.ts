import { clampValue } from '../limits';
import type { Coordinates } from '../records';
import { getWorldSize, projectCoordinates, unprojectPoint, type Point } from './projection';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;

/** Leaves room for a pin and the map's controls around fitted points. */
const FIT_PADDING = 76;

export interface Size {
  width: number;
  height: number;
}

/** The centre of a north-up map. `zoom` is a Web Mercator level and can be fractional. */
export type Camera = Coordinates & { zoom: number };

export type Viewport = Camera & Size;

/** Returns the position from the viewport's top left, on the nearest copy of the world. */
export function getScreenPoint(viewport: Viewport, coordinates: Coordinates): Point {
  const worldSize = getWorldSize(viewport.zoom);
  const center = projectCoordinates(viewport, viewport.zoom);
  const point = projectCoordinates(coordinates, viewport.zoom);
  const offsetX = point.x - center.x;
  return {
    x: viewport.width / 2 + offsetX - worldSize * Math.round(offsetX / worldSize),
    y: viewport.height / 2 + point.y - center.y,
  };
}

/** Returns the coordinates that are `offset` points from the camera's centre. */
export function getCoordinatesAtOffset(camera: Camera, offset: Point): Coordinates {
  const center = projectCoordinates(camera, camera.zoom);
  return unprojectPoint({ x: center.x + offset.x, y: center.y + offset.y }, camera.zoom);
}

/** `margin` extends the viewport on every side, in points. */
export function isInViewport(viewport: Viewport, coordinates: Coordinates, margin = 0): boolean {
  const { x, y } = getScreenPoint(viewport, coordinates);
  return (
    Math.abs(x - viewport.width / 2) <= viewport.width / 2 + margin &&
    Math.abs(y - viewport.height / 2) <= viewport.height / 2 + margin
  );
}

/** Returns the closest camera, up to `maxZoom`, that shows all of the non-empty `positions`. */
export function fitCamera(positions: Coordinates[], size: Size, maxZoom: number): Camera {
  const points = positions.map((position) => projectCoordinates(position, 0));
  const horizontal = fitAxis(
    points.map(({ x }) => x),
    size.width,
  );
  const vertical = fitAxis(
    points.map(({ y }) => y),
    size.height,
  );
  return {
    ...unprojectPoint({ x: horizontal.center, y: vertical.center }, 0),
    zoom: clampValue(Math.min(horizontal.zoom, vertical.zoom), MIN_ZOOM, maxZoom),
  };
}

function fitAxis(values: number[], viewportLength: number): { center: number; zoom: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const availableLength = Math.max(1, viewportLength - 2 * FIT_PADDING);
  return { center: (min + max) / 2, zoom: Math.log2(availableLength / (max - min)) };
}
