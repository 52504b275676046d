import { least } from 'd3-array';
import type { Coordinates } from '../records';
import { type Point, projectCoordinates } from './projection';
import { type Camera, fitCamera, MAX_ZOOM, type Size } from './viewport';

/** The space that a pin with its name takes, in points. */
export const PIN_SIZE: Size = { width: 80, height: 48 };

/** Spots whose pins would overlap. It is drawn at its first spot. */
export type Cluster<T extends Coordinates> = [T, ...T[]];

function doPinsOverlap(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < PIN_SIZE.width && Math.abs(first.y - second.y) < PIN_SIZE.height
  );
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Rounds to quarter levels, so that a pinch does not regroup the spots on every frame. */
export function getClusterZoom(zoom: number): number {
  return Math.round(zoom * 4) / 4;
}

export function clusterSpots<T extends Coordinates>(spots: T[], zoom: number): Cluster<T>[] {
  const pins: { point: Point; cluster: Cluster<T> }[] = [];
  for (const spot of spots) {
    const point = projectCoordinates(spot, zoom);
    const overlappingPins = pins.filter((pin) => doPinsOverlap(pin.point, point));
    const nearestPin = least(overlappingPins, (pin) => getDistance(pin.point, point));
    if (nearestPin) {
      nearestPin.cluster.push(spot);
    } else {
      pins.push({ point, cluster: [spot] });
    }
  }
  return pins.map(({ cluster }) => cluster);
}

/**
 * Returns a camera at which `cluster` splits into several pins. Returns null when its spots are
 * too close for that, in which case they have to be offered as a list.
 */
export function findSplittingCamera(cluster: Coordinates[], size: Size): Camera | null {
  const camera = fitCamera(cluster, size, MAX_ZOOM);
  return clusterSpots(cluster, getClusterZoom(camera.zoom)).length > 1 ? camera : null;
}
