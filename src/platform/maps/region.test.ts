import { getCoordinatesAtOffset } from '../../domain/map/viewport';
import {
  convertAppleRegionToCamera,
  convertCameraToRegion,
  convertGoogleRegionToCamera,
} from './region';

const WIDTH = 390;
const CAMERA = { lat: 51.5, lon: -0.12, zoom: 4.5 };

it('restores a camera from its region', () => {
  const region = convertCameraToRegion(CAMERA, WIDTH);

  expect(convertAppleRegionToCamera(region, WIDTH)).toEqual({
    ...CAMERA,
    zoom: expect.closeTo(CAMERA.zoom),
  });
});

it('finds the centre of the view from the edges that Android reports', () => {
  const north = getCoordinatesAtOffset(CAMERA, { x: 0, y: -250 }).lat;
  const south = getCoordinatesAtOffset(CAMERA, { x: 0, y: 250 }).lat;
  const region = {
    ...convertCameraToRegion(CAMERA, WIDTH),
    latitude: (north + south) / 2,
    latitudeDelta: north - south,
  };

  expect(convertGoogleRegionToCamera(region, WIDTH).lat).toBeCloseTo(CAMERA.lat, 6);
});

it('keeps the zoom when an Android region crosses the antimeridian', () => {
  const region = convertCameraToRegion({ ...CAMERA, lon: 179 }, WIDTH);
  const crossingRegion = { ...region, longitudeDelta: region.longitudeDelta - 360 };

  expect(convertGoogleRegionToCamera(crossingRegion, WIDTH).zoom).toBeCloseTo(CAMERA.zoom);
});
