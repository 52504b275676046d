import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Region, UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { EUROPE_MAX_ZOOM, TILE_IMAGE_SIZE } from '../../constants/mapTiles';
import { IMAGE_DIRECTORY } from '../../domain/map/tiles';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/viewport';
import type { TileMapProps } from '../../services/maps';
import {
  convertAppleRegionToCamera,
  convertCameraToRegion,
  convertGoogleRegionToCamera,
} from './region';

const IS_ANDROID = Platform.OS === 'android';
const ANIMATION_DURATION_MS = 300;

/** Beyond this, react-native-maps crops a 256-pixel tile to less than one pixel. */
const MAX_OVERZOOM_LEVELS = 8;

const convertRegionToCamera = IS_ANDROID ? convertGoogleRegionToCamera : convertAppleRegionToCamera;

/**
 * The tile layer is the only child, and is never removed. On Android, react-native-maps 1.27 loses
 * track of its children when one is inserted before another, and can crash when a layer is removed.
 */
export function NativeTileMap({
  ref,
  viewport,
  archive,
  onCameraChange,
}: TileMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  const [initialRegion] = useState(() => convertCameraToRegion(viewport, viewport.width));

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      const region = convertCameraToRegion(camera, viewport.width);
      mapRef.current?.animateToRegion(region, isMotionReduced ? 0 : ANIMATION_DURATION_MS);
    },
  }));

  function reportRegion(region: Region): void {
    const isLaidOut = region.longitudeDelta !== 0;
    if (isLaidOut) onCameraChange(convertRegionToCamera(region, viewport.width));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      onRegionChange={reportRegion}
      onRegionChangeComplete={reportRegion}
      mapType={IS_ANDROID ? 'none' : 'standard'}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      userInterfaceStyle="dark"
    >
      {archive && (
        <UrlTile
          urlTemplate={`${archive.getUri(IMAGE_DIRECTORY)}/{z}/{x}/{y}`}
          tileCachePath={archive.getUri(IMAGE_DIRECTORY)}
          tileSize={TILE_IMAGE_SIZE}
          maximumNativeZ={EUROPE_MAX_ZOOM}
          maximumZ={EUROPE_MAX_ZOOM + MAX_OVERZOOM_LEVELS}
          offlineMode
          shouldReplaceMapContent
        />
      )}
    </MapView>
  );
}
