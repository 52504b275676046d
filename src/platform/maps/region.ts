import type { Region } from 'react-native-maps';
import {
  getWorldSize,
  projectCoordinates,
  TILE_SIZE,
  unprojectPoint,
} from '../../domain/map/projection';
import type { Camera } from '../../domain/map/viewport';

/** The map fits a region inside its view, so a flat region lets the width alone set the zoom. */
const REGION_ASPECT_RATIO = 100;

export function convertCameraToRegion({ lat, lon, zoom }: Camera, width: number): Region {
  const longitudeDelta = (360 * width) / getWorldSize(zoom);
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: longitudeDelta / REGION_ASPECT_RATIO,
    longitudeDelta,
  };
}

export function convertAppleRegionToCamera(region: Region, width: number): Camera {
  const zoom = Math.log2((360 * width) / (region.longitudeDelta * TILE_SIZE));
  return { lat: region.latitude, lon: region.longitude, zoom };
}

/**
 * On Android `latitude` is the mean of the north and south edges, which is not the centre of the
 * view, and `longitudeDelta` is negative across the antimeridian.
 */
export function convertGoogleRegionToCamera(region: Region, width: number): Camera {
  const longitudeDelta = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  const { lat, lon, zoom } = convertAppleRegionToCamera({ ...region, longitudeDelta }, width);
  const north = projectCoordinates({ lat: lat + region.latitudeDelta / 2, lon }, zoom);
  const south = projectCoordinates({ lat: lat - region.latitudeDelta / 2, lon }, zoom);
  return { ...unprojectPoint({ x: north.x, y: (north.y + south.y) / 2 }, zoom), zoom };
}
